"""Answer route requests with the server's own conversion, for `npm run test:routing`.

Usage: python -m dev.print_directions ROUTING_URL

Each input line is a JSON list of `{lat, lng, heading}`, where a point with no heading is a stop.
Each output line is the directions, or `null` for an unroutable request.
"""

import json
import sys

from landside.geometry import Point
from landside.routing.directions import fetch_directions
from landside.routing.engine import RoutingEngine, Waypoint
from landside.routing.errors import UnroutableError


def parse_waypoints(line: str) -> list[Waypoint]:
    return [
        Waypoint(Point(item["lat"], item["lng"]), item.get("heading"), "heading" not in item)
        for item in json.loads(line)
    ]


def main() -> None:
    engine = RoutingEngine(sys.argv[1])
    for line in sys.stdin:
        try:
            directions = fetch_directions(engine, parse_waypoints(line), hook_turn_points=[])
        except UnroutableError:
            print("null", flush=True)
        else:
            print(directions.model_dump_json(by_alias=True), flush=True)


if __name__ == "__main__":
    main()
