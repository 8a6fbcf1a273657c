from landside.auth.dependencies import Identity, create_driver_router
from landside.context import Context
from landside.events.endpoints import fetch_undelivered_events
from landside.events.schemas import EventsResponse
from landside.locations.schemas import LocationsRequest
from landside.locations.store import save_reports

driver_router = create_driver_router()


@driver_router.post("/locations")
def report_locations(
    request: LocationsRequest, context: Context, identity: Identity
) -> EventsResponse:
    """Store positions from the background task, and return the events that a socket would send."""
    save_reports(context.redis, identity.driver_session_id, request.locations)
    return fetch_undelivered_events(context, identity.driver_id)
