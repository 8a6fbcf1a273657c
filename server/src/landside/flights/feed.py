from datetime import timedelta

from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy.orm import Session

from landside.airports.service import get_airport
from landside.clock import get_current_time
from landside.context import AppContext
from landside.error_handlers import convert_validation_errors
from landside.errors import InvalidFieldError, InvalidFieldsError
from landside.flights.models import DISRUPTED_STATUSES, Flight, FlightMovement, FlightStatus
from landside.flights.schemas import FlightUpdate, FlightUpdateResult, UpdateOutcome
from landside.flights.service import change_flight, lock_flight

MAX_CLOCK_SKEW = timedelta(minutes=5)
# A time outside this range has the wrong date. A landing dated a day early would earn 23 hours of
# waiting pay.
MAX_EARLY_HOURS = 12
MAX_DELAY_HOURS = 48
INAPPLICABLE_FIELDS = {
    FlightMovement.ARRIVAL: ("estimated_departure", "destination"),
    FlightMovement.DEPARTURE: ("estimated_arrival", "actual_arrival", "origin"),
}


def validate_update(update: FlightUpdate) -> None:
    for name in INAPPLICABLE_FIELDS[update.movement]:
        if getattr(update, name):
            message = f"field does not apply to a scheduled {update.movement}"
            raise InvalidFieldError(to_camel(name), "wrong_flight_direction", message)
    for name in ("observed_at", "actual_arrival"):
        value = getattr(update, name)
        if value and value > get_current_time() + MAX_CLOCK_SKEW:
            message = f"{value.isoformat()} is more than {MAX_CLOCK_SKEW} ahead of the server"
            raise InvalidFieldError(to_camel(name), "time_in_future", message)
    earliest_at = update.scheduled_at - timedelta(hours=MAX_EARLY_HOURS)
    latest_at = update.scheduled_at + timedelta(hours=MAX_DELAY_HOURS)
    for name in ("estimated_arrival", "estimated_departure", "actual_arrival"):
        value = getattr(update, name)
        if value and not earliest_at <= value <= latest_at:
            message = (
                f"{value.isoformat()} is more than {MAX_EARLY_HOURS} hours before, or "
                f"{MAX_DELAY_HOURS} hours after, the scheduled {update.movement}"
            )
            raise InvalidFieldError(to_camel(name), "far_from_schedule", message)


def get_status_values(flight: Flight, update: FlightUpdate) -> dict[str, object]:
    """A landing is final: a later update can only correct its time."""
    if update.status in DISRUPTED_STATUSES:
        # The `actualArrival` of a diverted flight is its landing at another airport.
        return {} if flight.landed_at else {"disruption": update.status}
    if update.actual_arrival:
        return {"landed_at": update.actual_arrival, "disruption": None}
    if update.status == FlightStatus.LANDED and flight.landed_at is None:
        raise InvalidFieldError("actualArrival", "missing", "status=landed needs actualArrival")
    return {"disruption": None} if update.status else {}


def apply_update(session: Session, update: FlightUpdate) -> FlightUpdateResult:
    validate_update(update)
    flight = lock_flight(session, get_airport(session, update.airport_code), update)
    if flight.observed_at and update.observed_at < flight.observed_at:
        reason = f"the flight has a later update, observed at {flight.observed_at.isoformat()}"
        return FlightUpdateResult(outcome=UpdateOutcome.IGNORED, reason=reason)

    is_newer = update.observed_at != flight.observed_at
    flight.observed_at = update.observed_at
    reported_values = {
        "scheduled_at": update.scheduled_at,
        "estimated_at": update.estimated_arrival or update.estimated_departure,
        "terminal": update.terminal,
        "gate": update.gate,
        "callsign": update.callsign,
        "remote_city": update.origin or update.destination,
    }
    values = {name: value for name, value in reported_values.items() if value is not None}
    is_changed = change_flight(session, flight, values | get_status_values(flight, update))
    if is_changed or is_newer:
        return FlightUpdateResult(outcome=UpdateOutcome.APPLIED)
    return FlightUpdateResult(outcome=UpdateOutcome.IGNORED, reason="the update is a duplicate")


def build_rejection(error: InvalidFieldsError) -> FlightUpdateResult:
    return FlightUpdateResult(
        outcome=UpdateOutcome.REJECTED, reason=error.message, fields=error.field_errors
    )


def process_update(context: AppContext, raw_update: object) -> FlightUpdateResult:
    """Each update has its own transaction, so that a rejected one leaves the others applied."""
    try:
        update = FlightUpdate.model_validate(raw_update, from_attributes=False)
        with context.begin_transaction() as session:
            return apply_update(session, update)
    except ValidationError as error:
        return build_rejection(convert_validation_errors(error.errors()))
    except InvalidFieldsError as error:
        return build_rejection(error)
