from uuid import UUID

from sqlalchemy import Select, bindparam, exists, select
from sqlalchemy.orm import Session

from landside.dispatch.models import Offer, OfferResult
from landside.drivers.queries import lock_driver
from landside.errors import NotFoundError
from landside.orders.enums import (
    UNASSIGNED_STATUSES,
    OrderType,
)
from landside.orders.models import IS_ACTIVE, IS_IN_PROGRESS, Order


def select_orders_for_update(*, skip_locked: bool = False) -> Select[Order]:
    return (
        select(Order)
        .with_for_update(of=Order, key_share=True, skip_locked=skip_locked)
        .execution_options(populate_existing=True)
    )


ORDER_BY_ID = select(Order).where(Order.id == bindparam("id"))
LOCKED_ORDER = select_orders_for_update().where(Order.id == bindparam("id"))
DRIVER_ORDERS = select(Order).where(Order.driver_id == bindparam("driver_id"))
TRIP_IN_PROGRESS = DRIVER_ORDERS.where(IS_IN_PROGRESS)
ACTIVE_ORDERS = DRIVER_ORDERS.where(IS_ACTIVE).order_by(Order.scheduled_pickup_at, Order.id)


def build_not_found_error(order_id: UUID) -> NotFoundError:
    return NotFoundError(f"order_id={order_id} does not exist")


def get_order(session: Session, order_id: UUID) -> Order:
    order = session.scalar(ORDER_BY_ID, {"id": order_id})
    if order is None:
        raise build_not_found_error(order_id)
    return order


def lock_order(session: Session, order_id: UUID) -> Order:
    """Serialise changes to one order and its offers."""
    order = session.scalar(LOCKED_ORDER, {"id": order_id})
    if order is None:
        raise build_not_found_error(order_id)
    return order


def lock_order_and_driver(session: Session, order_id: UUID) -> Order:
    """Lock the order's driver, if it has one, and then the order."""
    if driver_id := session.scalar(select(Order.driver_id).where(Order.id == order_id)):
        lock_driver(session, driver_id)
    return lock_order(session, order_id)


def get_visible_order(session: Session, order_id: UUID, driver_id: UUID) -> Order:
    """Return an order that is the driver's, open for reservation, or on offer to them."""
    order = get_order(session, order_id)
    if order.driver_id == driver_id:
        return order
    if order.status in UNASSIGNED_STATUSES:
        has_pending_offer = exists().where(
            Offer.order_id == order_id,
            Offer.driver_id == driver_id,
            Offer.result == OfferResult.PENDING,
        )
        if order.type == OrderType.RESERVATION or session.scalar(select(has_pending_offer)):
            return order
    raise build_not_found_error(order_id)


def find_trip_in_progress(session: Session, driver_id: UUID) -> Order | None:
    return session.scalar(TRIP_IN_PROGRESS, {"driver_id": driver_id})


def list_active_orders(session: Session, driver_id: UUID) -> list[Order]:
    """Return the driver's reservations and trip in progress, by pick-up time."""
    return list(session.scalars(ACTIVE_ORDERS, {"driver_id": driver_id}))
