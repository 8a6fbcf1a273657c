from datetime import timedelta

import pytest

from landside.flights.schemas import normalize_flight_number
from tests.support.clock import format_local_time, format_time_from_now
from tests.support.flights import build_arrival, build_update, send_update, send_updates

DELAYED_ARRIVAL = format_local_time("14:15")


def get_flight(driver, order):
    return driver.get_order(order)["flight"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("QF 001", "QF1"), ("qf1", "QF1"), ("QF-10", "QF10"), ("3K 0100", "3K100"), ("ZL3A", "ZL3A")],
)
def test_flight_number_is_normalised(text, expected):
    assert normalize_flight_number(text) == expected


def test_update_matches_a_differently_written_number(flight_feed, driver, order):
    send_update(flight_feed, number="qf 0437", airportCode="mel", gate="23")

    assert get_flight(driver, order)["gate"] == "23"


def test_update_matches_by_the_airports_local_date(factory, flight_feed, driver):
    order = factory.create_reservation(flight=build_arrival("09:00"), driver=driver)

    send_update(flight_feed, scheduledArrival="2027-03-01T22:00:00Z", gate="23")

    assert get_flight(driver, order)["gate"] == "23"


@pytest.mark.parametrize(
    "fields",
    [
        {"scheduledArrival": format_local_time("13:45", "2027-03-03")},
        {"airportCode": "AVV"},
        {"scheduledArrival": None, "scheduledDeparture": format_local_time("13:45")},
    ],
)
def test_update_for_another_day_airport_or_movement_is_another_flight(
    factory, flight_feed, driver, order, fields
):
    factory.create_airport("AVV", "Australia/Melbourne")

    result = send_update(flight_feed, gate="23", **fields)

    assert (result["outcome"], get_flight(driver, order)["gate"]) == ("applied", None)


def test_flight_delayed_past_midnight_stays_the_same_flight(flight_feed, driver, order):
    send_update(flight_feed, estimatedArrival=format_local_time("00:30", "2027-03-03"))

    assert driver.get_order(order)["scheduledPickupAt"] == format_local_time("00:50", "2027-03-03")


def test_update_that_precedes_the_booking_is_kept(factory, operator, flight_feed):
    send_update(flight_feed, estimatedArrival=DELAYED_ARRIVAL, terminal="T2")

    order = factory.create_reservation(flight=build_arrival())

    assert (order["scheduledPickupAt"], order["terminal"]) == (format_local_time("14:35"), "T2")


@pytest.mark.parametrize(
    ("time_of_day", "expected_status"),
    [("13:59", "scheduled"), ("14:00", "delayed"), ("13:31", "scheduled"), ("13:30", "early")],
)
def test_status_is_derived_at_15_minutes(flight_feed, driver, order, time_of_day, expected_status):
    send_update(flight_feed, estimatedArrival=format_local_time(time_of_day))

    assert get_flight(driver, order)["status"] == expected_status


def test_omitted_and_null_fields_are_unchanged(flight_feed, driver, order):
    send_update(flight_feed, gate="23", origin="Sydney")

    send_update(flight_feed, gate=None)

    flight = get_flight(driver, order)
    assert (flight["gate"], flight["origin"]) == ("23", "Sydney")


def test_older_update_changes_nothing(flight_feed, driver, order):
    send_update(flight_feed, gate="23")

    result = send_update(flight_feed, gate="9", observedAt=format_time_from_now(seconds=-1))

    assert (result["outcome"], get_flight(driver, order)["gate"]) == ("ignored", "23")


def test_duplicate_update_records_no_second_event(flight_feed, driver, order):
    update = build_update(estimatedArrival=DELAYED_ARRIVAL)

    results = send_updates(flight_feed, update, update)

    assert (results[1]["outcome"], len(driver.list_events())) == ("ignored", 1)


@pytest.mark.parametrize(("seconds", "expected_outcome"), [(300, "applied"), (301, "rejected")])
def test_observation_may_be_five_minutes_ahead(operator, flight_feed, seconds, expected_outcome):
    result = send_update(flight_feed, observedAt=format_time_from_now(seconds=seconds))

    assert result["outcome"] == expected_outcome


@pytest.mark.parametrize(
    "fields", [{"estimatedArrival": DELAYED_ARRIVAL, "status": "delayed"}, {"status": "cancelled"}]
)
def test_later_update_never_undoes_a_landing(flight_feed, driver, order, clock, fields):
    clock.shift(timedelta(hours=8))
    send_update(flight_feed, actualArrival=format_local_time("13:50"))

    send_update(flight_feed, **fields)

    flight = get_flight(driver, order)
    assert (flight["status"], flight["expectedAt"]) == ("landed", format_local_time("13:50"))


def test_each_invalid_update_gets_its_own_reason(operator, flight_feed):
    results = send_updates(
        flight_feed,
        build_update(airportCode="XXX"),
        build_update(estimatedArrival="2027-03-02T14:15:00"),
        build_update(estimatedDeparture=DELAYED_ARRIVAL),
        build_update(status="landed"),
        build_update(actualArrival=DELAYED_ARRIVAL),
        "not an object",
    )

    assert [result["fields"][0]["code"] for result in results] == [
        "unknown_airport",
        "timezone_aware",
        "wrong_flight_direction",
        "missing",
        "time_in_future",
        "model_type",
    ]


def test_valid_update_applies_beside_an_invalid_one(flight_feed, driver, order):
    send_updates(flight_feed, build_update(number="?"), build_update(gate="23"))

    assert get_flight(driver, order)["gate"] == "23"


def test_batch_over_1000_is_refused(flight_feed):
    response = flight_feed.post("/flight-feed/updates", json={"updates": [build_update()] * 1001})

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "updates")


@pytest.mark.parametrize(
    ("name", "timestamp"),
    [
        ("actualArrival", format_local_time("13:50", "2027-03-01")),
        ("estimatedArrival", format_local_time("01:44")),
        ("estimatedArrival", format_local_time("13:46", "2027-03-04")),
    ],
)
def test_time_far_from_the_schedule_is_rejected(operator, flight_feed, name, timestamp):
    [error] = send_update(flight_feed, **{name: timestamp})["fields"]

    assert (error["field"], error["code"]) == (name, "far_from_schedule")


@pytest.mark.parametrize(
    "timestamp", [format_local_time("01:45"), format_local_time("13:45", "2027-03-04")]
)
def test_estimate_may_be_12_hours_early_or_48_hours_late(operator, flight_feed, timestamp):
    assert send_update(flight_feed, estimatedArrival=timestamp)["outcome"] == "applied"


@pytest.mark.parametrize("name", ["gate", "terminal", "callsign", "origin", "actualArrival"])
def test_blank_field_does_not_lose_a_cancellation(flight_feed, driver, order, name):
    send_update(flight_feed, status="cancelled", **{name: " "})

    assert get_flight(driver, order)["status"] == "cancelled"


@pytest.mark.parametrize("status", ["Cancelled", " CANCELLED ", "canceled"])
def test_status_is_accepted_as_sources_write_it(flight_feed, driver, order, status):
    send_update(flight_feed, status=status)

    assert get_flight(driver, order)["status"] == "cancelled"


def test_gate_and_terminal_may_be_numbers(flight_feed, driver, order):
    send_update(flight_feed, gate=23, terminal=2)

    flight = get_flight(driver, order)

    assert (flight["gate"], flight["terminal"]) == ("23", "T2")
