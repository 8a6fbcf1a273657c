from datetime import datetime
from zoneinfo import ZoneInfo

from landside.clock import get_current_time
from landside.earnings.models import LedgerEntry
from landside.earnings.periods import DAY, Period
from landside.earnings.schemas import LedgerEntryResponse, PeriodResponse
from landside.orders.responses import build_order_summary


def build_entry_response(entry: LedgerEntry, zone: ZoneInfo) -> LedgerEntryResponse:
    # An adjustment can settle a trip whose order was reassigned, which this driver cannot open.
    order = entry.order if entry.order and entry.order.driver_id == entry.driver_id else None
    return LedgerEntryResponse(
        id=entry.id,
        kind=entry.kind,
        amount_cents=entry.amount_cents,
        occurred_at=entry.occurred_at.astimezone(zone),
        available_at=entry.available_at.astimezone(zone),
        reason=entry.reason,
        order=build_order_summary(order) if order else None,
        payout_id=entry.payout_id,
        payout_method_label=entry.payout.method.label if entry.payout else None,
    )


def build_period_response(period: Period, first_entry_at: datetime | None) -> PeriodResponse:
    has_earlier_entries = first_entry_at is not None and first_entry_at < period.starts_at
    return PeriodResponse(
        kind=period.kind,
        first_day=period.first_day,
        last_day=period.last_day,
        previous_date=period.first_day - DAY if has_earlier_entries else None,
        next_date=period.last_day + DAY if period.ends_at <= get_current_time() else None,
    )
