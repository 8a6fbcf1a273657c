from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool

from landside.drivers.licence import LicenceStatus
from landside.drivers.models import DriverStatus
from landside.fields import (
    CalendarDate,
    Email,
    PhoneNumber,
    ShortText,
    TimeZoneName,
    constrain_line,
)
from landside.schemas import ApiModel, PatchModel, RequestModel

MAX_SEATS = 24


class VehicleRequest(RequestModel):
    make: Annotated[str, constrain_line(40)]
    model: Annotated[str, constrain_line(40)]
    plate: Annotated[str, constrain_line(10), AfterValidator(str.upper)]
    seats: Annotated[int, Field(ge=1, le=MAX_SEATS, description="Excludes the driver's seat.")]


class DriverDetailsPatch(PatchModel):
    name: ShortText | None = None
    phone: PhoneNumber | None = None
    vehicle: VehicleRequest | None = None
    licence_expiry: CalendarDate | None = None


class ProfilePatch(DriverDetailsPatch):
    recording_enabled: StrictBool | None = None
    map_consent_shown: StrictBool | None = None


class OperatorDriverPatch(DriverDetailsPatch):
    email: Email | None = None
    time_zone: TimeZoneName | None = None


class CreateDriverRequest(RequestModel):
    email: Email
    name: ShortText
    phone: PhoneNumber
    vehicle: VehicleRequest
    licence_expiry: CalendarDate
    time_zone: TimeZoneName


class VehicleResponse(ApiModel):
    make: str
    model: str
    plate: str
    seats: int


class DriverResponse(ApiModel):
    id: UUID
    auth_subject: str = Field(description="The `sub` claim of the driver's tokens.")
    name: str
    phone: str = Field(description="In the format that it is dialled from Australia.")
    email: str
    status: DriverStatus
    vehicle: VehicleResponse
    licence_expiry: date
    licence_status: LicenceStatus
    licence_days_left: int = Field(description="0 on the expiry date; negative after it.")
    time_zone: str
    recording_enabled: bool
    map_consent_shown: bool
    active_device_id: str | None
    dispatch_phone: str


class ConnectionState(StrEnum):
    CONNECTED = auto()
    RECONNECTING = auto()
    OFFLINE = auto()


class LastLocationResponse(ApiModel):
    lat: float
    lng: float
    at: datetime


class DriverSessionResponse(ApiModel):
    device_id: str
    online: bool
    last_location: LastLocationResponse | None
    connection_state: ConnectionState = Field(
        description="From the age of `lastLocation`: under 15 s, under 2 minutes, or older."
    )


class OperatorDriverResponse(DriverResponse):
    session: DriverSessionResponse | None
