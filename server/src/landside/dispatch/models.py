from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from landside.database import Base, PrimaryKey

IS_PENDING = text("result = 'pending'")


class OfferResult(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    EXPIRED = auto()
    TAKEN = auto()


class Offer(Base):
    __tablename__ = "offers"
    __table_args__ = (
        Index("uq_offers_pending", "driver_id", unique=True, postgresql_where=IS_PENDING),
        Index(
            "uq_offers_accepted",
            "order_id",
            unique=True,
            postgresql_where=text("result = 'accepted' AND revoked_at IS NULL"),
        ),
        Index("ix_offers_pending_expiry", "expires_at", postgresql_where=IS_PENDING),
        Index(None, "order_id", "driver_id"),
    )

    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"))
    result: Mapped[OfferResult]
    sent_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # When the order was taken back from the driver who accepted this offer.
    revoked_at: Mapped[datetime | None]
    pickup_distance_km: Mapped[float]
    pickup_minutes: Mapped[int]
