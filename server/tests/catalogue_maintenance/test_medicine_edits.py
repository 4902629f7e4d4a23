from uuid import uuid4

import pytest

from tests.factories.catalogue import create_company, create_medicine

URL = "/operator/medicines"


@pytest.fixture
async def body(session):
    """The required fields, equal to the defaults of `create_medicine`."""
    return {
        "name": "Pantavel 40",
        "companyId": str((await create_company(session)).id),
        "pack": "strip of 10 tablets",
        "mrpPaise": 5000,
        "composition": "Pantoprazole (40mg)",
    }


@pytest.fixture
def edit_medicine(operator_client, body):
    async def put_medicine(medicine, **fields):
        return (await operator_client.put(f"{URL}/{medicine.id}", json=body | fields)).json()

    return put_medicine


async def test_new_medicine_gets_derived_fields(operator_client, body):
    response = await operator_client.post(URL, json=body)

    expected = {"form": "tablet", "strength": "40 mg", "compositionKey": "pantoprazole:40mg"}
    assert response.status_code == 201
    assert {field: response.json()[field] for field in expected} == expected


async def test_new_medicine_is_searchable(operator_client, body, search_names):
    await operator_client.post(URL, json=body)

    assert await search_names("pantavel") == ["Pantavel 40"]


async def test_same_name_company_and_pack_conflicts(operator_client, session, body):
    await create_medicine(session, "PANTAVEL  40")

    assert (await operator_client.post(URL, json=body)).status_code == 409


@pytest.mark.parametrize(
    ("field", "value"),
    [("companyId", "0" * 32), ("mrpPaise", 0), ("name", " "), ("schedule", "OTC")],
)
async def test_invalid_input_is_a_field_error(operator_client, body, field, value):
    response = await operator_client.post(URL, json=body | {field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_edit_of_unknown_medicine_is_not_found(operator_client, body):
    assert (await operator_client.put(f"{URL}/{uuid4()}", json=body)).status_code == 404


async def test_deactivated_medicine_leaves_search(session, edit_medicine, search_names):
    await edit_medicine(await create_medicine(session, "Pantavel 40"), active=False)

    assert await search_names("pantavel") == []


async def test_edit_keeps_omitted_optional_fields(session, edit_medicine):
    stored = {"schedule": "H", "active": False, "rank": 7, "form": "Tablet SR", "strength": "Forte"}
    medicine = await create_medicine(session, **stored)

    edited = await edit_medicine(medicine, mrpPaise=6000)

    assert {field: edited[field] for field in stored} == stored


async def test_null_schedule_clears_it(session, edit_medicine):
    medicine = await create_medicine(session, schedule="H")

    assert (await edit_medicine(medicine, schedule=None))["schedule"] is None


@pytest.mark.parametrize(("mrp_paise", "expected_time"), [(5000, "04:30"), (6000, "04:35")])
async def test_only_a_new_mrp_changes_its_timestamp(
    session, clock, edit_medicine, mrp_paise, expected_time
):
    medicine = await create_medicine(session, mrp_paise=5000)
    clock.advance(minutes=5)

    edited = await edit_medicine(medicine, mrpPaise=mrp_paise)

    assert edited["mrpUpdatedAt"] == f"2027-01-04T{expected_time}:00Z"


async def test_new_composition_replaces_key_and_stale_strength(session, edit_medicine):
    medicine = await create_medicine(session)

    edited = await edit_medicine(medicine, composition="Pantoprazole 20 mg", strength="40 mg")

    assert (edited["compositionKey"], edited["strength"]) == ("pantoprazole:20mg", "20 mg")


@pytest.mark.parametrize("is_confirmed", [False, True])
async def test_truncated_composition_stays_incomplete_until_confirmed(
    session, edit_medicine, is_confirmed
):
    medicine = await create_medicine(session, composition_key=None)

    edited = await edit_medicine(medicine, mrpPaise=6000, confirmComposition=is_confirmed)

    assert edited["isCompositionIncomplete"] is not is_confirmed


async def test_list_pages_through_active_and_inactive_medicines(operator_client, session):
    await create_medicine(session, "Pantavel 40")
    await create_medicine(session, "Pantaniq 40", active=False)
    await create_medicine(session, "Zolpanor 40")
    params = {"q": "panta", "limit": 1}

    first_page = (await operator_client.get(URL, params=params)).json()
    params["cursor"] = first_page["nextCursor"]
    second_page = (await operator_client.get(URL, params=params)).json()

    names = [item["name"] for item in first_page["items"] + second_page["items"]]
    assert (names, second_page["nextCursor"]) == (["Pantaniq 40", "Pantavel 40"], None)


async def test_medicine_writes_are_audited(operator_client, body):
    medicine = (await operator_client.post(URL, json=body)).json()
    await operator_client.put(f"{URL}/{medicine['id']}", json=body)

    entries = (await operator_client.get("/operator/audit-log")).json()["items"]

    assert {entry["action"] for entry in entries} == {"medicine.created", "medicine.updated"}
