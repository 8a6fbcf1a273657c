from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import pytest

from dev.card_gateway import DECLINED_LAST_FOUR, DELAYED_LAST_FOUR, TIMEOUT_LAST_FOUR
from landside.operators.models import ApiKeyRole
from landside.payouts.card_settlement import (
    ALERT_DELAY,
    MAX_RETRY_DELAY,
    MIN_RETRY_DELAY,
    send_card_payouts,
)
from tests.support.payouts import (
    add_card,
    create_batch,
    create_payout,
    get_payout,
    get_withdrawable_cents,
)


def change_gateway(context, **changes):
    """Return a copy of `context` whose adapter has other attributes."""
    card_gateway = replace(context.adapters.card_gateway, **changes)
    return replace(context, adapters=replace(context.adapters, card_gateway=card_gateway))


def create_card_payout(driver, last_four="0417"):
    return create_payout(driver, add_card(driver, last_four), 6000)


@pytest.fixture
def timed_out_payout(context, gateway, funded_driver):
    payout = create_card_payout(funded_driver, TIMEOUT_LAST_FOUR)
    send_card_payouts(change_gateway(context, timeout_seconds=0.2))
    return payout


@pytest.fixture
def processing_payout(context, funded_driver):
    payout = create_card_payout(funded_driver, DELAYED_LAST_FOUR)
    send_card_payouts(context)
    return payout


@pytest.fixture
def send_callback(factory):
    gateway_client = factory.create_api_client(ApiKeyRole.CARD_GATEWAY)

    def send(payout, status, client=gateway_client, **fields):
        body = {"payoutId": payout["id"], "status": status, **fields}
        return client.post("/card-gateway/callbacks", json=body)

    return send


def test_card_receives_the_amount_less_the_fee(context, gateway, funded_driver):
    payout = create_card_payout(funded_driver)

    send_card_payouts(context)

    assert gateway.transfers == {UUID(payout["id"]): 5850}


@pytest.mark.parametrize(
    ("last_four", "expected_status"), [("0417", "paid"), (DECLINED_LAST_FOUR, "failed")]
)
def test_payout_takes_the_gateways_status(context, funded_driver, last_four, expected_status):
    payout = create_card_payout(funded_driver, last_four)

    send_card_payouts(context)

    assert get_payout(funded_driver, payout)["status"] == expected_status


def test_declined_payout_is_refunded_with_its_fee(context, funded_driver):
    create_card_payout(funded_driver, DECLINED_LAST_FOUR)

    send_card_payouts(context)

    assert get_withdrawable_cents(funded_driver) == 10_000


def test_timeout_leaves_the_payout_processing(driver, timed_out_payout):
    assert get_payout(driver, timed_out_payout)["status"] == "processing"


def test_timeout_refunds_nothing(driver, timed_out_payout):
    assert get_withdrawable_cents(driver) == 4000


def test_retry_after_a_timeout_pays_once(context, gateway, clock, driver, timed_out_payout):
    clock.shift(MIN_RETRY_DELAY)

    send_card_payouts(context)

    assert list(gateway.transfers.values()) == [5850]
    assert get_payout(driver, timed_out_payout)["status"] == "paid"


def test_retry_waits_for_its_delay(context, clock, driver, processing_payout):
    clock.shift(MIN_RETRY_DELAY - timedelta(seconds=1))

    send_card_payouts(context)

    assert get_payout(driver, processing_payout)["status"] == "processing"


def test_error_response_is_not_a_failure(context, funded_driver):
    payout = create_card_payout(funded_driver)

    send_card_payouts(change_gateway(context, api_key="revoked"))

    assert get_payout(funded_driver, payout)["status"] == "processing"


def test_payout_with_no_outcome_raises_one_alert(context, clock, operator, processing_payout):
    for delay in (ALERT_DELAY, MAX_RETRY_DELAY):
        clock.shift(delay)
        send_card_payouts(change_gateway(context, api_key="revoked"))

    assert operator.list_alert_kinds() == ["payout_delayed"]


def test_paid_callback_pays_the_payout(driver, processing_payout, send_callback):
    send_callback(processing_payout, "paid")

    assert get_payout(driver, processing_payout)["status"] == "paid"


def test_repeated_failed_callbacks_refund_a_paid_payout_once(
    driver, processing_payout, send_callback
):
    for status in ("paid", "failed", "failed"):
        send_callback(processing_payout, status).raise_for_status()

    assert get_withdrawable_cents(driver) == 10_000


def test_paid_callback_after_a_refund_raises_an_alert(operator, processing_payout, send_callback):
    send_callback(processing_payout, "failed")

    send_callback(processing_payout, "paid")

    assert operator.list_alert_kinds() == ["payout_conflict"]


def test_long_failure_reason_is_shortened_to_one_line(driver, processing_payout, send_callback):
    send_callback(processing_payout, "failed", failureReason="a\n\x00" + "b" * 500)

    assert get_payout(driver, processing_payout)["failureReason"] == "a  " + "b" * 197


def test_callback_with_an_operator_key_returns_401(operator, processing_payout, send_callback):
    assert send_callback(processing_payout, "paid", client=operator).status_code == 401


def test_callback_cannot_change_a_bank_payout(operator, funded_driver, bank_account, send_callback):
    payout = create_payout(funded_driver, bank_account, 2000)
    create_batch(operator)

    assert send_callback(payout, "failed").status_code == 404
