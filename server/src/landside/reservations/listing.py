from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, or_, select
from sqlalchemy.orm import Session

from landside.airports.models import Airport
from landside.airports.service import get_airport
from landside.clock import get_current_time, get_start_of_day
from landside.drivers.queries import get_driver
from landside.orders.enums import Direction, OrderType
from landside.orders.models import IS_UNASSIGNED, Order
from landside.orders.queries import list_active_orders
from landside.orders.responses import build_order_summary
from landside.pagination import PageRequest, fetch_page
from landside.reservations.overlap import find_overlapping_order
from landside.reservations.schemas import OpenReservation
from landside.schemas import Page

MAX_RETURN_TRIP_WAIT = timedelta(hours=2)


def find_preceding_dropoff(order: Order, driver_orders: list[Order]) -> datetime | None:
    """Return the time of the driver's airport drop-off for which `order` is a return trip."""
    if order.direction != Direction.FROM_AIRPORT or find_overlapping_order(order, driver_orders):
        return None
    earlier_orders = [
        other
        for other in driver_orders
        if other.scheduled_pickup_at < order.scheduled_pickup_at and not other.hold_reason
    ]
    if not earlier_orders:
        return None
    previous = earlier_orders[-1]
    dropoff_at = previous.scheduled_pickup_at + timedelta(minutes=previous.estimated_trip_minutes)
    is_return_trip = (
        previous.direction == Direction.TO_AIRPORT
        and previous.airport_code == order.airport_code
        and order.scheduled_pickup_at - dropoff_at <= MAX_RETURN_TRIP_WAIT
    )
    return dropoff_at.astimezone(order.airport.zone) if is_return_trip else None


def build_local_day_condition(airports: list[Airport], day: date) -> ColumnElement[bool]:
    """Match the orders whose pick-up is on `day` in their own airport's time zone."""
    if not airports:
        return false()
    starts = [get_start_of_day(day, airport.zone) for airport in airports]
    ends = [get_start_of_day(day + timedelta(days=1), airport.zone) for airport in airports]
    pickup_at = Order.scheduled_pickup_at
    airport_conditions = [
        and_(Order.airport_code == airport.code, pickup_at >= start, pickup_at < end)
        for airport, start, end in zip(airports, starts, ends, strict=True)
    ]
    # The outer bounds let PostgreSQL read one range of the index.
    return and_(pickup_at >= min(starts), pickup_at < max(ends), or_(*airport_conditions))


def list_open_reservations(
    session: Session,
    driver_id: UUID,
    page_request: PageRequest,
    *,
    day: date | None,
    airport_code: str | None,
) -> Page[OpenReservation]:
    statement = select(Order).where(
        IS_UNASSIGNED,
        Order.type == OrderType.RESERVATION,
        Order.hold_reason.is_(None),
        Order.scheduled_pickup_at > get_current_time(),
        Order.passengers <= get_driver(session, driver_id).vehicle.seats,
    )
    if airport_code:
        airport = get_airport(session, airport_code, field="airport")
        statement = statement.where(Order.airport_code == airport.code)
    if day:
        airports = [airport] if airport_code else list(session.scalars(select(Airport)))
        statement = statement.where(build_local_day_condition(airports, day))

    driver_orders = list_active_orders(session, driver_id)
    return fetch_page(
        session,
        statement,
        page_request,
        sort_by=(Order.scheduled_pickup_at, Order.id),
        is_descending=False,
        build_item=lambda order: OpenReservation(
            **dict(build_order_summary(order)),
            fits_after_dropoff_at=find_preceding_dropoff(order, driver_orders),
        ),
    )
