from contextlib import suppress
from typing import Annotated
from uuid import UUID

from fastapi import Query
from redis import RedisError

from landside.airports.schemas import AirportCode
from landside.auth.dependencies import Identity, create_driver_router
from landside.clock import get_current_time
from landside.context import Context
from landside.errors import NotFoundError, describe_errors
from landside.fields import CalendarDate
from landside.locations.schemas import DeviceLatitude, DeviceLongitude, LocationReport
from landside.locations.store import save_reports
from landside.orders.assignment import ASSIGNMENT_ERRORS
from landside.orders.enums import OrderStatus
from landside.orders.errors import CancellationWindowClosedError
from landside.orders.queries import list_active_orders
from landside.orders.schemas import OrderResponse
from landside.pagination import PageQuery
from landside.reservations import listing, service
from landside.reservations.departure import present_order
from landside.reservations.schemas import OpenReservation
from landside.schemas import Page

driver_router = create_driver_router()


@driver_router.get("/reservations")
def list_open_reservations(
    context: Context,
    identity: Identity,
    page_request: PageQuery,
    day: Annotated[CalendarDate | None, Query(alias="date")] = None,
    airport: AirportCode | None = None,
) -> Page[OpenReservation]:
    """List the open orders that the vehicle can seat, by pick-up. `date` is the airport's day."""
    with context.begin_transaction() as session:
        return listing.list_open_reservations(
            session, identity.driver_id, page_request, day=day, airport_code=airport
        )


@driver_router.get("/reservations/schedule")
def get_schedule(
    context: Context,
    identity: Identity,
    lat: DeviceLatitude | None = None,
    lng: DeviceLongitude | None = None,
) -> Page[OrderResponse]:
    """List all of the driver's `assigned` orders. `lat` and `lng` are where they leave from."""
    if lat is not None and lng is not None:
        report = LocationReport(lat=lat, lng=lng, at=get_current_time())
        with suppress(RedisError):
            save_reports(context.redis, identity.driver_session_id, [report])
    with context.begin_transaction() as session:
        orders = list_active_orders(session, identity.driver_id)
    return Page(
        items=[
            present_order(context, order, identity)
            for order in orders
            if order.status == OrderStatus.ASSIGNED
        ]
    )


@driver_router.post(
    "/reservations/{order_id}/reserve",
    responses=describe_errors(NotFoundError, *ASSIGNMENT_ERRORS),
)
def reserve_order(order_id: UUID, context: Context, identity: Identity) -> OrderResponse:
    with context.begin_transaction() as session:
        order = service.reserve_order(session, order_id, identity.driver_id)
    return present_order(context, order, identity)


@driver_router.delete(
    "/reservations/{order_id}",
    status_code=204,
    responses=describe_errors(NotFoundError, CancellationWindowClosedError),
)
def cancel_reservation(order_id: UUID, context: Context, identity: Identity) -> None:
    """Reopen the order, until 2 hours before its pick-up."""
    with context.begin_transaction() as session:
        service.cancel_reservation(session, order_id, identity.driver_id)
