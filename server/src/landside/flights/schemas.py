import re
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    BeforeValidator,
    ConfigDict,
    Field,
    field_validator,
    model_validator,
)
from pydantic_core import PydanticCustomError

from landside.airports.schemas import AirportCode, TerminalCode
from landside.errors import FieldError
from landside.fields import (
    ShortText,
    Timestamp,
    constrain_line,
    convert_blank_to_none,
    normalize_keyword,
)
from landside.flights.models import FlightMovement, FlightStatus
from landside.schemas import ApiModel, RequestModel

MAX_FEED_BATCH_SIZE = 1000
# An airline code (IATA, such as QF or 3K, or ICAO), a number, and an optional suffix.
FLIGHT_NUMBER_PATTERN = re.compile(r"([A-Z]{2,3}|[A-Z][0-9]|[0-9][A-Z])0*([1-9][0-9]{0,3}[A-Z]?)")


def normalize_flight_number(text: str) -> str:
    """Return `QF1` for `QF 001`, `qf-1` and `QF1`."""
    match = FLIGHT_NUMBER_PATTERN.fullmatch(re.sub(r"[\s-]", "", text.upper()))
    if match is None:
        raise PydanticCustomError("invalid_flight_number", "value is not a number such as QF437")
    return match[1] + match[2]


def normalize_status(value: object) -> object:
    """Many data sources use the American spelling."""
    keyword = normalize_keyword(value)
    return FlightStatus.CANCELLED if keyword == "canceled" else keyword


FlightNumber = Annotated[str, constrain_line(12), AfterValidator(normalize_flight_number)]


class FlightSchedule(RequestModel):
    number: FlightNumber
    scheduled_arrival: Timestamp | None = None
    scheduled_departure: Timestamp | None = None

    @model_validator(mode="after")
    def validate_one_schedule(self) -> Self:
        if (self.scheduled_arrival is None) == (self.scheduled_departure is None):
            raise PydanticCustomError(
                "ambiguous_schedule", "give one of scheduledArrival and scheduledDeparture"
            )
        return self

    @property
    def movement(self) -> FlightMovement:
        return FlightMovement.ARRIVAL if self.scheduled_arrival else FlightMovement.DEPARTURE

    @property
    def scheduled_at(self) -> datetime:
        scheduled_at = self.scheduled_arrival or self.scheduled_departure
        assert scheduled_at is not None
        return scheduled_at


class BookedFlight(FlightSchedule):
    is_international: bool = False


class FlightUpdate(FlightSchedule):
    """An omitted, null or blank field is unchanged."""

    # Data sources send a gate or a terminal as a number.
    model_config = ConfigDict(coerce_numbers_to_str=True)

    airport_code: AirportCode
    observed_at: Timestamp
    estimated_arrival: Timestamp | None = None
    estimated_departure: Timestamp | None = None
    actual_arrival: Timestamp | None = None
    status: Annotated[FlightStatus | None, BeforeValidator(normalize_status)] = None
    terminal: TerminalCode | None = None
    gate: Annotated[str, constrain_line(10)] | None = None
    callsign: Annotated[str, constrain_line(12)] | None = None
    origin: ShortText | None = None
    destination: ShortText | None = None

    @field_validator("*", mode="before")
    @classmethod
    def ignore_blank_value(cls, value: object) -> object:
        return convert_blank_to_none(value)


class FlightFeedRequest(RequestModel):
    updates: Annotated[
        list[Any],
        Field(
            max_length=MAX_FEED_BATCH_SIZE,
            description="Each item is a FlightUpdate, and is validated on its own.",
        ),
    ]


class UpdateOutcome(StrEnum):
    APPLIED = auto()
    IGNORED = auto()
    REJECTED = auto()


class FlightUpdateResult(ApiModel):
    outcome: UpdateOutcome
    reason: str | None = None
    fields: list[FieldError] = Field(default_factory=list)


class FlightFeedResponse(ApiModel):
    results: list[FlightUpdateResult] = Field(description="One per update, in the same order.")


class FlightResponse(ApiModel):
    """An arrival has the arrival times and `origin`; a departure, the others."""

    id: UUID
    number: str
    movement: FlightMovement
    status: FlightStatus
    scheduled_arrival: datetime | None
    estimated_arrival: datetime | None
    actual_arrival: datetime | None
    scheduled_departure: datetime | None
    estimated_departure: datetime | None
    expected_at: datetime = Field(description="The actual, else estimated, else scheduled time.")
    delay_minutes: int = Field(description="`expectedAt` minus the schedule; negative if early.")
    terminal: str | None
    gate: str | None
    callsign: str | None
    origin: str | None
    destination: str | None
    updated_at: datetime | None = Field(description="Null until the feed reports the flight.")
