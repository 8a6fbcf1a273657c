"""Driver events. A socket sends `payload` under the event's `name`; HTTP sends both."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from landside.dispatch.schemas import OfferResponse
from landside.events.models import EventName
from landside.orders.schemas import OrderSummary
from landside.payouts.models import PayoutStatus
from landside.schemas import ApiModel, RequestModel

MAX_EVENT_BATCH_SIZE = 200


class EventPayload(ApiModel):
    event_id: UUID


class OfferPayload(EventPayload, OfferResponse):
    pass


class OfferExpiredPayload(EventPayload):
    id: UUID
    order_id: UUID


class OrderChange(StrEnum):
    FLIGHT_CHANGED = auto()
    PICKUP_SHIFTED = auto()
    TERMINAL_CHANGED = auto()
    HELD = auto()
    HOLD_RELEASED = auto()
    EDITED = auto()
    UNASSIGNED = auto()
    CANCELLED = auto()
    CONFLICT_FOUND = auto()
    CONFLICT_CLEARED = auto()


class OrderEventPayload(EventPayload):
    order_id: UUID
    kind: OrderChange
    should_notify: bool
    created_at: datetime
    order: OrderSummary = Field(description="The order just after the change.")
    previous_pickup_at: datetime | None = Field(description="Set for `pickup_shifted`.")


class PayoutUpdatePayload(EventPayload):
    payout_id: UUID
    status: PayoutStatus
    amount_cents: int
    received_cents: int


class OfferEvent(ApiModel):
    name: Literal[EventName.OFFER]
    payload: OfferPayload


class OfferExpiredEvent(ApiModel):
    name: Literal[EventName.OFFER_EXPIRED]
    payload: OfferExpiredPayload


class OrderEvent(ApiModel):
    name: Literal[EventName.FLIGHT_UPDATE, EventName.ORDER_HOLD, EventName.ORDER_UPDATE]
    payload: OrderEventPayload


class PayoutEvent(ApiModel):
    name: Literal[EventName.PAYOUT_UPDATE]
    payload: PayoutUpdatePayload


EventResponse = Annotated[
    OfferEvent | OfferExpiredEvent | OrderEvent | PayoutEvent, Field(discriminator="name")
]


class EventsResponse(ApiModel):
    events: list[EventResponse]


class AcknowledgeRequest(RequestModel):
    event_ids: Annotated[list[UUID], Field(max_length=MAX_EVENT_BATCH_SIZE)]
