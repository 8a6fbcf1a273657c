from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session, joinedload

from landside.errors import NotFoundError
from landside.pagination import PageRequest, fetch_page
from landside.payouts.models import REFERENCE_PREFIX, Payout
from landside.payouts.responses import build_payout_response
from landside.payouts.schemas import PayoutResponse
from landside.schemas import Page


def select_payouts_for_update() -> Select[Payout]:
    return (
        select(Payout)
        .with_for_update(of=Payout, key_share=True)
        .execution_options(populate_existing=True)
    )


def get_payout(session: Session, statement: Select[Payout], payout_id: UUID) -> Payout:
    payout = session.scalar(statement.where(Payout.id == payout_id))
    if payout is None:
        raise NotFoundError(f"payout_id={payout_id} does not exist")
    return payout


def lock_payout(session: Session, payout_id: UUID) -> Payout:
    """Serialise the changes of one payout's status."""
    return get_payout(session, select_payouts_for_update(), payout_id)


def match_reference(reference: str) -> ColumnElement[bool]:
    """A reference holds the start of the id, so the primary key's index finds it."""
    id_prefix = reference.removeprefix(REFERENCE_PREFIX)
    return Payout.id.between(UUID(id_prefix.ljust(32, "0")), UUID(id_prefix.ljust(32, "f")))


def fetch_payouts_page(
    session: Session, conditions: list[ColumnElement[bool]], page_request: PageRequest
) -> Page[PayoutResponse]:
    return fetch_page(
        session,
        select(Payout).where(*conditions).options(joinedload(Payout.driver)),
        page_request,
        sort_by=(Payout.created_at, Payout.id),
        is_descending=True,
        build_item=build_payout_response,
    )
