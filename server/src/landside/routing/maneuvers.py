"""Converts the steps of a route in Valhalla's OSRM format to maneuvers."""

from collections.abc import Sequence

from landside.geometry import Point, calculate_distance_km
from landside.routing.engine import JsonObject
from landside.routing.instructions import announce_hook_turns, localize_instruction
from landside.routing.schemas import Lane, Maneuver, ManeuverType, TurnDirection, VoicePrompt

# From the centre of a city intersection to the turn, which on a divided road is off centre.
HOOK_TURN_RADIUS_KM = 0.035

DIRECTIONS_BY_NAME = {direction.replace("_", " "): direction for direction in TurnDirection}
MANEUVER_TYPES_BY_NAME = {member.replace("_", " "): member for member in ManeuverType} | {
    "end of road": ManeuverType.TURN,
    "rotary": ManeuverType.ROUNDABOUT,
    "exit rotary": ManeuverType.EXIT_ROUNDABOUT,
}


def get_maneuver_type(step: JsonObject) -> ManeuverType:
    return MANEUVER_TYPES_BY_NAME.get(step["maneuver"]["type"], ManeuverType.CONTINUE)


def get_modifier(steps: list[JsonObject], index: int) -> TurnDirection | None:
    maneuver = steps[index]["maneuver"]
    if get_maneuver_type(steps[index]) != ManeuverType.ROUNDABOUT:
        return DIRECTIONS_BY_NAME.get(maneuver.get("modifier"))
    # Valhalla's modifier is the turn into the roundabout, which is always to the left.
    turn_degrees = steps[index + 1]["maneuver"]["bearing_after"] - maneuver["bearing_before"]
    directions = list(TurnDirection)
    return directions[round(turn_degrees / 360 * len(directions)) % len(directions)]


def is_hook_turn(step: JsonObject, hook_turn_points: Sequence[Point]) -> bool:
    is_right_turn = step["maneuver"].get("modifier") in ("right", "sharp right")
    is_at_intersection = get_maneuver_type(step) in (ManeuverType.TURN, ManeuverType.CONTINUE)
    lng, lat = step["maneuver"]["location"]
    return (is_right_turn and is_at_intersection) and any(
        calculate_distance_km(Point(lat, lng), point) <= HOOK_TURN_RADIUS_KM
        for point in hook_turn_points
    )


def build_lane(lane: JsonObject) -> Lane:
    names = [name for name in lane["indications"] if name in DIRECTIONS_BY_NAME]
    # A lane with no painted arrow continues straight.
    directions = [DIRECTIONS_BY_NAME[name] for name in names] or [TurnDirection.STRAIGHT]
    return Lane(directions=directions, is_valid=lane["valid"])


def list_announcements(steps: list[JsonObject], index: int) -> list[tuple[float, str]]:
    """Return the distance and text of each announcement of the maneuver that starts a step.

    Valhalla lists them on the previous step, and the first step's list starts with the departure.
    """
    instruction = steps[index]["maneuver"]["instruction"]
    if index == 0:
        return [(0, instruction)]
    previous_step = steps[index - 1]
    announcements = [
        (voice["distanceAlongGeometry"], voice["announcement"])
        for voice in previous_step["voiceInstructions"][1 if index == 1 else 0 :]
    ]
    return announcements or [(previous_step["distance"], instruction)]


def build_maneuvers(
    steps: list[JsonObject], point_offsets: list[float], hook_turn_points: Sequence[Point]
) -> list[Maneuver]:
    """`point_offsets` holds the distance in metres along the route to each point of its shape."""
    hook_turn_indexes = {
        index for index, step in enumerate(steps) if is_hook_turn(step, hook_turn_points)
    }
    offsets = [point_offsets[step["intersections"][0]["geometry_index"]] for step in steps]

    def format_text(text: str, index: int) -> str:
        return announce_hook_turns(
            localize_instruction(text),
            is_hook_turn=index in hook_turn_indexes,
            is_before_hook_turn=index + 1 in hook_turn_indexes,
        )

    def build_maneuver(index: int, step: JsonObject) -> Maneuver:
        maneuver_type = get_maneuver_type(step)
        road_name = step["name"] or step.get("destinations") or step.get("ref")
        # The mapped lanes of a right turn would contradict a hook turn.
        lanes = [] if index in hook_turn_indexes else step["intersections"][0].get("lanes", [])
        approach_meters = offsets[index] - offsets[max(index - 1, 0)]
        return Maneuver(
            type=maneuver_type,
            modifier=get_modifier(steps, index),
            road_name=None if maneuver_type == ManeuverType.ARRIVE else road_name,
            instruction=format_text(step["maneuver"]["instruction"], index),
            roundabout_exit=step["maneuver"].get("exit"),
            is_hook_turn=index in hook_turn_indexes,
            lanes=[build_lane(lane) for lane in lanes],
            offset_meters=offsets[index],
            duration_seconds=step["duration"],
            voice_prompts=[
                VoicePrompt(
                    distance_before_meters=round(min(distance_meters, approach_meters), 1),
                    text=format_text(text, index),
                )
                for distance_meters, text in list_announcements(steps, index)
            ],
        )

    return [build_maneuver(index, step) for index, step in enumerate(steps)]
