from uuid import UUID

from sqlalchemy.orm import Session

from landside.drivers.models import Driver
from landside.errors import NotFoundError


def get_driver(session: Session, driver_id: UUID) -> Driver:
    driver = session.get(Driver, driver_id)
    if driver is None:
        raise NotFoundError(f"driver_id={driver_id} does not exist")
    return driver


def lock_driver(session: Session, driver_id: UUID) -> Driver:
    """Serialise changes to one driver's session, schedule and balance.

    Lock a driver before any of their orders. FOR NO KEY UPDATE lets other transactions still
    insert rows that refer to the driver.
    """
    driver = session.get(
        Driver, driver_id, with_for_update={"key_share": True}, populate_existing=True
    )
    return driver or get_driver(session, driver_id)
