"""Endpoints with which Playwright tests arrange data, served only with `--e2e`."""

from fastapi import APIRouter

from dev.accounts import DriverAccount
from dev.databases import delete_all_rows
from dev.seed import seed_airports, seed_api_keys, seed_driver
from landside.context import Context
from landside.drivers.responses import build_driver_response
from landside.drivers.schemas import DriverResponse

e2e_router = APIRouter()


@e2e_router.post("/reset", status_code=204)
def reset_data(context: Context) -> None:
    """Leave only the airports and API keys."""
    delete_all_rows(context.engine)
    for pattern in ("LIMITS*", "positions:*"):
        for key in context.redis.scan_iter(pattern):
            context.redis.delete(key)
    with context.begin_transaction() as session:
        seed_airports(session)
        seed_api_keys(session)


@e2e_router.post("/drivers")
def create_driver(account: DriverAccount, context: Context) -> DriverResponse:
    with context.begin_transaction() as session:
        return build_driver_response(context.settings, seed_driver(context, session, account))
