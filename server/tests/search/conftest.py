import pytest


@pytest.fixture
def search_medicines(client, member):
    async def search_medicines(text, **parameters):
        response = await client.get(
            "/medicines", params={"q": text, **parameters}, headers=member.headers
        )
        assert response.status_code == 200
        return response.json()["items"]

    return search_medicines


@pytest.fixture
def search_names(search_medicines):
    async def search_names(text, **parameters):
        return [row["name"] for row in await search_medicines(text, **parameters)]

    return search_names
