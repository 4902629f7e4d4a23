"""Authenticates one socket and sends it events, until an exception states why it must close."""

import asyncio
from dataclasses import dataclass
from typing import NoReturn

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from dawakosh.auth.tokens import TokenClaims, TokenType, decode_token
from dawakosh.core.dependencies import AppContext
from dawakosh.core.errors import UnauthorizedError
from dawakosh.core.events import EventType
from dawakosh.core.schemas import InputModel
from dawakosh.realtime.hub import EventHub, Subscription
from dawakosh.realtime.service import get_audience_ids

AUTHENTICATION_TIMEOUT_SECONDS = 10


class AuthenticationInput(InputModel):
    access_token: str


async def authenticate_socket(websocket: WebSocket, context: AppContext) -> TokenClaims:
    """Return the claims of the access token in the socket's first message."""
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            payload = await _receive_payload(websocket)
        access_token = AuthenticationInput.model_validate_json(payload).access_token
    except (TimeoutError, ValidationError):
        # The ValidationError quotes the payload, which can hold a token.
        raise UnauthorizedError from None
    now = context.services.get_time()
    return decode_token(access_token, TokenType.ACCESS, context.settings.token_secret, now)


@dataclass(frozen=True)
class EventStream:
    websocket: WebSocket
    claims: TokenClaims
    context: AppContext
    hub: EventHub
    subscription: Subscription

    async def stream_events(self) -> None:
        """Send events until a task raises the reason to stop, in an ExceptionGroup."""
        await self._load_audiences()
        await self.websocket.send_json({"type": "ready"})
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(self._forward_messages())
            tasks.create_task(self._raise_on_disconnect())
            tasks.create_task(self._raise_on_subscription_end())

    async def _load_audiences(self) -> None:
        """Subscribe, and read again until the subscription matches the database.

        A sign-out or a change of city between a read and the subscription delivers no event.
        """
        async with self.context.session_factory() as session:
            while True:
                audience_ids = await get_audience_ids(session, self.claims.login_session_id)
                if audience_ids == self.subscription.audience_ids:
                    return
                self.hub.set_audiences(self.subscription, audience_ids)

    async def _forward_messages(self) -> NoReturn:
        while True:
            message = await self.subscription.dequeue_message()
            # Firm setup and a change of city both publish this event.
            if message.event.type is EventType.VERIFICATION_CHANGED:
                await self._load_audiences()
            await self.websocket.send_text(message.text)

    async def _raise_on_disconnect(self) -> NoReturn:
        while True:
            await _receive_payload(self.websocket)

    async def _raise_on_subscription_end(self) -> NoReturn:
        """Raise the hub's reason, or UnauthorizedError when the access token expires first."""
        token_lifetime = self.claims.expires_at - self.context.services.get_time()
        try:
            async with asyncio.timeout(token_lifetime.total_seconds()):
                reason = await self.subscription.wait_for_end_reason()
        except TimeoutError:
            reason = UnauthorizedError()
        raise reason


async def _receive_payload(websocket: WebSocket) -> str | bytes:
    """Return the next text or binary message. `receive_text` would fail on a binary one."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or message.get("bytes") or ""
