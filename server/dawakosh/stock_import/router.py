import asyncio

from fastapi import UploadFile

from dawakosh.auth.dependencies import create_member_router
from dawakosh.core.dependencies import Transaction
from dawakosh.core.error_responses import declare_errors
from dawakosh.core.request_guards import MULTIPART_OVERHEAD_BYTES
from dawakosh.firms.dependencies import CurrentFirm
from dawakosh.stock_import import mappings, service
from dawakosh.stock_import.report import FILE_LIMITS
from dawakosh.stock_import.schemas import ImportMappingsInput, ImportPreviewOutput

# A running preview holds a pooled connection, a thread and the parsed file.
MAX_CONCURRENT_PREVIEW_COUNT = 2

router = create_member_router("Stock")
preview_semaphore = asyncio.Semaphore(MAX_CONCURRENT_PREVIEW_COUNT)


@router.post(
    "/me/stock/import-preview",
    summary="Match a billing software's stock report against the catalogue",
    responses=declare_errors(403),
    max_body_size=FILE_LIMITS.max_bytes + MULTIPART_OVERHEAD_BYTES,
)
async def preview_stock_import(
    file: UploadFile, firm: CurrentFirm, session: Transaction
) -> ImportPreviewOutput:
    """Takes XLSX, XLS or CSV, up to 10 MB and 50,000 rows. Changes and stores nothing."""
    # Ending the transaction returns its connection to the pool while this request waits.
    await session.commit()
    async with preview_semaphore:
        return await service.preview_import(session, firm.id, await file.read())


@router.post(
    "/me/stock/import-mappings",
    summary="Remember my choices for later previews",
    status_code=204,
    responses=declare_errors(403),
    max_body_size=FILE_LIMITS.max_bytes,
)
async def save_import_mappings(
    body: ImportMappingsInput, firm: CurrentFirm, session: Transaction
) -> None:
    await mappings.save_mappings(session, firm.id, body.mappings)
