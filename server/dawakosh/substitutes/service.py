from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dawakosh.catalogue.models import Company, Medicine
from dawakosh.catalogue.packs import parse_pack_size
from dawakosh.catalogue.schemas import MedicineOutput
from dawakosh.core.pagination import PageRequest, fetch_page
from dawakosh.core.schemas import Page
from dawakosh.firms.models import Firm
from dawakosh.stock.queries import (
    build_stocked_condition,
    build_stockist_count,
    build_visible_list_condition,
)
from dawakosh.substitutes.schemas import (
    FormGroup,
    MedicineDetailOutput,
    SubstituteOutput,
    UnitPriceOutput,
)

# Filters on this alias read only ix_medicines_substitutes, never the rows that they reject.
candidate = Medicine.__table__.alias("candidate")


async def get_medicine_detail(
    session: AsyncSession, medicine: Medicine, user_id: UUID
) -> MedicineDetailOutput:
    same_form_count, other_form_count = await _count_substitutes(session, medicine)
    return MedicineDetailOutput(
        **dict(MedicineOutput.model_validate(medicine)),
        schedule=medicine.schedule,
        active=medicine.active,
        mrp_updated_at=medicine.mrp_updated_at,
        is_composition_incomplete=medicine.is_composition_incomplete,
        unit_price=_calculate_unit_price(medicine),
        substitutes=await list_substitutes(session, medicine, PageRequest(), user_id=user_id),
        substitute_count=same_form_count,
        other_form_count=other_form_count,
    )


async def list_substitutes(
    session: AsyncSession,
    medicine: Medicine,
    page_request: PageRequest,
    *,
    user_id: UUID,
    form_group: FormGroup = FormGroup.SAME,
    stocked_city_id: UUID | None = None,
) -> Page[SubstituteOutput]:
    if medicine.is_composition_incomplete:
        return Page(items=[], next_cursor=None)
    city_id = stocked_city_id or await session.scalar(
        select(Firm.city_id).where(Firm.owner_id == user_id)
    )
    has_same_form = candidate.c.form_key == medicine.form_key
    statement = (
        select(Medicine, build_stockist_count(city_id))
        .join(candidate, candidate.c.id == Medicine.id)
        .options(joinedload(Medicine.company).load_only(Company.name))
        .where(_build_substitute_condition(medicine))
        .where(has_same_form if form_group is FormGroup.SAME else ~has_same_form)
    )
    if stocked_city_id is not None:
        # Evaluated once: a city without stockists then needs no probe for each substitute.
        has_stockists = exists().where(build_visible_list_condition(stocked_city_id))
        is_stocked = build_stocked_condition(candidate.c.id, stocked_city_id)
        statement = statement.where(has_stockists, is_stocked)
    return await fetch_page(
        session,
        statement,
        page_request,
        sort_columns=[candidate.c.mrp_paise, candidate.c.id],
        build_item=_build_substitute,
    )


async def _count_substitutes(session: AsyncSession, medicine: Medicine) -> tuple[int, int]:
    """Return the counts of the same form and of other forms."""
    if medicine.is_composition_incomplete:
        return 0, 0
    statement = select(func.count(), func.count().filter(candidate.c.form_key == medicine.form_key))
    result = await session.execute(statement.where(_build_substitute_condition(medicine)))
    total_count, same_form_count = result.one()
    return same_form_count, total_count - same_form_count


def _build_substitute_condition(medicine: Medicine) -> ColumnElement[bool]:
    """`medicine` must have a key: SQLAlchemy would turn a comparison with None into IS NULL."""
    return and_(
        candidate.c.composition_key == medicine.composition_key,
        candidate.c.active,
        candidate.c.id != medicine.id,
    )


def _build_substitute(medicine: Medicine, stockist_count: int) -> SubstituteOutput:
    return SubstituteOutput(
        **dict(MedicineOutput.model_validate(medicine)),
        unit_price=_calculate_unit_price(medicine),
        stockist_count=stockist_count,
    )


def _calculate_unit_price(medicine: Medicine) -> UnitPriceOutput | None:
    pack_size = parse_pack_size(medicine.pack, medicine.form)
    if pack_size is None:
        return None
    paise = pack_size.calculate_unit_price(medicine.mrp_paise)
    return UnitPriceOutput(paise=paise, unit=pack_size.unit)
