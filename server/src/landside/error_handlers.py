from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

import redis
import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from landside.errors import ApiError, FieldError, InvalidFieldsError, ServiceUnavailableError

OUTAGE_ERRORS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError, redis.RedisError)
REQUEST_PARTS = ("body", "query", "path", "header")
MAX_FIELD_ERROR_COUNT = 20

logger = structlog.get_logger()


def convert_validation_error(error: Mapping[str, Any]) -> FieldError:
    path, message = [str(part) for part in error["loc"]], error["msg"]
    if len(path) > 1 and path[0] in REQUEST_PARTS:
        path = path[1:]
    if error["type"] == "json_invalid":
        # FastAPI gives the offset in place of a field's name.
        path, message = [], f"invalid JSON at character offset {path[-1]}"
    return FieldError(field=".".join(path) or "body", code=error["type"], message=message)


def convert_validation_errors(errors: Sequence[Mapping[str, Any]]) -> InvalidFieldsError:
    """Convert Pydantic's errors, leaving out the input values, which can hold a password."""
    return InvalidFieldsError(
        [convert_validation_error(error) for error in errors[:MAX_FIELD_ERROR_COUNT]]
    )


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.build_body(), error.status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(convert_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        body = {"code": "internal_error", "message": "the log has details under X-Request-Id"}
        return JSONResponse(body, HTTPStatus.INTERNAL_SERVER_ERROR)

    async def handle_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("service_unavailable", error=repr(error))
        return build_error_response(ServiceUnavailableError("PostgreSQL or Redis is unavailable"))

    for error_class in OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_outage)
