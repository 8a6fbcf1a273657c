from functools import partial

import pytest

from landside.payouts import batches
from tests.support.concurrency import run_concurrently
from tests.support.mail import deliver_mail
from tests.support.payouts import (
    add_card,
    create_batch,
    create_payout,
    get_payout,
    get_withdrawable_cents,
    send_return,
)

REJECTION = {"reason": "The bank rejected the file"}


@pytest.fixture
def payout(funded_driver, bank_account):
    return create_payout(funded_driver, bank_account, 6000)


@pytest.fixture
def batch_path(operator, payout):
    return create_batch(operator)


@pytest.fixture
def paid_payout(operator, payout, batch_path):
    operator.post(f"{batch_path}/confirm").raise_for_status()
    return payout


def test_batch_moves_a_payout_to_processing(driver, payout, batch_path):
    assert get_payout(driver, payout)["status"] == "processing"


def test_confirming_a_batch_pays_its_payouts(driver, paid_payout):
    assert get_payout(driver, paid_payout)["status"] == "paid"


def test_each_status_change_sends_one_event(operator, driver, batch_path, paid_payout):
    operator.post(f"{batch_path}/confirm").raise_for_status()

    statuses = [event["payload"]["status"] for event in driver.list_events()]
    assert sorted(statuses) == ["paid", "processing"]


def test_file_credits_the_account_with_its_leading_zeros(operator, payout, batch_path):
    detail = operator.get(f"{batch_path}/file").text.split("\r\n")[1]

    assert detail[:30] == "1063-000 00124821 500000006000"
    assert detail[62:80].strip() == payout["reference"]


def test_file_has_the_same_bytes_after_the_settings_change(operator, settings, batch_path):
    first_download = operator.get(f"{batch_path}/file").content
    settings.aba.account_name = "Another Name"

    assert operator.get(f"{batch_path}/file").content == first_download


def test_payout_is_not_batched_twice(operator, batch_path):
    assert operator.post("/operator/payout-batches").json()["code"] == "no_requested_payouts"


def test_concurrent_batches_take_a_payout_once(operator, payout):
    responses = run_concurrently([partial(operator.post, "/operator/payout-batches")] * 8)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7


def test_batch_leaves_out_card_payouts(operator, funded_driver):
    create_payout(funded_driver, add_card(funded_driver), 2000)

    assert operator.post("/operator/payout-batches").status_code == 409


def test_payouts_beyond_the_record_limit_wait_for_the_next_batch(
    operator, funded_driver, bank_account, monkeypatch
):
    monkeypatch.setattr(batches, "MAX_DETAIL_RECORD_COUNT", 2)
    for _ in range(3):
        create_payout(funded_driver, bank_account, 2000)

    create_batch(operator)

    assert len(operator.get_json("/operator/payouts", status="requested")["items"]) == 1


def test_processing_date_in_the_past_is_refused(operator, payout):
    response = operator.post("/operator/payout-batches", json={"processingDate": "2027-03-01"})

    assert response.json()["fields"][0]["code"] == "date_in_past"


@pytest.mark.parametrize("setting_overrides", [{"aba": None}])
def test_batch_needs_the_aba_settings(operator, payout):
    response = operator.post("/operator/payout-batches")

    assert response.json()["code"] == "bank_settlement_unconfigured"


def test_operator_finds_a_payout_by_its_reference(operator, driver, bank_account, payout):
    create_payout(driver, bank_account, 2000)

    assert operator.get_json("/operator/payouts", reference=payout["reference"])["items"] == [
        payout
    ]


def test_returning_a_paid_payout_refunds_it_once(operator, driver, paid_payout):
    run_concurrently([partial(send_return, operator, paid_payout)] * 5)

    assert get_withdrawable_cents(driver) == 10_000


def test_returning_a_payout_emails_the_reason(context, operator, paid_payout):
    send_return(operator, paid_payout)

    assert any("Reason: Closed" in mail.body for mail in deliver_mail(context))


def test_confirming_again_leaves_a_returned_payout_failed(
    operator, driver, batch_path, paid_payout
):
    send_return(operator, paid_payout)

    operator.post(f"{batch_path}/confirm")

    assert get_payout(driver, paid_payout)["status"] == "failed"


def test_payout_in_an_open_batch_cannot_be_returned(operator, payout, batch_path):
    assert send_return(operator, payout).json()["code"] == "payout_in_progress"


def test_rejecting_a_batch_refunds_its_payouts(operator, driver, batch_path):
    operator.post(f"{batch_path}/reject", json=REJECTION)

    assert get_withdrawable_cents(driver) == 10_000


def test_rejected_batch_cannot_be_downloaded(operator, batch_path):
    operator.post(f"{batch_path}/reject", json=REJECTION)

    assert operator.get(f"{batch_path}/file").json()["code"] == "batch_closed"


def test_confirmed_batch_cannot_be_rejected(operator, batch_path, paid_payout):
    assert operator.post(f"{batch_path}/reject", json=REJECTION).json()["code"] == "batch_closed"


def test_every_settlement_step_is_audited(operator, batch_path, paid_payout):
    operator.get(f"{batch_path}/file")
    send_return(operator, paid_payout)

    actions = {record["action"] for record in operator.get_json("/operator/audit-records")["items"]}
    assert actions >= {"create_batch", "download_batch", "confirm_batch", "return_payout"}
