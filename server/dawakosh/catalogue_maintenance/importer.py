"""The catalogue import that the command, the endpoint and the development seed share."""

import asyncio
from collections.abc import Callable
from datetime import datetime
from itertools import islice
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.catalogue_maintenance import staging
from dawakosh.catalogue_maintenance.file_parser import CatalogueFileParser
from dawakosh.catalogue_maintenance.schemas import CatalogueImportOutput
from dawakosh.catalogue_maintenance.service import lock_catalogue
from dawakosh.search.index import MIN_MEDICINE_COUNT_TO_ANALYSE, index_medicines

BATCH_SIZE = 20_000


class ImportProgress(NamedTuple):
    step: str
    completed: int
    total: int | None
    """None while the length of the step is unknown."""


async def import_catalogue_file(
    session: AsyncSession,
    content: bytes,
    now: datetime,
    *,
    dry_run: bool = False,
    report_progress: Callable[[ImportProgress], None] = lambda progress: None,
) -> CatalogueImportOutput:
    """Upsert the valid rows of `content` by name, company and pack, in the caller's transaction."""
    parser = await asyncio.to_thread(CatalogueFileParser, content)
    rows = await asyncio.to_thread(_read_batch, parser)
    await lock_catalogue(session)
    await staging.configure_bulk_transaction(session)
    last_rank = await staging.get_last_rank(session)
    created_count = updated_count = 0
    changed_ids: list[UUID] = []
    while rows:
        report_progress(ImportProgress("Importing", parser.row_count, parser.estimated_row_count))
        # A thread parses the next batch while PostgreSQL writes this one.
        next_rows = asyncio.create_task(asyncio.to_thread(_read_batch, parser))
        await staging.stage_rows(session, rows)
        batch_counts = await staging.stage_changes(session)
        created_count += batch_counts.created_count
        updated_count += batch_counts.updated_count
        if any(batch_counts) and not dry_run:
            changed_ids += await staging.apply_changes(session, last_rank, now)
        await staging.drop_staging_tables(session)
        rows = await next_rows
    report_progress(ImportProgress("Importing", completed=1, total=1))

    if changed_ids:
        report_progress(ImportProgress("Indexing", completed=0, total=None))
        if len(changed_ids) >= MIN_MEDICINE_COUNT_TO_ANALYSE:
            await staging.refresh_statistics(session)
        await index_medicines(session, changed_ids)
        report_progress(ImportProgress("Indexing", completed=1, total=1))
    return _build_report(parser, staging.ChangeCounts(created_count, updated_count))


def _read_batch(parser: CatalogueFileParser) -> str:
    return staging.encode_rows(islice(parser.valid_rows, BATCH_SIZE))


def _build_report(
    parser: CatalogueFileParser, change_counts: staging.ChangeCounts
) -> CatalogueImportOutput:
    warnings = []
    if parser.incomplete_composition_count:
        warnings.append(
            f"Rows whose composition may be incomplete: {parser.incomplete_composition_count:,}. "
            "These medicines get no substitutes from this file. Supply one 'composition' column "
            "with every salt and its strength, such as "
            "'Aceclofenac 100 mg + Paracetamol 325 mg'. Amphotericin B, doxorubicin and "
            "paclitaxel also need their formulation, such as 'Doxorubicin (Liposomal) 20 mg'."
        )
    return CatalogueImportOutput(
        created_count=change_counts.created_count,
        updated_count=change_counts.updated_count,
        unchanged_count=parser.row_count - parser.skipped_count - sum(change_counts),
        skipped_count=parser.skipped_count,
        incomplete_composition_count=parser.incomplete_composition_count,
        warnings=warnings,
        errors=parser.errors,
    )
