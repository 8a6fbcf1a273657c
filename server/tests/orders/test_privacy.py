import pytest

from tests.support.factories import CITY_STOP


def resolve_pin(operator, order):
    pin = order["passengerDialString"].rpartition(",")[2].removesuffix("#")
    return operator.post("/operator/relay/resolve", json={"pin": pin})


@pytest.mark.parametrize(
    ("direction", "stop_name"), [("from_airport", "dropoff"), ("to_airport", "pickup")]
)
def test_open_order_hides_the_passengers_address(factory, driver, direction, stop_name):
    order = factory.create_reservation(direction=direction)

    stop = driver.get_order(order)[stop_name]

    assert stop == {"address": None, "suburb": "Melbourne", "lat": -37.81, "lng": 144.97}


def test_own_order_shows_the_passengers_address(factory, driver):
    assert factory.create_reservation(driver=driver)["dropoff"] == CITY_STOP


def test_own_order_holds_no_passenger_phone_number(factory, driver):
    order = factory.create_trip(driver)

    assert "570157" not in driver.get(f"/orders/{order['id']}").text.replace(" ", "")


def test_another_drivers_order_returns_404(factory, driver):
    order = factory.create_reservation(driver=factory.create_driver())

    assert driver.get(f"/orders/{order['id']}").status_code == 404


def test_immediate_order_that_was_not_offered_returns_404(factory, driver):
    assert driver.get(f"/orders/{factory.create_order()['id']}").status_code == 404


def test_relay_pin_resolves_to_the_passengers_number(factory, operator, driver):
    order = factory.create_reservation(driver=driver)

    assert resolve_pin(operator, order).json()["passengerPhone"] == "+61491570157"


def test_relay_pin_stops_resolving_after_completion(factory, operator, driver):
    order = factory.create_trip(driver, "on_board")

    driver.send_stage(order, "completed")

    assert resolve_pin(operator, order).status_code == 404


def test_relay_pin_stops_resolving_after_the_driver_cancels(factory, operator, driver):
    order = factory.create_reservation(driver=driver)

    driver.delete(f"/reservations/{order['id']}")

    assert resolve_pin(operator, order).status_code == 404


@pytest.mark.parametrize("setting_overrides", [{"relay_phone": None}])
def test_order_has_no_dial_string_without_a_relay(factory, driver):
    assert factory.create_trip(driver)["passengerDialString"] is None
