from dataclasses import replace

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from landside.auth.models import DriverSession
from landside.clock import get_current_time
from landside.context import AppContext
from landside.dispatch.eligibility import list_eligible_drivers
from landside.dispatch.ranking import Candidate, calculate_score, rank_candidates
from landside.locations.store import NearbyPosition, filter_current_positions, search_positions
from landside.orders.models import Order
from landside.routing.drive_times import estimate_drives, estimate_straight_line_drive

MAX_PICKUP_DISTANCE_KM = 25
SHORTLIST_SIZE = 5
# How many of the nearest positions each round of the search reads; None reads them all.
SEARCH_LIMITS = (50, 400, None)


def build_candidates(
    session: Session, order: Order, positions: list[NearbyPosition]
) -> list[Candidate]:
    if not positions:
        return []
    positions_by_id = {position.driver_session_id: position for position in positions}
    candidates = []
    for driver in list_eligible_drivers(session, order, list(positions_by_id)):
        position = positions_by_id[str(driver.driver_session_id)]
        drive = estimate_straight_line_drive(position.distance_km)
        candidates.append(
            Candidate(
                driver.driver_id, driver.driver_session_id, position.point, driver.idle_since, drive
            )
        )
    return candidates


def is_shortlist_final(session: Session, shortlist: list[Candidate], searched_km: float) -> bool:
    """Return whether no driver beyond `searched_km` could score better, however long idle."""
    if len(shortlist) < SHORTLIST_SIZE:
        return False
    now = get_current_time()
    longest_idle_since = session.scalar(select(func.min(DriverSession.idle_since))) or now
    best_outside_score = calculate_score(
        estimate_straight_line_drive(searched_km), longest_idle_since, now
    )
    return calculate_score(shortlist[-1].drive, shortlist[-1].idle_since, now) <= best_outside_score


def find_shortlist(context: AppContext, order: Order) -> list[Candidate]:
    """Return the best candidates by straight-line score, searching outwards from the pick-up."""
    shortlist: list[Candidate] = []
    for limit in SEARCH_LIMITS:
        positions = search_positions(
            context.redis, order.pickup.point, MAX_PICKUP_DISTANCE_KM, limit
        )
        current_positions = filter_current_positions(context.redis, positions)
        with context.begin_transaction() as session:
            candidates = build_candidates(session, order, current_positions)
            shortlist = rank_candidates(candidates, get_current_time())[:SHORTLIST_SIZE]
            is_exhausted = limit is None or len(positions) < limit
            if is_exhausted or is_shortlist_final(session, shortlist, positions[-1].distance_km):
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
