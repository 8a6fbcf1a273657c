from datetime import timedelta
from uuid import uuid4

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.context import AppContext
from landside.dispatch.candidates import find_best_candidates
from landside.dispatch.eligibility import list_eligible_drivers
from landside.dispatch.models import Offer, OfferResult
from landside.dispatch.ranking import Candidate
from landside.dispatch.schemas import OfferRecord
from landside.drivers.models import Driver
from landside.error_handlers import OUTAGE_ERRORS
from landside.events.models import EventName
from landside.events.schemas import OfferPayload
from landside.events.service import record_session_event
from landside.orders.deadlines import DISPATCH_LEAD_TIME
from landside.orders.enums import OrderStatus, OrderType
from landside.orders.models import Order
from landside.orders.queries import lock_order
from landside.orders.responses import build_order_summary

OFFER_BATCH_SIZE = 3
OFFER_TIMEOUT = timedelta(seconds=20)

logger = structlog.get_logger()


def is_due_for_dispatch(order: Order) -> bool:
    is_near = order.scheduled_pickup_at <= get_current_time() + DISPATCH_LEAD_TIME
    return (
        order.status == OrderStatus.OPEN
        and order.hold_reason is None
        and (order.type == OrderType.IMMEDIATE or is_near)
    )


def lock_eligible_candidates(
    session: Session, order: Order, candidates: list[Candidate]
) -> list[Candidate]:
    """Keep the candidates who are still eligible, and lock them against other dispatches."""
    # The order is already locked, so waiting for a driver's lock here could deadlock.
    locked_driver_ids = set(
        session.scalars(
            select(Driver.id)
            .where(Driver.id.in_([candidate.driver_id for candidate in candidates]))
            .with_for_update(key_share=True, skip_locked=True)
        )
    )
    session_ids = [
        str(candidate.driver_session_id)
        for candidate in candidates
        if candidate.driver_id in locked_driver_ids
    ]
    eligible_ids = {
        driver.driver_id for driver in list_eligible_drivers(session, order, session_ids)
    }
    return [candidate for candidate in candidates if candidate.driver_id in eligible_ids]


def send_offer_batch(session: Session, order: Order, candidates: list[Candidate]) -> None:
    now = get_current_time()
    order.status = OrderStatus.OFFERED
    summary = build_order_summary(order)
    for candidate in candidates:
        offer = Offer(
            id=uuid4(),
            order_id=order.id,
            driver_id=candidate.driver_id,
            result=OfferResult.PENDING,
            sent_at=now,
            expires_at=now + OFFER_TIMEOUT,
            pickup_distance_km=round(candidate.drive.distance_km, 1),
            pickup_minutes=max(1, round(candidate.drive.minutes)),
        )
        session.add(offer)
        record_session_event(
            session,
            candidate.driver_id,
            candidate.driver_session_id,
            EventName.OFFER,
            OfferPayload(
                **dict(OfferRecord.model_validate(offer)), event_id=offer.id, order=summary
            ),
            expires_at=offer.expires_at,
        )


def dispatch_order(context: AppContext, order: Order) -> Order:
    """Send the order's next offer batch if it is due. Return the order as it then is."""
    if not is_due_for_dispatch(order):
        return order
    # The search can wait for Valhalla, so it holds no lock, and its result is checked again.
    candidates = find_best_candidates(context, order)
    if not candidates and order.dispatch_started_at:
        return order
    with context.begin_transaction() as session:
        order = lock_order(session, order.id)
        if is_due_for_dispatch(order):
            batch = lock_eligible_candidates(session, order, candidates)[:OFFER_BATCH_SIZE]
            order.dispatch_started_at = order.dispatch_started_at or get_current_time()
            if batch:
                send_offer_batch(session, order, batch)
    return order


def dispatch_after_commit(context: AppContext, order: Order) -> Order:
    """Dispatch within a request whose change is stored, and so must succeed in an outage."""
    try:
        return dispatch_order(context, order)
    except OUTAGE_ERRORS as error:
        logger.warning("dispatch_deferred", order_id=str(order.id), error=repr(error))
        return order
