"""Events for connected apps. PostgreSQL delivers a NOTIFY only when its transaction commits."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "dawakosh_events"


class EventType(StrEnum):
    POST_CREATED = "post.created"
    COMMENT_CREATED = "comment.created"
    NOTIFICATION_CREATED = "notification.created"
    VERIFICATION_CHANGED = "verification.changed"
    SESSION_ENDED = "session.ended"


class Event(BaseModel):
    type: EventType
    audience_id: UUID
    resource_ids: dict[str, UUID]


async def publish_event(
    session: AsyncSession, event_type: EventType, *, audience_id: UUID, **resource_ids: UUID
) -> None:
    """Send an event to the sockets of `audience_id`: a city, a user or a login session.

    Events carry IDs only, because a NOTIFY payload is limited to 7,999 bytes.
    """
    event = Event(
        type=event_type,
        audience_id=audience_id,
        resource_ids={to_camel(name): value for name, value in resource_ids.items()},
    )
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))
