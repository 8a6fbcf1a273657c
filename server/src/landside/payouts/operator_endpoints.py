from typing import Annotated
from uuid import UUID

from fastapi import Query, Response
from fastapi.responses import PlainTextResponse
from sqlalchemy import select

from landside.context import Context
from landside.errors import NotFoundError, describe_errors
from landside.operators.audit import record_audit
from landside.operators.dependencies import OperatorKey, create_operator_router
from landside.pagination import PageQuery, fetch_page
from landside.payouts import batches
from landside.payouts.errors import (
    BankSettlementUnconfiguredError,
    BatchClosedError,
    NoRequestedPayoutsError,
    PayoutInProgressError,
)
from landside.payouts.models import REFERENCE_PATTERN, Payout, PayoutBatch, PayoutStatus
from landside.payouts.queries import fetch_payouts_page, lock_payout, match_reference
from landside.payouts.responses import build_payout_response
from landside.payouts.schemas import BatchRequest, BatchResponse, FailureRequest, PayoutResponse
from landside.payouts.transitions import mark_failed
from landside.schemas import Page
from landside.storage.transfers import build_download_response

BATCH_ERRORS = describe_errors(NotFoundError, BatchClosedError)

operator_router = create_operator_router()


@operator_router.get("/payouts")
def list_all_payouts(
    context: Context,
    page_request: PageQuery,
    status: PayoutStatus | None = None,
    driver_id: Annotated[UUID | None, Query(alias="driverId")] = None,
    batch_id: Annotated[UUID | None, Query(alias="batchId")] = None,
    reference: Annotated[str | None, Query(pattern=REFERENCE_PATTERN)] = None,
) -> Page[PayoutResponse]:
    filters = [(Payout.status, status), (Payout.driver_id, driver_id), (Payout.batch_id, batch_id)]
    conditions = [column == value for column, value in filters if value is not None]
    if reference:
        conditions.append(match_reference(reference))
    with context.begin_transaction() as session:
        return fetch_payouts_page(session, conditions, page_request)


@operator_router.post(
    "/payouts/{payout_id}/return", responses=describe_errors(NotFoundError, PayoutInProgressError)
)
def return_payout(
    payout_id: UUID, request: FailureRequest, context: Context, api_key: OperatorKey
) -> PayoutResponse:
    """Refund a paid payout that the bank returned, or stop one that has not been sent."""
    with context.begin_transaction() as session:
        payout = lock_payout(session, payout_id)
        if payout.status == PayoutStatus.PROCESSING:
            raise PayoutInProgressError(
                f"payout_id={payout_id} has status=processing; confirm or reject its batch, "
                "or have the card gateway report its outcome"
            )
        mark_failed(session, context.settings, payout, request.reason)
        record_audit(session, api_key, "return_payout", payout.id, reason=request.reason)
        return build_payout_response(payout)


@operator_router.post(
    "/payout-batches",
    status_code=201,
    responses=describe_errors(BankSettlementUnconfiguredError, NoRequestedPayoutsError),
)
def create_payout_batch(
    context: Context, api_key: OperatorKey, request: BatchRequest | None = None
) -> BatchResponse:
    """Move up to 500 requested bank payouts to `processing`, in one ABA file."""
    with context.begin_transaction() as session:
        requested_date = request.processing_date if request else None
        batch = batches.create_batch(session, context.settings, requested_date)
        record_audit(session, api_key, "create_batch", batch.id, total_cents=batch.total_cents)
        return BatchResponse.model_validate(batch)


@operator_router.get("/payout-batches")
def list_payout_batches(context: Context, page_request: PageQuery) -> Page[BatchResponse]:
    with context.begin_transaction() as session:
        return fetch_page(
            session,
            select(PayoutBatch),
            page_request,
            sort_by=(PayoutBatch.created_at, PayoutBatch.id),
            is_descending=True,
            build_item=BatchResponse.model_validate,
        )


@operator_router.get(
    "/payout-batches/{batch_id}/file", response_class=PlainTextResponse, responses=BATCH_ERRORS
)
def download_payout_batch(batch_id: UUID, context: Context, api_key: OperatorKey) -> Response:
    """Return the ABA file. Every download has the same bytes."""
    with context.begin_transaction() as session:
        batch = batches.lock_batch(session, batch_id)
        content = batches.read_batch_file(context.settings, batch)
        record_audit(session, api_key, "download_batch", batch.id)
    file_name = f"landside-{batch.processing_date}-{batch.id.hex[:8]}.aba"
    return build_download_response(content, "text/plain", file_name)


@operator_router.post("/payout-batches/{batch_id}/confirm", responses=BATCH_ERRORS)
def confirm_payout_batch(batch_id: UUID, context: Context, api_key: OperatorKey) -> BatchResponse:
    """Mark the batch's payouts as paid, once the bank has processed the file."""
    with context.begin_transaction() as session:
        batch = batches.lock_batch(session, batch_id)
        batches.confirm_batch(session, batch)
        record_audit(session, api_key, "confirm_batch", batch.id)
        return BatchResponse.model_validate(batch)


@operator_router.post("/payout-batches/{batch_id}/reject", responses=BATCH_ERRORS)
def reject_payout_batch(
    batch_id: UUID, request: FailureRequest, context: Context, api_key: OperatorKey
) -> BatchResponse:
    """Refund the batch's payouts, when the bank has paid none of them and never will."""
    with context.begin_transaction() as session:
        batch = batches.lock_batch(session, batch_id)
        batches.reject_batch(session, context.settings, batch, request.reason)
        record_audit(session, api_key, "reject_batch", batch.id, reason=request.reason)
        return BatchResponse.model_validate(batch)
