from datetime import timedelta

from sqlalchemy import and_, delete, select

from landside.auth.models import DriverSession
from landside.clock import get_current_time
from landside.context import AppContext
from landside.events.models import DriverEvent
from landside.events.publisher import SocketEvent, queue_event
from landside.events.service import EVENT_RETENTION
from landside.periodic import PeriodicTask

MAX_REDELIVERY_DELAY = timedelta(minutes=1)
REDELIVERY_BATCH_SIZE = 1000


def redeliver_events(context: AppContext) -> None:
    now = get_current_time()
    is_active_session = and_(
        DriverSession.driver_id == DriverEvent.driver_id, DriverSession.ended_at.is_(None)
    )
    statement = (
        select(DriverEvent, DriverSession.id)
        .outerjoin(DriverSession, is_active_session)
        .where(DriverEvent.next_delivery_at <= now)
        .order_by(DriverEvent.next_delivery_at)
        .limit(REDELIVERY_BATCH_SIZE)
        .with_for_update(of=DriverEvent, skip_locked=True)
    )
    with context.begin_transaction() as session:
        for event, driver_session_id in session.execute(statement).all():
            if event.expires_at <= now:
                event.next_delivery_at = None
                continue
            # Waiting for the event's age doubles the delay at each attempt.
            event.next_delivery_at = now + min(now - event.created_at, MAX_REDELIVERY_DELAY)
            if driver_session_id:
                queue_event(session, SocketEvent(driver_session_id, event.name, event.payload))


def delete_old_events(context: AppContext) -> None:
    cutoff = get_current_time() - EVENT_RETENTION
    with context.begin_transaction() as session:
        session.execute(delete(DriverEvent).where(DriverEvent.created_at < cutoff))


PERIODIC_TASKS = [
    PeriodicTask(redeliver_events, interval_seconds=2),
    PeriodicTask(delete_old_events, interval_seconds=600),
]
