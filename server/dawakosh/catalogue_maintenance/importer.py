"""The catalogue import that the command, the endpoint and the development seed share."""

import asyncio
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.catalogue_maintenance import staging
from dawakosh.catalogue_maintenance.file_parser import CatalogueFileParser
from dawakosh.catalogue_maintenance.schemas import CatalogueImportOutput
from dawakosh.catalogue_maintenance.service import lock_catalogue
from dawakosh.search.index import index_medicines

# Copying one batch occupies the event loop for about 10 ms.
BATCH_SIZE = 2000


class ImportProgress(NamedTuple):
    step: str
    completed: int
    total: int | None
    """None while the length of the step is unknown."""


ProgressCallback = Callable[[ImportProgress], None]


async def import_catalogue_file(
    session: AsyncSession,
    content: bytes,
    now: datetime,
    *,
    dry_run: bool = False,
    report_progress: ProgressCallback = lambda progress: None,
) -> CatalogueImportOutput:
    """Upsert the valid rows of `content` by name, company and pack, in the caller's transaction."""
    parser = await asyncio.to_thread(CatalogueFileParser, content)
    await staging.create_staging_table(session)
    while rows := await asyncio.to_thread(parser.read_batch, BATCH_SIZE):
        await staging.stage_rows(session, rows)
        report_progress(ImportProgress("Reading", parser.row_count, parser.estimated_row_count))
    report_progress(ImportProgress("Reading", completed=1, total=1))

    with _report_step("Comparing", report_progress):
        await lock_catalogue(session)
        change_counts = await staging.stage_changes(session)
    if any(change_counts) and not dry_run:
        with _report_step("Saving", report_progress):
            medicine_ids = await staging.apply_changes(session, now)
        with _report_step("Indexing", report_progress):
            await index_medicines(session, medicine_ids)
    return _build_report(parser, change_counts)


@contextmanager
def _report_step(step: str, report_progress: ProgressCallback) -> Iterator[None]:
    report_progress(ImportProgress(step, completed=0, total=None))
    yield
    report_progress(ImportProgress(step, completed=1, total=1))


def _build_report(
    parser: CatalogueFileParser, change_counts: staging.ChangeCounts
) -> CatalogueImportOutput:
    warnings = []
    if parser.incomplete_composition_count:
        warnings.append(
            f"Rows whose composition may be incomplete: {parser.incomplete_composition_count:,}. "
            "These medicines get no substitutes from this file. Supply one 'composition' column "
            "with every salt and its strength, such as "
            "'Aceclofenac 100 mg + Paracetamol 325 mg'."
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
