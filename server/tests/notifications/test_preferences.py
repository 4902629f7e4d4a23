from tests.factories.accounts import create_member

PREFS = {"comments": True, "feed": False}


async def fetch_prefs(client, account):
    return (await client.get("/me", headers=account.headers)).json()["notificationPrefs"]


async def test_saved_preferences_appear_in_profile(client, member):
    response = await client.put("/me/notification-prefs", json=PREFS, headers=member.headers)

    assert response.json() == PREFS
    assert await fetch_prefs(client, member) == PREFS


async def test_preferences_do_not_affect_other_users(client, session, member):
    other_member = await create_member(session)

    await client.put("/me/notification-prefs", json=PREFS, headers=member.headers)

    assert await fetch_prefs(client, other_member) == {"comments": True, "feed": True}
