"""The production API, with what the browser preview and the end-to-end tests need around it."""

from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from dev.card_gateway import create_card_gateway_app
from dev.e2e_endpoints import e2e_router
from landside.context import AppContext
from landside.main import create_app
from landside.middleware import SERVER_TIME_HEADER

DEVELOPMENT_PREFIX = "/dev"


def create_development_app(context: AppContext, *, is_e2e: bool) -> ASGIApp:
    production_app = create_app(context)
    development_api = FastAPI(docs=None)
    development_api.state.context = context
    development_api.mount(f"{DEVELOPMENT_PREFIX}/card-gateway", create_card_gateway_app())
    if is_e2e:
        development_api.include_router(e2e_router, prefix=DEVELOPMENT_PREFIX)

    async def route_request(scope: Scope, receive: Receive, send: Send) -> None:
        is_development_path = scope.get("path", "").startswith(f"{DEVELOPMENT_PREFIX}/")
        await (development_api if is_development_path else production_app)(scope, receive, send)

    # A phone sends no CORS preflight, so only the browser preview needs this.
    return CORSMiddleware(
        route_request,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER],
    )
