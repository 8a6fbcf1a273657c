"""Endpoints with which Playwright tests arrange data, served only with `--e2e`."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import update

from dev.accounts import DriverAccount
from dev.databases import delete_all_rows, delete_own_redis_keys
from dev.seed import seed_airports, seed_api_keys, seed_driver
from landside.context import Context
from landside.drivers.responses import build_driver_response
from landside.drivers.schemas import DriverResponse
from landside.orders.models import Order

e2e_router = APIRouter()


@e2e_router.post("/reset", status_code=204)
def reset_data(context: Context) -> None:
    """Leave only the airports and API keys."""
    delete_all_rows(context.engine)
    delete_own_redis_keys(context.redis)
    with context.begin_transaction() as session:
        seed_airports(session)
        seed_api_keys(session)


@e2e_router.post("/drivers")
def create_driver(account: DriverAccount, context: Context) -> DriverResponse:
    with context.begin_transaction() as session:
        return build_driver_response(context.settings, seed_driver(context, session, account))


@e2e_router.post("/orders/{order_id}/backdate", status_code=204)
def backdate_order(order_id: UUID, minutes: int, context: Context) -> None:
    """Move the pick-up time and the stages up to `arrived` into the past."""
    columns = (Order.scheduled_pickup_at, Order.en_route_at, Order.arrived_at)
    values = {column: column - timedelta(minutes=minutes) for column in columns}
    with context.begin_transaction() as session:
        session.execute(update(Order).where(Order.id == order_id).values(values))
