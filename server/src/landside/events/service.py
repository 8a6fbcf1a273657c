from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, and_, any_, bindparam, select, update
from sqlalchemy.orm import Session

from landside.auth.models import DriverSession
from landside.clock import get_current_time
from landside.events.models import DriverEvent, EventName
from landside.events.publisher import SocketEvent, queue_event
from landside.events.schemas import MAX_EVENT_BATCH_SIZE, EventPayload

EVENT_RETENTION = timedelta(days=30)
MIN_REDELIVERY_DELAY = timedelta(seconds=3)

IS_UNDELIVERED_TO_RECIPIENT = and_(
    DriverEvent.driver_id == bindparam("recipient_id"), DriverEvent.next_delivery_at.is_not(None)
)
STOP_DELIVERY = (
    update(DriverEvent)
    .where(
        IS_UNDELIVERED_TO_RECIPIENT,
        DriverEvent.id == any_(bindparam("event_ids", type_=ARRAY(Uuid))),
    )
    .values(next_delivery_at=None)
    .execution_options(synchronize_session=False)
)
UNDELIVERED_EVENTS = (
    select(DriverEvent)
    .where(IS_UNDELIVERED_TO_RECIPIENT, DriverEvent.expires_at > bindparam("now"))
    .order_by(DriverEvent.created_at)
    .limit(MAX_EVENT_BATCH_SIZE)
)


def record_session_event(
    session: Session,
    driver_id: UUID,
    driver_session_id: UUID | None,
    name: EventName,
    payload: EventPayload,
    *,
    is_listed: bool = False,
    expires_at: datetime | None = None,
) -> None:
    """Store the event in this transaction, and publish it to the session after the commit."""
    now = get_current_time()
    event = DriverEvent(
        id=payload.event_id,
        driver_id=driver_id,
        name=name,
        payload=payload.model_dump(mode="json"),
        is_listed=is_listed,
        created_at=now,
        expires_at=expires_at or now + EVENT_RETENTION,
        next_delivery_at=now + MIN_REDELIVERY_DELAY,
    )
    session.add(event)
    if driver_session_id:
        queue_event(session, SocketEvent(driver_session_id, name, event.payload))


def record_event(
    session: Session,
    driver_id: UUID,
    name: EventName,
    payload: EventPayload,
    *,
    is_listed: bool = False,
    expires_at: datetime | None = None,
) -> None:
    """Record an event for the driver's active session, or for their next sign-in."""
    driver_session_id = session.scalar(
        select(DriverSession.id).where(
            DriverSession.driver_id == driver_id, DriverSession.ended_at.is_(None)
        )
    )
    record_session_event(
        session,
        driver_id,
        driver_session_id,
        name,
        payload,
        is_listed=is_listed,
        expires_at=expires_at,
    )


def stop_delivery(session: Session, driver_id: UUID, event_ids: list[UUID]) -> None:
    session.execute(STOP_DELIVERY, {"recipient_id": driver_id, "event_ids": event_ids})


def list_undelivered_events(session: Session, driver_id: UUID) -> list[DriverEvent]:
    parameters = {"recipient_id": driver_id, "now": get_current_time()}
    return list(session.scalars(UNDELIVERED_EVENTS, parameters))
