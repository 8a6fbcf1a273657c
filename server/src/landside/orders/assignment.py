"""Gives an order to a driver, and takes it back. The caller holds the locks of both."""

import secrets
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from landside.auth.errors import AccountSuspendedError
from landside.clock import get_current_time
from landside.dispatch.models import Offer, OfferResult
from landside.drivers.licence import LicenceExpiredError, check_licence
from landside.drivers.models import Driver, DriverStatus
from landside.events.schemas import OrderChange
from landside.orders.enums import (
    UNASSIGNED_STATUSES,
    InterruptionReason,
    OrderStatus,
)
from landside.orders.errors import (
    InvalidOrderStatusError,
    NotEnoughSeatsError,
    OrderOnHoldError,
    OrderTakenError,
    ReservationOverlapError,
)
from landside.orders.events import record_order_change
from landside.orders.interruptions import record_interruption
from landside.orders.models import Order
from landside.reservations.conflicts import check_no_overlap, update_conflicts

RELAY_PIN_DIGITS = 8
STATUSES_BEFORE_BOARDING = (OrderStatus.ASSIGNED, OrderStatus.EN_ROUTE, OrderStatus.ARRIVED)
ASSIGNMENT_ERRORS = (
    OrderTakenError,
    OrderOnHoldError,
    NotEnoughSeatsError,
    LicenceExpiredError,
    ReservationOverlapError,
)


def check_not_held(order: Order) -> None:
    if order.hold_reason:
        raise OrderOnHoldError(f"order_id={order.id} has hold_reason={order.hold_reason}")


def check_seats(order: Order, driver: Driver) -> None:
    if order.passengers > driver.vehicle.seats:
        raise NotEnoughSeatsError(
            f"passengers={order.passengers} exceeds seats={driver.vehicle.seats}"
        )


def check_can_take_order(session: Session, order: Order, driver: Driver) -> None:
    # A suspension can commit between the request's authentication and its lock.
    if driver.status == DriverStatus.SUSPENDED:
        raise AccountSuspendedError("driver has status=suspended")
    check_not_held(order)
    check_seats(order, driver)
    check_licence(driver, max(get_current_time(), order.scheduled_pickup_at))
    check_no_overlap(session, order, driver.id)


def generate_relay_pin(session: Session) -> str:
    while True:
        pin = f"{secrets.randbelow(10**RELAY_PIN_DIGITS):0{RELAY_PIN_DIGITS}}"
        if session.scalar(select(Order.id).where(Order.relay_pin == pin)) is None:
            return pin


def assign_order(session: Session, order: Order, driver_id: UUID) -> None:
    order.relay_pin = generate_relay_pin(session)
    order.driver_id = driver_id
    order.status = OrderStatus.ASSIGNED
    order.last_notified_pickup_at = order.scheduled_pickup_at


def reset_stages(order: Order, status: OrderStatus) -> None:
    order.status = status
    order.en_route_at = None
    order.arrived_at = None


def reopen_order(session: Session, order: Order) -> None:
    driver_id = order.driver_id
    reset_stages(order, OrderStatus.OPEN)
    order.driver_id = None
    order.relay_pin = None
    order.has_conflict = False
    order.dispatch_started_at = None
    session.execute(
        update(Offer)
        .where(
            Offer.order_id == order.id,
            Offer.result == OfferResult.ACCEPTED,
            Offer.revoked_at.is_(None),
        )
        .values(revoked_at=get_current_time())
    )
    update_conflicts(session, driver_id)


def unassign_order(session: Session, order: Order) -> None:
    if order.status in UNASSIGNED_STATUSES:
        return
    if order.status not in STATUSES_BEFORE_BOARDING:
        raise InvalidOrderStatusError(f"order with status={order.status} cannot be unassigned")
    record_interruption(session, order, InterruptionReason.REASSIGNED)
    record_order_change(session, order, OrderChange.UNASSIGNED)
    reopen_order(session, order)
