import pytest

from tests.factories.accounts import create_member
from tests.firms.profile_requests import block_firm


@pytest.fixture
async def blocked_member(client, session, member):
    account = await create_member(session, name="Vetal Hill Agencies")
    await block_firm(client, member, account)
    return account


async def list_blocked_names(client, account):
    response = await client.get("/me/blocked-firms", headers=account.headers)
    return [firm["name"] for firm in response.json()["items"]]


async def test_firm_blocked_twice_is_listed_once(client, member, blocked_member):
    await block_firm(client, member, blocked_member)

    assert await list_blocked_names(client, member) == ["Vetal Hill Agencies"]


async def test_firm_lookup_reports_block(client, member, blocked_member):
    response = await client.get(f"/firms/{blocked_member.firm.id}", headers=member.headers)

    assert response.json()["isBlocked"] is True


async def test_unblocking_removes_firm_from_list(client, member, blocked_member):
    await client.delete(f"/me/blocked-firms/{blocked_member.firm.id}", headers=member.headers)

    assert await list_blocked_names(client, member) == []


async def test_firm_cannot_remove_block_of_another_member(client, member, blocked_member):
    url = f"/me/blocked-firms/{blocked_member.firm.id}"

    await client.delete(url, headers=blocked_member.headers)

    assert await list_blocked_names(client, member) == ["Vetal Hill Agencies"]


async def test_own_firm_cannot_be_blocked(client, member):
    response = await client.put(f"/me/blocked-firms/{member.firm.id}", headers=member.headers)

    assert response.status_code == 409
