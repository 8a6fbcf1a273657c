"""Requests about money. Functions named `send_*` return the response; the others its JSON."""

from uuid import uuid4

import httpx2

from tests.support.factories import PASSWORD

CARD_FEE_CENTS = 150
BANK_ACCOUNT = {"accountName": "Test Driver", "bsb": "063-000", "accountNumber": "00124821"}


def build_key_header(key=None):
    return {"Idempotency-Key": key or uuid4().hex}


def send_adjustment(operator, driver, amount_cents, *, key=None, **fields):
    body = {"amountCents": amount_cents, "reason": "Toll correction", **fields}
    path = f"/operator/drivers/{driver.id}/adjustments"
    return operator.post(path, json=body, headers=build_key_header(key))


def adjust_balance(operator, driver, amount_cents, **fields):
    return send_adjustment(operator, driver, amount_cents, **fields).raise_for_status().json()


def get_withdrawable_cents(driver):
    return driver.get_json("/earnings")["withdrawableCents"]


def send_bank_account(driver, **overrides):
    return driver.post("/bank-accounts", json={**BANK_ACCOUNT, "password": PASSWORD, **overrides})


def add_bank_account(driver, **overrides):
    return send_bank_account(driver, **overrides).raise_for_status().json()


def create_card_setup(driver):
    """Return the path of a new card setup."""
    setup = driver.post("/card-setups", json={"password": PASSWORD}).raise_for_status().json()
    return f"/card-setups/{setup['id']}"


def submit_card_form(driver, setup_path, last_four="0417"):
    form_url = driver.post(f"{setup_path}/form").raise_for_status().json()["formUrl"]
    httpx2.post(form_url, data={"last_four": last_four}, trust_env=False).raise_for_status()


def add_card(driver, last_four="0417"):
    setup_path = create_card_setup(driver)
    submit_card_form(driver, setup_path, last_four)
    return driver.post(f"{setup_path}/complete").raise_for_status().json()


def send_payout(driver, method, amount_cents, *, key=None, **overrides):
    fee_cents = CARD_FEE_CENTS if method["kind"] == "card" else 0
    body = {"methodId": method["id"], "amountCents": amount_cents, "feeCents": fee_cents}
    return driver.post("/payouts", json=body | overrides, headers=build_key_header(key))


def create_payout(driver, method, amount_cents, **options):
    return send_payout(driver, method, amount_cents, **options).raise_for_status().json()


def get_payout(driver, payout):
    return driver.get_json(f"/payouts/{payout['id']}")


def create_batch(operator):
    """Return the path of a new batch."""
    batch = operator.post("/operator/payout-batches").raise_for_status().json()
    return f"/operator/payout-batches/{batch['id']}"


def send_return(operator, payout):
    return operator.post(f"/operator/payouts/{payout['id']}/return", json={"reason": "Closed"})
