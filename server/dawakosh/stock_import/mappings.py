"""The choices that a firm confirmed in a review, which later previews reuse."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.catalogue.descriptions import fold_identity_text
from dawakosh.core.errors import InvalidInputError
from dawakosh.stock.service import UNKNOWN_MEDICINE_MESSAGE
from dawakosh.stock_import.models import ImportMapping
from dawakosh.stock_import.schemas import ImportMappingInput

MAX_MAPPING_COUNT_PER_FIRM = 100_000


async def save_mappings(
    session: AsyncSession, firm_id: UUID, mappings: Sequence[ImportMappingInput]
) -> None:
    """Store `mappings`. The latest choice for a text replaces an earlier one."""
    medicine_ids = {fold_identity_text(mapping.text): mapping.medicine_id for mapping in mappings}
    text_key = func.unnest(literal(list(medicine_ids), ARRAY(Text))).label("text_key")
    medicine_id = func.unnest(literal(list(medicine_ids.values()), ARRAY(Uuid)))
    # One order for all requests, so that two concurrent ones cannot deadlock.
    rows = select(literal(firm_id), text_key, medicine_id).order_by(text_key)
    statement = insert(ImportMapping).from_select(["firm_id", "text_key", "medicine_id"], rows)
    try:
        await session.execute(
            statement.on_conflict_do_update(
                index_elements=["firm_id", "text_key"],
                set_={"medicine_id": statement.excluded.medicine_id},
            )
        )
    except IntegrityError as error:
        raise InvalidInputError(UNKNOWN_MEDICINE_MESSAGE, field="mappings") from error
    mapping_count = await session.scalars(
        select(func.count()).where(ImportMapping.firm_id == firm_id)
    )
    if mapping_count.one() > MAX_MAPPING_COUNT_PER_FIRM:
        raise InvalidInputError("We cannot remember more choices for your firm.", field="mappings")
