from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from dawakosh.auth.dependencies import create_member_router
from dawakosh.cities.service import get_city
from dawakosh.core.dependencies import FilterQuery, Now, PageQuery, Transaction
from dawakosh.core.error_responses import declare_errors
from dawakosh.core.schemas import Page
from dawakosh.core.spreadsheets import MEGABYTE
from dawakosh.firms.dependencies import CurrentFirm
from dawakosh.firms.service import consume_lookup_allowance
from dawakosh.stock import service, stockists
from dawakosh.stock.schemas import (
    MedicineStockistsOutput,
    ReplacePreviewOutput,
    StockChangesInput,
    StockistOutput,
    StockListInput,
    StockListOutput,
)

# Two lists of MAX_MEDICINE_ID_COUNT IDs take about 4 MB.
MAX_BODY_BYTES = 5 * MEGABYTE

router = create_member_router("Stock")


async def get_stockist_city_id(
    viewer: CurrentFirm,
    session: Transaction,
    city_id: Annotated[UUID | None, Query(alias="city", description="Defaults to my city")] = None,
) -> UUID:
    return viewer.city_id if city_id is None else (await get_city(session, city_id)).id


StockistCityId = Annotated[UUID, Depends(get_stockist_city_id)]


@router.get("/me/stock", summary="List or search my stock", responses=declare_errors(403))
async def list_stock(
    page_request: PageQuery, firm: CurrentFirm, session: Transaction, query: FilterQuery = ""
) -> StockListOutput:
    return await service.list_listings(session, firm.id, query, page_request)


@router.put(
    "/me/stock",
    summary="Replace my stock list",
    status_code=204,
    responses=declare_errors(403),
    max_body_size=MAX_BODY_BYTES,
)
async def replace_stock(
    body: StockListInput, firm: CurrentFirm, session: Transaction, now: Now
) -> None:
    await service.replace_listings(session, firm.id, body.medicine_ids, now)


@router.patch(
    "/me/stock",
    summary="Add medicines to my stock list, or remove them",
    status_code=204,
    responses=declare_errors(403),
    max_body_size=MAX_BODY_BYTES,
)
async def change_stock(
    body: StockChangesInput, firm: CurrentFirm, session: Transaction, now: Now
) -> None:
    """Adding a listed medicine marks it current. Removing an unlisted one does nothing."""
    await service.change_listings(
        session, firm.id, now, added_ids=body.add_medicine_ids, removed_ids=body.remove_medicine_ids
    )


@router.post(
    "/me/stock/confirm",
    summary="Mark my whole stock list as current",
    status_code=204,
    responses=declare_errors(403),
)
async def confirm_stock(firm: CurrentFirm, session: Transaction, now: Now) -> None:
    await service.confirm_listings(session, firm.id, now)


@router.post(
    "/me/stock/replace-preview",
    summary="Count the listings that replacing my stock list would remove",
    responses=declare_errors(403),
    max_body_size=MAX_BODY_BYTES,
)
async def preview_stock_replacement(
    body: StockListInput, firm: CurrentFirm, session: Transaction
) -> ReplacePreviewOutput:
    removed_count = await service.count_replaced_listings(session, firm.id, body.medicine_ids)
    return ReplacePreviewOutput(removed_count=removed_count)


@router.get(
    "/medicines/{medicine_id}/stockists",
    summary="List a medicine's stockists in a city, most recently updated first",
    responses=declare_errors(403, 404, 429),
)
async def list_medicine_stockists(
    medicine_id: UUID,
    city_id: StockistCityId,
    page_request: PageQuery,
    viewer: CurrentFirm,
    session: Transaction,
    now: Now,
) -> MedicineStockistsOutput:
    await consume_lookup_allowance(session, viewer, now)
    return await stockists.list_medicine_stockists(session, medicine_id, city_id, page_request)


@router.get(
    "/companies/{company_id}/stockists",
    summary="List a company's stockists in a city, most recently updated first",
    responses=declare_errors(403, 404, 429),
)
async def list_company_stockists(
    company_id: UUID,
    city_id: StockistCityId,
    page_request: PageQuery,
    viewer: CurrentFirm,
    session: Transaction,
    now: Now,
) -> Page[StockistOutput]:
    await consume_lookup_allowance(session, viewer, now)
    return await stockists.list_company_stockists(session, company_id, city_id, page_request)
