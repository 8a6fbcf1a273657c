"""Keyset pagination over a timestamp column, with the id as the tie-breaker."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from landside.schemas import Page

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
CURSOR_PATTERN = r"^[0-9]{1,16}_[0-9a-f]{32}$"
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

RowT = TypeVar("RowT")
ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return f"{(timestamp - EPOCH) // MICROSECOND}_{row_id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, row_id = cursor.split("_")
    return EPOCH + int(microseconds) * MICROSECOND, UUID(row_id)


def fetch_page(
    session: Session,
    statement: Select[RowT],
    page_request: PageRequest,
    *,
    sort_by: tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[UUID]],
    is_descending: bool,
    build_item: Callable[[RowT], ItemT],
) -> Page[ItemT]:
    if page_request.cursor:
        key, cursor_key = tuple_(*sort_by), decode_cursor(page_request.cursor)
        statement = statement.where(key < cursor_key if is_descending else key > cursor_key)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_by]
    rows = session.scalars(statement.order_by(*ordering).limit(page_request.limit + 1)).all()

    page_rows = rows[: page_request.limit]
    next_cursor = None
    if len(rows) > page_request.limit:
        next_cursor = encode_cursor(*(getattr(page_rows[-1], column.key) for column in sort_by))
    return Page(items=[build_item(row) for row in page_rows], next_cursor=next_cursor)
