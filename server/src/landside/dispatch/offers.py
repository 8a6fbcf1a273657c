"""A driver's side of dispatch: going online, and answering offers."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from landside.auth.sessions import get_active_session
from landside.auth.tokens import DriverIdentity
from landside.clock import get_current_time
from landside.context import AppContext
from landside.dispatch.expiry import end_driver_offer, reopen_if_batch_ended, resolve_offer
from landside.dispatch.models import IS_PENDING, Offer, OfferResult
from landside.dispatch.schemas import OfferRecord, OfferResponse
from landside.dispatch.service import dispatch_after_commit
from landside.drivers.licence import check_licence
from landside.drivers.queries import lock_driver
from landside.errors import ApiError, NotFoundError
from landside.orders.assignment import assign_order, check_can_take_order
from landside.orders.enums import UNASSIGNED_STATUSES
from landside.orders.errors import OrderTakenError
from landside.orders.models import Order
from landside.orders.queries import get_order, lock_order
from landside.orders.responses import build_order_summary
from landside.orders.stages import set_en_route

PENDING_OFFER = select(Offer).where(
    Offer.driver_id == bindparam("driver_id"), IS_PENDING, Offer.expires_at > bindparam("now")
)


class OfferExpiredError(ApiError):
    """The offer has expired, was declined, or its order was withdrawn."""

    status_code = 409
    code = "offer_expired"


def set_online(context: AppContext, identity: DriverIdentity, *, is_online: bool) -> None:
    with context.begin_transaction() as session:
        driver = lock_driver(session, identity.driver_id)
        driver_session = get_active_session(session, identity)
        if is_online:
            now = get_current_time()
            check_licence(driver, now)
            # A repeated request must not reset the idle time.
            driver_session.idle_since = driver_session.idle_since or now
        else:
            driver_session.idle_since = None
            end_driver_offer(session, driver.id)


def find_pending_offer(session: Session, driver_id: UUID) -> OfferResponse | None:
    offer = session.scalar(PENDING_OFFER, {"driver_id": driver_id, "now": get_current_time()})
    if offer is None:
        return None
    summary = build_order_summary(get_order(session, offer.order_id))
    return OfferResponse(**dict(OfferRecord.model_validate(offer)), order=summary)


def lock_offer(session: Session, offer_id: UUID, driver_id: UUID) -> tuple[Offer, Order]:
    order_id = session.scalar(select(Offer.order_id).filter_by(id=offer_id, driver_id=driver_id))
    if order_id is None:
        raise NotFoundError(f"offer_id={offer_id} does not exist")
    order = lock_order(session, order_id)
    return session.get_one(Offer, offer_id), order


def accept_offer(context: AppContext, offer_id: UUID, driver_id: UUID) -> Order:
    with context.begin_transaction() as session:
        driver = lock_driver(session, driver_id)
        offer, order = lock_offer(session, offer_id, driver_id)
        if offer.result == OfferResult.ACCEPTED and order.driver_id == driver_id:
            return order
        if order.driver_id in (None, driver_id):
            is_open = offer.result == OfferResult.PENDING and get_current_time() < offer.expires_at
            if not is_open or order.status not in UNASSIGNED_STATUSES:
                raise OfferExpiredError(f"offer_id={offer_id} can no longer be accepted")
            check_can_take_order(session, order, driver)
            assign_order(session, order, driver_id)
            set_en_route(session, order, driver)
            resolve_offer(session, offer, OfferResult.ACCEPTED)
            return order
        if offer.result == OfferResult.PENDING:
            resolve_offer(session, offer, OfferResult.TAKEN)
    # Raised after the commit, so that the offer stays marked.
    raise OrderTakenError(f"order_id={order.id} is assigned to another driver")


def decline_offer(context: AppContext, offer_id: UUID, driver_id: UUID) -> None:
    with context.begin_transaction() as session:
        offer, order = lock_offer(session, offer_id, driver_id)
        # A decline that a slow network delivers after the expiry still stops a repeat.
        if offer.result in (OfferResult.PENDING, OfferResult.EXPIRED):
            resolve_offer(session, offer, OfferResult.DECLINED)
            reopen_if_batch_ended(session, order)
    dispatch_after_commit(context, order)
