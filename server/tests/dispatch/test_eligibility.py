from datetime import date, timedelta

import pytest

from landside.dispatch.tasks import dispatch_open_orders
from tests.support.clock import format_time_from_now
from tests.support.geometry import get_position_from_airport


def test_online_driver_near_the_pickup_gets_an_offer(factory, driver):
    driver.go_online()

    order = factory.create_order()

    assert driver.get_offer()["orderId"] == order["id"]


def test_offline_driver_gets_no_offer(factory, driver):
    driver.report_location()

    factory.create_order()

    assert driver.get_offer() is None


@pytest.mark.parametrize(("distance_km", "is_offered"), [(24.9, True), (25.1, False)])
def test_offer_radius_is_25_km(factory, driver, distance_km, is_offered):
    driver.go_online(get_position_from_airport(distance_km))

    factory.create_order()

    assert (driver.get_offer() is not None) == is_offered


@pytest.mark.parametrize(("passengers", "is_offered"), [(4, True), (5, False)])
def test_vehicle_must_seat_the_passengers(factory, driver, passengers, is_offered):
    driver.go_online()

    factory.create_order(passengers=passengers)

    assert (driver.get_offer() is not None) == is_offered


@pytest.mark.parametrize(("age_seconds", "is_offered"), [(119, True), (120, False)])
def test_position_must_be_under_two_minutes_old(factory, driver, clock, age_seconds, is_offered):
    driver.go_online()
    clock.shift(timedelta(seconds=age_seconds))

    factory.create_order()

    assert (driver.get_offer() is not None) == is_offered


def test_driver_parked_for_45_minutes_gets_an_offer(factory, driver, clock):
    driver.go_online()
    for _ in range(45):
        clock.shift(timedelta(minutes=1))
        driver.report_location()

    factory.create_order()

    assert driver.get_offer() is not None


def test_driver_on_a_trip_gets_no_offer(factory, driver, clock):
    factory.create_trip(driver, "on_board")
    clock.shift(timedelta(hours=3))
    driver.go_online()

    factory.create_order()

    assert driver.get_offer() is None


def test_driver_with_a_pending_offer_gets_no_second_offer(factory, driver):
    driver.go_online()
    factory.create_order()

    assert factory.create_order()["status"] == "open"


@pytest.mark.parametrize(("minutes_ahead", "is_offered"), [(74, False), (75, True)])
def test_offer_must_not_overlap_a_reservation(factory, driver, minutes_ahead, is_offered):
    factory.create_reservation(format_time_from_now(minutes=minutes_ahead), driver=driver)
    driver.go_online()

    factory.create_order(estimatedTripMinutes=45)

    assert (driver.get_offer() is not None) == is_offered


def test_driver_whose_licence_expires_while_online_gets_no_offer(factory, clock):
    driver = factory.create_driver(licence_expiry=date(2027, 3, 2)).go_online()
    clock.shift(timedelta(days=1))
    driver.report_location()

    assert factory.create_order()["status"] == "open"


def test_suspended_driver_gets_no_offer(factory, operator, driver):
    driver.go_online()
    operator.post(f"/operator/drivers/{driver.id}/suspend")

    assert factory.create_order()["status"] == "open"


def test_driver_who_goes_online_later_gets_the_open_order(context, factory, driver, clock):
    order = factory.create_order()
    clock.shift(timedelta(minutes=10))
    driver.go_online()

    dispatch_open_orders(context)

    assert driver.get_offer()["orderId"] == order["id"]


@pytest.mark.parametrize(("minutes_ahead", "is_offered"), [(61, False), (60, True)])
def test_unreserved_order_enters_dispatch_60_minutes_before_pickup(
    context, factory, driver, minutes_ahead, is_offered
):
    factory.create_reservation(format_time_from_now(minutes=minutes_ahead))
    driver.go_online()

    dispatch_open_orders(context)

    assert (driver.get_offer() is not None) == is_offered
