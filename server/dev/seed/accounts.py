"""Cities, the operator and the firms of firms.csv."""

import csv
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.auth.service import get_or_create_user, grant_operator_role
from dawakosh.cities.importer import BUNDLED_CITIES_PATH, read_cities, upsert_cities
from dawakosh.cities.models import City
from dawakosh.firms.models import Firm, FirmType, Verification
from dev.logins import PHONE_BY_LOGIN

FIRM_ROWS = list(csv.DictReader(Path(__file__).with_name("firms.csv").read_text().splitlines()))
REJECT_REASON = "This licence number is not in the state register. Check it against your licence."


async def seed_accounts(session: AsyncSession, now: datetime) -> None:
    await upsert_cities(session, read_cities(BUNDLED_CITIES_PATH))
    await grant_operator_role(session, PHONE_BY_LOGIN["operator"], now)
    for row_number, row in enumerate(FIRM_ROWS, start=1):
        await _create_firm(session, row, row_number, now - timedelta(days=1))
    await session.flush()


async def get_firms_by_name(session: AsyncSession) -> dict[str, Firm]:
    return {firm.name: firm for firm in await session.scalars(select(Firm))}


async def _create_firm(
    session: AsyncSession, row: dict[str, str], row_number: int, created_at: datetime
) -> None:
    phone = PHONE_BY_LOGIN.get(row["login"], f"+9190000001{row_number:02d}")
    owner = await get_or_create_user(session, phone, created_at)
    owner.name = row["owner"]
    verification = Verification(row["verification"])
    session.add(
        Firm(
            owner_id=owner.id,
            name=row["name"],
            type=FirmType(row["type"]),
            address=row["address"],
            area=row["area"] or None,
            city_id=await session.scalar(select(City.id).where(City.name == row["city"])),
            pin=row["pin"],
            licence_numbers=[f"MH-PZ1-{row_number:06d}"],
            phone=phone,
            verification=verification,
            reject_reason=REJECT_REASON if verification is Verification.REJECTED else None,
            created_at=created_at,
            updated_at=created_at,
        )
    )
