from fastapi import APIRouter, Depends

from landside.context import Context
from landside.errors import describe_errors
from landside.flights.feed import process_update
from landside.flights.schemas import FlightFeedRequest, FlightFeedResponse
from landside.operators.dependencies import InvalidApiKeyError, authenticate_flight_feed

MAX_FEED_BODY_BYTES = 1024 * 1024

feed_router = APIRouter(
    tags=["flight feed"],
    dependencies=[Depends(authenticate_flight_feed)],
    responses=describe_errors(InvalidApiKeyError),
)


@feed_router.post("/flight-feed/updates", max_body_size=MAX_FEED_BODY_BYTES)
def apply_flight_updates(request: FlightFeedRequest, context: Context) -> FlightFeedResponse:
    """Apply each update in order. Sending a batch again is safe."""
    return FlightFeedResponse(
        results=[process_update(context, update) for update in request.updates]
    )
