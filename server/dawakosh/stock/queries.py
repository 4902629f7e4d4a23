"""SQL expressions over the stock tables."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Exists, ScalarSelect, exists, false, func, select

from dawakosh.catalogue.models import Medicine
from dawakosh.stock.models import StockedCompany, StockList, StockListing

StockSource = type[StockListing] | type[StockedCompany]


def build_stockist_count(city_id: UUID | None) -> ScalarSelect[int]:
    """Count the stockists in `city_id` of the enclosing statement's `Medicine`; 0 for no city."""
    is_in_city = false() if city_id is None else StockListing.city_id == city_id
    return (
        select(func.count())
        .select_from(StockListing)
        .where(StockListing.medicine_id == Medicine.id, is_in_city)
        .scalar_subquery()
    )


def build_stocked_condition(medicine_id: ColumnElement[UUID], city_id: UUID) -> Exists:
    """Test whether `medicine_id` has a stockist in `city_id`."""
    return exists().where(StockListing.medicine_id == medicine_id, StockListing.city_id == city_id)


def build_updated_at(source: StockSource) -> ColumnElement[datetime]:
    """Return when a row was last listed or confirmed. The statement must join `StockList`."""
    return func.greatest(source.listed_at, StockList.confirmed_at, type_=DateTime(timezone=True))
