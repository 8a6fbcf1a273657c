"""A valid request for each operation, which names the resources of one driver."""

import json
from dataclasses import dataclass, field
from datetime import timedelta
from urllib.parse import quote, urlencode
from uuid import uuid4

from landside.clock import get_current_time
from tests.support.api_clients import NEAR_AIRPORT
from tests.support.clock import format_time_from_now
from tests.support.factories import PASSWORD, build_order_payload, build_terminal_payload
from tests.support.uploads import AUDIO, encode_photo

VEHICLE = {"make": "Lexus", "model": "ES", "plate": "1AB2CD", "seats": 4}
PROFILE = {
    "name": "Driver One",
    "phone": "0491 570 156",
    "vehicle": VEHICLE,
    "licenceExpiry": "2030-01-01",
}
ORDER_IDENTITY_FIELDS = {"bookingReference", "type", "direction", "airportCode"}
FILES = {"upload_document": encode_photo(), "upload_recording": AUDIO}
QUERIES = {
    "get_order_route": NEAR_AIRPORT,
    "get_schedule": NEAR_AIRPORT,
    "get_statement": {"period": "month"},
    "get_statement_document": {"period": "month", "format": "csv"},
}


def build_flight():
    return {"number": "QF437", "scheduledArrival": format_time_from_now(hours=8)}


def build_bodies(resources):
    now = format_time_from_now()
    email, method_id = resources.other_driver.email, resources.ids["method_id"]
    order = build_order_payload(type="reservation", flight=build_flight(), notes="Child seat")
    driver = {**PROFILE, "email": f"{uuid4().hex}@example.com", "timeZone": "Australia/Perth"}
    location = {**NEAR_AIRPORT, "at": now, "heading": 90, "speedMps": 10, "accuracyMeters": 5}
    flight_update = {
        **build_flight(),
        "airportCode": "MEL",
        "observedAt": now,
        "estimatedArrival": format_time_from_now(hours=9),
        "terminal": "T2",
        "gate": "23",
        "origin": "Sydney",
    }
    reason = {"reason": "A reason"}
    return {
        "acknowledge_events": {"eventIds": resources.event_ids},
        "add_bank_account": {
            "password": PASSWORD,
            "accountName": "Driver One",
            "bsb": "063-000",
            "accountNumber": "12345678",
        },
        "apply_flight_updates": {"updates": [flight_update]},
        "apply_stage": {"stage": "arrived", "occurredAt": now},
        "confirm_password_reset": {"email": email, "code": "12345678", "password": PASSWORD},
        "create_adjustment": {"amountCents": 100, "orderId": resources.ids["order_id"], **reason},
        "create_card_setup": {"password": PASSWORD},
        "create_driver": driver,
        "create_hook_turn": {"name": "Collins and Elizabeth", "point": NEAR_AIRPORT},
        "create_incident": resources.incident_payload,
        "create_order": order,
        "create_payout": {"methodId": method_id, "amountCents": 2000, "feeCents": 0},
        "create_payout_batch": {
            "processingDate": str(get_current_time().date() + timedelta(days=2))
        },
        "edit_order": {name: order[name] for name in order if name not in ORDER_IDENTITY_FIELDS},
        "log_in": {"email": email, "password": PASSWORD, "deviceId": "device-b"},
        "quote_payout": {"methodId": method_id, "amountCents": 2000},
        "receive_card_gateway_callback": {
            "payoutId": resources.card_payout_id,
            "status": "failed",
            "failureReason": "Declined",
        },
        "refresh_tokens": {"refreshToken": resources.driver.refresh_token},
        "reject_document": reason,
        "reject_payout_batch": reason,
        "report_locations": {"locations": [location]},
        "request_password_reset": {"email": email},
        "resolve_relay_pin": {"pin": resources.relay_pin},
        "return_payout": reason,
        "save_airport": {
            "name": "Melbourne Airport",
            "timeZone": "Australia/Melbourne",
            "terminals": [build_terminal_payload(1)],
        },
        "set_default_payout_method": {"defaultMethodId": method_id},
        "set_online": {"online": True},
        "update_driver": driver,
        "update_profile": {**PROFILE, "recordingEnabled": True},
        "upload_document": {},
        "upload_recording": {"startedAt": now, "durationSec": 120},
    }


@dataclass
class SampleRequest:
    operation: object
    path: dict
    query: dict = field(default_factory=dict)
    header: dict = field(default_factory=dict)
    body: object = None

    def send(self, client, token):
        """Encode by hand: the client's own encoders refuse NaN and lone surrogates."""
        path = self.operation.path.format_map(
            {name: quote(encode_text(value), safe="") for name, value in self.path.items()}
        )
        query = urlencode({name: encode_text(value) for name, value in self.query.items()})
        headers = {name: encode_text(value) for name, value in self.header.items()}
        if token:
            headers["Authorization"] = f"Bearer {token}"
        options = {}
        if self.operation.name in FILES:
            options["data"] = {name: encode_text(value) for name, value in self.body.items()}
            options["files"] = {"file": FILES[self.operation.name]}
        elif self.operation.has_body:
            headers["Content-Type"] = "application/json"
            options["content"] = json.dumps(self.body, default=repr)
        return client.request(self.operation.method, f"{path}?{query}", headers=headers, **options)


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


def build_sample_request(operation, resources):
    """A KeyError here means that a new operation needs a body above, or a new resource."""
    path = {name: resources.ids[name] for name in operation.path_parameter_names}
    if operation.name in ("edit_order", "reserve_order", "cancel_reservation"):
        path["order_id"] = resources.reservation_id
    return SampleRequest(
        operation,
        path,
        query=dict(QUERIES.get(operation.name, {})),
        header={name: uuid4().hex for name in operation.list_parameter_names("header")},
        body=build_bodies(resources)[operation.name] if operation.has_body else None,
    )
