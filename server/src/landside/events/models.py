from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from landside.database import Base

IS_UNDELIVERED = text("next_delivery_at IS NOT NULL")


class EventName(StrEnum):
    OFFER = auto()
    OFFER_EXPIRED = auto()
    FLIGHT_UPDATE = auto()
    ORDER_HOLD = auto()
    ORDER_UPDATE = auto()
    PAYOUT_UPDATE = auto()


class DriverEvent(Base):
    """A message to a driver, delivered again until it is acknowledged or expires."""

    __tablename__ = "driver_events"
    __table_args__ = (
        Index("ix_driver_events_undelivered", "driver_id", postgresql_where=IS_UNDELIVERED),
        Index("ix_driver_events_due", "next_delivery_at", postgresql_where=IS_UNDELIVERED),
        Index(
            "ix_driver_events_listed",
            "driver_id",
            "created_at",
            "id",
            postgresql_where=text("is_listed"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"))
    name: Mapped[EventName]
    payload: Mapped[dict[str, Any]]
    # Whether the event appears in the driver's notifications list.
    is_listed: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]
    # NULL once the event is acknowledged, withdrawn or expired.
    next_delivery_at: Mapped[datetime | None]
    emailed_at: Mapped[datetime | None]
