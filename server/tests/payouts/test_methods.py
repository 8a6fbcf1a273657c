import pytest
from sqlalchemy import text

from landside.payouts.methods import MAX_METHOD_COUNT
from tests.support.mail import deliver_mail
from tests.support.payouts import BANK_ACCOUNT, add_bank_account, send_bank_account


def list_methods(driver):
    return driver.get_json("/payout-methods")["items"]


def list_default_ids(driver):
    return [method["id"] for method in list_methods(driver) if method["isDefault"]]


def test_first_method_is_the_default(driver, bank_account):
    add_bank_account(driver, accountNumber="55550000")

    assert list_default_ids(driver) == [bank_account["id"]]


def test_method_is_labelled_with_its_last_four_digits(bank_account):
    assert bank_account["label"] == "Bank account ···4821"


def test_response_omits_the_account_number(driver, bank_account):
    assert BANK_ACCOUNT["accountNumber"] not in driver.get("/payout-methods").text


def test_account_number_is_encrypted_at_rest(context, bank_account):
    with context.engine.connect() as connection:
        row = connection.execute(text("SELECT * FROM payout_methods")).one()

    assert BANK_ACCOUNT["accountNumber"] not in repr(row)


@pytest.mark.parametrize("bsb", ["063000", "063-000", " 063 000 ", "063\N{EN DASH}000"])
def test_bsb_is_accepted_as_typed(driver, bsb):
    assert add_bank_account(driver, bsb=bsb)["bsb"] == "063-000"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("bsb", "06300", "invalid_bsb"),
        ("bsb", "06300a", "invalid_bsb"),
        ("accountNumber", "1234567890", "invalid_account_number"),
        ("accountNumber", "00000000", "invalid_account_number"),
        ("accountNumber", "12e45", "invalid_account_number"),
        ("accountName", " \N{TAXI} ", "invalid_account_name"),
        ("password", "wrong", "incorrect_password"),
    ],
)
def test_invalid_field_is_named(driver, field, value, expected_code):
    errors = send_bank_account(driver, **{field: value}).json()["fields"]

    assert [(error["field"], error["code"]) for error in errors] == [(field, expected_code)]


def test_wrong_password_adds_no_method(driver):
    send_bank_account(driver, password="wrong")

    assert list_methods(driver) == []


def test_five_wrong_passwords_give_429(driver):
    for _ in range(5):
        send_bank_account(driver, password="wrong")

    assert send_bank_account(driver).status_code == 429


def test_adding_a_method_emails_the_driver(context, driver, bank_account):
    [mail] = deliver_mail(context)

    assert mail.recipient == driver.email
    assert "Bank account ···4821 was added" in mail.body


def test_adding_the_same_account_again_returns_the_existing_method(driver, bank_account):
    assert add_bank_account(driver, accountNumber="0012 4821") == bank_account


def test_adding_the_same_account_under_a_new_name_replaces_it(driver, bank_account):
    renamed = add_bank_account(driver, accountName="Test Driver Pty Ltd")

    assert list_methods(driver) == [renamed | {"isDefault": True}]


def test_method_count_is_limited(driver):
    for index in range(MAX_METHOD_COUNT):
        add_bank_account(driver, accountNumber=f"1000{index}")

    assert send_bank_account(driver).json()["code"] == "payout_method_limit"


def test_put_moves_the_default(driver, bank_account):
    second = add_bank_account(driver, accountNumber="55550000")

    driver.put("/payout-methods", json={"defaultMethodId": second["id"]})

    assert list_default_ids(driver) == [second["id"]]


def test_removing_the_default_makes_another_method_the_default(driver, bank_account):
    second = add_bank_account(driver, accountNumber="55550000")

    driver.delete(f"/payout-methods/{bank_account['id']}")

    assert list_methods(driver) == [second | {"isDefault": True}]


def test_another_driver_cannot_remove_a_method(factory, bank_account):
    response = factory.create_driver().delete(f"/payout-methods/{bank_account['id']}")

    assert response.status_code == 404


def test_another_driver_cannot_make_a_method_their_default(factory, bank_account):
    body = {"defaultMethodId": bank_account["id"]}

    assert factory.create_driver().put("/payout-methods", json=body).status_code == 404


def test_terms_give_the_fee_and_arrival_estimate_of_each_kind(driver):
    assert driver.get_json("/payout-methods")["terms"] == [
        {"kind": "bank", "feeCents": 0, "arrivalEstimate": "one_to_two_business_days"},
        {"kind": "card", "feeCents": 150, "arrivalEstimate": "within_minutes"},
    ]


@pytest.mark.parametrize("setting_overrides", [{"card_gateway_url": None}])
def test_card_is_not_offered_without_a_gateway(driver):
    assert [terms["kind"] for terms in driver.get_json("/payout-methods")["terms"]] == ["bank"]
