"""Keyset pagination: a cursor holds the sort key of the last row of a page."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Annotated, Any

from fastapi import Depends, Query
from pydantic import Field, StringConstraints, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import BigInteger, Label, Row, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.core.errors import InvalidInputError
from sahra.core.schemas import WITHOUT_NUL_PATTERN, Instant

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
# A cursor is client input: these constraints keep its values within what PostgreSQL accepts.
CONSTRAINED_KEY_TYPES: dict[type, Any] = {
    datetime: Instant,
    int: Annotated[int, Field(ge=-(2**63), lt=2**63)],
    str: Annotated[str, StringConstraints(pattern=WITHOUT_NUL_PATTERN)],
}


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


@cache
def build_key_adapter(key_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    item_types = tuple(CONSTRAINED_KEY_TYPES.get(key_type, key_type) for key_type in key_types)
    return TypeAdapter(tuple[item_types])  # type: ignore[valid-type]


def encode_cursor(key: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(key)).decode()


def decode_cursor(cursor: str, key_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return build_key_adapter(key_types).validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(
            "cursor is malformed", fields={"cursor": "Reload the list and try again."}
        ) from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page: PageRequest,
    *,
    order_by: Sequence[SQLColumnExpression[Any]],
    descending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the cursor of the next, if there is one.

    `order_by` must be unique and non-null. Its values are appended to each returned row.
    """
    key_columns: list[Label[Any]] = [
        column.label(f"page_key_{index}") for index, column in enumerate(order_by)
    ]
    if page.cursor:
        key = decode_cursor(page.cursor, tuple(column.type.python_type for column in key_columns))
        parameters = [
            literal(value, BigInteger() if isinstance(value, int) else column.type)
            for value, column in zip(key, key_columns, strict=True)
        ]
        row_key, cursor_key = tuple_(*order_by), tuple_(*parameters)
        statement = statement.where(row_key < cursor_key if descending else row_key > cursor_key)

    ordering = [column.desc() if descending else column.asc() for column in order_by]
    statement = statement.add_columns(*key_columns).order_by(*ordering).limit(page.limit + 1)
    rows = (await session.execute(statement)).all()
    if len(rows) <= page.limit:
        return rows, None
    return rows[: page.limit], encode_cursor(rows[page.limit - 1][-len(key_columns) :])
