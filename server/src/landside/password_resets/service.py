import hmac
import secrets
import string
from datetime import timedelta

import limits
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from landside.auth.models import SessionEndReason
from landside.auth.passwords import hash_password
from landside.auth.service import EMAIL_LOGIN_LIMIT
from landside.auth.sessions import end_active_session
from landside.clock import get_current_time
from landside.config import Settings
from landside.context import AppContext
from landside.drivers.models import Driver
from landside.drivers.queries import lock_driver
from landside.errors import ApiError
from landside.mail.outbox import queue_mail
from landside.mail.sender import Mail
from landside.password_resets.models import PasswordReset
from landside.password_resets.schemas import PasswordResetConfirmation
from landside.rate_limits import RateLimit

CODE_DIGIT_COUNT = 8
CODE_TTL_MINUTES = 30
CODE_TTL = timedelta(minutes=CODE_TTL_MINUTES)
MAX_FAILURE_COUNT = 5

EMAIL_RESET_LIMIT = RateLimit("reset_email", limits.parse_many("3/10 minutes; 10/day"))
ADDRESS_RESET_LIMIT = RateLimit("reset_address", limits.parse_many("100/10 minutes"))


class InvalidResetCodeError(ApiError):
    """The code is wrong, expired or used, or has had too many attempts."""

    status_code = 422
    code = "invalid_reset_code"


def calculate_digest(settings: Settings, value: str) -> str:
    """Keyed, because a plain hash of so short a code can be reversed by trying every value."""
    key = settings.encryption_secret.get_secret_value().encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()


def build_code_mail(email: str, code: str) -> Mail:
    return Mail(
        recipient=email,
        subject="Your Landside password code",
        body=(
            f"Enter this code in the Landside app to set your password:\n\n{code}\n\n"
            f"It works once, for {CODE_TTL_MINUTES} minutes. Landside staff will never ask for it."
            "\n\nIf you didn't ask for a code, ignore this email. Your password hasn't changed.\n"
        ),
    )


def request_reset(context: AppContext, email: str, client_address: str) -> None:
    ADDRESS_RESET_LIMIT.consume(context, client_address)
    EMAIL_RESET_LIMIT.consume(context, email)
    code = "".join(secrets.choice(string.digits) for _ in range(CODE_DIGIT_COUNT))
    values = {
        "email_digest": calculate_digest(context.settings, email),
        "code_digest": calculate_digest(context.settings, code),
        "failure_count": 0,
        "expires_at": get_current_time() + CODE_TTL,
    }
    with context.begin_transaction() as session:
        session.execute(
            insert(PasswordReset)
            .values(values)
            .on_conflict_do_update(index_elements=[PasswordReset.email_digest], set_=values)
        )
        # An unknown email runs the same statements, so that the response time reveals nothing.
        # Its mail has already expired, and is deleted without being sent.
        driver_id = session.scalar(select(Driver.id).where(Driver.email == email))
        ttl = CODE_TTL if driver_id else -CODE_TTL
        queue_mail(session, context.settings, build_code_mail(email, code), ttl=ttl)


def consume_code(session: Session, settings: Settings, email: str, code: str) -> bool:
    """Return whether `code` is valid. A valid code is deleted; an invalid attempt is counted."""
    reset = session.get(PasswordReset, calculate_digest(settings, email), with_for_update=True)
    if reset is None:
        return False
    if reset.expires_at <= get_current_time() or reset.failure_count >= MAX_FAILURE_COUNT:
        return False
    if not hmac.compare_digest(reset.code_digest, calculate_digest(settings, code)):
        reset.failure_count += 1
        return False
    session.delete(reset)
    return True


def confirm_reset(
    context: AppContext, confirmation: PasswordResetConfirmation, client_address: str
) -> None:
    ADDRESS_RESET_LIMIT.consume(context, client_address)
    with context.begin_transaction() as session:
        is_valid = consume_code(session, context.settings, confirmation.email, confirmation.code)
        driver_id = session.scalar(select(Driver.id).where(Driver.email == confirmation.email))
        if is_valid and driver_id:
            password_hash = hash_password(confirmation.password)
            lock_driver(session, driver_id).password_hash = password_hash
            end_active_session(session, driver_id, SessionEndReason.PASSWORD_RESET)
            EMAIL_LOGIN_LIMIT.reset(context, confirmation.email)
            return
    # Raised after the commit, which stores the failure count.
    raise InvalidResetCodeError("code is wrong, expired or used")
