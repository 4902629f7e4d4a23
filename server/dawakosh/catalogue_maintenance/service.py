"""Single edits of the catalogue."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dawakosh.catalogue.compositions import parse_composition
from dawakosh.catalogue.descriptions import (
    MedicineDescription,
    describe_medicine,
    fold_identity_text,
)
from dawakosh.catalogue.models import MAX_RANK, Company, Medicine
from dawakosh.catalogue.schemas import CompanyOutput
from dawakosh.catalogue.service import get_medicine
from dawakosh.catalogue_maintenance.schemas import (
    CompanyInput,
    MedicineInput,
    OperatorMedicineOutput,
)
from dawakosh.core.errors import ConflictError, InvalidInputError
from dawakosh.core.pagination import PageRequest, fetch_page
from dawakosh.core.schemas import Page
from dawakosh.search.index import index_medicines

MAX_CODE_POINT = "\U0010ffff"


async def lock_catalogue(session: AsyncSession) -> None:
    """Serialise catalogue writers until the transaction ends. Readers are not blocked."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("catalogue"))))


async def list_companies(
    session: AsyncSession, name_prefix: str, page_request: PageRequest
) -> Page[CompanyOutput]:
    return await fetch_page(
        session,
        select(Company).where(_build_prefix_condition(Company.name_lower, name_prefix)),
        page_request,
        sort_columns=[Company.name_lower],
        build_item=CompanyOutput.model_validate,
    )


async def save_company(session: AsyncSession, company: Company, details: CompanyInput) -> Company:
    """Store `details` in a new or existing `company`."""
    await lock_catalogue(session)
    company.name = details.name
    company.name_lower = fold_identity_text(details.name)
    if details.contacts is not None:
        company.contacts = [contact.model_dump() for contact in details.contacts]
    session.add(company)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError(f"The company {details.name} is already in the catalogue.") from error
    return company


async def list_medicines(
    session: AsyncSession, name_prefix: str, page_request: PageRequest
) -> Page[OperatorMedicineOutput]:
    return await fetch_page(
        session,
        select(Medicine)
        .options(joinedload(Medicine.company))
        .where(_build_prefix_condition(Medicine.name_lower, name_prefix)),
        page_request,
        sort_columns=[Medicine.name_lower, Medicine.company_id, Medicine.pack_lower],
        build_item=build_medicine_output,
    )


def build_medicine_output(medicine: Medicine) -> OperatorMedicineOutput:
    """Return the stated form, so that an edit based on this output keeps the release type."""
    output = OperatorMedicineOutput.model_validate(medicine)
    output.form = medicine.form_label or medicine.form
    return output


async def create_medicine(session: AsyncSession, details: MedicineInput, now: datetime) -> Medicine:
    await lock_catalogue(session)
    description = describe_medicine(
        name=details.name,
        pack=details.pack,
        composition=details.composition,
        form=details.form,
        strength=details.strength,
    )
    medicine = Medicine(
        **description._asdict(),
        company=await _get_input_company(session, details),
        mrp_paise=details.mrp_paise,
        mrp_updated_at=now,
        schedule=details.schedule,
        active=details.active,
        rank=MAX_RANK if details.rank is None else details.rank,
    )
    return await _save_medicine(session, medicine)


async def update_medicine(
    session: AsyncSession, medicine_id: UUID, details: MedicineInput, now: datetime
) -> Medicine:
    await lock_catalogue(session)
    medicine = await get_medicine(session, medicine_id)
    medicine.company = await _get_input_company(session, details)
    for column, value in _describe_edited_medicine(medicine, details)._asdict().items():
        setattr(medicine, column, value)
    if details.mrp_paise != medicine.mrp_paise:
        medicine.mrp_paise = details.mrp_paise
        medicine.mrp_updated_at = now
    if "schedule" in details.model_fields_set:
        medicine.schedule = details.schedule
    if "active" in details.model_fields_set:
        medicine.active = details.active
    if details.rank is not None:
        medicine.rank = details.rank
    return await _save_medicine(session, medicine)


def _describe_edited_medicine(medicine: Medicine, details: MedicineInput) -> MedicineDescription:
    composition = parse_composition(details.composition)
    is_composition_unchanged = composition.text.lower() == medicine.composition.lower()
    strength = details.strength if "strength" in details.model_fields_set else medicine.strength
    is_strength_stale = strength == medicine.strength and not is_composition_unchanged
    description = describe_medicine(
        name=details.name,
        pack=details.pack,
        composition=details.composition,
        form=details.form if "form" in details.model_fields_set else medicine.form_label,
        strength=None if is_strength_stale else strength,
    )
    # A price edit must not give substitutes to a composition that an import found truncated.
    is_unconfirmed = is_composition_unchanged and not details.confirm_composition
    if medicine.is_composition_incomplete and is_unconfirmed:
        return description._replace(composition_key=None)
    return description


async def _get_input_company(session: AsyncSession, details: MedicineInput) -> Company:
    company = await session.get(Company, details.company_id)
    if company is None:
        raise InvalidInputError(f"No company has the ID {details.company_id}.", field="companyId")
    return company


async def _save_medicine(session: AsyncSession, medicine: Medicine) -> Medicine:
    session.add(medicine)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError("Another medicine has the same name, company and pack.") from error
    await index_medicines(session, [medicine.id])
    return medicine


def _build_prefix_condition(
    column: SQLColumnExpression[str], name_prefix: str
) -> ColumnElement[bool]:
    """Unlike LIKE, a range uses the index in the generic plan of a prepared statement too."""
    prefix = fold_identity_text(name_prefix)
    return and_(column >= prefix, column < prefix + MAX_CODE_POINT)
