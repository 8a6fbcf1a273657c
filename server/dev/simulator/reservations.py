"""Keeps the next week stocked with reservations. A day's orders are the same on every run."""

from datetime import date, datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from dev.simulator.api import SimulatorApi
from dev.simulator.orders import FLIGHT_ROUTES, Payload, build_order
from dev.stops import ADDRESSES, TIME_ZONE
from landside.clock import get_current_time

DAY_COUNT = 7
# Each of these hours has a trip to the airport, followed by an arrival there.
DEPARTURE_HOURS = (1, 5, 9, 13, 17, 21)
MIN_NOTICE = timedelta(minutes=75)


def build_day(day: date) -> list[tuple[datetime, Payload]]:
    random = Random(day.isoformat())
    orders = []
    for hour in DEPARTURE_HOURS:
        route = random.choice(FLIGHT_ROUTES)
        pickup_at = datetime.combine(day, time(hour, 5 * random.randrange(12)), ZoneInfo(TIME_ZONE))
        departure_at = pickup_at + timedelta(hours=3)
        outbound = build_order(
            random, route, random.choice(ADDRESSES), departure_at, is_arrival=False
        )
        orders.append((pickup_at, {**outbound, "scheduledPickupAt": pickup_at.isoformat()}))

        arrival_at = pickup_at + timedelta(minutes=5 * random.randint(14, 24))
        return_route = random.choice(FLIGHT_ROUTES)
        inbound = build_order(
            random, return_route, random.choice(ADDRESSES), arrival_at, is_arrival=True
        )
        orders.append((arrival_at, inbound))
    return orders


def create_reservations(api: SimulatorApi) -> None:
    now = get_current_time()
    today = now.astimezone(ZoneInfo(TIME_ZONE)).date()
    for day in (today + timedelta(days=offset) for offset in range(DAY_COUNT)):
        for index, (starts_at, order) in enumerate(build_day(day)):
            if starts_at > now + MIN_NOTICE:
                api.create_order(f"{day}-{index}", {**order, "type": "reservation"})


def cancel_missed_reservations(api: SimulatorApi) -> None:
    """Clear what is left from the last time that the development server ran."""
    for order in api.list_own_orders("open", "assigned"):
        overdue = get_current_time() - datetime.fromisoformat(order["scheduledPickupAt"])
        if overdue > timedelta(hours=3 if order["driverId"] else 0.25):
            api.cancel_order(order)
