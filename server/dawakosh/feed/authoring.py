"""What posts and comments share: an author, and an insert that is safe to retry."""

from collections.abc import Callable, Mapping
from datetime import datetime
from typing import TypeVar, cast

import psycopg
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute, joinedload
from sqlalchemy.orm.attributes import set_committed_value
from sqlalchemy.orm.interfaces import LoaderOption

from dawakosh.core.errors import ApiError
from dawakosh.feed.errors import (
    IdempotencyKeyReusedError,
    OtherCityError,
    PostNotFoundError,
    UnverifiedAuthorError,
)
from dawakosh.feed.models import Comment, Post
from dawakosh.firms.models import Firm

RowT = TypeVar("RowT", Post, Comment)

ERROR_BY_CONSTRAINT: dict[str | None, Callable[[], ApiError]] = {
    "author_is_verified": UnverifiedAuthorError,
    "author_is_in_city": OtherCityError,
    "fk_comments_post_id": PostNotFoundError,
}


def load_firm_summary(relationship: QueryableAttribute[Firm]) -> LoaderOption:
    return joinedload(relationship).load_only(Firm.name, Firm.type, Firm.verification)


async def insert_once(
    session: AsyncSession,
    model: type[RowT],
    content: Mapping[str, object],
    *,
    author: Firm,
    idempotency_key: str | None,
    now: datetime,
) -> tuple[RowT, bool]:
    """Return the row of `idempotency_key`, and whether this call inserted it.

    A key that already has other `content` is refused: returning the stored row would silently
    discard the author's edit.
    """
    columns = {**content, "author_firm_id": author.id, "idempotency_key": idempotency_key}
    inserted_row = await _insert_row(session, model, columns | {"created_at": now})
    row = inserted_row or await session.scalar(select(model).filter_by(**columns))
    if row is None:
        raise IdempotencyKeyReusedError
    set_committed_value(row, "author_firm", author)
    return row, inserted_row is not None


async def _insert_row(
    session: AsyncSession, model: type[RowT], columns: dict[str, object]
) -> RowT | None:
    statement = (
        insert(model)
        .values(columns)
        .on_conflict_do_nothing(index_elements=[model.author_firm_id, model.idempotency_key])
        .returning(model)
    )
    try:
        return await session.scalar(statement)
    except IntegrityError as error:
        constraint_name = cast(psycopg.Error, error.orig).diag.constraint_name
        if create_error := ERROR_BY_CONSTRAINT.get(constraint_name):
            raise create_error() from error
        raise
