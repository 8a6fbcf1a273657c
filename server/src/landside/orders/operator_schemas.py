from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from landside.airports.schemas import AirportCode, TerminalCode
from landside.dispatch.schemas import OfferRecord
from landside.fields import (
    ANY_CASE,
    BLANK_AS_NONE,
    Cents,
    LineText,
    LongText,
    PhoneNumber,
    ShortText,
    Timestamp,
)
from landside.flights.schemas import BookedFlight
from landside.orders.enums import Direction, InterruptionReason, OrderType
from landside.orders.models import Stop
from landside.orders.schemas import OrderDetails
from landside.schemas import ApiModel, PatchModel, PointRequest, RequestModel

PassengerCount = Annotated[int, Field(strict=True, ge=1, le=24)]
BagCount = Annotated[int, Field(strict=True, ge=0, le=50)]
TripMinutes = Annotated[int, Field(strict=True, ge=1, le=24 * 60)]
Notes = Annotated[LongText | None, BLANK_AS_NONE]
CommissionRate = Annotated[int, Field(strict=True, ge=0, le=10_000)]


class StopRequest(PointRequest):
    address: LineText
    suburb: ShortText

    def build_stop(self) -> Stop:
        return Stop(self.address, self.suburb, self.lat, self.lng)


class CreateOrderRequest(RequestModel):
    booking_reference: ShortText
    type: Annotated[OrderType, ANY_CASE]
    direction: Annotated[Direction, ANY_CASE]
    airport_code: AirportCode
    terminal: Annotated[TerminalCode | None, BLANK_AS_NONE] = None
    pickup: StopRequest
    dropoff: StopRequest
    flight: BookedFlight | None = None
    scheduled_pickup_at: Annotated[Timestamp | None, BLANK_AS_NONE] = Field(
        None, description="An arriving flight sets this instead. An immediate order's is now."
    )
    estimated_trip_minutes: TripMinutes | None = Field(
        None, description="Overrides the routing engine's estimate."
    )
    passenger_first_name: ShortText
    passenger_phone: PhoneNumber
    passengers: PassengerCount
    bags: BagCount
    notes: Notes = None
    fare_cents: Cents
    tolls_cents: Cents
    airport_fee_cents: Cents
    commission_rate_bps: CommissionRate


class OrderPatch(PatchModel):
    nullable_fields = frozenset({"flight", "notes"})

    terminal: TerminalCode | None = None
    pickup: StopRequest | None = None
    dropoff: StopRequest | None = None
    flight: BookedFlight | None = None
    scheduled_pickup_at: Timestamp | None = None
    estimated_trip_minutes: TripMinutes | None = None
    passenger_first_name: ShortText | None = None
    passenger_phone: PhoneNumber | None = None
    passengers: PassengerCount | None = None
    bags: BagCount | None = None
    notes: Notes = None
    fare_cents: Cents | None = None
    tolls_cents: Cents | None = None
    airport_fee_cents: Cents | None = None
    commission_rate_bps: CommissionRate | None = None


class OperatorOrderResponse(OrderDetails):
    booking_reference: str
    created_at: datetime


class InterruptedTripResponse(ApiModel):
    driver_id: UUID
    reason: InterruptionReason
    interrupted_at: datetime
    en_route_at: datetime
    arrived_at: datetime | None
    on_board_at: datetime | None
    completed_at: datetime | None


class OrderHistoryResponse(OperatorOrderResponse):
    offers: list[OfferRecord] = Field(description="The latest 100, newest first.")
    interrupted_trips: list[InterruptedTripResponse]
