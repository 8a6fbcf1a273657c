from itertools import pairwise

from sqlalchemy import Select, select

from landside.clock import get_current_time
from landside.errors import InvalidFieldError
from landside.geometry import Point, calculate_distance_km, calculate_heading
from landside.routing.engine import JsonObject, RoutingEngine, Waypoint, build_route_locations
from landside.routing.errors import UnroutableError
from landside.routing.models import Incident, IncidentKind
from landside.routing.operator_schemas import IncidentRequest

MAX_PATH_SNAP_METERS = 50
# A longer match means that the path runs against a one-way road or skips a corner.
MAX_MATCHED_LENGTH_RATIO = 1.4


def select_active_incidents() -> Select[Incident]:
    return select(Incident).where(Incident.expires_at > get_current_time())


def validate_incident(request: IncidentRequest) -> None:
    if request.expires_at <= get_current_time():
        raise InvalidFieldError("expiresAt", "not_in_future", "expiresAt must be in the future")
    if request.kind == IncidentKind.SLOWDOWN and request.speed_kph is None:
        raise InvalidFieldError("speedKph", "missing", "kind=slowdown requires speedKph")
    if request.kind == IncidentKind.CLOSURE and request.speed_kph is not None:
        raise InvalidFieldError("speedKph", "not_allowed", "kind=closure takes no speedKph")


def match_path(engine: RoutingEngine, points: list[Point]) -> JsonObject:
    """Return the route along `points`, whatever the traffic on it."""
    headings = [calculate_heading(start, end) for start, end in pairwise(points)]
    waypoints = list(map(Waypoint, points, [*headings, headings[-1]]))
    request = {
        "locations": [
            location | {"search_cutoff": MAX_PATH_SNAP_METERS}
            for location in build_route_locations(waypoints)
        ],
        "costing": "auto",
        "costing_options": {"auto": {"ignore_closures": True}},
        "format": "osrm",
    }
    route: JsonObject = engine.post("/route", request)["routes"][0]
    path_meters = 1000 * sum(calculate_distance_km(start, end) for start, end in pairwise(points))
    if not 0 < route["distance"] <= path_meters * MAX_MATCHED_LENGTH_RATIO:
        raise UnroutableError(
            f"path of {path_meters:.0f} m matches {route['distance']:.0f} m of road; "
            "list the points in the direction of travel, with one at each corner"
        )
    return route


def build_incident(engine: RoutingEngine, request: IncidentRequest) -> Incident:
    validate_incident(request)
    route = match_path(engine, [Point(point.lat, point.lng) for point in request.path])
    road_names = dict.fromkeys(step["name"] for step in route["legs"][0]["steps"] if step["name"])
    return Incident(
        **request.model_dump(exclude={"path"}, by_alias=False),
        geometry=route["geometry"],
        road_names=", ".join(road_names),
        length_meters=round(route["distance"]),
    )
