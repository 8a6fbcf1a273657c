from dataclasses import dataclass
from datetime import datetime, timedelta

from landside.clock import get_current_time
from landside.orders.enums import ACTIVE_STATUSES, OrderStatus
from landside.orders.models import Order

BASIS_POINTS_PER_UNIT = 10_000
FREE_WAITING_TIME = timedelta(minutes=60)
WAITING_CENTS_PER_MINUTE = 50


@dataclass(frozen=True)
class Breakdown:
    commission_rate_bps: int
    waiting_cents: int
    fare_cents: int = 0
    tolls_cents: int = 0
    airport_fee_cents: int = 0
    cancellation_fee_cents: int = 0

    @property
    def commission_cents(self) -> int:
        """The rate applies to the fare only, and half a cent rounds up."""
        product = self.fare_cents * self.commission_rate_bps
        return (product + BASIS_POINTS_PER_UNIT // 2) // BASIS_POINTS_PER_UNIT

    @property
    def gross_cents(self) -> int:
        return (
            self.fare_cents
            + self.tolls_cents
            + self.airport_fee_cents
            + self.waiting_cents
            + self.cancellation_fee_cents
        )

    @property
    def net_cents(self) -> int:
        return self.gross_cents - self.commission_cents


def get_waiting_pay_start(order: Order) -> datetime | None:
    """Return when waiting pay starts, or None if it does not apply. Time on hold is not paid."""
    flight = order.arriving_flight
    if flight is None or flight.landed_at is None or order.hold_reason:
        return None
    start = flight.landed_at + FREE_WAITING_TIME
    return max(start, order.hold_released_at or start)


def calculate_waiting_minutes(order: Order) -> int:
    """Return the whole minutes of paid waiting until boarding or cancellation, or until now."""
    start = get_waiting_pay_start(order)
    if start is None:
        return 0
    end = order.on_board_at or order.cancelled_at or get_current_time()
    return max(0, (end - start) // timedelta(minutes=1))


def calculate_waiting_cents(order: Order) -> int:
    if order.status in ACTIVE_STATUSES:
        return calculate_waiting_minutes(order) * WAITING_CENTS_PER_MINUTE
    return order.settled_waiting_cents


def calculate_breakdown(order: Order) -> Breakdown:
    if order.status == OrderStatus.CANCELLED:
        return Breakdown(
            commission_rate_bps=order.commission_rate_bps,
            waiting_cents=calculate_waiting_cents(order),
            cancellation_fee_cents=order.cancellation_fee_cents,
        )
    return Breakdown(
        commission_rate_bps=order.commission_rate_bps,
        waiting_cents=calculate_waiting_cents(order),
        fare_cents=order.fare_cents,
        tolls_cents=order.tolls_cents,
        airport_fee_cents=order.airport_fee_cents,
    )
