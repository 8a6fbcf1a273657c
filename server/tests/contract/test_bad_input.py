"""No request gets a 500, whatever its input."""

import copy
import itertools
import math

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis.core import NOT_SET

from landside.rate_limits import RateLimit
from tests.contract.operations import DOCUMENT, OPERATIONS
from tests.contract.samples import build_sample_request

EXAMPLE_COUNT = 8
EXTREME_VALUES = [
    "a\0b",
    "\ud800",
    "",
    "x" * 3000,
    "٢٠",
    -1,
    2**31,
    2**63,
    10**400,
    1e308,
    math.nan,
    math.inf,
    None,
    [[]],
    {"\ud800": "\0"},
    "0001-01-01",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "9999999999999999_" + "f" * 32,
]
# Each removes something that other operations need, so they run last, in this order.
DESTRUCTIVE_NAMES = [
    "cancel_reservation",
    "remove_payout_method",
    "unassign_order",
    "cancel_order",
    "log_out",
    "suspend_driver",
]
# An operation with a body can change the resources, so each has a test to itself.
OPERATION_GROUPS = {
    **{operation.name: [operation] for operation in OPERATIONS if operation.has_body},
    "operations_without_a_body": [operation for operation in OPERATIONS if not operation.has_body],
}


def list_key_paths(value, prefix=()):
    """Return the path of keys and indexes to each value inside `value`."""
    if isinstance(value, list):
        value = dict(enumerate(value[:1]))
    if not isinstance(value, dict):
        return []
    return [
        key_path
        for key, child in value.items()
        for key_path in [(*prefix, key), *list_key_paths(child, (*prefix, key))]
    ]


def list_inputs(request):
    parameters = [
        (location, name)
        for location in ("path", "query", "header")
        for name in request.operation.list_parameter_names(location)
    ]
    return parameters + list_key_paths(request.body, ("body",))


def replace_input(request, key_path, value):
    request.body = copy.deepcopy(request.body)
    container = vars(request)
    for key in key_path[:-1]:
        container = container[key]
    container[key_path[-1]] = value


@pytest.fixture(autouse=True)
def disable_rate_limits(monkeypatch):
    """A 429 would otherwise answer most of these requests before their input is used."""
    monkeypatch.setattr(RateLimit, "consume", lambda *_arguments: None)


def send_sample(client, resources, request):
    return request.send(client, resources.tokens.get(request.operation.scheme))


def test_every_sample_request_reaches_its_endpoint(client, resources):
    """The other tests rely on this: a request that is already invalid would prove nothing."""
    ranks = {name: rank for rank, name in enumerate(DESTRUCTIVE_NAMES)}
    operations = sorted(OPERATIONS, key=lambda operation: ranks.get(operation.name, -1))
    refusals = {}
    for operation in operations:
        response = send_sample(client, resources, build_sample_request(operation, resources))
        if response.status_code in (401, 404) or "validation_error" in response.text:
            refusals[operation.name] = response.text

    assert refusals == {}


@pytest.mark.parametrize("group_name", OPERATION_GROUPS)
def test_extreme_value_in_any_input_gives_no_server_error(client, resources, group_name):
    for operation in OPERATION_GROUPS[group_name]:
        key_paths = list_inputs(build_sample_request(operation, resources))
        for key_path, value in itertools.product(key_paths, EXTREME_VALUES):
            request = build_sample_request(operation, resources)
            replace_input(request, key_path, value)

            response = send_sample(client, resources, request)

            assert not response.is_server_error, (operation.name, key_path, value)


@pytest.mark.parametrize("mode", schemathesis.GenerationMode)
def test_generated_requests_give_no_server_error(client, resources, mode):
    schema = schemathesis.openapi.from_dict(DOCUMENT)
    schema.config.generation.update(with_security_parameters=False)

    def check_operation(operation):
        sample = build_sample_request(operation, resources)
        strategy = schema[operation.path][operation.method].as_strategy(mode)

        @settings(
            max_examples=EXAMPLE_COUNT,
            derandomize=True,
            deadline=None,
            phases=[Phase.generate],
            suppress_health_check=list(HealthCheck),
        )
        @given(strategy)
        def check_case(case):
            # A random id would always stop at the 404.
            sample.query = case.query or {}
            if case.media_type == "application/json" and case.body is not NOT_SET:
                sample.body = case.body
            response = send_sample(client, resources, sample)
            assert not response.is_server_error, response.text

        check_case()

    for operation in OPERATIONS:
        if operation.has_body or operation.list_parameter_names("query"):
            check_operation(operation)
