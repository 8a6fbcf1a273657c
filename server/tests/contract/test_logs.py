import io
import json
import logging

import pytest
import structlog
from sqlalchemy import text

from landside.logs import configure_logging
from tests.contract.operations import OPERATIONS
from tests.contract.samples import build_sample_request
from tests.support.api_clients import NEAR_AIRPORT
from tests.support.factories import PASSWORD


@pytest.fixture
def read_logs(monkeypatch):
    """Log as production does. The returned function gives all that has been logged."""
    monkeypatch.setattr(logging.root, "handlers", [])
    structlog_config = structlog.get_config()
    configure_logging(structlog.processors.JSONRenderer())
    logging.root.handlers[0].setStream(stream := io.StringIO())
    yield stream.getvalue
    logging.captureWarnings(False)
    structlog.configure(**structlog_config)


def test_request_is_logged_as_json_under_the_id_of_its_response(driver, read_logs):
    response = driver.get("/me")

    record = json.loads(read_logs())
    assert (record["request_id"], record["endpoint"], record["status_code"]) == (
        response.headers["X-Request-Id"],
        "get_profile",
        200,
    )


def test_oversized_request_is_logged_once_with_its_413(driver, read_logs):
    driver.put("/me/online", content=b" " * 100_000)

    assert json.loads(read_logs())["status_code"] == 413


def test_no_operation_logs_a_secret_or_personal_data(client, resources, read_logs):
    for operation in OPERATIONS:
        token = resources.tokens.get(operation.scheme)
        build_sample_request(operation, resources).send(client, token)

    private_values = [
        *resources.tokens.values(),
        *(PASSWORD, resources.driver.refresh_token, resources.relay_pin),
        *("@example.com", "Driver One", "Passenger", "570 15", "+6149", "1AB2CD", "12345678"),
        *("Swanston", str(NEAR_AIRPORT["lat"]), "testclient"),
    ]
    assert read_logs().count("request_id") >= len(OPERATIONS)
    assert [value for value in private_values if value in read_logs()] == []


@pytest.fixture
def failed_response(context, driver, read_logs, monkeypatch):
    """The response to a request that violates a unique constraint on an email."""

    def insert_duplicate(session, _driver_id):
        session.execute(text("CREATE TEMPORARY TABLE emails (email text UNIQUE)"))
        session.execute(
            text("INSERT INTO emails VALUES (:email), (:email)"), {"email": driver.email}
        )

    monkeypatch.setattr("landside.drivers.endpoints.get_driver", insert_duplicate)
    return driver.get("/me")


def test_unexpected_error_returns_the_usual_error_body(failed_response):
    assert (failed_response.status_code, failed_response.json()["code"]) == (500, "internal_error")


def test_unexpected_error_is_logged_under_the_id_of_its_response(failed_response, read_logs):
    records = [json.loads(line) for line in read_logs().splitlines()]

    [record] = [record for record in records if "exception" in record]
    assert record["request_id"] == failed_response.headers["X-Request-Id"]


def test_logged_database_error_leaves_out_the_rows_values(driver, failed_response, read_logs):
    assert "UniqueViolation" in read_logs()
    assert driver.email not in read_logs()
