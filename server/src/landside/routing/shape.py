from bisect import bisect_right
from itertools import accumulate, pairwise

import polyline

from landside.geometry import Point, calculate_distance_km, calculate_heading

POLYLINE_PRECISION = 6


class RouteShape:
    """A route's points, and the distance in metres along the route to each.

    The distances are measured as the app measures them. Valhalla's own are 0.1% longer.
    """

    def __init__(self, geometry: str) -> None:
        self.points = [Point(*pair) for pair in polyline.decode(geometry, POLYLINE_PRECISION)]
        lengths_km = (calculate_distance_km(start, end) for start, end in pairwise(self.points))
        self.offsets = [round(km * 1000, 1) for km in accumulate(lengths_km, initial=0.0)]

    def locate_offset(self, offset_meters: float) -> Point:
        """An offset beyond either end of the route gives that end."""
        index = bisect_right(self.offsets, offset_meters)
        if index in (0, len(self.points)):
            return self.points[max(index - 1, 0)]
        start, end = self.points[index - 1 : index + 1]
        start_offset, end_offset = self.offsets[index - 1 : index + 1]
        fraction = (offset_meters - start_offset) / (end_offset - start_offset)
        return Point(
            start.lat + (end.lat - start.lat) * fraction,
            start.lng + (end.lng - start.lng) * fraction,
        )

    def measure_heading(self, start_meters: float, end_meters: float) -> float:
        return calculate_heading(self.locate_offset(start_meters), self.locate_offset(end_meters))
