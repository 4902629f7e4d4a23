"""Stock lists of varied ages. Pantavel 40 has no stockist in Nashik, but two substitutes do."""

import random
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.catalogue.models import Medicine
from dawakosh.stock.service import change_listings
from dev.seed.accounts import get_firms_by_name

STOCKED_FRACTION = 0.7

# Each firm's listings are spread over these ages.
AGES_IN_DAYS_BY_FIRM = {
    "Mula Valley Pharma": (0, 2, 6),
    "Mutha Bridge Pharma": (0, 1),
    "Parvati Drug House": (2, 9),
    "Vetal Hill Agencies": (6, 20),
    "Bhima Medico Traders": (65,),
    "Shree Siddhivinayak Pharmaceutical and Surgical Distributors Private Limited": (12, 40),
    "Katraj Pharma Agency": (3,),
    "Godavari Drug Distributors": (1, 4),
    "Panchavati Pharma": (5, 35),
}
# These medicines are listed by exactly these firms, at each firm's first age.
FIRMS_BY_MEDICINE = {
    "Pantavel 40": (
        "Mutha Bridge Pharma",
        "Parvati Drug House",
        "Vetal Hill Agencies",
        "Bhima Medico Traders",
    ),
    "Pantaniq 40": (
        "Mula Valley Pharma",
        "Mutha Bridge Pharma",
        "Vetal Hill Agencies",
        "Godavari Drug Distributors",
        "Panchavati Pharma",
    ),
    "Zolpanor 40": ("Parvati Drug House", "Godavari Drug Distributors"),
    "Pantarise 40": (),
    "Acivanta 40": ("Mula Valley Pharma",),
}


async def seed_stock(session: AsyncSession, now: datetime) -> None:
    firms_by_name = await get_firms_by_name(session)
    medicines = list(await session.scalars(select(Medicine).where(Medicine.active)))
    for firm_name, ages in AGES_IN_DAYS_BY_FIRM.items():
        age_by_id = {medicine.id: _choose_age(firm_name, medicine.name) for medicine in medicines}
        for age in reversed(ages):
            await change_listings(
                session,
                firms_by_name[firm_name].id,
                now - timedelta(days=age),
                added_ids=[medicine.id for medicine in medicines if age_by_id[medicine.id] == age],
            )


def _choose_age(firm_name: str, medicine_name: str) -> int | None:
    """Return the listing's age in days, or None if the firm does not list the medicine."""
    ages = AGES_IN_DAYS_BY_FIRM[firm_name]
    if medicine_name in FIRMS_BY_MEDICINE:
        return ages[0] if firm_name in FIRMS_BY_MEDICINE[medicine_name] else None
    generator = random.Random(firm_name + medicine_name)
    return generator.choice(ages) if generator.random() < STOCKED_FRACTION else None
