import re
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from landside.auth.schemas import MAX_PASSWORD_LENGTH
from landside.fields import MULTILINE_PATTERN, Email, ShortText
from landside.schemas import RequestModel

MIN_PASSWORD_LENGTH = 10


def remove_separators(code: str) -> str:
    return re.sub(r"[\s-]", "", code)


ResetCode = Annotated[ShortText, AfterValidator(remove_separators)]
NewPassword = Annotated[
    str,
    StringConstraints(
        min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH, pattern=MULTILINE_PATTERN
    ),
]


class PasswordResetRequest(RequestModel):
    email: Email


class PasswordResetConfirmation(RequestModel):
    email: Email
    code: ResetCode = Field(description="Spaces and hyphens are ignored.")
    password: NewPassword
