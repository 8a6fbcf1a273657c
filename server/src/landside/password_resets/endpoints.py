from fastapi import APIRouter

from landside.auth.dependencies import ClientAddress
from landside.auth.passwords import HASHING_SLOT
from landside.context import Context
from landside.errors import InvalidFieldsError, RateLimitedError, describe_errors
from landside.password_resets import service
from landside.password_resets.schemas import PasswordResetConfirmation, PasswordResetRequest

public_router = APIRouter(tags=["driver"], responses=describe_errors(RateLimitedError))


@public_router.post("/auth/password-reset/request", status_code=204)
def request_password_reset(
    request: PasswordResetRequest, context: Context, client_address: ClientAddress
) -> None:
    """Email a code that replaces any earlier one. An unknown email gets the same response."""
    service.request_reset(context, request.email, client_address)


@public_router.post(
    "/auth/password-reset/confirm",
    status_code=204,
    dependencies=[HASHING_SLOT],
    responses=describe_errors(InvalidFieldsError, service.InvalidResetCodeError),
)
def confirm_password_reset(
    confirmation: PasswordResetConfirmation, context: Context, client_address: ClientAddress
) -> None:
    """Set the password and end the driver's session. A code allows 5 attempts in 30 minutes."""
    service.confirm_reset(context, confirmation, client_address)
