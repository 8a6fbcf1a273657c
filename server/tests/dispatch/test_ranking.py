from datetime import timedelta
from random import Random

import pytest

from landside.dispatch import candidates
from landside.dispatch.ranking import calculate_score
from landside.orders.queries import get_order
from landside.routing.drive_times import Drive
from tests.support.clock import START_TIME
from tests.support.geometry import get_position_from_airport


def create_online_drivers(factory, distances_km, **overrides):
    return [
        factory.create_driver(**overrides).go_online(get_position_from_airport(distance_km))
        for distance_km in distances_km
    ]


def create_idle_driver(factory, clock, distance_km):
    """Return a driver who has been online for 30 minutes."""
    [driver] = create_online_drivers(factory, [distance_km])
    clock.shift(timedelta(minutes=30))
    driver.report_location(get_position_from_airport(distance_km))
    return driver


@pytest.mark.parametrize(("idle_minutes", "expected_score"), [(0, 10), (10, 5), (30, -5), (90, -5)])
def test_score_subtracts_half_of_up_to_30_idle_minutes(idle_minutes, expected_score):
    idle_since = START_TIME - timedelta(minutes=idle_minutes)

    assert calculate_score(Drive(5, minutes=10), idle_since, START_TIME) == expected_score


def test_order_goes_to_the_three_nearest_drivers(factory):
    drivers = create_online_drivers(factory, [5, 1, 4, 2, 3])

    factory.create_order()

    assert [bool(driver.get_offer()) for driver in drivers] == [False, True, False, True, True]


def test_long_idle_driver_outranks_nearer_drivers(factory, clock):
    idle_driver = create_idle_driver(factory, clock, distance_km=8)
    create_online_drivers(factory, [1, 2, 3])

    factory.create_order()

    assert idle_driver.get_offer() is not None


def test_repeating_online_keeps_the_idle_time(factory, clock):
    idle_driver = create_idle_driver(factory, clock, distance_km=8)
    create_online_drivers(factory, [1, 2, 3])
    idle_driver.go_online(get_position_from_airport(8))

    factory.create_order()

    assert idle_driver.get_offer() is not None


def test_completing_a_trip_restarts_the_idle_time(factory, clock):
    driver = create_idle_driver(factory, clock, distance_km=8)
    factory.create_trip(driver, "completed", direction="to_airport")
    create_online_drivers(factory, [1, 2, 3])

    factory.create_order()

    assert driver.get_offer() is None


def test_search_widens_to_an_idle_driver_beyond_the_nearest(factory, clock, monkeypatch):
    monkeypatch.setattr(candidates, "SEARCH_LIMITS", (5, None))
    idle_driver = create_idle_driver(factory, clock, distance_km=8)
    create_online_drivers(factory, [1] * 6)

    factory.create_order()

    assert idle_driver.get_offer() is not None


def test_search_widens_when_the_nearest_drivers_are_ineligible(factory, monkeypatch):
    monkeypatch.setattr(candidates, "SEARCH_LIMITS", (5, None))
    create_online_drivers(factory, [1] * 6, seats=1)
    [eligible_driver] = create_online_drivers(factory, [20])

    factory.create_order()

    assert eligible_driver.get_offer() is not None


@pytest.mark.parametrize("seed", range(3))
def test_widening_search_matches_an_exhaustive_one(context, factory, clock, monkeypatch, seed):
    random = Random(seed)
    drivers = []
    for _ in range(24):
        drivers.append(factory.create_driver().go_online())
        clock.shift(timedelta(seconds=100))
    for driver in drivers:
        driver.report_location(get_position_from_airport(random.uniform(0, 12)))
    with context.begin_transaction() as session:
        order = get_order(session, factory.create_reservation()["id"])
    expected_shortlist = candidates.find_shortlist(context, order)
    monkeypatch.setattr(candidates, "SEARCH_LIMITS", (6, 10, None))

    shortlist = candidates.find_shortlist(context, order)

    assert shortlist == expected_shortlist


def test_road_time_decides_among_the_shortlist(factory, monkeypatch):
    road_drives = [Drive(9, minutes) for minutes in (30, 4, 5, 6)]
    monkeypatch.setattr(candidates, "estimate_drives", lambda *_arguments: road_drives)
    drivers = create_online_drivers(factory, [1, 2, 3, 4])

    factory.create_order()

    assert [bool(driver.get_offer()) for driver in drivers] == [False, True, True, True]
