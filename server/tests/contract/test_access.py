"""Calls every operation of openapi.json with each credential that must not open it."""

import pytest

from tests.contract.operations import DOCUMENT, DRIVER_SCHEME, OPERATIONS
from tests.contract.samples import build_sample_request
from tests.support.factories import PASSWORD

PROTECTED_OPERATIONS = [operation for operation in OPERATIONS if operation.scheme]
# Logging out would end the session that the later requests use.
DRIVER_OPERATIONS = sorted(
    (operation for operation in OPERATIONS if operation.scheme == DRIVER_SCHEME),
    key=lambda operation: operation.name == "log_out",
)


@pytest.fixture
def call_operations(client, resources):
    def call(operations, token):
        return {
            operation.name: build_sample_request(operation, resources).send(client, token)
            for operation in operations
        }

    return call


def find_unexpected_statuses(responses, expected_statuses):
    return {
        name: response.status_code
        for name, response in responses.items()
        if response.status_code not in expected_statuses
    }


def list_owned_ids(resources):
    ids = [value for name, value in resources.ids.items() if name.endswith("_id")]
    return [*ids, resources.reservation_id]


def names_owned_resource(operation, resources):
    request = build_sample_request(operation, resources)
    return any(value in f"{request.path}{request.body}" for value in list_owned_ids(resources))


def test_only_sign_in_and_health_operations_are_public():
    assert {operation.path for operation in OPERATIONS if not operation.scheme} == {
        "/auth/login",
        "/auth/password-reset/confirm",
        "/auth/password-reset/request",
        "/auth/refresh",
        "/health/live",
        "/health/ready",
    }


def test_every_operator_path_requires_an_operator_key():
    operator_operations = [item for item in OPERATIONS if item.path.startswith("/operator/")]

    assert {operation.scheme for operation in operator_operations} == {"OperatorApiKey"}


@pytest.mark.parametrize("token", [None, "not-a-token"])
def test_missing_or_malformed_credential_returns_401(call_operations, token):
    responses = call_operations(PROTECTED_OPERATIONS, token)

    assert find_unexpected_statuses(responses, {401}) == {}


@pytest.mark.parametrize("scheme", DOCUMENT["components"]["securitySchemes"])
def test_credential_of_another_kind_returns_401(call_operations, resources, scheme):
    operations = [operation for operation in PROTECTED_OPERATIONS if operation.scheme != scheme]

    responses = call_operations(operations, resources.tokens[scheme])

    assert find_unexpected_statuses(responses, {401}) == {}


def test_refresh_token_as_a_bearer_token_returns_401(call_operations, resources):
    responses = call_operations(PROTECTED_OPERATIONS, resources.driver.refresh_token)

    assert find_unexpected_statuses(responses, {401}) == {}


def test_token_of_a_replaced_session_returns_session_replaced(client, call_operations, resources):
    body = {"email": resources.driver.email, "password": PASSWORD, "deviceId": "device-b"}
    client.post("/auth/login", json=body).raise_for_status()

    responses = call_operations(DRIVER_OPERATIONS, resources.driver.token)

    assert {response.json()["code"] for response in responses.values()} == {"session_replaced"}


def test_another_driver_is_refused_each_named_resource(call_operations, resources):
    operations = [
        operation
        for operation in DRIVER_OPERATIONS
        # Acknowledging ignores unknown ids, and a test below shows that it changes nothing.
        if names_owned_resource(operation, resources) and operation.name != "acknowledge_events"
    ]

    responses = call_operations(operations, resources.other_driver.token)

    assert find_unexpected_statuses(responses, {404}) == {"reserve_order": 409}


def test_another_driver_receives_none_of_the_owners_data(call_operations, resources):
    responses = call_operations(DRIVER_OPERATIONS, resources.other_driver.token)

    text = "".join(response.text for response in responses.values() if response.is_success)
    private_values = [*list_owned_ids(resources), resources.driver.email, resources.relay_pin]
    assert [value for value in private_values if value in text] == []


def test_another_driver_changes_none_of_the_owners_data(call_operations, resources):
    def read_owner_data():
        operations = [operation for operation in DRIVER_OPERATIONS if operation.method == "GET"]
        responses = call_operations(operations, resources.driver.token)
        return {name: response.content for name, response in responses.items()}

    expected_data = read_owner_data()

    call_operations(DRIVER_OPERATIONS, resources.other_driver.token)

    assert read_owner_data() == expected_data
