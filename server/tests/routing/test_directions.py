from dataclasses import replace

import pytest

from landside.geometry import Point, calculate_distance_km
from landside.routing.errors import UnroutableError
from tests.support.roads import (
    AIRPORT,
    CITY,
    CITYLINK_OFFSET_METERS,
    LA_TROBE_AND_SWANSTON,
    PORT_PHILLIP_BAY,
    TOORAK,
    get_directions,
    locate_offset,
)

# On the four arms of the Tullamarine roundabout.
MELROSE_DRIVE = Point(-37.6972, 144.87472)
SHARPS_ROAD = Point(-37.69672, 144.87235)
AIRPORT_DRIVE = Point(-37.6947, 144.87308)
MICKLEHAM_ROAD = Point(-37.69525, 144.8759)


def find_maneuver(directions, **attributes):
    (maneuver,) = [
        maneuver
        for maneuver in directions.maneuvers
        if all(getattr(maneuver, name) == value for name, value in attributes.items())
    ]
    return maneuver


def test_maneuvers_run_from_departure_to_arrival(context):
    directions = get_directions(context)

    first, *_, last = directions.maneuvers
    assert (first.type, first.offset_meters) == ("depart", 0)
    assert (last.type, last.offset_meters) == ("arrive", directions.distance_meters)


def test_maneuver_offset_locates_its_intersection(context):
    directions = get_directions(context)

    turn = find_maneuver(directions, road_name="Swanston Street")
    turn_point = locate_offset(directions.geometry, turn.offset_meters)
    assert calculate_distance_km(turn_point, LA_TROBE_AND_SWANSTON) < 0.02


def test_maneuver_durations_add_up_to_route_duration(context):
    directions = get_directions(context)

    total_seconds = sum(maneuver.duration_seconds for maneuver in directions.maneuvers)
    assert total_seconds == pytest.approx(directions.duration_seconds, abs=1)


def test_last_voice_prompt_announces_its_own_maneuver(context):
    directions = get_directions(context)

    for maneuver in directions.maneuvers:
        first_words = " ".join(maneuver.instruction.split()[:2])
        assert maneuver.voice_prompts[-1].text.startswith(first_words)


def test_route_on_citylink_has_toll(context):
    assert get_directions(context).has_toll


def test_route_on_free_roads_has_no_toll(context):
    assert not get_directions(context, destination=MELROSE_DRIVE).has_toll


def test_freeway_exit_marks_only_left_lane_valid(context):
    off_ramp = find_maneuver(get_directions(context), type="off_ramp")

    assert [(lane.directions, lane.is_valid) for lane in off_ramp.lanes] == [
        (["slight_left"], True),
        (["straight"], False),
        (["straight"], False),
    ]


def test_unnamed_ramp_is_named_by_its_sign(context):
    assert find_maneuver(get_directions(context), type="off_ramp").road_name == "Footscray Road"


def test_tunnel_range_has_tunnel_length(context):
    hawthorn = Point(-37.8435, 145.0345)

    (tunnel,) = get_directions(context, destination=hawthorn).tunnels

    assert tunnel.end_meters - tunnel.start_meters == pytest.approx(2900, abs=150)


def test_surface_route_has_no_tunnels(context):
    assert get_directions(context, destination=TOORAK).tunnels == []


@pytest.mark.parametrize(
    ("destination", "expected_exit", "expected_modifier"),
    [(SHARPS_ROAD, 1, "left"), (AIRPORT_DRIVE, 2, "straight"), (MICKLEHAM_ROAD, 3, "right")],
)
def test_roundabout_exits_are_counted_clockwise(
    context, destination, expected_exit, expected_modifier
):
    directions = get_directions(context, MELROSE_DRIVE, destination)

    roundabout = find_maneuver(directions, type="roundabout")
    assert (roundabout.roundabout_exit, roundabout.modifier) == (expected_exit, expected_modifier)


def test_right_turn_at_listed_intersection_is_hook_turn(context):
    directions = get_directions(context, hook_turn_points=[LA_TROBE_AND_SWANSTON])

    hook_turn = find_maneuver(directions, is_hook_turn=True)
    expected_text = "Make a right hook turn from the left lane onto Swanston Street."
    assert hook_turn.instruction == expected_text
    assert [prompt.text for prompt in hook_turn.voice_prompts[-2:]] == [
        f"In 400 metres, {expected_text}",
        expected_text,
    ]


def test_left_turn_at_listed_intersection_is_not_hook_turn(context):
    directions = get_directions(context, CITY, AIRPORT, [LA_TROBE_AND_SWANSTON])

    assert not find_maneuver(directions, road_name="La Trobe Street").is_hook_turn


def test_right_turn_one_block_from_listed_intersection_is_not_hook_turn(context):
    next_intersection = replace(LA_TROBE_AND_SWANSTON, lat=LA_TROBE_AND_SWANSTON.lat - 0.001)

    directions = get_directions(context, hook_turn_points=[next_intersection])

    assert not find_maneuver(directions, road_name="Swanston Street").is_hook_turn


def test_stop_beside_freeway_is_reached_from_local_street(context):
    on_citylink = locate_offset(get_directions(context).geometry, CITYLINK_OFFSET_METERS)

    directions = get_directions(context, destination=on_citylink)

    assert directions.maneuvers[-2].road_name.endswith(("Street", "Avenue"))


def test_route_from_destination_itself_is_immediate_arrival(context):
    directions = get_directions(context, CITY, CITY)

    assert [maneuver.type for maneuver in directions.maneuvers] == ["depart", "arrive"]
    assert directions.distance_meters == 0


def test_point_far_from_any_road_is_unroutable(context):
    with pytest.raises(UnroutableError):
        get_directions(context, destination=PORT_PHILLIP_BAY)
