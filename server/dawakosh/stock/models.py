"""Stock tables. They copy a few columns of firms and medicines, so that each list is one index
range; the triggers of migrations 0004 and 0008 keep the copies current.

`city_id` is the firm's city, or null unless the firm is a wholesaler or distributor.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dawakosh.core.database import Base
from dawakosh.firms.models import Firm


class StockList(Base):
    __tablename__ = "stock_lists"

    firm_id: Mapped[UUID] = mapped_column(
        ForeignKey("firms.id", ondelete="CASCADE"), primary_key=True
    )
    city_id: Mapped[UUID | None] = mapped_column(index=True)
    # Not copied to the listings, so that an operator's decision updates one row.
    is_firm_verified: Mapped[bool]
    listing_count: Mapped[int]
    # No listing is older than this, so confirming a list of any length updates one row.
    confirmed_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]

    firm: Mapped[Firm | None] = relationship(lazy="raise")


class StockListing(Base):
    __tablename__ = "stock_listings"
    __table_args__ = (
        Index(None, "medicine_id", "city_id", postgresql_include=["firm_id", "listed_at"]),
        Index(None, "firm_id", "medicine_name", "medicine_id", postgresql_include=["listed_at"]),
        Index(None, "firm_id", "company_id", "listed_at"),
    )

    firm_id: Mapped[UUID] = mapped_column(
        ForeignKey("stock_lists.firm_id", ondelete="CASCADE"), primary_key=True
    )
    medicine_id: Mapped[UUID] = mapped_column(ForeignKey("medicines.id"), primary_key=True)
    city_id: Mapped[UUID | None]
    company_id: Mapped[UUID]
    medicine_name: Mapped[str] = mapped_column(Text(collation="C"))
    listed_at: Mapped[datetime]


class StockedCompany(Base):
    """A firm's newest listing of one company, written by `refresh_stocked_companies` in SQL."""

    __tablename__ = "stocked_companies"
    __table_args__ = (
        Index(None, "company_id", "city_id", postgresql_include=["firm_id", "listed_at"]),
    )

    firm_id: Mapped[UUID] = mapped_column(
        ForeignKey("stock_lists.firm_id", ondelete="CASCADE"), primary_key=True
    )
    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    city_id: Mapped[UUID | None]
    listed_at: Mapped[datetime]
