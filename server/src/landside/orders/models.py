from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, composite, mapped_column, relationship

from landside.airports.models import Airport
from landside.database import Base, CreationTime, PrimaryKey
from landside.flights.models import Flight
from landside.geometry import Point
from landside.orders.enums import (
    CancellationReason,
    Direction,
    HoldReason,
    InterruptionReason,
    OrderStatus,
    OrderType,
)

# A query uses a partial index only if it repeats the index's condition as a literal.
IS_UNASSIGNED = text("status IN ('open', 'offered')")
IS_UNASSIGNED_IMMEDIATE = text("status IN ('open', 'offered') AND type = 'immediate'")
IS_IN_PROGRESS = text("status IN ('en_route', 'arrived', 'on_board')")
IS_ACTIVE = text("status IN ('assigned', 'en_route', 'arrived', 'on_board')")


@dataclass(frozen=True)
class Stop:
    address: str
    suburb: str
    lat: float
    lng: float

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)


class StageTimes:
    """When each stage occurred, on the server's clock."""

    en_route_at: Mapped[datetime | None]
    arrived_at: Mapped[datetime | None]
    on_board_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]


class Order(StageTimes, Base):
    __tablename__ = "orders"
    __table_args__ = (
        Index("uq_orders_in_progress", "driver_id", unique=True, postgresql_where=IS_IN_PROGRESS),
        Index("ix_orders_active", "driver_id", "scheduled_pickup_at", postgresql_where=IS_ACTIVE),
        Index(None, "scheduled_pickup_at", "id"),
        Index(None, "status", "scheduled_pickup_at", "id"),
        Index("ix_orders_unassigned", "scheduled_pickup_at", "id", postgresql_where=IS_UNASSIGNED),
        Index(
            "ix_orders_unassigned_by_airport",
            "airport_code",
            "scheduled_pickup_at",
            "id",
            postgresql_where=IS_UNASSIGNED,
        ),
        Index(
            "ix_orders_unassigned_immediate",
            "scheduled_pickup_at",
            postgresql_where=IS_UNASSIGNED_IMMEDIATE,
        ),
    )

    id: Mapped[PrimaryKey]
    booking_reference: Mapped[str] = mapped_column(unique=True)
    type: Mapped[OrderType]
    direction: Mapped[Direction]
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.OPEN)
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("drivers.id"))
    created_at: Mapped[CreationTime]

    airport_code: Mapped[str] = mapped_column(ForeignKey("airports.code"))
    airport: Mapped[Airport] = relationship(lazy="joined", innerjoin=True)
    terminal: Mapped[str | None]
    pickup: Mapped[Stop] = composite(
        mapped_column("pickup_address"),
        mapped_column("pickup_suburb"),
        mapped_column("pickup_lat"),
        mapped_column("pickup_lng"),
    )
    dropoff: Mapped[Stop] = composite(
        mapped_column("dropoff_address"),
        mapped_column("dropoff_suburb"),
        mapped_column("dropoff_lat"),
        mapped_column("dropoff_lng"),
    )
    distance_km: Mapped[float]
    estimated_trip_minutes: Mapped[int]

    scheduled_pickup_at: Mapped[datetime]
    last_notified_pickup_at: Mapped[datetime | None]
    flight_id: Mapped[UUID | None] = mapped_column(ForeignKey("flights.id"), index=True)
    flight: Mapped[Flight | None] = relationship(lazy="joined")
    is_international: Mapped[bool] = mapped_column(default=False)

    passenger_first_name: Mapped[str]
    passenger_phone: Mapped[str]
    passengers: Mapped[int]
    bags: Mapped[int]
    notes: Mapped[str | None]
    # Set only while the order is active.
    relay_pin: Mapped[str | None] = mapped_column(unique=True)

    fare_cents: Mapped[int]
    tolls_cents: Mapped[int]
    airport_fee_cents: Mapped[int]
    commission_rate_bps: Mapped[int]
    # Both are fixed when the order is completed or cancelled.
    settled_waiting_cents: Mapped[int] = mapped_column(default=0)
    cancellation_fee_cents: Mapped[int] = mapped_column(default=0)

    dispatch_started_at: Mapped[datetime | None]
    hold_reason: Mapped[HoldReason | None]
    hold_released_at: Mapped[datetime | None]
    has_conflict: Mapped[bool] = mapped_column(default=False)
    cancelled_at: Mapped[datetime | None]
    cancellation_reason: Mapped[CancellationReason | None]

    @property
    def arriving_flight(self) -> Flight | None:
        return self.flight if self.direction == Direction.FROM_AIRPORT else None


class InterruptedTrip(StageTimes, Base):
    """A trip taken from its driver, with the stages that their phone reported afterwards."""

    __tablename__ = "interrupted_trips"

    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"))
    reason: Mapped[InterruptionReason]
    interrupted_at: Mapped[CreationTime]
