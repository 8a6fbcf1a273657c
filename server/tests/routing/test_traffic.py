from dataclasses import replace
from datetime import timedelta

import polyline
import pytest

from landside.routing.drive_times import estimate_drive
from landside.routing.observations import OBSERVATION_RETENTION
from landside.routing.tasks import update_live_traffic
from tests.support.roads import (
    AIRPORT,
    CITY,
    CITYLINK_OFFSET_METERS,
    get_directions,
    list_drive_offsets,
    report_trace,
)

CRAWL_OFFSETS = list_drive_offsets(speed_kph=8)


@pytest.fixture
def free_flow(context):
    """The directions from the airport to the city with no traffic, which use CityLink."""
    return get_directions(context)


@pytest.fixture
def observe_traces(context, free_flow):
    """Report one driver per list of offsets along the free-flow route, then update traffic."""

    def observe_traces(*traces, **fields):
        for offsets in traces:
            report_trace(context, free_flow.geometry, offsets, **fields)
        update_live_traffic(context)

    return observe_traces


def test_route_without_live_speeds_claims_no_live_traffic(free_flow):
    assert (free_flow.has_live_traffic, free_flow.congestion) == (False, [])


def test_slow_drivers_move_route_off_freeway(context, free_flow, observe_traces):
    observe_traces(CRAWL_OFFSETS, CRAWL_OFFSETS)

    directions = get_directions(context)
    assert directions.geometry != free_flow.geometry
    assert directions.congestion == []


def test_route_returns_to_freeway_when_speeds_expire(context, clock, free_flow, observe_traces):
    observe_traces(CRAWL_OFFSETS, CRAWL_OFFSETS)
    clock.shift(OBSERVATION_RETENTION)

    update_live_traffic(context)

    assert get_directions(context) == free_flow


def test_drivers_minutes_apart_confirm_each_other(context, clock, observe_traces):
    observe_traces(list_drive_offsets(90))
    clock.shift(timedelta(minutes=5))

    observe_traces(list_drive_offsets(90))

    assert get_directions(context).has_live_traffic


def test_slow_drivers_lengthen_drive_time(context, observe_traces):
    free_flow_minutes = estimate_drive(context, AIRPORT, CITY).minutes

    observe_traces(CRAWL_OFFSETS, CRAWL_OFFSETS)

    assert estimate_drive(context, AIRPORT, CITY).minutes > free_flow_minutes + 0.5


def test_free_flowing_drivers_give_live_traffic_without_congestion(context, observe_traces):
    observe_traces(list_drive_offsets(95), list_drive_offsets(95))

    directions = get_directions(context)
    assert (directions.has_live_traffic, directions.congestion) == (True, [])


def test_speeding_drivers_do_not_shorten_route(context, free_flow, observe_traces):
    observe_traces(list_drive_offsets(140), list_drive_offsets(140))

    assert get_directions(context).duration_seconds == pytest.approx(free_flow.duration_seconds)


@pytest.mark.parametrize(("speed_kph", "expected_level"), [(15, "slow"), (6, "congested")])
def test_unavoidable_slow_road_is_returned_as_range(
    context, observe_traces, speed_kph, expected_level
):
    on_terminal_loop = list_drive_offsets(speed_kph, start_meters=100)

    observe_traces(on_terminal_loop, on_terminal_loop)

    (slow_range,) = get_directions(context).congestion
    assert slow_range.level == expected_level
    assert slow_range.start_meters <= on_terminal_loop[1] < slow_range.end_meters < 1000


def test_single_slow_driver_changes_nothing(context, free_flow, observe_traces):
    observe_traces(CRAWL_OFFSETS)

    assert get_directions(context) == free_flow


def test_single_slow_driver_seen_by_two_updates_changes_nothing(
    context, clock, free_flow, observe_traces
):
    observe_traces(CRAWL_OFFSETS)
    clock.shift(timedelta(seconds=10))

    update_live_traffic(context)

    assert get_directions(context) == free_flow


def test_slow_driver_beside_fast_driver_does_not_move_route(context, free_flow, observe_traces):
    observe_traces(CRAWL_OFFSETS, list_drive_offsets(95))

    assert get_directions(context).geometry == free_flow.geometry


def test_parked_drivers_with_gps_drift_change_nothing(context, free_flow, observe_traces):
    drift = [CITYLINK_OFFSET_METERS + 20 * (index % 3) for index in range(15)]

    observe_traces(drift, drift, drift)

    assert get_directions(context) == free_flow


def test_time_parked_before_driving_off_is_not_counted(context, observe_traces):
    offsets = [CITYLINK_OFFSET_METERS] * 11 + list_drive_offsets(95)[:4]

    observe_traces(offsets, offsets)

    directions = get_directions(context)
    assert (directions.has_live_traffic, directions.congestion) == (True, [])


def test_inaccurate_fixes_change_nothing(context, free_flow, observe_traces):
    observe_traces(CRAWL_OFFSETS, CRAWL_OFFSETS, accuracy_meters=200)

    assert get_directions(context) == free_flow


def test_trace_away_from_roads_does_not_stop_update(context, observe_traces):
    offshore_geometry = polyline.encode([(-38.0, 144.85), (-38.1, 144.85)], 6)
    report_trace(context, offshore_geometry, list_drive_offsets(30, start_meters=0))

    observe_traces(list_drive_offsets(95), list_drive_offsets(95))

    assert get_directions(context).has_live_traffic


def test_update_without_extract_path_names_setting(context):
    settings = context.settings.model_copy(update={"traffic_extract_path": None})

    with pytest.raises(RuntimeError, match="TRAFFIC_EXTRACT_PATH"):
        update_live_traffic(replace(context, settings=settings))
