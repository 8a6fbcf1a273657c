from dataclasses import dataclass

from landside.context import AppContext
from landside.geometry import Point, calculate_distance_km
from landside.routing.engine import RoutingEngine, Waypoint
from landside.routing.errors import RoutingUnavailableError, UnroutableError

ROAD_TIME_TIMEOUT_SECONDS = 0.3
# Typical of Australian metropolitan trips: road distance over straight-line distance, and speed.
DETOUR_FACTOR = 1.3
AVERAGE_SPEED_KPH = 50


@dataclass(frozen=True)
class Drive:
    distance_km: float
    minutes: float


def estimate_straight_line_drive(straight_line_km: float) -> Drive:
    distance_km = straight_line_km * DETOUR_FACTOR
    return Drive(distance_km, distance_km / AVERAGE_SPEED_KPH * 60)


def fetch_road_drives(
    engine: RoutingEngine, origins: list[Point], destination: Point
) -> list[Drive | None]:
    """An origin that has no road to `destination` gets None."""
    request = {
        "sources": [Waypoint(origin).build_location() for origin in origins],
        "targets": [Waypoint(destination, is_stop=True).build_location()],
        "costing": "auto",
        # Together these select the fastest matrix algorithm that uses live speeds.
        "date_time": {"type": 3, "value": "current"},
        "prioritize_bidirectional": True,
        "verbose": False,
    }
    try:
        response = engine.post("/sources_to_targets", request, ROAD_TIME_TIMEOUT_SECONDS)
    except UnroutableError:
        return [None] * len(origins)
    matrix = response["sources_to_targets"]
    return [
        None if seconds is None else Drive(distance_km, seconds / 60)
        for (distance_km,), (seconds,) in zip(matrix["distances"], matrix["durations"], strict=True)
    ]


def estimate_drives(context: AppContext, origins: list[Point], destination: Point) -> list[Drive]:
    """Return one drive per origin: by road, or from the straight line if Valhalla has no answer.

    This can wait for ROAD_TIME_TIMEOUT_SECONDS, so call it outside a transaction where possible.
    """
    breaker = context.routing_engine.drive_time_breaker
    road_drives: list[Drive | None] = [None] * len(origins)
    if origins and breaker.acquire_attempt():
        try:
            road_drives = fetch_road_drives(context.routing_engine, origins, destination)
        except RoutingUnavailableError:
            breaker.record_failure()
        else:
            breaker.record_success()
    return [
        road_drive or estimate_straight_line_drive(calculate_distance_km(origin, destination))
        for origin, road_drive in zip(origins, road_drives, strict=True)
    ]


def estimate_drive(context: AppContext, origin: Point, destination: Point) -> Drive:
    return estimate_drives(context, [origin], destination)[0]
