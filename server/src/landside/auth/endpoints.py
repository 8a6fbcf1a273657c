from fastapi import APIRouter

from landside.auth import service
from landside.auth.dependencies import ClientAddress, Identity, create_driver_router
from landside.auth.errors import (
    SESSION_ERRORS,
    AccountPendingError,
    AccountSuspendedError,
    InvalidCredentialsError,
)
from landside.auth.passwords import HASHING_SLOT
from landside.auth.schemas import LoginRequest, LoginResponse, RefreshRequest, TokensResponse
from landside.auth.sessions import authenticate_token
from landside.auth.tokens import TokenKind
from landside.context import Context
from landside.errors import RateLimitedError, describe_errors

public_router = APIRouter(tags=["driver"])
driver_router = create_driver_router()


@public_router.post(
    "/auth/login",
    dependencies=[HASHING_SLOT],
    responses=describe_errors(
        InvalidCredentialsError, AccountPendingError, AccountSuspendedError, RateLimitedError
    ),
)
def log_in(request: LoginRequest, context: Context, client_address: ClientAddress) -> LoginResponse:
    """Start a session on this device, and end the driver's session on any other."""
    return service.log_in(context, request, client_address)


@public_router.post("/auth/refresh", responses=describe_errors(*SESSION_ERRORS))
def refresh_tokens(request: RefreshRequest, context: Context) -> TokensResponse:
    """Return new tokens. The old refresh token stays valid, so a lost response is harmless."""
    identity = authenticate_token(context, request.refresh_token, TokenKind.REFRESH)
    return service.create_tokens(context.settings, identity)


@driver_router.post("/auth/logout", status_code=204)
def log_out(context: Context, identity: Identity) -> None:
    service.log_out(context, identity)
