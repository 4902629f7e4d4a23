import socket

import pytest
import websockets

from dawakosh.jobs.broker import create_celery_app
from dawakosh.production.app import create_production_app
from dawakosh.production.environment import ApiEnvironment
from dev.logins import FIXED_CODE
from tests.auth.otp_requests import request_code, verify_code
from tests.database_dump import dump_database
from tests.live_server import LOOPBACK_HOST, run_live_server

# Uvicorn trusts this header from a proxy on loopback.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


def run_production_server(settings, redis_url):
    environment = ApiEnvironment(**dict(settings), redis_url=redis_url)
    return run_live_server(create_production_app(environment))


@pytest.fixture
async def server(session, settings):
    """The production app, with a broker address that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((LOOPBACK_HOST, 0))
        redis_url = f"redis://{LOOPBACK_HOST}:{reserved_socket.getsockname()[1]}"
        async with run_production_server(settings, redis_url) as server:
            yield server


async def test_plain_http_is_refused(server):
    response = await server.client.get("/health")

    assert (response.status_code, response.json()["code"]) == (403, "https_required")


async def test_plain_websocket_is_refused(server):
    with pytest.raises(websockets.InvalidStatus, match="403"):
        await server.open_socket()


async def test_https_response_has_hsts(server):
    response = await server.client.get("/health", headers=PROXY_HEADERS)

    assert response.json() == {"status": "ok"}
    assert response.headers["Strict-Transport-Security"] == "max-age=31536000; includeSubDomains"


async def test_start_up_creates_no_account(server, session):
    await server.client.get("/health", headers=PROXY_HEADERS)

    assert await dump_database(session) == ""


async def test_otp_request_is_unavailable_while_broker_is_down(server):
    server.client.headers.update(PROXY_HEADERS)

    responses = [await request_code(server.client) for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 503]


async def test_development_code_is_refused(session, settings):
    async with run_production_server(settings, "memory://") as server:
        server.client.headers.update(PROXY_HEADERS)
        await request_code(server.client)

        response = await verify_code(server.client, FIXED_CODE)

    # The in-memory broker is shared by every test of this process.
    create_celery_app("memory://").control.purge()
    assert response.json()["code"] == "wrong_code"
