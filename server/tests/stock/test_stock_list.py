import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from dawakosh.stock.schemas import MAX_MEDICINE_ID_COUNT
from tests.factories.accounts import create_user
from tests.factories.catalogue import create_medicine
from tests.factories.stock import create_listings, create_stockist
from tests.support import START_TIME

LAST_WEEK = START_TIME - timedelta(days=7)


@pytest.fixture
async def medicines(session):
    names = ["Acivanta 40", "glimora-M2", "Pantavel 40"]
    return [await create_medicine(session, name=name) for name in names]


def get_ids(*medicines):
    return [str(medicine.id) for medicine in medicines]


def get_names(stock):
    return [item["medicine"]["name"] for item in stock["items"]]


def get_update_times(stock):
    return [datetime.fromisoformat(item["updatedAt"]) for item in stock["items"]]


async def fetch_stock(client, account, **params):
    response = await client.get("/me/stock", params=params, headers=account.headers)
    return response.raise_for_status().json()


async def patch_stock(client, account, added_ids=(), removed_ids=()):
    body = {"addMedicineIds": added_ids, "removeMedicineIds": removed_ids}
    return await client.patch("/me/stock", json=body, headers=account.headers)


async def put_stock(client, account, medicine_ids):
    body = {"medicineIds": medicine_ids}
    return await client.put("/me/stock", json=body, headers=account.headers)


async def test_new_firm_has_empty_list(client, member):
    stock = await fetch_stock(client, member)

    assert stock == {"items": [], "nextCursor": None, "totalCount": 0, "updatedAt": None}


async def test_list_requires_firm_setup(client, session):
    account = await create_user(session)

    response = await client.get("/me/stock", headers=account.headers)

    assert response.status_code == 403


async def test_list_is_paginated_by_name_ignoring_case(client, session, medicines):
    stockist = await create_stockist(session, *reversed(medicines))

    first_page = await fetch_stock(client, stockist, limit=2)
    second_page = await fetch_stock(client, stockist, limit=2, cursor=first_page["nextCursor"])

    assert get_names(first_page) == ["Acivanta 40", "glimora-M2"]
    assert get_names(second_page) == ["Pantavel 40"]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("PANTA", ["Pantavel 40"]),
        ("pantavel40", ["Pantavel 40"]),
        ("glimora m2", ["glimora-M2"]),
        ("40", ["Acivanta 40", "Pantavel 40"]),
        ("%%", []),
        ("__", []),
    ],
)
async def test_search_filters_items_but_not_total_count(
    client, session, medicines, query, expected_names
):
    stockist = await create_stockist(session, *medicines)

    stock = await fetch_stock(client, stockist, q=query)

    assert get_names(stock) == expected_names
    assert stock["totalCount"] == 3


async def test_list_order_follows_medicine_rename(client, session, medicines):
    stockist = await create_stockist(session, *medicines)

    medicines[0].name, medicines[0].name_lower = "Zacivanta 40", "zacivanta 40"
    await session.commit()

    assert get_names(await fetch_stock(client, stockist))[-1] == "Zacivanta 40"


async def test_patch_adds_and_removes(client, session, medicines):
    kept, removed, added = medicines
    stockist = await create_stockist(session, kept, removed, listed_at=LAST_WEEK)

    response = await patch_stock(client, stockist, get_ids(added, added), get_ids(removed))

    stock = await fetch_stock(client, stockist)
    assert response.status_code == 204
    assert get_names(stock) == [kept.name, added.name]
    assert get_update_times(stock) == [LAST_WEEK, START_TIME]
    assert stock["totalCount"] == 2


async def test_adding_listed_medicine_marks_it_current(client, session, medicines):
    stockist = await create_stockist(session, medicines[0], listed_at=LAST_WEEK)

    await patch_stock(client, stockist, get_ids(medicines[0]))

    stock = await fetch_stock(client, stockist)
    assert get_update_times(stock) == [START_TIME]
    assert stock["totalCount"] == 1


async def test_removal_leaves_other_firms_listings(client, session, member, medicines):
    other_stockist = await create_stockist(session, *medicines)

    response = await patch_stock(client, member, removed_ids=get_ids(*medicines))

    assert response.status_code == 204
    assert len(get_names(await fetch_stock(client, other_stockist))) == 3


async def test_patch_refuses_adding_and_removing_one_medicine(client, member, medicines):
    response = await patch_stock(client, member, get_ids(*medicines), get_ids(medicines[0]))

    assert response.status_code == 422


async def test_put_replaces_list_and_marks_it_current(client, session, medicines):
    kept, removed, added = medicines
    stockist = await create_stockist(session, kept, removed, listed_at=LAST_WEEK)

    await put_stock(client, stockist, get_ids(kept, added))

    stock = await fetch_stock(client, stockist)
    assert get_names(stock) == [kept.name, added.name]
    assert get_update_times(stock) == [START_TIME, START_TIME]
    assert stock["totalCount"] == 2


@pytest.mark.parametrize(
    ("send_ids", "field"), [(put_stock, "medicineIds"), (patch_stock, "addMedicineIds")]
)
async def test_unknown_id_is_refused_and_changes_nothing(
    client, session, medicines, send_ids, field
):
    stockist = await create_stockist(session, *medicines[:2], listed_at=LAST_WEEK)
    original_stock = await fetch_stock(client, stockist)

    response = await send_ids(client, stockist, [*get_ids(*medicines[1:]), str(uuid4())])

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]
    assert await fetch_stock(client, stockist) == original_stock


@pytest.mark.parametrize(
    ("id_count", "expected_status"),
    [(MAX_MEDICINE_ID_COUNT, 204), (MAX_MEDICINE_ID_COUNT + 1, 422)],
)
async def test_id_count_is_limited(client, member, id_count, expected_status):
    medicine_ids = [str(uuid4()) for _ in range(id_count)]

    response = await patch_stock(client, member, removed_ids=medicine_ids)

    assert response.status_code == expected_status


async def test_replace_preview_counts_removals_and_changes_nothing(client, session, medicines):
    stockist = await create_stockist(session, *medicines)
    body = {"medicineIds": get_ids(medicines[0])}

    response = await client.post("/me/stock/replace-preview", json=body, headers=stockist.headers)

    assert response.json() == {"removedCount": 2}
    assert (await fetch_stock(client, stockist))["totalCount"] == 3


async def test_confirm_marks_every_listing_current(client, session, medicines):
    stockist = await create_stockist(session, *medicines[:2], listed_at=LAST_WEEK)
    await create_listings(session, stockist.firm, medicines[2], listed_at=LAST_WEEK + timedelta(1))

    await client.post("/me/stock/confirm", headers=stockist.headers)

    stock = await fetch_stock(client, stockist)
    assert get_update_times(stock) == [START_TIME] * 3
    assert datetime.fromisoformat(stock["updatedAt"]) == START_TIME


async def test_concurrent_additions_list_each_medicine_once(client, member, medicines):
    requests = [patch_stock(client, member, get_ids(*medicines)) for _ in range(8)]

    responses = await asyncio.gather(*requests)

    stock = await fetch_stock(client, member)
    assert {response.status_code for response in responses} == {204}
    assert len(stock["items"]) == stock["totalCount"] == 3


async def test_concurrent_replacements_do_not_merge(client, member, medicines):
    requests = [put_stock(client, member, get_ids(medicine)) for medicine in medicines * 3]

    responses = await asyncio.gather(*requests)

    stock = await fetch_stock(client, member)
    assert {response.status_code for response in responses} == {204}
    assert len(stock["items"]) == stock["totalCount"] == 1
