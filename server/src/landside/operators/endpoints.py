from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import select

from landside.clock import get_current_time
from landside.context import Context
from landside.errors import NotFoundError, describe_errors
from landside.operators.dependencies import create_operator_router
from landside.operators.models import AuditRecord, OperatorAlert
from landside.operators.schemas import AlertResponse, AuditRecordResponse
from landside.pagination import PageQuery, fetch_page
from landside.schemas import Page

operator_router = create_operator_router()


@operator_router.get("/alerts")
def list_alerts(
    context: Context,
    page_request: PageQuery,
    include_resolved: Annotated[bool, Query(alias="includeResolved")] = False,
) -> Page[AlertResponse]:
    """List operator alerts, newest first."""
    statement = select(OperatorAlert)
    if not include_resolved:
        statement = statement.where(OperatorAlert.resolved_at.is_(None))
    with context.begin_transaction() as session:
        return fetch_page(
            session,
            statement,
            page_request,
            sort_by=(OperatorAlert.created_at, OperatorAlert.id),
            is_descending=True,
            build_item=AlertResponse.model_validate,
        )


@operator_router.post("/alerts/{alert_id}/resolve", responses=describe_errors(NotFoundError))
def resolve_alert(alert_id: UUID, context: Context) -> AlertResponse:
    with context.begin_transaction() as session:
        alert = session.get(OperatorAlert, alert_id)
        if alert is None:
            raise NotFoundError(f"alert_id={alert_id} does not exist")
        alert.resolved_at = alert.resolved_at or get_current_time()
        return AlertResponse.model_validate(alert)


@operator_router.get("/audit-records")
def list_audit_records(
    context: Context,
    page_request: PageQuery,
    subject_id: Annotated[UUID | None, Query(alias="subjectId")] = None,
) -> Page[AuditRecordResponse]:
    """List the operator actions that touched money or a driver's status, newest first."""
    statement = select(AuditRecord)
    if subject_id:
        statement = statement.where(AuditRecord.subject_id == subject_id)
    with context.begin_transaction() as session:
        return fetch_page(
            session,
            statement,
            page_request,
            sort_by=(AuditRecord.created_at, AuditRecord.id),
            is_descending=True,
            build_item=AuditRecordResponse.model_validate,
        )
