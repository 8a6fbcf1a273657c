from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, composite, mapped_column

from landside.database import Base, CreationTime, PrimaryKey
from landside.geometry import Point


class HookTurn(Base):
    """An intersection at which a right turn is made from the left lane."""

    __tablename__ = "hook_turns"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    point: Mapped[Point] = composite(mapped_column("lat"), mapped_column("lng"))
    created_at: Mapped[CreationTime]


class IncidentKind(StrEnum):
    CLOSURE = auto()
    SLOWDOWN = auto()


class Incident(Base):
    """A closed or slow stretch of road, in one direction of travel."""

    __tablename__ = "incidents"

    id: Mapped[PrimaryKey]
    kind: Mapped[IncidentKind]
    description: Mapped[str]
    speed_kph: Mapped[int | None]
    # A polyline, because Valhalla's edge ids change with every tile build.
    geometry: Mapped[str]
    road_names: Mapped[str]
    length_meters: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
