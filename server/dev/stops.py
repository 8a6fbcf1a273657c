"""The airports and street addresses on the development road network."""

import json
from typing import Any

from dev.settings import PROJECT_ROOT

STOPS = json.loads((PROJECT_ROOT / "dev" / "routing" / "stops.json").read_bytes())
ADDRESSES: list[dict[str, Any]] = STOPS["addresses"]
TERMINALS: list[dict[str, Any]] = STOPS["terminals"]
AIRPORT_NAMES = {"MEL": "Melbourne Airport", "AVV": "Avalon Airport"}
TIME_ZONE = "Australia/Melbourne"


def format_terminal_name(terminal_code: str) -> str:
    return f"Terminal {terminal_code.removeprefix('T')}"


def build_airport_stop(airport_code: str, terminal_code: str, stop_kind: str) -> dict[str, Any]:
    """`stop_kind` is `pickup` or `dropoff`."""
    [point] = [
        terminal[stop_kind]
        for terminal in TERMINALS
        if (terminal["airportCode"], terminal["terminal"]) == (airport_code, terminal_code)
    ]
    name = AIRPORT_NAMES[airport_code]
    return {"address": f"{name}, {format_terminal_name(terminal_code)}", "suburb": name, **point}
