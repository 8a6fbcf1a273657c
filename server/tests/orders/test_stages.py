from datetime import date, timedelta

import pytest

from tests.support.clock import START_TIME, format_local_time, format_time_from_now
from tests.support.concurrency import run_concurrently
from tests.support.ledger import list_ledger_amounts, list_ledger_entries


def test_completion_credits_the_net_payout(context, factory, driver):
    factory.create_trip(driver, "completed")

    assert list_ledger_amounts(context) == [7500]


def test_earning_is_available_24_hours_after_the_tap(context, factory, driver, clock):
    order = factory.create_trip(driver, "on_board")
    clock.shift(timedelta(hours=2))

    driver.send_stage(order, "completed", format_local_time("07:00"))

    assert list_ledger_entries(context)[0].available_at == START_TIME + timedelta(hours=25)


def test_concurrent_completions_credit_once(context, factory, driver):
    order = factory.create_trip(driver, "on_board")

    run_concurrently([lambda: driver.send_stage(order, "completed").raise_for_status()] * 8)

    assert list_ledger_amounts(context) == [7500]


@pytest.mark.parametrize("stage", ["en_route", "arrived", "on_board"])
def test_repeating_a_stage_changes_nothing(factory, driver, clock, stage):
    order = factory.create_trip(driver, "on_board")
    clock.shift(timedelta(minutes=5))

    assert driver.send_stage(order, stage).json() == order


def test_skipping_a_stage_returns_409(factory, driver):
    order = factory.create_trip(driver)

    assert driver.send_stage(order, "on_board").json()["code"] == "invalid_stage"


def test_arriving_before_the_trip_has_started_returns_409(factory, driver):
    order = factory.create_reservation(driver=driver)

    assert driver.send_stage(order, "arrived").json()["code"] == "invalid_stage"


@pytest.mark.parametrize(
    ("occurred_at", "expected_at"), [("05:00", "06:00"), ("06:10", "06:10"), ("09:00", "06:30")]
)
def test_occurred_at_is_clamped_between_the_previous_stage_and_receipt(
    factory, driver, clock, occurred_at, expected_at
):
    order = factory.create_trip(driver)
    clock.shift(timedelta(minutes=30))

    response = driver.send_stage(order, "arrived", format_local_time(occurred_at))

    assert response.json()["arrivedAt"] == format_local_time(expected_at)


def test_stage_returns_404_for_another_drivers_order(factory, driver):
    order = factory.create_trip(factory.create_driver())

    assert driver.send_stage(order, "arrived").status_code == 404


@pytest.mark.parametrize(("minutes_ahead", "expected_status"), [(181, 409), (180, 200)])
def test_trip_can_start_three_hours_before_pickup(factory, driver, minutes_ahead, expected_status):
    order = factory.create_reservation(format_time_from_now(minutes=minutes_ahead), driver=driver)

    assert driver.send_stage(order, "en_route").status_code == expected_status


def test_second_trip_cannot_start(factory, driver):
    factory.create_trip(driver)
    order = factory.create_reservation(format_time_from_now(hours=2), driver=driver)

    assert driver.send_stage(order, "en_route").json()["code"] == "trip_in_progress"


def test_expired_licence_blocks_starting_a_trip(factory, driver):
    order = factory.create_reservation(format_time_from_now(hours=2), driver=driver)
    driver.patch("/me", json={"licenceExpiry": "2027-03-01"})

    assert driver.send_stage(order, "en_route").json()["code"] == "licence_expired"


def test_expired_licence_does_not_block_a_trip_in_progress(factory, clock):
    driver = factory.create_driver(licence_expiry=date(2027, 3, 2))
    order = factory.create_trip(driver, "on_board")
    clock.shift(timedelta(days=1))

    assert driver.send_stage(order, "completed").status_code == 200
