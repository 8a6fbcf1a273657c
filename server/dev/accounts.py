from typing import Literal

from dev.settings import PROJECT_ROOT
from landside.drivers.models import DriverStatus
from landside.schemas import ApiModel


class DriverAccount(ApiModel):
    email: str
    password: str
    name: str
    status: DriverStatus = DriverStatus.APPROVED
    seats: int = 4
    licence_days_left: int = 500
    map_consent_shown: bool = True
    recording_enabled: bool = False
    earnings: Literal["history", "low_balance"] | None = None


class Accounts(ApiModel):
    drivers: list[DriverAccount]
    operator_api_key: str
    flight_feed_api_key: str


ACCOUNTS = Accounts.model_validate_json((PROJECT_ROOT / "dev" / "accounts.json").read_bytes())
