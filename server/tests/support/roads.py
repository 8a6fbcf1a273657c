"""Points on the development road network, and ways to route and drive over it."""

from dataclasses import asdict
from datetime import timedelta
from uuid import uuid4

from landside.clock import get_current_time
from landside.geometry import Point
from landside.locations.schemas import LocationReport
from landside.locations.store import save_reports
from landside.routing.directions import fetch_directions
from landside.routing.engine import Waypoint
from landside.routing.shape import RouteShape
from tests.support.clock import format_time_from_now
from tests.support.factories import AIRPORT_STOP, CITY_STOP

AIRPORT = Point(AIRPORT_STOP["lat"], AIRPORT_STOP["lng"])
CITY = Point(CITY_STOP["lat"], CITY_STOP["lng"])
TOORAK = Point(-37.84156, 145.01401)
PORT_PHILLIP_BAY = Point(-38.0, 144.85)
# The route from AIRPORT to CITY turns right here.
LA_TROBE_AND_SWANSTON = Point(-37.8098, 144.9638)
# The route from AIRPORT to CITY is on CityLink for several kilometres from this offset.
CITYLINK_OFFSET_METERS = 14_500


def get_directions(context, origin=AIRPORT, destination=CITY, hook_turn_points=()):
    waypoints = [Waypoint(origin), Waypoint(destination, is_stop=True)]
    return fetch_directions(context.routing_engine, waypoints, hook_turn_points)


def locate_offset(geometry, offset_meters):
    return RouteShape(geometry).locate_offset(offset_meters)


def report_trace(context, geometry, offsets_meters, **fields):
    """Report a new driver at each offset along `geometry`, 4 seconds apart and ending now."""
    reports = [
        LocationReport(
            **asdict(locate_offset(geometry, offset_meters)),
            at=get_current_time() - timedelta(seconds=4 * index),
            **fields,
        )
        for index, offset_meters in enumerate(reversed(offsets_meters))
    ]
    save_reports(context.redis, uuid4(), reports)


def list_drive_offsets(speed_kph, start_meters=CITYLINK_OFFSET_METERS):
    """Return the offsets of a minute's drive, for report_trace."""
    return [start_meters + speed_kph / 3.6 * seconds for seconds in range(0, 60, 4)]


def build_incident_payload(geometry, **overrides):
    """Return a closure of one kilometre of CityLink, given the route from AIRPORT to CITY."""
    offsets = (CITYLINK_OFFSET_METERS, CITYLINK_OFFSET_METERS + 1000)
    return {
        "kind": "closure",
        "description": "Crash",
        "path": [asdict(locate_offset(geometry, offset)) for offset in offsets],
        "expiresAt": format_time_from_now(hours=1),
        **overrides,
    }
