from typing import Annotated

from pydantic import StringConstraints

from landside.drivers.schemas import DriverResponse
from landside.fields import MULTILINE_PATTERN, Email, ShortText
from landside.schemas import ApiModel, RequestModel

MAX_PASSWORD_LENGTH = 200

Password = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH, pattern=MULTILINE_PATTERN)
]
Token = Annotated[str, StringConstraints(max_length=2000)]


class LoginRequest(RequestModel):
    email: Email
    password: Password
    device_id: ShortText


class RefreshRequest(RequestModel):
    refresh_token: Token


class TokensResponse(ApiModel):
    access_token: str
    refresh_token: str


class LoginResponse(TokensResponse):
    driver: DriverResponse


class SocketHandshake(ApiModel):
    token: Token


class SessionEndEvent(ApiModel):
    """The payload of `session_replaced` and `session_ended`."""

    code: str
    message: str
