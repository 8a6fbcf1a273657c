from datetime import datetime, timedelta

import pytest

from tests.support.clock import format_local_time
from tests.support.flights import build_arrival, send_update


def shift_arrival(flight_feed, shifts_minutes):
    arrival = datetime.fromisoformat(format_local_time("13:45"))
    for minutes in shifts_minutes:
        arrival += timedelta(minutes=minutes)
        send_update(flight_feed, estimatedArrival=arrival.isoformat())


def release_hold(operator, order):
    return operator.post(f"/operator/orders/{order['id']}/release-hold")


def test_delay_moves_the_pickup(flight_feed, driver, order):
    shift_arrival(flight_feed, [30])

    assert driver.get_order(order)["scheduledPickupAt"] == format_local_time("14:35")


def test_shift_event_has_the_previous_and_the_new_pickup(flight_feed, driver, order):
    shift_arrival(flight_feed, [30])

    [event] = driver.list_events()

    payload = event["payload"]
    assert (event["name"], payload["previousPickupAt"], payload["order"]["scheduledPickupAt"]) == (
        "flight_update",
        format_local_time("14:05"),
        format_local_time("14:35"),
    )


@pytest.mark.parametrize(
    ("shifts_minutes", "expected_count"),
    [([14], 0), ([15], 1), ([-15], 1), ([6, 6, 6], 1), ([10, -20], 1), ([10, -10, 10], 0)],
)
def test_shift_of_15_minutes_notifies(flight_feed, driver, order, shifts_minutes, expected_count):
    shift_arrival(flight_feed, shifts_minutes)

    assert driver.list_notification_kinds() == ["pickup_shifted"] * expected_count


def test_small_change_reaches_open_screens_silently(flight_feed, driver, order):
    send_update(flight_feed, gate="23")

    [event] = driver.list_events()

    assert (event["name"], event["payload"]["shouldNotify"]) == ("flight_update", False)


def test_departure_delay_does_not_move_the_pickup(factory, flight_feed, driver):
    departure = {"scheduledArrival": None, "scheduledDeparture": format_local_time("13:45")}
    order = factory.create_reservation(
        format_local_time("11:00"), direction="to_airport", flight=build_arrival(**departure)
    )

    send_update(flight_feed, **departure, estimatedDeparture=format_local_time("16:00"))

    updated = driver.get_order(order)
    assert (updated["scheduledPickupAt"], updated["flight"]["status"]) == (
        format_local_time("11:00"),
        "delayed",
    )


def test_terminal_change_notifies(flight_feed, driver, order):
    send_update(flight_feed, terminal="T2")

    assert driver.list_notification_kinds() == ["terminal_changed"]


def test_terminal_change_moves_the_pickup_point(flight_feed, driver, order):
    send_update(flight_feed, terminal="T2")

    assert driver.get_order(order)["pickup"]["lat"] == -37.672


def test_report_of_the_booked_terminal_does_not_notify(flight_feed, driver, order):
    send_update(flight_feed, terminal="1")

    assert driver.list_notification_kinds() == []


def test_unknown_terminal_raises_an_alert(operator, flight_feed, order):
    send_update(flight_feed, terminal="T9")

    assert operator.list_alert_kinds() == ["unknown_terminal"]


@pytest.mark.parametrize("status", ["cancelled", "diverted"])
def test_disruption_sends_order_hold(flight_feed, driver, order, status):
    send_update(flight_feed, status=status)

    [event] = driver.list_events()

    hold_reason = event["payload"]["order"]["holdReason"]
    assert (event["name"], hold_reason) == ("order_hold", f"flight_{status}")


@pytest.mark.parametrize(
    ("stage", "expected"),
    [
        ("en_route", ("assigned", "flight_diverted")),
        ("arrived", ("assigned", "flight_diverted")),
        ("on_board", ("on_board", None)),
    ],
)
def test_hold_frees_the_driver_until_boarding(factory, flight_feed, driver, stage, expected):
    order = factory.create_trip(driver, stage, flight=build_arrival("06:00"))

    send_update(flight_feed, "06:00", status="diverted")

    updated = driver.get_order(order)
    assert (updated["status"], updated["holdReason"]) == expected


def test_held_order_cannot_be_started(factory, flight_feed, driver):
    order = factory.create_reservation(flight=build_arrival("07:00"), driver=driver)
    send_update(flight_feed, "07:00", status="cancelled")

    assert driver.send_stage(order, "en_route").json()["code"] == "order_on_hold"


def test_held_order_cannot_be_reserved(factory, flight_feed, driver):
    order = factory.create_reservation(flight=build_arrival())
    send_update(flight_feed, status="cancelled")

    assert driver.reserve(order).json()["code"] == "order_on_hold"


def test_order_booked_on_a_cancelled_flight_is_not_offered(factory, operator, flight_feed, driver):
    driver.go_online()
    send_update(flight_feed, status="cancelled")

    factory.create_order(flight=build_arrival())

    assert driver.get_offer() is None


def test_hold_outlasts_the_flights_recovery(flight_feed, driver, order):
    send_update(flight_feed, status="diverted")

    send_update(flight_feed, status="scheduled")

    assert driver.get_order(order)["holdReason"] == "flight_diverted"


def test_release_notifies_the_driver(operator, flight_feed, driver, order, clock):
    send_update(flight_feed, status="diverted")
    clock.shift(timedelta(minutes=1))

    release_hold(operator, order)

    assert driver.list_notification_kinds() == ["hold_released", "held"]


def test_repeated_disruption_does_not_undo_the_release(operator, flight_feed, driver, order):
    send_update(flight_feed, status="diverted")
    release_hold(operator, order)

    send_update(flight_feed, status="diverted", gate="23")

    assert driver.get_order(order)["holdReason"] is None


def test_silent_update_supersedes_the_previous_one(flight_feed, driver, order):
    for gate in ("21", "22", "23"):
        send_update(flight_feed, gate=gate)

    gates = [event["payload"]["order"]["flight"]["gate"] for event in driver.list_events()]

    assert gates == ["23"]


def test_silent_update_does_not_supersede_a_notification(flight_feed, driver, order):
    shift_arrival(flight_feed, [30, 1])

    kinds = {event["payload"]["kind"] for event in driver.list_events()}

    assert kinds == {"pickup_shifted", "flight_changed"}


def test_booking_that_moves_another_order_raises_an_alert(factory, operator, order):
    factory.create_reservation(flight=build_arrival("03:45"))

    assert operator.list_alert_kinds() == ["flight_schedule_mismatch"]


def test_correcting_the_only_booking_of_a_flight_raises_no_alert(operator, order):
    operator.patch(f"/operator/orders/{order['id']}", json={"flight": build_arrival("15:45")})

    assert operator.list_alert_kinds() == []
