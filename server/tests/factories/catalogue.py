"""Factories of companies and searchable medicines. Each one commits."""

import itertools

from sqlalchemy import select

from dawakosh.catalogue.descriptions import describe_medicine, fold_identity_text
from dawakosh.catalogue.dosage_forms import find_dosage_form
from dawakosh.catalogue.models import Company, Medicine
from dawakosh.search.index import index_medicines
from tests.support import START_TIME

sequence_numbers = itertools.count(1)


async def create_company(session, name="Nilgiri Remedies", contacts=()):
    """Create the company, or return the one that has this name."""
    name_lower = fold_identity_text(name)
    company = await session.scalar(select(Company).filter_by(name_lower=name_lower))
    company = company or Company(name=name, name_lower=name_lower, contacts=list(contacts))
    session.add(company)
    await session.commit()
    return company


async def create_medicine(
    session,
    name=None,
    *,
    company=None,
    composition="Pantoprazole 40 mg",
    pack=None,
    form=None,
    strength=None,
    **columns,
):
    """Create a medicine that ranks after earlier ones. It is a tablet unless stated otherwise."""
    sequence_number = next(sequence_numbers)
    name = name or f"Medicine {sequence_number}"
    is_tablet = (form or find_dosage_form(name) or "tablet") == "tablet"
    description = describe_medicine(
        name=name,
        pack=pack or ("strip of 10 tablets" if is_tablet else "pack of 1"),
        composition=composition,
        form=form,
        strength=strength,
    )
    defaults = {
        "company": company or await create_company(session),
        "mrp_paise": 5000,
        "mrp_updated_at": START_TIME,
        "active": True,
        "rank": sequence_number,
    }
    medicine = Medicine(**description._asdict() | defaults | columns)
    session.add(medicine)
    await session.flush()
    await index_medicines(session, [medicine.id])
    await session.commit()
    return medicine
