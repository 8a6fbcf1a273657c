from datetime import timedelta

import pytest

from landside.locations.store import find_last_position
from landside.locations.tasks import delete_old_positions
from tests.support.clock import format_time_from_now

ELSEWHERE = {"lat": -37.8, "lng": 145.0}


def get_latitude(context, driver):
    return find_last_position(context.redis, driver.identity.driver_session_id).lat


def test_older_position_never_overwrites_a_newer_one(context, driver):
    driver.report_location()

    driver.report_location(ELSEWHERE, at=format_time_from_now(seconds=-1))

    assert get_latitude(context, driver) == pytest.approx(-37.69)


def test_position_from_the_future_does_not_block_later_ones(context, driver, clock):
    driver.report_location(at=format_time_from_now(minutes=10))
    clock.shift(timedelta(seconds=4))

    driver.report_location(ELSEWHERE)

    assert get_latitude(context, driver) == pytest.approx(-37.8)


def test_nothing_is_left_in_redis_after_30_minutes(context, driver, clock):
    driver.report_location()
    clock.shift(timedelta(minutes=30))

    delete_old_positions(context)

    assert context.redis.keys("positions:*") == []


def test_response_has_the_undelivered_events(factory, driver):
    driver.go_online()
    factory.create_order()

    assert [event["name"] for event in driver.report_location().json()["events"]] == ["offer"]


def test_position_dated_before_the_epoch_counts_as_absent(context, driver):
    driver.report_location(at="0001-01-01T00:00:00+11:00")

    assert find_last_position(context.redis, driver.identity.driver_session_id) is None
