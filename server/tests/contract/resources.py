"""Creates one of each resource, through the API."""

from dataclasses import dataclass
from uuid import uuid4

from landside.operators.models import ApiKeyRole
from landside.orders.models import Order
from landside.payouts.card_settlement import send_card_payouts
from tests.support import payouts
from tests.support.api_clients import NEAR_AIRPORT, DriverClient
from tests.support.clock import format_time_from_now
from tests.support.roads import build_incident_payload, get_directions
from tests.support.uploads import upload_document, upload_recording


@dataclass
class Resources:
    """One of each resource that an operation can name. Those with an owner are `driver`'s."""

    driver: DriverClient
    other_driver: DriverClient
    # By security scheme.
    tokens: dict
    # By path parameter.
    ids: dict
    reservation_id: str
    card_payout_id: str
    event_ids: list
    relay_pin: str
    incident_payload: dict


def get_id(response):
    return response.raise_for_status().json()["id"]


def create_trip_ids(factory, driver):
    order = factory.create_order()
    offer = driver.get_offer()
    driver.accept(offer).raise_for_status()
    return {
        "order_id": order["id"],
        "offer_id": offer["id"],
        "recording_id": get_id(upload_recording(driver, order)),
    }


def create_payout_ids(operator, driver):
    method = payouts.add_bank_account(driver)
    setup_path = payouts.create_card_setup(driver)
    payouts.submit_card_form(driver, setup_path)
    return {
        "method_id": method["id"],
        "payout_id": payouts.create_payout(driver, method, 2000)["id"],
        "batch_id": payouts.create_batch(operator).rpartition("/")[2],
        "setup_id": setup_path.rpartition("/")[2],
    }


def create_resources(factory, driver):
    context, operator = factory.context, factory.operator
    other_driver = factory.create_driver()
    for funded_driver in (driver, other_driver):
        payouts.adjust_balance(operator, funded_driver, 100_000)
    card_payout = payouts.create_payout(driver, payouts.add_card(driver), 2000)
    send_card_payouts(context)
    incident_payload = build_incident_payload(get_directions(context).geometry)
    hook_turn = {"name": uuid4().hex, "point": NEAR_AIRPORT}
    # Raises an operator alert.
    driver.patch("/me", json={"licenceExpiry": "2031-01-01"}).raise_for_status()
    ids = {
        **create_trip_ids(factory, driver.go_online()),
        **create_payout_ids(operator, driver),
        "driver_id": str(driver.id),
        "document_id": get_id(upload_document(driver)),
        "alert_id": operator.get_json("/operator/alerts")["items"][0]["id"],
        "hook_turn_id": get_id(operator.post("/operator/hook-turns", json=hook_turn)),
        "incident_id": get_id(operator.post("/operator/incidents", json=incident_payload)),
        "code": "MEL",
        "kind": "insurance",
    }
    with context.begin_transaction() as session:
        relay_pin = session.get_one(Order, ids["order_id"]).relay_pin
    return Resources(
        driver=driver,
        other_driver=other_driver,
        tokens={
            "DriverAccessToken": driver.token,
            "OperatorApiKey": operator.token,
            "FlightFeedApiKey": factory.create_api_client(ApiKeyRole.FLIGHT_FEED).token,
            "CardGatewayApiKey": factory.create_api_client(ApiKeyRole.CARD_GATEWAY).token,
        },
        ids=ids,
        reservation_id=factory.create_reservation(format_time_from_now(hours=8), driver=driver)[
            "id"
        ],
        card_payout_id=card_payout["id"],
        event_ids=[event["payload"]["eventId"] for event in driver.list_events()],
        relay_pin=relay_pin,
        incident_payload=incident_payload,
    )
