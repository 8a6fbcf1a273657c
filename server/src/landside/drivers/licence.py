from datetime import date, datetime
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from landside.clock import get_current_time
from landside.drivers.models import Driver
from landside.errors import ApiError

LICENCE_WARNING_DAYS = 30


class LicenceStatus(StrEnum):
    VALID = auto()
    EXPIRING = auto()
    EXPIRED = auto()


class LicenceExpiredError(ApiError):
    """The driver's licence has expired, or will have by the pick-up date."""

    status_code = 409
    code = "licence_expired"


def count_days_left(expiry: date, zone: ZoneInfo, at: datetime) -> int:
    """Return 0 on the expiry date, through which a licence is valid."""
    return (expiry - at.astimezone(zone).date()).days


def count_licence_days_left(driver: Driver, at: datetime) -> int:
    return count_days_left(driver.licence_expiry, driver.zone, at)


def get_licence_status(driver: Driver) -> LicenceStatus:
    days_left = count_licence_days_left(driver, get_current_time())
    if days_left < 0:
        return LicenceStatus.EXPIRED
    return LicenceStatus.EXPIRING if days_left <= LICENCE_WARNING_DAYS else LicenceStatus.VALID


def check_licence(driver: Driver, at: datetime) -> None:
    if count_licence_days_left(driver, at) < 0:
        raise LicenceExpiredError(
            f"licence_expiry={driver.licence_expiry} is before {at.astimezone(driver.zone).date()}"
        )
