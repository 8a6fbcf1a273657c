from datetime import timedelta

import pytest

from landside.events.tasks import delete_old_events, redeliver_events


@pytest.fixture
def event_id(factory, operator, driver):
    order = factory.create_reservation(driver=driver)
    operator.post(f"/operator/orders/{order['id']}/cancel")
    return driver.list_events()[0]["payload"]["eventId"]


@pytest.fixture
def published_events(context, monkeypatch):
    events = []
    monkeypatch.setattr(context.event_publisher, "publish", events.extend)
    return events


def acknowledge_event(driver, event_id):
    driver.post("/events/acknowledge", json={"eventIds": [event_id]}).raise_for_status()


def test_acknowledged_event_is_not_delivered_again(driver, event_id):
    acknowledge_event(driver, event_id)

    assert driver.list_events() == []


def test_acknowledged_event_stays_in_the_notifications_list(driver, event_id):
    acknowledge_event(driver, event_id)

    assert driver.list_notification_kinds() == ["cancelled"]


def test_driver_cannot_acknowledge_another_drivers_event(factory, driver, event_id):
    acknowledge_event(factory.create_driver(), event_id)

    assert len(driver.list_events()) == 1


def test_unacknowledged_event_is_published_again_with_backoff(
    context, event_id, published_events, clock
):
    counts = []
    for _ in range(5):
        clock.shift(timedelta(seconds=3))
        redeliver_events(context)
        counts.append(len(published_events))

    assert counts == [1, 2, 2, 3, 3]


def test_expired_offer_is_not_published_again(context, factory, driver, published_events, clock):
    driver.go_online()
    factory.create_order()
    published_events.clear()
    clock.shift(timedelta(seconds=20))

    redeliver_events(context)

    assert published_events == []


def test_rolled_back_change_publishes_nothing(factory, operator, driver, published_events):
    order = factory.create_reservation(driver=driver)

    operator.patch(f"/operator/orders/{order['id']}", json={"passengers": 9})

    assert published_events == []


def test_event_is_deleted_after_30_days(context, driver, event_id, clock):
    clock.shift(timedelta(days=30, seconds=1))

    delete_old_events(context)

    assert driver.list_notification_kinds() == []
