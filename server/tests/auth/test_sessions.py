from datetime import timedelta

import pytest
from jose import jwt

from tests.support.auth import log_in
from tests.support.concurrency import run_concurrently


def refresh_tokens(client, token):
    return client.post("/auth/refresh", json={"refreshToken": token})


def test_refresh_returns_a_working_access_token(client, driver):
    driver.token = refresh_tokens(client, driver.refresh_token).json()["accessToken"]

    assert driver.get("/me").status_code == 200


def test_refresh_token_stays_valid_after_use(client, driver):
    responses = run_concurrently([lambda: refresh_tokens(client, driver.refresh_token)] * 3)

    assert [response.status_code for response in responses] == [200] * 3


@pytest.mark.parametrize("setting_overrides", [{"access_token_ttl_seconds": 900}])
def test_expired_access_token_returns_invalid_token(driver, clock):
    clock.shift(timedelta(seconds=901))

    assert driver.get("/me").json()["code"] == "invalid_token"


def test_access_token_cannot_refresh(client, driver):
    assert refresh_tokens(client, driver.token).json()["code"] == "invalid_token"


def test_refresh_token_cannot_authorise_a_request(driver):
    driver.token = driver.refresh_token

    assert driver.get("/me").json()["code"] == "invalid_token"


def test_token_signed_with_another_secret_is_refused(driver):
    driver.token = jwt.encode(jwt.get_unverified_claims(driver.token), "another secret")

    assert driver.get("/me").json()["code"] == "invalid_token"


def test_replaced_session_fails_on_http(client, driver):
    log_in(client, driver.email).raise_for_status()

    assert driver.get("/me").json()["code"] == "session_replaced"


def test_replaced_session_fails_on_refresh(client, driver):
    log_in(client, driver.email).raise_for_status()

    assert refresh_tokens(client, driver.refresh_token).json()["code"] == "session_replaced"


def test_replaced_session_gets_no_offers(client, factory, driver):
    driver.go_online()
    log_in(client, driver.email).raise_for_status()

    assert factory.create_order()["status"] == "open"


def test_logout_ends_the_session(driver):
    driver.post("/auth/logout")

    assert driver.get("/me").json()["code"] == "session_ended"


def test_logout_during_a_trip_raises_an_alert(factory, operator, driver):
    factory.create_trip(driver)

    driver.post("/auth/logout")

    assert operator.list_alert_kinds() == ["logout_during_trip"]


def test_suspension_ends_the_session(operator, driver):
    operator.post(f"/operator/drivers/{driver.id}/suspend")

    assert driver.get("/me").json()["code"] == "account_suspended"
