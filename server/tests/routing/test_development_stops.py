import pytest

from dev.stops import ADDRESSES, TERMINALS
from landside.geometry import Point, calculate_distance_km
from landside.routing.shape import RouteShape
from tests.support.roads import AIRPORT, get_directions

TERMINAL_STOPS = [item[kind] for item in TERMINALS for kind in ("pickup", "dropoff")]


@pytest.mark.parametrize("stop", ADDRESSES + TERMINAL_STOPS)
def test_stop_is_on_road_that_leads_to_airport_and_back(context, stop):
    point = Point(stop["lat"], stop["lng"])

    outbound = RouteShape(get_directions(context, AIRPORT, point).geometry)
    inbound = RouteShape(get_directions(context, point, AIRPORT).geometry)

    assert calculate_distance_km(outbound.points[-1], point) < 0.01
    assert calculate_distance_km(inbound.points[0], point) < 0.01
