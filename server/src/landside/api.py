from fastapi import FastAPI

from landside import health
from landside.airports import endpoints as airports
from landside.auth import endpoints as auth
from landside.dispatch import endpoints as dispatch
from landside.documents import endpoints as documents
from landside.documents import operator_endpoints as operator_documents
from landside.drivers import endpoints as drivers
from landside.drivers import operator_endpoints as operator_drivers
from landside.earnings import endpoints as earnings
from landside.error_handlers import add_error_handlers
from landside.errors import InvalidFieldsError, ServiceUnavailableError, describe_errors
from landside.events import endpoints as events
from landside.flights import endpoints as flights
from landside.locations import endpoints as locations
from landside.operators import endpoints as operators
from landside.orders import endpoints as orders
from landside.orders import operator_endpoints as operator_orders
from landside.orders import relay_endpoints as relay
from landside.password_resets import endpoints as password_resets
from landside.payouts import endpoints as payouts
from landside.payouts import method_endpoints as payout_methods
from landside.payouts import operator_endpoints as operator_payouts
from landside.recordings import endpoints as recordings
from landside.reservations import endpoints as reservations
from landside.routing import endpoints as routing
from landside.routing import operator_endpoints as operator_routing
from landside.statements import endpoints as statements

MAX_BODY_BYTES = 64 * 1024

ROUTERS = [
    airports.driver_router,
    airports.operator_router,
    auth.driver_router,
    auth.public_router,
    dispatch.driver_router,
    documents.driver_router,
    drivers.driver_router,
    earnings.driver_router,
    earnings.operator_router,
    events.driver_router,
    flights.feed_router,
    health.public_router,
    locations.driver_router,
    operator_documents.operator_router,
    operator_drivers.operator_router,
    operator_orders.operator_router,
    operator_payouts.operator_router,
    operator_routing.operator_router,
    operators.operator_router,
    orders.driver_router,
    password_resets.public_router,
    payout_methods.driver_router,
    payouts.card_gateway_router,
    payouts.driver_router,
    recordings.driver_router,
    recordings.operator_router,
    relay.operator_router,
    reservations.driver_router,
    routing.driver_router,
    statements.driver_router,
]


def create_http_api() -> FastAPI:
    api = FastAPI(
        title="Landside API",
        version="1",
        max_body_size=MAX_BODY_BYTES,
        # The documentation pages load their scripts from a third party.
        docs=None,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={
            413: {"description": "The body exceeds the size limit. The response is plain text."},
            **describe_errors(InvalidFieldsError, ServiceUnavailableError),
        },
    )
    add_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api
