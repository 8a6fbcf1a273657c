from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from landside.auth.errors import (
    AccountSuspendedError,
    InvalidTokenError,
    SessionEndedError,
    SessionReplacedError,
)
from landside.auth.models import DriverSession, SessionEndReason
from landside.auth.tokens import DriverIdentity, TokenKind, decode_token
from landside.clock import get_current_time
from landside.context import AppContext
from landside.errors import ApiError

SESSION_BY_ID = select(DriverSession).where(DriverSession.id == bindparam("id"))


def start_session(session: Session, driver_id: UUID, device_id: str) -> DriverIdentity:
    """Replace the driver's active session. The caller holds the driver's lock."""
    end_active_session(session, driver_id, SessionEndReason.REPLACED)
    driver_session = DriverSession(driver_id=driver_id, device_id=device_id)
    session.add(driver_session)
    session.flush()
    return DriverIdentity(driver_id, driver_session.id)


def end_active_session(session: Session, driver_id: UUID, reason: SessionEndReason) -> None:
    session.execute(
        update(DriverSession)
        .where(DriverSession.driver_id == driver_id, DriverSession.ended_at.is_(None))
        .values(ended_at=get_current_time(), end_reason=reason, idle_since=None)
    )


def build_session_end_error(reason: SessionEndReason) -> ApiError:
    message = f"session has ended with reason={reason}"
    match reason:
        case SessionEndReason.REPLACED:
            return SessionReplacedError(message)
        case SessionEndReason.SUSPENDED:
            return AccountSuspendedError(message)
        case _:
            return SessionEndedError(message)


def get_active_session(session: Session, identity: DriverIdentity) -> DriverSession:
    driver_session = session.scalar(SESSION_BY_ID, {"id": identity.driver_session_id})
    if driver_session is None:
        raise InvalidTokenError(f"session_id={identity.driver_session_id} does not exist")
    if driver_session.end_reason:
        raise build_session_end_error(driver_session.end_reason)
    return driver_session


def authenticate_token(context: AppContext, token: str, kind: TokenKind) -> DriverIdentity:
    """Check the token and its session, since an offline phone misses `session_replaced`."""
    identity = decode_token(context.settings, token, kind)
    with context.begin_transaction() as session:
        get_active_session(session, identity)
    return identity
