"""Keyset pagination. A cursor encodes the sort key of the last row of a page."""

import base64
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, Row, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from teamwright.errors import InvalidInputError
from teamwright.schemas import Schema

ItemT = TypeVar("ItemT")

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

# The values that PostgreSQL accepts for each type of sort column.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    bool: bool,
    date: date,
    datetime: Annotated[
        AwareDatetime,
        Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC)),
    ],
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    UUID: UUID,
}


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=500)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


Paging = Annotated[PageRequest, Depends(parse_page_request)]


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    item_types = tuple(CURSOR_VALUE_TYPES[value_type] for value_type in value_types)
    return TypeAdapter(tuple[item_types])  # type: ignore[valid-type]


def encode_cursor(values: Sequence[Any]) -> str:
    return base64.urlsafe_b64encode(to_json(values, fallback=str)).decode()


def decode_cursor(cursor: str, value_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return get_cursor_adapter(value_types).validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError({"cursor": "This list is out of date. Refresh it."}) from error


async def fetch_page(
    db: AsyncSession,
    statement: Select[Any],
    sort_key: Sequence[SQLColumnExpression[Any]],
    page: PageRequest,
    *,
    descending: bool = True,
    parameters: Mapping[str, Any] | None = None,
) -> tuple[Sequence[Row[Any]], str | None]:
    """Return one page of `statement` and the next cursor.

    `sort_key` must be unique and not null. Its columns are appended to each returned row.
    """
    columns: list[Label[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)
    ]
    if page.cursor:
        values = decode_cursor(page.cursor, tuple(column.type.python_type for column in columns))
        boundary = tuple_(*map(literal, values, (column.type for column in columns)))
        row_key = tuple_(*sort_key)
        statement = statement.where(row_key < boundary if descending else row_key > boundary)
    ordering = [column.desc() if descending else column.asc() for column in columns]
    statement = statement.add_columns(*columns).order_by(*ordering).limit(page.limit + 1)
    rows = (await db.execute(statement, parameters)).all()
    if len(rows) <= page.limit:
        return rows, None
    return rows[: page.limit], encode_cursor(rows[page.limit - 1][-len(columns) :])
