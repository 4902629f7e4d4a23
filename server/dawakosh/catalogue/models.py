from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dawakosh.core.database import Base, UuidPrimaryKey

MAX_NAME_LENGTH = 200
MAX_LABEL_LENGTH = 100
MAX_COMPOSITION_LENGTH = 1000
MAX_MRP_PAISE = 2_000_000_000
MAX_RANK = 1_000_000_000


class Schedule(StrEnum):
    """Schedules of the Drugs Rules, 1945, that restrict the sale of a medicine."""

    G = "G"
    H = "H"
    H1 = "H1"
    X = "X"


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    name_lower: Mapped[str] = mapped_column(Text(collation="C"), unique=True)
    # Objects with the keys `role` and `phone`, in display order.
    contacts: Mapped[list[dict[str, str]]] = mapped_column(JSONB, server_default="[]")


class Medicine(Base):
    __tablename__ = "medicines"
    __table_args__ = (
        UniqueConstraint("name_lower", "company_id", "pack_lower"),
        CheckConstraint("mrp_paise > 0", name="positive_mrp"),
        Index(
            "ix_medicines_substitutes",
            "composition_key",
            "mrp_paise",
            "id",
            postgresql_include=["form_key"],
            postgresql_where=text("active AND composition_key IS NOT NULL"),
        ),
        Index("ix_medicines_inactive_names", "name_lower", postgresql_where=text("NOT active")),
        Index(None, "rank", postgresql_where=text(f"rank < {MAX_RANK}")),
    )

    id: Mapped[UuidPrimaryKey]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    name: Mapped[str]
    name_lower: Mapped[str] = mapped_column(Text(collation="C"))
    pack: Mapped[str]
    pack_lower: Mapped[str] = mapped_column(Text(collation="C"))
    form: Mapped[str]
    # The form as the operator stated it ("Tablet SR"). Empty when `form` is derived.
    form_label: Mapped[str]
    # Form, route and release type: it separates "same form" substitutes from "other forms".
    form_key: Mapped[str]
    strength: Mapped[str]
    composition: Mapped[str]
    # Null when the composition may be incomplete: the medicine is then in no substitute group.
    composition_key: Mapped[str | None] = mapped_column(Text(collation="C"))
    salt_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    mrp_paise: Mapped[int]
    mrp_updated_at: Mapped[datetime]
    schedule: Mapped[Schedule | None]
    active: Mapped[bool]
    # Breaks search ties; the lower rank comes first.
    rank: Mapped[int]

    company: Mapped[Company] = relationship(lazy="raise", innerjoin=True)

    @property
    def is_composition_incomplete(self) -> bool:
        return self.composition_key is None
