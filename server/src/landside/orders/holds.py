from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.dispatch.expiry import restart_dispatch
from landside.events.schemas import OrderChange
from landside.flights.models import Flight, FlightStatus
from landside.operators.alerts import create_alert
from landside.operators.models import AlertKind
from landside.orders.assignment import reset_stages
from landside.orders.enums import (
    IN_PROGRESS_STATUSES,
    HoldReason,
    InterruptionReason,
    OrderStatus,
)
from landside.orders.events import record_order_change
from landside.orders.interruptions import record_interruption
from landside.orders.models import Order
from landside.reservations.conflicts import update_conflicts

HOLD_REASONS = {
    FlightStatus.CANCELLED: HoldReason.FLIGHT_CANCELLED,
    FlightStatus.DIVERTED: HoldReason.FLIGHT_DIVERTED,
}


def hold_if_disrupted(session: Session, order: Order, flight: Flight) -> bool:
    """Hold the order if its flight is cancelled or diverted. Return whether that is a change."""
    reason = HOLD_REASONS.get(flight.status)
    if reason in (None, order.hold_reason) or order.status == OrderStatus.ON_BOARD:
        return False
    order.hold_reason = reason
    if order.status in IN_PROGRESS_STATUSES:
        record_interruption(session, order, InterruptionReason.HELD)
        reset_stages(order, OrderStatus.ASSIGNED)
    restart_dispatch(session, order)
    record_order_change(session, order, OrderChange.HELD)
    create_alert(
        session,
        AlertKind.ORDER_HELD,
        f"Order {order.booking_reference} is on hold: flight {flight.number} is {flight.status}",
        order_id=order.id,
        driver_id=order.driver_id,
    )
    return True


def release_hold(session: Session, order: Order) -> None:
    if order.hold_reason is None:
        return
    order.hold_reason = None
    order.hold_released_at = get_current_time()
    order.last_notified_pickup_at = order.scheduled_pickup_at
    record_order_change(session, order, OrderChange.HOLD_RELEASED)
    update_conflicts(session, order.driver_id)
