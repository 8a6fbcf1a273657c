from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from landside.auth.models import DriverSession
from landside.clock import get_current_time
from landside.context import AppContext, Context
from landside.drivers import service
from landside.drivers.models import Driver, DriverStatus
from landside.drivers.queries import get_driver
from landside.drivers.responses import build_driver_response
from landside.drivers.schemas import (
    ConnectionState,
    CreateDriverRequest,
    DriverResponse,
    DriverSessionResponse,
    LastLocationResponse,
    OperatorDriverPatch,
    OperatorDriverResponse,
)
from landside.errors import NotFoundError, describe_errors
from landside.locations.store import MAX_DISPATCH_POSITION_AGE, find_last_position
from landside.operators.audit import record_audit
from landside.operators.dependencies import OperatorKey, create_operator_router
from landside.pagination import PageQuery, fetch_page
from landside.schemas import Page

MAX_CONNECTED_POSITION_AGE = timedelta(seconds=15)

operator_router = create_operator_router()


def build_session_response(
    context: AppContext, driver_session: DriverSession
) -> DriverSessionResponse:
    position = find_last_position(context.redis, driver_session.id)
    age = get_current_time() - position.at if position else timedelta.max
    if age < MAX_CONNECTED_POSITION_AGE:
        connection_state = ConnectionState.CONNECTED
    elif age < MAX_DISPATCH_POSITION_AGE:
        connection_state = ConnectionState.RECONNECTING
    else:
        connection_state = ConnectionState.OFFLINE
    return DriverSessionResponse(
        device_id=driver_session.device_id,
        online=driver_session.is_online,
        last_location=LastLocationResponse.model_validate(position) if position else None,
        connection_state=connection_state,
    )


@operator_router.post("/drivers", status_code=201)
def create_driver(
    request: CreateDriverRequest, context: Context, api_key: OperatorKey
) -> DriverResponse:
    """Create a pending driver, who sets a password in the app with an emailed code."""
    with context.begin_transaction() as session:
        driver = service.create_driver(session, request)
        record_audit(session, api_key, "create_driver", driver.id)
        return build_driver_response(context.settings, driver)


@operator_router.get("/drivers")
def list_drivers(
    context: Context, page_request: PageQuery, status: DriverStatus | None = None
) -> Page[DriverResponse]:
    statement = select(Driver).options(selectinload(Driver.active_session))
    if status:
        statement = statement.where(Driver.status == status)
    with context.begin_transaction() as session:
        return fetch_page(
            session,
            statement,
            page_request,
            sort_by=(Driver.created_at, Driver.id),
            is_descending=True,
            build_item=lambda driver: build_driver_response(context.settings, driver),
        )


@operator_router.get("/drivers/{driver_id}", responses=describe_errors(NotFoundError))
def get_driver_with_session(driver_id: UUID, context: Context) -> OperatorDriverResponse:
    with context.begin_transaction() as session:
        driver = get_driver(session, driver_id)
        driver_session = driver.active_session
        return OperatorDriverResponse(
            **dict(build_driver_response(context.settings, driver)),
            session=build_session_response(context, driver_session) if driver_session else None,
        )


@operator_router.patch("/drivers/{driver_id}", responses=describe_errors(NotFoundError))
def update_driver(
    driver_id: UUID, patch: OperatorDriverPatch, context: Context, api_key: OperatorKey
) -> DriverResponse:
    with context.begin_transaction() as session:
        driver = service.update_driver(session, driver_id, patch)
        changed_fields = list(patch.model_dump(exclude_unset=True))
        record_audit(session, api_key, "update_driver", driver.id, fields=changed_fields)
        return build_driver_response(context.settings, driver)


@operator_router.post("/drivers/{driver_id}/approve", responses=describe_errors(NotFoundError))
def approve_driver(driver_id: UUID, context: Context, api_key: OperatorKey) -> DriverResponse:
    """Approve a pending driver, or lift a suspension."""
    with context.begin_transaction() as session:
        driver = service.approve_driver(session, driver_id)
        record_audit(session, api_key, "approve_driver", driver.id)
        return build_driver_response(context.settings, driver)


@operator_router.post("/drivers/{driver_id}/suspend", responses=describe_errors(NotFoundError))
def suspend_driver(driver_id: UUID, context: Context, api_key: OperatorKey) -> DriverResponse:
    """End the driver's session, and raise an alert for each order that they still hold."""
    with context.begin_transaction() as session:
        driver = service.suspend_driver(session, driver_id)
        record_audit(session, api_key, "suspend_driver", driver.id)
        return build_driver_response(context.settings, driver)
