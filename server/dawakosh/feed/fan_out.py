"""The background task that creates a post's feed notices."""

import asyncio
from uuid import UUID

from dawakosh.core.database import SessionFactory
from dawakosh.feed.notices import notify_city

# One fan-out runs at a time, so that a burst of posts takes one pooled connection.
fan_out_lock = asyncio.Lock()


async def announce_post(session_factory: SessionFactory, post_id: UUID) -> None:
    async with fan_out_lock, session_factory.begin() as session:
        await notify_city(session, post_id)
