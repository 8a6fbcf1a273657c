"""A simulated driver who accepts offers, drives each trip, uploads its audio and withdraws."""

import time
from contextlib import suppress
from dataclasses import dataclass, field
from queue import Empty, SimpleQueue
from uuid import uuid4

from tests.faults.clients import DriverSocket
from tests.faults.processes import POLL_INTERVAL_SECONDS
from tests.support.payouts import add_card, adjust_balance, create_payout
from tests.support.uploads import upload_recording

OPENING_BALANCE_CENTS = 1_000_000
PAYOUT_CENTS = 2500
STAGE_SECONDS = 0.3


@dataclass
class Journal:
    """Every request that the server confirmed, as its client saw it."""

    order_ids: list = field(default_factory=list)
    # (order id, driver id)
    acceptances: list = field(default_factory=list)
    cancelled_order_ids: list = field(default_factory=list)
    recording_ids: list = field(default_factory=list)
    # (driver id, idempotency key, payout id)
    payouts: list = field(default_factory=list)
    reset_emails: list = field(default_factory=list)


def iterate_queue(queue, stop_event):
    while not stop_event.is_set():
        with suppress(Empty):
            yield queue.get(timeout=POLL_INTERVAL_SECONDS)


class SimulatedDriver:
    def __init__(self, api, socket_url, position, journal, *, is_accepting=True):
        self.api = api
        self.socket = DriverSocket(socket_url, api.token, position)
        self.journal = journal
        self.is_accepting = is_accepting
        self.card = None
        self.unsent_audio_orders = SimpleQueue()

    def prepare_payouts(self, operator, card_last_four):
        adjust_balance(operator, self.api, OPENING_BALANCE_CENTS)
        self.card = add_card(self.api, card_last_four)

    def handle_events(self, stop_event):
        for name, payload in iterate_queue(self.socket.events, stop_event):
            body = {"eventIds": [payload["eventId"]]}
            self.api.post("/events/acknowledge", json=body).raise_for_status()
            if name == "offer" and self.is_accepting:
                self.accept_offer(payload)

    def accept_offer(self, offer):
        response = self.api.accept(offer)
        if response.status_code == 409 and response.json()["code"] in ("taken", "offer_expired"):
            return
        order = response.raise_for_status().json()
        self.journal.acceptances.append((order["id"], str(self.api.id)))
        self.drive_trip(order)
        self.withdraw()

    def drive_trip(self, order):
        # A trip goes on without directions.
        self.api.get(f"/orders/{order['id']}/route", params={"leg": "dropoff"}, should_retry=False)
        for stage in ("arrived", "on_board", "completed"):
            time.sleep(STAGE_SECONDS)
            self.api.send_stage(order, stage).raise_for_status()
        self.unsent_audio_orders.put(order)

    def upload_recordings(self, stop_event):
        for order in iterate_queue(self.unsent_audio_orders, stop_event):
            response = upload_recording(self.api, order)
            self.journal.recording_ids.append(response.raise_for_status().json()["id"])

    def withdraw(self):
        key = uuid4().hex
        payout_id = create_payout(self.api, self.card, PAYOUT_CENTS, key=key)["id"]
        self.journal.payouts.append((str(self.api.id), key, payout_id))
