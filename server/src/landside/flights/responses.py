from datetime import timedelta
from zoneinfo import ZoneInfo

from landside.clock import convert_optional_time
from landside.flights.models import Flight, FlightMovement
from landside.flights.schemas import FlightResponse


def build_flight_response(flight: Flight, zone: ZoneInfo) -> FlightResponse:
    is_arrival = flight.movement == FlightMovement.ARRIVAL
    scheduled_at = flight.scheduled_at.astimezone(zone)
    estimated_at = convert_optional_time(flight.estimated_at, zone)
    return FlightResponse(
        id=flight.id,
        number=flight.number,
        movement=flight.movement,
        status=flight.status,
        scheduled_arrival=scheduled_at if is_arrival else None,
        estimated_arrival=estimated_at if is_arrival else None,
        actual_arrival=convert_optional_time(flight.landed_at, zone),
        scheduled_departure=None if is_arrival else scheduled_at,
        estimated_departure=None if is_arrival else estimated_at,
        expected_at=flight.expected_at.astimezone(zone),
        delay_minutes=round((flight.expected_at - flight.scheduled_at) / timedelta(minutes=1)),
        terminal=flight.terminal,
        gate=flight.gate,
        callsign=flight.callsign,
        origin=flight.remote_city if is_arrival else None,
        destination=None if is_arrival else flight.remote_city,
        updated_at=convert_optional_time(flight.observed_at, zone),
    )
