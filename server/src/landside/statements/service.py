"""Summarises one period of a driver's ledger."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from landside.drivers.models import Driver
from landside.earnings.ledger import select_entries, sum_amounts
from landside.earnings.models import LedgerEntry, LedgerEntryKind
from landside.earnings.periods import Period
from landside.orders.enums import CancellationReason, OrderStatus
from landside.orders.models import Order
from landside.statements.schemas import StatementTotals

# A price that includes 10% GST is eleven times its GST.
GST_DIVISOR = 11

ENTRY_TYPE_NAMES = {
    LedgerEntryKind.EARNING: "Trip",
    LedgerEntryKind.ADJUSTMENT: "Adjustment",
    LedgerEntryKind.PAYOUT: "Withdrawal",
    LedgerEntryKind.PAYOUT_FEE: "Instant payout fee",
    LedgerEntryKind.PAYOUT_REFUND: "Withdrawal returned",
}


@dataclass(frozen=True)
class StatementLine:
    """`gross_cents` and `commission_cents` (negative) are set on trips only."""

    occurred_at: datetime
    type_name: str
    description: str
    reference: str
    gross_cents: int | None
    commission_cents: int | None
    amount_cents: int
    balance_cents: int


@dataclass(frozen=True)
class Statement:
    driver: Driver
    period: Period
    totals: StatementTotals
    lines: list[StatementLine]


def calculate_gst_cents(inclusive_cents: int) -> int:
    """Round to the nearest cent. An eleventh never ends in half a cent."""
    return (inclusive_cents + GST_DIVISOR // 2) // GST_DIVISOR


def calculate_opening_balance(session: Session, driver: Driver, period: Period) -> int:
    return session.execute(
        select(sum_amounts()).where(
            LedgerEntry.driver_id == driver.id, LedgerEntry.occurred_at < period.starts_at
        )
    ).scalar_one()


def list_entries(session: Session, driver: Driver, period: Period) -> list[LedgerEntry]:
    # `kind` puts a payout before its fee, which has the same time.
    statement = select_entries(driver.id, period).order_by(
        LedgerEntry.occurred_at, LedgerEntry.kind, LedgerEntry.id
    )
    return list(session.scalars(statement))


def calculate_totals(opening_balance_cents: int, entries: list[LedgerEntry]) -> StatementTotals:
    def sum_kind(kind: LedgerEntryKind) -> int:
        return sum(entry.amount_cents for entry in entries if entry.kind == kind)

    earnings = [entry for entry in entries if entry.kind == LedgerEntryKind.EARNING]
    gross_cents = sum(entry.gross_cents for entry in earnings)
    commission_cents = sum(entry.commission_cents for entry in earnings)
    return StatementTotals(
        trip_count=len(earnings),
        opening_balance_cents=opening_balance_cents,
        gross_cents=gross_cents,
        commission_cents=-commission_cents,
        adjustments_cents=sum_kind(LedgerEntryKind.ADJUSTMENT),
        payouts_cents=sum_kind(LedgerEntryKind.PAYOUT),
        fees_cents=sum_kind(LedgerEntryKind.PAYOUT_FEE),
        refunds_cents=sum_kind(LedgerEntryKind.PAYOUT_REFUND),
        closing_balance_cents=opening_balance_cents + sum(entry.amount_cents for entry in entries),
        gross_gst_cents=calculate_gst_cents(gross_cents),
        commission_gst_cents=calculate_gst_cents(commission_cents),
    )


def describe_order(order: Order) -> str:
    route = f"{order.pickup.suburb} to {order.dropoff.suburb}"
    if order.status != OrderStatus.CANCELLED:
        return route
    is_no_show = order.cancellation_reason == CancellationReason.NO_SHOW
    return f"{route} ({'no-show' if is_no_show else 'cancelled'})"


def describe_entry(entry: LedgerEntry) -> tuple[str, str]:
    """Return the line's description and reference."""
    if entry.payout:
        return entry.reason or entry.payout.method.label, entry.payout.reference
    if entry.order:
        return entry.reason or describe_order(entry.order), entry.order.booking_reference
    return entry.reason or "", ""


def build_line(entry: LedgerEntry, period: Period, balance_cents: int) -> StatementLine:
    is_earning = entry.kind == LedgerEntryKind.EARNING
    description, reference = describe_entry(entry)
    return StatementLine(
        occurred_at=entry.occurred_at.astimezone(period.zone),
        type_name=ENTRY_TYPE_NAMES[entry.kind],
        description=description,
        reference=reference,
        gross_cents=entry.gross_cents if is_earning else None,
        commission_cents=-entry.commission_cents if is_earning else None,
        amount_cents=entry.amount_cents,
        balance_cents=balance_cents,
    )


def build_statement(session: Session, driver: Driver, period: Period) -> Statement:
    opening_balance_cents = calculate_opening_balance(session, driver, period)
    entries = list_entries(session, driver, period)
    lines = []
    balance_cents = opening_balance_cents
    for entry in entries:
        balance_cents += entry.amount_cents
        lines.append(build_line(entry, period, balance_cents))
    return Statement(driver, period, calculate_totals(opening_balance_cents, entries), lines)
