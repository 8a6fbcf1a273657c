from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from landside.database import Base, PrimaryKey


class LedgerEntryKind(StrEnum):
    EARNING = auto()


class LedgerEntry(Base):
    """One immutable credit (positive) or debit (negative)."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        Index(
            "uq_ledger_entries_earning",
            "order_id",
            unique=True,
            postgresql_where=text("kind = 'earning'"),
        ),
    )

    id: Mapped[PrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"))
    kind: Mapped[LedgerEntryKind]
    amount_cents: Mapped[int]
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    occurred_at: Mapped[datetime]
    available_at: Mapped[datetime]
