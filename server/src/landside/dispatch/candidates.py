from dataclasses import replace
from datetime import datetime

from landside.clock import get_current_time
from landside.context import AppContext
from landside.dispatch.eligibility import END_OF_TIME, list_eligible_drivers
from landside.dispatch.ranking import (
    Candidate,
    calculate_max_drive_minutes,
    calculate_required_idle_time,
    calculate_score,
    rank_candidates,
)
from landside.locations.store import NearbyPosition, filter_current_positions, search_positions
from landside.orders.models import Order
from landside.routing.drive_times import estimate_drives, estimate_straight_line_drive

MAX_PICKUP_DISTANCE_KM = 25
SHORTLIST_SIZE = 5
# How many of the nearest positions each round of the search reads; None reads them all.
SEARCH_LIMITS = (50, 400, None)
MINUTES_PER_KM = estimate_straight_line_drive(1).minutes


def build_candidates(
    context: AppContext, order: Order, positions: list[NearbyPosition], max_idle_since: datetime
) -> list[Candidate]:
    current_positions = filter_current_positions(context.redis, positions)
    if not current_positions:
        return []
    positions_by_id = {position.driver_session_id: position for position in current_positions}
    with context.begin_transaction() as session:
        drivers = list_eligible_drivers(session, order, list(positions_by_id), max_idle_since)
    candidates = []
    for driver in drivers:
        position = positions_by_id[str(driver.driver_session_id)]
        drive = estimate_straight_line_drive(position.distance_km)
        candidates.append(
            Candidate(
                driver.driver_id, driver.driver_session_id, position.point, driver.idle_since, drive
            )
        )
    return candidates


def calculate_search_bounds(last: Candidate, searched_km: float) -> tuple[float, datetime]:
    """Return the greatest distance and `idle_since` that can beat `last` beyond `searched_km`."""
    now = get_current_time()
    score = calculate_score(last.drive, last.idle_since, now)
    radius_km = min(calculate_max_drive_minutes(score) / MINUTES_PER_KM, MAX_PICKUP_DISTANCE_KM)
    idle_time = calculate_required_idle_time(estimate_straight_line_drive(searched_km), score)
    return radius_km, now - idle_time


def find_shortlist(context: AppContext, order: Order) -> list[Candidate]:
    """Return the best candidates by straight-line score, searching outwards from the pick-up."""
    shortlist: list[Candidate] = []
    searched_ids: set[str] = set()
    radius_km, max_idle_since = float(MAX_PICKUP_DISTANCE_KM), END_OF_TIME
    for limit in SEARCH_LIMITS:
        positions = search_positions(context.redis, order.pickup.point, radius_km, limit)
        new_positions = [item for item in positions if item.driver_session_id not in searched_ids]
        searched_ids.update(position.driver_session_id for position in new_positions)
        candidates = shortlist + build_candidates(context, order, new_positions, max_idle_since)
        shortlist = rank_candidates(candidates, get_current_time())[:SHORTLIST_SIZE]
        if limit is None or len(positions) < limit:
            break
        if len(shortlist) == SHORTLIST_SIZE:
            searched_km = positions[-1].distance_km
            radius_km, max_idle_since = calculate_search_bounds(shortlist[-1], searched_km)
            if radius_km <= searched_km:
                break
    return shortlist


def find_best_candidates(context: AppContext, order: Order) -> list[Candidate]:
    """Return the shortlist, best first by road time."""
    shortlist = find_shortlist(context, order)
    if not shortlist:
        return []
    origins = [candidate.point for candidate in shortlist]
    drives = estimate_drives(context, origins, order.pickup.point)
    candidates = [
        replace(candidate, drive=drive) for candidate, drive in zip(shortlist, drives, strict=True)
    ]
    return rank_candidates(candidates, get_current_time())
