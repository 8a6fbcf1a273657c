"""The order is held, cancelled or reassigned while the driver's phone is offline."""

from datetime import timedelta

import pytest

from tests.support.clock import format_local_time
from tests.support.flights import build_arrival, send_update


@pytest.fixture(params=["held", "cancelled", "reassigned"])
def reason(request):
    return request.param


@pytest.fixture
def order(factory, operator, flight_feed, driver, clock, reason):
    order = factory.create_trip(driver, flight=build_arrival("06:00"))
    if reason == "held":
        send_update(flight_feed, "06:00", status="diverted")
    elif reason == "cancelled":
        operator.post(f"/operator/orders/{order['id']}/cancel")
    else:
        operator.post(f"/operator/orders/{order['id']}/unassign")
        factory.create_driver().reserve(order)
    clock.shift(timedelta(hours=1))
    return order


def replay_trip(driver, order):
    tap_times = {"arrived": "06:10", "on_board": "06:20", "completed": "06:50"}
    return [
        driver.send_stage(order, stage, format_local_time(time_of_day)).json()
        for stage, time_of_day in tap_times.items()
    ]


def test_each_stage_returns_the_reason_and_whether_pay_needs_settling(driver, order, reason):
    bodies = replay_trip(driver, order)

    assert [(body["code"], body["reason"], body["needsSettlement"]) for body in bodies] == [
        ("trip_interrupted", reason, False),
        ("trip_interrupted", reason, True),
        ("trip_interrupted", reason, True),
    ]


def test_stages_are_stored_with_their_tap_times(operator, driver, order):
    replay_trip(driver, order)

    [trip] = operator.get_order(order)["interruptedTrips"]

    assert (trip["onBoardAt"], trip["completedAt"]) == (
        "2027-03-01T19:20:00Z",
        "2027-03-01T19:50:00Z",
    )


def test_boarding_raises_one_settlement_alert(operator, driver, order):
    replay_trip(driver, order)
    replay_trip(driver, order)

    assert operator.list_alert_kinds().count("trip_needs_settlement") == 1


def test_stages_leave_the_order_unchanged(operator, driver, order):
    expected_status = operator.get_order(order)["status"]

    replay_trip(driver, order)

    assert operator.get_order(order)["status"] == expected_status
