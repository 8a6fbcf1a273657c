import pytest

from tests.support.clock import format_local_time
from tests.support.flights import build_arrival, send_update


@pytest.fixture(autouse=True)
def orders(factory, flight_feed, driver):
    """Pick-ups at 10:00 and 11:20, the first of which a delay has moved to 10:10."""
    first = factory.create_reservation(flight=build_arrival("09:40"), driver=driver)
    second = factory.create_reservation(format_local_time("11:20"), driver=driver)
    send_update(flight_feed, "09:40", estimatedArrival=format_local_time("09:50"))
    return first, second


def list_conflict_flags(driver):
    return [order["hasConflict"] for order in driver.get_json("/reservations/schedule")["items"]]


def test_delay_flags_both_reservations(driver):
    assert list_conflict_flags(driver) == [True, True]


def test_conflict_notifies_the_driver_once(flight_feed, driver):
    send_update(flight_feed, "09:40", estimatedArrival=format_local_time("09:52"))

    assert driver.list_notification_kinds() == ["conflict_found"]


def test_conflict_raises_one_alert(operator):
    assert operator.list_alert_kinds() == ["reservation_conflict"]


def test_conflict_clears_when_the_flight_recovers(flight_feed, driver):
    send_update(flight_feed, "09:40", estimatedArrival=format_local_time("09:40"))

    assert list_conflict_flags(driver) == [False, False]


def test_conflict_clears_when_the_operator_unassigns_one(operator, driver, orders):
    operator.post(f"/operator/orders/{orders[1]['id']}/unassign")

    assert list_conflict_flags(driver) == [False]


def test_releasing_a_hold_checks_the_overlap_again(operator, flight_feed, driver, orders):
    send_update(flight_feed, "09:40", status="diverted")
    flags_on_hold = list_conflict_flags(driver)

    operator.post(f"/operator/orders/{orders[0]['id']}/release-hold")

    assert (flags_on_hold, list_conflict_flags(driver)) == ([False, False], [True, True])
