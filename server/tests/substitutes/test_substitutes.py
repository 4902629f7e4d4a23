from uuid import uuid4

import pytest

from tests.factories.accounts import create_user
from tests.factories.catalogue import create_medicine
from tests.factories.stock import create_stockist


@pytest.fixture
def get_detail(client, member):
    async def request_detail(medicine):
        return (await client.get(f"/medicines/{medicine.id}", headers=member.headers)).json()

    return request_detail


@pytest.fixture
def get_substitutes(client, member):
    async def request_substitutes(medicine, **params):
        url = f"/medicines/{medicine.id}/substitutes"
        return (await client.get(url, params=params, headers=member.headers)).json()

    return request_substitutes


def get_names(page):
    return [item["name"] for item in page["items"]]


async def test_detail_describes_medicine(session, get_detail):
    medicine = await create_medicine(session, "Pantavel 40", mrp_paise=11800, schedule="H")

    assert await get_detail(medicine) == {
        "id": str(medicine.id),
        "name": "Pantavel 40",
        "form": "tablet",
        "strength": "40 mg",
        "pack": "strip of 10 tablets",
        "composition": "Pantoprazole 40 mg",
        "mrpPaise": 11800,
        "company": {"id": str(medicine.company_id), "name": "Nilgiri Remedies"},
        "schedule": "H",
        "active": True,
        "mrpUpdatedAt": "2027-01-04T04:30:00Z",
        "isCompositionIncomplete": False,
        "unitPrice": {"paise": 1180, "unit": "tablet"},
        "substitutes": {"items": [], "nextCursor": None},
        "substituteCount": 0,
        "otherFormCount": 0,
    }


async def test_substitutes_are_active_medicines_of_one_composition_by_mrp(session, get_detail):
    medicine = await create_medicine(session, mrp_paise=5000)
    await create_medicine(session, "Acivanta 40", mrp_paise=6000)
    await create_medicine(session, "Pantaniq 40", mrp_paise=4000)
    await create_medicine(session, active=False)
    await create_medicine(session, composition="Pantoprazole 20 mg")

    detail = await get_detail(medicine)

    assert get_names(detail["substitutes"]) == ["Pantaniq 40", "Acivanta 40"]
    assert detail["substituteCount"] == 2


async def test_other_forms_and_release_types_are_separate(session, get_detail, get_substitutes):
    medicine = await create_medicine(session)
    await create_medicine(session, "Pantaniq 40")
    await create_medicine(session, "Zolpanor Injection", mrp_paise=100)
    await create_medicine(session, "Zolpanor SR", mrp_paise=200)

    detail = await get_detail(medicine)
    other_forms = await get_substitutes(medicine, form="other")

    assert get_names(detail["substitutes"]) == ["Pantaniq 40"]
    assert (detail["substituteCount"], detail["otherFormCount"]) == (1, 2)
    assert get_names(other_forms) == ["Zolpanor Injection", "Zolpanor SR"]


async def test_incomplete_compositions_are_not_substitutes_of_each_other(session, get_detail):
    medicine = await create_medicine(session, composition="Diastase (NA)")
    await create_medicine(session, composition="Diastase (NA)")

    detail = await get_detail(medicine)

    assert detail["isCompositionIncomplete"] is True
    assert (detail["substitutes"]["items"], detail["substituteCount"]) == ([], 0)


async def test_inactive_medicine_still_shows_its_substitutes(session, get_detail):
    medicine = await create_medicine(session, active=False)
    await create_medicine(session)

    detail = await get_detail(medicine)

    assert (detail["active"], detail["substituteCount"]) == (False, 1)


async def test_pages_of_equal_mrp_hold_each_substitute_once(session, get_detail, get_substitutes):
    medicine, *substitutes = [await create_medicine(session) for _ in range(23)]

    first_page = (await get_detail(medicine))["substitutes"]
    second_page = await get_substitutes(medicine, cursor=first_page["nextCursor"])

    names = get_names(first_page) + get_names(second_page)
    assert sorted(names) == sorted(substitute.name for substitute in substitutes)
    assert (len(first_page["items"]), second_page["nextCursor"]) == (20, None)


async def test_substitute_has_unit_price_only_when_pack_parses(session, get_substitutes):
    medicine = await create_medicine(session)
    await create_medicine(session, pack="strip of 15 tablets", mrp_paise=8400)
    await create_medicine(session, pack="10 x 10 tablets", mrp_paise=9000)

    page = await get_substitutes(medicine)

    assert [item["unitPrice"] for item in page["items"]] == [{"paise": 560, "unit": "tablet"}, None]


async def test_counts_only_visible_stockists_in_users_city(session, get_substitutes):
    medicine, substitute = await create_medicine(session), await create_medicine(session)
    await create_stockist(session, substitute)
    await create_stockist(session, substitute, city="Nashik")
    await create_stockist(session, substitute, verification="pending")

    page = await get_substitutes(medicine)

    assert page["items"][0]["stockistCount"] == 1


async def test_stocked_in_filters_and_counts_by_that_city(session, get_substitutes):
    medicine = await create_medicine(session)
    await create_stockist(session, await create_medicine(session, "Pantaniq 40"))
    substitute = await create_medicine(session, "Zolpanor 40")
    stockist = await create_stockist(session, substitute, city="Nashik")

    page = await get_substitutes(medicine, stockedIn=str(stockist.firm.city_id))

    assert [(item["name"], item["stockistCount"]) for item in page["items"]] == [("Zolpanor 40", 1)]


async def test_stocked_in_omits_stock_of_unverified_firm(session, get_substitutes):
    medicine = await create_medicine(session)
    stockist = await create_stockist(session, medicine)
    substitute = await create_medicine(session, "Zolpanor 40")
    await create_stockist(session, substitute, verification="pending")

    page = await get_substitutes(medicine, stockedIn=str(stockist.firm.city_id))

    assert page["items"] == []


async def test_user_without_firm_gets_zero_stockist_count(client, session):
    medicine = await create_medicine(session)
    await create_stockist(session, await create_medicine(session))
    account = await create_user(session)

    response = await client.get(f"/medicines/{medicine.id}", headers=account.headers)

    assert response.json()["substitutes"]["items"][0]["stockistCount"] == 0


@pytest.mark.parametrize("suffix", ["", "/substitutes"])
async def test_unknown_medicine_is_not_found(client, member, suffix):
    response = await client.get(f"/medicines/{uuid4()}{suffix}", headers=member.headers)

    assert response.status_code == 404
