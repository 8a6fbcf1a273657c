"""Finds the edges of Valhalla's graph that a driver's trace or an incident covers."""

from collections import defaultdict
from itertools import pairwise

from landside.geometry import Point, calculate_distance_km
from landside.locations.store import Fix
from landside.routing.engine import JsonObject, RoutingEngine
from landside.routing.errors import UnroutableError
from landside.routing.models import Incident
from landside.routing.traffic_extract import LiveSpeed

# Only the operator closes a road, so an observed speed never rounds to 0.
MIN_OBSERVED_SPEED_KPH = 5
# An incident that overlaps its first or last edge by less than this does not affect that edge.
MIN_END_OVERLAP_KM = 0.02
ATTRIBUTES = ["edge.id", "edge.length", "edge.speed", "matched.edge_index", "matched.point"]


def fetch_attributes(engine: RoutingEngine, shape_fields: JsonObject) -> JsonObject:
    """A shape that is on no road has no edges."""
    request = {
        **shape_fields,
        "costing": "auto",
        "costing_options": {"auto": {"ignore_closures": True}},
        "filters": {"action": "include", "attributes": ATTRIBUTES},
    }
    try:
        return engine.post("/trace_attributes", request)
    except UnroutableError:
        return {"edges": [], "matched_points": []}


def match_trace(engine: RoutingEngine, trace: list[Fix]) -> dict[int, LiveSpeed]:
    """Return the driver's mean speed on each edge, by edge id."""
    shape = [{"lat": fix.lat, "lon": fix.lng} for fix in trace]
    attributes = fetch_attributes(engine, {"shape": shape, "shape_match": "map_snap"})
    edges = attributes["edges"]
    # An unmatched point has no edge_index, or one that is out of range.
    matches = [
        (point["edge_index"], Point(point["lat"], point["lon"]), fix.timestamp)
        for point, fix in zip(attributes["matched_points"], trace, strict=False)
        if point.get("edge_index", len(edges)) < len(edges)
    ]
    distances_km: dict[int, float] = defaultdict(float)
    durations_hours: dict[int, float] = defaultdict(float)
    for (start_index, start, start_time), (end_index, end, end_time) in pairwise(matches):
        for index in range(start_index, end_index + 1):
            distances_km[index] += calculate_distance_km(start, end)
            durations_hours[index] += (end_time - start_time) / 3600
    return {
        edges[index]["id"]: LiveSpeed(
            max(distance_km / durations_hours[index], MIN_OBSERVED_SPEED_KPH),
            edges[index]["speed"],
        )
        for index, distance_km in distances_km.items()
    }


def match_incident(engine: RoutingEngine, incident: Incident) -> dict[int, LiveSpeed]:
    shape_fields = {"encoded_polyline": incident.geometry, "shape_match": "walk_or_snap"}
    edges = fetch_attributes(engine, shape_fields)["edges"]
    affected_edges = [
        edge
        for index, edge in enumerate(edges)
        if 0 < index < len(edges) - 1 or edge["length"] >= MIN_END_OVERLAP_KM
    ]
    return {
        edge["id"]: LiveSpeed(incident.speed_kph or 0, edge["speed"])
        for edge in affected_edges or edges
    }
