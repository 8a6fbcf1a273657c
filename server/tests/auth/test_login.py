from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from landside.auth.service import ADDRESS_LOGIN_LIMIT
from landside.drivers.models import Driver, DriverStatus
from landside.main import create_app
from tests.support.auth import log_in
from tests.support.concurrency import run_concurrently
from tests.support.factories import PASSWORD


def fail_logins(client, email, count=5):
    for _ in range(count):
        log_in(client, email, "wrong")


def test_login_returns_an_access_token_for_the_driver(client, driver):
    token = log_in(client, driver.email).json()["accessToken"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == driver.email


def test_login_replaces_the_active_device_id(client, driver):
    assert log_in(client, driver.email).json()["driver"]["activeDeviceId"] == "device-b"


def test_login_ignores_email_case_and_surrounding_spaces(client, driver):
    assert log_in(client, f"  {driver.email.upper()} ").status_code == 200


def test_password_is_stored_as_an_argon2_hash(context, driver):
    with context.begin_transaction() as session:
        assert session.scalar(select(Driver.password_hash)).startswith("$argon2id$")


def test_login_returns_401_for_a_wrong_password(client, driver):
    response = log_in(client, driver.email, "wrong")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_login_returns_the_same_body_for_known_and_unknown_emails(client, driver):
    known_response = log_in(client, driver.email, "wrong")
    unknown_response = log_in(client, "unknown@example.com", "wrong")

    assert known_response.json() == unknown_response.json()


def test_login_returns_401_when_the_driver_has_no_password(client, factory):
    driver = factory.create_driver(password_hash=None)

    assert log_in(client, driver.email).status_code == 401


def test_login_returns_403_with_pending_flag_for_a_pending_driver(client, factory):
    driver = factory.create_driver(status=DriverStatus.PENDING)

    response = log_in(client, driver.email)

    assert (response.status_code, response.json()["pending"]) == (403, True)


def test_login_returns_403_for_a_suspended_driver(client, factory):
    driver = factory.create_driver(status=DriverStatus.SUSPENDED)

    assert log_in(client, driver.email).json()["code"] == "account_suspended"


@pytest.mark.parametrize("status", [DriverStatus.PENDING, DriverStatus.SUSPENDED])
def test_login_hides_the_status_when_the_password_is_wrong(client, factory, status):
    driver = factory.create_driver(status=status)

    assert log_in(client, driver.email, "wrong").json()["code"] == "invalid_credentials"


def test_validation_error_does_not_echo_the_password(client):
    response = client.post("/auth/login", json={"email": "invalid", "password": PASSWORD})

    assert PASSWORD not in response.text


def test_login_returns_429_with_the_remaining_wait_after_five_failures(client, driver, clock):
    fail_logins(client, driver.email)
    clock.shift(timedelta(seconds=18))

    response = log_in(client, driver.email)

    assert (response.status_code, response.json()["retryAfterSec"]) == (429, 42)


def test_login_succeeds_once_the_wait_has_passed(client, driver, clock):
    fail_logins(client, driver.email)
    clock.shift(timedelta(seconds=61))

    assert log_in(client, driver.email).status_code == 200


def test_successful_logins_are_not_rate_limited(client, driver):
    status_codes = {log_in(client, driver.email).status_code for _ in range(7)}

    assert status_codes == {200}


def test_hourly_limit_applies_to_slow_guessing(client, driver, clock):
    for _ in range(4):
        fail_logins(client, driver.email)
        clock.shift(timedelta(minutes=2))

    assert log_in(client, driver.email).json()["retryAfterSec"] == 52 * 60


def test_concurrent_guesses_cannot_exceed_the_limit(client, driver):
    responses = run_concurrently([lambda: log_in(client, driver.email, "wrong")] * 12)

    assert [response.status_code for response in responses].count(401) == 5


def test_address_limit_applies_across_emails(context, client, driver):
    for _ in range(100):
        ADDRESS_LOGIN_LIMIT.consume(context, "testclient")

    assert log_in(client, driver.email).status_code == 429


def test_replicas_share_the_rate_limit(context, client, driver):
    fail_logins(client, driver.email)

    with TestClient(create_app(context)) as second_replica:
        assert log_in(second_replica, driver.email).status_code == 429


def test_rate_limit_does_not_affect_a_signed_in_driver(client, driver):
    fail_logins(client, driver.email, count=6)

    assert driver.get("/me").status_code == 200
