"""Dependencies that every router shares. They are async so that none needs a thread."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Query
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.core.database import SessionFactory
from dawakosh.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest
from dawakosh.core.services import Services
from dawakosh.core.settings import ApiSettings


@dataclass(frozen=True)
class AppContext:
    """What `create_app` stores in `app.state.context`."""

    settings: ApiSettings
    services: Services
    session_factory: SessionFactory


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_request_time(connection: HTTPConnection) -> datetime:
    context = await get_context(connection)
    return context.services.get_time()


async def begin_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = await get_context(connection)
    async with context.session_factory() as session:
        yield session
        await session.commit()


async def get_page_request(
    cursor: Annotated[str | None, Query(description="`nextCursor` of the previous page")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


Context = Annotated[AppContext, Depends(get_context)]
Now = Annotated[datetime, Depends(get_request_time)]
# With scope="function" the commit precedes the response, so a 2xx status means committed.
Transaction = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
PageQuery = Annotated[PageRequest, Depends(get_page_request)]
FilterQuery = Annotated[str, Query(alias="q", max_length=100)]
