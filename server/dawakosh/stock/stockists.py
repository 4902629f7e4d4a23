"""The verified wholesalers and distributors of a city that list a medicine or a company."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from dawakosh.catalogue.models import Medicine
from dawakosh.catalogue.service import MEDICINE_NOT_FOUND_MESSAGE, get_company
from dawakosh.core.errors import NotFoundError
from dawakosh.core.pagination import PageRequest, fetch_page
from dawakosh.core.schemas import Page
from dawakosh.stock.models import StockedCompany, StockList, StockListing
from dawakosh.stock.queries import (
    StockSource,
    build_stockist_count,
    build_updated_at,
    build_visible_list_condition,
)
from dawakosh.stock.schemas import MedicineStockistsOutput, StockistFirmOutput, StockistOutput


async def list_medicine_stockists(
    session: AsyncSession, medicine_id: UUID, city_id: UUID, page_request: PageRequest
) -> MedicineStockistsOutput:
    total_count = await session.scalar(
        select(build_stockist_count(city_id)).where(Medicine.id == medicine_id)
    )
    if total_count is None:
        raise NotFoundError(MEDICINE_NOT_FOUND_MESSAGE)
    page = await _list_stockists(
        session, StockListing, StockListing.medicine_id == medicine_id, city_id, page_request
    )
    return MedicineStockistsOutput(**dict(page), total_count=total_count)


async def list_company_stockists(
    session: AsyncSession, company_id: UUID, city_id: UUID, page_request: PageRequest
) -> Page[StockistOutput]:
    await get_company(session, company_id)
    return await _list_stockists(
        session, StockedCompany, StockedCompany.company_id == company_id, city_id, page_request
    )


async def _list_stockists(
    session: AsyncSession,
    source: StockSource,
    condition: ColumnElement[bool],
    city_id: UUID,
    page_request: PageRequest,
) -> Page[StockistOutput]:
    updated_at = build_updated_at(source)
    page = await fetch_page(
        session,
        select(StockList, updated_at)
        .join(source)
        # Filtering both tables by city keeps either side of the join within one index range.
        .where(condition, source.city_id == city_id, build_visible_list_condition(city_id))
        # A join would load the firm of every stockist before the sort, not only of this page.
        .options(selectinload(StockList.firm)),
        page_request,
        sort_columns=[updated_at, StockList.firm_id],
        build_item=_build_stockist,
        descending=True,
    )
    return Page(items=[item for item in page.items if item], next_cursor=page.next_cursor)


def _build_stockist(stock_list: StockList, updated_at: datetime) -> StockistOutput | None:
    """Return None if the account was deleted between the page's statement and the firms'."""
    firm = stock_list.firm
    if firm is None:
        return None
    return StockistOutput(
        firm=StockistFirmOutput(
            id=firm.id,
            name=firm.name,
            type=firm.type,
            verified=firm.verified,
            area=firm.area or firm.pin,
            phone=firm.phone,
        ),
        updated_at=updated_at,
    )
