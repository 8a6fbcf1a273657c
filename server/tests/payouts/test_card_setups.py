import pytest

from landside.payouts.card_setups import CARD_SETUP_TTL
from tests.support.mail import deliver_mail
from tests.support.payouts import add_card, create_card_setup, submit_card_form


@pytest.fixture
def submitted_setup_path(driver):
    setup_path = create_card_setup(driver)
    submit_card_form(driver, setup_path)
    return setup_path


def test_completed_form_adds_the_card(driver):
    add_card(driver, "0417")

    [method] = driver.get_json("/payout-methods")["items"]
    assert method["label"] == "Debit card ···0417"


def test_adding_a_card_emails_the_driver(context, driver):
    add_card(driver)

    assert [mail.subject for mail in deliver_mail(context)] == ["A payout method was added"]


def test_card_setup_needs_the_password(driver):
    response = driver.post("/card-setups", json={"password": "wrong"})

    assert response.json()["fields"][0]["code"] == "incorrect_password"


def test_completing_before_the_form_is_submitted_returns_409(driver):
    setup_path = create_card_setup(driver)
    driver.post(f"{setup_path}/form").raise_for_status()

    assert driver.post(f"{setup_path}/complete").json()["code"] == "card_setup_incomplete"


def test_one_setup_adds_only_one_card(driver, submitted_setup_path):
    first = driver.post(f"{submitted_setup_path}/complete").json()
    submit_card_form(driver, submitted_setup_path, "9999")

    assert driver.post(f"{submitted_setup_path}/complete").json() == first


def test_expired_setup_adds_no_card(driver, clock, submitted_setup_path):
    clock.shift(CARD_SETUP_TTL)

    assert driver.post(f"{submitted_setup_path}/complete").json()["code"] == "card_setup_expired"


def test_another_driver_cannot_complete_a_setup(factory, submitted_setup_path):
    assert factory.create_driver().post(f"{submitted_setup_path}/complete").status_code == 404


@pytest.mark.parametrize("setting_overrides", [{"card_gateway_url": None}])
def test_form_is_refused_without_a_gateway(driver):
    response = driver.post(f"{create_card_setup(driver)}/form")

    assert response.json()["code"] == "card_payouts_unavailable"
