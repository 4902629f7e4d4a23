"""Previews a stock report: reads it, and matches its rows in batches. It writes nothing."""

from asyncio import to_thread
from collections.abc import Callable, Iterable, Mapping, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.catalogue.descriptions import fold_identity_text
from dawakosh.search.candidates import find_brands_sharing_variants
from dawakosh.search.keys import fold_ocr_confusions
from dawakosh.stock_import import lookup
from dawakosh.stock_import.candidates import Candidate
from dawakosh.stock_import.matching import match_row
from dawakosh.stock_import.name_rules import MIN_DISTINCTIVE_BRAND_LENGTH
from dawakosh.stock_import.report import ItemDescription, ReportItem, read_report_items
from dawakosh.stock_import.reviews import (
    MIN_MISSPELLED_WORD_LENGTH,
    NOT_FOUND,
    Match,
    drop_leading_code,
    is_misspelling,
    suggest_spellings,
)
from dawakosh.stock_import.schemas import ImportPreviewOutput, ImportRowOutput, RowStatus
from dawakosh.stock_import.terms import NameTerms, extract_row_terms

# Bounds memory, and the time for which one query result occupies the event loop.
BATCH_SIZE = 1000
# Variants that exports join to the brand, as in "ZERODOLSP".
JOINED_VARIANT_LENGTHS = (2, 3)

OUT_OF_STOCK = Match(RowStatus.OUT_OF_STOCK)

Rows = Mapping[ItemDescription, NameTerms]
Matches = dict[ItemDescription, Match]


async def preview_import(
    session: AsyncSession, firm_id: UUID, content: bytes
) -> ImportPreviewOutput:
    items = await to_thread(read_report_items, content)
    # Sorting puts the rows of one brand into one batch, which loads its medicines once.
    descriptions = sorted({item.description for item in items if item.is_in_stock})
    matches: Matches = {}
    for start in range(0, len(descriptions), BATCH_SIZE):
        matches |= await _match_batch(session, firm_id, descriptions[start : start + BATCH_SIZE])
    return await to_thread(_build_preview, items, matches)


async def _match_batch(
    session: AsyncSession, firm_id: UUID, descriptions: Sequence[ItemDescription]
) -> Matches:
    matches = await _match_known_texts(session, firm_id, descriptions)
    rows = await to_thread(_extract_rows, set(descriptions).difference(matches))
    matches |= await _match_brands(session, rows)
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


async def _match_brands(session: AsyncSession, rows: Rows) -> Matches:
    brand_keys = {description: _build_brand_keys(row) for description, row in rows.items()}
    candidates = await _fetch_candidates(session, brand_keys)
    inactive = await lookup.fetch_inactive_candidates(session, {row.brand for row in rows.values()})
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
        similar = similar_brands.get(row.brand, set())
        brands = [brand for brand in similar if is_misspelling(row.brand, brand)]
        brands += drop_leading_code(row.words)[:1]
        brand_keys[description] = set(map(fold_ocr_confusions, brands))
    return brand_keys


def _extract_rows(descriptions: Iterable[ItemDescription]) -> Rows:
    return {description: extract_row_terms(description) for description in descriptions}


def _apply_matcher(
    matcher: Callable[[NameTerms, Sequence[Candidate]], Match],
    rows: Rows,
    candidates: Mapping[ItemDescription, Sequence[Candidate]],
) -> Matches:
    return {description: matcher(row, candidates[description]) for description, row in rows.items()}


def _build_preview(items: Sequence[ReportItem], matches: Matches) -> ImportPreviewOutput:
    return ImportPreviewOutput(
        rows=[
            ImportRowOutput(
                row_number=item.row_number,
                text=item.description.text,
                **(matches[item.description] if item.is_in_stock else OUT_OF_STOCK)._asdict(),
            )
            for item in items
        ]
    )
