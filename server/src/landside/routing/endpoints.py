from typing import Annotated
from uuid import UUID

from fastapi import Query

from landside.auth.dependencies import Identity, create_driver_router
from landside.context import Context
from landside.errors import InvalidFieldsError, NotFoundError, describe_errors
from landside.routing import service
from landside.routing.errors import RoutingUnavailableError, UnroutableError
from landside.routing.schemas import Route, RouteQuery

driver_router = create_driver_router()


@driver_router.get(
    "/orders/{order_id}/route",
    responses=describe_errors(
        NotFoundError, InvalidFieldsError, UnroutableError, RoutingUnavailableError
    ),
)
def get_order_route(
    order_id: UUID, query: Annotated[RouteQuery, Query()], identity: Identity, context: Context
) -> Route:
    """The passenger's stop is approximate until the order is the driver's."""
    return service.get_order_route(context, order_id, identity.driver_id, query)
