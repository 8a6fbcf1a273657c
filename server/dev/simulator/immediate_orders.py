"""Creates an immediate order near a driver who is online and free."""

import time
from datetime import timedelta
from random import Random
from uuid import uuid4

from dev.simulator.api import SimulatorApi
from dev.simulator.orders import FLIGHT_ROUTES, Payload, build_order, get_point
from dev.stops import ADDRESSES, build_airport_stop
from landside.clock import get_current_time
from landside.geometry import calculate_distance_km

ORDER_INTERVAL_SECONDS = 45
AIRPORT_RADIUS_KM = 8
MELBOURNE_ROUTES = [route for route in FLIGHT_ROUTES if route.airport_code == "MEL"]
MELBOURNE_AIRPORT = get_point(build_airport_stop("MEL", "T1", "pickup"))


def build_immediate_order(location: Payload) -> Payload:
    random, now, position = Random(), get_current_time().replace(second=0), get_point(location)
    route = random.choice(MELBOURNE_ROUTES)
    addresses = sorted(
        ADDRESSES, key=lambda address: calculate_distance_km(position, get_point(address))
    )
    if calculate_distance_km(position, MELBOURNE_AIRPORT) > AIRPORT_RADIUS_KM:
        departure_at = now + timedelta(hours=2)
        return build_order(
            random, route, random.choice(addresses[:3]), departure_at, is_arrival=False
        )
    landed_at = now - timedelta(minutes=30 if route.is_international else 10)
    return build_order(random, route, random.choice(addresses[1:]), landed_at, is_arrival=True)


class ImmediateOrderSimulator:
    def __init__(self) -> None:
        self.next_order_times: dict[str, float] = {}

    def create_due_order(self, api: SimulatorApi) -> None:
        trips = api.list_orders("en_route", "arrived", "on_board")
        busy_driver_ids = {order["driverId"] for order in trips}
        locations = {
            driver["id"]: driver["session"]["lastLocation"]
            for driver in api.list_drivers()
            if driver["session"]
            and driver["session"]["online"]
            and driver["session"]["connectionState"] == "connected"
            and driver["id"] not in busy_driver_ids
        }
        now = time.monotonic()
        self.next_order_times = {
            driver_id: self.next_order_times.get(driver_id, now) for driver_id in locations
        }
        due_driver_ids = [key for key, due_at in self.next_order_times.items() if due_at <= now]
        if not due_driver_ids:
            return
        # These have been declined or ignored, and would otherwise pile up.
        for order in api.list_own_orders("open"):
            if order["type"] == "immediate":
                api.cancel_order(order)
        order = build_immediate_order(locations[due_driver_ids[0]])
        api.create_order(uuid4().hex[:8], {**order, "type": "immediate"})
        self.next_order_times = dict.fromkeys(locations, now + ORDER_INTERVAL_SECONDS)
