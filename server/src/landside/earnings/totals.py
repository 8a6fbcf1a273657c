"""Sums a driver's income by period."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, DateTime, func, literal, select
from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.earnings.ledger import sum_amounts
from landside.earnings.models import LedgerEntry, LedgerEntryKind
from landside.earnings.periods import Period, PeriodKind, get_period
from landside.earnings.schemas import Bucket, Totals

INCOME_KINDS = (LedgerEntryKind.EARNING, LedgerEntryKind.ADJUSTMENT)


def sum_between(session: Session, driver_id: UUID, boundaries: list[datetime]) -> list[Totals]:
    """Return the totals between each pair of consecutive `boundaries`, in one query."""
    thresholds = literal(boundaries, ARRAY(DateTime(timezone=True)))
    # width_bucket() numbers the intervals from 1.
    number = func.width_bucket(LedgerEntry.occurred_at, thresholds).label("number")
    trip_count = func.count().filter(LedgerEntry.kind == LedgerEntryKind.EARNING)
    rows = session.execute(
        select(number, sum_amounts(), trip_count)
        .where(
            LedgerEntry.driver_id == driver_id,
            LedgerEntry.kind.in_(INCOME_KINDS),
            LedgerEntry.occurred_at >= boundaries[0],
            LedgerEntry.occurred_at < boundaries[-1],
        )
        .group_by(number)
    )
    totals = [Totals() for _ in boundaries[1:]]
    for interval_number, total_cents, count in rows:
        totals[interval_number - 1] = Totals(total_cents=total_cents, trip_count=count)
    return totals


def add_totals(parts: list[Totals] | list[Bucket]) -> Totals:
    return Totals(
        total_cents=sum(part.total_cents for part in parts),
        trip_count=sum(part.trip_count for part in parts),
    )


def calculate_buckets(session: Session, driver_id: UUID, period: Period) -> list[Bucket]:
    now = get_current_time()
    boundaries = [*period.list_bucket_starts(), period.ends_at]
    return [
        Bucket(
            total_cents=totals.total_cents,
            trip_count=totals.trip_count,
            starts_at=boundaries[index].astimezone(period.zone),
            is_current=boundaries[index] <= now < boundaries[index + 1],
        )
        for index, totals in enumerate(sum_between(session, driver_id, boundaries))
    ]


def calculate_current_totals(
    session: Session, driver_id: UUID, zone: ZoneInfo, kinds: Iterable[PeriodKind]
) -> list[Totals]:
    """Return the totals of the current period of each of `kinds`, in one query."""
    periods = [get_period(kind, zone) for kind in kinds]
    boundaries = sorted({at for period in periods for at in (period.starts_at, period.ends_at)})
    totals = sum_between(session, driver_id, boundaries)
    return [
        add_totals(totals[boundaries.index(period.starts_at) : boundaries.index(period.ends_at)])
        for period in periods
    ]
