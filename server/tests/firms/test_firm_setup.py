import asyncio

import pytest

from tests.factories.accounts import create_user
from tests.firms.profile_requests import build_profile, get_own_firm


@pytest.fixture
async def new_user(session):
    return await create_user(session)


@pytest.fixture
def submit_setup(client, member, new_user):
    async def submit_profile(profile_changes=None, **firm_changes):
        body = build_profile(member, **firm_changes) | (profile_changes or {})
        return await client.put("/me", json=body, headers=new_user.headers)

    return submit_profile


async def test_new_firm_is_pending(submit_setup):
    assert (await submit_setup()).json()["firm"]["verification"] == "pending"


async def test_state_follows_from_city(submit_setup):
    firm = (await submit_setup()).json()["firm"]

    assert (firm["city"], firm["state"]) == ("Pune", "Maharashtra")


async def test_business_phone_defaults_to_sign_in_number(submit_setup, new_user):
    assert (await submit_setup(phone="")).json()["firm"]["phone"] == new_user.user.phone


async def test_concurrent_submissions_create_one_firm(submit_setup):
    responses = await asyncio.gather(submit_setup(), submit_setup(), submit_setup())

    assert len({response.json()["firm"]["id"] for response in responses}) == 1


async def test_missing_licence_number_has_specified_message(submit_setup):
    response = await submit_setup(licenceNumbers=[])

    assert response.json()["fields"] == {"firm.licenceNumbers": "Licence number required"}


async def test_refused_setup_saves_nothing(client, submit_setup, new_user):
    await submit_setup(licenceNumbers=[])

    assert await get_own_firm(client, new_user) is None


async def test_consent_is_required(submit_setup):
    assert list((await submit_setup({"consent": False})).json()["fields"]) == ["consent"]


async def test_member_cannot_set_role(submit_setup):
    assert (await submit_setup({"role": "operator"})).json()["role"] == "member"


async def test_member_cannot_set_verification(submit_setup):
    assert (await submit_setup(verification="verified")).json()["firm"]["verification"] == "pending"


async def test_member_cannot_overwrite_another_firm(client, submit_setup, member):
    await submit_setup(id=str(member.firm.id), ownerId=str(member.user.id), name="Other Name")

    assert (await get_own_firm(client, member))["name"] == member.firm.name


@pytest.mark.parametrize(
    ("field", "value", "expected_value"),
    [
        ("licenceNumbers", ["20b mh-tz1-123456"], ["20B-MH-TZ1-123456"]),
        ("licenceNumbers", ["20B:123/AP/KM(K)2020/W"], ["20B-123/AP/KM-K-2020/W"]),
        ("licenceNumbers", ["(21B - 4455).", "21b 4455"], ["21B-4455"]),
        ("gstin", " 27aapfu0939f1zv ", "27AAPFU0939F1ZV"),
        ("gstin", "38AAPFU0939F1ZS", "38AAPFU0939F1ZS"),
        ("gstin", " ", None),
        ("phone", "020 2445 0000", "+912024450000"),
        ("phone", "1800 123 4567", "18001234567"),
        ("name", "  श्री मेडिकल ", "श्री मेडिकल"),
    ],
)
async def test_input_is_normalised(submit_setup, field, value, expected_value):
    assert (await submit_setup(**{field: value})).json()["firm"][field] == expected_value


@pytest.mark.parametrize(
    ("field", "value", "expected_path"),
    [
        ("name", "   ", "firm.name"),
        ("name", "A\0B", "firm.name"),
        ("type", "hospital", "firm.type"),
        ("address", "x" * 201, "firm.address"),
        ("cityId", "00000000-0000-4000-8000-000000000000", "firm.cityId"),
        ("pin", "011030", "firm.pin"),
        ("pin", "41103", "firm.pin"),
        ("licenceNumbers", ["20B1"], "firm.licenceNumbers.0"),
        ("licenceNumbers", ["20B-1234", "A" * 31], "firm.licenceNumbers.1"),
        ("licenceNumbers", ["परवाना-12345"], "firm.licenceNumbers.0"),
        ("licenceNumbers", ["11111", "22222", "33333", "44444"], "firm.licenceNumbers"),
        ("gstin", "27AAPFU0939F1Z", "firm.gstin"),
        ("gstin", "27AAPFU0939F1ZX", "firm.gstin"),
        ("phone", "24450", "firm.phone"),
        ("phone", "+91 009000000001", "firm.phone"),
    ],
)
async def test_invalid_input_is_field_error(submit_setup, field, value, expected_path):
    response = await submit_setup(**{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_path])
