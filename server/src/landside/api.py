"""The HTTP API: every router, and the OpenAPI document that describes them."""

from fastapi import FastAPI

from landside.airports import endpoints as airports
from landside.auth import endpoints as auth
from landside.drivers import endpoints as drivers
from landside.drivers import operator_endpoints as operator_drivers
from landside.earnings import endpoints as earnings
from landside.error_handlers import add_error_handlers
from landside.errors import InvalidFieldsError, ServiceUnavailableError, describe_errors
from landside.middleware import RequestMetadataMiddleware
from landside.operators import endpoints as operators
from landside.routing import endpoints as routing
from landside.routing import operator_endpoints as operator_routing

MAX_BODY_BYTES = 64 * 1024

ROUTERS = [
    airports.driver_router,
    airports.operator_router,
    auth.driver_router,
    auth.public_router,
    drivers.driver_router,
    earnings.driver_router,
    earnings.operator_router,
    operator_drivers.operator_router,
    operators.operator_router,
    operator_routing.operator_router,
    routing.driver_router,
]


def create_http_api() -> FastAPI:
    api = FastAPI(
        title="Landside API",
        version="1",
        max_body_size=MAX_BODY_BYTES,
        # The documentation pages load their scripts from a third party.
        docs=None,
        generate_unique_id_function=lambda route: route.name,
        responses={
            413: {"description": "The body exceeds the size limit. The response is plain text."},
            **describe_errors(InvalidFieldsError, ServiceUnavailableError),
        },
    )
    api.add_middleware(RequestMetadataMiddleware)
    add_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api
