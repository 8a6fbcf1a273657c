from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    """Return the server's time in UTC. Queries take this as a parameter and never call now()."""
    return datetime.now(UTC)


def get_start_of_day(day: date, zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, zone).astimezone(UTC)


def convert_optional_time(value: datetime | None, zone: ZoneInfo) -> datetime | None:
    """For responses only: arithmetic on a local time goes wrong when daylight saving changes."""
    return value.astimezone(zone) if value else None
