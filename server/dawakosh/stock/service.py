"""A firm's own stock list."""

import re
from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BindParameter,
    Uuid,
    any_,
    delete,
    func,
    insert,
    literal,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dawakosh.catalogue.models import Medicine
from dawakosh.core.errors import InvalidInputError, UnauthorizedError
from dawakosh.core.pagination import PageRequest, fetch_page
from dawakosh.firms.models import Firm, Verification
from dawakosh.stock.models import StockList, StockListing
from dawakosh.stock.queries import build_updated_at
from dawakosh.stock.schemas import ListingOutput, StockListOutput

UNKNOWN_MEDICINE_MESSAGE = "Some of these medicines are not in the catalogue. Nothing was changed."
# Letters and numbers are separate terms, so that "dolo650" and "DOLO-650" find "Dolo 650".
SEARCH_TERM_PATTERN = re.compile(r"[^\W\d_]+|\d+(?:\.\d+)?")


async def list_listings(
    session: AsyncSession, firm_id: UUID, query: str, page_request: PageRequest
) -> StockListOutput:
    """List, by name, the listings whose name contains every term of `query`."""
    statement = (
        select(Medicine, build_updated_at(StockListing))
        .select_from(StockListing)
        .join(StockList)
        .join(Medicine)
        .where(StockListing.firm_id == firm_id)
        .options(joinedload(Medicine.company, innerjoin=True))
    )
    # A query without letters or digits is searched for as it is.
    for term in SEARCH_TERM_PATTERN.findall(query.lower()) or query.split():
        statement = statement.where(StockListing.medicine_name.contains(term, autoescape=True))
    page = await fetch_page(
        session,
        statement,
        page_request,
        sort_columns=[StockListing.medicine_name, StockListing.medicine_id],
        build_item=lambda medicine, time: ListingOutput(medicine=medicine, updated_at=time),
    )
    stock_list = await session.get(StockList, firm_id)
    return StockListOutput(
        **dict(page),
        total_count=stock_list.listing_count if stock_list else 0,
        updated_at=stock_list.updated_at if stock_list else None,
    )


async def change_listings(
    session: AsyncSession,
    firm_id: UUID,
    now: datetime,
    *,
    added_ids: Collection[UUID] = (),
    removed_ids: Collection[UUID] = (),
) -> None:
    """Add and remove medicines. Adding a medicine that is already listed marks it current."""
    stock_list = await _begin_list_update(session, firm_id, now)
    relisted_ids = await session.scalars(
        update(StockListing)
        .where(StockListing.firm_id == firm_id)
        .where(StockListing.medicine_id == any_(_bind_ids(added_ids)))
        .values(listed_at=now)
        .returning(StockListing.medicine_id)
        .execution_options(synchronize_session=False)
    )
    new_ids = set(added_ids).difference(relisted_ids)
    await _apply_changes(session, stock_list, new_ids, removed_ids, input_field="addMedicineIds")


async def replace_listings(
    session: AsyncSession, firm_id: UUID, medicine_ids: Collection[UUID], now: datetime
) -> None:
    """Write only the difference, because a weekly export mostly repeats the previous one."""
    stock_list = await _begin_list_update(session, firm_id, now)
    stock_list.confirmed_at = now
    listed_ids = await _get_listed_ids(session, firm_id)
    new_ids, removed_ids = set(medicine_ids) - listed_ids, listed_ids.difference(medicine_ids)
    await _apply_changes(session, stock_list, new_ids, removed_ids, input_field="medicineIds")


async def count_replaced_listings(
    session: AsyncSession, firm_id: UUID, medicine_ids: Collection[UUID]
) -> int:
    """Count the listings that replacing the list with `medicine_ids` would remove."""
    listed_ids = await _get_listed_ids(session, firm_id)
    return len(listed_ids.difference(medicine_ids))


async def confirm_listings(session: AsyncSession, firm_id: UUID, now: datetime) -> None:
    stock_list = await _begin_list_update(session, firm_id, now)
    stock_list.confirmed_at = now


async def _begin_list_update(session: AsyncSession, firm_id: UUID, now: datetime) -> StockList:
    """Lock the firm, against other list updates and changes of its city, type or verification."""
    result = await session.execute(
        select(func.get_stockist_city_id(Firm.type, Firm.city_id), Firm.verification)
        .where(Firm.id == firm_id)
        .with_for_update(key_share=True)
    )
    firm_row = result.one_or_none()
    if firm_row is None:  # The account was deleted during this request.
        raise UnauthorizedError
    stock_list = await session.get(StockList, firm_id, populate_existing=True)
    if stock_list is None:
        city_id, verification = firm_row
        stock_list = StockList(
            firm_id=firm_id,
            city_id=city_id,
            is_firm_verified=verification is Verification.VERIFIED,
            listing_count=0,
        )
        session.add(stock_list)
    stock_list.updated_at = now
    return stock_list


async def _get_listed_ids(session: AsyncSession, firm_id: UUID) -> set[UUID]:
    return set(await session.scalars(select(StockListing.medicine_id).filter_by(firm_id=firm_id)))


async def _apply_changes(
    session: AsyncSession,
    stock_list: StockList,
    new_ids: Collection[UUID],
    removed_ids: Collection[UUID],
    *,
    input_field: str,
) -> None:
    added_company_ids = await _insert_listings(session, stock_list, new_ids)
    if len(added_company_ids) < len(new_ids):
        raise InvalidInputError(UNKNOWN_MEDICINE_MESSAGE, field=input_field)
    removed_company_ids = await _delete_listings(session, stock_list, removed_ids)
    stock_list.listing_count += len(added_company_ids) - len(removed_company_ids)
    company_ids = _bind_ids({*added_company_ids, *removed_company_ids})
    await session.execute(select(func.refresh_stocked_companies(stock_list.firm_id, company_ids)))


async def _insert_listings(
    session: AsyncSession, stock_list: StockList, medicine_ids: Collection[UUID]
) -> Sequence[UUID]:
    """Return the company ID of each inserted listing. An unknown medicine ID inserts nothing."""
    if not medicine_ids:
        return []
    values = {
        StockListing.firm_id: literal(stock_list.firm_id),
        StockListing.city_id: literal(stock_list.city_id, Uuid),
        StockListing.listed_at: literal(stock_list.updated_at),
        StockListing.medicine_id: Medicine.id,
        StockListing.company_id: Medicine.company_id,
        StockListing.medicine_name: Medicine.name_lower,
    }
    medicines = select(*values.values()).where(Medicine.id == any_(_bind_ids(medicine_ids)))
    company_ids = await session.scalars(
        insert(StockListing)
        # The lock waits for a concurrent rename, so that the copied columns are not stale.
        .from_select(list(values), medicines.with_for_update(read=True, key_share=True))
        .returning(StockListing.company_id)
    )
    return company_ids.all()


async def _delete_listings(
    session: AsyncSession, stock_list: StockList, medicine_ids: Collection[UUID]
) -> Sequence[UUID]:
    """Return the company ID of each deleted listing."""
    if not medicine_ids:
        return []
    company_ids = await session.scalars(
        delete(StockListing)
        .where(StockListing.firm_id == stock_list.firm_id)
        .where(StockListing.medicine_id == any_(_bind_ids(medicine_ids)))
        .returning(StockListing.company_id)
        .execution_options(synchronize_session=False)
    )
    return company_ids.all()


def _bind_ids(ids: Collection[UUID]) -> BindParameter[Sequence[UUID]]:
    """Bind `ids` as one array; `IN` would take one statement parameter for each."""
    return literal(list(ids), ARRAY(Uuid))
