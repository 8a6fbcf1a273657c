from collections.abc import Iterable, Iterator, Sequence
from itertools import groupby
from typing import TypeVar

from landside.geometry import Point
from landside.routing.congestion import classify_congestion
from landside.routing.engine import (
    JsonObject,
    RoutingEngine,
    Waypoint,
    build_route_locations,
)
from landside.routing.maneuvers import build_maneuvers
from landside.routing.schemas import CongestionRange, Directions, RouteRange
from landside.routing.shape import RouteShape

ValueT = TypeVar("ValueT")


def build_route_request(waypoints: list[Waypoint]) -> JsonObject:
    return {
        "locations": build_route_locations(waypoints),
        "costing": "auto",
        # Type 0 departs now. Without it, Valhalla ignores live speeds and closures.
        "date_time": {"type": 0},
        "format": "osrm",
        "language": "en-AU",
        "voice_instructions": True,
        "filters": {"action": "include", "attributes": ["shape_attributes.congestion"]},
    }


def group_ranges(
    values: Iterable[ValueT], offsets: Sequence[float]
) -> Iterator[tuple[ValueT, float, float]]:
    """Yield the value, start and end of each run of equal values. Value i spans offsets i, i+1."""
    start_index = 0
    for value, run in groupby(values):
        end_index = start_index + len(list(run))
        yield value, offsets[start_index], offsets[end_index]
        start_index = end_index


def list_tunnels(intersections: list[JsonObject], point_offsets: list[float]) -> list[RouteRange]:
    offsets = [point_offsets[intersection["geometry_index"]] for intersection in intersections]
    # An intersection's classes describe the road that leaves it.
    flags = ("tunnel" in intersection.get("classes", ()) for intersection in intersections[:-1])
    return [
        RouteRange(start_meters=start, end_meters=end)
        for is_tunnel, start, end in group_ranges(flags, offsets)
        if is_tunnel
    ]


def list_congestion(values: list[int], point_offsets: list[float]) -> list[CongestionRange]:
    return [
        CongestionRange(start_meters=start, end_meters=end, level=level)
        for level, start, end in group_ranges(map(classify_congestion, values), point_offsets)
        if level
    ]


def fetch_directions(
    engine: RoutingEngine, waypoints: list[Waypoint], hook_turn_points: Sequence[Point]
) -> Directions:
    route = engine.post("/route", build_route_request(waypoints))["routes"][0]
    (leg,) = route["legs"]
    shape = RouteShape(route["geometry"])
    intersections = [item for step in leg["steps"] for item in step["intersections"]]
    congestion_values = leg["annotation"].get("congestion", [])
    return Directions(
        geometry=route["geometry"],
        distance_meters=shape.offsets[-1],
        duration_seconds=route["duration"],
        has_toll=any("toll" in item.get("classes", ()) for item in intersections),
        has_live_traffic=any(congestion_values),
        maneuvers=build_maneuvers(leg["steps"], shape, hook_turn_points),
        tunnels=list_tunnels(intersections, shape.offsets),
        congestion=list_congestion(congestion_values, shape.offsets),
    )
