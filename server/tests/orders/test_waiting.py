from datetime import timedelta

import pytest

from landside.orders.tasks import alert_unusual_waiting
from tests.support.clock import format_local_time
from tests.support.flights import build_arrival, send_update
from tests.support.ledger import list_ledger_amounts


@pytest.fixture
def order(factory, flight_feed, driver):
    """A trip whose driver arrived, and whose flight landed, at the start time of 06:00."""
    order = factory.create_trip(driver, "arrived", flight=build_arrival("06:00"))
    send_update(flight_feed, "06:00", actualArrival=format_local_time("06:00"))
    return order


def report_no_show(driver, order):
    return driver.post(f"/orders/{order['id']}/no-show")


@pytest.mark.parametrize(("minutes", "expected_cents"), [(60, 0), (60.9, 0), (61, 50), (68, 400)])
def test_waiting_counts_whole_minutes_from_an_hour_after_landing(
    driver, order, clock, minutes, expected_cents
):
    clock.shift(timedelta(minutes=minutes))

    assert driver.get_order(order)["fare"]["waitingCents"] == expected_cents


def test_waiting_is_paid_until_the_boarding_tap(context, driver, order, clock):
    clock.shift(timedelta(hours=2))

    driver.send_stage(order, "on_board", format_local_time("07:10"))
    driver.send_stage(order, "completed")

    assert list_ledger_amounts(context) == [7500 + 500]


def test_landing_reported_after_boarding_is_still_paid(
    context, factory, flight_feed, driver, clock
):
    order = factory.create_trip(driver, "arrived", flight=build_arrival("06:00"))
    clock.shift(timedelta(minutes=70))
    driver.send_stage(order, "on_board")
    send_update(flight_feed, "06:00", actualArrival=format_local_time("06:00"))

    driver.send_stage(order, "completed")

    assert list_ledger_amounts(context) == [7500 + 500]


def test_completed_breakdown_ignores_a_corrected_landing(flight_feed, driver, order, clock):
    clock.shift(timedelta(minutes=70))
    driver.send_stage(order, "on_board")
    driver.send_stage(order, "completed")

    send_update(flight_feed, "06:00", actualArrival=format_local_time("06:30"))

    assert driver.get_order(order)["fare"]["waitingCents"] == 500


def test_time_on_hold_is_not_paid(factory, operator, flight_feed, driver, clock):
    order = factory.create_trip(driver, flight=build_arrival("06:00"))
    send_update(flight_feed, "06:00", status="diverted")
    clock.shift(timedelta(hours=2))
    send_update(flight_feed, "06:00", actualArrival=format_local_time("06:10"))
    operator.post(f"/operator/orders/{order['id']}/release-hold")

    clock.shift(timedelta(minutes=3))

    assert driver.get_order(order)["fare"]["waitingCents"] == 150


def test_arriving_after_waiting_began_raises_an_alert(factory, operator, flight_feed, driver):
    send_update(flight_feed, "04:30", actualArrival=format_local_time("04:30"))

    factory.create_trip(driver, "arrived", flight=build_arrival("04:30"))

    assert operator.list_alert_kinds() == ["late_arrival"]


@pytest.mark.parametrize(("minutes", "expected_kinds"), [(180, []), (181, ["long_wait"])])
def test_waiting_past_120_minutes_raises_an_alert(
    context, operator, order, clock, minutes, expected_kinds
):
    clock.shift(timedelta(minutes=minutes))

    alert_unusual_waiting(context)

    assert operator.list_alert_kinds() == expected_kinds


@pytest.mark.parametrize(("minutes", "expected_status"), [(89, 409), (90, 200)])
def test_no_show_waits_90_minutes_after_landing(driver, order, clock, minutes, expected_status):
    clock.shift(timedelta(minutes=minutes))

    assert report_no_show(driver, order).status_code == expected_status


@pytest.mark.parametrize(("minutes", "expected_status"), [(24, 409), (25, 200)])
def test_no_show_waits_15_minutes_after_the_pickup_time(
    factory, driver, clock, minutes, expected_status
):
    order = factory.create_trip(driver, "arrived", direction="to_airport")
    clock.shift(timedelta(minutes=minutes))

    assert report_no_show(driver, order).status_code == expected_status


def test_no_show_waits_15_minutes_after_a_late_arrival(factory, driver, clock):
    order = factory.create_trip(driver, direction="to_airport")
    clock.shift(timedelta(minutes=30))

    response = driver.send_stage(order, "arrived")

    assert response.json()["noShowAvailableAt"] == format_local_time("06:45")


def test_no_show_breakdown_has_the_fee_and_waiting_in_place_of_the_fare(driver, order, clock):
    clock.shift(timedelta(minutes=90))

    fare = report_no_show(driver, order).json()["fare"]

    assert {name: cents for name, cents in fare.items() if name.endswith("Cents") and cents} == {
        "cancellationFeeCents": 2500,
        "waitingCents": 1500,
        "netCents": 4000,
    }


def test_repeated_no_show_pays_once(context, driver, order, clock):
    clock.shift(timedelta(minutes=90))

    report_no_show(driver, order)
    report_no_show(driver, order).raise_for_status()

    assert list_ledger_amounts(context) == [4000]


@pytest.mark.parametrize(
    ("boarding_minutes", "expected_kinds"), [(60, []), (61, ["trip_needs_settlement"])]
)
def test_landing_reported_after_completion_raises_an_alert_for_unpaid_waiting(
    factory, operator, flight_feed, driver, clock, boarding_minutes, expected_kinds
):
    order = factory.create_trip(driver, "arrived", flight=build_arrival("06:00"))
    clock.shift(timedelta(minutes=boarding_minutes))
    driver.send_stage(order, "on_board")
    driver.send_stage(order, "completed")
    clock.shift(timedelta(hours=1))

    send_update(flight_feed, "06:00", actualArrival=format_local_time("06:00"))

    assert operator.list_alert_kinds() == expected_kinds


def test_landing_reported_after_an_early_no_show_raises_no_alert(
    factory, operator, flight_feed, driver, clock
):
    order = factory.create_trip(driver, "arrived", flight=build_arrival("06:00"))
    clock.shift(timedelta(minutes=35))
    report_no_show(driver, order).raise_for_status()
    clock.shift(timedelta(hours=1))

    send_update(flight_feed, "06:00", actualArrival=format_local_time("06:00"))

    assert operator.list_alert_kinds() == []
