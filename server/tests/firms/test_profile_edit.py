import pytest

from tests.factories.accounts import create_member, get_or_create_city
from tests.firms.profile_requests import edit_firm, get_own_firm


@pytest.fixture
async def member(session):
    return await create_member(
        session, name="Mula Valley Pharma", licence_numbers=["20B-111111", "21B-222222"]
    )


@pytest.mark.parametrize(
    "changes",
    [
        {"licenceNumbers": ["20B-111111", "21B-999999"]},
        {"licenceNumbers": ["20B-111111"]},
        {"name": "Mutha Valley Pharma"},
        {"type": "wholesaler"},
    ],
)
async def test_changing_verified_fact_resets_verification(client, member, changes):
    response = await edit_firm(client, member, **changes)

    assert response.json()["firm"]["verification"] == "pending"


async def test_changing_city_resets_verification(client, session, member):
    nashik = await get_or_create_city(session, "Nashik")

    firm = (await edit_firm(client, member, cityId=str(nashik.id))).json()["firm"]

    assert (firm["city"], firm["verification"]) == ("Nashik", "pending")


@pytest.mark.parametrize(
    "changes",
    [
        {"licenceNumbers": ["21b 222222", "20B111111"]},
        {"name": "MULA  VALLEY PHARMA"},
        {"address": "3 Station Road", "area": None, "pin": "411001", "phone": "020 2445 0000"},
    ],
)
async def test_other_edits_keep_verification(client, member, changes):
    response = await edit_firm(client, member, **changes)

    assert response.json()["firm"]["verification"] == "verified"


async def test_rejected_firm_resubmits(client, session):
    rejected_member = await create_member(session, verification="rejected")

    firm = (await edit_firm(client, rejected_member)).json()["firm"]

    assert (firm["verification"], firm["rejectReason"]) == ("pending", None)


async def test_unchanged_profile_keeps_updated_at(client, clock, member):
    stored_firm = await get_own_firm(client, member)
    clock.advance(minutes=1)

    response = await edit_firm(client, member)

    assert response.json()["firm"]["updatedAt"] == stored_firm["updatedAt"]
