"""The SQL for one batch of an import: copy it to a temporary table, compare, apply."""

import csv
import io
from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple, cast
from uuid import UUID, uuid4

from psycopg import AsyncConnection
from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.catalogue.descriptions import MedicineDescription
from dawakosh.catalogue.models import MAX_RANK, Medicine
from dawakosh.catalogue_maintenance.row_parser import CatalogueRow, OptionalValues, RowDetails

ID_PREFIX_LENGTH = 24

CREATE_STAGED_ROWS = """
CREATE TEMPORARY TABLE staged_rows (
    name text, name_lower text COLLATE "C", pack text, pack_lower text COLLATE "C",
    form text, form_label text, form_key text, strength text,
    composition text, composition_key text COLLATE "C", salt_names text,
    position integer, company text, company_lower text COLLATE "C", mrp_paise integer,
    truncated_key text COLLATE "C", stated_form text, stated_strength text, has_schedule boolean,
    schedule text, active boolean, rank integer
) ON COMMIT DROP
"""
STAGED_COLUMNS = ", ".join(
    MedicineDescription._fields + RowDetails._fields + OptionalValues._fields
)
COPY_STAGED_ROWS = f"""
COPY staged_rows ({STAGED_COLUMNS}) FROM STDIN
(FORMAT csv, FORCE_NOT_NULL (form, form_label, form_key, strength, composition, salt_names))
"""

# One row for each new (`id` is null) or changed medicine, with its values after the import.
# Whatever the file does not state keeps its stored value. So does a stored composition that the
# file only respells, or lists in part because it has too few salt columns.
CREATE_STAGED_CHANGES = """
CREATE TEMPORARY TABLE staged_changes ON COMMIT DROP AS
SELECT stored.id, staged.position, staged.name, staged.name_lower, staged.pack,
       staged.pack_lower, staged.company, staged.company_lower, companies.id AS company_id,
       merged.*
FROM staged_rows AS staged
LEFT JOIN companies ON companies.name_lower = staged.company_lower
LEFT JOIN LATERAL (
    SELECT * FROM medicines
    WHERE (name_lower, company_id, pack_lower)
        = (staged.name_lower, companies.id, staged.pack_lower)
    LIMIT 1 -- Forces one index probe for each row instead of one table scan for each batch.
) AS stored ON true
CROSS JOIN LATERAL (
    SELECT stored.composition_key = staged.composition_key
        OR string_to_array(stored.composition_key, '+')
           @> string_to_array(staged.truncated_key, '+') AS keeps_salts
) AS salt_rule
CROSS JOIN LATERAL (
    SELECT staged.form_label = '' AND (stored.form_label <> '' OR keeps_salts) AS keeps_form,
           staged.stated_strength IS NULL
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
        CASE WHEN keeps_salts THEN stored.salt_names
            ELSE string_to_array(staged.salt_names, chr(9)) END AS salt_names,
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
SELECT DISTINCT ON (company_lower) gen_random_uuid(), company, company_lower
FROM staged_changes
WHERE company_id IS NULL
ORDER BY company_lower, position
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

# Medicines without a rank follow the stored ones, in file order. A batch's IDs share a random
# prefix and ascend by composition, so indexes on the ID are written sequentially, and the rows and
# listings of a substitute group lie on few pages.
INSERT_MEDICINES = """
INSERT INTO medicines (
    id, company_id, name, name_lower, pack, pack_lower, form, form_label, form_key, strength,
    composition, composition_key, salt_names, mrp_paise, mrp_updated_at, schedule, active, rank
)
SELECT CAST(
           :id_prefix
           || lpad(to_hex(row_number() OVER (ORDER BY composition_key, mrp_paise)), 8, '0') AS uuid
       ),
       companies.id, change.name, change.name_lower, pack, pack_lower, form, form_label, form_key,
       strength, composition, composition_key, salt_names, mrp_paise, :now, schedule, active,
       coalesce(rank, least(:last_rank + position, :max_rank))
FROM staged_changes AS change
JOIN companies ON companies.name_lower = change.company_lower
WHERE change.id IS NULL
RETURNING id
"""


class ChangeCounts(NamedTuple):
    created_count: int
    updated_count: int


async def configure_bulk_transaction(session: AsyncSession) -> None:
    """Let PostgreSQL sort each batch in memory."""
    await session.execute(text("SET LOCAL work_mem = '64MB'"))


def encode_rows(rows: Iterable[CatalogueRow]) -> str:
    """Return the input of COPY_STAGED_ROWS.

    Encoding each row at once frees its objects; a retained batch makes garbage collection slow.
    """
    stream = io.StringIO()
    writer = csv.writer(stream)
    for (*description_values, salt_names), details, optional_values in rows:
        writer.writerow((*description_values, "\t".join(salt_names), *details, *optional_values))
    return stream.getvalue()


async def stage_rows(session: AsyncSession, encoded_rows: str) -> None:
    await session.execute(text(CREATE_STAGED_ROWS))
    # SQLAlchemy has no COPY, so this uses the session's psycopg connection.
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    async with connection.cursor() as cursor, cursor.copy(COPY_STAGED_ROWS) as copy:
        await copy.write(encoded_rows)


async def stage_changes(session: AsyncSession) -> ChangeCounts:
    """Compare the staged rows with the catalogue, without changing it."""
    await session.execute(text(CREATE_STAGED_CHANGES))
    return ChangeCounts(*(await session.execute(text(COUNT_CHANGES))).one())


async def apply_changes(session: AsyncSession, last_rank: int, now: datetime) -> list[UUID]:
    """Write the staged changes, and return the IDs of the created and updated medicines."""
    # Autovacuum does not analyse temporary tables.
    await session.execute(text("ANALYZE staged_changes (id)"))
    await session.execute(text(INSERT_COMPANIES))
    parameters = {
        "now": now,
        "last_rank": last_rank,
        "max_rank": MAX_RANK,
        "id_prefix": uuid4().hex[:ID_PREFIX_LENGTH],
    }
    return [
        *await session.scalars(text(UPDATE_MEDICINES), parameters),
        *await session.scalars(text(INSERT_MEDICINES), parameters),
    ]


async def drop_staging_tables(session: AsyncSession) -> None:
    await session.execute(text("DROP TABLE staged_rows, staged_changes"))


async def get_last_rank(session: AsyncSession) -> int:
    """Return the highest rank below MAX_RANK, which marks a medicine as always last."""
    statement = select(func.max(Medicine.rank)).where(Medicine.rank < MAX_RANK)
    return await session.scalar(statement) or 0


async def refresh_statistics(session: AsyncSession) -> None:
    """Without this, queries would be planned on the old statistics until autovacuum runs."""
    await session.execute(text("ANALYZE companies, medicines"))
