from datetime import datetime, timedelta

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.support.payouts import add_bank_account, adjust_balance, create_payout
from tests.support.queries import count_queries


@pytest.fixture
def complete_trip_at(factory, driver, clock):
    """Complete a trip of A$75.00 at a local time, and leave the clock there."""

    def complete_trip(timestamp, trip_driver=driver):
        clock.move_to(datetime.fromisoformat(timestamp).timestamp())
        return factory.create_trip(trip_driver, "completed")

    return complete_trip


def test_new_driver_has_no_entries(driver):
    earnings = driver.get_json("/earnings")

    assert (earnings["hasEntries"], earnings["items"], earnings["balanceCents"]) == (False, [], 0)


def test_completed_order_is_listed_with_its_breakdown(factory, driver):
    factory.create_trip(driver, "completed")

    [entry] = driver.get_json("/earnings")["items"]

    assert entry["amountCents"] == entry["order"]["fare"]["netCents"] == 7500


def test_earning_is_pending_with_its_release_time(factory, driver):
    factory.create_trip(driver, "completed")

    earnings = driver.get_json("/earnings")

    assert (earnings["withdrawableCents"], earnings["pendingCents"]) == (0, 7500)
    assert earnings["fullyAvailableAt"] == "2027-03-03T06:00:00+11:00"


def test_earnings_of_another_driver_are_not_counted(factory, driver):
    factory.create_trip(factory.create_driver(), "completed")

    assert driver.get_json("/earnings")["today"] == {"totalCents": 0, "tripCount": 0}


def test_day_week_and_month_totals_cover_their_own_days(driver, complete_trip_at):
    for day in ("03-28", "03-29", "03-31", "04-01", "04-02"):
        complete_trip_at(f"2027-{day}T12:00+11:00")

    earnings = driver.get_json("/earnings")

    assert [earnings[key]["tripCount"] for key in ("today", "thisWeek", "thisMonth")] == [1, 4, 2]


def test_day_follows_the_drivers_time_zone(factory, complete_trip_at):
    perth_driver = factory.create_driver(time_zone="Australia/Perth")
    complete_trip_at("2027-03-03T01:00+11:00", perth_driver)

    earnings = perth_driver.get_json("/earnings", period="day", date="2027-03-02")

    assert earnings["periodTotals"]["tripCount"] == 1


def test_week_has_one_bucket_a_day_from_monday(driver, complete_trip_at):
    complete_trip_at("2027-03-07T23:59:59+11:00")
    complete_trip_at("2027-03-08T00:00:00+11:00")

    buckets = driver.get_json("/earnings", date="2027-03-03")["buckets"]

    assert [bucket["totalCents"] for bucket in buckets] == [0, 0, 0, 0, 0, 0, 7500]


@pytest.mark.parametrize(
    ("timestamps", "expected_counts"),
    [
        (
            ["2027-04-04T02:30+11:00", "2027-04-04T02:30+10:00", "2027-04-04T23:30+10:00"],
            {2: 2, 23: 1},
        ),
        (["2027-10-03T01:30+10:00", "2027-10-03T03:30+11:00"], {1: 1, 3: 1}),
    ],
)
def test_daylight_saving_change_keeps_each_trip_in_its_clock_hour(
    driver, complete_trip_at, timestamps, expected_counts
):
    for timestamp in timestamps:
        complete_trip_at(timestamp)

    buckets = driver.get_json("/earnings", period="day")["buckets"]

    counts = {hour: bucket["tripCount"] for hour, bucket in enumerate(buckets)}
    assert counts == dict.fromkeys(range(24), 0) | expected_counts


def test_periods_link_from_the_first_entry_to_today(factory, driver, clock):
    factory.create_trip(driver, "completed")
    clock.shift(timedelta(days=7))

    current = driver.get_json("/earnings")["period"]
    previous = driver.get_json("/earnings", date=current["previousDate"])["period"]

    assert (current["previousDate"], current["nextDate"]) == ("2027-03-07", None)
    assert (previous["previousDate"], previous["nextDate"]) == (None, "2027-03-08")


def test_payout_does_not_reduce_the_totals(operator, driver):
    adjust_balance(operator, driver, 5000)

    create_payout(driver, add_bank_account(driver), 2000)

    assert driver.get_json("/earnings")["today"]["totalCents"] == 5000


def test_pages_list_each_entry_once(operator, driver):
    for amount_cents in (1, 2, 3):
        adjust_balance(operator, driver, amount_cents)

    first = driver.get_json("/earnings", limit=2)
    second = driver.get_json("/earnings", limit=2, cursor=first["nextCursor"])

    assert sorted(entry["amountCents"] for entry in first["items"] + second["items"]) == [1, 2, 3]


def test_query_count_does_not_grow_with_the_entries(context, factory, operator, driver):
    factory.create_trip(driver, "completed")
    baseline_count = count_queries(context, lambda: driver.get_json("/earnings"))
    for _ in range(3):
        factory.create_trip(driver, "completed")
        adjust_balance(operator, driver, 2000)
        create_payout(driver, add_bank_account(driver), 2000)

    assert count_queries(context, lambda: driver.get_json("/earnings")) == baseline_count


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE ledger_entries SET amount_cents = 1",
        "DELETE FROM ledger_entries",
        "TRUNCATE ledger_entries",
    ],
)
def test_database_refuses_to_change_the_ledger(context, operator, driver, statement):
    adjust_balance(operator, driver, 5000)

    with pytest.raises(IntegrityError, match="append-only"), context.engine.begin() as connection:
        connection.execute(text(statement))
