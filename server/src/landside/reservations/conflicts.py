from uuid import UUID

from sqlalchemy.orm import Session

from landside.drivers.queries import lock_driver
from landside.events.schemas import OrderChange
from landside.operators.alerts import create_alert
from landside.operators.models import AlertKind
from landside.orders.errors import ReservationOverlapError
from landside.orders.events import record_order_change
from landside.orders.models import Order
from landside.orders.queries import list_active_orders
from landside.orders.responses import build_order_summary
from landside.reservations.overlap import find_overlapping_order


def check_no_overlap(session: Session, order: Order, driver_id: UUID) -> None:
    """The caller holds the driver's lock."""
    other = find_overlapping_order(order, list_active_orders(session, driver_id))
    if other:
        raise ReservationOverlapError(
            f"order_id={order.id} overlaps the driver's order_id={other.id}",
            conflicting_order=build_order_summary(other),
        )


def update_conflicts(session: Session, driver_id: UUID | None) -> None:
    """Flag the driver's orders that now overlap, and clear those that no longer do."""
    if driver_id is None:
        return
    lock_driver(session, driver_id)
    orders = list_active_orders(session, driver_id)
    notified_order_ids = set()
    for order in orders:
        other = find_overlapping_order(order, orders)
        if order.has_conflict == (other is not None):
            continue
        order.has_conflict = other is not None
        if other is None:
            record_order_change(session, order, OrderChange.CONFLICT_CLEARED)
        elif other.id not in notified_order_ids:
            notified_order_ids.add(order.id)
            record_order_change(session, order, OrderChange.CONFLICT_FOUND)
            create_alert(
                session,
                AlertKind.RESERVATION_CONFLICT,
                f"Orders {order.booking_reference} and {other.booking_reference} overlap",
                order_id=order.id,
                driver_id=driver_id,
            )
