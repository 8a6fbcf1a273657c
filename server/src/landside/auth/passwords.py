from collections.abc import AsyncIterator

from fastapi import Depends, Request
from passlib.context import CryptContext

# One hash takes about 0.1 s of CPU and 64 MiB.
MAX_CONCURRENT_HASHES = 2

password_context = CryptContext(schemes=["argon2"])


def hash_password(password: str) -> str:
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, passlib verifies a dummy one, so that the time reveals nothing."""
    return password_context.verify(password, password_hash)


async def acquire_hashing_slot(request: Request) -> AsyncIterator[None]:
    async with request.app.state.hashing_semaphore:
        yield


# For endpoints that hash a password. They wait here, where they hold no thread or connection.
HASHING_SLOT = Depends(acquire_hashing_slot)
