"""Previews a stock report: reads it, and matches its rows in batches. It writes nothing."""

from asyncio import to_thread
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.stock_import.report import ReportItem, read_report_items
from dawakosh.stock_import.reviews import Match
from dawakosh.stock_import.schemas import ImportPreviewOutput, ImportRowOutput, RowStatus
from dawakosh.stock_import.stages import Matches, match_batch

# Bounds memory, and the time for which one query result occupies the event loop.
BATCH_SIZE = 1000

OUT_OF_STOCK = Match(RowStatus.OUT_OF_STOCK)


async def preview_import(
    session: AsyncSession, firm_id: UUID, content: bytes
) -> ImportPreviewOutput:
    items = await to_thread(read_report_items, content)
    # Sorting puts the rows of one brand into one batch, which loads its medicines once.
    descriptions = sorted({item.description for item in items if item.is_in_stock})
    matches: Matches = {}
    for start in range(0, len(descriptions), BATCH_SIZE):
        matches |= await match_batch(session, firm_id, descriptions[start : start + BATCH_SIZE])
    return await to_thread(_build_preview, items, matches)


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
