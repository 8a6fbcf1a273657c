from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from landside.auth.models import SessionEndReason
from landside.auth.sessions import end_active_session
from landside.database import acquire_advisory_lock
from landside.drivers.models import Driver, DriverStatus, Vehicle
from landside.drivers.queries import lock_driver
from landside.drivers.schemas import CreateDriverRequest, OperatorDriverPatch, ProfilePatch
from landside.errors import InvalidFieldError
from landside.operators.alerts import create_alert
from landside.operators.models import AlertKind
from landside.orders.queries import list_active_orders


def check_email_is_unused(session: Session, email: str) -> None:
    acquire_advisory_lock(session, f"driver_email:{email}")
    if session.scalar(select(Driver.id).where(Driver.email == email)):
        raise InvalidFieldError("email", "email_in_use", "another driver has this email")


def apply_changes(driver: Driver, changes: dict[str, Any]) -> None:
    for name, value in changes.items():
        setattr(driver, name, Vehicle(**value.model_dump()) if name == "vehicle" else value)


def create_driver(session: Session, request: CreateDriverRequest) -> Driver:
    check_email_is_unused(session, request.email)
    driver = Driver()
    apply_changes(driver, dict(request))
    session.add(driver)
    session.flush()
    return driver


def get_regulated_details(driver: Driver) -> dict[str, object]:
    return {
        "licenceExpiry": driver.licence_expiry,
        "plate": driver.vehicle.plate,
        "seats": driver.vehicle.seats,
    }


def update_profile(session: Session, driver_id: UUID, patch: ProfilePatch) -> Driver:
    driver = lock_driver(session, driver_id)
    previous_details = get_regulated_details(driver)
    apply_changes(driver, patch.get_changes())
    descriptions = [
        f"{name} from {previous_details[name]} to {value}"
        for name, value in get_regulated_details(driver).items()
        if value != previous_details[name]
    ]
    if descriptions:
        message = f"The driver changed {', '.join(descriptions)}"
        create_alert(session, AlertKind.DRIVER_DETAILS_CHANGED, message, driver_id=driver.id)
    return driver


def update_driver(session: Session, driver_id: UUID, patch: OperatorDriverPatch) -> Driver:
    driver = lock_driver(session, driver_id)
    if patch.email and patch.email != driver.email:
        check_email_is_unused(session, patch.email)
    apply_changes(driver, patch.get_changes())
    return driver


def approve_driver(session: Session, driver_id: UUID) -> Driver:
    driver = lock_driver(session, driver_id)
    driver.status = DriverStatus.APPROVED
    return driver


def suspend_driver(session: Session, driver_id: UUID) -> Driver:
    driver = lock_driver(session, driver_id)
    if driver.status == DriverStatus.SUSPENDED:
        return driver
    driver.status = DriverStatus.SUSPENDED
    end_active_session(session, driver.id, SessionEndReason.SUSPENDED)
    for order in list_active_orders(session, driver.id):
        create_alert(
            session,
            AlertKind.SUSPENDED_DRIVER_HAS_ORDER,
            f"The driver of order {order.booking_reference} is suspended",
            order_id=order.id,
            driver_id=driver.id,
        )
    return driver
