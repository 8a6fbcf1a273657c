from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from landside.clock import get_current_time
from landside.context import Context
from landside.errors import InvalidFieldsError, NotFoundError, describe_errors
from landside.geometry import Point
from landside.operators.audit import record_audit
from landside.operators.dependencies import OperatorKey, create_operator_router
from landside.pagination import PageQuery, fetch_page
from landside.routing.errors import RoutingUnavailableError, UnroutableError
from landside.routing.incidents import build_incident, select_active_incidents
from landside.routing.models import HookTurn, Incident
from landside.routing.operator_schemas import (
    HookTurnRequest,
    HookTurnResponse,
    IncidentRequest,
    IncidentResponse,
)
from landside.schemas import Page

operator_router = create_operator_router()


@operator_router.get("/hook-turns")
def list_hook_turns(page_request: PageQuery, context: Context) -> Page[HookTurnResponse]:
    with context.begin_transaction() as session:
        return fetch_page(
            session,
            select(HookTurn),
            page_request,
            sort_by=(HookTurn.created_at, HookTurn.id),
            is_descending=False,
            build_item=HookTurnResponse.model_validate,
        )


@operator_router.post("/hook-turns", status_code=HTTPStatus.CREATED)
def create_hook_turn(request: HookTurnRequest, context: Context) -> HookTurnResponse:
    hook_turn = HookTurn(name=request.name, point=Point(request.point.lat, request.point.lng))
    with context.begin_transaction() as session:
        session.add(hook_turn)
    return HookTurnResponse.model_validate(hook_turn)


@operator_router.delete(
    "/hook-turns/{hook_turn_id}",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(NotFoundError),
)
def delete_hook_turn(hook_turn_id: UUID, context: Context) -> None:
    with context.begin_transaction() as session:
        hook_turn = session.get(HookTurn, hook_turn_id)
        if hook_turn is None:
            raise NotFoundError(f"hook_turn_id={hook_turn_id} does not exist")
        session.delete(hook_turn)


@operator_router.get("/incidents")
def list_incidents(page_request: PageQuery, context: Context) -> Page[IncidentResponse]:
    """List the incidents that have not expired, newest first."""
    with context.begin_transaction() as session:
        return fetch_page(
            session,
            select_active_incidents(),
            page_request,
            sort_by=(Incident.created_at, Incident.id),
            is_descending=True,
            build_item=IncidentResponse.model_validate,
        )


@operator_router.post(
    "/incidents",
    status_code=HTTPStatus.CREATED,
    responses=describe_errors(InvalidFieldsError, UnroutableError, RoutingUnavailableError),
)
def create_incident(
    request: IncidentRequest, api_key: OperatorKey, context: Context
) -> IncidentResponse:
    """Close or slow a road in one direction. Routes reflect it after the next traffic update."""
    incident = build_incident(context.routing_engine, request)
    with context.begin_transaction() as session:
        session.add(incident)
        session.flush()
        record_audit(session, api_key, "create_incident", incident.id, kind=incident.kind)
    return IncidentResponse.model_validate(incident)


@operator_router.delete(
    "/incidents/{incident_id}",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(NotFoundError),
)
def end_incident(incident_id: UUID, api_key: OperatorKey, context: Context) -> None:
    """End an incident before its expiry."""
    with context.begin_transaction() as session:
        incident = session.scalar(select_active_incidents().where(Incident.id == incident_id))
        if incident is None:
            raise NotFoundError(f"incident_id={incident_id} does not exist or has expired")
        incident.expires_at = get_current_time()
        record_audit(session, api_key, "end_incident", incident_id)
