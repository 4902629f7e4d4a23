"""Brand look-ups for many names at once, one statement each."""

from collections.abc import Collection
from uuid import UUID

from rapidfuzz import process
from rapidfuzz.distance import OSA
from sqlalchemy import ARRAY, Text, any_, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.catalogue.name_parser import ParsedName
from dawakosh.search.candidates import find_brands_sharing_variants
from dawakosh.search.keys import extract_brand, fold_ocr_confusions
from dawakosh.search.models import EntryKind, SearchEntry


def build_brand_key(name: ParsedName) -> str:
    return fold_ocr_confusions(extract_brand(name))


async def find_medicine_ids_by_brand(
    session: AsyncSession, brand_keys: Collection[str]
) -> dict[str, list[UUID]]:
    """Map each of `brand_keys` that has active medicines to their IDs, in rank order."""
    rows = await session.execute(
        select(SearchEntry.brand_key, SearchEntry.medicine_id)
        .where(
            SearchEntry.brand_key == any_(literal(list(brand_keys), ARRAY(Text))),
            SearchEntry.kind == EntryKind.NAME,
        )
        .order_by(SearchEntry.rank)
    )
    medicine_ids: dict[str, list[UUID]] = {}
    for brand_key, medicine_id in rows:
        medicine_ids.setdefault(brand_key, []).append(medicine_id)
    return medicine_ids


async def find_similar_brand_keys(
    session: AsyncSession, brand_keys: Collection[str]
) -> dict[str, list[str]]:
    """Map each of `brand_keys` to the known brand keys that are one edit away from it."""
    brands_by_key = await find_brands_sharing_variants(session, brand_keys)
    return {key: _select_one_edit_keys(key, brands) for key, brands in brands_by_key.items()}


def _select_one_edit_keys(brand_key: str, brands: set[str]) -> list[str]:
    keys = fold_ocr_confusions(" ".join(brands)).split()
    similar_keys = process.extract(brand_key, keys, scorer=OSA.distance, score_cutoff=1, limit=None)
    return sorted({key for key, _, _ in similar_keys} - {brand_key})
