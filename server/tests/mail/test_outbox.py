from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from landside.mail.models import OutboxMail
from landside.mail.outbox import queue_mail
from landside.mail.sender import Mail, MailDeliveryError
from landside.mail.tasks import MAX_RETRY_DELAY_SECONDS, send_due_mail
from tests.support.concurrency import run_concurrently
from tests.support.mail import deliver_mail

MAIL = Mail("driver@example.com", "Subject", "The code is 12345678")


def queue_test_mail(context, mail=MAIL, **options):
    with context.begin_transaction() as session:
        queue_mail(session, context.settings, mail, **options)


def list_outbox(context):
    with context.begin_transaction() as session:
        return session.scalars(select(OutboxMail)).all()


def fail_next_attempt(context, error_class=MailDeliveryError):
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(context.adapters.mail_sender, "send_mail", Mock(side_effect=error_class))
        send_due_mail(context)


def test_queued_mail_is_sent(context):
    queue_test_mail(context)

    assert deliver_mail(context) == [MAIL]


def test_sent_mail_is_deleted(context):
    queue_test_mail(context)

    send_due_mail(context)

    assert list_outbox(context) == []


def test_queued_mail_is_encrypted(context):
    queue_test_mail(context)

    assert b"12345678" not in list_outbox(context)[0].ciphertext


def test_mail_of_a_rolled_back_transaction_is_not_sent(context):
    with context.begin_transaction() as session:
        queue_mail(session, context.settings, MAIL)
        session.rollback()

    assert deliver_mail(context) == []


def test_failed_mail_is_not_retried_before_its_delay(context):
    queue_test_mail(context)
    fail_next_attempt(context)

    assert deliver_mail(context) == []


def test_retry_delay_never_exceeds_its_maximum(context, clock):
    queue_test_mail(context)
    for _ in range(12):
        fail_next_attempt(context)
        clock.shift(MAX_RETRY_DELAY_SECONDS)

    assert deliver_mail(context) == [MAIL]


@pytest.mark.parametrize("error_class", [MailDeliveryError, ValueError])
def test_failed_mail_does_not_block_later_mail(context, error_class):
    later_mail = Mail("other@example.com", "Subject", "Body")
    queue_test_mail(context)
    fail_next_attempt(context, error_class)
    queue_test_mail(context, later_mail)

    assert deliver_mail(context) == [later_mail]


def test_expired_mail_is_deleted_without_being_sent(context, clock):
    queue_test_mail(context, ttl=timedelta(minutes=30))
    clock.shift(timedelta(minutes=30))

    assert (deliver_mail(context), list_outbox(context)) == ([], [])


def test_concurrent_workers_send_a_mail_once(context):
    queue_test_mail(context)

    run_concurrently([lambda: send_due_mail(context)] * 4)

    assert deliver_mail(context) == [MAIL]
