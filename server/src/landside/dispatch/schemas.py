from datetime import datetime
from uuid import UUID

from pydantic import StrictBool

from landside.dispatch.models import OfferResult
from landside.orders.schemas import OrderResponse, OrderSummary
from landside.schemas import ApiModel


class OnlineStatus(ApiModel):
    online: StrictBool


class OfferRecord(ApiModel):
    id: UUID
    order_id: UUID
    driver_id: UUID
    sent_at: datetime
    expires_at: datetime
    result: OfferResult
    pickup_distance_km: float
    pickup_minutes: int


class OfferResponse(OfferRecord):
    order: OrderSummary


class DriverStateResponse(ApiModel):
    online: bool
    offer: OfferResponse | None
    active_order: OrderResponse | None
