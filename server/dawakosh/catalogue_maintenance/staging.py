"""The SQL of an import: copy rows to a temporary table, compare them, apply the differences."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple, cast
from uuid import UUID

from psycopg import AsyncConnection
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.catalogue.descriptions import MedicineDescription
from dawakosh.catalogue_maintenance.file_parser import CatalogueRow, RowDetails
from dawakosh.catalogue_maintenance.service import get_last_rank

CREATE_STAGED_ROWS = """
CREATE TEMPORARY TABLE staged_rows (
    name text, name_lower text COLLATE "C", pack text, pack_lower text COLLATE "C",
    form text, form_label text, form_key text, strength text,
    composition text, composition_key text COLLATE "C", salt_names text[],
    row_number integer, company text, company_lower text COLLATE "C", mrp_paise integer,
    truncated_key text COLLATE "C", has_strength boolean, has_schedule boolean,
    schedule text, active boolean, rank integer
) ON COMMIT DROP
"""
STAGED_COLUMNS = ", ".join(MedicineDescription._fields + RowDetails._fields)
COPY_STAGED_ROWS = f"COPY staged_rows ({STAGED_COLUMNS}) FROM STDIN"

# One row for each new (`id` is null) or changed medicine, with its values after the import.
# Whatever the file does not state keeps its stored value. So does a stored composition that the
# file only respells, or lists in part because it has too few salt columns.
CREATE_STAGED_CHANGES = """
CREATE TEMPORARY TABLE staged_changes ON COMMIT DROP AS
SELECT stored.id, staged.row_number, staged.name, staged.name_lower, staged.pack,
       staged.pack_lower, staged.company, staged.company_lower, merged.*
FROM staged_rows AS staged
LEFT JOIN companies ON companies.name_lower = staged.company_lower
LEFT JOIN medicines AS stored
    ON (stored.name_lower, stored.company_id, stored.pack_lower)
     = (staged.name_lower, companies.id, staged.pack_lower)
CROSS JOIN LATERAL (
    SELECT stored.composition_key = staged.composition_key
        OR string_to_array(stored.composition_key, '+')
           @> string_to_array(staged.truncated_key, '+') AS keeps_salts
) AS salt_rule
CROSS JOIN LATERAL (
    SELECT staged.form_label = '' AND (stored.form_label <> '' OR keeps_salts) AS keeps_form,
           NOT staged.has_strength
               AND (keeps_salts OR stored.composition = staged.composition) AS keeps_strength
) AS derivation_rules
CROSS JOIN LATERAL (
    SELECT
        CASE WHEN keeps_form THEN stored.form ELSE staged.form END AS form,
        CASE WHEN keeps_form THEN stored.form_label ELSE staged.form_label END AS form_label,
        CASE WHEN keeps_form THEN stored.form_key ELSE staged.form_key END AS form_key,
        CASE WHEN keeps_strength THEN stored.strength ELSE staged.strength END AS strength,
        CASE WHEN keeps_salts THEN stored.composition ELSE staged.composition END AS composition,
        CASE WHEN keeps_salts THEN stored.composition_key ELSE staged.composition_key END
            AS composition_key,
        CASE WHEN keeps_salts THEN stored.salt_names ELSE staged.salt_names END AS salt_names,
        CASE WHEN staged.has_schedule THEN staged.schedule ELSE stored.schedule END AS schedule,
        coalesce(staged.active, stored.active, true) AS active,
        coalesce(staged.rank, stored.rank) AS rank,
        staged.mrp_paise
) AS merged
WHERE (merged.form_label, merged.form_key, merged.strength, merged.composition,
       merged.composition_key, merged.schedule, merged.active, merged.rank, merged.mrp_paise)
    IS DISTINCT FROM
      (stored.form_label, stored.form_key, stored.strength, stored.composition,
       stored.composition_key, stored.schedule, stored.active, stored.rank, stored.mrp_paise)
"""
COUNT_CHANGES = "SELECT count(*) - count(id), count(id) FROM staged_changes"

INSERT_COMPANIES = """
INSERT INTO companies (id, name, name_lower)
SELECT gen_random_uuid(), company, company_lower
FROM staged_changes
WHERE row_number IN (SELECT min(row_number) FROM staged_changes GROUP BY company_lower)
ON CONFLICT (name_lower) DO NOTHING
"""

UPDATE_MEDICINES = """
UPDATE medicines AS stored
SET form = change.form, form_label = change.form_label, form_key = change.form_key,
    strength = change.strength, composition = change.composition,
    composition_key = change.composition_key, salt_names = change.salt_names,
    schedule = change.schedule, active = change.active, rank = change.rank,
    mrp_paise = change.mrp_paise,
    mrp_updated_at =
        CASE WHEN change.mrp_paise = stored.mrp_paise THEN stored.mrp_updated_at ELSE :now END
FROM staged_changes AS change
WHERE stored.id = change.id
RETURNING stored.id
"""

# Unranked medicines follow all ranked ones, in file order. The insertion order stores each
# substitute group on adjacent pages.
INSERT_MEDICINES = """
INSERT INTO medicines (
    id, company_id, name, name_lower, pack, pack_lower, form, form_label, form_key, strength,
    composition, composition_key, salt_names, mrp_paise, mrp_updated_at, schedule, active, rank
)
SELECT gen_random_uuid(), companies.id, change.name, change.name_lower, pack, pack_lower,
       form, form_label, form_key, strength, composition, composition_key, salt_names,
       mrp_paise, :now, schedule, active,
       coalesce(
           rank,
           (SELECT greatest(max(rank), :last_rank) FROM staged_changes)
               + row_number() OVER (ORDER BY change.row_number)
       )
FROM staged_changes AS change
JOIN companies ON companies.name_lower = change.company_lower
WHERE change.id IS NULL
ORDER BY composition_key, mrp_paise
RETURNING id
"""


class ChangeCounts(NamedTuple):
    created_count: int
    updated_count: int


async def create_staging_table(session: AsyncSession) -> None:
    await session.execute(text(CREATE_STAGED_ROWS))


async def stage_rows(session: AsyncSession, rows: Sequence[CatalogueRow]) -> None:
    # SQLAlchemy has no COPY, so this uses the session's psycopg connection.
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    async with connection.cursor() as cursor, cursor.copy(COPY_STAGED_ROWS) as copy:
        for row in rows:
            await copy.write_row((*row.description, *row.details))


async def stage_changes(session: AsyncSession) -> ChangeCounts:
    """Compare the staged rows with the catalogue, without changing it."""
    # Autovacuum does not analyse temporary tables.
    await session.execute(text("ANALYZE staged_rows (name_lower, company_lower, pack_lower)"))
    await session.execute(text(CREATE_STAGED_CHANGES))
    return ChangeCounts(*(await session.execute(text(COUNT_CHANGES))).one())


async def apply_changes(session: AsyncSession, now: datetime) -> list[UUID]:
    """Write the staged changes, and return the IDs of the created and updated medicines."""
    await session.execute(text("ANALYZE staged_changes (id, company_lower, row_number)"))
    await session.execute(text(INSERT_COMPANIES))
    await session.execute(text("ANALYZE companies"))
    parameters = {"now": now, "last_rank": await get_last_rank(session)}
    medicine_ids = [
        *await session.scalars(text(UPDATE_MEDICINES), parameters),
        *await session.scalars(text(INSERT_MEDICINES), parameters),
    ]
    # Without this, queries would be planned on the old statistics until autovacuum runs.
    await session.execute(text("ANALYZE medicines"))
    return medicine_ids
