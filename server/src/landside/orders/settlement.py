"""Ends an order and credits its driver. The caller holds the locks of both."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, update
from sqlalchemy.orm import Session

from landside.auth.models import DriverSession
from landside.clock import get_current_time
from landside.config import Settings
from landside.dispatch.expiry import end_order_offers
from landside.earnings.ledger import record_earning
from landside.events.schemas import OrderChange
from landside.orders.deadlines import get_earliest_no_show
from landside.orders.enums import (
    IN_PROGRESS_STATUSES,
    CancellationReason,
    InterruptionReason,
    OrderStatus,
)
from landside.orders.errors import InvalidOrderStatusError, InvalidStageError, NoShowTooEarlyError
from landside.orders.events import record_order_change
from landside.orders.interruptions import record_interruption
from landside.orders.models import Order
from landside.orders.pricing import calculate_waiting_cents
from landside.orders.waiting import create_waiting_alerts
from landside.reservations.conflicts import update_conflicts


def restart_idle_time(session: Session, driver_id: UUID | None, trip_ended_at: datetime) -> None:
    session.execute(
        update(DriverSession)
        .where(
            DriverSession.driver_id == driver_id,
            DriverSession.ended_at.is_(None),
            DriverSession.idle_since.is_not(None),
        )
        .values(idle_since=func.greatest(DriverSession.idle_since, trip_ended_at))
    )


def end_order(session: Session, order: Order, status: OrderStatus, ended_at: datetime) -> None:
    """Set the final `status`. The driver is paid if the trip had started."""
    is_payable = order.status in IN_PROGRESS_STATUSES
    if is_payable:
        create_waiting_alerts(session, order)
        order.settled_waiting_cents = calculate_waiting_cents(order)
    order.status = status
    order.relay_pin = None
    order.hold_reason = None
    order.has_conflict = False
    if is_payable:
        record_earning(session, order, ended_at)
        restart_idle_time(session, order.driver_id, ended_at)
    update_conflicts(session, order.driver_id)


def cancel_order(
    session: Session, settings: Settings, order: Order, reason: CancellationReason
) -> None:
    if order.status in IN_PROGRESS_STATUSES:
        order.cancellation_fee_cents = settings.cancellation_fee_cents
    order.cancellation_reason = reason
    order.cancelled_at = get_current_time()
    end_order(session, order, OrderStatus.CANCELLED, order.cancelled_at)


def cancel_as_operator(session: Session, settings: Settings, order: Order) -> None:
    if order.status == OrderStatus.CANCELLED:
        return
    if order.status == OrderStatus.COMPLETED:
        raise InvalidOrderStatusError("order with status=completed cannot be cancelled")
    record_interruption(session, order, InterruptionReason.CANCELLED)
    cancel_order(session, settings, order, CancellationReason.OPERATOR)
    end_order_offers(session, order.id)
    record_order_change(session, order, OrderChange.CANCELLED)


def report_no_show(session: Session, settings: Settings, order: Order) -> None:
    if order.cancellation_reason == CancellationReason.NO_SHOW:
        return
    if order.status != OrderStatus.ARRIVED or order.arrived_at is None:
        raise InvalidStageError(f"a no-show needs status=arrived, not status={order.status}")
    earliest_at = get_earliest_no_show(order, order.arrived_at)
    if get_current_time() < earliest_at:
        raise NoShowTooEarlyError(f"a no-show can be reported from {earliest_at.isoformat()}")
    cancel_order(session, settings, order, CancellationReason.NO_SHOW)
