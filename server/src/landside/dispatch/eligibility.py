from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, DateTime, Text, Uuid, and_, any_, bindparam, cast, exists, or_, select
from sqlalchemy.orm import Session

from landside.auth.models import DriverSession
from landside.clock import get_current_time
from landside.dispatch.models import IS_PENDING, Offer, OfferResult
from landside.drivers.licence import count_days_left
from landside.drivers.models import Driver, DriverStatus
from landside.orders.enums import IN_PROGRESS_STATUSES
from landside.orders.models import IS_ACTIVE, Order
from landside.reservations.overlap import TimeSlot, create_time_slot, get_time_slot, is_overlapping

OFFER_REPEAT_DELAY = timedelta(minutes=2)
END_OF_TIME = datetime.max.replace(tzinfo=UTC)

HAS_PENDING_OFFER = exists().where(Offer.driver_id == Driver.id, IS_PENDING)
HAS_HAD_ORDER = exists().where(
    Offer.driver_id == Driver.id,
    Offer.order_id == bindparam("order_id"),
    or_(
        Offer.result.in_([OfferResult.DECLINED, OfferResult.ACCEPTED]),
        Offer.expires_at > bindparam("repeat_cutoff"),
    ),
)
ORDER_SLOT = TimeSlot(
    bindparam("slot_start", type_=DateTime(timezone=True)),
    bindparam("slot_end", type_=DateTime(timezone=True)),
)
IS_BUSY = exists().where(
    Order.driver_id == Driver.id,
    IS_ACTIVE,
    or_(
        Order.status.in_(IN_PROGRESS_STATUSES),
        and_(Order.hold_reason.is_(None), is_overlapping(get_time_slot(Order), ORDER_SLOT)),
    ),
)
# Built once, because building it takes longer than running it.
ELIGIBLE_DRIVERS = (
    select(
        DriverSession.id,
        Driver.id,
        DriverSession.idle_since,
        Driver.licence_expiry,
        Driver.time_zone,
    )
    .join(Driver)
    .where(
        DriverSession.id == any_(cast(bindparam("session_ids", type_=ARRAY(Text)), ARRAY(Uuid))),
        DriverSession.ended_at.is_(None),
        # NULL, for a driver who is offline, does not match.
        DriverSession.idle_since <= bindparam("max_idle_since"),
        Driver.status == DriverStatus.APPROVED,
        Driver.vehicle_seats >= bindparam("passengers"),
        ~HAS_PENDING_OFFER,
        ~HAS_HAD_ORDER,
        ~IS_BUSY,
    )
)


class EligibleDriver(NamedTuple):
    driver_session_id: UUID
    driver_id: UUID
    idle_since: datetime


def list_eligible_drivers(
    session: Session,
    order: Order,
    driver_session_ids: list[str],
    max_idle_since: datetime = END_OF_TIME,
) -> list[EligibleDriver]:
    """Return the drivers of `driver_session_ids` who may be offered `order`, wherever they are."""
    now = get_current_time()
    slot = create_time_slot(max(now, order.scheduled_pickup_at), order.estimated_trip_minutes)
    parameters = {
        "session_ids": driver_session_ids,
        "max_idle_since": max_idle_since,
        "order_id": order.id,
        "passengers": order.passengers,
        "repeat_cutoff": now - OFFER_REPEAT_DELAY,
        "slot_start": slot.start,
        "slot_end": slot.end,
    }
    rows = session.execute(ELIGIBLE_DRIVERS, parameters)
    return [
        EligibleDriver(driver_session_id, driver_id, idle_since)
        for driver_session_id, driver_id, idle_since, licence_expiry, time_zone in rows
        if idle_since and count_days_left(licence_expiry, ZoneInfo(time_zone), slot.start) >= 0
    ]
