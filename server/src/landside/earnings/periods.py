"""Calendar periods in a driver's time zone."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from landside.clock import get_current_time, get_start_of_day

DAY = timedelta(days=1)
HOURS_PER_DAY = 24
MONTHS_PER_YEAR = 12


class PeriodKind(StrEnum):
    DAY = auto()
    WEEK = auto()
    MONTH = auto()
    QUARTER = auto()


@dataclass(frozen=True)
class Period:
    kind: PeriodKind
    first_day: date
    last_day: date
    zone: ZoneInfo

    @property
    def starts_at(self) -> datetime:
        return get_start_of_day(self.first_day, self.zone)

    @property
    def ends_at(self) -> datetime:
        """Exclusive."""
        return get_start_of_day(self.last_day + DAY, self.zone)

    def list_bucket_starts(self) -> list[datetime]:
        """Divide a day into its 24 clock hours, and a longer period into days."""
        if self.kind == PeriodKind.DAY:
            hours = (time(hour) for hour in range(HOURS_PER_DAY))
            return [datetime.combine(self.first_day, h, self.zone).astimezone(UTC) for h in hours]
        day_count = (self.last_day - self.first_day).days + 1
        days = (self.first_day + index * DAY for index in range(day_count))
        return [get_start_of_day(day, self.zone) for day in days]


def get_month_range(day: date, month_count: int) -> tuple[date, date]:
    """Return the first and last day of the run of `month_count` months that contains `day`."""
    first_month_index = (day.month - 1) // month_count * month_count
    year_offset, next_month_index = divmod(first_month_index + month_count, MONTHS_PER_YEAR)
    next_first_day = date(day.year + year_offset, next_month_index + 1, 1)
    return date(day.year, first_month_index + 1, 1), next_first_day - DAY


def get_period(kind: PeriodKind, zone: ZoneInfo, day: date | None = None) -> Period:
    """Return the period that contains `day`, by default today. Weeks start on Monday."""
    day = day or get_current_time().astimezone(zone).date()
    match kind:
        case PeriodKind.DAY:
            first_day, last_day = day, day
        case PeriodKind.WEEK:
            first_day = day - day.weekday() * DAY
            last_day = first_day + 6 * DAY
        case PeriodKind.MONTH:
            first_day, last_day = get_month_range(day, 1)
        case PeriodKind.QUARTER:
            first_day, last_day = get_month_range(day, 3)
    return Period(kind, first_day, last_day, zone)
