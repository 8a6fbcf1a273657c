from uuid import UUID

from landside.auth.dependencies import Identity, create_driver_router
from landside.auth.sessions import get_active_session
from landside.context import Context
from landside.dispatch import offers
from landside.dispatch.schemas import DriverStateResponse, OnlineStatus
from landside.drivers.licence import LicenceExpiredError
from landside.errors import NotFoundError, describe_errors
from landside.orders.assignment import ASSIGNMENT_ERRORS
from landside.orders.errors import TripInProgressError
from landside.orders.queries import find_trip_in_progress
from landside.orders.schemas import OrderResponse
from landside.reservations.departure import present_order

driver_router = create_driver_router()


@driver_router.get("/me/state")
def get_driver_state(context: Context, identity: Identity) -> DriverStateResponse:
    """Return what the app restores at launch and after each reconnect."""
    with context.begin_transaction() as session:
        is_online = get_active_session(session, identity).is_online
        offer = offers.find_pending_offer(session, identity.driver_id)
        trip = find_trip_in_progress(session, identity.driver_id)
    return DriverStateResponse(
        online=is_online,
        offer=offer,
        active_order=present_order(context, trip, identity) if trip else None,
    )


@driver_router.put("/me/online", responses=describe_errors(LicenceExpiredError))
def set_online(request: OnlineStatus, context: Context, identity: Identity) -> OnlineStatus:
    """The same as the socket's `online` event, for when no socket is open."""
    offers.set_online(context, identity, is_online=request.online)
    return request


@driver_router.post(
    "/offers/{offer_id}/accept",
    responses=describe_errors(
        NotFoundError, offers.OfferExpiredError, TripInProgressError, *ASSIGNMENT_ERRORS
    ),
)
def accept_offer(offer_id: UUID, context: Context, identity: Identity) -> OrderResponse:
    """Start the trip. The first acceptance wins, and the winner can repeat it."""
    order = offers.accept_offer(context, offer_id, identity.driver_id)
    return present_order(context, order, identity)


@driver_router.post(
    "/offers/{offer_id}/decline", status_code=204, responses=describe_errors(NotFoundError)
)
def decline_offer(offer_id: UUID, context: Context, identity: Identity) -> None:
    offers.decline_offer(context, offer_id, identity.driver_id)
