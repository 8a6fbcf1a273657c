"""Settles bank payouts through ABA files that the operator uploads to their bank."""

from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.config import Settings
from landside.encryption import create_cipher
from landside.errors import InvalidFieldError, NotFoundError
from landside.payouts.aba import Transfer, build_aba_file
from landside.payouts.errors import (
    BankSettlementUnconfiguredError,
    BatchClosedError,
    NoRequestedPayoutsError,
)
from landside.payouts.methods import decrypt_destination
from landside.payouts.models import (
    BatchStatus,
    Payout,
    PayoutBatch,
    PayoutMethod,
    PayoutMethodKind,
    PayoutStatus,
)
from landside.payouts.queries import select_payouts_for_update
from landside.payouts.transitions import mark_failed, mark_paid, mark_processing

# A common limit of Australian banks. A balancing debit counts as a record.
MAX_DETAIL_RECORD_COUNT = 500
BANKING_ZONE = ZoneInfo("Australia/Sydney")


def build_transfer(settings: Settings, payout: Payout) -> Transfer:
    return Transfer(
        bsb=str(payout.method.bsb),
        account_number=decrypt_destination(settings, payout.method),
        account_name=str(payout.method.account_name),
        amount_cents=payout.received_cents,
        reference=payout.reference,
    )


def resolve_processing_date(requested_date: date | None) -> date:
    today = get_current_time().astimezone(BANKING_ZONE).date()
    if requested_date and requested_date < today:
        raise InvalidFieldError("processingDate", "date_in_past", f"value is before {today}")
    return requested_date or today


def lock_requested_payouts(session: Session, limit: int) -> list[Payout]:
    statement = (
        select_payouts_for_update()
        .where(
            Payout.status == PayoutStatus.REQUESTED,
            Payout.method.has(PayoutMethod.kind == PayoutMethodKind.BANK),
        )
        .order_by(Payout.created_at, Payout.id)
        .limit(limit)
    )
    return list(session.scalars(statement))


def create_batch(session: Session, settings: Settings, requested_date: date | None) -> PayoutBatch:
    """Put the oldest requested bank payouts in a new batch."""
    if settings.aba is None:
        raise BankSettlementUnconfiguredError("ABA_BANK and the other ABA settings are not set")
    processing_date = resolve_processing_date(requested_date)
    debit_count = 1 if settings.aba.has_balancing_debit else 0
    payouts = lock_requested_payouts(session, MAX_DETAIL_RECORD_COUNT - debit_count)
    if not payouts:
        raise NoRequestedPayoutsError("no bank payout has status=requested")

    transfers = [build_transfer(settings, payout) for payout in payouts]
    aba_file = build_aba_file(settings.aba, processing_date, transfers)
    batch = PayoutBatch(
        processing_date=processing_date,
        payout_count=len(payouts),
        total_cents=sum(transfer.amount_cents for transfer in transfers),
        encrypted_file=create_cipher(settings).encrypt(aba_file),
    )
    session.add(batch)
    session.flush()
    for payout in payouts:
        payout.batch_id = batch.id
        mark_processing(session, payout)
    return batch


def lock_batch(session: Session, batch_id: UUID) -> PayoutBatch:
    batch = session.get(PayoutBatch, batch_id, with_for_update=True)
    if batch is None:
        raise NotFoundError(f"batch_id={batch_id} does not exist")
    return batch


def read_batch_file(settings: Settings, batch: PayoutBatch) -> bytes:
    if batch.status == BatchStatus.REJECTED:
        raise BatchClosedError(f"batch_id={batch.id} was rejected, and its payouts were refunded")
    return create_cipher(settings).decrypt(batch.encrypted_file)


def close_batch(session: Session, batch: PayoutBatch, status: BatchStatus) -> list[Payout]:
    """Give the locked `batch` its final status, and return its payouts, locked."""
    if batch.status not in (BatchStatus.CREATED, status):
        raise BatchClosedError(f"batch_id={batch.id} has status={batch.status}")
    batch.status = status
    return list(session.scalars(select_payouts_for_update().where(Payout.batch_id == batch.id)))


def confirm_batch(session: Session, batch: PayoutBatch) -> None:
    for payout in close_batch(session, batch, BatchStatus.CONFIRMED):
        mark_paid(session, payout)


def reject_batch(session: Session, settings: Settings, batch: PayoutBatch, reason: str) -> None:
    for payout in close_batch(session, batch, BatchStatus.REJECTED):
        mark_failed(session, settings, payout, reason)
