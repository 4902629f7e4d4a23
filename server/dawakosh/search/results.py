"""Loads the medicines of the best matches as plain rows, which cost less than ORM instances."""

from sqlalchemy import ARRAY, RowMapping, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from dawakosh.catalogue.models import Company, Medicine
from dawakosh.search.ranking import Match
from dawakosh.search.schemas import SearchResultOutput

_SELECT_MEDICINES = select(
    Medicine.id,
    Medicine.name,
    Medicine.form,
    Medicine.strength,
    Medicine.pack,
    Medicine.composition,
    Medicine.mrp_paise,
    Medicine.company_id,
    select(Company.name).where(Company.id == Medicine.company_id).label("company_name"),
).where(Medicine.id == any_(bindparam("ids", type_=ARRAY(Uuid))), Medicine.active)


async def load_results(
    connection: AsyncConnection, matches: list[Match]
) -> list[SearchResultOutput]:
    """Return the medicines of `matches` in order, except any deactivated since the look-up."""
    if not matches:
        return []
    medicine_ids = [match.entry.medicine_id for match in matches]
    result = await connection.execute(_SELECT_MEDICINES, {"ids": medicine_ids})
    row_by_id = {row["id"]: row for row in result.mappings().all()}
    return [
        _build_result(row, match.is_approximate)
        for match in matches
        if (row := row_by_id.get(match.entry.medicine_id))
    ]


def _build_result(row: RowMapping, is_approximate: bool) -> SearchResultOutput:
    company = {"id": row["company_id"], "name": row["company_name"]}
    return SearchResultOutput.model_validate(
        {**row, "company": company, "is_approximate": is_approximate}
    )
