"""Invented brands and companies over real salts, loaded through the real importer."""

import csv
from collections import defaultdict
from datetime import datetime
from pathlib import Path

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.catalogue.models import Company
from dawakosh.catalogue_maintenance.importer import import_catalogue_file
from dawakosh.catalogue_maintenance.schemas import CompanyContactInput

MEDICINES_PATH = Path(__file__).with_name("medicines.csv")
CONTACTS_PATH = Path(__file__).with_name("company_contacts.csv")


async def seed_catalogue(session: AsyncSession, now: datetime) -> None:
    report = await import_catalogue_file(session, MEDICINES_PATH.read_bytes(), now)
    if report.errors:
        raise ValueError(f"{MEDICINES_PATH.name} has invalid rows: {report.errors}")
    for company_name, contacts in _read_contacts_by_company().items():
        await session.execute(
            update(Company).where(Company.name == company_name).values(contacts=contacts)
        )


def _read_contacts_by_company() -> dict[str, list[dict[str, str]]]:
    contacts_by_company = defaultdict(list)
    with CONTACTS_PATH.open(encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file):
            contact = CompanyContactInput(role=row["role"], phone=row["phone"])
            contacts_by_company[row["company"]].append(contact.model_dump())
    return contacts_by_company
