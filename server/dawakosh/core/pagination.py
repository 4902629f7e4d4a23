"""Keyset pagination. A cursor encodes the sort values of a page's last row."""

import base64
from collections.abc import Callable, Hashable, Sequence
from dataclasses import dataclass
from functools import cache
from types import GenericAlias
from typing import Any, cast

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, Select, SQLColumnExpression, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.core.errors import InvalidInputError
from dawakosh.core.schemas import ItemT, Page

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page_request: PageRequest,
    *,
    sort_columns: Sequence[SQLColumnExpression[Any]],
    build_item: Callable[..., ItemT],
    descending: bool = False,
) -> Page[ItemT]:
    """Fetch one page of `statement`.

    `sort_columns` must be non-null and unique together. `build_item` receives the values that
    `statement` selects, as positional arguments.
    """
    cursor_columns: list[Label[Any]] = [
        column.label(f"sort_{index}") for index, column in enumerate(sort_columns)
    ]
    if page_request.cursor:
        sort_key = tuple_(*sort_columns)
        last_key = _decode_cursor(page_request.cursor, cursor_columns)
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)

    result = await session.execute(
        statement.add_columns(*cursor_columns)
        .order_by(*(column.desc() if descending else column.asc() for column in sort_columns))
        .limit(page_request.limit + 1)
    )
    rows = result.all()

    page_rows = rows[: page_request.limit]
    key_length = len(sort_columns)
    has_next_page = len(rows) > page_request.limit
    return Page(
        items=[build_item(*row[:-key_length]) for row in page_rows],
        next_cursor=_encode_cursor(page_rows[-1][-key_length:]) if has_next_page else None,
    )


def _encode_cursor(sort_values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(sort_values)).decode()


def _decode_cursor(cursor: str, columns: Sequence[Label[Any]]) -> tuple[object, ...]:
    key_type = GenericAlias(tuple, tuple(column.type.python_type for column in columns))
    try:
        return _get_cursor_adapter(key_type).validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(
            "This page is not valid. Refresh the list.", field="cursor"
        ) from error


@cache
def _get_cursor_adapter(key_type: Hashable) -> TypeAdapter[tuple[object, ...]]:
    return TypeAdapter(cast(type[tuple[object, ...]], key_type))
