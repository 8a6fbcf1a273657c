"""Derives live speeds from the recent positions of moving drivers."""

import json
import random
from collections import defaultdict
from datetime import timedelta
from statistics import median_high
from typing import cast

from landside.clock import get_current_time
from landside.context import AppContext
from landside.geometry import Point, calculate_distance_km
from landside.locations.store import Fix, list_recent_traces
from landside.routing.map_matching import match_trace
from landside.routing.traffic_extract import LiveSpeed

TRACE_DURATION = timedelta(minutes=1)
OBSERVATION_RETENTION = timedelta(minutes=10)
MAX_ACCURACY_METERS = 30
STATIONARY_RADIUS_KM = 0.015
MIN_DISPLACEMENT_KM = 0.05
MIN_DRIVER_COUNT = 2
# Bounds the load on Valhalla, which takes about 10 ms to match a trace.
MAX_TRACE_COUNT = 500


def calculate_displacement_km(start: Fix, end: Fix) -> float:
    return calculate_distance_km(Point(start.lat, start.lng), Point(end.lat, end.lng))


def trim_stationary_start(fixes: list[Fix]) -> list[Fix]:
    for index, fix in enumerate(fixes):
        if calculate_displacement_km(fixes[0], fix) > STATIONARY_RADIUS_KM:
            return fixes[index - 1 :]
    return []


def extract_moving_trace(trace: list[Fix]) -> list[Fix]:
    """Return the accurate fixes without the time parked at either end, or none if all parked."""
    fixes = [fix for fix in trace if (fix.accuracy_meters or 0) <= MAX_ACCURACY_METERS]
    fixes = trim_stationary_start(trim_stationary_start(fixes)[::-1])[::-1]
    has_moved = fixes and calculate_displacement_km(fixes[0], fixes[-1]) >= MIN_DISPLACEMENT_KM
    return fixes if has_moved else []


def observe_speeds(context: AppContext) -> list[tuple[int, str, LiveSpeed]]:
    """Return the edge id, driver session id and speed of each new observation."""
    recent_traces = list_recent_traces(context.redis, get_current_time() - TRACE_DURATION)
    traces = list(filter(None, map(extract_moving_trace, recent_traces)))
    return [
        (edge_id, trace[0].driver_session_id, speed)
        for trace in random.sample(traces, min(len(traces), MAX_TRACE_COUNT))
        for edge_id, speed in match_trace(context.routing_engine, trace).items()
    ]


def update_observed_speeds(context: AppContext) -> dict[int, LiveSpeed]:
    """Store new observations, and return the speed of each edge that enough drivers have used."""
    # Edge ids are valid for one tile build only.
    tileset_time = context.routing_engine.post("/status", {})["tileset_last_modified"]
    key = f"traffic:observations:{tileset_time}"
    now = get_current_time()
    pipeline = context.redis.pipeline()
    pipeline.zadd(key, {json.dumps(observe_speeds(context)): now.timestamp()})
    pipeline.zremrangebyscore(key, "-inf", (now - OBSERVATION_RETENTION).timestamp())
    pipeline.expire(key, OBSERVATION_RETENTION)
    pipeline.zrange(key, 0, -1)
    batches = cast(list[str], pipeline.execute()[-1])

    # Batches are oldest first, so each driver's latest observation of an edge is kept.
    driver_speeds_by_edge_id: dict[int, dict[str, LiveSpeed]] = defaultdict(dict)
    for batch in batches:
        for edge_id, driver_session_id, speed in json.loads(batch):
            driver_speeds_by_edge_id[edge_id][driver_session_id] = LiveSpeed(*speed)
    # With the high median, one slow driver never decides an edge's speed.
    return {
        edge_id: median_high(driver_speeds.values())
        for edge_id, driver_speeds in driver_speeds_by_edge_id.items()
        if len(driver_speeds) >= MIN_DRIVER_COUNT
    }
