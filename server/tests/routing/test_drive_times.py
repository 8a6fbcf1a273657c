import socket

import pytest

from landside.geometry import calculate_distance_km
from landside.routing import drive_times
from landside.routing.circuit_breaker import FAILURE_THRESHOLD, OPEN_DURATION
from landside.routing.drive_times import (
    estimate_drive,
    estimate_drives,
    estimate_straight_line_drive,
)
from tests.conftest import UNREACHABLE_ROUTING_URL
from tests.support.roads import AIRPORT, CITY, PORT_PHILLIP_BAY, TOORAK, get_directions

STRAIGHT_LINE_DRIVE = estimate_straight_line_drive(calculate_distance_km(AIRPORT, CITY))


@pytest.fixture
def unresponsive_engine(context, monkeypatch):
    """Point the context at a socket that accepts connections and never answers."""
    monkeypatch.setattr(drive_times, "ROAD_TIME_TIMEOUT_SECONDS", 0.01)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        context.routing_engine.client.base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        yield


@pytest.fixture
def open_circuit(context):
    """Fail until the circuit opens, and then make Valhalla available again."""
    context.routing_engine.client.base_url = UNREACHABLE_ROUTING_URL
    for _ in range(FAILURE_THRESHOLD):
        estimate_drive(context, AIRPORT, CITY)
    context.routing_engine.client.base_url = context.settings.routing_url


def test_estimate_drive_matches_route(context):
    directions = get_directions(context)

    drive = estimate_drive(context, AIRPORT, CITY)

    assert drive.distance_km * 1000 == pytest.approx(directions.distance_meters, rel=0.01)
    assert drive.minutes * 60 == pytest.approx(directions.duration_seconds, rel=0.01)


def test_estimate_drives_keeps_origin_order(context):
    far_drive, near_drive = estimate_drives(context, [AIRPORT, TOORAK], CITY)

    assert far_drive.distance_km > 20 > near_drive.distance_km


def test_estimate_drives_without_origins_is_empty(context):
    assert estimate_drives(context, [], CITY) == []


def test_unroutable_origin_gets_straight_line_estimate(context):
    drive = estimate_drive(context, PORT_PHILLIP_BAY, CITY)

    assert drive == estimate_straight_line_drive(calculate_distance_km(PORT_PHILLIP_BAY, CITY))


def test_unroutable_origins_do_not_open_circuit(context):
    for _ in range(FAILURE_THRESHOLD):
        estimate_drive(context, PORT_PHILLIP_BAY, CITY)

    assert estimate_drive(context, AIRPORT, CITY) != STRAIGHT_LINE_DRIVE


@pytest.mark.usefixtures("unresponsive_engine")
def test_timeout_gives_straight_line_estimate(context):
    assert estimate_drive(context, AIRPORT, CITY) == STRAIGHT_LINE_DRIVE


@pytest.mark.usefixtures("open_circuit")
def test_open_circuit_skips_engine(context):
    assert estimate_drive(context, AIRPORT, CITY) == STRAIGHT_LINE_DRIVE


@pytest.mark.usefixtures("open_circuit")
def test_road_times_resume_after_open_duration(context, clock):
    clock.shift(OPEN_DURATION)

    drives = [estimate_drive(context, AIRPORT, CITY) for _ in range(2)]

    assert STRAIGHT_LINE_DRIVE not in drives
