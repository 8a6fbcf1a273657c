import phonenumbers

from landside.clock import get_current_time
from landside.config import Settings
from landside.drivers.licence import count_licence_days_left, get_licence_status
from landside.drivers.models import Driver
from landside.drivers.schemas import DriverResponse, VehicleResponse


def build_driver_response(settings: Settings, driver: Driver) -> DriverResponse:
    phone = phonenumbers.parse(driver.phone)
    return DriverResponse(
        id=driver.id,
        auth_subject=str(driver.id),
        name=driver.name,
        phone=phonenumbers.format_out_of_country_calling_number(phone, "AU"),
        email=driver.email,
        status=driver.status,
        vehicle=VehicleResponse.model_validate(driver.vehicle),
        licence_expiry=driver.licence_expiry,
        licence_status=get_licence_status(driver),
        licence_days_left=count_licence_days_left(driver, get_current_time()),
        time_zone=driver.time_zone,
        recording_enabled=driver.recording_enabled,
        map_consent_shown=driver.map_consent_shown,
        active_device_id=driver.active_session.device_id if driver.active_session else None,
        dispatch_phone=settings.dispatch_phone,
    )
