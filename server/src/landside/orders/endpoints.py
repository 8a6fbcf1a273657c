from uuid import UUID

from landside.auth.dependencies import Identity, create_driver_router
from landside.context import Context
from landside.drivers.licence import LicenceExpiredError
from landside.errors import NotFoundError, describe_errors
from landside.orders import settlement, stages
from landside.orders.errors import (
    InvalidStageError,
    NoShowTooEarlyError,
    OrderOnHoldError,
    StartTooEarlyError,
    TripInProgressError,
    TripInterruptedError,
)
from landside.orders.queries import build_not_found_error, get_visible_order, lock_order_and_driver
from landside.orders.schemas import OrderResponse, StageRequest
from landside.reservations.departure import present_order

driver_router = create_driver_router()


@driver_router.get("/orders/{order_id}", responses=describe_errors(NotFoundError))
def get_order(order_id: UUID, context: Context, identity: Identity) -> OrderResponse:
    """Return an order that is the driver's, open for reservation, or on offer to them."""
    with context.begin_transaction() as session:
        order = get_visible_order(session, order_id, identity.driver_id)
    return present_order(context, order, identity)


@driver_router.post(
    "/orders/{order_id}/stage",
    responses=describe_errors(
        NotFoundError,
        InvalidStageError,
        TripInterruptedError,
        OrderOnHoldError,
        StartTooEarlyError,
        TripInProgressError,
        LicenceExpiredError,
    ),
)
def apply_stage(
    order_id: UUID, request: StageRequest, context: Context, identity: Identity
) -> OrderResponse:
    """Move the trip to `stage`. Repeating a stage succeeds and changes nothing."""
    order = stages.apply_stage(context, order_id, identity.driver_id, request)
    return present_order(context, order, identity)


@driver_router.post(
    "/orders/{order_id}/no-show",
    responses=describe_errors(NotFoundError, InvalidStageError, NoShowTooEarlyError),
)
def report_no_show(order_id: UUID, context: Context, identity: Identity) -> OrderResponse:
    """Cancel the order, and pay the driver the cancellation fee and any waiting."""
    with context.begin_transaction() as session:
        order = lock_order_and_driver(session, order_id)
        if order.driver_id != identity.driver_id:
            raise build_not_found_error(order_id)
        settlement.report_no_show(session, context.settings, order)
    return present_order(context, order, identity)
