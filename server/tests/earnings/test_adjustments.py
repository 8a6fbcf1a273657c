from datetime import timedelta
from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.payouts import adjust_balance, get_withdrawable_cents, send_adjustment


def test_driver_sees_the_reason(operator, driver):
    adjust_balance(operator, driver, 600, reason="Missed CityLink toll")

    assert driver.get_json("/earnings")["items"][0]["reason"] == "Missed CityLink toll"


def test_concurrent_requests_with_one_key_adjust_once(operator, driver):
    run_concurrently([partial(adjust_balance, operator, driver, 600, key="key-1")] * 5)

    assert get_withdrawable_cents(driver) == 600


def test_key_with_another_amount_returns_409(operator, driver):
    adjust_balance(operator, driver, 600, key="key-1")

    assert send_adjustment(operator, driver, 700, key="key-1").status_code == 409


@pytest.mark.parametrize(("amount_cents", "reason"), [(0, "Toll"), (1.5, "Toll"), (600, "  ")])
def test_invalid_adjustment_returns_422(operator, driver, amount_cents, reason):
    assert send_adjustment(operator, driver, amount_cents, reason=reason).status_code == 422


def test_debit_beyond_the_balance_leaves_nothing_to_withdraw(operator, driver):
    adjust_balance(operator, driver, -600)

    earnings = driver.get_json("/earnings")

    assert (earnings["balanceCents"], earnings["withdrawableCents"]) == (-600, 0)


def test_pending_amount_is_what_becomes_withdrawable_after_a_debit(
    factory, operator, driver, clock
):
    factory.create_trip(driver, "completed")
    adjust_balance(operator, driver, -600)
    pending_cents = driver.get_json("/earnings")["pendingCents"]

    clock.shift(timedelta(hours=24))

    assert pending_cents == get_withdrawable_cents(driver) == 6900


def test_order_of_another_driver_is_not_revealed(factory, operator, driver):
    order = factory.create_trip(factory.create_driver(), "completed")

    adjust_balance(operator, driver, 7500, orderId=order["id"])

    assert driver.get_json("/earnings")["items"][0]["order"] is None


def test_adjustment_is_audited(operator, driver):
    adjust_balance(operator, driver, 600)

    [record] = operator.get_json("/operator/audit-records")["items"]

    assert (record["action"], record["details"]["amountCents"]) == ("create_adjustment", 600)
