from uuid import UUID

from sqlalchemy.orm import Session

from landside.context import AppContext
from landside.dispatch.expiry import end_order_offers
from landside.drivers.queries import get_driver
from landside.errors import InvalidFieldError
from landside.events.schemas import OrderChange
from landside.flights.service import get_booked_flight
from landside.geometry import Point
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
    validate_terminal,
)
from landside.orders.models import Order, Stop
from landside.orders.operator_schemas import OrderPatch
from landside.orders.queries import get_order, lock_order_and_driver
from landside.reservations.conflicts import update_conflicts
from landside.routing.drive_times import Drive, estimate_drive

PRICE_FIELDS = ("fare_cents", "tolls_cents", "airport_fee_cents", "commission_rate_bps")


def estimate_edited_drive(context: AppContext, order_id: UUID, patch: OrderPatch) -> Drive | None:
    if patch.pickup is None and patch.dropoff is None:
        return None
    with context.begin_transaction() as session:
        order = get_order(session, order_id)
    pickup, dropoff = patch.pickup or order.pickup, patch.dropoff or order.dropoff
    return estimate_drive(context, Point(pickup.lat, pickup.lng), Point(dropoff.lat, dropoff.lng))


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
        order.pickup = Stop(**patch.pickup.model_dump())
    if patch.dropoff:
        order.dropoff = Stop(**patch.dropoff.model_dump())
    if drive:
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
    order.last_notified_pickup_at = order.scheduled_pickup_at


def edit_order(session: Session, order_id: UUID, patch: OrderPatch, drive: Drive | None) -> Order:
    flight = None
    if patch.flight:
        # A flight is locked before any order, as in the flight feed.
        unlocked_order = get_order(session, order_id)
        validate_flight_direction(patch.flight, unlocked_order.direction)
        flight = get_booked_flight(session, unlocked_order.airport, patch.flight)
    order = lock_order_and_driver(session, order_id)
    check_is_editable(order, patch)
    if not patch.model_fields_set:
        return order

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

    # A pending offer shows the old details, so it must not be accepted.
    end_order_offers(session, order.id)
    record_order_change(session, order, OrderChange.EDITED)
    if flight and is_flight_replaced:
        hold_if_disrupted(session, order, flight)
    update_conflicts(session, order.driver_id)
    return order
