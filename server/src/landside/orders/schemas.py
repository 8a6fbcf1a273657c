"""What a driver sends and receives about an order. Times carry the airport's UTC offset."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from landside.fields import Timestamp
from landside.flights.schemas import FlightResponse
from landside.orders.enums import (
    CancellationReason,
    Direction,
    HoldReason,
    OrderStatus,
    OrderType,
    Stage,
)
from landside.schemas import ApiModel, RequestModel


class StageRequest(RequestModel):
    stage: Stage
    occurred_at: Timestamp


class StopResponse(ApiModel):
    """Until the order is the driver's, the passenger's stop has no address and is approximate."""

    address: str | None
    suburb: str
    lat: float
    lng: float


class BreakdownResponse(ApiModel):
    """A cancelled order has only `cancellationFeeCents` and `waitingCents`."""

    fare_cents: int
    tolls_cents: int
    airport_fee_cents: int
    waiting_cents: int
    cancellation_fee_cents: int
    commission_rate_bps: int
    commission_cents: int
    net_cents: int
    currency: Literal["AUD"] = "AUD"


class OrderSummary(ApiModel):
    """An order in an offer, a list or an event: no address, passenger name or notes."""

    id: UUID
    type: OrderType
    direction: Direction
    status: OrderStatus
    airport_code: str
    terminal: str | None
    time_zone_abbreviation: str = Field(examples=["AEDT"])
    pickup: StopResponse
    dropoff: StopResponse
    scheduled_pickup_at: datetime
    distance_km: float
    estimated_trip_minutes: int
    passengers: int
    bags: int
    flight_id: UUID | None
    flight: FlightResponse | None
    fare: BreakdownResponse
    hold_reason: HoldReason | None
    has_conflict: bool
    cancellation_reason: CancellationReason | None


class WaitingResponse(ApiModel):
    landed_at: datetime
    pay_starts_at: datetime
    cents_per_minute: int


class OrderDetails(OrderSummary):
    driver_id: UUID | None
    airport_name: str
    terminal_name: str | None
    meeting_instructions: str | None
    passenger_first_name: str
    notes: str | None
    en_route_at: datetime | None
    arrived_at: datetime | None
    on_board_at: datetime | None
    completed_at: datetime | None
    cancelled_at: datetime | None


class OrderResponse(OrderDetails):
    can_reserve: bool
    can_cancel: bool
    can_start: bool
    cancellable_until: datetime | None
    startable_from: datetime | None
    recommended_departure_at: datetime | None = Field(description="Set while `assigned`.")
    waiting: WaitingResponse | None = Field(description="Set once an arriving flight has landed.")
    no_show_available_at: datetime | None = Field(description="Set while `arrived`.")
    passenger_dial_string: str | None = Field(
        description="The relay number and the order's PIN. Null when no relay is configured.",
        examples=["+61370101234,,12345678#"],
    )
    dispatch_phone: str
