from tests.support.factories import build_terminal_payload


def save_terminals(operator, terminals):
    airport = {"name": "Melbourne Airport", "timeZone": "Australia/Melbourne"}
    return operator.put("/operator/airports/mel", json={**airport, "terminals": terminals})


def test_saving_an_airport_replaces_its_terminals(operator, driver):
    save_terminals(operator, [build_terminal_payload(2), build_terminal_payload(3)])

    [airport] = driver.get_json("/airports")["items"]

    assert [terminal["code"] for terminal in airport["terminals"]] == ["T2", "T3"]


def test_edited_meeting_instructions_reach_an_existing_order(factory, operator, driver):
    order = factory.create_reservation(driver=driver)

    save_terminals(operator, [build_terminal_payload(1) | {"meetingInstructions": "Meet outside"}])

    assert driver.get_order(order)["meetingInstructions"] == "Meet outside"


def test_repeated_terminal_code_is_refused(operator):
    response = save_terminals(operator, [build_terminal_payload(1)] * 2)

    assert response.json()["fields"][0]["field"] == "terminals"
