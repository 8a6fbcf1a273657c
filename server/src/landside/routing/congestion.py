"""Valhalla's congestion value, which is written with each live speed and returned with a route."""

from landside.routing.schemas import CongestionLevel

# 0 means that an edge has no live speed, and 63 that it is closed.
FREE_FLOW_CONGESTION = 1
STANDSTILL_CONGESTION = 62


def calculate_congestion(free_flow_fraction: float) -> int:
    """`free_flow_fraction` is the live speed divided by the road's usual speed, from 0 to 1."""
    value_range = STANDSTILL_CONGESTION - FREE_FLOW_CONGESTION
    return STANDSTILL_CONGESTION - round(free_flow_fraction * value_range)


MIN_SLOW_CONGESTION = calculate_congestion(0.6)
MIN_CONGESTED_CONGESTION = calculate_congestion(0.3)


def classify_congestion(congestion: int) -> CongestionLevel | None:
    if congestion >= MIN_CONGESTED_CONGESTION:
        return CongestionLevel.CONGESTED
    return CongestionLevel.SLOW if congestion >= MIN_SLOW_CONGESTION else None
