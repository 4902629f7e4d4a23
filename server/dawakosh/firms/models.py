from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dawakosh.cities.models import City
from dawakosh.core.database import Base, UuidPrimaryKey


class FirmType(StrEnum):
    RETAILER = "retailer"
    WHOLESALER = "wholesaler"
    DISTRIBUTOR = "distributor"
    OTHER = "other"


class Verification(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class Firm(Base):
    __tablename__ = "firms"
    __table_args__ = (
        CheckConstraint("cardinality(licence_numbers) BETWEEN 1 AND 3", name="licence_count"),
        CheckConstraint(
            "(verification = 'rejected') = (reject_reason IS NOT NULL)", name="reject_reason"
        ),
        Index(None, "verification", "updated_at", "id"),
        Index(None, "updated_at", "id"),
        # Without fastupdate a GIN index has no pending list, which every look-up would scan.
        Index(
            "ix_firms_licence_keys",
            text("get_licence_keys(licence_numbers)"),
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
        Index(
            "ix_firms_name_words",
            text("to_tsvector('simple'::regconfig, name)"),
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
    )

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    name: Mapped[str]
    type: Mapped[FirmType]
    address: Mapped[str]
    area: Mapped[str | None]
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"), index=True)
    pin: Mapped[str]
    licence_numbers: Mapped[list[str]] = mapped_column(ARRAY(Text))
    gstin: Mapped[str | None]
    phone: Mapped[str]
    verification: Mapped[Verification]
    reject_reason: Mapped[str | None]
    # When the owner first gave the licensed-trade consent.
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    city: Mapped[City] = relationship(lazy="raise")

    @property
    def verified(self) -> bool:
        return self.verification is Verification.VERIFIED


class FirmBlock(Base):
    """`user_id` sees no posts, comments or notifications of `firm_id`."""

    __tablename__ = "firm_blocks"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    firm_id: Mapped[UUID] = mapped_column(
        ForeignKey("firms.id", ondelete="CASCADE"), primary_key=True, index=True
    )
