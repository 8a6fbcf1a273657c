from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from landside.auth.errors import SESSION_ERRORS, InvalidTokenError
from landside.auth.sessions import authenticate_token
from landside.auth.tokens import DriverIdentity, TokenKind
from landside.context import Context
from landside.errors import describe_errors

driver_bearer = HTTPBearer(scheme_name="DriverAccessToken", auto_error=False)


def authenticate_driver(
    context: Context,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(driver_bearer)],
) -> DriverIdentity:
    if credentials is None:
        raise InvalidTokenError("Authorization header has no bearer token")
    return authenticate_token(context, credentials.credentials, TokenKind.ACCESS)


async def get_client_address(request: Request) -> str:
    """Uvicorn substitutes the forwarded address only when the peer is a trusted proxy."""
    return request.client.host if request.client else "unknown"


Identity = Annotated[DriverIdentity, Depends(authenticate_driver)]
ClientAddress = Annotated[str, Depends(get_client_address)]


def create_driver_router() -> APIRouter:
    """Return a router whose endpoints all require the access token of an active session."""
    return APIRouter(
        tags=["driver"],
        dependencies=[Depends(authenticate_driver)],
        responses=describe_errors(*SESSION_ERRORS),
    )
