"""Routes each event to this process's subscriptions. Dispatching never waits for a socket."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from uuid import UUID

from pydantic_core import to_json

from dawakosh.core.errors import ApiError, ServiceUnavailableError, UnauthorizedError
from dawakosh.core.events import Event, EventType

LISTENER_TIMEOUT_SECONDS = 3
MAX_QUEUED_MESSAGES = 1000


@dataclass(frozen=True)
class Message:
    """An event and its JSON text, which is encoded once for all sockets."""

    event: Event
    text: str


class Subscription:
    """One socket's audiences and unsent messages."""

    def __init__(self) -> None:
        self.audience_ids: set[UUID] = set()
        self._messages = asyncio.Queue[Message](MAX_QUEUED_MESSAGES)
        self._end_reason = asyncio.Future[ApiError]()

    def enqueue_message(self, message: Message) -> None:
        try:
            self._messages.put_nowait(message)
        except asyncio.QueueFull:
            self.end_with(ServiceUnavailableError())

    async def dequeue_message(self) -> Message:
        """Return the next message, skipping those of an audience that the socket has left."""
        while True:
            message = await self._messages.get()
            if message.event.audience_id in self.audience_ids:
                return message

    def end_with(self, reason: ApiError) -> None:
        if not self._end_reason.done():
            self._end_reason.set_result(reason)

    async def wait_for_end_reason(self) -> ApiError:
        return await self._end_reason


class EventHub:
    def __init__(self) -> None:
        self._is_listening = asyncio.Event()
        self._subscriptions: set[Subscription] = set()
        self._subscriptions_by_audience = defaultdict[UUID, set[Subscription]](set)

    def mark_listener_connected(self) -> None:
        self._is_listening.set()

    def mark_listener_lost(self) -> None:
        """End every subscription: NOTIFY is not replayed, so clients must reconnect and refetch."""
        self._is_listening.clear()
        for subscription in self._subscriptions:
            subscription.end_with(ServiceUnavailableError())

    @asynccontextmanager
    async def open_subscription(self) -> AsyncIterator[Subscription]:
        """Raise ServiceUnavailableError unless the listener connects within its timeout."""
        with suppress(TimeoutError):
            await asyncio.wait_for(self._is_listening.wait(), LISTENER_TIMEOUT_SECONDS)
        if not self._is_listening.is_set():
            raise ServiceUnavailableError

        subscription = Subscription()
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self.set_audiences(subscription, set())
            self._subscriptions.remove(subscription)

    def set_audiences(self, subscription: Subscription, audience_ids: set[UUID]) -> None:
        for audience_id in subscription.audience_ids - audience_ids:
            self._subscriptions_by_audience[audience_id].remove(subscription)
            if not self._subscriptions_by_audience[audience_id]:
                del self._subscriptions_by_audience[audience_id]
        for audience_id in audience_ids:
            self._subscriptions_by_audience[audience_id].add(subscription)
        subscription.audience_ids = audience_ids

    def dispatch_event(self, event: Event) -> None:
        message = Message(event, to_json({"type": event.type, **event.resource_ids}).decode())
        for subscription in self._subscriptions_by_audience.get(event.audience_id, ()):
            if event.type is EventType.SESSION_ENDED:
                subscription.end_with(UnauthorizedError())
            else:
                subscription.enqueue_message(message)
