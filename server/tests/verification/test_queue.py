from datetime import timedelta

import pytest

from dawakosh.verification import service
from tests.factories.accounts import create_member
from tests.support import START_TIME


async def list_firms(client, operator, **params):
    response = await client.get("/operator/firms", params=params, headers=operator.headers)
    return response.json()["items"]


async def test_queue_lists_pending_firms_oldest_first(client, session, operator):
    yesterday = START_TIME - timedelta(days=1)
    await create_member(session, name="Newer", verification="pending")
    await create_member(session, name="Older", verification="pending", updated_at=yesterday)
    await create_member(session, name="Verified")

    firms = await list_firms(client, operator, verification="pending")

    assert [firm["name"] for firm in firms] == ["Older", "Newer"]


@pytest.mark.parametrize("other_number", ["20B-111111", "20B111111", "20-B/111111"])
async def test_queue_flags_licence_number_of_another_firm(client, session, operator, other_number):
    await create_member(session, licence_numbers=[other_number])
    await create_member(
        session, verification="pending", licence_numbers=["20B-111111", "21B-222222"]
    )

    [firm] = await list_firms(client, operator, verification="pending")

    assert firm["duplicateLicenceNumbers"] == ["20B-111111"]


@pytest.mark.parametrize("query", ["valley mula", "20b 111111", "20b111111"])
async def test_query_finds_firm_by_name_or_licence(client, session, operator, member, query):
    await create_member(session, name="Mula Valley Pharma", licence_numbers=["20B-111111"])

    firms = await list_firms(client, operator, q=query)

    assert [firm["name"] for firm in firms] == ["Mula Valley Pharma"]


async def test_query_with_many_matches_finds_all_of_them(client, session, operator, monkeypatch):
    monkeypatch.setattr(service, "MAX_RESOLVED_MATCH_COUNT", 1)
    for name in ("Om Pharma", "Sai Pharma", "Jai Pharma", "City Chemists"):
        await create_member(session, name=name)

    firms = await list_firms(client, operator, q="pharma")

    assert {firm["name"] for firm in firms} == {"Om Pharma", "Sai Pharma", "Jai Pharma"}


async def test_query_finds_firm_by_sign_in_number(client, session, operator, member):
    await create_member(session)

    firms = await list_firms(client, operator, q=member.user.phone.removeprefix("+91"))

    assert [firm["ownerPhone"] for firm in firms] == [member.user.phone]
