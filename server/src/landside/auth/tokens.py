from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from jose import JWTError, jwt

from landside.auth.errors import InvalidTokenError
from landside.clock import get_current_time
from landside.config import Settings

ALGORITHM = "HS256"
REFRESH_TOKEN_TTL = timedelta(days=90)


class TokenKind(StrEnum):
    ACCESS = "landside:access"
    REFRESH = "landside:refresh"


@dataclass(frozen=True)
class DriverIdentity:
    driver_id: UUID
    driver_session_id: UUID


def create_token(settings: Settings, identity: DriverIdentity, kind: TokenKind) -> str:
    access_token_ttl = timedelta(seconds=settings.access_token_ttl_seconds)
    ttl = access_token_ttl if kind == TokenKind.ACCESS else REFRESH_TOKEN_TTL
    claims = {
        "sub": str(identity.driver_id),
        "sid": str(identity.driver_session_id),
        "aud": kind.value,
        "exp": get_current_time() + ttl,
    }
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, token: str, kind: TokenKind) -> DriverIdentity:
    try:
        claims = jwt.decode(
            token,
            settings.jwt_secret.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=kind.value,
            options={"require_exp": True, "require_aud": True},
        )
    except JWTError:
        raise InvalidTokenError(f"token with audience={kind} is invalid or expired") from None
    return DriverIdentity(UUID(claims["sub"]), UUID(claims["sid"]))
