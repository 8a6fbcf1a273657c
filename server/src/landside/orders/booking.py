from sqlalchemy import select
from sqlalchemy.orm import Session

from landside.airports.service import get_airport
from landside.clock import get_current_time
from landside.database import acquire_advisory_lock
from landside.errors import InvalidFieldError
from landside.flights.service import get_booked_flight
from landside.orders.enums import OrderStatus, OrderType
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
from landside.orders.operator_schemas import CreateOrderRequest
from landside.routing.drive_times import Drive

DERIVED_FIELDS = {"pickup", "dropoff", "flight", "estimated_trip_minutes"}


def set_trip_estimate(order: Order, drive: Drive, override_minutes: int | None) -> None:
    order.distance_km = round(drive.distance_km, 1)
    order.estimated_trip_minutes = override_minutes or max(1, round(drive.minutes))


def find_booked_order(session: Session, booking_reference: str) -> Order | None:
    """Hold a lock on the reference, so that concurrent retries create one order."""
    acquire_advisory_lock(session, f"booking:{booking_reference}")
    return session.scalar(select(Order).where(Order.booking_reference == booking_reference))


def build_order(session: Session, request: CreateOrderRequest) -> Order:
    airport = get_airport(session, request.airport_code)
    validate_terminal(airport, request.terminal)
    flight = None
    if request.flight:
        validate_flight_direction(request.flight, request.direction)
        flight = get_booked_flight(session, airport, request.flight)
    order = Order(
        **request.model_dump(exclude=DERIVED_FIELDS, by_alias=False),
        status=OrderStatus.OPEN,
        airport=airport,
        flight=flight,
        is_international=bool(request.flight and request.flight.is_international),
        pickup=request.pickup.build_stop(),
        dropoff=request.dropoff.build_stop(),
    )
    if order.arriving_flight:
        order.scheduled_pickup_at = calculate_pickup_time(
            order.arriving_flight, is_international=order.is_international
        )
    elif request.scheduled_pickup_at is None:
        if request.type == OrderType.RESERVATION:
            message = "a reservation without an arriving flight needs a pick-up time"
            raise InvalidFieldError("scheduledPickupAt", "missing", message)
        order.scheduled_pickup_at = get_current_time()
    validate_stops(order)
    validate_pickup_time(order)
    return order


def create_order(session: Session, request: CreateOrderRequest, drive: Drive) -> Order:
    order = build_order(session, request)
    set_trip_estimate(order, drive, request.estimated_trip_minutes)
    session.add(order)
    session.flush()
    if flight := order.flight:
        # What the feed reported before the booking is newer than the booking's details.
        if flight.terminal and flight.terminal != order.terminal:
            change_terminal(session, order, flight.terminal)
        hold_if_disrupted(session, order, flight)
    return order
