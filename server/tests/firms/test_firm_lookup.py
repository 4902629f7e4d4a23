from uuid import uuid4

import pytest

from dawakosh.core.rate_limits import consume_allowance
from dawakosh.firms.service import UNVERIFIED_LOOKUP_LIMIT
from tests.factories.accounts import create_member, create_user
from tests.support import START_TIME


@pytest.fixture
async def firm(session):
    return (await create_member(session, name="Mutha Bridge Pharma", type="wholesaler")).firm


async def test_firm_shows_contact_details_and_nothing_private(client, member, firm):
    response = await client.get(f"/firms/{firm.id}", headers=member.headers)

    assert response.json() == {
        "id": str(firm.id),
        "name": "Mutha Bridge Pharma",
        "type": "wholesaler",
        "verified": True,
        "address": "12 Market Lane",
        "area": "Sadashiv Peth",
        "city": "Pune",
        "state": "Maharashtra",
        "pin": "411030",
        "phone": firm.phone,
        "isBlocked": False,
    }


async def test_unknown_firm_is_not_found(client, member):
    assert (await client.get(f"/firms/{uuid4()}", headers=member.headers)).status_code == 404


async def test_user_without_firm_cannot_look_up_firms(client, session, firm):
    new_user = await create_user(session)

    assert (await client.get(f"/firms/{firm.id}", headers=new_user.headers)).status_code == 403


@pytest.mark.parametrize(
    ("verification", "expected_statuses"), [("pending", [200, 429]), ("verified", [200, 200])]
)
async def test_only_unverified_firm_is_limited_to_200_lookups(
    client, session, firm, verification, expected_statuses
):
    viewer = await create_member(session, verification=verification)
    for _ in range(199):
        await consume_allowance(session, UNVERIFIED_LOOKUP_LIMIT, viewer.firm.id, START_TIME)
    await session.commit()

    responses = [await client.get(f"/firms/{firm.id}", headers=viewer.headers) for _ in range(2)]

    assert [response.status_code for response in responses] == expected_statuses
