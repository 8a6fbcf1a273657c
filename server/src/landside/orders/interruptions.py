"""Trips that were taken from their driver, whose phone may be offline and still driving them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from landside.operators.alerts import create_alert
from landside.operators.models import AlertKind
from landside.orders.enums import IN_PROGRESS_STATUSES, InterruptionReason
from landside.orders.models import InterruptedTrip, Order


def alert_if_boarded(session: Session, order: Order, trip: InterruptedTrip) -> None:
    if trip.on_board_at:
        create_alert(
            session,
            AlertKind.TRIP_NEEDS_SETTLEMENT,
            f"The passenger of order {order.booking_reference} boarded, but the order was "
            f"{trip.reason}. Settle the driver's pay with a ledger adjustment",
            order_id=order.id,
            driver_id=trip.driver_id,
            occurrence=trip.id,
        )


def record_interruption(session: Session, order: Order, reason: InterruptionReason) -> None:
    """Keep a record to which a phone that is offline now can still report its stages."""
    if order.status not in IN_PROGRESS_STATUSES:
        return
    trip = InterruptedTrip(
        order_id=order.id,
        driver_id=order.driver_id,
        reason=reason,
        en_route_at=order.en_route_at,
        arrived_at=order.arrived_at,
        on_board_at=order.on_board_at,
    )
    session.add(trip)
    session.flush()
    alert_if_boarded(session, order, trip)


def find_interrupted_trip(
    session: Session, order_id: UUID, driver_id: UUID
) -> InterruptedTrip | None:
    return session.scalar(
        select(InterruptedTrip)
        .where(InterruptedTrip.order_id == order_id, InterruptedTrip.driver_id == driver_id)
        .order_by(InterruptedTrip.interrupted_at.desc())
    )
