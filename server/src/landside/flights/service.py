from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from landside.airports.models import Airport
from landside.flights.models import SCHEDULE_TOLERANCE, Flight
from landside.flights.order_sync import list_unfinished_order_ids, sync_orders
from landside.flights.schemas import BookedFlight, FlightSchedule
from landside.operators.alerts import create_alert
from landside.operators.models import AlertKind


def lock_flight(session: Session, airport: Airport, schedule: FlightSchedule) -> Flight:
    """Return the flight that `schedule` identifies, creating it if it is new."""
    identity = {
        "number": schedule.number,
        "airport_code": airport.code,
        "movement": schedule.movement,
        "local_date": schedule.scheduled_at.astimezone(airport.zone).date(),
    }
    session.execute(
        insert(Flight)
        .values(**identity, scheduled_at=schedule.scheduled_at)
        .on_conflict_do_nothing()
    )
    return session.scalars(
        select(Flight)
        .filter_by(**identity)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).one()


def change_flight(session: Session, flight: Flight, values: dict[str, object]) -> bool:
    """Set `values`, and apply the change to the flight's orders. Return whether any differed."""
    changed_fields = {name for name, value in values.items() if getattr(flight, name) != value}
    for name in changed_fields:
        setattr(flight, name, values[name])
    if changed_fields:
        sync_orders(session, flight, changed_fields)
    return bool(changed_fields)


def get_booked_flight(
    session: Session,
    airport: Airport,
    booked_flight: BookedFlight,
    edited_order_id: UUID | None = None,
) -> Flight:
    """The latest booking sets the scheduled time, until the feed reports the flight."""
    flight = lock_flight(session, airport, booked_flight)
    if flight.observed_at:
        return flight
    previous_at = flight.scheduled_at
    change_flight(session, flight, {"scheduled_at": booked_flight.scheduled_at})
    if abs(flight.scheduled_at - previous_at) >= SCHEDULE_TOLERANCE:
        # One of the bookings is wrong, and a mistyped one has just moved the others' pick-ups.
        message = (
            f"Another booking changed the schedule of flight {flight.number} from "
            f"{previous_at.astimezone(airport.zone):%H:%M} to "
            f"{flight.scheduled_at.astimezone(airport.zone):%H:%M}"
        )
        for order_id in list_unfinished_order_ids(session, flight):
            if order_id != edited_order_id:
                create_alert(
                    session, AlertKind.FLIGHT_SCHEDULE_MISMATCH, message, order_id=order_id
                )
    return flight
