from uuid import UUID

from sqlalchemy.orm import Session

from landside.context import AppContext
from landside.dispatch.expiry import restart_dispatch
from landside.drivers.queries import get_driver
from landside.errors import InvalidFieldError
from landside.events.schemas import OrderChange
from landside.flights.service import get_booked_flight
from landside.orders.assignment import check_seats
from landside.orders.booking import DERIVED_FIELDS, set_trip_estimate
from landside.orders.enums import FINAL_STATUSES
from landside.orders.errors import InvalidOrderStatusError, PriceLockedError
from landside.orders.events import record_order_change
from landside.orders.holds import hold_if_disrupted
from landside.orders.itinerary import (
    calculate_pickup_time,
    change_terminal,
    validate_flight_direction,
    validate_pickup_time,
    validate_stops,
    validate_terminal,
)
from landside.orders.models import Order
from landside.orders.operator_schemas import OrderPatch
from landside.orders.queries import get_order, lock_order_and_driver
from landside.orders.responses import build_order_details
from landside.reservations.conflicts import update_conflicts
from landside.routing.drive_times import Drive, estimate_drive

PRICE_FIELDS = ("fare_cents", "tolls_cents", "airport_fee_cents", "commission_rate_bps")


def estimate_edited_drive(context: AppContext, order_id: UUID, patch: OrderPatch) -> Drive | None:
    """Return the drive between the patched stops, or None if the patch moves neither."""
    with context.begin_transaction() as session:
        order = get_order(session, order_id)
    pickup = patch.pickup.build_stop() if patch.pickup else order.pickup
    dropoff = patch.dropoff.build_stop() if patch.dropoff else order.dropoff
    if (pickup.point, dropoff.point) == (order.pickup.point, order.dropoff.point):
        return None
    return estimate_drive(context, pickup.point, dropoff.point)


def check_is_editable(order: Order, patch: OrderPatch) -> None:
    if order.status in FINAL_STATUSES:
        raise InvalidOrderStatusError(f"order with status={order.status} cannot be edited")
    for name in PRICE_FIELDS:
        if order.driver_id and getattr(patch, name) not in (None, getattr(order, name)):
            raise PriceLockedError(f"{name} cannot change while the order has a driver")


def edit_stops(session: Session, order: Order, patch: OrderPatch, drive: Drive | None) -> None:
    if patch.terminal and patch.terminal != order.terminal:
        validate_terminal(order.airport, patch.terminal)
        change_terminal(session, order, patch.terminal)
    if patch.pickup:
        order.pickup = patch.pickup.build_stop()
    if patch.dropoff:
        order.dropoff = patch.dropoff.build_stop()
    if drive:
        validate_stops(order)
        set_trip_estimate(order, drive, patch.estimated_trip_minutes)
    elif patch.estimated_trip_minutes:
        order.estimated_trip_minutes = patch.estimated_trip_minutes


def edit_pickup_time(order: Order, patch: OrderPatch) -> None:
    if order.arriving_flight and patch.scheduled_pickup_at:
        message = "the arriving flight sets the pick-up time; edit or remove the flight"
        raise InvalidFieldError("scheduledPickupAt", "derived_from_flight", message)
    if order.arriving_flight and patch.flight:
        order.scheduled_pickup_at = calculate_pickup_time(
            order.arriving_flight, is_international=order.is_international
        )
    if patch.flight or patch.scheduled_pickup_at:
        validate_pickup_time(order)


def edit_order(session: Session, order_id: UUID, patch: OrderPatch, drive: Drive | None) -> Order:
    flight = None
    if patch.flight:
        # A flight is locked before any order, as in the flight feed.
        unlocked_order = get_order(session, order_id)
        validate_flight_direction(patch.flight, unlocked_order.direction)
        flight = get_booked_flight(session, unlocked_order.airport, patch.flight, order_id)
    order = lock_order_and_driver(session, order_id)
    check_is_editable(order, patch)
    previous_details = build_order_details(order, is_masked=False)

    for name, value in patch.get_changes().items():
        if name not in DERIVED_FIELDS | {"terminal"}:
            setattr(order, name, value)
    is_flight_replaced = "flight" in patch.model_fields_set and flight is not order.flight
    if "flight" in patch.model_fields_set:
        order.flight = flight
        order.is_international = bool(patch.flight and patch.flight.is_international)
    if flight and is_flight_replaced and flight.terminal and not patch.terminal:
        change_terminal(session, order, flight.terminal)
    edit_stops(session, order, patch, drive)
    edit_pickup_time(order, patch)
    if order.driver_id and patch.passengers:
        check_seats(order, get_driver(session, order.driver_id))

    # A retried request tells the driver nothing twice.
    if build_order_details(order, is_masked=False) == previous_details:
        return order
    restart_dispatch(session, order)
    order.last_notified_pickup_at = order.scheduled_pickup_at
    record_order_change(session, order, OrderChange.EDITED)
    if flight and is_flight_replaced:
        hold_if_disrupted(session, order, flight)
    update_conflicts(session, order.driver_id)
    return order
