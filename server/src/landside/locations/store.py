"""Drivers' positions in Redis, keyed by session so that an ended session's are never used."""

import json
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import NamedTuple, cast
from uuid import UUID

from redis import Redis

from landside.clock import get_current_time
from landside.geometry import Point
from landside.locations.schemas import LocationReport

MAX_DISPATCH_POSITION_AGE = timedelta(minutes=2)
POSITION_RETENTION = timedelta(minutes=30)
TRACE_RETENTION = timedelta(minutes=3)
DELETION_BATCH_SIZE = 1000

POINTS_KEY = "positions:points"
TIMES_KEY = "positions:times"
# Each member is one saved batch, scored by the time at which it was saved.
TRACES_KEY = "positions:traces"

# ZADD GT reports a change only for a newer time, so an older fix never overwrites a newer one.
SAVE_SCRIPT = """
for _, fix in ipairs(cjson.decode(ARGV[1])) do
  if redis.call('ZADD', KEYS[2], 'GT', 'CH', fix[2], fix[1]) == 1 then
    redis.call('GEOADD', KEYS[1], fix[4], fix[3], fix[1])
  end
end
redis.call('ZADD', KEYS[3], ARGV[2], ARGV[1])
"""
DELETE_SCRIPT = """
local ids = redis.call('ZRANGE', KEYS[2], '-inf', ARGV[1], 'BYSCORE', 'LIMIT', 0, ARGV[2])
if #ids > 0 then
  redis.call('ZREM', KEYS[1], unpack(ids))
  redis.call('ZREM', KEYS[2], unpack(ids))
end
return #ids
"""


class Fix(NamedTuple):
    """A location report in the compact form that is stored. SAVE_SCRIPT reads it by index."""

    driver_session_id: str
    timestamp: float
    lat: float
    lng: float
    heading: float | None
    speed_mps: float | None
    accuracy_meters: float | None


@dataclass(frozen=True)
class Position:
    lat: float
    lng: float
    at: datetime


@dataclass(frozen=True)
class NearbyPosition:
    driver_session_id: str
    distance_km: float
    point: Point


def create_fix(driver_session_id: str, report: LocationReport, received_timestamp: float) -> Fix:
    # A time in the future would block every later fix from this phone.
    timestamp = min(report.at.timestamp(), received_timestamp)
    return Fix(
        driver_session_id,
        timestamp,
        report.lat,
        report.lng,
        report.heading,
        report.speed_mps,
        report.accuracy_meters,
    )


def save_fixes(redis: Redis, fixes: list[Fix]) -> None:
    saved_timestamp = get_current_time().timestamp()
    keys = (POINTS_KEY, TIMES_KEY, TRACES_KEY)
    redis.eval(SAVE_SCRIPT, len(keys), *keys, json.dumps(fixes), saved_timestamp)


def save_reports(redis: Redis, driver_session_id: UUID, reports: Iterable[LocationReport]) -> None:
    received_timestamp = get_current_time().timestamp()
    save_fixes(
        redis,
        [create_fix(str(driver_session_id), report, received_timestamp) for report in reports],
    )


def find_last_position(redis: Redis, driver_session_id: UUID) -> Position | None:
    """Return the session's position if it is younger than POSITION_RETENTION."""
    member = str(driver_session_id)
    pipeline = redis.pipeline()
    pipeline.geopos(POINTS_KEY, member)
    pipeline.zscore(TIMES_KEY, member)
    (coordinates,), timestamp = pipeline.execute()
    if coordinates is None or timestamp <= (get_current_time() - POSITION_RETENTION).timestamp():
        return None
    lng, lat = coordinates
    return Position(lat, lng, datetime.fromtimestamp(timestamp, UTC))


def search_positions(
    redis: Redis, center: Point, radius_km: float, limit: int | None
) -> list[NearbyPosition]:
    """Return the `limit` nearest positions of any age, nearest first."""
    rows = redis.geosearch(
        POINTS_KEY,
        longitude=center.lng,
        latitude=center.lat,
        radius=radius_km,
        unit="km",
        sort="ASC",
        count=limit,
        withdist=True,
        withcoord=True,
    )
    return [
        NearbyPosition(member, distance_km, Point(lat, lng))
        for member, distance_km, (lng, lat) in cast(
            list[tuple[str, float, tuple[float, float]]], rows
        )
    ]


def filter_current_positions(redis: Redis, positions: list[NearbyPosition]) -> list[NearbyPosition]:
    """Keep the positions that are younger than MAX_DISPATCH_POSITION_AGE."""
    if not positions:
        return []
    timestamps = redis.zmscore(TIMES_KEY, [position.driver_session_id for position in positions])
    cutoff = (get_current_time() - MAX_DISPATCH_POSITION_AGE).timestamp()
    return [
        position
        for position, timestamp in zip(positions, timestamps, strict=True)
        if timestamp and timestamp > cutoff
    ]


def list_recent_traces(redis: Redis, since: datetime) -> list[list[Fix]]:
    """Return each session's fixes from `since` on, oldest first, within TRACE_RETENTION."""
    since_timestamp = since.timestamp()
    fixes_by_session: dict[str, dict[float, Fix]] = defaultdict(dict)
    for batch in redis.zrangebyscore(TRACES_KEY, since_timestamp, "+inf"):
        for fix in map(Fix._make, json.loads(cast(str, batch))):
            if fix.timestamp >= since_timestamp:
                fixes_by_session[fix.driver_session_id][fix.timestamp] = fix
    return [sorted(fixes.values()) for fixes in fixes_by_session.values()]


def delete_expired_positions(redis: Redis) -> None:
    now = get_current_time()
    redis.zremrangebyscore(TRACES_KEY, "-inf", (now - TRACE_RETENTION).timestamp())
    cutoff = (now - POSITION_RETENTION).timestamp()
    while redis.eval(DELETE_SCRIPT, 2, POINTS_KEY, TIMES_KEY, cutoff, DELETION_BATCH_SIZE):
        pass
