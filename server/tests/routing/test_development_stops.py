import json

import pytest

from dev.settings import PROJECT_ROOT
from landside.geometry import Point, calculate_distance_km
from landside.routing.shape import RouteShape
from tests.support.roads import AIRPORT, get_directions

STOPS = json.loads((PROJECT_ROOT / "dev/routing/stops.json").read_text())
TERMINAL_STOPS = [item[kind] for item in STOPS["terminals"] for kind in ("pickup", "dropoff")]


@pytest.mark.parametrize("stop", STOPS["addresses"] + TERMINAL_STOPS)
def test_stop_is_on_road_that_leads_to_airport_and_back(context, stop):
    point = Point(stop["lat"], stop["lng"])

    outbound = RouteShape(get_directions(context, AIRPORT, point).geometry)
    inbound = RouteShape(get_directions(context, point, AIRPORT).geometry)

    assert calculate_distance_km(outbound.points[-1], point) < 0.01
    assert calculate_distance_km(inbound.points[0], point) < 0.01
