from datetime import timedelta
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy import delete, event

from dawakosh.auth.models import User
from dawakosh.firms.models import FirmType, Verification
from dawakosh.firms.service import UNVERIFIED_LOOKUP_LIMIT, consume_lookup_allowance
from dawakosh.stock.service import change_listings
from tests.factories.accounts import create_member, get_or_create_city
from tests.factories.catalogue import create_company, create_medicine
from tests.factories.stock import create_listings, create_stockist
from tests.support import START_TIME

LAST_WEEK = START_TIME - timedelta(days=7)


@pytest.fixture
async def company(session):
    return await create_company(session)


@pytest.fixture
async def medicine(session, company):
    return await create_medicine(session, name="Pantavel 40", company=company)


@pytest.fixture(params=["medicine", "company"])
def path(request, medicine):
    """Both stockist lists follow the same rules."""
    if request.param == "medicine":
        return f"/medicines/{medicine.id}/stockists"
    return f"/companies/{medicine.company_id}/stockists"


@pytest.fixture
def fetch_page(client, member):
    async def fetch(path, **params):
        response = await client.get(path, params=params, headers=member.headers)
        return response.raise_for_status().json()

    return fetch


def get_firm_names(page):
    return [item["firm"]["name"] for item in page["items"]]


async def test_row_has_only_public_firm_details(session, medicine, path, fetch_page):
    stockist = await create_stockist(session, medicine, name="Mutha Bridge", area="Swargate")

    page = await fetch_page(path)

    expected_firm = {
        "id": str(stockist.firm.id),
        "name": "Mutha Bridge",
        "type": "wholesaler",
        "area": "Swargate",
        "phone": stockist.firm.phone,
        "verified": True,
    }
    assert page["items"] == [{"firm": expected_firm, "updatedAt": "2027-01-04T04:30:00Z"}]


async def test_pin_replaces_missing_area(session, medicine, path, fetch_page):
    await create_stockist(session, medicine, area=None, pin="411042")

    page = await fetch_page(path)

    assert page["items"][0]["firm"]["area"] == "411042"


async def test_only_verified_wholesalers_and_distributors_appear(
    session, medicine, path, fetch_page
):
    for firm_type in FirmType:
        await create_stockist(session, medicine, name=firm_type, type=firm_type)
    for verification in ("pending", "rejected"):
        await create_stockist(session, medicine, name=verification, verification=verification)

    assert sorted(get_firm_names(await fetch_page(path))) == ["distributor", "wholesaler"]


async def test_city_parameter_overrides_own_city(session, medicine, path, fetch_page):
    await create_stockist(session, medicine, name="In Pune")
    other_stockist = await create_stockist(session, medicine, name="In Nashik", city="Nashik")

    assert get_firm_names(await fetch_page(path)) == ["In Pune"]
    assert get_firm_names(await fetch_page(path, city=other_stockist.firm.city_id)) == ["In Nashik"]


async def test_pages_are_ordered_newest_first(session, medicine, path, fetch_page):
    for age in (2, 60, 0):
        listed_at = START_TIME - timedelta(days=age)
        await create_stockist(session, medicine, name=f"{age} days", listed_at=listed_at)

    first_page = await fetch_page(path, limit=2)
    second_page = await fetch_page(path, limit=2, cursor=first_page["nextCursor"])

    assert get_firm_names(first_page) == ["0 days", "2 days"]
    assert get_firm_names(second_page) == ["60 days"]


async def test_confirmed_list_comes_first(client, session, medicine, path, fetch_page):
    await create_stockist(session, medicine, name="Other", listed_at=LAST_WEEK + timedelta(days=1))
    stockist = await create_stockist(session, medicine, name="Confirmed", listed_at=LAST_WEEK)

    await client.post("/me/stock/confirm", headers=stockist.headers)

    assert get_firm_names(await fetch_page(path)) == ["Confirmed", "Other"]


async def test_firm_appears_when_verified(session, medicine, path, fetch_page):
    stockist = await create_stockist(session, medicine, verification="pending")

    stockist.firm.verification = Verification.VERIFIED
    await session.commit()

    assert get_firm_names(await fetch_page(path)) == [stockist.firm.name]


@pytest.mark.parametrize(
    ("column", "value"), [("verification", Verification.PENDING), ("type", FirmType.RETAILER)]
)
async def test_firm_disappears_when_ineligible(session, medicine, path, fetch_page, column, value):
    stockist = await create_stockist(session, medicine)

    setattr(stockist.firm, column, value)
    await session.commit()

    assert get_firm_names(await fetch_page(path)) == []


