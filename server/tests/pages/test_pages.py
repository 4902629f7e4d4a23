import re

import pytest


@pytest.mark.parametrize("path", ["/privacy", "/terms", "/delete-account"])
async def test_page_names_operating_entity_from_settings(client, settings, path):
    assert settings.operating_entity in (await client.get(path)).text


async def test_page_groups_digits_of_support_phone(client):
    assert 'href="tel:+912024450000">+91 20 2445 0000<' in (await client.get("/terms")).text


@pytest.mark.parametrize("path", ["/privacy", "/docs"])
async def test_page_assets_come_from_this_server(client, path):
    page = await client.get(path)
    references = re.findall(r'<(?:link|script)[^>]* (?:href|src)="([^"]+)"', page.text)

    assets = [await client.get(page.url.join(reference)) for reference in references]

    assert {(asset.url.host, asset.status_code) for asset in assets} == {(page.url.host, 200)}


async def test_support_contact_comes_from_settings(client, member):
    assert (await client.get("/support", headers=member.headers)).json() == {
        "operatingEntity": "Example Trade Services",
        "email": "support@dawakosh.example",
        "phone": "+912024450000",
    }
