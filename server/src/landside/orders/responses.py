from datetime import datetime
from typing import Any
from uuid import UUID

from landside.clock import convert_optional_time, get_current_time
from landside.config import Settings
from landside.flights.responses import build_flight_response
from landside.orders.deadlines import (
    get_cancellation_deadline,
    get_earliest_no_show,
    get_earliest_start,
)
from landside.orders.enums import UNASSIGNED_STATUSES, Direction, OrderStatus, OrderType
from landside.orders.models import Order, Stop
from landside.orders.pricing import (
    WAITING_CENTS_PER_MINUTE,
    calculate_breakdown,
    get_waiting_pay_start,
)
from landside.orders.schemas import (
    BreakdownResponse,
    OrderDetails,
    OrderResponse,
    OrderSummary,
    StopResponse,
    WaitingResponse,
)

# Two decimal places are a grid of about one kilometre.
APPROXIMATE_DECIMAL_PLACES = 2


def mask_stop(stop: Stop) -> StopResponse:
    return StopResponse(
        address=None,
        suburb=stop.suburb,
        lat=round(stop.lat, APPROXIMATE_DECIMAL_PLACES),
        lng=round(stop.lng, APPROXIMATE_DECIMAL_PLACES),
    )


def build_stops(order: Order, *, is_masked: bool) -> tuple[StopResponse, StopResponse]:
    """Return the pick-up and the drop-off. The airport's stop is never masked."""
    build_passenger_stop = mask_stop if is_masked else StopResponse.model_validate
    if order.direction == Direction.FROM_AIRPORT:
        return StopResponse.model_validate(order.pickup), build_passenger_stop(order.dropoff)
    return build_passenger_stop(order.pickup), StopResponse.model_validate(order.dropoff)


def build_order_summary(order: Order, *, is_masked: bool = True) -> OrderSummary:
    zone = order.airport.zone
    pickup, dropoff = build_stops(order, is_masked=is_masked)
    local_pickup_at = order.scheduled_pickup_at.astimezone(zone)
    return OrderSummary(
        id=order.id,
        type=order.type,
        direction=order.direction,
        status=order.status,
        airport_code=order.airport_code,
        terminal=order.terminal,
        time_zone_abbreviation=local_pickup_at.strftime("%Z"),
        pickup=pickup,
        dropoff=dropoff,
        scheduled_pickup_at=local_pickup_at,
        distance_km=order.distance_km,
        estimated_trip_minutes=order.estimated_trip_minutes,
        passengers=order.passengers,
        bags=order.bags,
        flight_id=order.flight.id if order.flight else None,
        flight=build_flight_response(order.flight, zone) if order.flight else None,
        fare=BreakdownResponse.model_validate(calculate_breakdown(order)),
        hold_reason=order.hold_reason,
        has_conflict=order.has_conflict,
        cancellation_reason=order.cancellation_reason,
    )


def build_order_details(order: Order, *, is_masked: bool) -> dict[str, Any]:
    """Return the fields of OrderDetails, which the driver's and the operator's responses extend."""
    zone = order.airport.zone
    terminal = order.airport.find_terminal(order.terminal)
    is_airport_pickup = order.direction == Direction.FROM_AIRPORT
    details = OrderDetails(
        **dict(build_order_summary(order, is_masked=is_masked)),
        driver_id=order.driver_id,
        airport_name=order.airport.name,
        terminal_name=terminal.name if terminal else None,
        meeting_instructions=(
            terminal.meeting_instructions if terminal and is_airport_pickup else None
        ),
        passenger_first_name=order.passenger_first_name,
        notes=order.notes,
        en_route_at=convert_optional_time(order.en_route_at, zone),
        arrived_at=convert_optional_time(order.arrived_at, zone),
        on_board_at=convert_optional_time(order.on_board_at, zone),
        completed_at=convert_optional_time(order.completed_at, zone),
        cancelled_at=convert_optional_time(order.cancelled_at, zone),
    )
    return dict(details)


def build_waiting_response(order: Order) -> WaitingResponse | None:
    pay_starts_at = get_waiting_pay_start(order)
    if pay_starts_at is None or order.flight is None:
        return None
    return WaitingResponse(
        landed_at=order.flight.expected_at.astimezone(order.airport.zone),
        pay_starts_at=pay_starts_at.astimezone(order.airport.zone),
        cents_per_minute=WAITING_CENTS_PER_MINUTE,
    )


def build_dial_string(settings: Settings, order: Order) -> str | None:
    if settings.relay_phone is None or order.relay_pin is None:
        return None
    # Each comma makes the dialler pause before it sends the PIN as tones.
    return f"{settings.relay_phone},,{order.relay_pin}#"


def build_order_response(
    settings: Settings,
    order: Order,
    driver_id: UUID,
    recommended_departure_at: datetime | None = None,
) -> OrderResponse:
    now, zone = get_current_time(), order.airport.zone
    is_assigned = order.status == OrderStatus.ASSIGNED
    is_held = order.hold_reason is not None
    cancellation_deadline = get_cancellation_deadline(order)
    earliest_start = get_earliest_start(order)
    no_show_available_at = None
    if order.status == OrderStatus.ARRIVED and order.arrived_at:
        no_show_available_at = get_earliest_no_show(order, order.arrived_at).astimezone(zone)
    return OrderResponse(
        **build_order_details(order, is_masked=order.driver_id != driver_id),
        can_reserve=(
            order.type == OrderType.RESERVATION
            and order.status in UNASSIGNED_STATUSES
            and not is_held
        ),
        can_cancel=is_assigned and now <= cancellation_deadline,
        can_start=is_assigned and not is_held and now >= earliest_start,
        cancellable_until=cancellation_deadline.astimezone(zone) if is_assigned else None,
        startable_from=earliest_start.astimezone(zone) if is_assigned else None,
        recommended_departure_at=convert_optional_time(recommended_departure_at, zone),
        waiting=build_waiting_response(order),
        no_show_available_at=no_show_available_at,
        passenger_dial_string=build_dial_string(settings, order),
        dispatch_phone=settings.dispatch_phone,
    )
