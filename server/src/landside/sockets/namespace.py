"""The handlers of the Socket.IO events that the app sends."""

import time
from collections.abc import Callable
from functools import partial
from typing import Any, TypeVar

import socketio
from anyio import CapacityLimiter, fail_after, to_thread
from pydantic import BaseModel, ValidationError
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError

from landside.auth.errors import InvalidTokenError
from landside.auth.schemas import SocketHandshake
from landside.auth.sessions import get_active_session
from landside.auth.tokens import DriverIdentity, TokenKind, decode_token
from landside.context import AppContext
from landside.dispatch.offers import set_online
from landside.dispatch.schemas import OnlineStatus
from landside.error_handlers import OUTAGE_ERRORS, convert_validation_errors
from landside.errors import ApiError, RateLimitedError, ServiceUnavailableError
from landside.events.models import DriverEvent
from landside.events.service import list_undelivered_events
from landside.locations.schemas import LocationReport
from landside.locations.store import Fix, create_fix
from landside.sockets.connection import RATE_WINDOW_SECONDS, Connection

# Sockets get their own few threads, so that HTTP keeps answering while a whole fleet reconnects.
THREAD_COUNT = 2
# A socket cannot read a pong while its handler waits, and is dropped without notice after 30 s.
THREAD_WAIT_TIMEOUT_SECONDS = 20

ModelT = TypeVar("ModelT", bound=BaseModel)
ResultT = TypeVar("ResultT")


def parse_payload(model: type[ModelT], payload: object) -> ModelT:
    try:
        return model.model_validate(payload)
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from None


async def run_in_thread(function: Callable[[], ResultT], limiter: CapacityLimiter) -> ResultT:
    try:
        with fail_after(THREAD_WAIT_TIMEOUT_SECONDS):
            return await to_thread.run_sync(function, limiter=limiter)
    except TimeoutError:
        raise ServiceUnavailableError("no thread is free for this socket") from None
    except OUTAGE_ERRORS:
        raise ServiceUnavailableError("PostgreSQL or Redis is unavailable") from None


def authenticate_socket(
    context: AppContext, auth: object
) -> tuple[DriverIdentity, list[DriverEvent]]:
    """Return the driver, and the events that they missed."""
    try:
        token = SocketHandshake.model_validate(auth).token
    except ValidationError:
        raise InvalidTokenError("handshake has no auth.token") from None
    identity = decode_token(context.settings, token, TokenKind.ACCESS)
    with context.begin_transaction() as session:
        get_active_session(session, identity)
        return identity, list_undelivered_events(session, identity.driver_id)


class DriverNamespace(socketio.AsyncNamespace):
    def __init__(self, context: AppContext) -> None:
        super().__init__("/")
        self.context = context
        self.connections: dict[str, Connection] = {}
        self.buffered_fixes: list[Fix] = []
        self.handshake_limiter = CapacityLimiter(THREAD_COUNT)
        # Separate, so that a connected driver's event never waits behind a fleet's handshakes.
        self.event_limiter = CapacityLimiter(THREAD_COUNT)

    async def on_connect(self, sid: str, _environ: object, auth: object = None) -> None:
        # The library also calls these two handlers for a client's event of the same name.
        if sid in self.connections:
            return
        try:
            identity, events = await run_in_thread(
                partial(authenticate_socket, self.context, auth), self.handshake_limiter
            )
        except ApiError as error:
            raise HandshakeRefusedError(error.code, error.build_body()) from None
        connection = Connection(identity, str(identity.driver_session_id))
        self.connections[sid] = connection
        await self.enter_room(sid, connection.session_key)
        for event in events:
            await self.emit(event.name, event.payload, to=sid, ignore_queue=True)

    async def on_disconnect(self, sid: str, *_arguments: object) -> None:
        if self.server and not self.server.manager.is_connected(sid, self.namespace):
            self.connections.pop(sid, None)

    async def on_location(self, sid: str, payload: object = None, *_extra: object) -> None:
        """Buffer the position. A malformed event, or one past the rate limit, is dropped."""
        connection, timestamp = self.connections.get(sid), time.time()
        if connection is None or not connection.consume_event(timestamp):
            return
        try:
            report = LocationReport.model_validate(payload)
        except ValidationError:
            return
        self.buffered_fixes.append(create_fix(connection.session_key, report, timestamp))

    async def on_online(self, sid: str, payload: object = None, *_extra: object) -> dict[str, Any]:
        """Acknowledge with the OnlineStatus, or with an ErrorResponse."""
        connection = self.connections.get(sid)
        try:
            if connection is None:
                raise InvalidTokenError("socket is not authenticated")
            if not connection.consume_event(time.time()):
                raise RateLimitedError(
                    "socket event rate is exceeded", retry_after_sec=RATE_WINDOW_SECONDS
                )
            status = parse_payload(OnlineStatus, payload)
            await run_in_thread(
                partial(set_online, self.context, connection.identity, is_online=status.online),
                self.event_limiter,
            )
        except ApiError as error:
            return error.build_body()
        return status.model_dump()
