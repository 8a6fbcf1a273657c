from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from landside.geometry import Point
from landside.routing.drive_times import Drive

IDLE_PENALTY_WEIGHT = 0.5
MAX_IDLE_MINUTES = 30


@dataclass(frozen=True)
class Candidate:
    driver_id: UUID
    driver_session_id: UUID
    point: Point
    idle_since: datetime
    drive: Drive


def calculate_score(drive: Drive, idle_since: datetime, now: datetime) -> float:
    """A lower score is better."""
    idle_penalty = -min((now - idle_since) / timedelta(minutes=1), MAX_IDLE_MINUTES)
    return drive.minutes + IDLE_PENALTY_WEIGHT * idle_penalty


def calculate_required_idle_time(drive: Drive, score: float) -> timedelta:
    """Return the idle time with which a driver who is `drive` away has `score`."""
    return timedelta(minutes=(drive.minutes - score) / IDLE_PENALTY_WEIGHT)


def calculate_max_drive_minutes(score: float) -> float:
    """Return the longest drive with which a driver can have `score`, however long idle."""
    return score + IDLE_PENALTY_WEIGHT * MAX_IDLE_MINUTES


def rank_candidates(candidates: list[Candidate], now: datetime) -> list[Candidate]:
    return sorted(
        candidates,
        key=lambda candidate: calculate_score(candidate.drive, candidate.idle_since, now),
    )
