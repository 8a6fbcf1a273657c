from datetime import timedelta

import structlog
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.context import AppContext
from landside.mail.models import OutboxMail
from landside.mail.outbox import decrypt_mail
from landside.periodic import PeriodicTask

MAX_MAIL_COUNT_PER_RUN = 100
MAX_RETRY_DELAY_SECONDS = 300

logger = structlog.get_logger()


def lock_next_due_mail(session: Session) -> OutboxMail | None:
    now = get_current_time()
    return session.scalar(
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= now, OutboxMail.expires_at > now)
        .order_by(OutboxMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def schedule_retry(outbox_mail: OutboxMail) -> None:
    outbox_mail.failure_count += 1
    delay_seconds = min(2**outbox_mail.failure_count, MAX_RETRY_DELAY_SECONDS)
    outbox_mail.next_attempt_at = get_current_time() + timedelta(seconds=delay_seconds)


def send_due_mail(context: AppContext) -> None:
    """Send each mail at least once: a crash between sending and committing repeats it."""
    with context.begin_transaction() as session:
        session.execute(delete(OutboxMail).where(OutboxMail.expires_at <= get_current_time()))
    for _ in range(MAX_MAIL_COUNT_PER_RUN):
        with context.begin_transaction() as session:
            outbox_mail = lock_next_due_mail(session)
            if outbox_mail is None:
                return
            try:
                context.adapters.mail_sender.send_mail(decrypt_mail(context.settings, outbox_mail))
            # Whatever the error, this mail must leave the head of the queue.
            except Exception as error:
                logger.warning("mail_not_sent", mail_id=str(outbox_mail.id), error=repr(error))
                schedule_retry(outbox_mail)
                # During an outage, each further attempt would wait for its own timeout.
                return
            session.delete(outbox_mail)


PERIODIC_TASKS = [PeriodicTask(send_due_mail, interval_seconds=2)]
