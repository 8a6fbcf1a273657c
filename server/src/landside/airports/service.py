from sqlalchemy import select
from sqlalchemy.orm import Session

from landside.airports.models import Airport
from landside.airports.schemas import AirportRequest
from landside.database import acquire_advisory_lock
from landside.errors import InvalidFieldError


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
    terminals = sorted(request.terminals, key=lambda terminal: terminal.code)
    records = [terminal.model_dump(by_alias=False) for terminal in terminals]
    return session.merge(
        Airport(code=code, name=request.name, time_zone=request.time_zone, terminal_records=records)
    )
