"""Keeps the search tables in step with the catalogue."""

import asyncio
import json
from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from operator import attrgetter
from typing import Any
from uuid import UUID

from sqlalchemy import Result, TextClause, text
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.search.entries import (
    EntryText,
    append_brand_variants,
    build_name_entries,
    build_salt_entries,
)
from dawakosh.search.keys import OCR_CONFUSED_CHARACTERS, OCR_FOLDED_CHARACTERS
from dawakosh.search.models import EntryKind

MEDICINE_BATCH_SIZE = 30_000
MIN_MEDICINE_COUNT_TO_ANALYSE = 1000

# Salt entries are shared, so two writers must not rebuild them at once. Readers never wait.
_LOCK_INDEX = text("SELECT pg_advisory_xact_lock(hashtext('search_entries'))")

_DELETE_MEDICINE_ENTRIES = text("""
    DELETE FROM search_entries
    WHERE medicine_id IN (SELECT json_array_elements_text(:medicine_ids)::uuid)
    RETURNING salt_group
""")

# A join keeps the order of the IDs, which after an import is the order of the rows on disk.
_SELECT_ACTIVE_NAMES = text("""
    SELECT id::text, name
    FROM json_array_elements_text(:medicine_ids) AS requested(medicine_id)
    JOIN medicines ON id = medicine_id::uuid AND active
""")

_DELETE_SALT_ENTRIES = text(f"""
    DELETE FROM search_entries
    WHERE salt_group IN (SELECT json_array_elements_text(:salt_groups)::bigint)
        AND kind IN ({EntryKind.SINGLE_SALT}, {EntryKind.COMBINED_SALT})
""")

_SELECT_BEST_GROUP_MEMBERS = text(f"""
    SELECT id::text, salt_names, strength
    FROM json_array_elements_text(:salt_groups) AS groups(salt_group)
    JOIN medicines ON id = (
        SELECT medicine_id FROM search_entries
        WHERE salt_group = groups.salt_group::bigint AND kind = {EntryKind.NAME}
        ORDER BY rank LIMIT 1
    )
""")

# Rows go in in key order, which keeps a prefix's rows together and makes the B-trees cheap to fill.
_INSERT_ENTRIES = text(f"""
    WITH parsed AS (
        SELECT json_array_elements_text(:medicine_id)::uuid AS medicine_id,
            json_array_elements_text(:kind)::smallint AS kind,
            json_array_elements_text(:spelling) COLLATE "C" AS spelling,
            json_array_elements_text(:brand) AS brand,
            json_array_elements_text(:text) AS text
    ), inserted AS (
        INSERT INTO search_entries (
            search_key, brand_key, salt_group,
            medicine_id, kind, spelling, text, form, strength, rank
        )
        SELECT translate(spelling, '{OCR_CONFUSED_CHARACTERS}', '{OCR_FOLDED_CHARACTERS}') AS key,
            translate(brand, '{OCR_CONFUSED_CHARACTERS}', '{OCR_FOLDED_CHARACTERS}'),
            hashtextextended(composition || '|' || form, 0),
            medicine_id, kind, spelling, text, form, strength, rank
        FROM parsed JOIN medicines ON id = medicine_id
        ORDER BY key
        RETURNING salt_group
    )
    SELECT DISTINCT salt_group FROM inserted
""")

_INSERT_NEW_BRANDS = text("""
    INSERT INTO search_brands (brand) SELECT json_array_elements_text(:brands)
    ON CONFLICT DO NOTHING
    RETURNING brand
""")

_UPSERT_VARIANTS = text("""
    INSERT INTO search_brand_variants AS stored (variant, brands)
    SELECT json_array_elements_text(:variants) COLLATE "C" AS variant,
        json_array_elements_text(:brands)
    ORDER BY variant
    ON CONFLICT (variant) DO UPDATE SET brands = stored.brands || excluded.brands
""")


async def index_medicines(session: AsyncSession, medicine_ids: Sequence[UUID]) -> None:
    """Re-index `medicine_ids` from their flushed rows, in the caller's transaction."""
    await session.execute(_LOCK_INDEX)
    salt_groups = await _replace_name_entries(session, medicine_ids)
    if len(medicine_ids) >= MIN_MEDICINE_COUNT_TO_ANALYSE:
        await session.execute(text("ANALYZE search_entries, search_brand_variants"))
    await _replace_salt_entries(session, salt_groups)


async def _replace_name_entries(session: AsyncSession, medicine_ids: Sequence[UUID]) -> set[int]:
    """Return the salt groups that `medicine_ids` left or joined."""
    hex_ids = list(dict.fromkeys(medicine_id.hex for medicine_id in medicine_ids))
    old_groups = await _execute_with_arrays(session, _DELETE_MEDICINE_ENTRIES, medicine_ids=hex_ids)
    names = await _execute_with_arrays(session, _SELECT_ACTIVE_NAMES, medicine_ids=hex_ids)
    return {*old_groups.scalars(), *await _add_entries(session, build_name_entries, names)}


async def _replace_salt_entries(session: AsyncSession, salt_groups: set[int]) -> None:
    """Give the salt entries of each of `salt_groups` to its best-ranked active medicine."""
    await _execute_with_arrays(session, _DELETE_SALT_ENTRIES, salt_groups=salt_groups)
    members = await _execute_with_arrays(
        session, _SELECT_BEST_GROUP_MEMBERS, salt_groups=salt_groups
    )
    await _add_entries(session, build_salt_entries, members)


async def _add_entries(
    session: AsyncSession, build_entries: Callable[..., list[EntryText]], rows: Result[Any]
) -> set[int]:
    """Store `build_entries(*row)` for each of `rows`, and return the entries' salt groups."""
    # A text without Latin letters or digits has an empty brand, which would begin every query.
    batches = (
        [entry for row in row_batch for entry in build_entries(*row) if entry.brand]
        for row_batch in rows.partitions(MEDICINE_BATCH_SIZE)
    )

    def build_next_batch() -> list[EntryText] | None:
        return next(batches, None)

    salt_groups: set[int] = set()
    brands_by_variant: defaultdict[str, str] = defaultdict(str)
    entries = await asyncio.to_thread(build_next_batch)
    while entries is not None:
        brands = sorted({entry.brand for entry in entries})
        new_brands = await _execute_with_arrays(session, _INSERT_NEW_BRANDS, brands=brands)
        columns = {field: map(attrgetter(field), entries) for field in EntryText._fields}
        # Python works while PostgreSQL stores this batch; each takes about as long.
        batch_groups, _, entries = await asyncio.gather(
            _execute_with_arrays(session, _INSERT_ENTRIES, **columns),
            asyncio.to_thread(append_brand_variants, brands_by_variant, new_brands.scalars()),
            asyncio.to_thread(build_next_batch),
        )
        salt_groups.update(batch_groups.scalars())
    await _execute_with_arrays(
        session, _UPSERT_VARIANTS, variants=brands_by_variant, brands=brands_by_variant.values()
    )
    return salt_groups


async def _execute_with_arrays(
    session: AsyncSession, statement: TextClause, **arrays: Iterable[object]
) -> Result[Any]:
    """Bind each of `arrays` as JSON, which Python encodes many times faster than an SQL array."""
    return await session.execute(
        statement, {name: json.dumps(list(values)) for name, values in arrays.items()}
    )
