from datetime import timedelta
from functools import partial

import pytest

from tests.support.concurrency import run_concurrently

NEW_DRIVER = {
    "email": "Driver@Example.com",
    "name": "Test Driver",
    "phone": "0491 570 156",
    "vehicle": {"make": "Lexus", "model": "ES", "plate": "1AB2CD", "seats": 4},
    "licenceExpiry": "2030-01-01",
    "timeZone": "Australia/Melbourne",
}


def create_driver(operator, **overrides):
    return operator.post("/operator/drivers", json=NEW_DRIVER | overrides).json()


def test_new_driver_is_pending_with_recording_off(operator):
    driver = create_driver(operator)

    assert (driver["status"], driver["recordingEnabled"]) == ("pending", False)


def test_email_in_another_case_is_a_duplicate(operator):
    create_driver(operator)

    body = create_driver(operator, email=" driver@example.com")

    assert body["fields"][0]["code"] == "email_in_use"


def test_unknown_time_zone_is_refused(operator):
    assert create_driver(operator, timeZone="Melbourne")["fields"][0]["field"] == "timeZone"


def test_approved_driver_leaves_the_pending_list(operator):
    operator.post(f"/operator/drivers/{create_driver(operator)['id']}/approve")

    assert operator.get_json("/operator/drivers", status="pending")["items"] == []


def test_operator_can_change_the_time_zone(operator, driver):
    operator.patch(f"/operator/drivers/{driver.id}", json={"timeZone": "Australia/Perth"})

    assert driver.get_json("/me")["timeZone"] == "Australia/Perth"


def test_suspension_is_audited(operator, driver):
    operator.post(f"/operator/drivers/{driver.id}/suspend")

    [record] = operator.get_json("/operator/audit-records")["items"]

    assert (record["action"], record["subjectId"]) == ("suspend_driver", str(driver.id))


def test_suspension_raises_an_alert_for_a_reserved_order(factory, operator, driver):
    factory.create_reservation(driver=driver)

    operator.post(f"/operator/drivers/{driver.id}/suspend")

    assert operator.list_alert_kinds() == ["suspended_driver_has_order"]


@pytest.mark.parametrize(
    ("age_seconds", "expected_state"), [(14, "connected"), (15, "reconnecting"), (120, "offline")]
)
def test_connection_state_follows_the_positions_age(
    operator, driver, clock, age_seconds, expected_state
):
    driver.go_online()
    clock.shift(timedelta(seconds=age_seconds))

    session = operator.get_json(f"/operator/drivers/{driver.id}")["session"]

    assert session["connectionState"] == expected_state


def test_concurrent_requests_with_one_email_create_one_driver(operator):
    create = partial(operator.post, "/operator/drivers", json=NEW_DRIVER)

    responses = run_concurrently([create] * 8)

    assert sorted(response.status_code for response in responses) == [201] + [422] * 7
