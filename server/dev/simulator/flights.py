"""Reports each booked flight through the flight feed."""

from datetime import datetime, timedelta
from random import Random

from dev.simulator.api import SimulatorApi
from dev.simulator.orders import Payload, find_remote_city
from landside.clock import get_current_time

REPORTING_HORIZON = timedelta(hours=36)
DELAY_MINUTES = (0, 0, 0, 5, 25, 45, -20)
CANCELLATION_PROBABILITY = 0.05
# A reserved arrival slips, so that a developer sees the notification and the new pick-up time.
RESERVED_DELAY = timedelta(minutes=30)


def build_update(order: Payload, now: datetime) -> Payload | None:
    flight = order["flight"]
    is_arrival = flight["movement"] == "arrival"
    suffix = "Arrival" if is_arrival else "Departure"
    scheduled_at = datetime.fromisoformat(flight[f"scheduled{suffix}"])
    is_reserved = order["type"] == "reservation" and order["driverId"] is not None
    if flight["status"] == "landed" or (scheduled_at > now + REPORTING_HORIZON and not is_reserved):
        return None

    random = Random(f"{flight['number']} {scheduled_at}")
    estimated_at = scheduled_at + timedelta(minutes=random.choice(DELAY_MINUTES))
    if is_arrival and is_reserved:
        estimated_at += RESERVED_DELAY
    update = {
        "number": flight["number"],
        "airportCode": order["airportCode"],
        "observedAt": now.isoformat(),
        f"scheduled{suffix}": scheduled_at.isoformat(),
        "gate": str(random.randint(1, 30)),
        "terminal": order["terminal"],
        "origin" if is_arrival else "destination": find_remote_city(order),
    }
    if order["type"] == "immediate":
        estimated_at = scheduled_at
    elif random.random() < CANCELLATION_PROBABILITY and is_reserved:
        return update | {"status": "cancelled"}
    has_landed = is_arrival and estimated_at <= now
    return update | {
        "actualArrival" if has_landed else f"estimated{suffix}": estimated_at.isoformat()
    }


def report_flights(api: SimulatorApi) -> None:
    now = get_current_time()
    orders = api.list_own_orders("open", "offered", "assigned", "en_route", "arrived")
    api.send_flight_updates([update for order in orders if (update := build_update(order, now))])
