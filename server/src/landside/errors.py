"""Errors that the API returns as `{ code, message, ...fields }`."""

from collections import defaultdict
from typing import Any, ClassVar

from fastapi.encoders import jsonable_encoder
from pydantic import ConfigDict
from pydantic.alias_generators import to_camel

from landside.schemas import ApiModel


class FieldError(ApiModel):
    field: str
    code: str
    message: str


class ErrorResponse(ApiModel):
    """Some codes add fields, which the description of each response names."""

    model_config = ConfigDict(extra="allow")

    code: str
    message: str


class ApiError(Exception):
    """The first line of a subclass's docstring describes its code in the OpenAPI document."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, **fields: object) -> None:
        super().__init__(message)
        self.message = message
        self.fields = fields

    def build_body(self) -> dict[str, Any]:
        fields = {to_camel(name): jsonable_encoder(value) for name, value in self.fields.items()}
        return {"code": self.code, "message": self.message, **fields}


class NotFoundError(ApiError):
    """The resource does not exist, or is not the caller's."""

    status_code = 404
    code = "not_found"


class InvalidFieldsError(ApiError):
    """`fields` lists each invalid field as `{ field, code, message }`."""

    status_code = 422
    code = "validation_error"

    def __init__(self, field_errors: list[FieldError]) -> None:
        message = "; ".join(f"{error.field}: {error.message}" for error in field_errors)
        super().__init__(message, fields=field_errors)
        self.field_errors = field_errors


class InvalidFieldError(InvalidFieldsError):
    """A validation error that needs stored data to detect."""

    def __init__(self, field: str, code: str, message: str) -> None:
        super().__init__([FieldError(field=field, code=code, message=message)])


class RateLimitedError(ApiError):
    """Too many attempts. `retryAfterSec` gives the wait."""

    status_code = 429
    code = "rate_limited"


class ServiceUnavailableError(ApiError):
    """A service that the request needs is unreachable. Retry later."""

    status_code = 503
    code = "service_unavailable"


def describe_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of an endpoint that raises `error_classes`."""
    lines_by_status: dict[int, list[str]] = defaultdict(list)
    for error_class in error_classes:
        summary = (error_class.__doc__ or "").partition("\n")[0]
        lines_by_status[error_class.status_code].append(f"- `{error_class.code}`: {summary}")
    return {
        status_code: {"model": ErrorResponse, "description": "\n".join(lines)}
        for status_code, lines in lines_by_status.items()
    }
