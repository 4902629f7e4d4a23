import pytest

from tests.factories.catalogue import create_company

URL = "/operator/companies"
DEPOT = {"role": "Regional depot", "phone": "+919000000012"}


@pytest.mark.parametrize(
    ("phone", "expected_phone"),
    [
        ("90000 00012", "+919000000012"),
        ("020-2445 0000", "+912024450000"),
        ("1800 123 0001", "18001230001"),
    ],
)
async def test_stores_mobile_landline_and_toll_free_contacts(
    operator_client, phone, expected_phone
):
    body = {"name": "Tapti Labs", "contacts": [DEPOT | {"phone": phone}]}

    response = await operator_client.post(URL, json=body)

    assert response.status_code == 201
    assert response.json()["contacts"] == [DEPOT | {"phone": expected_phone}]


async def test_invalid_contact_phone_is_a_field_error(operator_client):
    body = {"name": "Tapti Labs", "contacts": [DEPOT | {"phone": "12345"}]}

    response = await operator_client.post(URL, json=body)

    assert list(response.json()["fields"]) == ["contacts.0.phone"]


async def test_name_differing_only_in_case_and_spacing_conflicts(operator_client, session):
    await create_company(session, "Tapti Labs")

    response = await operator_client.post(URL, json={"name": "TAPTI  LABS"})

    assert response.status_code == 409


@pytest.mark.parametrize(("fields", "expected_contacts"), [({}, [DEPOT]), ({"contacts": []}, [])])
async def test_edit_replaces_contacts_only_when_given(
    operator_client, session, fields, expected_contacts
):
    company = await create_company(session, contacts=[DEPOT])

    response = await operator_client.put(f"{URL}/{company.id}", json={"name": "Tapti"} | fields)

    assert (response.json()["name"], response.json()["contacts"]) == ("Tapti", expected_contacts)


async def test_lists_companies_by_name_prefix(operator_client, session):
    for name in ["Tapti Labs", "Konark Lifecare", "Tapi Drugs"]:
        await create_company(session, name)

    response = await operator_client.get(URL, params={"q": "TAP"})

    assert [item["name"] for item in response.json()["items"]] == ["Tapi Drugs", "Tapti Labs"]


async def test_company_writes_are_audited(operator_client):
    company = (await operator_client.post(URL, json={"name": "Tapti"})).json()
    await operator_client.put(f"{URL}/{company['id']}", json={"name": "Tapti Labs"})

    entries = (await operator_client.get("/operator/audit-log")).json()["items"]

    assert {entry["action"] for entry in entries} == {"company.created", "company.updated"}
