"""Converts the steps of a route in Valhalla's OSRM format to maneuvers."""

from collections.abc import Sequence

from landside.geometry import Point, calculate_distance_km
from landside.routing.engine import JsonObject
from landside.routing.instructions import announce_hook_turns, localize_instruction
from landside.routing.schemas import Lane, Maneuver, ManeuverType, TurnDirection, VoicePrompt
from landside.routing.shape import RouteShape

# From the centre of a city intersection to the turn, which on a divided road is off centre.
HOOK_TURN_RADIUS_KM = 0.035
# Long enough that the curve at the mouth of an arm barely affects the arm's heading.
ROUNDABOUT_ARM_METERS = 60

DIRECTIONS_BY_NAME = {direction.replace("_", " "): direction for direction in TurnDirection}
MANEUVER_TYPES_BY_NAME = {
    "depart": ManeuverType.DEPART,
    "turn": ManeuverType.TURN,
    "end of road": ManeuverType.TURN,
    "merge": ManeuverType.MERGE,
    "on ramp": ManeuverType.ON_RAMP,
    "off ramp": ManeuverType.OFF_RAMP,
    "fork": ManeuverType.FORK,
    "roundabout": ManeuverType.ROUNDABOUT,
    "rotary": ManeuverType.ROUNDABOUT,
    "exit roundabout": ManeuverType.EXIT_ROUNDABOUT,
    "exit rotary": ManeuverType.EXIT_ROUNDABOUT,
    "arrive": ManeuverType.ARRIVE,
}


def get_maneuver_type(step: JsonObject) -> ManeuverType:
    maneuver = step["maneuver"]
    # "Continue" and "new name" also cover turns that stay on one road, U-turns included.
    is_straight = maneuver.get("modifier") in (None, "straight")
    default_type = ManeuverType.CONTINUE if is_straight else ManeuverType.TURN
    return MANEUVER_TYPES_BY_NAME.get(maneuver["type"], default_type)


def measure_roundabout_direction(
    shape: RouteShape, entry_meters: float, exit_meters: float
) -> TurnDirection:
    """Valhalla's own modifier is the turn into the roundabout, which is always to the left."""
    entry_heading = shape.measure_heading(entry_meters - ROUNDABOUT_ARM_METERS, entry_meters)
    exit_heading = shape.measure_heading(exit_meters, exit_meters + ROUNDABOUT_ARM_METERS)
    directions = list(TurnDirection)
    index = round((exit_heading - entry_heading) / 360 * len(directions))
    return directions[index % len(directions)]


def is_hook_turn(step: JsonObject, hook_turn_points: Sequence[Point]) -> bool:
    is_right = step["maneuver"].get("modifier") in ("right", "sharp right")
    if not is_right or get_maneuver_type(step) != ManeuverType.TURN:
        return False
    lng, lat = step["maneuver"]["location"]
    distances_km = (calculate_distance_km(Point(lat, lng), point) for point in hook_turn_points)
    return any(distance_km <= HOOK_TURN_RADIUS_KM for distance_km in distances_km)


def get_road_name(step: JsonObject) -> str | None:
    # A sign has the form "M1: West Gate Freeway, City".
    sign_text = step.get("destinations", "").rpartition(": ")[2]
    name: str = step["name"] or sign_text or step.get("ref", "")
    return f"Route {name}" if name.isdigit() else name or None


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
    steps: list[JsonObject], shape: RouteShape, hook_turn_points: Sequence[Point]
) -> list[Maneuver]:
    hook_turn_indexes = {
        index for index, step in enumerate(steps) if is_hook_turn(step, hook_turn_points)
    }
    offsets = [shape.offsets[step["intersections"][0]["geometry_index"]] for step in steps]

    def format_text(text: str, index: int) -> str:
        return announce_hook_turns(
            localize_instruction(text, steps[index]["name"], steps[index].get("ref", "")),
            is_hook_turn=index in hook_turn_indexes,
            is_before_hook_turn=index + 1 in hook_turn_indexes,
        )

    def build_maneuver(index: int, step: JsonObject) -> Maneuver:
        maneuver_type = get_maneuver_type(step)
        modifier = DIRECTIONS_BY_NAME.get(step["maneuver"].get("modifier", ""))
        if maneuver_type == ManeuverType.ROUNDABOUT:
            modifier = measure_roundabout_direction(shape, offsets[index], offsets[index + 1])
        # The mapped lanes of a right turn would contradict a hook turn.
        lanes = [] if index in hook_turn_indexes else step["intersections"][0].get("lanes", [])
        approach_meters = offsets[index] - offsets[max(index - 1, 0)]
        return Maneuver(
            type=maneuver_type,
            modifier=modifier,
            road_name=None if maneuver_type == ManeuverType.ARRIVE else get_road_name(step),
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
