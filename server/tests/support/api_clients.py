from functools import partialmethod

from landside.clock import get_current_time

NEAR_AIRPORT = {"lat": -37.69, "lng": 144.87}


class ApiClient:
    """Sends requests with one bearer token."""

    def __init__(self, client, token):
        self.client = client
        self.token = token

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def get_json(self, path, **params):
        return self.get(path, params=params).raise_for_status().json()


class OperatorClient(ApiClient):
    def get_order(self, order):
        return self.get_json(f"/operator/orders/{order['id']}")

    def list_alert_kinds(self):
        return [alert["kind"] for alert in self.get_json("/operator/alerts")["items"]]


class DriverClient(ApiClient):
    def __init__(self, client, tokens, identity, email):
        super().__init__(client, tokens.access_token)
        self.refresh_token = tokens.refresh_token
        self.identity = identity
        self.id = identity.driver_id
        self.email = email

    def report_location(self, position=NEAR_AIRPORT, **fields):
        location = {**position, "at": get_current_time().isoformat(), **fields}
        return self.post("/locations", json={"locations": [location]})

    def go_online(self, position=NEAR_AIRPORT):
        self.put("/me/online", json={"online": True}).raise_for_status()
        self.report_location(position).raise_for_status()
        return self

    def get_offer(self):
        return self.get_json("/me/state")["offer"]

    def accept(self, offer):
        return self.post(f"/offers/{offer['id']}/accept")

    def get_order(self, order):
        return self.get_json(f"/orders/{order['id']}")

    def reserve(self, order):
        return self.post(f"/reservations/{order['id']}/reserve")

    def send_stage(self, order, stage, occurred_at=None):
        body = {"stage": stage, "occurredAt": occurred_at or get_current_time().isoformat()}
        return self.post(f"/orders/{order['id']}/stage", json=body)

    def list_events(self):
        return self.get_json("/events")["events"]

    def list_notification_kinds(self):
        return [item["payload"]["kind"] for item in self.get_json("/notifications")["items"]]
