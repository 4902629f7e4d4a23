import pytest

from tests.factories.accounts import create_user
from tests.factories.catalogue import create_medicine


async def test_row_describes_the_medicine(session, search_medicines):
    medicine = await create_medicine(
        session,
        "Pan 40 Tablet",
        composition="Pantoprazole 40 mg",
        pack="strip of 15 tablets",
        mrp_paise=15500,
    )

    assert await search_medicines("pan 40") == [
        {
            "id": str(medicine.id),
            "name": "Pan 40 Tablet",
            "form": "tablet",
            "strength": "40 mg",
            "pack": "strip of 15 tablets",
            "composition": "Pantoprazole 40 mg",
            "mrpPaise": 15500,
            "company": {"id": str(medicine.company.id), "name": medicine.company.name},
            "isApproximate": False,
        }
    ]


async def test_user_without_a_firm_can_search(client, session):
    account = await create_user(session)
    await create_medicine(session, "Pan 40 Tablet")

    response = await client.get("/medicines?q=pan", headers=account.headers)

    assert [row["name"] for row in response.json()["items"]] == ["Pan 40 Tablet"]


@pytest.mark.parametrize(
    ("parameters", "expected_field"),
    [
        ({}, "q"),
        ({"q": "d"}, "q"),
        ({"q": "d" * 101}, "q"),
        ({"q": "dolo", "limit": 0}, "limit"),
        ({"q": "dolo", "limit": 101}, "limit"),
    ],
)
async def test_parameter_outside_its_limits_is_refused(client, member, parameters, expected_field):
    response = await client.get("/medicines", params=parameters, headers=member.headers)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [expected_field]


@pytest.mark.parametrize(("parameters", "expected_count"), [({}, 20), ({"limit": 21}, 21)])
async def test_limit_caps_the_rows(session, search_names, parameters, expected_count):
    for dose in range(1, 23):
        await create_medicine(session, f"Dolo {dose} Tablet")

    assert len(await search_names("dolo", **parameters)) == expected_count
