import asyncio

import socketio
from starlette.types import ASGIApp

from landside.api import create_http_api
from landside.auth.passwords import MAX_CONCURRENT_HASHES
from landside.context import AppContext
from landside.middleware import RequestMetadataMiddleware
from landside.sockets.server import SocketServer


def create_app(context: AppContext) -> ASGIApp:
    api = create_http_api()
    api.state.context = context
    api.state.hashing_semaphore = asyncio.Semaphore(MAX_CONCURRENT_HASHES)
    sockets = SocketServer(context)
    # Wrapped from outside, so that it also sees the 413 and the 500 that FastAPI itself sends.
    http_app = RequestMetadataMiddleware(api)
    return socketio.ASGIApp(
        sockets.server, http_app, on_startup=sockets.start, on_shutdown=sockets.stop
    )
