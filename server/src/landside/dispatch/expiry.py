"""Ends offers. An offer's `expires_at` decides whether it can be accepted, not the expiry task.

An `offer` event has the id of its offer.
"""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.dispatch.models import IS_PENDING, Offer, OfferResult
from landside.events.models import EventName
from landside.events.schemas import OfferExpiredPayload
from landside.events.service import record_event, stop_delivery
from landside.orders.enums import OrderStatus
from landside.orders.models import Order

# After this, the phone's own countdown has closed the sheet.
EXPIRY_EVENT_LIFETIME = timedelta(seconds=30)


def end_offers(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Bring the expiry of pending offers forward to now; the expiry task does the rest."""
    now = get_current_time()
    ended_offers = session.execute(
        update(Offer)
        .where(IS_PENDING, Offer.expires_at > now, *conditions)
        .values(expires_at=now)
        .returning(Offer.id, Offer.driver_id)
    )
    for offer_id, driver_id in ended_offers.all():
        stop_delivery(session, driver_id, [offer_id])


def end_order_offers(session: Session, order_id: UUID) -> None:
    end_offers(session, Offer.order_id == order_id)


def restart_dispatch(session: Session, order: Order) -> None:
    """End the offers that show the order's old details, and restart the delay of its alert."""
    end_order_offers(session, order.id)
    order.dispatch_started_at = None


def end_driver_offer(session: Session, driver_id: UUID, order_id: UUID | None = None) -> None:
    """End the driver's pending offer; with `order_id`, only if it is for that order."""
    order_conditions = [Offer.order_id == order_id] if order_id else []
    end_offers(session, Offer.driver_id == driver_id, *order_conditions)


def resolve_offer(session: Session, offer: Offer, result: OfferResult) -> None:
    offer.result = result
    stop_delivery(session, offer.driver_id, [offer.id])


def reopen_if_batch_ended(session: Session, order: Order) -> None:
    has_pending_offer = exists().where(Offer.order_id == order.id, IS_PENDING)
    if order.status == OrderStatus.OFFERED and not session.scalar(select(has_pending_offer)):
        order.status = OrderStatus.OPEN


def expire_order_offers(session: Session, order: Order) -> None:
    """The caller holds the order's lock."""
    now = get_current_time()
    statement = select(Offer).where(Offer.order_id == order.id, IS_PENDING, Offer.expires_at <= now)
    for offer in session.scalars(statement).all():
        resolve_offer(session, offer, OfferResult.EXPIRED)
        record_event(
            session,
            offer.driver_id,
            EventName.OFFER_EXPIRED,
            OfferExpiredPayload(event_id=uuid4(), id=offer.id, order_id=order.id),
            expires_at=now + EXPIRY_EVENT_LIFETIME,
        )
    reopen_if_batch_ended(session, order)
