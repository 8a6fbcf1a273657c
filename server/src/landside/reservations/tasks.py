from uuid import UUID

from sqlalchemy import and_, select

from landside.auth.models import DriverSession
from landside.clock import get_current_time
from landside.context import AppContext
from landside.operators.alerts import create_alert
from landside.operators.models import AlertKind
from landside.orders.deadlines import EARLIEST_START
from landside.orders.enums import OrderStatus
from landside.orders.models import Order
from landside.periodic import PeriodicTask, isolate_failure
from landside.reservations.departure import calculate_recommended_departure, find_origin


def alert_if_overdue(context: AppContext, order: Order, driver_session_id: UUID | None) -> None:
    origin = find_origin(context, driver_session_id) if driver_session_id else None
    if calculate_recommended_departure(context, order, origin) >= get_current_time():
        return
    with context.begin_transaction() as session:
        create_alert(
            session,
            AlertKind.RESERVATION_NOT_STARTED,
            f"Order {order.booking_reference} was not started by its leave-by time",
            order_id=order.id,
            driver_id=order.driver_id,
            # The driver can miss a postponed or released pick-up again.
            occurrence=f"{order.last_notified_pickup_at}:{order.hold_released_at}",
        )


def alert_unstarted_reservations(context: AppContext) -> None:
    is_active_session = and_(
        DriverSession.driver_id == Order.driver_id, DriverSession.ended_at.is_(None)
    )
    with context.begin_transaction() as session:
        rows = session.execute(
            select(Order, DriverSession.id)
            .outerjoin(DriverSession, is_active_session)
            .where(
                Order.status == OrderStatus.ASSIGNED,
                Order.hold_reason.is_(None),
                Order.scheduled_pickup_at <= get_current_time() + EARLIEST_START,
            )
        ).all()

    for order, driver_session_id in rows:
        with isolate_failure(order_id=order.id):
            alert_if_overdue(context, order, driver_session_id)


PERIODIC_TASKS = [
    PeriodicTask(alert_unstarted_reservations, interval_seconds=60),
]
