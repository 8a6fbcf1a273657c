"""One row that a periodic task cannot process does not hold up the others."""

from datetime import timedelta
from unittest.mock import Mock
from uuid import UUID

import pytest
from sqlalchemy import update

from landside.airports.models import Airport
from landside.dispatch.tasks import dispatch_open_orders, expire_offers
from landside.errors import ServiceUnavailableError
from landside.orders.queries import lock_order
from landside.recordings.service import RECORDING_RETENTION
from landside.recordings.tasks import delete_expired_recordings
from landside.reservations.tasks import alert_unstarted_reservations
from tests.support.clock import format_time_from_now
from tests.support.uploads import upload_recording


def test_order_that_cannot_be_offered_does_not_block_dispatch(context, factory, driver, clock):
    factory.create_airport("AVV", "Australia/Melbourne")
    factory.create_order(airportCode="AVV")
    with context.begin_transaction() as session:
        session.execute(update(Airport).filter_by(code="AVV").values(time_zone="Removed/Zone"))
    clock.shift(timedelta(seconds=1))
    order = factory.create_order()
    driver.go_online()

    dispatch_open_orders(context)

    assert driver.get_offer()["orderId"] == order["id"]


def test_locked_order_does_not_block_offer_expiry(context, factory, operator, clock):
    orders = []
    for _ in range(2):
        factory.create_driver().go_online()
        orders.append(factory.create_order())
    clock.shift(timedelta(seconds=20))

    with context.begin_transaction() as session:
        lock_order(session, UUID(orders[0]["id"]))
        expire_offers(context)

    assert [offer["result"] for offer in operator.get_order(orders[1])["offers"]] == ["expired"]


def test_failed_drive_time_does_not_block_other_alerts(context, factory, operator, monkeypatch):
    for _ in range(2):
        factory.create_reservation(format_time_from_now(minutes=5), driver=factory.create_driver())
    find_origin = Mock(side_effect=[ValueError, None])
    monkeypatch.setattr("landside.reservations.tasks.find_origin", find_origin)

    alert_unstarted_reservations(context)

    assert operator.list_alert_kinds() == ["reservation_not_started"]


def test_undeletable_file_does_not_block_retention(context, factory, driver, clock):
    trip = factory.create_trip(driver, "on_board")
    for _ in range(2):
        upload_recording(driver, trip).raise_for_status()
    clock.shift(RECORDING_RETENTION)
    delete_file = Mock(side_effect=[ServiceUnavailableError("access is denied"), None])

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(context.adapters.file_storage, "delete_file", delete_file)
        delete_expired_recordings(context)

    assert delete_file.call_count == 2
