from typing import Annotated

from fastapi import Header

from landside.errors import ApiError

IdempotencyKey = Annotated[
    str,
    Header(
        alias="Idempotency-Key",
        pattern=r"^[!-~]{1,100}$",
        description="A repeated key returns the first request's result and changes nothing.",
    ),
]


class IdempotencyKeyReusedError(ApiError):
    """The key was used with another body. `existingId` is what that request created."""

    status_code = 409
    code = "idempotency_key_reused"
