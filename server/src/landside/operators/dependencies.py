from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from landside.context import AppContext, Context
from landside.errors import ApiError, describe_errors
from landside.operators.api_keys import find_api_key
from landside.operators.models import ApiKey, ApiKeyRole

operator_bearer = HTTPBearer(scheme_name="OperatorApiKey", auto_error=False)
flight_feed_bearer = HTTPBearer(scheme_name="FlightFeedApiKey", auto_error=False)


class InvalidApiKeyError(ApiError):
    """The API key is missing, revoked, or for another role."""

    status_code = 401
    code = "invalid_api_key"


def authenticate_api_key(
    context: AppContext, credentials: HTTPAuthorizationCredentials | None, role: ApiKeyRole
) -> ApiKey:
    with context.begin_transaction() as session:
        api_key = find_api_key(session, credentials.credentials, role) if credentials else None
    if api_key is None:
        raise InvalidApiKeyError(f"Authorization header has no valid API key with role={role}")
    return api_key


def authenticate_operator(
    context: Context,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(operator_bearer)],
) -> ApiKey:
    return authenticate_api_key(context, credentials, ApiKeyRole.OPERATOR)


def authenticate_flight_feed(
    context: Context,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(flight_feed_bearer)],
) -> ApiKey:
    return authenticate_api_key(context, credentials, ApiKeyRole.FLIGHT_FEED)


OperatorKey = Annotated[ApiKey, Depends(authenticate_operator)]


def create_operator_router() -> APIRouter:
    """Return a router under /operator whose endpoints all require an operator API key."""
    return APIRouter(
        prefix="/operator",
        tags=["operator"],
        dependencies=[Depends(authenticate_operator)],
        responses=describe_errors(InvalidApiKeyError),
    )
