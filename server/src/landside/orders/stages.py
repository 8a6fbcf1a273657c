from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.context import AppContext
from landside.dispatch.expiry import end_driver_offer
from landside.drivers.licence import check_licence
from landside.drivers.models import Driver
from landside.drivers.queries import lock_driver
from landside.orders.assignment import check_not_held
from landside.orders.deadlines import get_earliest_start
from landside.orders.enums import IN_PROGRESS_STATUSES, OrderStatus, Stage
from landside.orders.errors import (
    InvalidStageError,
    StartTooEarlyError,
    TripInProgressError,
    TripInterruptedError,
)
from landside.orders.interruptions import alert_if_boarded, find_interrupted_trip
from landside.orders.models import Order, StageTimes
from landside.orders.queries import build_not_found_error, find_trip_in_progress, lock_order
from landside.orders.schemas import StageRequest
from landside.orders.settlement import end_order
from landside.orders.waiting import create_waiting_alerts

STAGES = list(Stage)


def get_stage_time(trip: StageTimes, stage: Stage) -> datetime | None:
    stage_time: datetime | None = getattr(trip, f"{stage}_at")
    return stage_time


def record_stage_time(trip: StageTimes, request: StageRequest) -> datetime:
    """Store `occurred_at`, clamped between the previous stage and now."""
    previous_stage = STAGES[STAGES.index(request.stage) - 1]
    previous_at = get_stage_time(trip, previous_stage)
    if previous_at is None:
        raise InvalidStageError(f"stage={request.stage} must follow stage={previous_stage}")
    occurred_at = max(previous_at, min(request.occurred_at, get_current_time()))
    setattr(trip, f"{request.stage}_at", occurred_at)
    return occurred_at


def set_en_route(session: Session, order: Order, driver: Driver) -> None:
    if trip := find_trip_in_progress(session, driver.id):
        raise TripInProgressError(f"order_id={trip.id} has status={trip.status}")
    order.status = OrderStatus.EN_ROUTE
    order.en_route_at = get_current_time()


def start_trip(session: Session, order: Order, driver: Driver) -> None:
    if order.status != OrderStatus.ASSIGNED:
        raise InvalidStageError(f"order with status={order.status} cannot be started")
    check_not_held(order)
    now, earliest_at = get_current_time(), get_earliest_start(order)
    if now < earliest_at:
        raise StartTooEarlyError(f"the trip can be started from {earliest_at.isoformat()}")
    check_licence(driver, now)
    set_en_route(session, order, driver)
    end_driver_offer(session, driver.id)


def advance_trip(session: Session, order: Order, request: StageRequest) -> None:
    occurred_at = record_stage_time(order, request)
    if request.stage == Stage.COMPLETED:
        end_order(session, order, OrderStatus.COMPLETED, occurred_at)
    else:
        order.status = OrderStatus(request.stage)
        create_waiting_alerts(session, order)


def apply_stage(
    context: AppContext, order_id: UUID, driver_id: UUID, request: StageRequest
) -> Order:
    with context.begin_transaction() as session:
        driver = lock_driver(session, driver_id)
        order = lock_order(session, order_id)
        is_own_order = order.driver_id == driver_id
        if is_own_order and get_stage_time(order, request.stage):
            return order
        if is_own_order and request.stage == Stage.EN_ROUTE:
            start_trip(session, order, driver)
            return order
        if is_own_order and order.status in IN_PROGRESS_STATUSES:
            advance_trip(session, order, request)
            return order

        trip = find_interrupted_trip(session, order_id, driver_id)
        if trip is None and is_own_order:
            raise InvalidStageError(f"stage={request.stage} cannot follow status={order.status}")
        if trip is None:
            raise build_not_found_error(order_id)
        if get_stage_time(trip, request.stage) is None:
            record_stage_time(trip, request)
        alert_if_boarded(session, order, trip)

    # Raised after the commit, so that the stage stays stored.
    raise TripInterruptedError(
        f"stage={request.stage} is stored, but the order was {trip.reason}",
        reason=trip.reason,
        needs_settlement=trip.on_board_at is not None,
    )
