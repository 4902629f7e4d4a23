import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.websockets import WebSocketDisconnected

from dawakosh.core.dependencies import Context
from dawakosh.core.errors import ServiceUnavailableError, UnauthorizedError
from dawakosh.realtime.hub import EventHub
from dawakosh.realtime.listener import run_listener
from dawakosh.realtime.stream import EventStream, authenticate_socket

WS_4401_UNAUTHORIZED = 4401
CLOSE_TIMEOUT_SECONDS = 5


@asynccontextmanager
async def run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    """Listen in the background, so that the app also starts while the database is down."""
    hub = app.state.event_hub = EventHub()
    listener = asyncio.create_task(run_listener(app.state.context.settings.database_url, hub))
    try:
        yield
    finally:
        listener.cancel()
        with suppress(asyncio.CancelledError):
            await listener


router = APIRouter(lifespan=run_event_hub)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    """The client sends `{accessToken}`, then receives `{type: "ready"}` and its events."""
    hub: EventHub = websocket.app.state.event_hub
    try:
        await websocket.accept()
        claims = await authenticate_socket(websocket, context)
        async with hub.open_subscription() as subscription:
            await EventStream(websocket, claims, context, hub, subscription).stream_events()
    except* WebSocketDisconnect:
        pass
    except* UnauthorizedError:
        await _close_socket(websocket, WS_4401_UNAUTHORIZED)
    except* (ServiceUnavailableError, OperationalError, PoolTimeoutError):
        await _close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def _close_socket(websocket: WebSocket, code: int) -> None:
    """Send the close frame, unless the client has left or has stopped reading."""
    with suppress(TimeoutError, WebSocketDisconnect, WebSocketDisconnected):
        await asyncio.wait_for(websocket.close(code), CLOSE_TIMEOUT_SECONDS)
