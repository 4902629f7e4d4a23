import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from dawakosh.core.errors import ServiceUnavailableError
from dawakosh.core.events import EVENT_CHANNEL, Event, EventType
from dawakosh.realtime.hub import MAX_QUEUED_MESSAGES, EventHub
from tests.feed.feed_requests import send_post

PUNE_ID = uuid4()
NASHIK_ID = uuid4()


@pytest.fixture
def hub():
    hub = EventHub()
    hub.mark_listener_connected()
    return hub


@pytest.fixture
async def subscription(hub):
    async with hub.open_subscription() as subscription:
        hub.set_audiences(subscription, {PUNE_ID})
        yield subscription


def dispatch_post_event(hub, city_id):
    event = Event(
        type=EventType.POST_CREATED, audience_id=city_id, resource_ids={"postId": uuid4()}
    )
    hub.dispatch_event(event)
    return event


async def test_stalled_subscription_does_not_delay_another(hub, subscription):
    async with hub.open_subscription() as active_subscription:
        hub.set_audiences(active_subscription, {PUNE_ID})

        for _ in range(MAX_QUEUED_MESSAGES + 2):
            event = dispatch_post_event(hub, PUNE_ID)

            assert (await active_subscription.dequeue_message()).event == event


async def test_queue_overflow_ends_subscription(hub, subscription):
    for _ in range(MAX_QUEUED_MESSAGES + 1):
        dispatch_post_event(hub, PUNE_ID)

    reason = await asyncio.wait_for(subscription.wait_for_end_reason(), timeout=10)
    assert isinstance(reason, ServiceUnavailableError)


async def test_queued_events_of_previous_city_are_dropped(hub, subscription):
    dispatch_post_event(hub, PUNE_ID)

    hub.set_audiences(subscription, {NASHIK_ID})

    nashik_event = dispatch_post_event(hub, NASHIK_ID)
    assert (await subscription.dequeue_message()).event == nashik_event


async def test_unknown_payload_does_not_stop_delivery(live_server, session, member):
    event_socket = await live_server.open_authenticated_socket(member)
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, '{"type": "post.pinned"}')))
    await session.commit()

    await send_post(live_server.client, member)

    assert (await event_socket.receive_event())["type"] == "post.created"
