from typing import Any

import httpx2

from dev.accounts import ACCOUNTS
from dev.simulator.orders import Payload

REFERENCE_PREFIX = "SIM-"


class SimulatorApi:
    """The operator and flight feed calls that the simulator makes."""

    def __init__(self, client: httpx2.Client) -> None:
        self.client = client

    def request(self, method: str, path: str, **options: Any) -> Any:
        is_feed = path.startswith("/flight-feed")
        key = ACCOUNTS.flight_feed_api_key if is_feed else ACCOUNTS.operator_api_key
        headers = {"Authorization": f"Bearer {key}"}
        return (
            self.client.request(method, path, headers=headers, **options).raise_for_status().json()
        )

    def list_drivers(self) -> list[Payload]:
        drivers = self.request("GET", "/operator/drivers?status=approved")["items"]
        return [self.request("GET", f"/operator/drivers/{driver['id']}") for driver in drivers]

    def list_orders(self, *statuses: str) -> list[Payload]:
        return [
            order
            for status in statuses
            for order in self.request("GET", f"/operator/orders?status={status}&limit=100")["items"]
        ]

    def list_own_orders(self, *statuses: str) -> list[Payload]:
        """Leave out the orders that a developer created by hand."""
        orders = self.list_orders(*statuses)
        return [order for order in orders if order["bookingReference"].startswith(REFERENCE_PREFIX)]

    def create_order(self, reference: str, order: Payload) -> None:
        body = {"bookingReference": REFERENCE_PREFIX + reference, **order}
        self.request("POST", "/operator/orders", json=body)

    def cancel_order(self, order: Payload) -> None:
        self.request("POST", f"/operator/orders/{order['id']}/cancel")

    def send_flight_updates(self, updates: list[Payload]) -> None:
        self.request("POST", "/flight-feed/updates", json={"updates": updates})
