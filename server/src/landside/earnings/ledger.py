from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from landside.earnings.models import LedgerEntry, LedgerEntryKind
from landside.orders.models import Order
from landside.orders.pricing import calculate_breakdown

EARNING_AVAILABILITY_DELAY = timedelta(hours=24)


def record_earning(session: Session, order: Order, occurred_at: datetime) -> None:
    """Credit the driver with the net payout of an order that is completed or cancelled."""
    session.add(
        LedgerEntry(
            driver_id=order.driver_id,
            kind=LedgerEntryKind.EARNING,
            amount_cents=calculate_breakdown(order).net_cents,
            order_id=order.id,
            occurred_at=occurred_at,
            available_at=occurred_at + EARNING_AVAILABILITY_DELAY,
        )
    )
