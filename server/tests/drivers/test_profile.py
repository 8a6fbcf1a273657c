from datetime import date

import pytest

VEHICLE = {"make": "Lexus", "model": "ES", "plate": "1AB2CD", "seats": 4}


@pytest.mark.parametrize("phone", ["0491 570 006", "+61491570006", "(04) 9157-0006"])
def test_phone_is_accepted_as_typed(driver, phone):
    assert driver.patch("/me", json={"phone": phone}).json()["phone"] == "0491 570 006"


def test_plate_is_stored_in_upper_case(driver):
    response = driver.patch("/me", json={"vehicle": {**VEHICLE, "plate": " xyz123 "}})

    assert response.json()["vehicle"]["plate"] == "XYZ123"


@pytest.mark.parametrize(
    ("expected_field", "patch"),
    [
        ("name", {"name": "  "}),
        ("name", {"name": None}),
        ("phone", {"phone": "0491"}),
        ("vehicle.seats", {"vehicle": {**VEHICLE, "seats": 0}}),
        ("licenceExpiry", {"licenceExpiry": "2027-02-30"}),
        ("status", {"status": "approved"}),
    ],
)
def test_invalid_field_returns_422_that_names_it(driver, expected_field, patch):
    assert driver.patch("/me", json=patch).json()["fields"][0]["field"] == expected_field


@pytest.mark.parametrize(
    ("patch", "expected_alert_count"),
    [
        ({"licenceExpiry": "2031-01-01"}, 1),
        ({"vehicle": {**VEHICLE, "plate": "XYZ123"}}, 1),
        ({"vehicle": {**VEHICLE, "seats": 6}}, 1),
        ({"vehicle": {**VEHICLE, "model": "LS"}, "name": "Another Name"}, 0),
    ],
)
def test_edit_of_licence_plate_or_seats_raises_an_alert(
    operator, driver, patch, expected_alert_count
):
    driver.patch("/me", json=patch).raise_for_status()

    assert operator.list_alert_kinds() == ["driver_details_changed"] * expected_alert_count


@pytest.mark.parametrize(
    ("expiry", "expected_status"),
    [
        (date(2027, 4, 2), "valid"),
        (date(2027, 4, 1), "expiring"),
        (date(2027, 3, 2), "expiring"),
        (date(2027, 3, 1), "expired"),
    ],
)
def test_licence_status_uses_the_drivers_local_date(factory, expiry, expected_status):
    driver = factory.create_driver(licence_expiry=expiry)

    assert driver.get_json("/me")["licenceStatus"] == expected_status


def test_expired_licence_blocks_going_online(factory):
    driver = factory.create_driver(licence_expiry=date(2027, 3, 1))

    assert driver.put("/me/online", json={"online": True}).json()["code"] == "licence_expired"
