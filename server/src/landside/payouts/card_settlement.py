"""Sends card payouts to the gateway until it reports their outcome."""

from datetime import timedelta

from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.context import AppContext
from landside.errors import NotFoundError
from landside.operators.alerts import create_alert
from landside.operators.models import AlertKind
from landside.payouts.card_gateway import CardGatewayError, GatewayOutcome, GatewayStatus
from landside.payouts.methods import decrypt_destination
from landside.payouts.models import Payout, PayoutMethodKind, PayoutStatus
from landside.payouts.queries import lock_payout, select_payouts_for_update
from landside.payouts.transitions import mark_failed, mark_paid, mark_processing
from landside.periodic import PeriodicTask

MAX_PAYOUT_COUNT_PER_RUN = 100
MIN_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=5)
ALERT_DELAY = timedelta(minutes=30)
DEFAULT_FAILURE_REASON = "The card couldn't accept the payment."


def create_payout_alert(session: Session, kind: AlertKind, payout: Payout, problem: str) -> None:
    message = f"Card payout {payout.id} {problem}"
    create_alert(session, kind, message, driver_id=payout.driver_id, occurrence=payout.id)


def claim_due_payout(context: AppContext) -> Payout | None:
    """Schedule the next attempt before this one starts, so that a crash only delays the payout."""
    now = get_current_time()
    with context.begin_transaction() as session:
        payout = session.scalar(
            select_payouts_for_update()
            .where(Payout.next_attempt_at <= now)
            .order_by(Payout.next_attempt_at)
            .limit(1)
        )
        if payout is None:
            return None
        mark_processing(session, payout)
        age = now - payout.created_at
        # Waiting as long as the payout has existed doubles the delay each time.
        payout.next_attempt_at = now + min(max(age, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
        if age >= ALERT_DELAY:
            problem = "has no outcome from the gateway"
            create_payout_alert(session, AlertKind.PAYOUT_DELAYED, payout, problem)
        return payout


def apply_outcome(context: AppContext, outcome: GatewayOutcome) -> None:
    with context.begin_transaction() as session:
        payout = lock_payout(session, outcome.payout_id)
        if payout.method.kind != PayoutMethodKind.CARD or payout.processing_at is None:
            raise NotFoundError(f"payout_id={payout.id} was never sent to the gateway")
        if outcome.status == GatewayStatus.FAILED:
            reason = outcome.failure_reason or DEFAULT_FAILURE_REASON
            mark_failed(session, context.settings, payout, reason)
        elif outcome.status == GatewayStatus.PAID:
            mark_paid(session, payout)
            if payout.status == PayoutStatus.FAILED and payout.paid_at is None:
                problem = "was reported as paid after it had failed and been refunded"
                create_payout_alert(session, AlertKind.PAYOUT_CONFLICT, payout, problem)


def send_card_payouts(context: AppContext) -> None:
    gateway = context.adapters.card_gateway
    if gateway is None:
        return
    for _ in range(MAX_PAYOUT_COUNT_PER_RUN):
        payout = claim_due_payout(context)
        if payout is None:
            return
        card_token = decrypt_destination(context.settings, payout.method)
        try:
            outcome = gateway.send_payout(payout.id, card_token, payout.received_cents)
        except CardGatewayError:
            # The gateway may have paid, so the payout stays `processing` for the next attempt.
            return
        apply_outcome(context, outcome)


PERIODIC_TASKS = [PeriodicTask(send_card_payouts, interval_seconds=2)]
