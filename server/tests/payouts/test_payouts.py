from datetime import timedelta
from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.payouts import (
    add_bank_account,
    add_card,
    adjust_balance,
    create_payout,
    get_payout,
    get_withdrawable_cents,
    send_payout,
)

REFUSED_AMOUNTS = [
    (0, "payout_below_minimum"),
    (1999, "payout_below_minimum"),
    (-2000, "validation_error"),
    (2000.5, "validation_error"),
    ("2000", "validation_error"),
    (10**30, "validation_error"),
    (10_001, "insufficient_balance"),
]


def request_quote(driver, method, amount_cents):
    body = {"methodId": method["id"], "amountCents": amount_cents}
    return driver.post("/payouts/quote", json=body).json()


def test_card_quote_takes_the_fee_out_of_the_amount(funded_driver):
    quote = request_quote(funded_driver, add_card(funded_driver), 2000)

    assert (quote["feeCents"], quote["receivedCents"]) == (150, 1850)


def test_bank_quote_has_no_fee(funded_driver, bank_account):
    assert request_quote(funded_driver, bank_account, 2000)["receivedCents"] == 2000


def test_quote_below_the_minimum_states_the_minimum(operator, driver, bank_account):
    adjust_balance(operator, driver, 1500)

    assert request_quote(driver, bank_account, 1500)["minimumCents"] == 2000


def test_card_payout_debits_the_amount_with_the_fee_inside_it(funded_driver):
    create_payout(funded_driver, add_card(funded_driver), 3000)

    assert get_withdrawable_cents(funded_driver) == 7000


@pytest.mark.parametrize(("amount_cents", "expected_code"), REFUSED_AMOUNTS)
def test_invalid_amount_is_refused_and_changes_nothing(
    funded_driver, bank_account, amount_cents, expected_code
):
    response = send_payout(funded_driver, bank_account, amount_cents)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert get_withdrawable_cents(funded_driver) == 10_000


def test_method_of_another_driver_is_refused_and_changes_nothing(factory, funded_driver):
    other_method = add_bank_account(factory.create_driver())

    response = send_payout(funded_driver, other_method, 2000)

    assert response.json()["code"] == "payout_method_not_found"
    assert get_withdrawable_cents(funded_driver) == 10_000


def test_removed_method_is_refused(funded_driver, bank_account):
    funded_driver.delete(f"/payout-methods/{bank_account['id']}")

    assert send_payout(funded_driver, bank_account, 2000).status_code == 404


def test_fee_that_differs_from_the_quote_is_refused(funded_driver):
    error = send_payout(funded_driver, add_card(funded_driver), 2000, feeCents=100).json()

    assert (error["code"], error["feeCents"]) == ("fee_changed", 150)


def test_payout_needs_an_idempotency_key(funded_driver, bank_account):
    body = {"methodId": bank_account["id"], "amountCents": 2000, "feeCents": 0}

    assert funded_driver.post("/payouts", json=body).status_code == 422


def test_repeated_key_returns_the_first_payout_after_the_balance_is_gone(
    funded_driver, bank_account
):
    first = create_payout(funded_driver, bank_account, 10_000, key="key-1")

    assert create_payout(funded_driver, bank_account, 10_000, key="key-1") == first


def test_key_with_another_amount_names_the_first_payout(funded_driver, bank_account):
    first = create_payout(funded_driver, bank_account, 2000, key="key-1")

    error = send_payout(funded_driver, bank_account, 3000, key="key-1").json()

    assert (error["code"], error["existingId"]) == ("idempotency_key_reused", first["id"])


def test_list_finds_a_payout_by_its_key(funded_driver, bank_account):
    first = create_payout(funded_driver, bank_account, 2000, key="key-1")
    create_payout(funded_driver, bank_account, 2000, key="key-2")

    assert funded_driver.get_json("/payouts", idempotencyKey="key-1")["items"] == [first]


def test_concurrent_payouts_of_the_whole_balance_pay_one(funded_driver, bank_account):
    responses = run_concurrently([partial(send_payout, funded_driver, bank_account, 10_000)] * 20)

    assert sorted(response.status_code for response in responses) == [201] + [422] * 19
    assert funded_driver.get_json("/earnings")["balanceCents"] == 0


def test_concurrent_payouts_with_one_key_pay_one(funded_driver, bank_account):
    send = partial(create_payout, funded_driver, bank_account, 2000, key="key-1")

    payouts = run_concurrently([send] * 20)

    assert len({payout["id"] for payout in payouts}) == 1
    assert get_withdrawable_cents(funded_driver) == 8000


def test_payout_counts_on_a_replica_whose_clock_is_behind(funded_driver, bank_account, clock):
    clock.shift(timedelta(seconds=5))
    create_payout(funded_driver, bank_account, 10_000)
    clock.shift(timedelta(seconds=-2))

    assert send_payout(funded_driver, bank_account, 10_000).status_code == 422


@pytest.mark.parametrize(
    ("elapsed", "expected_status_code"),
    [(timedelta(hours=24, seconds=-1), 422), (timedelta(hours=24), 201)],
)
def test_earning_is_withdrawable_from_24_hours_after_completion(
    factory, driver, bank_account, clock, elapsed, expected_status_code
):
    factory.create_trip(driver, "completed")
    clock.shift(elapsed)

    assert send_payout(driver, bank_account, 7500).status_code == expected_status_code


def test_expired_licence_does_not_block_a_payout(operator, funded_driver, bank_account):
    patch = {"licenceExpiry": "2020-01-01"}
    operator.patch(f"/operator/drivers/{funded_driver.id}", json=patch).raise_for_status()

    assert send_payout(funded_driver, bank_account, 2000).status_code == 201


def test_payout_keeps_its_method_after_the_method_is_removed(funded_driver, bank_account):
    payout = create_payout(funded_driver, bank_account, 2000)

    funded_driver.delete(f"/payout-methods/{bank_account['id']}")

    assert get_payout(funded_driver, payout)["method"]["label"] == bank_account["label"]


def test_another_driver_cannot_read_a_payout(factory, funded_driver, bank_account):
    payout = create_payout(funded_driver, bank_account, 2000)

    assert factory.create_driver().get(f"/payouts/{payout['id']}").status_code == 404
