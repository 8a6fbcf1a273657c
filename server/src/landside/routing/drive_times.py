from dataclasses import dataclass

from landside.context import AppContext
from landside.geometry import Point, calculate_distance_km

# Typical of Australian metropolitan trips: road distance over straight-line distance, and speed.
DETOUR_FACTOR = 1.3
AVERAGE_SPEED_KPH = 50


@dataclass(frozen=True)
class Drive:
    distance_km: float
    minutes: float


def estimate_straight_line_drive(straight_line_km: float) -> Drive:
    distance_km = straight_line_km * DETOUR_FACTOR
    return Drive(distance_km, distance_km / AVERAGE_SPEED_KPH * 60)


def estimate_drives(context: AppContext, origins: list[Point], destination: Point) -> list[Drive]:
    """Return one drive per origin. Call this outside a transaction where possible."""
    return [
        estimate_straight_line_drive(calculate_distance_km(origin, destination))
        for origin in origins
    ]


def estimate_drive(context: AppContext, origin: Point, destination: Point) -> Drive:
    return estimate_drives(context, [origin], destination)[0]
