from typing import Annotated

from fastapi import Header

from landside.errors import ApiError

IDEMPOTENCY_KEY_PATTERN = r"^[!-~]{1,100}$"

IdempotencyKey = Annotated[
    str,
    Header(
        alias="Idempotency-Key",
        pattern=IDEMPOTENCY_KEY_PATTERN,
        description="A repeated key returns the first request's result and changes nothing.",
    ),
]


class IdempotencyKeyReusedError(ApiError):
    """The key was used with another body. `existingId` is what that request created."""

    status_code = 409
    code = "idempotency_key_reused"
