from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dawakosh.catalogue.models import Company, Medicine
from dawakosh.core.errors import NotFoundError

MEDICINE_NOT_FOUND_MESSAGE = "This medicine is not in the catalogue."


async def get_medicine(session: AsyncSession, medicine_id: UUID) -> Medicine:
    """Return an active or inactive medicine with its company."""
    medicine = await session.get(Medicine, medicine_id, options=[joinedload(Medicine.company)])
    if medicine is None:
        raise NotFoundError(MEDICINE_NOT_FOUND_MESSAGE)
    return medicine


async def get_company(session: AsyncSession, company_id: UUID) -> Company:
    company = await session.get(Company, company_id)
    if company is None:
        raise NotFoundError("This company is not in the catalogue.")
    return company
