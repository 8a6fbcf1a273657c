"""What the operator's phone system asks in order to connect a masked call."""

from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import select

from landside.context import Context
from landside.drivers.models import Driver
from landside.errors import NotFoundError, describe_errors
from landside.operators.dependencies import create_operator_router
from landside.orders.models import Order
from landside.schemas import ApiModel, RequestModel

operator_router = create_operator_router()


class RelayRequest(RequestModel):
    pin: Annotated[str, Field(pattern=r"^[0-9]{1,12}$")]


class RelayResponse(ApiModel):
    order_id: UUID
    passenger_phone: str
    driver_phone: str


@operator_router.post("/relay/resolve", responses=describe_errors(NotFoundError))
def resolve_relay_pin(request: RelayRequest, context: Context) -> RelayResponse:
    """Tell the phone system whom to connect. A PIN resolves only while its order is active."""
    statement = (
        select(
            Order.id.label("order_id"), Order.passenger_phone, Driver.phone.label("driver_phone")
        )
        .join(Driver)
        .where(Order.relay_pin == request.pin)
    )
    with context.begin_transaction() as session:
        row = session.execute(statement).one_or_none()
    if row is None:
        raise NotFoundError("pin matches no active order")
    return RelayResponse.model_validate(row)
