"""Spelling candidates for many brands in one statement."""

from collections.abc import Collection

from rapidfuzz import process
from rapidfuzz.distance import OSA
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.search.candidates import find_brands_sharing_variants
from dawakosh.search.keys import fold_ocr_confusions


async def find_similar_brand_keys(
    session: AsyncSession, brand_keys: Collection[str]
) -> dict[str, list[str]]:
    """Map each of `brand_keys` to the known brand keys that are one edit away from it."""
    brands_by_key = await find_brands_sharing_variants(await session.connection(), brand_keys)
    return {key: _select_one_edit_keys(key, brands) for key, brands in brands_by_key.items()}


def _select_one_edit_keys(brand_key: str, brands: set[str]) -> list[str]:
    keys = fold_ocr_confusions(" ".join(brands)).split()
    similar_keys = process.extract(brand_key, keys, scorer=OSA.distance, score_cutoff=1, limit=None)
    return sorted({key for key, _, _ in similar_keys} - {brand_key})
