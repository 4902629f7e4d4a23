from uuid import uuid4

from tests.factories.catalogue import create_company


async def test_returns_company_with_contacts(client, session, member):
    contacts = [{"role": "Regional depot", "phone": "+919000000012"}]
    company = await create_company(session, "Tapti Labs", contacts)

    response = await client.get(f"/companies/{company.id}", headers=member.headers)

    assert response.json() == {"id": str(company.id), "name": "Tapti Labs", "contacts": contacts}


async def test_unknown_company_is_not_found(client, member):
    response = await client.get(f"/companies/{uuid4()}", headers=member.headers)

    assert response.status_code == 404
