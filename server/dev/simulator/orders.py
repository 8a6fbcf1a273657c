"""Builds believable order payloads."""

from dataclasses import dataclass
from datetime import datetime
from random import Random
from typing import Any

from dev.stops import build_airport_stop
from landside.geometry import Point, calculate_distance_km

Payload = dict[str, Any]

BASE_FARE_CENTS = 3200
FARE_CENTS_PER_KM = 260
MIN_TOLLED_DISTANCE_KM = 15
NOTES = (None, None, None, "Travelling with a folded pram.", "Please call on arrival.")


@dataclass(frozen=True)
class FlightRoute:
    """A set of flights between one terminal and one other city."""

    airline: str
    airport_code: str
    terminal: str
    city: str
    is_international: bool = False


FLIGHT_ROUTES = (
    FlightRoute("QF", "MEL", "T1", "Sydney"),
    FlightRoute("QF", "MEL", "T1", "Perth"),
    FlightRoute("SQ", "MEL", "T2", "Singapore", is_international=True),
    FlightRoute("NZ", "MEL", "T2", "Auckland", is_international=True),
    FlightRoute("VA", "MEL", "T3", "Brisbane"),
    FlightRoute("JQ", "MEL", "T4", "Hobart"),
    FlightRoute("JQ", "AVV", "T1", "Gold Coast"),
)


def find_remote_city(order: Payload) -> str | None:
    airline, airport_code = order["flight"]["number"][:2], order["airportCode"]
    routes = [
        route
        for route in FLIGHT_ROUTES
        if (route.airline, route.airport_code) == (airline, airport_code)
    ]
    return Random(order["flight"]["number"]).choice(routes).city if routes else None


def get_point(stop: Payload) -> Point:
    return Point(stop["lat"], stop["lng"])


def build_order(
    random: Random, route: FlightRoute, address: Payload, flight_at: datetime, *, is_arrival: bool
) -> Payload:
    """Return every field except `bookingReference`, `type` and `scheduledPickupAt`."""
    stop_kind = "pickup" if is_arrival else "dropoff"
    airport_stop = build_airport_stop(route.airport_code, route.terminal, stop_kind)
    distance_km = calculate_distance_km(get_point(airport_stop), get_point(address))
    passenger_count = random.choice((1, 1, 2, 2, 3, 4))
    return {
        "direction": "from_airport" if is_arrival else "to_airport",
        "airportCode": route.airport_code,
        "terminal": route.terminal,
        "pickup": airport_stop if is_arrival else address,
        "dropoff": address if is_arrival else airport_stop,
        "flight": {
            "number": f"{route.airline}{random.randint(100, 999)}",
            "scheduledArrival" if is_arrival else "scheduledDeparture": flight_at.isoformat(),
            "isInternational": route.is_international,
        },
        "passengerFirstName": "Passenger",
        "passengerPhone": "0491 570 157",
        "passengers": passenger_count,
        "bags": passenger_count + random.randint(0, 1),
        "notes": random.choice(NOTES),
        "fareCents": BASE_FARE_CENTS + FARE_CENTS_PER_KM * round(distance_km),
        "tollsCents": 600 if distance_km > MIN_TOLLED_DISTANCE_KM else 0,
        "airportFeeCents": 500 if is_arrival else 0,
        "commissionRateBps": 2000,
    }
