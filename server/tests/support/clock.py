from datetime import UTC, datetime, timedelta

from landside.clock import get_current_time

# A Tuesday, in daylight saving time.
START_TIME = datetime.fromisoformat("2027-03-02T06:00:00+11:00").astimezone(UTC)


def format_time_from_now(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


def format_local_time(time_of_day, day="2027-03-02"):
    """Return `time_of_day` (HH:MM) in Melbourne on the day of START_TIME, as the API writes it."""
    return f"{day}T{time_of_day}:00+11:00"
