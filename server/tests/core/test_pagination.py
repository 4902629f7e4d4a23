import base64

import pytest

from tests.factories.accounts import get_or_create_city


async def test_cursor_continues_after_last_row(client, session, member):
    await get_or_create_city(session, "Akola")
    await get_or_create_city(session, "Nashik")
    first_page = (await client.get("/cities?limit=2", headers=member.headers)).json()

    params = {"limit": 2, "cursor": first_page["nextCursor"]}
    page = (await client.get("/cities", params=params, headers=member.headers)).json()

    assert ([city["name"] for city in page["items"]], page["nextCursor"]) == (["Pune"], None)


@pytest.mark.parametrize(
    "cursor",
    [
        "not-base64",
        "पुणे",
        base64.urlsafe_b64encode(b'["Pune"]').decode(),
        base64.urlsafe_b64encode(rb'[false, "\u0000", ""]').decode(),
    ],
)
async def test_bad_cursor_is_refused(client, member, cursor):
    response = await client.get("/cities", params={"cursor": cursor}, headers=member.headers)

    assert response.is_client_error


@pytest.mark.parametrize("limit", [0, 101])
async def test_limit_out_of_range_is_refused(client, member, limit):
    response = await client.get("/cities", params={"limit": limit}, headers=member.headers)

    assert list(response.json()["fields"]) == ["limit"]
