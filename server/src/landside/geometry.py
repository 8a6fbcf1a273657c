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
