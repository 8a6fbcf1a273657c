from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from landside.database import Base, CreationTime, PrimaryKey
from landside.drivers.models import Driver

REFERENCE_PREFIX = "LS"
REFERENCE_PATTERN = rf"^{REFERENCE_PREFIX}[0-9A-Fa-f]{{12}}$"


class PayoutMethodKind(StrEnum):
    BANK = auto()
    CARD = auto()


class PayoutMethod(Base):
    """A destination. It is never edited or deleted, so a payout always shows where it went."""

    __tablename__ = "payout_methods"
    __table_args__ = (
        Index(
            "uq_payout_methods_default",
            "driver_id",
            unique=True,
            postgresql_where=text("is_default"),
        ),
    )

    id: Mapped[PrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"), index=True)
    kind: Mapped[PayoutMethodKind]
    is_default: Mapped[bool] = mapped_column(default=False)
    account_name: Mapped[str | None]
    bsb: Mapped[str | None]
    # The bank account number, or the gateway's card token.
    encrypted_destination: Mapped[bytes]
    last_four: Mapped[str]
    created_at: Mapped[CreationTime]
    removed_at: Mapped[datetime | None]

    @property
    def label(self) -> str:
        name = "Bank account" if self.kind == PayoutMethodKind.BANK else "Debit card"
        return f"{name} ···{self.last_four}"


class CardSetup(Base):
    """Permission, given with the driver's password, to add one card through the gateway's form."""

    __tablename__ = "card_setups"

    id: Mapped[PrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"))
    expires_at: Mapped[datetime]
    method_id: Mapped[UUID | None] = mapped_column(ForeignKey("payout_methods.id"))


class BatchStatus(StrEnum):
    CREATED = auto()
    CONFIRMED = auto()
    REJECTED = auto()


class PayoutBatch(Base):
    """The bank payouts of one ABA file."""

    __tablename__ = "payout_batches"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[PrimaryKey]
    status: Mapped[BatchStatus] = mapped_column(default=BatchStatus.CREATED)
    processing_date: Mapped[date]
    payout_count: Mapped[int]
    total_cents: Mapped[int] = mapped_column(BigInteger)
    # Stored, so that a later change of settings cannot change the bytes.
    encrypted_file: Mapped[bytes] = mapped_column(deferred=True)
    created_at: Mapped[CreationTime]


class PayoutStatus(StrEnum):
    REQUESTED = auto()
    PROCESSING = auto()
    PAID = auto()
    FAILED = auto()


class Payout(Base):
    __tablename__ = "payouts"
    __table_args__ = (
        UniqueConstraint("driver_id", "idempotency_key"),
        CheckConstraint("fee_cents >= 0 AND amount_cents > fee_cents", name="amount_exceeds_fee"),
        Index(None, "driver_id", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "batch_id", "created_at", "id"),
        Index(None, "created_at", "id"),
        Index(
            "ix_payouts_due",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"))
    driver: Mapped[Driver] = relationship()
    idempotency_key: Mapped[str]
    method_id: Mapped[UUID] = mapped_column(ForeignKey("payout_methods.id"))
    method: Mapped[PayoutMethod] = relationship(lazy="joined")
    # What leaves the balance, the fee included.
    amount_cents: Mapped[int]
    fee_cents: Mapped[int]

    status: Mapped[PayoutStatus] = mapped_column(default=PayoutStatus.REQUESTED)
    created_at: Mapped[CreationTime]
    processing_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]
    failed_at: Mapped[datetime | None]
    failure_reason: Mapped[str | None]

    batch_id: Mapped[UUID | None] = mapped_column(ForeignKey("payout_batches.id"))
    # Set on a card payout until the gateway reports its outcome.
    next_attempt_at: Mapped[datetime | None]

    @property
    def received_cents(self) -> int:
        return self.amount_cents - self.fee_cents

    @property
    def reference(self) -> str:
        """Appears on the driver's bank statement, which has room for 18 characters."""
        return REFERENCE_PREFIX + self.id.hex[:12].upper()
