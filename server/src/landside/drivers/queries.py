from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from landside.drivers.models import Driver
from landside.errors import NotFoundError

LOCKED_DRIVER = (
    select(Driver)
    .where(Driver.id == bindparam("id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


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
    return session.scalar(LOCKED_DRIVER, {"id": driver_id}) or get_driver(session, driver_id)
