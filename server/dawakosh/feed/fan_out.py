"""The background task that creates a post's feed notices."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import Depends, FastAPI, Request

from dawakosh.core.database import SessionFactory
from dawakosh.feed.notices import notify_city


class NoticeFanOut:
    """Runs one fan-out at a time, so that a burst of posts takes one pooled connection."""

    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._lock = asyncio.Lock()

    async def announce_post(self, post_id: UUID) -> None:
        async with self._lock, self._session_factory.begin() as session:
            await notify_city(session, post_id)


@asynccontextmanager
async def provide_fan_out(app: FastAPI) -> AsyncIterator[None]:
    app.state.notice_fan_out = NoticeFanOut(app.state.context.session_factory)
    yield


async def get_fan_out(request: Request) -> NoticeFanOut:
    fan_out: NoticeFanOut = request.app.state.notice_fan_out
    return fan_out


FanOut = Annotated[NoticeFanOut, Depends(get_fan_out)]
