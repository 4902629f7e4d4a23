import asyncio
from contextlib import AsyncExitStack

from sqlalchemy import func, select, text

from dawakosh.app import create_app
from dawakosh.realtime import hub, listener
from tests.database_outage import refuse_database_connections
from tests.factories.catalogue import create_medicine
from tests.feed.feed_requests import send_post
from tests.live_server import run_live_server

TRY_AGAIN_LATER = 1013
SELECT_LISTENER_PIDS = text(
    "SELECT pid FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = :application_name"
).bindparams(application_name=listener.APPLICATION_NAME)


async def terminate_listener(session):
    for process_id in await session.scalars(SELECT_LISTENER_PIDS):
        await session.execute(select(func.pg_terminate_backend(process_id)))


async def open_sockets(server, account, socket_count):
    await asyncio.gather(*(server.open_authenticated_socket(account) for _ in range(socket_count)))


async def test_100_searches_succeed_beside_50_sockets_on_pool_of_5(live_server, session, member):
    await create_medicine(session, "Pantavel 40")
    await open_sockets(live_server, member, 50)

    responses = await asyncio.gather(
        *(live_server.client.get("/medicines?q=panta", headers=member.headers) for _ in range(100))
    )

    assert [response.status_code for response in responses] == [200] * 100


async def test_idle_sockets_hold_no_pooled_connection(live_server, member):
    await open_sockets(live_server, member, 3)

    engine = live_server.app.state.context.session_factory().bind
    assert engine.pool.checkedout() == 0


async def test_sockets_share_one_listener_connection(live_server, session, member):
    await open_sockets(live_server, member, 3)

    assert len((await session.scalars(SELECT_LISTENER_PIDS)).all()) == 1


async def test_losing_listener_closes_socket(live_server, session, member):
    event_socket = await live_server.open_authenticated_socket(member)

    await terminate_listener(session)

    assert await event_socket.receive_close_code() == TRY_AGAIN_LATER


async def test_events_resume_after_listener_reconnects(live_server, session, member):
    closed_socket = await live_server.open_authenticated_socket(member)
    await terminate_listener(session)
    await closed_socket.receive_close_code()

    event_socket = await live_server.open_authenticated_socket(member)
    await send_post(live_server.client, member)

    assert (await event_socket.receive_event())["type"] == "post.created"


async def test_socket_is_refused_while_database_is_down(settings, services, member, monkeypatch):
    monkeypatch.setattr(hub, "LISTENER_TIMEOUT_SECONDS", 0.05)
    with refuse_database_connections(settings.database_url):
        async with run_live_server(create_app(settings, services)) as server:
            event_socket = await server.open_socket()
            await event_socket.send_token(member.tokens.access_token)

            assert await event_socket.receive_close_code() == TRY_AGAIN_LATER


async def test_server_started_without_database_recovers(settings, services, member):
    async with AsyncExitStack() as exit_stack:
        with refuse_database_connections(settings.database_url):
            app = create_app(settings, services)
            server = await exit_stack.enter_async_context(run_live_server(app))
            assert (await server.client.get("/health")).status_code == 503

        event_socket = await server.open_authenticated_socket(member)
        await send_post(server.client, member)

        assert (await event_socket.receive_event())["type"] == "post.created"
