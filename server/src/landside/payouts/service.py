"""Quotes and creates payouts."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.context import AppContext
from landside.drivers.queries import lock_driver
from landside.earnings.ledger import calculate_balance, record_payout
from landside.idempotency import IdempotencyKeyReusedError
from landside.payouts.errors import (
    FeeChangedError,
    InsufficientBalanceError,
    PayoutBelowMinimumError,
)
from landside.payouts.methods import get_usable_method
from landside.payouts.models import Payout, PayoutMethod, PayoutMethodKind
from landside.payouts.schemas import PayoutRequest, QuoteRequest, QuoteResponse
from landside.payouts.terms import ARRIVAL_ESTIMATES, MIN_PAYOUT_CENTS, get_fee_cents


def check_amount(session: Session, driver_id: UUID, amount_cents: int) -> None:
    if amount_cents < MIN_PAYOUT_CENTS:
        raise PayoutBelowMinimumError(
            f"amount_cents={amount_cents} is below MIN_PAYOUT_CENTS={MIN_PAYOUT_CENTS}",
            minimum_cents=MIN_PAYOUT_CENTS,
        )
    withdrawable_cents = calculate_balance(session, driver_id).withdrawable_cents
    if amount_cents > withdrawable_cents:
        raise InsufficientBalanceError(
            f"amount_cents={amount_cents} exceeds withdrawable_cents={withdrawable_cents}",
            withdrawable_cents=withdrawable_cents,
        )


def quote_payout(
    context: AppContext, session: Session, driver_id: UUID, request: QuoteRequest
) -> QuoteResponse:
    check_amount(session, driver_id, request.amount_cents)
    method = get_usable_method(context, session, driver_id, request.method_id)
    fee_cents = get_fee_cents(context.settings, method.kind)
    return QuoteResponse(
        method_id=method.id,
        amount_cents=request.amount_cents,
        fee_cents=fee_cents,
        received_cents=request.amount_cents - fee_cents,
        arrival_estimate=ARRIVAL_ESTIMATES[method.kind],
    )


def find_repeated_payout(
    session: Session, driver_id: UUID, request: PayoutRequest, idempotency_key: str
) -> Payout | None:
    payout = session.scalar(
        select(Payout).where(
            Payout.driver_id == driver_id, Payout.idempotency_key == idempotency_key
        )
    )
    if payout and dict(PayoutRequest.model_validate(payout)) != dict(request):
        raise IdempotencyKeyReusedError(
            f"Idempotency-Key={idempotency_key} created a different payout", existing_id=payout.id
        )
    return payout


def create_payout(
    context: AppContext,
    session: Session,
    driver_id: UUID,
    request: PayoutRequest,
    idempotency_key: str,
) -> Payout:
    # The lock spans the balance check and the debit, so concurrent requests cannot overdraw.
    lock_driver(session, driver_id)
    if payout := find_repeated_payout(session, driver_id, request, idempotency_key):
        return payout
    quote = quote_payout(context, session, driver_id, request)
    if quote.fee_cents != request.fee_cents:
        raise FeeChangedError(
            f"fee_cents={request.fee_cents} differs from the current fee, {quote.fee_cents}",
            fee_cents=quote.fee_cents,
        )
    now = get_current_time()
    method = session.get_one(PayoutMethod, request.method_id)
    payout = Payout(
        driver_id=driver_id,
        idempotency_key=idempotency_key,
        method=method,
        amount_cents=request.amount_cents,
        fee_cents=request.fee_cents,
        created_at=now,
        next_attempt_at=now if method.kind == PayoutMethodKind.CARD else None,
    )
    session.add(payout)
    record_payout(session, payout)
    session.flush()
    return payout
