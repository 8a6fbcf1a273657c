from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select

from landside.auth.dependencies import Identity, create_driver_router
from landside.context import Context
from landside.errors import InvalidFieldsError, NotFoundError, describe_errors
from landside.idempotency import IDEMPOTENCY_KEY_PATTERN, IdempotencyKey, IdempotencyKeyReusedError
from landside.operators.dependencies import InvalidApiKeyError, authenticate_api_key
from landside.operators.models import ApiKey, ApiKeyRole
from landside.pagination import PageQuery
from landside.payouts import service
from landside.payouts.card_gateway import GatewayOutcome
from landside.payouts.card_settlement import apply_outcome
from landside.payouts.errors import (
    FeeChangedError,
    InsufficientBalanceError,
    PayoutBelowMinimumError,
    PayoutMethodNotFoundError,
)
from landside.payouts.models import Payout
from landside.payouts.queries import fetch_payouts_page, get_payout
from landside.payouts.responses import build_payout_response
from landside.payouts.schemas import PayoutRequest, PayoutResponse, QuoteRequest, QuoteResponse
from landside.schemas import Page

QUOTE_ERRORS = (
    InvalidFieldsError,
    PayoutBelowMinimumError,
    InsufficientBalanceError,
    PayoutMethodNotFoundError,
)

card_gateway_bearer = HTTPBearer(scheme_name="CardGatewayApiKey", auto_error=False)


def authenticate_card_gateway(
    context: Context,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(card_gateway_bearer)],
) -> ApiKey:
    return authenticate_api_key(context, credentials, ApiKeyRole.CARD_GATEWAY)


driver_router = create_driver_router()
card_gateway_router = APIRouter(
    prefix="/card-gateway",
    tags=["card gateway"],
    dependencies=[Depends(authenticate_card_gateway)],
    responses=describe_errors(InvalidApiKeyError),
)


@driver_router.post("/payouts/quote", responses=describe_errors(*QUOTE_ERRORS))
def quote_payout(request: QuoteRequest, context: Context, identity: Identity) -> QuoteResponse:
    with context.begin_transaction() as session:
        return service.quote_payout(context, session, identity.driver_id, request)


@driver_router.post(
    "/payouts",
    status_code=201,
    responses=describe_errors(*QUOTE_ERRORS, FeeChangedError, IdempotencyKeyReusedError),
)
def create_payout(
    request: PayoutRequest, idempotency_key: IdempotencyKey, context: Context, identity: Identity
) -> PayoutResponse:
    with context.begin_transaction() as session:
        payout = service.create_payout(
            context, session, identity.driver_id, request, idempotency_key
        )
        return build_payout_response(payout)


@driver_router.get("/payouts")
def list_payouts(
    context: Context,
    identity: Identity,
    page_request: PageQuery,
    idempotency_key: Annotated[
        str | None, Query(alias="idempotencyKey", pattern=IDEMPOTENCY_KEY_PATTERN)
    ] = None,
) -> Page[PayoutResponse]:
    """Newest first. `idempotencyKey` finds the payout of a request whose response was lost."""
    conditions = [Payout.driver_id == identity.driver_id]
    if idempotency_key:
        conditions.append(Payout.idempotency_key == idempotency_key)
    with context.begin_transaction() as session:
        return fetch_payouts_page(session, conditions, page_request)


@driver_router.get("/payouts/{payout_id}", responses=describe_errors(NotFoundError))
def get_own_payout(payout_id: UUID, context: Context, identity: Identity) -> PayoutResponse:
    own_payouts = select(Payout).where(Payout.driver_id == identity.driver_id)
    with context.begin_transaction() as session:
        return build_payout_response(get_payout(session, own_payouts, payout_id))


@card_gateway_router.post("/callbacks", status_code=204, responses=describe_errors(NotFoundError))
def receive_card_gateway_callback(outcome: GatewayOutcome, context: Context) -> None:
    """Report a payout's outcome. A repeated callback changes nothing."""
    apply_outcome(context, outcome)
