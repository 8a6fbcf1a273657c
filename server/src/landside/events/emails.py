"""Emails the order changes that a phone has not acknowledged: a suspended app receives nothing."""

from datetime import datetime, timedelta

from sqlalchemy import select

from landside.clock import get_current_time
from landside.context import AppContext
from landside.drivers.models import Driver
from landside.events.models import DriverEvent
from landside.events.schemas import OrderChange, OrderEventPayload
from landside.mail.outbox import queue_mail
from landside.mail.sender import Mail
from landside.periodic import PeriodicTask, isolate_failure

EMAIL_DELAY = timedelta(minutes=2)
MAIL_TTL = timedelta(hours=12)
BATCH_SIZE = 500

SUBJECTS = {
    OrderChange.PICKUP_SHIFTED: "Your pick-up time has changed",
    OrderChange.TERMINAL_CHANGED: "Your terminal has changed",
    OrderChange.HELD: "Your order is on hold",
    OrderChange.HOLD_RELEASED: "Your order is going ahead",
    OrderChange.EDITED: "Your order has changed",
    OrderChange.UNASSIGNED: "An order was removed from your schedule",
    OrderChange.CANCELLED: "Your order was cancelled",
}


def format_local_time(value: datetime) -> str:
    return f"{value:%-I:%M} {'am' if value.hour < 12 else 'pm'} on {value:%A %-d %B}"


def build_order_mail(recipient: str, payload: OrderEventPayload) -> Mail:
    order, subject = payload.order, SUBJECTS[payload.kind]
    lines = [
        f"{subject}.",
        "",
        f"Trip: {order.pickup.suburb} to {order.dropoff.suburb}",
        f"Airport: {order.airport_code} {order.terminal or ''}".rstrip(),
        f"Pick-up: {format_local_time(order.scheduled_pickup_at)} ({order.time_zone_abbreviation})",
    ]
    if payload.previous_pickup_at:
        lines.append(f"Was: {format_local_time(payload.previous_pickup_at)}")
    if order.flight:
        lines.append(f"Flight: {order.flight.number}")
    # A retry can deliver an older mail after a newer one.
    lines.append(f"As at: {format_local_time(payload.created_at)}")
    lines += ["", "We couldn't reach your phone. Open Landside for the latest details.", ""]
    return Mail(recipient, subject, "\n".join(lines))


def email_unacknowledged_events(context: AppContext) -> None:
    now = get_current_time()
    statement = (
        select(DriverEvent, Driver.email)
        .join(Driver)
        .where(
            DriverEvent.next_delivery_at.is_not(None),
            DriverEvent.emailed_at.is_(None),
            DriverEvent.created_at <= now - EMAIL_DELAY,
            DriverEvent.payload["kind"].as_string().in_(SUBJECTS),
            DriverEvent.payload["shouldNotify"].as_boolean(),
        )
        .order_by(DriverEvent.created_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=DriverEvent, skip_locked=True)
    )
    with context.begin_transaction() as session:
        for event, email in session.execute(statement).all():
            event.emailed_at = now
            with isolate_failure(event_id=event.id):
                mail = build_order_mail(email, OrderEventPayload.model_validate(event.payload))
                queue_mail(session, context.settings, mail, ttl=MAIL_TTL)


PERIODIC_TASKS = [PeriodicTask(email_unacknowledged_events, interval_seconds=10)]
