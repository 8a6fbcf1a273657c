from datetime import date
from functools import cached_property
from uuid import uuid4

from landside.auth.passwords import hash_password
from landside.auth.service import create_tokens
from landside.auth.sessions import start_session
from landside.drivers.models import Driver, DriverStatus, Vehicle
from landside.operators.api_keys import generate_key, store_api_key
from landside.operators.models import ApiKeyRole
from tests.support.api_clients import DriverClient, OperatorClient
from tests.support.clock import format_time_from_now

PASSWORD = "correct horse battery staple"
STAGES = ["en_route", "arrived", "on_board", "completed"]
AIRPORT_STOP = {
    "address": "Arrival Drive",
    "suburb": "Melbourne Airport",
    "lat": -37.6701,
    "lng": 144.8503,
}
CITY_STOP = {
    "address": "200 Swanston Street",
    "suburb": "Melbourne",
    "lat": -37.8150,
    "lng": 144.9660,
}


def build_terminal_payload(number):
    point = {"lat": round(-37.67 - number / 1000, 3), "lng": 144.85}
    return {
        "code": f"T{number}",
        "name": f"Terminal {number}",
        "pickupPoint": point,
        "dropoffPoint": point,
        "meetingInstructions": f"Meet at door {number}",
    }


def build_order_payload(**overrides):
    """Return an immediate order from MEL to the city whose net payout is A$75.00."""
    is_to_airport = overrides.get("direction") == "to_airport"
    return {
        "bookingReference": uuid4().hex,
        "type": "immediate",
        "direction": "from_airport",
        "airportCode": "MEL",
        "terminal": "T1",
        "pickup": CITY_STOP if is_to_airport else AIRPORT_STOP,
        "dropoff": AIRPORT_STOP if is_to_airport else CITY_STOP,
        "estimatedTripMinutes": 45,
        "passengerFirstName": "Passenger",
        "passengerPhone": "0491 570 157",
        "passengers": 2,
        "bags": 3,
        "fareCents": 8000,
        "tollsCents": 600,
        "airportFeeCents": 500,
        "commissionRateBps": 2000,
        **overrides,
    }


class Factory:
    """Creates test data. Orders are created through the API and returned as its JSON."""

    def __init__(self, context, client):
        self.context = context
        self.client = client

    def create_api_client(self, role):
        key = generate_key()
        with self.context.begin_transaction() as session:
            store_api_key(session, name="test", role=role, key=key)
        return OperatorClient(self.client, key)

    @cached_property
    def operator(self):
        """An operator's client. The airport MEL exists once this has been used."""
        operator = self.create_api_client(ApiKeyRole.OPERATOR)
        self.create_airport("MEL", "Australia/Melbourne", operator)
        return operator

    def create_airport(self, code, time_zone, operator=None):
        airport = {
            "name": f"{code} Airport",
            "timeZone": time_zone,
            "terminals": [build_terminal_payload(1), build_terminal_payload(2)],
        }
        operator = operator or self.operator
        operator.put(f"/operator/airports/{code}", json=airport).raise_for_status()

    def create_driver(self, *, seats=4, **overrides):
        """Return the client of a signed-in driver. `overrides` are Driver attributes."""
        attributes = {
            "email": f"driver-{uuid4().hex[:12]}@example.com",
            "password_hash": hash_password(PASSWORD),
            "name": "Test Driver",
            "phone": "+61491570156",
            "status": DriverStatus.APPROVED,
            "vehicle": Vehicle("Lexus", "ES", "1AB2CD", seats),
            "licence_expiry": date(2099, 1, 1),
            "time_zone": "Australia/Melbourne",
        }
        driver = Driver(**(attributes | overrides))
        with self.context.begin_transaction() as session:
            session.add(driver)
            session.flush()
            identity = start_session(session, driver.id, "device-a")
        tokens = create_tokens(self.context.settings, identity)
        return DriverClient(self.client, tokens, identity, driver.email)

    def create_order(self, **overrides):
        response = self.operator.post("/operator/orders", json=build_order_payload(**overrides))
        assert response.is_success, response.text
        return response.json()

    def create_reservation(self, pickup_at=None, *, driver=None, **overrides):
        """Create a reservation order, by default in 4 hours, and reserve it for `driver`."""
        if pickup_at is None and "flight" not in overrides:
            pickup_at = format_time_from_now(hours=4)
        order = self.create_order(type="reservation", scheduledPickupAt=pickup_at, **overrides)
        return driver.reserve(order).raise_for_status().json() if driver else order

    def create_trip(self, driver, stage="en_route", **overrides):
        """Create an order for `driver`, and advance it to `stage` at the current time."""
        pickup_at = None if "flight" in overrides else format_time_from_now(minutes=10)
        order = self.create_reservation(pickup_at, driver=driver, **overrides)
        for next_stage in STAGES[: STAGES.index(stage) + 1]:
            order = driver.send_stage(order, next_stage).raise_for_status().json()
        return order
