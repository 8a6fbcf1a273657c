import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from landside.clock import get_current_time

SERVER_TIME_HEADER = "X-Server-Time"
REQUEST_ID_HEADER = "X-Request-Id"

logger = structlog.get_logger()


class RequestMetadataMiddleware:
    """Log each request under an id, and add that id and the server's time to its response."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()

        async def send_with_metadata(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers[REQUEST_ID_HEADER] = request_id
                headers[SERVER_TIME_HEADER] = get_current_time().isoformat(timespec="milliseconds")
                headers["Cache-Control"] = "no-store"
                # The endpoint's name stands for the URL, which can hold coordinates or a PIN.
                logger.info(
                    "request",
                    method=scope["method"],
                    endpoint=getattr(scope.get("route"), "name", None),
                    status_code=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_metadata)
            except Exception:
                # The API has sent a 500. Uvicorn would log the exception without the request id.
                logger.exception("unhandled_exception")
