"""Changes the status of a locked payout. Repeating a change does nothing."""

from uuid import uuid4

from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.config import Settings
from landside.earnings.ledger import record_refund
from landside.events.models import EventName
from landside.events.schemas import PayoutUpdatePayload
from landside.events.service import record_event
from landside.payouts.emails import queue_payout_failed_mail
from landside.payouts.models import Payout, PayoutStatus


def set_status(session: Session, payout: Payout, status: PayoutStatus) -> None:
    payout.status = status
    payload = PayoutUpdatePayload(
        event_id=uuid4(),
        payout_id=payout.id,
        status=status,
        amount_cents=payout.amount_cents,
        received_cents=payout.received_cents,
    )
    record_event(session, payout.driver_id, EventName.PAYOUT_UPDATE, payload)


def mark_processing(session: Session, payout: Payout) -> None:
    if payout.status == PayoutStatus.REQUESTED:
        payout.processing_at = get_current_time()
        set_status(session, payout, PayoutStatus.PROCESSING)


def mark_paid(session: Session, payout: Payout) -> None:
    if payout.status == PayoutStatus.PROCESSING:
        payout.paid_at = get_current_time()
        payout.next_attempt_at = None
        set_status(session, payout, PayoutStatus.PAID)


def mark_failed(session: Session, settings: Settings, payout: Payout, reason: str) -> None:
    """Refund the payout. A paid payout can fail, because a bank can return it days later."""
    if payout.status == PayoutStatus.FAILED:
        return
    payout.failed_at = get_current_time()
    payout.failure_reason = reason
    payout.next_attempt_at = None
    set_status(session, payout, PayoutStatus.FAILED)
    record_refund(session, payout, payout.failed_at)
    queue_payout_failed_mail(session, settings, payout.driver, payout)
