"""Adapts Valhalla's en-AU instructions to what Australian drivers say."""

import re
from functools import lru_cache

HOOK_TURN_PHRASE = "Make a right hook turn from the left lane"
RIGHT_TURN_PATTERN = re.compile(r"(Turn|Make a sharp) right")
# A voice prompt can end with the following maneuver: "Turn left. Then Turn right."
FOLLOWING_MANEUVER_SEPARATOR = ". Then"

REPLACEMENTS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"\b(kilo)?meter(s?)\b", r"\1metre\2"),
        (r"\btoward\b", "towards"),
        # Drivers use a street's name and not its metropolitan route number: "Swan Street/20".
        (r"(?<=[a-z])(/|, )\d{1,3}(?=[./,]| towards| onto| for)", ""),
        (r"\b(onto|on|take|towards) \d{1,3}(/|, )", r"\1 "),
        (r" Continue on \d{1,3}\.", ""),
        (r"^Continue on \d{1,3} for", "Continue for"),
        (r"\b(onto|on|take|towards) (\d{1,3})(?=\.| towards)", r"\1 Route \2"),
        (r"\bthe (\d{1,3})(?= ramp| exit|[/,])", r"the Route \1"),
    ]
]


# Most routes start or end at an airport, and so share many of their instructions.
@lru_cache(maxsize=10_000)
def localize_instruction(text: str, road_name: str, route_numbers: str) -> str:
    """`road_name` and `route_numbers` ("20; M1") describe the road that the maneuver enters."""
    for pattern, replacement in REPLACEMENTS:
        text = pattern.sub(replacement, text)
    if road_name:
        for route_number in route_numbers.split("; "):
            text = text.replace(f"onto Route {route_number}.", f"onto {road_name}.")
    return text


def announce_hook_turns(text: str, *, is_hook_turn: bool, is_before_hook_turn: bool) -> str:
    own_text, separator, following_text = text.partition(FOLLOWING_MANEUVER_SEPARATOR)
    if is_hook_turn:
        own_text = RIGHT_TURN_PATTERN.sub(HOOK_TURN_PHRASE, own_text)
    if is_before_hook_turn:
        following_text = RIGHT_TURN_PATTERN.sub(HOOK_TURN_PHRASE, following_text)
    return own_text + separator + following_text
