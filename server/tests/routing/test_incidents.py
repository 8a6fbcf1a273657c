from dataclasses import asdict
from datetime import timedelta
from uuid import uuid4

import pytest

from landside.routing.tasks import update_live_traffic
from tests.support.clock import START_TIME
from tests.support.roads import (
    AIRPORT,
    CITY,
    PORT_PHILLIP_BAY,
    build_incident_payload,
    get_directions,
    list_drive_offsets,
    locate_offset,
    report_trace,
)


@pytest.fixture
def free_flow(context):
    return get_directions(context)


@pytest.fixture
def post_incident(context, operator, free_flow):
    """Post an incident, by default a closure of CityLink towards the city, and update traffic."""

    def post_incident(**overrides):
        payload = build_incident_payload(free_flow.geometry, **overrides)
        response = operator.post("/operator/incidents", json=payload)
        update_live_traffic(context)
        return response

    return post_incident


def test_create_incident_returns_matched_road(post_incident):
    incident = post_incident().raise_for_status().json()

    assert incident["roadNames"] == "CityLink"
    assert incident["lengthMeters"] == pytest.approx(1000, abs=10)


def test_closure_moves_route_off_road(context, free_flow, post_incident):
    post_incident()

    assert get_directions(context).duration_seconds > free_flow.duration_seconds


def test_closure_leaves_other_direction_open(context, post_incident):
    expected_directions = get_directions(context, CITY, AIRPORT)

    post_incident()

    assert get_directions(context, CITY, AIRPORT) == expected_directions


def test_closure_outlasts_later_updates(context, free_flow, post_incident):
    post_incident()

    update_live_traffic(context)

    assert get_directions(context).geometry != free_flow.geometry


def test_closure_overrides_observed_speeds(context, free_flow, post_incident):
    for _ in range(2):
        report_trace(context, free_flow.geometry, list_drive_offsets(95))

    post_incident()

    assert get_directions(context).geometry != free_flow.geometry


def test_closed_road_accepts_second_incident(post_incident):
    post_incident()

    assert post_incident().json()["roadNames"] == "CityLink"


def test_road_reopens_when_closure_expires(context, clock, free_flow, post_incident):
    post_incident()
    clock.shift(timedelta(hours=1))

    update_live_traffic(context)

    assert get_directions(context) == free_flow


def test_road_reopens_when_operator_ends_closure(context, operator, free_flow, post_incident):
    incident = post_incident().json()

    operator.delete(f"/operator/incidents/{incident['id']}").raise_for_status()
    update_live_traffic(context)

    assert get_directions(context) == free_flow


def test_slowdown_is_returned_as_congestion(context, post_incident):
    post_incident(kind="slowdown", speedKph=56)

    assert [item.level for item in get_directions(context).congestion] == ["slow"]


def test_list_incidents_omits_expired(clock, operator, post_incident):
    post_incident()
    clock.shift(timedelta(hours=1))
    active_incident = post_incident().json()

    assert operator.get_json("/operator/incidents")["items"] == [active_incident]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"expiresAt": START_TIME.isoformat()}, "expiresAt"),
        ({"kind": "slowdown"}, "speedKph"),
        ({"speedKph": 20}, "speedKph"),
        ({"path": [asdict(CITY)]}, "path"),
    ],
)
def test_create_incident_names_invalid_field(post_incident, overrides, expected_field):
    response = post_incident(**overrides)

    assert [error["field"] for error in response.json()["fields"]] == [expected_field]


@pytest.mark.parametrize("points", [(CITY, PORT_PHILLIP_BAY), (CITY, CITY)])
def test_create_incident_rejects_path_that_is_no_road(post_incident, points):
    response = post_incident(path=[asdict(point) for point in points])

    assert (response.status_code, response.json()["code"]) == (422, "unroutable")


def test_create_incident_rejects_path_against_one_way_road(free_flow, post_incident):
    path = [asdict(locate_offset(free_flow.geometry, offset)) for offset in (150, 20)]

    assert post_incident(path=path).json()["code"] == "unroutable"


def test_end_incident_returns_404_for_unknown_id(operator):
    assert operator.delete(f"/operator/incidents/{uuid4()}").status_code == 404
