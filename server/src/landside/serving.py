"""Runs the API, a worker or the scheduler with the context that an entry point supplies."""

from collections.abc import Sequence

import uvicorn
from starlette.types import ASGIApp

from landside.context import AppContext
from landside.garbage_collection import tune_garbage_collector
from landside.worker import create_worker

# A socket message is one position or status, of about 200 bytes.
MAX_WEBSOCKET_MESSAGE_BYTES = 16 * 1024
GRACEFUL_SHUTDOWN_TIMEOUT_SECONDS = 20
# Above a load balancer's usual 60 seconds, so that it never reuses a connection that is closing.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# A whole fleet can reconnect at once. Linux caps this at net.core.somaxconn.
LISTEN_BACKLOG = 8192


def create_server_config(
    app: ASGIApp, *, host: str, port: int, trusted_proxies: Sequence[str] = ()
) -> uvicorn.Config:
    return uvicorn.Config(
        app,
        host=host,
        port=port,
        backlog=LISTEN_BACKLOG,
        lifespan="on",
        proxy_headers=bool(trusted_proxies),
        forwarded_allow_ips=list(trusted_proxies),
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # Compression costs about 100 KB a connection.
        ws_per_message_deflate=False,
        # Socket.IO sends its own pings.
        ws_ping_interval=None,
        # RequestMetadataMiddleware logs each request, without its URL or the client's address.
        access_log=False,
        log_config=None,
    )


def serve_api(app: ASGIApp, *, host: str, port: int, trusted_proxies: Sequence[str] = ()) -> None:
    """Serve until SIGTERM or SIGINT, then finish the requests in progress."""
    config = create_server_config(app, host=host, port=port, trusted_proxies=trusted_proxies)
    tune_garbage_collector()
    uvicorn.Server(config).run()


def serve_worker(context: AppContext, queues: Sequence[str]) -> None:
    """Run the tasks of `queues` until SIGTERM or SIGINT, then finish the tasks in progress."""
    worker = create_worker(context).Worker(
        queues=list(queues),
        quiet=True,
        redirect_stdouts=False,
        without_gossip=True,
        without_mingle=True,
        without_heartbeat=True,
    )
    worker.start()
    raise SystemExit(worker.exitcode)


def serve_beat(context: AppContext) -> None:
    """Queue each periodic task at its interval. A second scheduler only adds harmless runs."""
    create_worker(context).Beat(quiet=True, redirect_stdouts=False).run()
