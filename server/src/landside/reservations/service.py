from uuid import UUID

from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.dispatch.expiry import end_driver_offer
from landside.drivers.queries import lock_driver
from landside.orders.assignment import assign_order, check_can_take_order, reopen_order
from landside.orders.deadlines import get_cancellation_deadline
from landside.orders.enums import UNASSIGNED_STATUSES, OrderStatus, OrderType
from landside.orders.errors import CancellationWindowClosedError, OrderTakenError
from landside.orders.models import Order
from landside.orders.queries import build_not_found_error, lock_order


def reserve_order(session: Session, order_id: UUID, driver_id: UUID) -> Order:
    driver = lock_driver(session, driver_id)
    order = lock_order(session, order_id)
    if order.type != OrderType.RESERVATION or order.status == OrderStatus.CANCELLED:
        raise build_not_found_error(order_id)
    if order.driver_id == driver_id:
        return order
    if order.status not in UNASSIGNED_STATUSES:
        raise OrderTakenError(f"order_id={order_id} is assigned to another driver")
    check_can_take_order(session, order, driver)
    assign_order(session, order, driver_id)
    end_driver_offer(session, driver_id, order_id)
    return order


def cancel_reservation(session: Session, order_id: UUID, driver_id: UUID) -> None:
    lock_driver(session, driver_id)
    order = lock_order(session, order_id)
    if order.type == OrderType.RESERVATION and order.status in UNASSIGNED_STATUSES:
        # A retry after a lost response finds the order already reopened.
        return
    if order.driver_id != driver_id:
        raise build_not_found_error(order_id)
    deadline = get_cancellation_deadline(order)
    if order.status != OrderStatus.ASSIGNED or get_current_time() > deadline:
        raise CancellationWindowClosedError(
            f"order with status={order.status} was cancellable until {deadline.isoformat()}"
        )
    reopen_order(session, order)
