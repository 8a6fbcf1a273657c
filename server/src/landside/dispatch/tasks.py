from datetime import timedelta

from sqlalchemy import ColumnElement, select, union
from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.context import AppContext
from landside.dispatch.expiry import expire_order_offers
from landside.dispatch.models import IS_PENDING, Offer
from landside.dispatch.service import dispatch_after_commit, dispatch_order
from landside.operators.alerts import create_alert
from landside.operators.models import AlertKind
from landside.orders.deadlines import DISPATCH_LEAD_TIME
from landside.orders.enums import OrderStatus
from landside.orders.models import IS_UNASSIGNED, IS_UNASSIGNED_IMMEDIATE, Order
from landside.orders.queries import select_orders_for_update
from landside.periodic import PeriodicTask, isolate_failure

UNASSIGNED_ALERT_DELAY = timedelta(minutes=3)


def expire_offers(context: AppContext) -> None:
    with context.begin_transaction() as session:
        order_ids = session.scalars(
            select(Offer.order_id).where(IS_PENDING, Offer.expires_at <= get_current_time())
        ).all()
    orders = []
    for order_id in dict.fromkeys(order_ids):
        with isolate_failure(order_id=order_id), context.begin_transaction() as session:
            # A locked order waits for the next run, so that it delays no other order.
            statement = select_orders_for_update(skip_locked=True).where(Order.id == order_id)
            if order := session.scalar(statement):
                expire_order_offers(session, order)
                orders.append(order)
    # Dispatch can wait for Valhalla, so it starts once every offer is marked.
    for order in orders:
        with isolate_failure(order_id=order.id):
            dispatch_after_commit(context, order)


def list_orders_in_dispatch(session: Session, condition: ColumnElement[bool]) -> list[Order]:
    # A union reads two partial indexes; an OR would read every open reservation.
    order_ids = union(
        select(Order.id).where(IS_UNASSIGNED_IMMEDIATE),
        select(Order.id).where(
            IS_UNASSIGNED, Order.scheduled_pickup_at <= get_current_time() + DISPATCH_LEAD_TIME
        ),
    )
    statement = (
        select(Order)
        .where(Order.id.in_(order_ids), Order.hold_reason.is_(None), condition)
        .order_by(Order.scheduled_pickup_at)
    )
    return list(session.scalars(statement))


def dispatch_open_orders(context: AppContext) -> None:
    with context.begin_transaction() as session:
        orders = list_orders_in_dispatch(session, Order.status == OrderStatus.OPEN)
    for order in orders:
        with isolate_failure(order_id=order.id):
            dispatch_order(context, order)


def alert_unassigned_orders(context: AppContext) -> None:
    is_overdue = Order.dispatch_started_at <= get_current_time() - UNASSIGNED_ALERT_DELAY
    with context.begin_transaction() as session:
        for order in list_orders_in_dispatch(session, is_overdue):
            create_alert(
                session,
                AlertKind.ORDER_UNASSIGNED,
                f"No driver has accepted order {order.booking_reference}",
                order_id=order.id,
                occurrence=order.dispatch_started_at,
            )


PERIODIC_TASKS = [
    PeriodicTask(expire_offers, interval_seconds=0.5),
    PeriodicTask(dispatch_open_orders, interval_seconds=2),
    PeriodicTask(alert_unassigned_orders, interval_seconds=10),
]
