from sqlalchemy import select
from sqlalchemy.orm import Session

from landside.airports.models import Airport, Terminal
from landside.airports.schemas import AirportRequest
from landside.database import acquire_advisory_lock
from landside.errors import InvalidFieldError
from landside.geometry import Point


def get_airport(session: Session, code: str, *, field: str = "airportCode") -> Airport:
    """Return the airport that the request's `field` names."""
    airport = session.get(Airport, code)
    if airport is None:
        raise InvalidFieldError(field, "unknown_airport", f"airport {code} does not exist")
    return airport


def list_airports(session: Session) -> list[Airport]:
    statement = select(Airport).order_by(Airport.code)
    return list(session.scalars(statement))


def save_airport(session: Session, code: str, request: AirportRequest) -> Airport:
    acquire_advisory_lock(session, f"airport:{code}")
    terminals = [
        Terminal(
            airport_code=code,
            code=terminal.code,
            name=terminal.name,
            pickup_point=Point(**terminal.pickup_point.model_dump()),
            dropoff_point=Point(**terminal.dropoff_point.model_dump()),
            meeting_instructions=terminal.meeting_instructions,
        )
        for terminal in request.terminals
    ]
    return session.merge(
        Airport(code=code, name=request.name, time_zone=request.time_zone, terminals=terminals)
    )
