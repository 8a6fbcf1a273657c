from datetime import date, timedelta
from functools import partial
from uuid import UUID

import pytest

from landside.auth.errors import AccountSuspendedError
from landside.reservations.service import reserve_order
from tests.support.clock import format_local_time
from tests.support.concurrency import run_concurrently
from tests.support.flights import build_arrival, send_update


@pytest.fixture
def reservation(factory, driver):
    """The driver's 45-minute trip at 10:00."""
    return factory.create_reservation(format_local_time("10:00"), driver=driver)


def cancel_reservation(driver, order):
    return driver.delete(f"/reservations/{order['id']}")


def test_reserve_assigns_the_order(driver, reservation):
    assert (reservation["status"], reservation["driverId"]) == ("assigned", str(driver.id))


def test_repeated_reserve_succeeds(driver, reservation):
    assert driver.reserve(reservation).status_code == 200


def test_reserve_returns_409_taken_for_another_drivers_order(factory, reservation):
    assert factory.create_driver().reserve(reservation).json()["code"] == "taken"


@pytest.mark.parametrize(("time_of_day", "expected_status"), [("11:14", 409), ("11:15", 200)])
def test_later_pickup_needs_the_trip_time_and_30_minutes(
    factory, driver, reservation, time_of_day, expected_status
):
    order = factory.create_reservation(format_local_time(time_of_day))

    assert driver.reserve(order).status_code == expected_status


@pytest.mark.parametrize(("time_of_day", "expected_status"), [("09:11", 409), ("09:10", 200)])
def test_earlier_pickup_uses_its_own_trip_time(
    factory, driver, reservation, time_of_day, expected_status
):
    order = factory.create_reservation(format_local_time(time_of_day), estimatedTripMinutes=20)

    assert driver.reserve(order).status_code == expected_status


def test_overlap_names_the_conflicting_order(factory, driver, reservation):
    body = driver.reserve(factory.create_reservation(format_local_time("11:00"))).json()

    assert (body["code"], body["conflictingOrder"]["id"]) == (
        "reservation_overlap",
        reservation["id"],
    )


def test_overlap_uses_the_live_pickup_time(factory, flight_feed, driver):
    factory.create_reservation(flight=build_arrival("09:40"), driver=driver)
    send_update(flight_feed, "09:40", estimatedArrival=format_local_time("09:41"))

    assert driver.reserve(factory.create_reservation(format_local_time("11:15"))).status_code == 409


def test_overlap_counts_real_minutes_when_the_clocks_go_back(factory, driver):
    factory.create_reservation("2027-04-04T02:15:00+11:00", driver=driver)

    order = factory.create_reservation("2027-04-04T02:30:00+10:00")

    assert driver.reserve(order).status_code == 200


def test_concurrent_overlapping_reserves_give_one_reservation(factory, driver):
    orders = [factory.create_reservation(format_local_time("10:00")) for _ in range(6)]

    responses = run_concurrently([partial(driver.reserve, order) for order in orders])

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


def test_concurrent_reserves_of_one_order_give_one_winner(factory):
    order = factory.create_reservation()
    drivers = [factory.create_driver() for _ in range(6)]

    responses = run_concurrently([partial(driver.reserve, order) for driver in drivers])

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


def test_reserve_needs_enough_seats(factory, driver):
    order = factory.create_reservation(passengers=5)

    assert driver.reserve(order).json()["code"] == "not_enough_seats"


@pytest.mark.parametrize(("day", "expected_status"), [("2027-03-05", 200), ("2027-03-06", 409)])
def test_licence_must_be_valid_on_the_pickup_date(factory, day, expected_status):
    driver = factory.create_driver(licence_expiry=date(2027, 3, 5))

    order = factory.create_reservation(format_local_time("00:30", day))

    assert driver.reserve(order).status_code == expected_status


def test_immediate_order_cannot_be_reserved(factory, driver):
    assert driver.reserve(factory.create_order()).status_code == 404


@pytest.mark.parametrize(("seconds_late", "expected_status"), [(0, 204), (1, 409)])
def test_reservation_can_be_cancelled_until_two_hours_before_pickup(
    driver, reservation, clock, seconds_late, expected_status
):
    clock.shift(timedelta(hours=2, seconds=seconds_late))

    assert cancel_reservation(driver, reservation).status_code == expected_status


@pytest.mark.parametrize(("seconds_late", "expected"), [(0, True), (1, False)])
def test_can_cancel_matches_the_limit(driver, reservation, clock, seconds_late, expected):
    clock.shift(timedelta(hours=2, seconds=seconds_late))

    assert driver.get_order(reservation)["canCancel"] == expected


def test_cancellation_limit_uses_the_live_pickup_time(factory, flight_feed, driver):
    order = factory.create_reservation(flight=build_arrival("07:50"), driver=driver)
    send_update(flight_feed, "07:50", estimatedArrival=format_local_time("07:39"))

    assert cancel_reservation(driver, order).json()["code"] == "cancellation_window_closed"


def test_cancelled_reservation_reopens(factory, driver, reservation):
    cancel_reservation(driver, reservation)

    assert factory.create_driver().reserve(reservation).status_code == 200


def test_cancel_returns_404_for_another_drivers_reservation(factory, reservation):
    assert cancel_reservation(factory.create_driver(), reservation).status_code == 404


def test_driver_suspended_after_authentication_cannot_reserve(context, factory, operator, driver):
    order = factory.create_reservation()
    operator.post(f"/operator/drivers/{driver.id}/suspend")

    with pytest.raises(AccountSuspendedError), context.begin_transaction() as session:
        reserve_order(session, UUID(order["id"]), driver.id)
