from datetime import datetime
from uuid import uuid4

from sqlalchemy import update
from sqlalchemy.orm import Session

from landside.clock import convert_optional_time, get_current_time
from landside.events.models import IS_UNDELIVERED, DriverEvent, EventName
from landside.events.schemas import OrderChange, OrderEventPayload
from landside.events.service import record_event
from landside.orders.models import Order
from landside.orders.responses import build_order_summary

EVENT_NAMES = {
    OrderChange.FLIGHT_CHANGED: EventName.FLIGHT_UPDATE,
    OrderChange.PICKUP_SHIFTED: EventName.FLIGHT_UPDATE,
    OrderChange.TERMINAL_CHANGED: EventName.FLIGHT_UPDATE,
    OrderChange.HELD: EventName.ORDER_HOLD,
    OrderChange.HOLD_RELEASED: EventName.ORDER_HOLD,
}
# These only refresh the screens that are open.
SILENT_CHANGES = (OrderChange.FLIGHT_CHANGED, OrderChange.CONFLICT_CLEARED)


def supersede_flight_changes(session: Session, order: Order) -> None:
    """A feed can report a flight every minute, which would bury a suspended app's notifications."""
    session.execute(
        update(DriverEvent)
        .where(
            DriverEvent.driver_id == order.driver_id,
            IS_UNDELIVERED,
            DriverEvent.payload.contains(
                {"kind": OrderChange.FLIGHT_CHANGED, "orderId": str(order.id)}
            ),
        )
        .values(next_delivery_at=None)
    )


def record_order_change(
    session: Session, order: Order, kind: OrderChange, previous_pickup_at: datetime | None = None
) -> None:
    """Tell the order's driver, if it has one."""
    if order.driver_id is None:
        return
    supersede_flight_changes(session, order)
    zone = order.airport.zone
    payload = OrderEventPayload(
        event_id=uuid4(),
        order_id=order.id,
        kind=kind,
        should_notify=kind not in SILENT_CHANGES,
        created_at=get_current_time().astimezone(zone),
        order=build_order_summary(order),
        previous_pickup_at=convert_optional_time(previous_pickup_at, zone),
    )
    name = EVENT_NAMES.get(kind, EventName.ORDER_UPDATE)
    record_event(session, order.driver_id, name, payload, is_listed=payload.should_notify)
