import pytest

from tests.support.clock import format_local_time
from tests.support.factories import AIRPORT_STOP, CITY_STOP
from tests.support.flights import build_arrival
from tests.support.ledger import list_ledger_amounts


@pytest.fixture
def reservation(factory, driver):
    return factory.create_reservation(format_local_time("10:00"), driver=driver)


def post_action(operator, order, action):
    return operator.post(f"/operator/orders/{order['id']}/{action}")


def edit_order(operator, order, **changes):
    return operator.patch(f"/operator/orders/{order['id']}", json=changes)


@pytest.mark.parametrize(
    ("action", "expected_kind"), [("cancel", "cancelled"), ("unassign", "unassigned")]
)
def test_driver_is_told_once(operator, driver, reservation, action, expected_kind):
    post_action(operator, reservation, action)
    post_action(operator, reservation, action).raise_for_status()

    assert driver.list_notification_kinds() == [expected_kind]


def test_cancelling_before_the_trip_starts_pays_nothing(context, operator, reservation):
    post_action(operator, reservation, "cancel")

    assert list_ledger_amounts(context) == []


def test_cancelling_once_en_route_pays_the_fee(context, factory, operator, driver):
    post_action(operator, factory.create_trip(driver), "cancel")

    assert list_ledger_amounts(context) == [2500]


def test_completed_order_cannot_be_cancelled(factory, operator, driver):
    order = factory.create_trip(driver, "completed")

    assert post_action(operator, order, "cancel").status_code == 409


def test_order_cannot_be_unassigned_after_boarding(factory, operator, driver):
    order = factory.create_trip(driver, "on_board")

    assert post_action(operator, order, "unassign").status_code == 409


def test_edit_changes_only_the_given_fields(operator, reservation):
    order = edit_order(operator, reservation, notes="Child seat").json()

    assert (order["notes"], order["bags"]) == ("Child seat", 3)


def test_edit_notifies_the_driver(operator, driver, reservation):
    edit_order(operator, reservation, scheduledPickupAt=format_local_time("11:00"))

    assert driver.list_notification_kinds() == ["edited"]


def test_edit_refuses_null_for_a_required_field(operator, reservation):
    assert edit_order(operator, reservation, bags=None).json()["fields"][0]["field"] == "bags"


def test_price_can_change_until_the_order_is_assigned(factory, operator):
    response = edit_order(operator, factory.create_reservation(), fareCents=9000)

    assert response.json()["fare"]["netCents"] == 8300


def test_price_cannot_change_once_the_order_is_assigned(operator, reservation):
    assert edit_order(operator, reservation, fareCents=9000).json()["code"] == "price_locked"


def test_passengers_cannot_exceed_the_drivers_seats(operator, reservation):
    assert edit_order(operator, reservation, passengers=5).json()["code"] == "not_enough_seats"


def test_editing_a_stop_recalculates_the_distance(operator, reservation):
    response = edit_order(operator, reservation, dropoff={**CITY_STOP, "lat": -38.0})

    assert response.json()["distanceKm"] > reservation["distanceKm"] + 10


def test_editing_the_terminal_moves_the_pickup(operator, reservation):
    assert edit_order(operator, reservation, terminal="2").json()["pickup"]["lat"] == -37.672


def test_editing_the_flight_moves_the_pickup_time(operator, reservation):
    response = edit_order(operator, reservation, flight=build_arrival("15:00"))

    assert response.json()["scheduledPickupAt"] == format_local_time("15:20")


def test_pickup_time_of_an_arriving_flight_cannot_be_edited(factory, operator):
    order = factory.create_reservation(flight=build_arrival())

    response = edit_order(operator, order, scheduledPickupAt=format_local_time("11:00"))

    assert response.json()["fields"][0]["code"] == "derived_from_flight"


def test_cancellation_is_audited(operator, reservation):
    post_action(operator, reservation, "cancel")

    records = operator.get_json("/operator/audit-records", subjectId=reservation["id"])["items"]

    assert {record["action"] for record in records} == {"create_order", "cancel_order"}


def test_cancelling_after_boarding_raises_a_settlement_alert(factory, operator, driver):
    post_action(operator, factory.create_trip(driver, "on_board"), "cancel")

    assert operator.list_alert_kinds() == ["trip_needs_settlement"]


def test_repeated_edit_notifies_the_driver_once(operator, driver, reservation):
    for _ in range(2):
        edit_order(operator, reservation, notes="Child seat").raise_for_status()

    assert driver.list_notification_kinds() == ["edited"]


def test_correcting_the_flights_time_notifies_the_driver_once(factory, operator, driver):
    order = factory.create_reservation(flight=build_arrival(), driver=driver)

    edit_order(operator, order, flight=build_arrival("15:00"))

    assert driver.list_notification_kinds() == ["pickup_shifted"]


def test_resending_an_unchanged_stop_keeps_the_trip_time(operator, reservation):
    response = edit_order(operator, reservation, dropoff=CITY_STOP)

    assert response.json()["estimatedTripMinutes"] == 45


def test_edit_refuses_swapped_stops(operator, reservation):
    response = edit_order(operator, reservation, pickup=CITY_STOP, dropoff=AIRPORT_STOP)

    assert response.json().get("code") == "validation_error"
