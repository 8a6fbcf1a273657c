from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select

from landside.auth.dependencies import Identity, create_driver_router
from landside.context import AppContext, Context
from landside.events.models import DriverEvent
from landside.events.schemas import AcknowledgeRequest, EventResponse, EventsResponse
from landside.events.service import list_undelivered_events, stop_delivery
from landside.pagination import PageQuery, fetch_page
from landside.schemas import Page

event_adapter: TypeAdapter[EventResponse] = TypeAdapter(EventResponse)

driver_router = create_driver_router()


def build_event_response(event: DriverEvent) -> EventResponse:
    return event_adapter.validate_python({"name": event.name, "payload": event.payload})


def fetch_undelivered_events(context: AppContext, driver_id: UUID) -> EventsResponse:
    with context.begin_transaction() as session:
        events = list_undelivered_events(session, driver_id)
    return EventsResponse(events=[build_event_response(event) for event in events])


@driver_router.get("/events")
def list_events(context: Context, identity: Identity) -> EventsResponse:
    """List the unacknowledged events that still apply, oldest first."""
    return fetch_undelivered_events(context, identity.driver_id)


@driver_router.post("/events/acknowledge", status_code=204)
def acknowledge_events(request: AcknowledgeRequest, context: Context, identity: Identity) -> None:
    with context.begin_transaction() as session:
        stop_delivery(session, identity.driver_id, request.event_ids)


@driver_router.get("/notifications")
def list_notifications(
    context: Context, identity: Identity, page_request: PageQuery
) -> Page[EventResponse]:
    """List the last 30 days' events that notified the driver, newest first, without offers."""
    with context.begin_transaction() as session:
        return fetch_page(
            session,
            select(DriverEvent).where(
                DriverEvent.driver_id == identity.driver_id, DriverEvent.is_listed
            ),
            page_request,
            sort_by=(DriverEvent.created_at, DriverEvent.id),
            is_descending=True,
            build_item=build_event_response,
        )
