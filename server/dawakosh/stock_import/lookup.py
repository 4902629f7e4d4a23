"""Loads the candidates of many stock rows with one statement."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BindParameter,
    Select,
    TableValuedAlias,
    Text,
    any_,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.catalogue.models import Company, Medicine
from dawakosh.search.keys import fold_ocr_confusions
from dawakosh.search.models import EntryKind, SearchEntry
from dawakosh.stock_import.candidates import Candidate
from dawakosh.stock_import.models import ImportMapping

CandidatesByKey = dict[str, list[Candidate]]

# In the order of Candidate's fields. IDs are text because few candidates need them as UUIDs.
SELECT_CANDIDATES = (
    select(
        Medicine.id.cast(Text),
        Medicine.name,
        Medicine.form,
        Medicine.strength,
        Medicine.pack,
        Medicine.composition,
        Medicine.mrp_paise,
        Medicine.company_id.cast(Text),
        Company.name,
        Medicine.active,
    )
    .join_from(Medicine, Company)
    .order_by(Medicine.rank, Medicine.id)
)
SELECT_INDEXED_CANDIDATES = SELECT_CANDIDATES.join(
    SearchEntry, SearchEntry.medicine_id == Medicine.id
).where(SearchEntry.kind == EntryKind.NAME)


async def fetch_prefixed_candidates(
    session: AsyncSession, prefixes_and_brands: Collection[tuple[str, str]]
) -> CandidatesByKey:
    """Load, by prefix, the active medicines of its brand whose name has that prefix."""
    key_table = _build_key_table(
        key=[prefix for prefix, _ in prefixes_and_brands],
        brand_key=[fold_ocr_confusions(brand) for _, brand in prefixes_and_brands],
    )
    statement = SELECT_INDEXED_CANDIDATES.where(
        SearchEntry.brand_key == key_table.c.brand_key,
        func.starts_with(SearchEntry.spelling, key_table.c.key),
    )
    return await _group_candidates(session, _select_per_key(key_table, statement))


async def fetch_active_candidates(
    session: AsyncSession, brand_keys: Collection[str]
) -> CandidatesByKey:
    key_table = _build_key_table(key=brand_keys)
    statement = SELECT_INDEXED_CANDIDATES.where(SearchEntry.brand_key == key_table.c.key)
    return await _group_candidates(session, _select_per_key(key_table, statement))


async def fetch_inactive_candidates(
    session: AsyncSession, brands: Collection[str]
) -> CandidatesByKey:
    """The search index omits inactive medicines, so this reads a range of their names."""
    key_table = _build_key_table(key=brands)
    brand = key_table.c.key
    # In byte order a space, a digit and a hyphen all precede "a", so the range ends with the word.
    starts_with_brand = (Medicine.name_lower >= brand) & (Medicine.name_lower < brand.concat("a"))
    statement = SELECT_CANDIDATES.where(starts_with_brand, ~Medicine.active)
    return await _group_candidates(session, _select_per_key(key_table, statement))


async def fetch_named_candidates(session: AsyncSession, names: Collection[str]) -> CandidatesByKey:
    statement = SELECT_CANDIDATES.add_columns(Medicine.name_lower).where(
        Medicine.name_lower == any_(_bind_texts(names)), Medicine.active
    )
    return await _group_candidates(session, statement)


async def fetch_mapped_candidates(
    session: AsyncSession, firm_id: UUID, text_keys: Collection[str]
) -> CandidatesByKey:
    statement = (
        SELECT_CANDIDATES.add_columns(ImportMapping.text_key)
        .join(ImportMapping, ImportMapping.medicine_id == Medicine.id)
        .where(ImportMapping.firm_id == firm_id, Medicine.active)
        .where(ImportMapping.text_key == any_(_bind_texts(text_keys)))
    )
    return await _group_candidates(session, statement)


async def _group_candidates(
    session: AsyncSession, statement: Select[*tuple[Any, ...]]
) -> CandidatesByKey:
    """Group the rows of `statement` by its last column, each group in rank order."""
    candidates: CandidatesByKey = {}
    connection = await session.connection()
    for *columns, key in (await connection.execute(statement)).all():
        candidates.setdefault(key, []).append(Candidate(*columns))
    return candidates


def _select_per_key(
    key_table: TableValuedAlias, statement: Select[*tuple[Any, ...]]
) -> Select[*tuple[Any, ...]]:
    """A sorted lateral subquery runs once for each key; a plain join would scan the catalogue."""
    medicines = statement.lateral()
    return select(medicines, key_table.c.key).join_from(key_table, medicines, true())


def _build_key_table(**columns: Collection[str]) -> TableValuedAlias:
    arrays = map(_bind_texts, columns.values())
    return func.unnest(*arrays).table_valued(*columns).render_derived()


def _bind_texts(texts: Collection[str]) -> BindParameter[Sequence[str]]:
    return literal(list(texts), ARRAY(Text))
