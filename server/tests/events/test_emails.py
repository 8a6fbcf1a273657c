from datetime import timedelta

import pytest
from sqlalchemy import update

from landside.events.emails import EMAIL_DELAY, email_unacknowledged_events
from landside.events.models import DriverEvent
from tests.support.clock import format_local_time
from tests.support.flights import build_arrival, send_update
from tests.support.mail import deliver_mail


@pytest.fixture
def order(factory, driver):
    return factory.create_reservation(driver=driver, flight=build_arrival())


def cancel_order(operator, order):
    operator.post(f"/operator/orders/{order['id']}/cancel").raise_for_status()


def deliver_after(context, clock, delay=EMAIL_DELAY):
    clock.shift(delay)
    email_unacknowledged_events(context)
    return deliver_mail(context)


def test_pickup_shift_mail_gives_both_local_times(context, clock, flight_feed, order):
    send_update(flight_feed, estimatedArrival=format_local_time("14:15"))

    [mail] = deliver_after(context, clock)

    assert "Pick-up: 2:35 pm on Tuesday 2 March (AEDT)\nWas: 2:05 pm on Tuesday" in mail.body


def test_hold_is_emailed(context, clock, flight_feed, order):
    send_update(flight_feed, status="cancelled")

    assert [mail.subject for mail in deliver_after(context, clock)] == ["Your order is on hold"]


def test_cancellation_is_emailed_to_the_driver(context, clock, operator, driver, order):
    cancel_order(operator, order)

    [mail] = deliver_after(context, clock)

    assert (mail.recipient, mail.subject) == (driver.email, "Your order was cancelled")


def test_event_is_not_emailed_before_two_minutes(context, clock, operator, order):
    cancel_order(operator, order)

    assert deliver_after(context, clock, EMAIL_DELAY - timedelta(seconds=1)) == []


def test_event_is_emailed_once(context, clock, operator, order):
    cancel_order(operator, order)
    deliver_after(context, clock)

    assert len(deliver_after(context, clock)) == 1


def test_acknowledged_event_is_not_emailed(context, clock, operator, driver, order):
    cancel_order(operator, order)
    event_ids = [event["payload"]["eventId"] for event in driver.list_events()]
    driver.post("/events/acknowledge", json={"eventIds": event_ids}).raise_for_status()

    assert deliver_after(context, clock) == []


def test_shift_under_15_minutes_is_not_emailed(context, clock, flight_feed, order):
    send_update(flight_feed, estimatedArrival=format_local_time("13:55"))

    assert deliver_after(context, clock) == []


def test_emailed_event_is_still_delivered_to_the_app(context, clock, operator, driver, order):
    cancel_order(operator, order)

    deliver_after(context, clock)

    assert [event["payload"]["kind"] for event in driver.list_events()] == ["cancelled"]


def test_pickup_time_that_the_operator_edited_is_emailed(context, clock, factory, operator, driver):
    order = factory.create_reservation(format_local_time("11:00"), driver=driver)
    patch = {"scheduledPickupAt": format_local_time("09:00")}
    operator.patch(f"/operator/orders/{order['id']}", json=patch)

    [mail] = deliver_after(context, clock)

    assert "Pick-up: 9:00 am" in mail.body


def test_mail_gives_the_time_of_the_change(context, clock, operator, order):
    cancel_order(operator, order)

    [mail] = deliver_after(context, clock)

    assert "As at: 6:00 am on Tuesday 2 March" in mail.body


def test_unreadable_event_does_not_block_later_ones(context, clock, flight_feed, operator, order):
    send_update(flight_feed, status="cancelled")
    with context.begin_transaction() as session:
        session.execute(update(DriverEvent).values(payload={"kind": "held", "shouldNotify": True}))
    cancel_order(operator, order)

    assert [mail.subject for mail in deliver_after(context, clock)] == ["Your order was cancelled"]
