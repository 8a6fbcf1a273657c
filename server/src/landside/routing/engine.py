"""The HTTP client for Valhalla."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Any

import httpx2
import structlog

from landside.geometry import Point
from landside.routing.circuit_breaker import CircuitBreaker
from landside.routing.errors import RoutingUnavailableError, UnroutableError

DEFAULT_TIMEOUT_SECONDS = 4.0
MAX_SNAP_DISTANCE_METERS = 2000
# Wide enough to reach the other carriageway when GPS error puts a position on the wrong one.
HEADING_SEARCH_RADIUS_METERS = 30

JsonObject = dict[str, Any]

logger = structlog.get_logger()


@dataclass(frozen=True)
class Waypoint:
    point: Point
    heading: float | None = None
    is_stop: bool = False

    def build_location(self) -> JsonObject:
        location: JsonObject = {
            "lat": self.point.lat,
            "lon": self.point.lng,
            "search_cutoff": MAX_SNAP_DISTANCE_METERS,
        }
        if self.heading is not None:
            location |= {"heading": round(self.heading), "radius": HEADING_SEARCH_RADIUS_METERS}
        if self.is_stop:
            # An address beside a freeway, or above its tunnel, is reached by another road.
            location["search_filter"] = {"max_road_class": "trunk"}
        return location


def build_route_locations(waypoints: list[Waypoint]) -> list[JsonObject]:
    """Return the locations of a route with one leg, which passes its inner waypoints."""
    first, *inner, last = (waypoint.build_location() for waypoint in waypoints)
    return [first, *(location | {"type": "through"} for location in inner), last]


class RoutingEngine:
    def __init__(self, routing_url: str) -> None:
        self.client = httpx2.Client(base_url=routing_url, trust_env=False)
        self.drive_time_breaker = CircuitBreaker()

    def post(
        self, path: str, body: JsonObject, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
    ) -> JsonObject:
        try:
            response = self.client.post(path, json=body, timeout=timeout_seconds)
            # Valhalla answers 400 for every request that its road network cannot satisfy.
            if response.status_code == HTTPStatus.BAD_REQUEST:
                raise UnroutableError(f"routing engine rejected {path}: {response.text}")
            result: JsonObject = response.raise_for_status().json()
        except httpx2.HTTPError as error:
            logger.warning("routing_unavailable", path=path, error=repr(error))
            raise RoutingUnavailableError(f"routing engine did not answer {path}") from error
        return result

    def close(self) -> None:
        self.client.close()
