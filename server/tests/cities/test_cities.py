import pytest

from tests.factories.accounts import get_or_create_city


async def find_city_names(client, account, query):
    response = await client.get("/cities", params={"q": query}, headers=account.headers)
    return [city["name"] for city in response.json()["items"]]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [("bangal", ["Bengaluru"]), ("PUN", ["Pune", "New Pune"]), ("une", []), ("%", [])],
)
async def test_query_matches_start_of_word_in_name_or_alias(
    client, session, member, query, expected_names
):
    await get_or_create_city(session, "Bengaluru", "Karnataka", ["Bangalore"])
    await get_or_create_city(session, "New Pune")

    assert await find_city_names(client, member, query) == expected_names


async def test_operator_adds_same_name_in_another_state(client, member, operator):
    body = {"name": "Pune", "state": "Goa"}

    await client.post("/operator/cities", json=body, headers=operator.headers)

    assert await find_city_names(client, member, "pune") == ["Pune", "Pune"]


async def test_duplicate_city_is_conflict(client, member, operator):
    body = {"name": "PUNE", "state": "Maharashtra"}

    response = await client.post("/operator/cities", json=body, headers=operator.headers)

    assert response.status_code == 409


async def test_operator_edits_aliases(client, member, operator):
    body = {"name": "Pune", "state": "Maharashtra", "aliases": ["Poona"]}

    await client.put(f"/operator/cities/{member.firm.city_id}", json=body, headers=operator.headers)

    [city] = (await client.get("/operator/cities", headers=operator.headers)).json()["items"]
    assert city["aliases"] == ["Poona"]
