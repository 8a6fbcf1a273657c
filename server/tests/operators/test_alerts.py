import pytest


@pytest.fixture(autouse=True)
def resolve_alert(operator, driver):
    driver.patch("/me", json={"licenceExpiry": "2031-01-01"})
    [alert] = operator.get_json("/operator/alerts")["items"]
    operator.post(f"/operator/alerts/{alert['id']}/resolve").raise_for_status()


def test_resolved_alert_leaves_the_list(operator):
    assert operator.list_alert_kinds() == []


def test_resolved_alert_is_listed_on_request(operator):
    [alert] = operator.get_json("/operator/alerts", includeResolved=True)["items"]

    assert alert["message"] == "The driver changed licenceExpiry from 2099-01-01 to 2031-01-01"
