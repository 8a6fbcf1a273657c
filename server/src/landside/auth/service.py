from uuid import UUID

import limits
from sqlalchemy import select

from landside.auth.errors import AccountPendingError, AccountSuspendedError, InvalidCredentialsError
from landside.auth.models import SessionEndReason
from landside.auth.passwords import verify_password
from landside.auth.schemas import LoginRequest, LoginResponse, TokensResponse
from landside.auth.sessions import end_active_session, get_active_session, start_session
from landside.auth.tokens import DriverIdentity, TokenKind, create_token
from landside.config import Settings
from landside.context import AppContext
from landside.drivers.models import Driver, DriverStatus
from landside.drivers.queries import lock_driver
from landside.drivers.responses import build_driver_response
from landside.operators.alerts import create_alert
from landside.operators.models import AlertKind
from landside.orders.queries import find_trip_in_progress
from landside.rate_limits import RateLimit

EMAIL_LOGIN_LIMIT = RateLimit("login_email", limits.parse_many("5/minute; 20/hour"))
# Higher, because a mobile carrier puts many phones behind one address.
ADDRESS_LOGIN_LIMIT = RateLimit("login_address", limits.parse_many("100/10 minutes"))


def create_tokens(settings: Settings, identity: DriverIdentity) -> TokensResponse:
    return TokensResponse(
        access_token=create_token(settings, identity, TokenKind.ACCESS),
        refresh_token=create_token(settings, identity, TokenKind.REFRESH),
    )


def verify_credentials(
    context: AppContext, request: LoginRequest, client_address: str
) -> tuple[UUID, str | None]:
    """Return the driver's id and the password hash that was verified."""
    ADDRESS_LOGIN_LIMIT.check(context, client_address)
    # Counted before the password is verified, so that concurrent guesses cannot pass the limit.
    EMAIL_LOGIN_LIMIT.consume(context, request.email)
    with context.begin_transaction() as session:
        driver = session.scalar(select(Driver).where(Driver.email == request.email))
    is_correct = verify_password(request.password, driver.password_hash if driver else None)
    if driver is None or not is_correct:
        ADDRESS_LOGIN_LIMIT.consume(context, client_address)
        raise InvalidCredentialsError("email or password is incorrect")
    EMAIL_LOGIN_LIMIT.reset(context, request.email)
    return driver.id, driver.password_hash


def log_in(context: AppContext, request: LoginRequest, client_address: str) -> LoginResponse:
    driver_id, verified_hash = verify_credentials(context, request, client_address)
    with context.begin_transaction() as session:
        driver = lock_driver(session, driver_id)
        if driver.password_hash != verified_hash:
            raise InvalidCredentialsError("password was reset during the login")
        if driver.status == DriverStatus.PENDING:
            raise AccountPendingError("driver has status=pending", pending=True)
        if driver.status == DriverStatus.SUSPENDED:
            raise AccountSuspendedError("driver has status=suspended")
        tokens = create_tokens(
            context.settings, start_session(session, driver.id, request.device_id)
        )
        return LoginResponse(
            access_token=tokens.access_token,
            refresh_token=tokens.refresh_token,
            driver=build_driver_response(context.settings, driver),
        )


def log_out(context: AppContext, identity: DriverIdentity) -> None:
    with context.begin_transaction() as session:
        lock_driver(session, identity.driver_id)
        # Checked again under the lock, so that this cannot end a session that has just started.
        get_active_session(session, identity)
        end_active_session(session, identity.driver_id, SessionEndReason.LOGGED_OUT)
        if order := find_trip_in_progress(session, identity.driver_id):
            create_alert(
                session,
                AlertKind.LOGOUT_DURING_TRIP,
                f"The driver logged out while order {order.booking_reference} was {order.status}",
                order_id=order.id,
                driver_id=identity.driver_id,
            )
