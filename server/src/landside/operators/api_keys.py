import hashlib
import secrets

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from landside.operators.models import ApiKey, ApiKeyRole

ACTIVE_KEY = select(ApiKey).where(
    ApiKey.key_hash == bindparam("key_hash"),
    ApiKey.role == bindparam("role"),
    ApiKey.revoked_at.is_(None),
)


def generate_key() -> str:
    return f"lsk_{secrets.token_urlsafe(32)}"


def hash_key(key: str) -> str:
    """A key has 256 random bits, so a fast hash is enough."""
    return hashlib.sha256(key.encode()).hexdigest()


def store_api_key(session: Session, *, name: str, role: ApiKeyRole, key: str) -> ApiKey:
    api_key = ApiKey(name=name, role=role, key_hash=hash_key(key))
    session.add(api_key)
    session.flush()
    return api_key


def find_api_key(session: Session, key: str, role: ApiKeyRole) -> ApiKey | None:
    return session.scalar(ACTIVE_KEY, {"key_hash": hash_key(key), "role": role})
