"""Appends to the ledger and sums it."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import Session, joinedload

from landside.clock import get_current_time
from landside.earnings.models import LedgerEntry, LedgerEntryKind
from landside.earnings.periods import Period
from landside.orders.models import Order
from landside.orders.pricing import calculate_breakdown
from landside.payouts.models import Payout

EARNING_AVAILABILITY_DELAY = timedelta(hours=24)


@dataclass(frozen=True)
class Balance:
    balance_cents: int
    withdrawable_cents: int
    # When the last pending earning becomes withdrawable.
    fully_available_at: datetime | None

    @property
    def pending_cents(self) -> int:
        return max(0, self.balance_cents - self.withdrawable_cents)


def record_earning(session: Session, order: Order, occurred_at: datetime) -> None:
    """Credit the driver with the net payout of an order that is completed or cancelled."""
    breakdown = calculate_breakdown(order)
    session.add(
        LedgerEntry(
            driver_id=order.driver_id,
            kind=LedgerEntryKind.EARNING,
            amount_cents=breakdown.net_cents,
            commission_cents=breakdown.commission_cents,
            order_id=order.id,
            occurred_at=occurred_at,
            available_at=occurred_at + EARNING_AVAILABILITY_DELAY,
        )
    )


def record_payout_entry(
    session: Session, payout: Payout, kind: LedgerEntryKind, amount_cents: int, at: datetime
) -> None:
    session.add(
        LedgerEntry(
            driver_id=payout.driver_id,
            kind=kind,
            amount_cents=amount_cents,
            payout=payout,
            reason=payout.failure_reason,
            occurred_at=at,
            available_at=at,
        )
    )


def record_payout(session: Session, payout: Payout) -> None:
    """Debit the payout and its fee. The caller holds the driver's lock."""
    at = payout.created_at
    record_payout_entry(session, payout, LedgerEntryKind.PAYOUT, -payout.received_cents, at)
    if payout.fee_cents:
        record_payout_entry(session, payout, LedgerEntryKind.PAYOUT_FEE, -payout.fee_cents, at)


def record_refund(session: Session, payout: Payout, at: datetime) -> None:
    """Credit a failed payout, its fee included."""
    record_payout_entry(session, payout, LedgerEntryKind.PAYOUT_REFUND, payout.amount_cents, at)


def sum_amounts() -> ColumnElement[int]:
    return func.coalesce(func.sum(LedgerEntry.amount_cents), 0)


def calculate_balance(session: Session, driver_id: UUID) -> Balance:
    is_own = LedgerEntry.driver_id == driver_id
    balance = select(sum_amounts()).where(is_own).correlate(None).scalar_subquery()
    # Only a credit can be pending: a debit counts at once, even if its replica's clock was ahead.
    balance_cents, pending_cents, fully_available_at = session.execute(
        select(balance, sum_amounts(), func.max(LedgerEntry.available_at)).where(
            is_own, LedgerEntry.available_at > get_current_time(), LedgerEntry.amount_cents > 0
        )
    ).one()
    return Balance(balance_cents, max(0, balance_cents - pending_cents), fully_available_at)


def find_first_entry_time(session: Session, driver_id: UUID) -> datetime | None:
    return session.scalar(
        select(func.min(LedgerEntry.occurred_at)).where(LedgerEntry.driver_id == driver_id)
    )


def select_entries(driver_id: UUID, period: Period | None = None) -> Select[LedgerEntry]:
    """Select the driver's entries with their orders and payouts, in one query."""
    statement = (
        select(LedgerEntry)
        .where(LedgerEntry.driver_id == driver_id)
        .options(joinedload(LedgerEntry.order), joinedload(LedgerEntry.payout))
    )
    if period is None:
        return statement
    return statement.where(
        LedgerEntry.occurred_at >= period.starts_at, LedgerEntry.occurred_at < period.ends_at
    )
