import asyncio

from starlette.types import ASGIApp

from landside.api import create_http_api
from landside.auth.passwords import MAX_CONCURRENT_HASHES
from landside.context import AppContext


def create_app(context: AppContext) -> ASGIApp:
    api = create_http_api()
    api.state.context = context
    api.state.hashing_semaphore = asyncio.Semaphore(MAX_CONCURRENT_HASHES)
    return api
