"""Real uvicorn servers on loopback, in the test's own event loop, for tests that need sockets."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass, replace

import httpx
import pytest
import uvicorn
import websockets
from fastapi import FastAPI

from tests.support import create_test_app

LOOPBACK_HOST = "127.0.0.1"
RECEIVE_TIMEOUT_SECONDS = 10


@dataclass
class EventSocket:
    connection: websockets.ClientConnection

    async def send_token(self, access_token):
        await self.connection.send(json.dumps({"accessToken": access_token}))

    async def receive_event(self):
        return json.loads(await asyncio.wait_for(self.connection.recv(), RECEIVE_TIMEOUT_SECONDS))

    async def receive_close_code(self):
        """Fail if an event precedes the close frame."""
        with pytest.raises(websockets.ConnectionClosed):
            await self.receive_event()
        return self.connection.close_code


@dataclass
class LiveServer:
    app: FastAPI
    client: httpx.AsyncClient
    exit_stack: AsyncExitStack

    async def open_socket(self, path="/events"):
        url = f"ws://{LOOPBACK_HOST}:{self.client.base_url.port}{path}"
        connection = await self.exit_stack.enter_async_context(websockets.connect(url, proxy=None))
        return EventSocket(connection)

    async def open_authenticated_socket(self, account):
        event_socket = await self.open_socket()
        await event_socket.send_token(account.tokens.access_token)
        assert await event_socket.receive_event() == {"type": "ready"}
        return event_socket


@asynccontextmanager
async def run_live_server(app):
    # The socket queues connections from now on, so no request has to wait for start-up.
    with socket.create_server((LOOPBACK_HOST, 0)) as listening_socket:
        base_url = f"http://{LOOPBACK_HOST}:{listening_socket.getsockname()[1]}"
        server = uvicorn.Server(uvicorn.Config(app, log_config=None))
        server_task = asyncio.create_task(server.serve([listening_socket]))
        try:
            async with (
                httpx.AsyncClient(
                    base_url=base_url, timeout=RECEIVE_TIMEOUT_SECONDS, trust_env=False
                ) as client,
                AsyncExitStack() as exit_stack,
            ):
                yield LiveServer(app, client, exit_stack)
        finally:
            server.should_exit = True
            await server_task


@pytest.fixture(scope="session")
def shared_live_app(database_url):
    return create_test_app(database_url)


@pytest.fixture
async def live_server(shared_live_app, session, settings, services):
    state = shared_live_app.state
    state.context = replace(state.context, settings=settings, services=services)
    async with run_live_server(shared_live_app) as server:
        yield server
