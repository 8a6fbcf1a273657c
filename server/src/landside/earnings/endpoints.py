from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from landside.auth.dependencies import Identity, create_driver_router
from landside.context import Context
from landside.earnings import adjustments, service
from landside.earnings.periods import PeriodKind
from landside.earnings.schemas import AdjustmentRequest, EarningsResponse, LedgerEntryResponse
from landside.errors import NotFoundError, describe_errors
from landside.fields import CalendarDate
from landside.idempotency import IdempotencyKey, IdempotencyKeyReusedError
from landside.operators.dependencies import OperatorKey, create_operator_router
from landside.pagination import PageQuery

driver_router = create_driver_router()
operator_router = create_operator_router()

PeriodDate = Annotated[
    CalendarDate | None, Query(description="Any day of the period. The default is today.")
]


async def get_earnings_request(
    page: PageQuery, period: PeriodKind = PeriodKind.WEEK, date: PeriodDate = None
) -> service.EarningsRequest:
    return service.EarningsRequest(period, date, page)


EarningsQuery = Annotated[service.EarningsRequest, Depends(get_earnings_request)]


@driver_router.get("/earnings")
def get_earnings(request: EarningsQuery, context: Context, identity: Identity) -> EarningsResponse:
    with context.begin_transaction() as session:
        return service.get_earnings(session, identity.driver_id, request)


@operator_router.get("/drivers/{driver_id}/earnings", responses=describe_errors(NotFoundError))
def get_driver_earnings(
    driver_id: UUID, request: EarningsQuery, context: Context
) -> EarningsResponse:
    """Return what the driver sees."""
    with context.begin_transaction() as session:
        return service.get_earnings(session, driver_id, request)


@operator_router.post(
    "/drivers/{driver_id}/adjustments",
    status_code=201,
    responses=describe_errors(NotFoundError, IdempotencyKeyReusedError),
)
def create_adjustment(
    driver_id: UUID,
    request: AdjustmentRequest,
    idempotency_key: IdempotencyKey,
    context: Context,
    api_key: OperatorKey,
) -> LedgerEntryResponse:
    with context.begin_transaction() as session:
        return adjustments.create_adjustment(session, api_key, driver_id, request, idempotency_key)
