"""Upgrades a database that release 1.0.0 filled."""

from pathlib import Path

import psycopg
import pytest
from sqlalchemy import select, update

from dawakosh.catalogue.models import Medicine
from dawakosh.core.database import create_database_engine, create_session_factory
from dawakosh.core.pagination import PageRequest
from dawakosh.firms.models import Firm, Verification
from dawakosh.stock.service import list_listings
from dawakosh.stock.stockists import list_company_stockists, list_medicine_stockists
from dev.provisioning import create_temporary_database, migrate_database


@pytest.fixture(scope="module")
def upgraded_url():
    with create_temporary_database(revision="0007") as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(Path(__file__).with_name("revision_0007.sql").read_bytes())
        migrate_database(database_url)
        yield database_url


@pytest.fixture
async def session(upgraded_url):
    """Never commits, so that the tests can share the database."""
    engine = create_database_engine(upgraded_url, pool_size=1)
    async with create_session_factory(engine)() as session:
        yield session
    await engine.dispose()


async def fetch_stockist_names(session):
    """Return the names in the medicine's list and in its company's list."""
    medicine = await session.scalar(select(Medicine).filter_by(name="Lipovel"))
    city_id = await session.scalar(select(Firm.city_id))
    pages = [
        await list_medicine_stockists(session, medicine.id, city_id, PageRequest()),
        await list_company_stockists(session, medicine.company_id, city_id, PageRequest()),
    ]
    return [sorted(item.firm.name for item in page.items) for page in pages]


async def test_every_firm_keeps_its_listings(session):
    firm_ids = (await session.scalars(select(Firm.id))).all()

    pages = [await list_listings(session, firm_id, "", PageRequest()) for firm_id in firm_ids]

    assert [len(page.items) for page in pages] == [2, 2, 2]


async def test_only_verified_wholesaler_is_listed(session):
    assert await fetch_stockist_names(session) == [["Verified"]] * 2


async def test_pending_wholesaler_is_listed_after_verification(session):
    await session.execute(update(Firm).values(verification=Verification.VERIFIED))

    assert await fetch_stockist_names(session) == [["Pending", "Verified"]] * 2


async def test_only_unstated_formulation_loses_composition_key(session):
    rows = await session.execute(select(Medicine.name, Medicine.composition_key))

    assert dict(rows.all()) == {"Amphovel": None, "Lipovel": "liposomalamphotericinb:50mg"}
