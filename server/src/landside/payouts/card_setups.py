"""Adds a card through the gateway's own form, so that its number never reaches this server."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.context import AppContext
from landside.drivers.queries import lock_driver
from landside.errors import NotFoundError
from landside.payouts.card_gateway import CardGateway
from landside.payouts.errors import (
    CardPayoutsUnavailableError,
    CardSetupExpiredError,
    CardSetupIncompleteError,
)
from landside.payouts.methods import store_method
from landside.payouts.models import CardSetup, PayoutMethod, PayoutMethodKind
from landside.payouts.schemas import CardFormResponse, CardSetupResponse

CARD_SETUP_TTL = timedelta(minutes=30)
# The scheme is the app's, in app.config.js.
RETURN_URL = "landside://card-setup"


def get_card_gateway(context: AppContext) -> CardGateway:
    if context.adapters.card_gateway is None:
        raise CardPayoutsUnavailableError("CARD_GATEWAY_URL is not set")
    return context.adapters.card_gateway


def create_card_setup(context: AppContext, driver_id: UUID) -> CardSetupResponse:
    setup = CardSetup(driver_id=driver_id, expires_at=get_current_time() + CARD_SETUP_TTL)
    with context.begin_transaction() as session:
        session.add(setup)
    return CardSetupResponse(id=setup.id)


def get_open_setup(session: Session, driver_id: UUID, setup_id: UUID) -> CardSetup:
    setup = session.get(CardSetup, setup_id)
    if setup is None or setup.driver_id != driver_id:
        raise NotFoundError(f"setup_id={setup_id} does not exist")
    if get_current_time() >= setup.expires_at:
        raise CardSetupExpiredError(f"setup_id={setup_id} expired at {setup.expires_at}")
    return setup


def create_card_form(context: AppContext, driver_id: UUID, setup_id: UUID) -> CardFormResponse:
    with context.begin_transaction() as session:
        get_open_setup(session, driver_id, setup_id)
    form_url = get_card_gateway(context).create_card_setup(setup_id, RETURN_URL).form_url
    return CardFormResponse(form_url=str(form_url), return_url=RETURN_URL)


def complete_card_setup(context: AppContext, driver_id: UUID, setup_id: UUID) -> PayoutMethod:
    with context.begin_transaction() as session:
        get_open_setup(session, driver_id, setup_id)
    # Between the transactions, so that a slow gateway holds no connection or lock.
    card = get_card_gateway(context).fetch_card_setup(setup_id).card
    if card is None:
        raise CardSetupIncompleteError(f"the gateway has no card for setup_id={setup_id}")
    with context.begin_transaction() as session:
        driver = lock_driver(session, driver_id)
        setup = get_open_setup(session, driver_id, setup_id)
        if setup.method_id is None:
            method = PayoutMethod(kind=PayoutMethodKind.CARD, last_four=card.last_four)
            setup.method_id = store_method(session, context.settings, driver, method, card.token).id
        return session.get_one(PayoutMethod, setup.method_id)
