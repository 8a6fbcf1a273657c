from datetime import datetime, timedelta

from landside.orders.models import Order

CANCELLATION_NOTICE = timedelta(hours=2)
EARLIEST_START = timedelta(hours=3)
DISPATCH_LEAD_TIME = timedelta(minutes=60)
NO_SHOW_WAIT = timedelta(minutes=15)
NO_SHOW_WAIT_AFTER_LANDING = timedelta(minutes=90)


def get_cancellation_deadline(order: Order) -> datetime:
    return order.scheduled_pickup_at - CANCELLATION_NOTICE


def get_earliest_start(order: Order) -> datetime:
    return order.scheduled_pickup_at - EARLIEST_START


def get_earliest_no_show(order: Order, arrived_at: datetime) -> datetime:
    earliest_at = max(arrived_at, order.scheduled_pickup_at) + NO_SHOW_WAIT
    flight = order.arriving_flight
    if flight and flight.landed_at:
        return max(earliest_at, flight.landed_at + NO_SHOW_WAIT_AFTER_LANDING)
    return earliest_at
