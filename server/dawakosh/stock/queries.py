"""SQL expressions over the stock tables."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Exists, ScalarSelect, exists, false, func, select

from dawakosh.catalogue.models import Medicine
from dawakosh.stock.models import StockedCompany, StockList, StockListing

StockSource = type[StockListing] | type[StockedCompany]


def build_stockist_count(city_id: UUID | None) -> ScalarSelect[int]:
    """Count the stockists in `city_id` of the enclosing statement's `Medicine`; 0 for no city."""
    is_visible = false() if city_id is None else _build_visible_listing_condition(city_id)
    return (
        select(func.count())
        .select_from(StockListing)
        .where(StockListing.medicine_id == Medicine.id, is_visible)
        .scalar_subquery()
    )


def build_stocked_condition(medicine_id: ColumnElement[UUID], city_id: UUID) -> Exists:
    """Test whether `medicine_id` has a stockist in `city_id`."""
    is_visible = _build_visible_listing_condition(city_id)
    return exists().where(StockListing.medicine_id == medicine_id, is_visible)


def build_visible_list_condition(city_id: UUID) -> ColumnElement[bool]:
    """Test whether the stockist lists of `city_id` show the firm of a `StockList`."""
    return (StockList.city_id == city_id) & StockList.is_firm_verified


def build_updated_at(source: StockSource) -> ColumnElement[datetime]:
    """Return when a row was last listed or confirmed. The statement must join `StockList`."""
    return func.greatest(source.listed_at, StockList.confirmed_at, type_=DateTime(timezone=True))


def _build_visible_listing_condition(city_id: UUID) -> ColumnElement[bool]:
    """PostgreSQL hashes a `NOT IN` subquery once; a join would read a list for each listing."""
    unverified_firm_ids = select(StockList.firm_id).where(
        StockList.city_id == city_id, ~StockList.is_firm_verified
    )
    return (StockListing.city_id == city_id) & StockListing.firm_id.not_in(unverified_firm_ids)
