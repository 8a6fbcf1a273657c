from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from landside.clock import convert_optional_time
from landside.drivers.queries import get_driver
from landside.earnings.ledger import calculate_balance, find_first_entry_time, select_entries
from landside.earnings.models import LedgerEntry
from landside.earnings.periods import PeriodKind, get_period
from landside.earnings.responses import build_entry_response, build_period_response
from landside.earnings.schemas import EarningsResponse
from landside.earnings.totals import add_totals, calculate_buckets, calculate_current_totals
from landside.pagination import PageRequest, fetch_page
from landside.payouts.terms import MIN_PAYOUT_CENTS


@dataclass(frozen=True)
class EarningsRequest:
    period_kind: PeriodKind
    day: date | None
    page: PageRequest


def get_earnings(session: Session, driver_id: UUID, request: EarningsRequest) -> EarningsResponse:
    zone = get_driver(session, driver_id).zone
    period = get_period(request.period_kind, zone, request.day)
    balance = calculate_balance(session, driver_id)
    first_entry_at = find_first_entry_time(session, driver_id)
    buckets = calculate_buckets(session, driver_id, period)
    today, this_week, this_month = calculate_current_totals(
        session, driver_id, zone, [PeriodKind.DAY, PeriodKind.WEEK, PeriodKind.MONTH]
    )
    page = fetch_page(
        session,
        select_entries(driver_id, period),
        request.page,
        sort_by=(LedgerEntry.occurred_at, LedgerEntry.id),
        is_descending=True,
        build_item=lambda entry: build_entry_response(entry, zone),
    )
    return EarningsResponse(
        items=page.items,
        next_cursor=page.next_cursor,
        today=today,
        this_week=this_week,
        this_month=this_month,
        balance_cents=balance.balance_cents,
        withdrawable_cents=balance.withdrawable_cents,
        pending_cents=balance.pending_cents,
        fully_available_at=convert_optional_time(balance.fully_available_at, zone),
        minimum_payout_cents=MIN_PAYOUT_CENTS,
        has_entries=first_entry_at is not None,
        period=build_period_response(period, first_entry_at),
        period_totals=add_totals(buckets),
        buckets=buckets,
    )
