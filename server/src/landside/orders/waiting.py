from sqlalchemy.orm import Session

from landside.operators.alerts import create_alert
from landside.operators.models import AlertKind
from landside.orders.models import Order
from landside.orders.pricing import (
    calculate_waiting_minutes,
    get_waiting_pay_start,
)

MAX_EXPECTED_WAITING_MINUTES = 120


def create_waiting_alerts(session: Session, order: Order) -> None:
    """Ask the operator to review waiting pay that is unusually long, or began before arrival."""
    pay_starts_at = get_waiting_pay_start(order)
    if pay_starts_at is None:
        return
    problems = {}
    if order.arrived_at and order.arrived_at > pay_starts_at:
        problems[AlertKind.LATE_ARRIVAL] = "began before the driver arrived"
    if calculate_waiting_minutes(order) > MAX_EXPECTED_WAITING_MINUTES:
        problems[AlertKind.LONG_WAIT] = f"has passed {MAX_EXPECTED_WAITING_MINUTES} minutes"
    for kind, problem in problems.items():
        create_alert(
            session,
            kind,
            f"Waiting pay for order {order.booking_reference} {problem}",
            order_id=order.id,
            driver_id=order.driver_id,
            occurrence=pay_starts_at,
        )
