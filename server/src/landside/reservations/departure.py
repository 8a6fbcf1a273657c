"""The recommended departure time, which the driver sees as "Leave by"."""

from datetime import datetime, timedelta
from uuid import UUID

from redis import RedisError

from landside.auth.tokens import DriverIdentity
from landside.context import AppContext
from landside.geometry import Point
from landside.locations.store import find_last_position
from landside.orders.enums import OrderStatus
from landside.orders.models import Order
from landside.orders.responses import build_order_response
from landside.orders.schemas import OrderResponse
from landside.routing.drive_times import estimate_drive

DEPARTURE_MARGIN_MINUTES = 10
DEFAULT_DRIVE_MINUTES = 60


def find_origin(context: AppContext, driver_session_id: UUID) -> Point | None:
    try:
        position = find_last_position(context.redis, driver_session_id)
    except RedisError:
        # The schedule stays readable during a Redis outage, with the default drive time.
        return None
    return Point(position.lat, position.lng) if position else None


def calculate_recommended_departure(
    context: AppContext, order: Order, origin: Point | None
) -> datetime:
    drive_minutes = DEFAULT_DRIVE_MINUTES
    if origin:
        drive_minutes = round(estimate_drive(context, origin, order.pickup.point).minutes)
    return order.scheduled_pickup_at - timedelta(minutes=drive_minutes + DEPARTURE_MARGIN_MINUTES)


def present_order(context: AppContext, order: Order, identity: DriverIdentity) -> OrderResponse:
    """Build the driver's response. Call this after the transaction: it can wait for Valhalla."""
    departure_at = None
    if order.status == OrderStatus.ASSIGNED and not order.hold_reason:
        origin = find_origin(context, identity.driver_session_id)
        departure_at = calculate_recommended_departure(context, order, origin)
    return build_order_response(context.settings, order, identity.driver_id, departure_at)
