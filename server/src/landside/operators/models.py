from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from landside.database import Base, CreationTime, PrimaryKey


class ApiKeyRole(StrEnum):
    OPERATOR = auto()
    FLIGHT_FEED = auto()
    CARD_GATEWAY = auto()


class ApiKey(Base):
    __tablename__ = "api_keys"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    role: Mapped[ApiKeyRole]
    key_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
    revoked_at: Mapped[datetime | None]


class AlertKind(StrEnum):
    ORDER_UNASSIGNED = auto()
    ORDER_HELD = auto()
    RESERVATION_CONFLICT = auto()
    RESERVATION_NOT_STARTED = auto()
    UNKNOWN_TERMINAL = auto()
    FLIGHT_SCHEDULE_MISMATCH = auto()
    LATE_ARRIVAL = auto()
    LONG_WAIT = auto()
    TRIP_NEEDS_SETTLEMENT = auto()
    LOGOUT_DURING_TRIP = auto()
    DRIVER_DETAILS_CHANGED = auto()
    SUSPENDED_DRIVER_HAS_ORDER = auto()
    PAYOUT_DELAYED = auto()
    PAYOUT_CONFLICT = auto()


class OperatorAlert(Base):
    __tablename__ = "operator_alerts"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(
            "ix_operator_alerts_unresolved",
            "created_at",
            "id",
            postgresql_where=text("resolved_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    kind: Mapped[AlertKind]
    message: Mapped[str]
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("drivers.id"))
    deduplication_key: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
    resolved_at: Mapped[datetime | None]


class AuditRecord(Base):
    """One operator action that touched money or a driver's status."""

    __tablename__ = "audit_records"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[PrimaryKey]
    api_key_id: Mapped[UUID] = mapped_column(ForeignKey("api_keys.id"))
    action: Mapped[str]
    subject_id: Mapped[UUID] = mapped_column(index=True)
    details: Mapped[dict[str, Any]]
    created_at: Mapped[CreationTime]
