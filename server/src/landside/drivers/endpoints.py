from landside.auth.dependencies import Identity, create_driver_router
from landside.context import Context
from landside.drivers import service
from landside.drivers.queries import get_driver
from landside.drivers.responses import build_driver_response
from landside.drivers.schemas import DriverResponse, ProfilePatch

driver_router = create_driver_router()


@driver_router.get("/me")
def get_profile(context: Context, identity: Identity) -> DriverResponse:
    with context.begin_transaction() as session:
        return build_driver_response(context.settings, get_driver(session, identity.driver_id))


@driver_router.patch("/me")
def update_profile(patch: ProfilePatch, context: Context, identity: Identity) -> DriverResponse:
    """A change of licence expiry, plate or seats applies at once and alerts the operator."""
    with context.begin_transaction() as session:
        driver = service.update_profile(session, identity.driver_id, patch)
        return build_driver_response(context.settings, driver)