async def test_listings_follow_city_change(session, medicine, path, fetch_page):
    stockist = await create_stockist(session, medicine)
    nashik = await get_or_create_city(session, "Nashik")

    stockist.firm.city_id = nashik.id
    await session.commit()

    assert get_firm_names(await fetch_page(path)) == []
    assert get_firm_names(await fetch_page(path, city=nashik.id)) == [stockist.firm.name]


async def test_deleted_account_disappears(session, medicine, path, fetch_page):
    stockist = await create_stockist(session, medicine)

    await session.execute(delete(User).where(User.id == stockist.user.id))
    await session.commit()

    assert get_firm_names(await fetch_page(path)) == []


async def test_account_deleted_during_request_is_omitted(
    session, engine, database_url, medicine, path, fetch_page
):
    stockist = await create_stockist(session, medicine)

    def delete_after_page_query(statement, **_):
        if "FROM stock_lists JOIN" in statement:
            with psycopg.connect(database_url) as connection:
                connection.execute("DELETE FROM users WHERE id = %s", [stockist.user.id])

    event.listen(engine.sync_engine, "after_cursor_execute", delete_after_page_query, named=True)
    try:
        page = await fetch_page(path)
    finally:
        event.remove(engine.sync_engine, "after_cursor_execute", delete_after_page_query)

    assert page["items"] == []


async def test_unverified_firm_has_daily_lookup_limit(client, session, path):
    viewer = await create_member(session, verification="pending")
    for _ in range(UNVERIFIED_LOOKUP_LIMIT.max_count - 1):
        await consume_lookup_allowance(session, viewer.firm, START_TIME)
    await session.commit()

    responses = [await client.get(path, headers=viewer.headers) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 429]


async def test_unknown_city_is_not_found(client, member, path):
    response = await client.get(path, params={"city": str(uuid4())}, headers=member.headers)

    assert response.status_code == 404


@pytest.mark.parametrize("resource", ["medicines", "companies"])
async def test_unknown_id_is_not_found(client, member, resource):
    response = await client.get(f"/{resource}/{uuid4()}/stockists", headers=member.headers)

    assert response.status_code == 404


async def test_total_count_covers_all_visible_stockists_in_city(session, medicine, fetch_page):
    for firm_columns in (
        {},
        {},
        {"city": "Nashik"},
        {"type": "retailer"},
        {"verification": "pending"},
    ):
        await create_stockist(session, medicine, **firm_columns)

    page = await fetch_page(f"/medicines/{medicine.id}/stockists", limit=1)

    assert page["totalCount"] == 2


async def test_total_count_omits_revoked_stockist(session, medicine, fetch_page):
    stockist = await create_stockist(session, medicine)

    stockist.firm.verification = Verification.REJECTED
    stockist.firm.reject_reason = "Expired"
    await session.commit()

    assert (await fetch_page(f"/medicines/{medicine.id}/stockists"))["totalCount"] == 0


async def test_company_stockist_appears_once_with_newest_listing(
    session, company, medicine, fetch_page
):
    stockist = await create_stockist(session, medicine, listed_at=LAST_WEEK)
    newer_medicine = await create_medicine(session, name="Pantavel DSR", company=company)
    await create_listings(session, stockist.firm, newer_medicine)

    page = await fetch_page(f"/companies/{company.id}/stockists")

    assert [item["updatedAt"] for item in page["items"]] == ["2027-01-04T04:30:00Z"]


@pytest.mark.parametrize(("removed_count", "expected_row_count"), [(1, 1), (2, 0)])
async def test_company_stockist_stays_until_last_listing_is_removed(
    session, company, medicine, fetch_page, removed_count, expected_row_count
):
    other_medicine = await create_medicine(session, name="Pantavel DSR", company=company)
    stockist = await create_stockist(session, medicine, other_medicine)

    removed_ids = [medicine.id, other_medicine.id][:removed_count]
    await change_listings(session, stockist.firm.id, START_TIME, removed_ids=removed_ids)
    await session.commit()

    page = await fetch_page(f"/companies/{company.id}/stockists")
    assert len(page["items"]) == expected_row_count


async def test_company_stockists_follow_medicine_to_new_company(
    session, company, medicine, fetch_page
):
    await create_stockist(session, medicine, name="Mutha Bridge")
    new_company = await create_company(session, name="Tapti Labs")

    medicine.company_id = new_company.id
    await session.commit()

    assert get_firm_names(await fetch_page(f"/companies/{company.id}/stockists")) == []
    new_page = await fetch_page(f"/companies/{new_company.id}/stockists")
    assert get_firm_names(new_page) == ["Mutha Bridge"]
