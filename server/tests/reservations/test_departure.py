from datetime import timedelta

import pytest

from landside.reservations.tasks import alert_unstarted_reservations
from tests.support.clock import format_local_time
from tests.support.geometry import get_position_from_airport

# 26 km by the straight-line estimate, which takes 31 minutes.
HOME = get_position_from_airport(20)


@pytest.fixture(autouse=True)
def reservation(factory, driver):
    return factory.create_reservation(format_local_time("10:00"), driver=driver)


def get_departure(driver, **position):
    [order] = driver.get_json("/reservations/schedule", **position)["items"]
    return order["recommendedDepartureAt"]


def test_departure_allows_the_drive_and_ten_minutes(driver):
    assert get_departure(driver, **HOME) == format_local_time("09:19")


def test_departure_assumes_a_60_minute_drive_without_a_position(driver):
    assert get_departure(driver) == format_local_time("08:50")


@pytest.mark.parametrize(("age_minutes", "expected_time"), [(29, "09:19"), (30, "08:50")])
def test_departure_uses_a_position_under_30_minutes_old(driver, clock, age_minutes, expected_time):
    driver.report_location(HOME)
    clock.shift(timedelta(minutes=age_minutes))

    assert get_departure(driver) == format_local_time(expected_time)


@pytest.mark.parametrize(
    ("minutes", "expected_kinds"), [(170, []), (171, ["reservation_not_started"])]
)
def test_reservation_not_started_by_its_departure_time_raises_one_alert(
    context, operator, clock, minutes, expected_kinds
):
    clock.shift(timedelta(minutes=minutes))

    alert_unstarted_reservations(context)
    alert_unstarted_reservations(context)

    assert operator.list_alert_kinds() == expected_kinds
