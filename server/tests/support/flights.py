from landside.clock import get_current_time
from tests.support.clock import format_local_time


def build_arrival(time_of_day="13:45", **overrides):
    """Return the `flight` of an order. A domestic pick-up is 20 minutes after `time_of_day`."""
    return {"number": "QF437", "scheduledArrival": format_local_time(time_of_day), **overrides}


def build_update(time_of_day="13:45", **fields):
    """Return a feed update, observed now, for the flight of build_arrival(time_of_day)."""
    observed_at = get_current_time().isoformat()
    return build_arrival(time_of_day, **{"airportCode": "MEL", "observedAt": observed_at, **fields})


def send_updates(flight_feed, *updates):
    response = flight_feed.post("/flight-feed/updates", json={"updates": updates})
    return response.raise_for_status().json()["results"]


def send_update(flight_feed, time_of_day="13:45", **fields):
    return send_updates(flight_feed, build_update(time_of_day, **fields))[0]
