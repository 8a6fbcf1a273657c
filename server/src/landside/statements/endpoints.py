from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy.orm import Session

from landside.auth.dependencies import Identity, create_driver_router
from landside.context import Context
from landside.drivers.queries import get_driver
from landside.earnings.endpoints import PeriodDate
from landside.earnings.ledger import find_first_entry_time
from landside.earnings.periods import PeriodKind, get_period
from landside.earnings.responses import build_period_response
from landside.statements.documents import render_document
from landside.statements.schemas import (
    DocumentFormat,
    StatementDocument,
    StatementPeriodKind,
    StatementResponse,
)
from landside.statements.service import Statement, build_statement

driver_router = create_driver_router()


def load_statement(
    session: Session, driver_id: UUID, kind: StatementPeriodKind, day: date | None
) -> Statement:
    driver = get_driver(session, driver_id)
    return build_statement(session, driver, get_period(PeriodKind(kind), driver.zone, day))


@driver_router.get("/statements")
def get_statement(
    period: StatementPeriodKind, context: Context, identity: Identity, date: PeriodDate = None
) -> StatementResponse:
    with context.begin_transaction() as session:
        statement = load_statement(session, identity.driver_id, period, date)
        first_entry_at = find_first_entry_time(session, identity.driver_id)
    return StatementResponse(
        period=build_period_response(statement.period, first_entry_at), totals=statement.totals
    )


@driver_router.get("/statements/document")
def get_statement_document(
    period: StatementPeriodKind,
    document_format: Annotated[DocumentFormat, Query(alias="format")],
    context: Context,
    identity: Identity,
    date: PeriodDate = None,
) -> StatementDocument:
    with context.begin_transaction() as session:
        statement = load_statement(session, identity.driver_id, period, date)
    return render_document(statement, document_format)
