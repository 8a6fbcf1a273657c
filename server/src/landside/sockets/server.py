"""The Socket.IO server, and the background loops that each API replica runs for it."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta

import socketio
import structlog
from anyio import to_thread
from sqlalchemy import select

from landside.auth.models import DriverSession, SessionEndReason
from landside.auth.sessions import build_session_end_error
from landside.clock import get_current_time
from landside.context import AppContext
from landside.error_handlers import OUTAGE_ERRORS
from landside.locations.store import save_fixes
from landside.sockets.namespace import DriverNamespace
from landside.sockets.subscription import RedisSubscription

MAX_MESSAGE_BYTES = 8 * 1024
PING_INTERVAL_SECONDS = 15
PING_TIMEOUT_SECONDS = 15
FLUSH_INTERVAL_SECONDS = 0.1
SESSION_CHECK_INTERVAL_SECONDS = 0.5
# Covers a transaction that commits some time after it set `ended_at`, and clock skew.
SESSION_CHECK_OVERLAP = timedelta(seconds=30)

logger = structlog.get_logger()


async def run_periodically(function: Callable[[], Awaitable[None]], interval: float) -> None:
    while True:
        await asyncio.sleep(interval)
        try:
            await function()
        except OUTAGE_ERRORS as error:
            logger.warning("service_unavailable", loop=function.__name__, error=repr(error))
        except Exception:
            logger.exception("background_loop_failed", loop=function.__name__)


def find_ended_sessions(context: AppContext, since: datetime) -> dict[str, SessionEndReason]:
    statement = select(DriverSession.id, DriverSession.end_reason).where(
        DriverSession.ended_at >= since
    )
    with context.begin_transaction() as session:
        return {str(row_id): reason for row_id, reason in session.execute(statement) if reason}


class SocketServer:
    def __init__(self, context: AppContext) -> None:
        self.context = context
        self.namespace = DriverNamespace(context)
        self.subscription = RedisSubscription(context.settings.redis_url)
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=self.subscription,
            # Without these, each library adds a handler that writes plain text.
            logger=logging.getLogger("socketio"),
            engineio_logger=logging.getLogger("engineio"),
            # Long polling would need sticky sessions.
            transports=["websocket"],
            # The handshake's token is the only credential, so the origin proves nothing.
            cors_allowed_origins="*",
            # One socket's events are handled in the order in which they were sent.
            async_handlers=False,
            max_http_buffer_size=MAX_MESSAGE_BYTES,
            ping_interval=PING_INTERVAL_SECONDS,
            ping_timeout=PING_TIMEOUT_SECONDS,
        )
        self.server.register_namespace(self.namespace)
        self.sessions_checked_at = get_current_time()
        self.tasks: list[asyncio.Task[None]] = []

    async def start(self) -> None:
        loops = {
            self.flush_fixes: FLUSH_INTERVAL_SECONDS,
            self.disconnect_ended_sessions: SESSION_CHECK_INTERVAL_SECONDS,
        }
        self.tasks = [asyncio.create_task(run_periodically(*loop)) for loop in loops.items()]

    async def stop(self) -> None:
        for task in self.tasks:
            task.cancel()
        await asyncio.gather(*self.tasks, return_exceptions=True)
        await self.server.shutdown()
        await self.subscription.close()

    async def flush_fixes(self) -> None:
        """A batch that Redis refuses is dropped: each phone sends a newer position in seconds."""
        fixes, self.namespace.buffered_fixes = self.namespace.buffered_fixes, []
        if fixes:
            await to_thread.run_sync(save_fixes, self.context.redis, fixes)

    async def disconnect_ended_sessions(self) -> None:
        """This reads PostgreSQL, so it works whichever process ended the session."""
        now = get_current_time()
        since = self.sessions_checked_at - SESSION_CHECK_OVERLAP
        reasons = await to_thread.run_sync(find_ended_sessions, self.context, since)
        self.sessions_checked_at = now
        for session_key, reason in reasons.items():
            name = "session_replaced" if reason == SessionEndReason.REPLACED else "session_ended"
            for sid, _ in list(self.server.manager.get_participants("/", session_key)):
                body = build_session_end_error(reason).build_body()
                await self.server.emit(name, body, to=sid, ignore_queue=True)
                await self.server.disconnect(sid, ignore_queue=True)
