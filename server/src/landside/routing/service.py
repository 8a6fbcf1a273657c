from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from landside.clock import get_current_time
from landside.context import AppContext
from landside.errors import InvalidFieldError
from landside.geometry import Point
from landside.orders.enums import OrderStatus
from landside.orders.queries import get_visible_order
from landside.orders.responses import build_stops
from landside.routing.directions import fetch_directions
from landside.routing.engine import Waypoint
from landside.routing.models import HookTurn
from landside.routing.schemas import Leg, Route, RouteQuery

STATUSES_PAST_PICKUP = (OrderStatus.ARRIVED, OrderStatus.ON_BOARD, OrderStatus.COMPLETED)


def parse_origin(query: RouteQuery) -> Waypoint | None:
    if query.lat is None and query.lng is None and query.leg != Leg.PICKUP:
        return None
    if query.lat is None or query.lng is None:
        field = "lat" if query.lat is None else "lng"
        raise InvalidFieldError(field, "missing", "give both lat and lng; leg=pickup needs them")
    is_heading_known = query.heading is not None and query.heading >= 0
    return Waypoint(Point(query.lat, query.lng), query.heading if is_heading_known else None)


def parse_via_points(via: str | None) -> list[Waypoint]:
    triples = [map(float, text.split(",")) for text in via.split(";")] if via else []
    return [Waypoint(Point(lat, lng), heading % 360) for lat, lng, heading in triples]


def get_order_route(
    context: AppContext, order_id: UUID, driver_id: UUID, query: RouteQuery
) -> Route:
    origin = parse_origin(query)
    with context.begin_transaction() as session:
        order = get_visible_order(session, order_id, driver_id)
        hook_turn_points = session.scalars(select(HookTurn.point)).all()

    pickup, dropoff = (
        Waypoint(Point(stop.lat, stop.lng), is_stop=True)
        for stop in build_stops(order, is_masked=order.driver_id != driver_id)
    )
    is_before_pickup = origin is not None and order.status not in STATUSES_PAST_PICKUP
    leg = query.leg or (Leg.PICKUP if is_before_pickup else Leg.DROPOFF)
    destination = pickup if leg == Leg.PICKUP else dropoff
    waypoints = [origin or pickup, *parse_via_points(query.via), destination]

    directions = fetch_directions(context.routing_engine, waypoints, hook_turn_points)
    arrival_at = get_current_time() + timedelta(seconds=directions.duration_seconds)
    return Route(
        **dict(directions),
        leg=leg,
        arrival_at=arrival_at.replace(microsecond=0).astimezone(order.airport.zone),
    )
