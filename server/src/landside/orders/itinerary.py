"""An order's terminal, flight and pick-up time, shared by booking, editing and the feed."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from landside.airports.models import Airport
from landside.clock import get_current_time
from landside.errors import InvalidFieldError
from landside.flights.models import Flight, FlightMovement
from landside.flights.schemas import BookedFlight
from landside.geometry import calculate_distance_km
from landside.operators.alerts import create_alert
from landside.operators.models import AlertKind
from landside.orders.enums import Direction
from landside.orders.models import Order, Stop

DOMESTIC_CLEARANCE_TIME = timedelta(minutes=20)
INTERNATIONAL_CLEARANCE_TIME = timedelta(minutes=40)
# A booking can follow a landing, but an older pick-up is a mistyped date.
MAX_PICKUP_AGE = timedelta(hours=12)
# A stop within this distance of a terminal is at the airport.
AIRPORT_RADIUS_KM = 3
FLIGHT_MOVEMENTS = {
    Direction.FROM_AIRPORT: FlightMovement.ARRIVAL,
    Direction.TO_AIRPORT: FlightMovement.DEPARTURE,
}


def calculate_pickup_time(flight: Flight, *, is_international: bool) -> datetime:
    clearance_time = INTERNATIONAL_CLEARANCE_TIME if is_international else DOMESTIC_CLEARANCE_TIME
    return flight.expected_at + clearance_time


def validate_terminal(airport: Airport, code: str | None) -> None:
    if code and airport.find_terminal(code) is None:
        message = f"airport {airport.code} has no terminal {code}"
        raise InvalidFieldError("terminal", "unknown_terminal", message)


def validate_flight_direction(flight: BookedFlight, direction: Direction) -> None:
    if flight.movement != FLIGHT_MOVEMENTS[direction]:
        message = f"direction={direction} needs a scheduled {FLIGHT_MOVEMENTS[direction]}"
        raise InvalidFieldError("flight", "wrong_flight_direction", message)


def is_at_airport(stop: Stop, airport: Airport) -> bool:
    return any(
        calculate_distance_km(stop.point, terminal.pickup_point) <= AIRPORT_RADIUS_KM
        for terminal in airport.terminals
    )


def validate_stops(order: Order) -> None:
    """Refuse swapped stops: the airport's stop is never masked, so it must not be a home."""
    airport_stop, passenger_stop = order.pickup, order.dropoff
    if order.direction == Direction.TO_AIRPORT:
        airport_stop, passenger_stop = passenger_stop, airport_stop
    airport = order.airport
    if is_at_airport(passenger_stop, airport) and not is_at_airport(airport_stop, airport):
        message = f"pickup and dropoff are reversed for direction={order.direction}"
        raise InvalidFieldError("direction", "stops_reversed", message)


def validate_pickup_time(order: Order) -> None:
    if order.scheduled_pickup_at < get_current_time() - MAX_PICKUP_AGE:
        field = "flight.scheduledArrival" if order.arriving_flight else "scheduledPickupAt"
        message = f"pick-up time {order.scheduled_pickup_at.isoformat()} has passed"
        raise InvalidFieldError(field, "pickup_in_past", message)


def change_terminal(session: Session, order: Order, code: str) -> None:
    """Set the terminal, and move the order's airport stop to it."""
    order.terminal = code
    terminal = order.airport.find_terminal(code)
    if terminal is None:
        create_alert(
            session,
            AlertKind.UNKNOWN_TERMINAL,
            f"The flight of order {order.booking_reference} uses terminal {code}, "
            f"which airport {order.airport_code} does not list. The stop has not moved",
            order_id=order.id,
        )
        return
    address = f"{order.airport.name}, {terminal.name}"
    if order.direction == Direction.FROM_AIRPORT:
        point = terminal.pickup_point
        order.pickup = Stop(address, order.pickup.suburb, point.lat, point.lng)
    else:
        point = terminal.dropoff_point
        order.dropoff = Stop(address, order.dropoff.suburb, point.lat, point.lng)
