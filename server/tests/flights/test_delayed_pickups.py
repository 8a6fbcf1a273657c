"""A long delay postpones an order whose pick-up was near."""

from datetime import timedelta

import pytest

from landside.dispatch.tasks import alert_unassigned_orders, dispatch_open_orders
from landside.reservations.tasks import alert_unstarted_reservations
from tests.support.clock import format_local_time
from tests.support.flights import build_arrival, send_update


@pytest.fixture(params=["feed", "edit"])
def delay_by_five_hours(request, operator, flight_feed):
    def delay_order(order):
        if request.param == "feed":
            send_update(flight_feed, "06:30", estimatedArrival=format_local_time("11:30"))
        else:
            patch = {"flight": build_arrival("11:30", number="VA1")}
            operator.patch(f"/operator/orders/{order['id']}", json=patch).raise_for_status()

    return delay_order


def run_dispatch_until_overdue(context, clock):
    dispatch_open_orders(context)
    clock.shift(timedelta(minutes=3))
    alert_unassigned_orders(context)


def test_offer_with_the_old_pickup_time_cannot_be_accepted(factory, driver, delay_by_five_hours):
    driver.go_online()
    order = factory.create_reservation(flight=build_arrival("06:30"))
    offer = driver.get_offer()

    delay_by_five_hours(order)

    assert driver.accept(offer).json().get("code") == "offer_expired"


def test_order_with_no_driver_raises_an_alert_again(
    context, factory, operator, clock, delay_by_five_hours
):
    order = factory.create_reservation(flight=build_arrival("06:30"))
    run_dispatch_until_overdue(context, clock)
    delay_by_five_hours(order)
    clock.shift(timedelta(hours=5))

    run_dispatch_until_overdue(context, clock)

    assert operator.list_alert_kinds() == ["order_unassigned"] * 2


def test_unstarted_reservation_raises_an_alert_again(
    context, factory, operator, driver, clock, delay_by_five_hours
):
    order = factory.create_reservation(flight=build_arrival("06:30"), driver=driver)
    alert_unstarted_reservations(context)
    delay_by_five_hours(order)
    clock.shift(timedelta(hours=5))

    alert_unstarted_reservations(context)

    assert operator.list_alert_kinds() == ["reservation_not_started"] * 2
