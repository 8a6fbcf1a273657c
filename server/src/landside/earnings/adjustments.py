from uuid import UUID

from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.drivers.queries import lock_driver
from landside.earnings.ledger import select_entries
from landside.earnings.models import LedgerEntry, LedgerEntryKind
from landside.earnings.responses import build_entry_response
from landside.earnings.schemas import AdjustmentRequest, LedgerEntryResponse
from landside.idempotency import IdempotencyKeyReusedError
from landside.operators.audit import record_audit
from landside.operators.models import ApiKey
from landside.orders.queries import get_order


def create_adjustment(
    session: Session,
    api_key: ApiKey,
    driver_id: UUID,
    request: AdjustmentRequest,
    idempotency_key: str,
) -> LedgerEntryResponse:
    """Append a correction that applies to the withdrawable balance at once."""
    driver = lock_driver(session, driver_id)
    entry = session.scalar(
        select_entries(driver_id).where(LedgerEntry.idempotency_key == idempotency_key)
    )
    if entry is None:
        now = get_current_time()
        entry = LedgerEntry(
            driver_id=driver_id,
            kind=LedgerEntryKind.ADJUSTMENT,
            amount_cents=request.amount_cents,
            reason=request.reason,
            order=get_order(session, request.order_id) if request.order_id else None,
            payout=None,
            idempotency_key=idempotency_key,
            occurred_at=now,
            available_at=now,
        )
        session.add(entry)
        session.flush()
        record_audit(session, api_key, "create_adjustment", driver_id, **dict(request))
    elif dict(AdjustmentRequest.model_validate(entry)) != dict(request):
        raise IdempotencyKeyReusedError(
            f"Idempotency-Key={idempotency_key} created a different adjustment",
            existing_id=entry.id,
        )
    return build_entry_response(entry, driver.zone)
