import pytest

from tests.support.clock import format_local_time, format_time_from_now
from tests.support.concurrency import run_concurrently
from tests.support.factories import AIRPORT_STOP, CITY_STOP, build_order_payload
from tests.support.flights import build_arrival

INVALID_ORDERS = [
    ("airportCode", {"airportCode": "XXX"}),
    ("terminal", {"terminal": "T9"}),
    ("fareCents", {"fareCents": -1}),
    ("fareCents", {"fareCents": 80.5}),
    ("tollsCents", {"tollsCents": 10**30}),
    ("tollCents", {"tollCents": 600}),
    ("commissionRateBps", {"commissionRateBps": 10_001}),
    ("passengers", {"passengers": 0}),
    ("dropoff.lat", {"dropoff": {**CITY_STOP, "lat": 37.8}}),
    ("scheduledPickupAt", {"scheduledPickupAt": "2027-03-02T10:00:00"}),
    ("scheduledPickupAt", {"scheduledPickupAt": "2026-03-02T10:00:00+11:00"}),
    ("scheduledPickupAt", {"type": "reservation"}),
    ("notes", {"notes": "x" * 1001}),
    ("passengerFirstName", {"passengerFirstName": "a\x00b"}),
    ("passengerPhone", {"passengerPhone": "12"}),
    ("flight", {"direction": "to_airport", "flight": build_arrival()}),
    ("direction", {"pickup": CITY_STOP, "dropoff": AIRPORT_STOP}),
    ("direction", {"direction": "to_airport", "pickup": AIRPORT_STOP, "dropoff": CITY_STOP}),
    ("flight.number", {"flight": build_arrival(number="Qantas")}),
]


def post_order(operator, **overrides):
    return operator.post("/operator/orders", json=build_order_payload(**overrides))


@pytest.mark.parametrize(("expected_field", "overrides"), INVALID_ORDERS)
def test_invalid_order_returns_422_that_names_the_field(operator, expected_field, overrides):
    response = post_order(operator, **overrides)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, expected_field)


def test_invalid_orders_store_nothing(operator):
    for _, overrides in INVALID_ORDERS:
        post_order(operator, **overrides)

    assert operator.get_json("/operator/orders")["items"] == []


@pytest.mark.parametrize("terminal", ["T1", "t1", "1", " Terminal 1 "])
def test_airport_and_terminal_are_accepted_as_typed(factory, terminal):
    order = factory.create_order(airportCode=" mel", terminal=terminal)

    assert (order["airportCode"], order["terminal"]) == ("MEL", "T1")


def test_name_keeps_accents_and_apostrophes(factory):
    assert factory.create_order(passengerFirstName=" D'Zoë ")["passengerFirstName"] == "D'Zoë"


def test_repeated_booking_reference_returns_the_existing_order(factory, operator):
    order = factory.create_order(bookingReference="B-1")

    response = post_order(operator, bookingReference="B-1", fareCents=1)

    assert (response.status_code, response.json()) == (200, order)


def test_concurrent_bookings_with_one_reference_create_one_order(factory, operator):
    orders = run_concurrently([lambda: factory.create_order(bookingReference="B-1")] * 8)

    assert len({order["id"] for order in orders}) == 1


@pytest.mark.parametrize(("is_international", "expected_time"), [(False, "14:05"), (True, "14:25")])
def test_pickup_follows_the_arrival(factory, is_international, expected_time):
    order = factory.create_reservation(
        flight=build_arrival("13:45", isInternational=is_international)
    )

    assert order["scheduledPickupAt"] == format_local_time(expected_time)


@pytest.mark.parametrize(
    ("time_zone", "expected_time", "expected_abbreviation"),
    [
        ("Australia/Melbourne", "2028-01-15T11:00:00+11:00", "AEDT"),
        ("Australia/Adelaide", "2028-01-15T10:30:00+10:30", "ACDT"),
        ("Australia/Brisbane", "2028-01-15T10:00:00+10:00", "AEST"),
        ("Australia/Darwin", "2028-01-15T09:30:00+09:30", "ACST"),
        ("Australia/Perth", "2028-01-15T08:00:00+08:00", "AWST"),
    ],
)
def test_pickup_is_returned_in_the_airports_zone(
    factory, time_zone, expected_time, expected_abbreviation
):
    factory.create_airport("ZZZ", time_zone)

    order = factory.create_reservation("2028-01-15T00:00:00Z", airportCode="ZZZ")

    assert (order["scheduledPickupAt"], order["timeZoneAbbreviation"]) == (
        expected_time,
        expected_abbreviation,
    )


@pytest.mark.parametrize(
    ("arrival", "expected_pickup"),
    [
        ("2027-04-04T02:50:00+11:00", "2027-04-04T02:10:00+10:00"),
        ("2027-10-03T01:50:00+10:00", "2027-10-03T03:10:00+11:00"),
    ],
)
def test_pickup_is_20_real_minutes_later_across_a_daylight_saving_change(
    factory, arrival, expected_pickup
):
    order = factory.create_reservation(flight=build_arrival(scheduledArrival=arrival))

    assert order["scheduledPickupAt"] == expected_pickup


def test_order_list_pages_through_every_order_once(factory, operator):
    pickup_at = format_time_from_now(hours=5)
    expected_ids = {factory.create_reservation(pickup_at)["id"] for _ in range(3)}

    first_page = operator.get_json("/operator/orders", limit=2)
    second_page = operator.get_json("/operator/orders", cursor=first_page["nextCursor"])

    ids = [order["id"] for order in first_page["items"] + second_page["items"]]
    assert sorted(ids) == sorted(expected_ids)


@pytest.mark.parametrize("name", ["terminal", "notes", "scheduledPickupAt"])
def test_blank_optional_field_is_the_same_as_null(factory, name):
    blank_order, null_order = (factory.create_order(**{name: value}) for value in (" ", None))

    assert blank_order[name] == null_order[name]


@pytest.mark.parametrize("separator", ["\r\n", "\t", "\N{NO-BREAK SPACE}", "  "])
def test_pasted_address_becomes_one_line(factory, separator):
    order = factory.create_order(dropoff={**CITY_STOP, "address": f"Unit 2,{separator}1 Queen St"})

    assert order["dropoff"]["address"] == "Unit 2, 1 Queen St"


def test_type_and_direction_ignore_case_and_surrounding_spaces(factory):
    order = factory.create_order(type=" Immediate", direction="FROM_AIRPORT ")

    assert (order["type"], order["direction"]) == ("immediate", "from_airport")


def test_malformed_json_is_reported_on_the_body_with_its_offset(operator):
    headers = {"Content-Type": "application/json"}

    response = operator.post("/operator/orders", content='{"bags": 1 "notes"}', headers=headers)

    assert response.json()["message"] == "body: invalid JSON at character offset 11"
