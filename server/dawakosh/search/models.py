"""Tables derived from the catalogue. Only `search.index` writes them."""

from enum import IntEnum
from typing import Annotated, NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, Index, SmallInteger, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from dawakosh.core.database import Base

# Prefixes this short match thousands of names, so each length has an index in rank order.
SHORT_PREFIX_LENGTHS = (2, 3)

# Byte order makes a prefix a contiguous range of a B-tree, whatever the database's locale.
Key = Annotated[str, mapped_column(Text(collation="C"))]


class EntryKind(IntEnum):
    """What an entry's text describes. Look-ups with a row limit prefer the lower values."""

    NAME = 0
    SINGLE_SALT = 1
    INNER_WORD = 2
    COMBINED_SALT = 3


SALT_KINDS = (EntryKind.SINGLE_SALT, EntryKind.COMBINED_SALT)


class SearchEntry(Base):
    """One text under which an active medicine is found.

    Medicines with the same composition and form share a `salt_group`. Only the best-ranked member
    has salt entries, which stand for the whole group.
    """

    __tablename__ = "search_entries"
    __table_args__ = (
        Index(None, "search_key"),
        Index(None, "brand_key", "kind", "rank"),
        Index(None, "salt_group", "kind", "rank"),
        *(
            Index(
                f"ix_search_entries_prefix_{length}",
                text(f'"left"(spelling, {length})'),
                "kind",
                "rank",
            )
            for length in SHORT_PREFIX_LENGTHS
        ),
    )

    # No foreign key: medicines are never deleted, and its check would lock each imported row.
    medicine_id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    search_key: Mapped[Key] = mapped_column(primary_key=True)
    brand_key: Mapped[Key]
    spelling: Mapped[Key]
    """`search_key` before OCR confusions are folded."""
    text: Mapped[str]
    form: Mapped[str]
    strength: Mapped[str]
    rank: Mapped[int]
    salt_group: Mapped[int] = mapped_column(BigInteger)


class Entry(NamedTuple):
    """The columns of a `SearchEntry` that ranking reads, without the cost of an ORM instance."""

    medicine_id: UUID
    kind: int
    brand_key: str
    spelling: str
    text: str
    form: str
    strength: str
    rank: int
    salt_group: int

    @property
    def brand(self) -> str:
        return self.spelling[: len(self.brand_key)]


class SearchBrand(Base):
    """A brand whose variants are stored. It stays after a deactivation, and then finds nothing."""

    __tablename__ = "search_brands"

    brand: Mapped[Key] = mapped_column(primary_key=True)


class BrandVariant(Base):
    """A deletion variant and the space-separated brands that have it."""

    __tablename__ = "search_brand_variants"

    variant: Mapped[Key] = mapped_column(primary_key=True)
    brands: Mapped[str]
