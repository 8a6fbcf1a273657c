"""The overlap rule. These functions take either values or SQL columns, and return the same kind."""

from datetime import timedelta
from typing import Any, NamedTuple

from landside.orders.models import Order

TURNAROUND_MINUTES = 30


class TimeSlot(NamedTuple):
    """From an order's pick-up until the earliest next pick-up."""

    start: Any
    end: Any


def create_time_slot(pickup_at: Any, trip_minutes: Any) -> TimeSlot:
    duration = (trip_minutes + TURNAROUND_MINUTES) * timedelta(minutes=1)
    return TimeSlot(pickup_at, pickup_at + duration)


def get_time_slot(order: Order | type[Order]) -> TimeSlot:
    return create_time_slot(order.scheduled_pickup_at, order.estimated_trip_minutes)


def is_overlapping(first: TimeSlot, second: TimeSlot) -> Any:
    return (first.start < second.end) & (second.start < first.end)


def find_overlapping_order(order: Order, driver_orders: list[Order]) -> Order | None:
    """An order on hold has no reliable pick-up time, so it overlaps nothing."""
    if order.hold_reason:
        return None
    slot = get_time_slot(order)
    for other in driver_orders:
        is_comparable = other.id != order.id and not other.hold_reason
        if is_comparable and is_overlapping(slot, get_time_slot(other)):
            return other
    return None
