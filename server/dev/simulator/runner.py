import time
from contextlib import suppress

import httpx2

from dev.simulator.api import SimulatorApi
from dev.simulator.flights import report_flights
from dev.simulator.immediate_orders import ImmediateOrderSimulator
from dev.simulator.reservations import cancel_missed_reservations, create_reservations

TICK_SECONDS = 2


def run_simulator(api_url: str) -> None:
    """Play the operator and the flight feed, through the real API."""
    api = SimulatorApi(httpx2.Client(base_url=api_url, timeout=15))
    intervals_seconds = {
        cancel_missed_reservations: 300,
        ImmediateOrderSimulator().create_due_order: TICK_SECONDS,
        create_reservations: 3600,
        report_flights: 30,
    }
    due_times = dict.fromkeys(intervals_seconds, 0.0)
    while True:
        time.sleep(TICK_SECONDS)
        for step, interval_seconds in intervals_seconds.items():
            if time.monotonic() < due_times[step]:
                continue
            try:
                # The API refuses connections while it starts.
                with suppress(httpx2.ConnectError):
                    step(api)
                    due_times[step] = time.monotonic() + interval_seconds
            except httpx2.HTTPError as error:
                print(f"{step.__name__} failed: {error}", flush=True)
