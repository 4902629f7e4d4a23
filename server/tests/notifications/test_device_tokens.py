from sqlalchemy import select

from dawakosh.notifications.models import DeviceToken
from tests.factories.accounts import create_user, sign_in_user


async def register_device(client, account, token):
    body = {"token": token, "platform": "android"}
    return await client.put("/me/device-token", json=body, headers=account.headers)


async def get_device_tokens(session):
    return (await session.execute(select(DeviceToken.token, DeviceToken.login_session_id))).all()


async def test_new_token_replaces_previous_token_of_login(client, session, member):
    await register_device(client, member, "old-token")

    response = await register_device(client, member, "new-token")

    assert response.status_code == 204
    assert await get_device_tokens(session) == [("new-token", member.login_session.id)]


async def test_token_moves_to_next_user_of_device(client, session, member):
    next_user = await create_user(session)
    await register_device(client, member, "shared-token")

    await register_device(client, next_user, "shared-token")

    assert await get_device_tokens(session) == [("shared-token", next_user.login_session.id)]


async def test_sign_out_removes_token_of_that_device_only(client, session, member):
    second_login = await sign_in_user(session, member.user)
    await register_device(client, member, "first-token")
    await register_device(client, second_login, "second-token")

    await client.post("/auth/sign-out", json={"refreshToken": member.tokens.refresh_token})

    assert await get_device_tokens(session) == [("second-token", second_login.login_session.id)]


async def test_oversized_token_is_refused(client, member):
    assert (await register_device(client, member, "x" * 513)).status_code == 422
