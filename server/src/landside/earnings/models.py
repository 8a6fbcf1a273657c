from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from landside.database import Base, PrimaryKey
from landside.orders.models import Order
from landside.payouts.models import Payout


class LedgerEntryKind(StrEnum):
    EARNING = auto()
    ADJUSTMENT = auto()
    PAYOUT = auto()
    PAYOUT_FEE = auto()
    PAYOUT_REFUND = auto()


class LedgerEntry(Base):
    """One credit (positive) or debit (negative). A trigger refuses every update and deletion."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        Index(
            "uq_ledger_entries_earning",
            "order_id",
            unique=True,
            postgresql_where=text("kind = 'earning'"),
        ),
        UniqueConstraint("payout_id", "kind"),
        Index(
            "uq_ledger_entries_adjustment",
            "driver_id",
            "idempotency_key",
            unique=True,
            postgresql_where=text("idempotency_key IS NOT NULL"),
        ),
        # Both indexes cover their sums, which therefore read no table rows.
        Index(None, "driver_id", "occurred_at", "id", postgresql_include=["kind", "amount_cents"]),
        Index(None, "driver_id", "available_at", postgresql_include=["amount_cents"]),
    )

    id: Mapped[PrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"))
    kind: Mapped[LedgerEntryKind]
    amount_cents: Mapped[int]
    # Already deducted from an earning's `amount_cents`.
    commission_cents: Mapped[int] = mapped_column(default=0)
    occurred_at: Mapped[datetime]
    available_at: Mapped[datetime]

    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    order: Mapped[Order | None] = relationship(lazy="raise")
    payout_id: Mapped[UUID | None] = mapped_column(ForeignKey("payouts.id"))
    payout: Mapped[Payout | None] = relationship(lazy="raise")
    # The driver sees it. Set on adjustments and refunds.
    reason: Mapped[str | None]
    idempotency_key: Mapped[str | None]

    @property
    def gross_cents(self) -> int:
        return self.amount_cents + self.commission_cents
