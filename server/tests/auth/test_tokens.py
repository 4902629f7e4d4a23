import jwt
import pytest

from tests.auth.token_requests import refresh_tokens, sign_out
from tests.factories.accounts import build_bearer_headers, sign_in_user


async def get_profile_status(client, access_token):
    return (await client.get("/me", headers=build_bearer_headers(access_token))).status_code


async def rotate_twice(client, account):
    second_tokens = (await refresh_tokens(client, account.tokens.refresh_token)).json()
    return (await refresh_tokens(client, second_tokens["refreshToken"])).json()


def read_payload(token):
    return jwt.decode(token, options={"verify_signature": False})


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
async def test_access_token_lasts_fifteen_minutes(
    client, clock, member, age_seconds, expected_status
):
    clock.advance(seconds=age_seconds)

    assert await get_profile_status(client, member.tokens.access_token) == expected_status


async def test_altered_token_is_refused(client, member, operator):
    header, _, signature = member.tokens.access_token.split(".")
    operator_payload = operator.tokens.access_token.split(".")[1]

    assert await get_profile_status(client, f"{header}.{operator_payload}.{signature}") == 401


async def test_unsigned_token_is_refused(client, member):
    unsigned_token = jwt.encode(read_payload(member.tokens.access_token), None, "none")

    assert await get_profile_status(client, unsigned_token) == 401


async def test_refresh_token_is_no_access_token(client, member):
    assert await get_profile_status(client, member.tokens.refresh_token) == 401


async def test_access_token_is_no_refresh_token(client, member):
    assert (await refresh_tokens(client, member.tokens.access_token)).status_code == 401


async def test_expired_refresh_token_is_refused(client, clock, member):
    clock.advance(days=90)

    assert (await refresh_tokens(client, member.tokens.refresh_token)).status_code == 401


async def test_refresh_replaces_expired_access_token(client, clock, member):
    clock.advance(days=3)

    tokens = (await refresh_tokens(client, member.tokens.refresh_token)).json()

    assert await get_profile_status(client, tokens["accessToken"]) == 200


async def test_refresh_rotates_refresh_token(client, member):
    tokens = (await refresh_tokens(client, member.tokens.refresh_token)).json()

    assert tokens["refreshToken"] != member.tokens.refresh_token


async def test_refresh_can_be_repeated_after_lost_response(client, member):
    await refresh_tokens(client, member.tokens.refresh_token)

    assert (await refresh_tokens(client, member.tokens.refresh_token)).status_code == 200


async def test_replayed_refresh_token_revokes_its_login(client, member):
    newest_tokens = await rotate_twice(client, member)

    replay = await refresh_tokens(client, member.tokens.refresh_token)

    assert replay.status_code == 401
    assert (await refresh_tokens(client, newest_tokens["refreshToken"])).status_code == 401


async def test_replayed_refresh_token_keeps_other_logins(client, session, member):
    other_login = await sign_in_user(session, member.user)
    await rotate_twice(client, member)

    await refresh_tokens(client, member.tokens.refresh_token)

    assert await get_profile_status(client, other_login.tokens.access_token) == 200


async def test_sign_out_ends_access_token(client, member):
    await sign_out(client, member)

    assert await get_profile_status(client, member.tokens.access_token) == 401


async def test_sign_out_ends_refresh_token(client, member):
    await sign_out(client, member)

    assert (await refresh_tokens(client, member.tokens.refresh_token)).status_code == 401


async def test_sign_out_can_be_repeated(client, member):
    await sign_out(client, member)

    assert (await sign_out(client, member)).status_code == 204
