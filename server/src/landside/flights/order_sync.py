"""Applies a change of a flight to the orders that are booked on it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from landside.dispatch.expiry import restart_dispatch
from landside.events.schemas import OrderChange
from landside.flights.models import Flight
from landside.orders.enums import FINAL_STATUSES, Direction, OrderStatus
from landside.orders.events import record_order_change
from landside.orders.holds import hold_if_disrupted
from landside.orders.itinerary import calculate_pickup_time, change_terminal
from landside.orders.models import Order
from landside.orders.queries import lock_order_and_driver
from landside.orders.waiting import alert_incorrect_waiting_pay
from landside.reservations.conflicts import update_conflicts

NOTIFIABLE_SHIFT = timedelta(minutes=15)


def shift_pickup(session: Session, order: Order, flight: Flight) -> bool:
    """Move the pick-up with the flight. Return whether the driver was notified."""
    pickup_at = calculate_pickup_time(flight, is_international=order.is_international)
    # Comparing with the last notified time catches small shifts that add up.
    reference_times = (order.last_notified_pickup_at, order.scheduled_pickup_at)
    order.scheduled_pickup_at = pickup_at
    for reference_at in reference_times:
        if reference_at and abs(pickup_at - reference_at) >= NOTIFIABLE_SHIFT:
            order.last_notified_pickup_at = pickup_at
            restart_dispatch(session, order)
            record_order_change(session, order, OrderChange.PICKUP_SHIFTED, reference_at)
            return True
    return False


def sync_order(session: Session, order: Order, flight: Flight, changed_fields: set[str]) -> None:
    is_airport_pickup = order.direction == Direction.FROM_AIRPORT
    if is_airport_pickup and order.status == OrderStatus.ON_BOARD:
        return
    is_new_terminal = "terminal" in changed_fields and flight.terminal != order.terminal
    if is_new_terminal and flight.terminal:
        change_terminal(session, order, flight.terminal)
    is_notified = is_airport_pickup and shift_pickup(session, order, flight)
    if is_new_terminal:
        record_order_change(session, order, OrderChange.TERMINAL_CHANGED)
        is_notified = True
    # Only a new disruption holds, so that later updates do not undo the operator's release.
    if "disruption" in changed_fields:
        is_notified |= hold_if_disrupted(session, order, flight)
    if not is_notified:
        record_order_change(session, order, OrderChange.FLIGHT_CHANGED)
    update_conflicts(session, order.driver_id)


def list_unfinished_order_ids(session: Session, flight: Flight) -> list[UUID]:
    statement = (
        select(Order.id)
        .where(Order.flight_id == flight.id, Order.status.not_in(FINAL_STATUSES))
        # Concurrent updates then lock the drivers that they share in the same order.
        .order_by(Order.driver_id, Order.id)
    )
    return list(session.scalars(statement))


def sync_orders(session: Session, flight: Flight, changed_fields: set[str]) -> None:
    """The caller holds the flight's lock."""
    for order_id in list_unfinished_order_ids(session, flight):
        order = lock_order_and_driver(session, order_id)
        if order.flight_id == flight.id and order.status not in FINAL_STATUSES:
            sync_order(session, order, flight, changed_fields)
    if "landed_at" in changed_fields:
        alert_incorrect_waiting_pay(session, flight)
