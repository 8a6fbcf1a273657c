from datetime import timedelta

import pytest

from tests.support.clock import format_local_time
from tests.support.flights import build_arrival, send_update
from tests.support.queries import count_queries


def list_open_orders(driver, **params):
    return driver.get_json("/reservations", **params)["items"]


def list_open_ids(driver, **params):
    return [order["id"] for order in list_open_orders(driver, **params)]


def test_list_is_sorted_by_pickup_time(factory, driver):
    later = factory.create_reservation(format_local_time("15:00"))
    earlier = factory.create_reservation(format_local_time("09:00"))

    assert list_open_ids(driver) == [earlier["id"], later["id"]]


def test_next_page_continues_after_the_cursor(factory, driver):
    orders = [factory.create_reservation(format_local_time(f"1{hour}:00")) for hour in range(3)]
    cursor = driver.get_json("/reservations", limit=2)["nextCursor"]

    assert list_open_ids(driver, cursor=cursor) == [orders[2]["id"]]


def test_list_omits_orders_that_the_vehicle_cannot_seat(factory, driver):
    factory.create_reservation(passengers=5)

    assert list_open_orders(driver) == []


def test_list_omits_reserved_orders(factory, driver):
    factory.create_reservation(driver=factory.create_driver())

    assert list_open_orders(driver) == []


def test_list_omits_held_orders(factory, flight_feed, driver):
    factory.create_reservation(flight=build_arrival())
    send_update(flight_feed, status="cancelled")

    assert list_open_orders(driver) == []


def test_list_omits_past_pickups(factory, driver, clock):
    factory.create_reservation(format_local_time("09:00"))
    clock.shift(timedelta(hours=3))

    assert list_open_orders(driver) == []


def test_rows_hold_no_passenger_name_or_notes(factory, driver):
    factory.create_reservation(notes="Private note")

    assert {"passengerFirstName", "notes"} & list_open_orders(driver)[0].keys() == set()


def test_airport_filter_accepts_lower_case(factory, driver):
    factory.create_airport("AVV", "Australia/Melbourne")
    factory.create_reservation()
    order = factory.create_reservation(airportCode="AVV")

    assert list_open_ids(driver, airport="avv") == [order["id"]]


@pytest.mark.parametrize(
    ("day", "expected_airports"), [("2027-03-03", ["PER"]), ("2027-03-04", ["MEL"])]
)
def test_date_filter_uses_each_airports_day(factory, driver, day, expected_airports):
    factory.create_airport("PER", "Australia/Perth")
    for airport_code in ("MEL", "PER"):
        factory.create_reservation("2027-03-03T14:00:00Z", airportCode=airport_code)

    assert [
        order["airportCode"] for order in list_open_orders(driver, date=day)
    ] == expected_airports


def test_date_filter_covers_all_25_hours_when_the_clocks_go_back(factory, driver):
    factory.create_reservation("2027-04-04T00:00:00+11:00")
    factory.create_reservation("2027-04-04T23:59:00+10:00")
    factory.create_reservation("2027-04-05T00:00:00+10:00")

    assert len(list_open_orders(driver, date="2027-04-04")) == 2


def test_query_count_does_not_grow_with_the_rows(context, factory, driver):
    factory.create_reservation(flight=build_arrival())
    expected_count = count_queries(context, lambda: list_open_orders(driver))
    for number in range(1, 6):
        factory.create_reservation(flight=build_arrival(number=f"VA{number}"))

    assert count_queries(context, lambda: list_open_orders(driver)) == expected_count


@pytest.mark.parametrize(
    ("time_of_day", "expected_dropoff_at"),
    [
        ("11:14", None),
        ("11:15", format_local_time("10:45")),
        ("12:45", format_local_time("10:45")),
        ("12:46", None),
    ],
)
def test_return_trip_fits_within_two_hours_of_an_airport_dropoff(
    factory, driver, time_of_day, expected_dropoff_at
):
    factory.create_reservation(format_local_time("10:00"), direction="to_airport", driver=driver)
    factory.create_reservation(format_local_time(time_of_day))

    assert list_open_orders(driver)[0]["fitsAfterDropoffAt"] == expected_dropoff_at


def test_pickup_at_another_airport_is_not_a_return_trip(factory, driver):
    factory.create_airport("AVV", "Australia/Melbourne")
    factory.create_reservation(format_local_time("10:00"), direction="to_airport", driver=driver)
    factory.create_reservation(format_local_time("11:30"), airportCode="AVV")

    assert list_open_orders(driver)[0]["fitsAfterDropoffAt"] is None
