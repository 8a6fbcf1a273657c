"""Drivers and an operator who keep working while a fault is injected."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event

from dev.card_gateway import DECLINED_LAST_FOUR, TIMEOUT_LAST_FOUR
from tests.faults.clients import RetryingClient
from tests.faults.drivers import Journal, SimulatedDriver
from tests.faults.processes import wait_until
from tests.support.api_clients import NEAR_AIRPORT
from tests.support.factories import Factory

CARD_NUMBERS = ["4242", "4242", "4242", "4242", DECLINED_LAST_FOUR, TIMEOUT_LAST_FOUR]
# Too far from the airport for the other drivers' offers.
GEELONG = {"lat": -38.15, "lng": 144.36}
ORDER_INTERVAL_SECONDS = 1
SIDE_TASK_INTERVAL_SECONDS = 2
TRIP_COUNT_PER_PHASE = 3


class Workload:
    def __init__(self, cluster):
        self.cluster = cluster
        self.client = RetryingClient(cluster.load_balancer.url)
        self.factory = Factory(cluster.context, self.client)
        self.operator = self.factory.operator
        self.journal = Journal()
        self.drivers = [self.create_driver(NEAR_AIRPORT) for _ in CARD_NUMBERS]
        for driver, last_four in zip(self.drivers, CARD_NUMBERS, strict=True):
            driver.prepare_payouts(self.operator, last_four)
        # Never answers, so that an offer is pending when the fault starts.
        self.idle_driver = self.create_driver(GEELONG, is_accepting=False)
        self.all_drivers = [*self.drivers, self.idle_driver]
        self.unanswered_order = self.factory.create_order(
            direction="to_airport",
            pickup={"address": "1 Moorabool Street", "suburb": "Geelong", **GEELONG},
        )

        self.executor = ThreadPoolExecutor(max_workers=50)
        self.stop_drivers_event, self.stop_operator_event = Event(), Event()
        self.driver_futures = [
            self.executor.submit(loop, self.stop_drivers_event)
            for driver in self.all_drivers
            for loop in (driver.socket.run, driver.handle_events, driver.upload_recordings)
        ]
        self.operator_futures = [
            self.executor.submit(loop)
            for loop in (self.create_orders, self.cancel_reservations, self.request_resets)
        ]

    def create_driver(self, position, **options):
        api = self.factory.create_driver().go_online(position)
        url = self.cluster.load_balancer.url
        return SimulatedDriver(api, url, position, self.journal, **options)

    def create_orders(self):
        while not self.stop_operator_event.wait(ORDER_INTERVAL_SECONDS):
            self.journal.order_ids.append(self.factory.create_order()["id"])

    def cancel_reservations(self):
        """Each cancellation is an event that applies until the driver receives it."""
        while not self.stop_operator_event.wait(SIDE_TASK_INTERVAL_SECONDS):
            order = self.factory.create_reservation(driver=self.idle_driver.api)
            self.cancel_order(order)
            self.journal.cancelled_order_ids.append(order["id"])

    def cancel_order(self, order):
        self.operator.post(f"/operator/orders/{order['id']}/cancel").raise_for_status()

    def request_resets(self):
        for driver in self.drivers:
            if self.stop_operator_event.wait(SIDE_TASK_INTERVAL_SECONDS):
                return
            body = {"email": driver.api.email}
            # A person does not repeat this many times a second, and a rate limit would refuse it.
            if self.client.send_once("POST", "/auth/password-reset/request", json=body):
                self.journal.reset_emails.append(driver.api.email)

    def wait_until(self, is_done, description):
        """Wait, but raise at once the exception of any driver or operator thread."""

        def check_progress():
            for future in (*self.driver_futures, *self.operator_futures):
                if future.done():
                    future.result()
            return is_done()

        wait_until(check_progress, description)

    def wait_for_more_trips(self):
        expected_count = len(self.journal.payouts) + TRIP_COUNT_PER_PHASE
        self.wait_until(lambda: len(self.journal.payouts) >= expected_count, "more trips end")

    def finish_orders(self):
        """Stop creating orders, and wait until each has had its trip, recording and payout."""
        self.stop_operator_event.set()
        for future in self.operator_futures:
            future.result()
        journal = self.journal
        self.wait_until(
            lambda: min(len(journal.recording_ids), len(journal.payouts)) >= len(journal.order_ids),
            "every order is completed",
        )

    def close(self):
        self.stop_operator_event.set()
        self.stop_drivers_event.set()
        self.executor.shutdown()
        self.cancel_order(self.unanswered_order)
        for driver in self.all_drivers:
            driver.api.post("/auth/logout")
        self.client.client.close()
