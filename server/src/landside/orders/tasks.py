from sqlalchemy import select

from landside.clock import get_current_time
from landside.context import AppContext
from landside.flights.models import Flight
from landside.orders.models import IS_ACTIVE, Order
from landside.orders.pricing import (
    FREE_WAITING_TIME,
)
from landside.orders.waiting import create_waiting_alerts
from landside.periodic import PeriodicTask


def alert_unusual_waiting(context: AppContext) -> None:
    has_waiting_pay = Order.flight.has(Flight.landed_at < get_current_time() - FREE_WAITING_TIME)
    with context.begin_transaction() as session:
        for order in session.scalars(select(Order).where(IS_ACTIVE, has_waiting_pay)).all():
            create_waiting_alerts(session, order)


PERIODIC_TASKS = [
    PeriodicTask(alert_unusual_waiting, interval_seconds=60),
]
