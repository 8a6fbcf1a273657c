import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from landside.models import metadata
from landside.password_resets.models import PasswordReset
from landside.password_resets.service import ADDRESS_RESET_LIMIT, CODE_TTL, MAX_FAILURE_COUNT
from landside.password_resets.tasks import delete_expired_resets
from tests.support.auth import log_in
from tests.support.concurrency import run_concurrently
from tests.support.factories import PASSWORD
from tests.support.mail import deliver_mail

NEW_PASSWORD = "a new long password"
UNKNOWN_EMAIL = "unknown@example.com"


def request_reset(client, email):
    return client.post("/auth/password-reset/request", json={"email": email})


def confirm_reset(client, email, code, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return client.post("/auth/password-reset/confirm", json=body)


def request_code(context, client, email):
    request_reset(client, email).raise_for_status()
    return re.search(r"\d{8}", deliver_mail(context)[-1].body)[0]


@pytest.fixture
def code(context, client, driver):
    return request_code(context, client, driver.email)


def test_new_driver_sets_a_first_password(context, client, factory):
    email = factory.create_driver(password_hash=None).email

    confirm_reset(client, email, request_code(context, client, email))

    assert log_in(client, email, NEW_PASSWORD).status_code == 200


def test_reset_invalidates_the_old_password(client, driver, code):
    confirm_reset(client, driver.email, code)

    assert log_in(client, driver.email, PASSWORD).json()["code"] == "invalid_credentials"


def test_reset_ends_the_session(client, driver, code):
    confirm_reset(client, driver.email, code)

    assert driver.get("/me").json()["code"] == "session_ended"


def test_reset_clears_the_login_rate_limit(client, driver, code):
    for _ in range(5):
        log_in(client, driver.email, "wrong")

    confirm_reset(client, driver.email, code)

    assert log_in(client, driver.email, NEW_PASSWORD).status_code == 200


def test_request_alone_keeps_the_session(client, driver):
    request_reset(client, driver.email)

    assert driver.get("/me").status_code == 200


def test_confirmation_ignores_case_and_separators(client, driver, code):
    response = confirm_reset(client, f" {driver.email.upper()} ", f" {code[:4]} - {code[4:]}\n")

    assert response.status_code == 204


def test_unknown_email_gets_the_same_response(client, driver):
    known, unknown = (request_reset(client, email) for email in (driver.email, UNKNOWN_EMAIL))

    assert (unknown.status_code, unknown.content) == (known.status_code, known.content)


def test_unknown_email_is_sent_no_mail(context, client):
    request_reset(client, UNKNOWN_EMAIL)

    assert deliver_mail(context) == []


def test_code_is_not_readable_in_the_database(context, client, driver):
    request_reset(client, driver.email)
    with context.begin_transaction() as session:
        dump = repr([session.execute(table.select()).all() for table in metadata.tables.values()])

    assert re.search(r"\d{8}", deliver_mail(context)[0].body)[0] not in dump


def test_concurrent_confirmations_use_the_code_once(client, driver, code):
    responses = run_concurrently([lambda: confirm_reset(client, driver.email, code)] * 2)

    assert sorted(response.status_code for response in responses) == [204, 422]


def test_code_of_another_driver_is_refused(context, client, factory, code):
    other_email = factory.create_driver().email
    request_code(context, client, other_email)

    assert confirm_reset(client, other_email, code).json()["code"] == "invalid_reset_code"


def test_new_code_replaces_the_previous_one(context, client, driver, code):
    request_code(context, client, driver.email)

    assert confirm_reset(client, driver.email, code).json()["code"] == "invalid_reset_code"


@pytest.mark.parametrize(
    ("age", "expected_status"), [(CODE_TTL - timedelta(seconds=1), 204), (CODE_TTL, 422)]
)
def test_code_lasts_30_minutes(client, clock, driver, code, age, expected_status):
    clock.shift(age)

    assert confirm_reset(client, driver.email, code).status_code == expected_status


@pytest.mark.parametrize(
    ("failure_count", "expected_status"), [(MAX_FAILURE_COUNT - 1, 204), (MAX_FAILURE_COUNT, 422)]
)
def test_code_allows_five_attempts(client, driver, code, failure_count, expected_status):
    for _ in range(failure_count):
        confirm_reset(client, driver.email, "wrong")

    assert confirm_reset(client, driver.email, code).status_code == expected_status


def test_short_password_is_reported_on_its_field(client, driver, code):
    response = confirm_reset(client, driver.email, code, "123456789")

    assert [error["field"] for error in response.json()["fields"]] == ["password"]


def test_short_password_does_not_use_the_code(client, driver, code):
    confirm_reset(client, driver.email, code, "short")

    assert confirm_reset(client, driver.email, code).status_code == 204


def test_fourth_request_for_an_email_is_rate_limited(client):
    for _ in range(3):
        request_reset(client, UNKNOWN_EMAIL)

    assert request_reset(client, UNKNOWN_EMAIL).json()["retryAfterSec"] == 600


def test_confirmations_from_one_address_are_rate_limited(context, client):
    for _ in range(100):
        ADDRESS_RESET_LIMIT.consume(context, "testclient")

    assert confirm_reset(client, UNKNOWN_EMAIL, "12345678").status_code == 429


def test_only_expired_resets_are_deleted(context, client, clock, driver):
    request_reset(client, UNKNOWN_EMAIL)
    clock.shift(CODE_TTL)
    request_reset(client, driver.email)

    delete_expired_resets(context)

    with context.begin_transaction() as session:
        assert len(session.scalars(select(PasswordReset)).all()) == 1
