from collections.abc import Iterable, Iterator, Sequence
from itertools import accumulate, groupby, pairwise
from typing import TypeVar

import polyline

from landside.geometry import Point, calculate_distance_km
from landside.routing.congestion import classify_congestion
from landside.routing.engine import (
    POLYLINE_PRECISION,
    JsonObject,
    RoutingEngine,
    Waypoint,
    build_route_locations,
)
from landside.routing.maneuvers import build_maneuvers
from landside.routing.schemas import CongestionRange, Directions, RouteRange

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


def calculate_point_offsets(geometry: str) -> list[float]:
    """Return the metres to each point. Valhalla's own distances are 0.1% longer than the app's."""
    points = [Point(lat, lng) for lat, lng in polyline.decode(geometry, POLYLINE_PRECISION)]
    lengths_km = (calculate_distance_km(start, end) for start, end in pairwise(points))
    return [round(offset_km * 1000, 1) for offset_km in accumulate(lengths_km, initial=0.0)]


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
    point_offsets = calculate_point_offsets(route["geometry"])
    intersections = [item for step in leg["steps"] for item in step["intersections"]]
    congestion_values = leg["annotation"].get("congestion", [])
    return Directions(
        geometry=route["geometry"],
        distance_meters=point_offsets[-1],
        duration_seconds=route["duration"],
        has_toll=any("toll" in item.get("classes", ()) for item in intersections),
        has_live_traffic=any(congestion_values),
        maneuvers=build_maneuvers(leg["steps"], point_offsets, hook_turn_points),
        tunnels=list_tunnels(intersections, point_offsets),
        congestion=list_congestion(congestion_values, point_offsets),
    )
