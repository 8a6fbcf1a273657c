"""Each HTTP limit in docs/deployment.md accepts its stated value and refuses one more."""

from uuid import uuid4

import pytest

from tests.contract.operations import OPERATIONS
from tests.contract.samples import build_flight, build_sample_request
from tests.support.api_clients import NEAR_AIRPORT
from tests.support.clock import format_time_from_now

KIB = 1024
JSON_HEADERS = {"Content-Type": "application/json"}
PAGED_OPERATIONS = [item for item in OPERATIONS if "limit" in item.list_parameter_names("query")]


@pytest.mark.parametrize(("size", "expected_status"), [(64 * KIB, 200), (64 * KIB + 1, 413)])
def test_json_body_limit_is_64_kib(driver, size, expected_status):
    content = b'{"online": false}'.ljust(size)

    response = driver.put("/me/online", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


def test_body_limit_applies_without_a_content_length(client):
    chunks = (b" " * KIB for _ in range(65))

    assert client.post("/auth/login", content=chunks, headers=JSON_HEADERS).status_code == 413


@pytest.mark.parametrize(("size", "expected_status"), [(KIB * KIB, 200), (KIB * KIB + 1, 413)])
def test_flight_feed_body_limit_is_1_mib(flight_feed, size, expected_status):
    content = b'{"updates": []}'.ljust(size)

    response = flight_feed.post("/flight-feed/updates", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


@pytest.mark.parametrize("content", [b"[" * 50_000, b"1" * 5000, b"\xff\xfe{", b'{"a": "\xed\xa0'])
def test_unparsable_json_is_a_client_error(client, content):
    assert client.post("/auth/login", content=content, headers=JSON_HEADERS).is_client_error


@pytest.mark.parametrize(("count", "expected_status"), [(200, 200), (201, 422)])
def test_location_batch_limit_is_200(driver, count, expected_status):
    location = {
        **NEAR_AIRPORT,
        "at": format_time_from_now(),
        **dict.fromkeys(["heading", "speedMps", "accuracyMeters"], 12.345678901234567),
    }

    response = driver.post("/locations", json={"locations": [location] * count})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("count", "expected_status"), [(200, 204), (201, 422)])
def test_acknowledgement_batch_limit_is_200(driver, count, expected_status):
    body = {"eventIds": [str(uuid4()) for _ in range(count)]}

    assert driver.post("/events/acknowledge", json=body).status_code == expected_status


@pytest.mark.parametrize(("count", "expected_status"), [(1000, 200), (1001, 422)])
def test_flight_batch_limit_is_1000(flight_feed, count, expected_status):
    response = flight_feed.post("/flight-feed/updates", json={"updates": [build_flight()] * count})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("limit", "expected_status"), [(100, 200), (101, 422)])
def test_page_size_limit_is_100_on_every_list(client, resources, limit, expected_status):
    statuses = set()
    for operation in PAGED_OPERATIONS:
        request = build_sample_request(operation, resources)
        request.query["limit"] = limit
        statuses.add(request.send(client, resources.tokens[operation.scheme]).status_code)

    assert statuses == {expected_status}
