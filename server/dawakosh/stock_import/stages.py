"""Matches stock rows in stages. Each loads more medicines for each row that remains."""

from asyncio import to_thread
from collections.abc import Callable, Iterable, Mapping, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.catalogue.descriptions import fold_identity_text
from dawakosh.search.candidates import find_brands_sharing_variants
from dawakosh.search.keys import fold_ocr_confusions
from dawakosh.stock_import import lookup
from dawakosh.stock_import.candidates import Candidate
from dawakosh.stock_import.lookup import CandidatesByKey
from dawakosh.stock_import.matching import match_repeated_name, match_row
from dawakosh.stock_import.name_rules import MIN_DISTINCTIVE_BRAND_LENGTH
from dawakosh.stock_import.report import ItemDescription
from dawakosh.stock_import.reviews import (
    MIN_MISSPELLED_WORD_LENGTH,
    NOT_FOUND,
    Match,
    drop_leading_code,
    filter_misspellings,
    suggest_spellings,
)
from dawakosh.stock_import.schemas import RowStatus
from dawakosh.stock_import.terms import NameTerms, extract_row_terms

# Variants that exports join to the brand, as in "ZERODOLSP".
JOINED_VARIANT_LENGTHS = (2, 3)

Rows = Mapping[ItemDescription, NameTerms]
Matches = dict[ItemDescription, Match]


async def match_batch(
    session: AsyncSession, firm_id: UUID, descriptions: Sequence[ItemDescription]
) -> Matches:
    matches = await _match_known_texts(session, firm_id, descriptions)
    rows = await to_thread(_extract_rows, set(descriptions).difference(matches))
    inactive = await lookup.fetch_inactive_candidates(session, {row.brand for row in rows.values()})
    matches |= await _match_repeated_names(session, rows, inactive)
    remaining_rows = {key: row for key, row in rows.items() if key not in matches}
    matches |= await _match_brands(session, remaining_rows, inactive)
    unknown_rows = {key: row for key, row in rows.items() if matches[key] is NOT_FOUND}
    return matches | await _match_similar_brands(session, unknown_rows)


async def _match_known_texts(
    session: AsyncSession, firm_id: UUID, descriptions: Sequence[ItemDescription]
) -> Matches:
    """Match the rows that the firm mapped earlier, or that are one medicine's name verbatim."""
    text_keys = {description: fold_identity_text(description.text) for description in descriptions}
    candidates = await lookup.fetch_named_candidates(session, text_keys.values())
    candidates |= await lookup.fetch_mapped_candidates(session, firm_id, text_keys.values())
    return {
        description: Match(RowStatus.MATCHED, medicine=candidates[text_key][0].output)
        for description, text_key in text_keys.items()
        if len(candidates.get(text_key, [])) == 1
    }


async def _match_repeated_names(
    session: AsyncSession, rows: Rows, inactive: CandidatesByKey
) -> Matches:
    """Compare each row only with the medicines whose names begin like it."""
    active = await lookup.fetch_prefixed_candidates(
        session, {(row.prefix, row.brand) for row in rows.values()}
    )
    prefixed_rows = {key: row for key, row in rows.items() if row.prefix in active}
    candidates = {
        key: active[row.prefix] + inactive.get(row.brand, []) for key, row in prefixed_rows.items()
    }
    return await to_thread(_apply_matcher, match_repeated_name, prefixed_rows, candidates)


async def _match_brands(session: AsyncSession, rows: Rows, inactive: CandidatesByKey) -> Matches:
    brand_keys = {description: _build_brand_keys(row) for description, row in rows.items()}
    candidates = await _fetch_candidates(session, brand_keys)
    for description, row in rows.items():
        candidates[description] += inactive.get(row.brand, [])
    return await to_thread(_apply_matcher, match_row, rows, candidates)


async def _match_similar_brands(session: AsyncSession, rows: Rows) -> Matches:
    brands = {row.brand for row in rows.values() if len(row.brand) >= MIN_MISSPELLED_WORD_LENGTH}
    similar_brands = await find_brands_sharing_variants(await session.connection(), brands)
    brand_keys = await to_thread(_build_corrected_brand_keys, rows, similar_brands)
    candidates = await _fetch_candidates(session, brand_keys)
    return await to_thread(_apply_matcher, suggest_spellings, rows, candidates)


async def _fetch_candidates(
    session: AsyncSession, brand_keys: Mapping[ItemDescription, set[str]]
) -> dict[ItemDescription, list[Candidate]]:
    all_keys = {key for keys in brand_keys.values() for key in keys}
    candidates = await lookup.fetch_active_candidates(session, all_keys)
    return {
        description: [candidate for key in sorted(keys) for candidate in candidates.get(key, [])]
        for description, keys in brand_keys.items()
    }


def _build_brand_keys(row: NameTerms) -> set[str]:
    """Return the key of the row's brand, and of the same letters with other spacing."""
    brands = {row.brand, "".join(row.words[:2])}
    if len(row.brand) >= MIN_DISTINCTIVE_BRAND_LENGTH:
        brands.update(row.brand[:-length] for length in JOINED_VARIANT_LENGTHS)
    return set(map(fold_ocr_confusions, brands))


def _build_corrected_brand_keys(
    rows: Rows, similar_brands: Mapping[str, set[str]]
) -> dict[ItemDescription, set[str]]:
    brand_keys = {}
    for description, row in rows.items():
        brands = filter_misspellings(row.brand, similar_brands.get(row.brand, ()))
        brands += drop_leading_code(row.words)[:1]
        brand_keys[description] = set(map(fold_ocr_confusions, brands))
    return brand_keys


def _extract_rows(descriptions: Iterable[ItemDescription]) -> Rows:
    return {description: extract_row_terms(description) for description in descriptions}


def _apply_matcher(
    matcher: Callable[[NameTerms, Sequence[Candidate]], Match | None],
    rows: Rows,
    candidates: Mapping[ItemDescription, Sequence[Candidate]],
) -> Matches:
    return {
        description: match
        for description, row in rows.items()
        if (match := matcher(row, candidates[description])) is not None
    }
