"""HTTP and socket clients that reconnect and retry as the app does."""

import json
import time
from contextlib import closing, suppress
from queue import SimpleQueue

import httpx2
import websocket

from landside.clock import get_current_time
from tests.faults.processes import POLL_INTERVAL_SECONDS, wait_until

APP_TIMEOUT_SECONDS = 15
LOCATION_INTERVAL_SECONDS = 1

# Engine.IO and Socket.IO packet prefixes.
PING, PONG, CONNECT, EVENT = "2", "3", "40", "42"


class RetryingClient:
    """Repeats a request after a lost connection or a 503, and keeps each unexpected failure."""

    def __init__(self, base_url):
        self.client = httpx2.Client(base_url=base_url, timeout=APP_TIMEOUT_SECONDS, trust_env=False)
        self.failures = []

    def send_once(self, method, path, **options):
        try:
            response = self.client.request(method, path, **options)
        except httpx2.TimeoutException:
            self.failures.append(f"{method} {path}: timeout")
            return None
        except httpx2.TransportError:
            return None
        if response.is_server_error and response.status_code != 503:
            self.failures.append(f"{method} {path}: {response.status_code}")
        return None if response.is_server_error else response

    def request(self, method, path, should_retry=True, **options):
        """With `should_retry=False`, return None where a retry would be needed."""
        response = None

        def try_request():
            nonlocal response
            response = self.send_once(method, path, **options)
            return response is not None or not should_retry

        wait_until(try_request, f"{method} {path} is answered")
        return response


class DriverSocket:
    """Reports a position and collects events. It never polls, so events must be pushed."""

    def __init__(self, base_url, token, position):
        self.url = f"{base_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
        self.token = token
        self.position = position
        self.received_event_ids = set()
        self.events = SimpleQueue()

    def run(self, stop_event):
        while not stop_event.wait(POLL_INTERVAL_SECONDS):
            with (
                suppress(OSError, websocket.WebSocketException),
                closing(websocket.WebSocket()) as connection,
            ):
                connection.connect(
                    self.url, timeout=APP_TIMEOUT_SECONDS, http_no_proxy=["127.0.0.1"]
                )
                if self.authenticate(connection):
                    self.exchange_packets(connection, stop_event)

    def authenticate(self, connection):
        connection.recv()
        connection.send(CONNECT + json.dumps({"token": self.token}))
        # The server sends missed events before it confirms the handshake.
        while (packet := connection.recv()).startswith(EVENT):
            self.handle_packet(connection, packet)
        return packet.startswith(CONNECT)

    def exchange_packets(self, connection, stop_event):
        connection.settimeout(POLL_INTERVAL_SECONDS)
        next_report_time = 0
        while not stop_event.is_set():
            if time.monotonic() >= next_report_time:
                location = {**self.position, "at": get_current_time().isoformat()}
                connection.send(EVENT + json.dumps(["location", location]))
                next_report_time = time.monotonic() + LOCATION_INTERVAL_SECONDS
            with suppress(websocket.WebSocketTimeoutException):
                self.handle_packet(connection, connection.recv())

    def handle_packet(self, connection, packet):
        if packet == PING:
            connection.send(PONG)
        elif packet.startswith(EVENT):
            name, payload = json.loads(packet.removeprefix(EVENT))
            if payload["eventId"] not in self.received_event_ids:
                self.received_event_ids.add(payload["eventId"])
                self.events.put((name, payload))
