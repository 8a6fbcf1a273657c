from sqlalchemy import select
from sqlalchemy.orm import Session

from landside.currency import format_currency
from landside.flights.models import Flight
from landside.operators.alerts import create_alert
from landside.operators.models import AlertKind
from landside.orders.enums import FINAL_STATUSES
from landside.orders.models import Order
from landside.orders.pricing import (
    WAITING_CENTS_PER_MINUTE,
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


def alert_incorrect_waiting_pay(session: Session, flight: Flight) -> None:
    """A landing that is reported after a trip has been paid cannot change its ledger entry."""
    paid_orders = select(Order).where(
        Order.flight_id == flight.id,
        Order.status.in_(FINAL_STATUSES),
        Order.en_route_at.is_not(None),
    )
    for order in session.scalars(paid_orders).all():
        expected_cents = calculate_waiting_minutes(order) * WAITING_CENTS_PER_MINUTE
        if expected_cents != order.settled_waiting_cents:
            create_alert(
                session,
                AlertKind.TRIP_NEEDS_SETTLEMENT,
                f"Order {order.booking_reference} paid "
                f"{format_currency(order.settled_waiting_cents)} for waiting, but the landing "
                f"reported since gives {format_currency(expected_cents)}",
                order_id=order.id,
                driver_id=order.driver_id,
                occurrence=expected_cents,
            )
