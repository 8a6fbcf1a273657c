from datetime import timedelta

import pytest

from landside.dispatch.tasks import alert_unassigned_orders, dispatch_open_orders, expire_offers
from tests.support.geometry import get_position_from_airport


@pytest.fixture
def ranked_drivers(factory):
    """Four online drivers, nearest first, the first three of whom have an offer."""
    drivers = [factory.create_driver().go_online(get_position_from_airport(km)) for km in range(4)]
    factory.create_order()
    return drivers


def decline_offer(driver):
    driver.post(f"/offers/{driver.get_offer()['id']}/decline").raise_for_status()


@pytest.mark.parametrize(("seconds", "expected_status"), [(19.9, 200), (20, 409)])
def test_offer_can_be_accepted_for_20_seconds(driver, offer, clock, seconds, expected_status):
    clock.shift(timedelta(seconds=seconds))

    assert driver.accept(offer).status_code == expected_status


def test_expiry_marks_the_offer_expired(context, operator, order, clock):
    clock.shift(timedelta(seconds=20))

    expire_offers(context)

    assert [offer["result"] for offer in operator.get_order(order)["offers"]] == ["expired"]


def test_expiry_replaces_the_offer_event_with_offer_expired(context, driver, order, clock):
    clock.shift(timedelta(seconds=20))

    expire_offers(context)

    assert [event["name"] for event in driver.list_events()] == ["offer_expired"]


def test_next_batch_follows_expiry(context, ranked_drivers, clock):
    clock.shift(timedelta(seconds=20))

    expire_offers(context)

    assert [bool(driver.get_offer()) for driver in ranked_drivers] == [False, False, False, True]


def test_next_batch_follows_the_last_decline(ranked_drivers):
    for driver in ranked_drivers[:3]:
        decline_offer(driver)

    assert ranked_drivers[3].get_offer() is not None


def test_next_batch_waits_while_an_offer_is_pending(ranked_drivers):
    for driver in ranked_drivers[:2]:
        decline_offer(driver)

    assert ranked_drivers[3].get_offer() is None


def test_declined_order_is_never_offered_again(context, driver, order, clock):
    decline_offer(driver)
    clock.shift(timedelta(minutes=30))
    driver.report_location()

    dispatch_open_orders(context)

    assert driver.get_offer() is None


@pytest.mark.parametrize(("seconds", "is_offered"), [(119, False), (120, True)])
def test_expired_offer_is_repeated_after_two_minutes(
    context, driver, order, clock, seconds, is_offered
):
    clock.shift(timedelta(seconds=20))
    expire_offers(context)
    clock.shift(timedelta(seconds=seconds))
    driver.report_location()

    dispatch_open_orders(context)

    assert (driver.get_offer() is not None) == is_offered


def test_going_offline_ends_the_pending_offer(driver, order):
    driver.put("/me/online", json={"online": False})

    assert driver.get_offer() is None


def test_ended_offer_is_not_delivered(operator, driver, order):
    operator.post(f"/operator/orders/{order['id']}/cancel")

    assert driver.list_events() == []


@pytest.mark.parametrize(("seconds", "expected_kinds"), [(179, []), (180, ["order_unassigned"])])
def test_order_open_for_three_minutes_raises_one_alert(
    context, factory, operator, clock, seconds, expected_kinds
):
    factory.create_order()
    clock.shift(timedelta(seconds=seconds))

    alert_unassigned_orders(context)
    alert_unassigned_orders(context)

    assert operator.list_alert_kinds() == expected_kinds
