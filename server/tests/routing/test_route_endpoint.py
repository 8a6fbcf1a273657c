from dataclasses import asdict
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from landside.geometry import Point, calculate_distance_km, calculate_heading
from landside.routing.shape import RouteShape
from tests.conftest import UNREACHABLE_ROUTING_URL
from tests.support.api_clients import NEAR_AIRPORT
from tests.support.clock import START_TIME
from tests.support.factories import CITY_STOP
from tests.support.roads import (
    AIRPORT,
    CITY,
    CITYLINK_OFFSET_METERS,
    LA_TROBE_AND_SWANSTON,
    PORT_PHILLIP_BAY,
    get_directions,
    locate_offset,
)

HOOK_TURN = {"name": "La Trobe Street and Swanston Street", "point": asdict(LA_TROBE_AND_SWANSTON)}


@pytest.fixture
def trip(factory, driver):
    return factory.create_trip(driver)


def request_route(driver, order, **params):
    return driver.get(f"/orders/{order['id']}/route", params=params)


def get_route(driver, order, **params):
    return request_route(driver, order, **params).raise_for_status().json()


def decode_points(route):
    return RouteShape(route["geometry"]).points


def test_route_without_position_runs_from_pickup_to_dropoff(driver, trip):
    points = decode_points(get_route(driver, trip))

    assert calculate_distance_km(points[0], AIRPORT) < 0.05
    assert calculate_distance_km(points[-1], CITY) < 0.05


@pytest.mark.parametrize(
    ("stage", "expected_leg", "expected_stop"),
    [("en_route", "pickup", AIRPORT), ("arrived", "dropoff", CITY), ("on_board", "dropoff", CITY)],
)
def test_route_defaults_to_next_stop(factory, driver, stage, expected_leg, expected_stop):
    route = get_route(driver, factory.create_trip(driver, stage), **NEAR_AIRPORT)

    assert route["leg"] == expected_leg
    assert calculate_distance_km(decode_points(route)[-1], expected_stop) < 0.05


def test_arrival_time_has_airport_offset(driver, trip):
    route = get_route(driver, trip)

    expected_time = START_TIME + timedelta(seconds=int(route["durationSeconds"]))
    assert datetime.fromisoformat(route["arrivalAt"]) == expected_time
    assert route["arrivalAt"].endswith("+11:00")


@pytest.mark.parametrize("heading", [160, 340])
def test_route_starts_in_heading(driver, trip, heading):
    route = get_route(driver, trip, **asdict(CITY), heading=heading)

    assert calculate_heading(*decode_points(route)[:2]) == pytest.approx(heading, abs=10)


def test_heading_selects_carriageway_despite_gps_error(context, driver, trip):
    on_southbound = locate_offset(get_directions(context).geometry, CITYLINK_OFFSET_METERS)

    route = get_route(driver, trip, **asdict(on_southbound), heading=0)

    first, second = decode_points(route)[:2]
    assert second.lat > first.lat


def test_negative_heading_means_unknown(driver, trip):
    route = get_route(driver, trip, **NEAR_AIRPORT, heading=-1)

    assert route == get_route(driver, trip, **NEAR_AIRPORT)


def test_via_point_forces_route_through_it(driver, trip):
    sydney_road = Point(-37.766, 144.96195)

    route = get_route(driver, trip, via=f"{sydney_road.lat},{sydney_road.lng},185")

    assert min(calculate_distance_km(point, sydney_road) for point in decode_points(route)) < 0.05


def test_unassigned_order_routes_to_approximate_stop(factory, driver):
    stops = [{"lat": -37.8135, "lng": 144.9660}, {"lat": -37.8127, "lng": 144.9735}]
    orders = [factory.create_reservation(dropoff=CITY_STOP | stop) for stop in stops]

    first_route, second_route = (get_route(driver, order) for order in orders)

    assert first_route == second_route


def test_other_drivers_order_returns_404(factory, trip):
    assert request_route(factory.create_driver(), trip).status_code == 404


@pytest.mark.parametrize(
    ("params", "expected_field"),
    [
        ({"lat": CITY.lat}, "lng"),
        ({"leg": "pickup"}, "lat"),
        ({"lat": CITY.lng, "lng": CITY.lng}, "lat"),
        ({**NEAR_AIRPORT, "heading": "nan"}, "heading"),
        ({"via": "-37.8,144.9"}, "via"),
    ],
)
def test_invalid_query_names_field(driver, trip, params, expected_field):
    response = request_route(driver, trip, **params)

    assert [error["field"] for error in response.json()["fields"]] == [expected_field]


@pytest.mark.parametrize("params", [asdict(PORT_PHILLIP_BAY), {"via": "999,999,999"}])
def test_point_off_road_network_returns_unroutable(driver, trip, params):
    response = request_route(driver, trip, **params)

    assert (response.status_code, response.json()["code"]) == (422, "unroutable")


@pytest.mark.parametrize("setting_overrides", [{"routing_url": UNREACHABLE_ROUTING_URL}])
def test_engine_outage_returns_routing_unavailable(driver, trip):
    response = request_route(driver, trip)

    assert (response.status_code, response.json()["code"]) == (503, "routing_unavailable")


def test_order_distance_is_road_distance(driver, trip):
    route = get_route(driver, trip)

    assert trip["distanceKm"] == pytest.approx(route["distanceMeters"] / 1000, abs=0.1)


def test_route_uses_operator_hook_turns(operator, driver, trip):
    operator.post("/operator/hook-turns", json=HOOK_TURN).raise_for_status()

    maneuvers = get_route(driver, trip)["maneuvers"]

    assert [item["roadName"] for item in maneuvers if item["isHookTurn"]] == ["Swanston Street"]


def test_list_hook_turns_omits_deleted(operator):
    deleted, kept = (operator.post("/operator/hook-turns", json=HOOK_TURN).json() for _ in range(2))

    operator.delete(f"/operator/hook-turns/{deleted['id']}").raise_for_status()

    assert operator.get_json("/operator/hook-turns")["items"] == [kept]


def test_delete_hook_turn_returns_404_for_unknown_id(operator):
    assert operator.delete(f"/operator/hook-turns/{uuid4()}").status_code == 404
