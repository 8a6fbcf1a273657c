from datetime import date, datetime, timedelta
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from landside.database import Base, PrimaryKey

SCHEDULE_TOLERANCE = timedelta(minutes=15)


class FlightMovement(StrEnum):
    ARRIVAL = auto()
    DEPARTURE = auto()


class FlightStatus(StrEnum):
    SCHEDULED = auto()
    DELAYED = auto()
    EARLY = auto()
    LANDED = auto()
    CANCELLED = auto()
    DIVERTED = auto()


DISRUPTED_STATUSES = (FlightStatus.CANCELLED, FlightStatus.DIVERTED)


class Flight(Base):
    """One arrival at, or departure from, one airport on one scheduled local date."""

    __tablename__ = "flights"
    __table_args__ = (UniqueConstraint("number", "airport_code", "movement", "local_date"),)

    id: Mapped[PrimaryKey]
    number: Mapped[str]
    airport_code: Mapped[str] = mapped_column(ForeignKey("airports.code"))
    movement: Mapped[FlightMovement]
    local_date: Mapped[date]
    scheduled_at: Mapped[datetime]
    estimated_at: Mapped[datetime | None]
    landed_at: Mapped[datetime | None]
    # One of DISRUPTED_STATUSES. Every other status is derived from the times.
    disruption: Mapped[FlightStatus | None]
    terminal: Mapped[str | None]
    gate: Mapped[str | None]
    callsign: Mapped[str | None]
    # The origin of an arrival, or the destination of a departure.
    remote_city: Mapped[str | None]
    # The time of the feed's latest update; NULL while only a booking describes the flight.
    observed_at: Mapped[datetime | None]

    @property
    def expected_at(self) -> datetime:
        return self.landed_at or self.estimated_at or self.scheduled_at

    @property
    def status(self) -> FlightStatus:
        if self.landed_at:
            return FlightStatus.LANDED
        if self.disruption:
            return self.disruption
        if self.expected_at - self.scheduled_at >= SCHEDULE_TOLERANCE:
            return FlightStatus.DELAYED
        if self.scheduled_at - self.expected_at >= SCHEDULE_TOLERANCE:
            return FlightStatus.EARLY
        return FlightStatus.SCHEDULED
