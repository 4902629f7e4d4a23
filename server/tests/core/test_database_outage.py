import pytest

from tests.database_outage import refuse_database_connections


@pytest.fixture(autouse=True)
async def pooled_connection(client, member):
    await client.get("/me", headers=member.headers)


@pytest.mark.parametrize("path", ["/me", "/health"])
async def test_api_is_unavailable_during_outage(client, member, database_url, path):
    with refuse_database_connections(database_url):
        response = await client.get(path, headers=member.headers)

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


async def test_first_request_after_outage_succeeds(client, member, database_url):
    with refuse_database_connections(database_url):
        pass

    assert (await client.get("/me", headers=member.headers)).status_code == 200
