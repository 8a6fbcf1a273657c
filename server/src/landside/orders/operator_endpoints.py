from typing import Annotated
from uuid import UUID

from fastapi import Query, Response
from sqlalchemy import select

from landside.context import Context
from landside.dispatch.models import Offer
from landside.dispatch.schemas import OfferRecord
from landside.dispatch.service import dispatch_after_commit
from landside.errors import NotFoundError, describe_errors
from landside.fields import ShortText, Timestamp
from landside.operators.audit import record_audit
from landside.operators.dependencies import OperatorKey, create_operator_router
from landside.orders import assignment, booking, editing, holds, settlement
from landside.orders.enums import OrderStatus
from landside.orders.errors import InvalidOrderStatusError, NotEnoughSeatsError, PriceLockedError
from landside.orders.models import InterruptedTrip, Order
from landside.orders.operator_schemas import (
    CreateOrderRequest,
    InterruptedTripResponse,
    OperatorOrderResponse,
    OrderHistoryResponse,
    OrderPatch,
)
from landside.orders.pricing import calculate_breakdown
from landside.orders.queries import get_order, lock_order_and_driver
from landside.orders.responses import build_order_details
from landside.pagination import MAX_PAGE_SIZE, PageQuery, fetch_page
from landside.routing.drive_times import estimate_drive
from landside.schemas import Page

STATUS_ERRORS = describe_errors(NotFoundError, InvalidOrderStatusError)

operator_router = create_operator_router()


def build_response(order: Order) -> OperatorOrderResponse:
    return OperatorOrderResponse(
        **build_order_details(order, is_masked=False),
        booking_reference=order.booking_reference,
        created_at=order.created_at.astimezone(order.airport.zone),
    )


@operator_router.post(
    "/orders",
    status_code=201,
    responses={
        200: {"model": OperatorOrderResponse, "description": "`bookingReference` already exists."}
    },
)
def create_order(
    request: CreateOrderRequest, response: Response, context: Context, api_key: OperatorKey
) -> OperatorOrderResponse:
    """Store the order and dispatch it if it is due. A repeated reference changes nothing."""
    pickup, dropoff = request.pickup.build_stop(), request.dropoff.build_stop()
    drive = estimate_drive(context, pickup.point, dropoff.point)
    with context.begin_transaction() as session:
        if existing_order := booking.find_booked_order(session, request.booking_reference):
            response.status_code = 200
            return build_response(existing_order)
        order = booking.create_order(session, request, drive)
        net_cents = calculate_breakdown(order).net_cents
        record_audit(session, api_key, "create_order", order.id, net_cents=net_cents)
    return build_response(dispatch_after_commit(context, order))


@operator_router.get("/orders")
def list_orders(
    context: Context,
    page_request: PageQuery,
    status: OrderStatus | None = None,
    booking_reference: Annotated[ShortText | None, Query(alias="bookingReference")] = None,
    pickup_before: Annotated[Timestamp | None, Query(alias="pickupBefore")] = None,
) -> Page[OperatorOrderResponse]:
    """List orders, latest pick-up first."""
    statement = select(Order)
    if status:
        statement = statement.where(Order.status == status)
    if booking_reference:
        statement = statement.where(Order.booking_reference == booking_reference)
    if pickup_before:
        statement = statement.where(Order.scheduled_pickup_at < pickup_before)
    with context.begin_transaction() as session:
        return fetch_page(
            session,
            statement,
            page_request,
            sort_by=(Order.scheduled_pickup_at, Order.id),
            is_descending=True,
            build_item=build_response,
        )


@operator_router.get("/orders/{order_id}", responses=describe_errors(NotFoundError))
def get_order_history(order_id: UUID, context: Context) -> OrderHistoryResponse:
    """Return the order with its offers and interrupted trips."""
    with context.begin_transaction() as session:
        order = get_order(session, order_id)
        offers = session.scalars(
            select(Offer)
            .where(Offer.order_id == order_id)
            .order_by(Offer.sent_at.desc())
            .limit(MAX_PAGE_SIZE)
        ).all()
        trips = session.scalars(select(InterruptedTrip).filter_by(order_id=order_id)).all()
        return OrderHistoryResponse(
            **dict(build_response(order)),
            offers=[OfferRecord.model_validate(offer) for offer in offers],
            interrupted_trips=[InterruptedTripResponse.model_validate(trip) for trip in trips],
        )


@operator_router.patch(
    "/orders/{order_id}",
    responses=describe_errors(
        NotFoundError, InvalidOrderStatusError, PriceLockedError, NotEnoughSeatsError
    ),
)
def edit_order(
    order_id: UUID, patch: OrderPatch, context: Context, api_key: OperatorKey
) -> OperatorOrderResponse:
    drive = editing.estimate_edited_drive(context, order_id, patch)
    with context.begin_transaction() as session:
        order = editing.edit_order(session, order_id, patch, drive)
        changed_fields = list(patch.model_dump(exclude_unset=True))
        net_cents = calculate_breakdown(order).net_cents
        record_audit(
            session, api_key, "edit_order", order.id, fields=changed_fields, net_cents=net_cents
        )
    return build_response(order)


@operator_router.post("/orders/{order_id}/cancel", responses=STATUS_ERRORS)
def cancel_order(order_id: UUID, context: Context, api_key: OperatorKey) -> OperatorOrderResponse:
    """A driver who has started the trip is paid the cancellation fee and any waiting."""
    with context.begin_transaction() as session:
        order = lock_order_and_driver(session, order_id)
        settlement.cancel_as_operator(session, context.settings, order)
        net_cents = calculate_breakdown(order).net_cents
        record_audit(session, api_key, "cancel_order", order.id, net_cents=net_cents)
    return build_response(order)


@operator_router.post("/orders/{order_id}/unassign", responses=STATUS_ERRORS)
def unassign_order(order_id: UUID, context: Context, api_key: OperatorKey) -> OperatorOrderResponse:
    """Take the order from its driver, before the passenger boards, and reopen it."""
    with context.begin_transaction() as session:
        order = lock_order_and_driver(session, order_id)
        record_audit(session, api_key, "unassign_order", order.id, driver_id=order.driver_id)
        assignment.unassign_order(session, order)
    return build_response(dispatch_after_commit(context, order))


@operator_router.post("/orders/{order_id}/release-hold", responses=describe_errors(NotFoundError))
def release_hold(order_id: UUID, context: Context, api_key: OperatorKey) -> OperatorOrderResponse:
    with context.begin_transaction() as session:
        order = lock_order_and_driver(session, order_id)
        holds.release_hold(session, order)
        record_audit(session, api_key, "release_hold", order.id)
    return build_response(dispatch_after_commit(context, order))
