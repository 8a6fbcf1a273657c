from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from landside.dispatch import service
from tests.support.clock import format_time_from_now
from tests.support.concurrency import run_concurrently


@pytest.fixture
def late_offer(factory, driver):
    """An offer to `driver` whose order another driver has accepted."""
    winner = factory.create_driver().go_online()
    driver.go_online()
    factory.create_order()
    winner.accept(winner.get_offer()).raise_for_status()
    return driver.get_offer()


def test_offer_shows_suburbs_and_net_payout(offer):
    order = offer["order"]

    assert (order["dropoff"]["suburb"], order["fare"]["netCents"]) == ("Melbourne", 7500)


def test_offer_holds_no_passenger_details(factory, driver):
    driver.go_online()
    factory.create_order(passengerFirstName="Firstname", notes="Private note")

    text = driver.get("/events").text

    assert [word for word in ("Firstname", "Private", "Swanston", "491570") if word in text] == []


def test_accept_starts_the_trip(driver, offer):
    assert driver.accept(offer).json()["status"] == "en_route"


def test_state_returns_the_trip_after_accept(driver, offer):
    driver.accept(offer)

    assert driver.get_json("/me/state")["activeOrder"]["id"] == offer["orderId"]


def test_repeated_accept_by_the_winner_succeeds_after_the_expiry(driver, offer, clock):
    driver.accept(offer)
    clock.shift(timedelta(seconds=30))

    assert driver.accept(offer).status_code == 200


def test_offer_stays_pending_after_another_driver_accepts(late_offer):
    assert late_offer["result"] == "pending"


def test_late_accept_returns_409_taken(driver, late_offer):
    response = driver.accept(late_offer)

    assert (response.status_code, response.json()["code"]) == (409, "taken")


def test_late_accept_marks_the_offer_taken(operator, driver, late_offer):
    driver.accept(late_offer)

    offers = operator.get_order(late_offer["order"])["offers"]

    assert sorted(offer["result"] for offer in offers) == ["accepted", "taken"]


def test_accept_returns_404_for_another_drivers_offer(factory, offer):
    assert factory.create_driver().accept(offer).status_code == 404


def test_50_concurrent_accepts_give_one_winner(factory, monkeypatch):
    monkeypatch.setattr(service, "OFFER_BATCH_SIZE", 50)
    monkeypatch.setattr("landside.dispatch.candidates.SHORTLIST_SIZE", 50)
    drivers = [factory.create_driver().go_online() for _ in range(50)]
    factory.create_order()
    accepts = [partial(driver.accept, driver.get_offer()) for driver in drivers]

    responses = run_concurrently(accepts)

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 49}


def test_concurrent_orders_give_a_driver_one_offer(factory, operator, driver):
    driver.go_online()

    orders = run_concurrently([factory.create_order] * 8)

    assert Counter(order["status"] for order in orders) == {"offered": 1, "open": 7}


def test_driver_taking_two_orders_at_once_gets_one(factory, driver):
    reservation = factory.create_reservation(format_time_from_now(hours=2), driver=driver)
    driver.go_online()
    factory.create_order()
    requests = [
        partial(driver.accept, driver.get_offer()),
        partial(driver.send_stage, reservation, "en_route"),
    ]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_accept_fails_once_the_operator_has_cancelled(operator, driver, order, offer):
    operator.post(f"/operator/orders/{order['id']}/cancel")

    assert driver.accept(offer).json()["code"] == "offer_expired"


def test_accept_fails_once_the_operator_has_changed_the_price(operator, driver, order, offer):
    operator.patch(f"/operator/orders/{order['id']}", json={"fareCents": 100})

    assert driver.accept(offer).json()["code"] == "offer_expired"


def test_unassigned_order_can_be_accepted_by_another_driver(factory, operator, driver, offer):
    driver.accept(offer)
    other_driver = factory.create_driver().go_online()
    operator.post(f"/operator/orders/{offer['orderId']}/unassign")

    assert other_driver.accept(other_driver.get_offer()).status_code == 200
