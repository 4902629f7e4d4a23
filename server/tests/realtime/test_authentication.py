import pytest

from dawakosh.realtime import stream
from tests.auth.token_requests import sign_out
from tests.factories.accounts import sign_in_user
from tests.feed.feed_requests import send_post

UNAUTHORIZED = 4401


@pytest.fixture
def short_authentication_timeout(monkeypatch):
    monkeypatch.setattr(stream, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)


async def test_socket_gets_no_event_before_authentication(live_server, member):
    authenticated_socket = await live_server.open_authenticated_socket(member)
    event_socket = await live_server.open_socket()
    await send_post(live_server.client, member)
    await authenticated_socket.receive_event()

    await event_socket.send_token(member.tokens.access_token)

    assert await event_socket.receive_event() == {"type": "ready"}


async def test_socket_without_token_closes_at_timeout(live_server, short_authentication_timeout):
    event_socket = await live_server.open_socket()

    assert await event_socket.receive_close_code() == UNAUTHORIZED


async def test_token_in_url_is_ignored(live_server, member, short_authentication_timeout):
    path = f"/events?accessToken={member.tokens.access_token}"

    event_socket = await live_server.open_socket(path)

    assert await event_socket.receive_close_code() == UNAUTHORIZED


@pytest.mark.parametrize("payload", ["", "[]", '{"accessToken": "not.a.token"}', b"\xff\x00"])
async def test_invalid_first_message_closes_socket(live_server, payload):
    event_socket = await live_server.open_socket()

    await event_socket.connection.send(payload)

    assert await event_socket.receive_close_code() == UNAUTHORIZED


async def test_refresh_token_does_not_authenticate(live_server, member):
    event_socket = await live_server.open_socket()

    await event_socket.send_token(member.tokens.refresh_token)

    assert await event_socket.receive_close_code() == UNAUTHORIZED


async def test_expired_token_does_not_authenticate(live_server, clock, member):
    event_socket = await live_server.open_socket()
    clock.advance(minutes=15)

    await event_socket.send_token(member.tokens.access_token)

    assert await event_socket.receive_close_code() == UNAUTHORIZED


async def test_token_of_ended_login_does_not_authenticate(live_server, member):
    event_socket = await live_server.open_socket()
    await sign_out(live_server.client, member)

    await event_socket.send_token(member.tokens.access_token)

    assert await event_socket.receive_close_code() == UNAUTHORIZED


async def test_socket_closes_when_access_token_expires(live_server, clock, member):
    clock.advance(minutes=15, milliseconds=-50)

    event_socket = await live_server.open_authenticated_socket(member)

    assert await event_socket.receive_close_code() == UNAUTHORIZED


async def test_sign_out_on_another_worker_closes_socket(live_server, client, member):
    event_socket = await live_server.open_authenticated_socket(member)

    await sign_out(client, member)

    assert await event_socket.receive_close_code() == UNAUTHORIZED


async def test_sign_out_keeps_socket_of_another_login(live_server, session, member):
    event_socket = await live_server.open_authenticated_socket(member)

    await sign_out(live_server.client, await sign_in_user(session, member.user))

    await send_post(live_server.client, member)
    assert (await event_socket.receive_event())["type"] == "post.created"


async def test_account_deletion_closes_socket_of_every_login(live_server, session, member):
    logins = [member, await sign_in_user(session, member.user)]
    event_sockets = [await live_server.open_authenticated_socket(login) for login in logins]

    await live_server.client.delete("/me", headers=member.headers)

    close_codes = [await event_socket.receive_close_code() for event_socket in event_sockets]
    assert close_codes == [UNAUTHORIZED, UNAUTHORIZED]
