from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, composite, mapped_column, relationship

from landside.auth.models import DriverSession
from landside.database import Base, CreationTime, PrimaryKey


class DriverStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    SUSPENDED = auto()


@dataclass(frozen=True)
class Vehicle:
    make: str
    model: str
    plate: str
    seats: int
    """Passenger seats; the driver's is not counted."""


class Driver(Base):
    __tablename__ = "drivers"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    name: Mapped[str]
    phone: Mapped[str]
    status: Mapped[DriverStatus] = mapped_column(default=DriverStatus.PENDING)
    vehicle_make: Mapped[str]
    vehicle_model: Mapped[str]
    vehicle_plate: Mapped[str]
    vehicle_seats: Mapped[int]
    vehicle: Mapped[Vehicle] = composite(
        "vehicle_make", "vehicle_model", "vehicle_plate", "vehicle_seats"
    )
    licence_expiry: Mapped[date]
    time_zone: Mapped[str]
    recording_enabled: Mapped[bool] = mapped_column(default=False)
    map_consent_shown: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    active_session: Mapped[DriverSession | None] = relationship(
        primaryjoin="and_(DriverSession.driver_id == Driver.id, DriverSession.ended_at.is_(None))",
        viewonly=True,
    )

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)
