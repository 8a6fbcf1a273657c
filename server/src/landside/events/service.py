from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from landside.auth.models import DriverSession
from landside.clock import get_current_time
from landside.events.models import DriverEvent, EventName
from landside.events.publisher import SocketEvent, queue_event
from landside.events.schemas import MAX_EVENT_BATCH_SIZE, EventPayload

EVENT_RETENTION = timedelta(days=30)
MIN_REDELIVERY_DELAY = timedelta(seconds=3)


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
    session.execute(
        update(DriverEvent)
        .where(DriverEvent.driver_id == driver_id, DriverEvent.id.in_(event_ids))
        .values(next_delivery_at=None)
    )


def list_undelivered_events(session: Session, driver_id: UUID) -> list[DriverEvent]:
    statement = (
        select(DriverEvent)
        .where(
            DriverEvent.driver_id == driver_id,
            DriverEvent.next_delivery_at.is_not(None),
            DriverEvent.expires_at > get_current_time(),
        )
        .order_by(DriverEvent.created_at)
        .limit(MAX_EVENT_BATCH_SIZE)
    )
    return list(session.scalars(statement))
