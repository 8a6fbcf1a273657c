import math
from dataclasses import dataclass

EARTH_RADIUS_KM = 6371.0088


@dataclass(frozen=True)
class Point:
    lat: float
    lng: float


def calculate_distance_km(origin: Point, destination: Point) -> float:
    """Return the great-circle distance."""
    haversine = (
        math.sin(math.radians(destination.lat - origin.lat) / 2) ** 2
        + math.cos(math.radians(origin.lat))
        * math.cos(math.radians(destination.lat))
        * math.sin(math.radians(destination.lng - origin.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(haversine))


def calculate_heading(origin: Point, destination: Point) -> float:
    """Return degrees clockwise from north, for points within a few kilometres of each other."""
    east = (destination.lng - origin.lng) * math.cos(math.radians(origin.lat))
    return math.degrees(math.atan2(east, destination.lat - origin.lat)) % 360
