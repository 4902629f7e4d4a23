async def test_json_response_is_not_cacheable(client, member):
    response = await client.get("/me", headers=member.headers)

    assert response.headers["Cache-Control"] == "no-store"


async def test_static_asset_stays_cacheable(client):
    response = await client.get("/static/logo.svg")

    assert "Cache-Control" not in response.raise_for_status().headers
