from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from dawakosh.core.database import Base


class ImportMapping(Base):
    """The medicine that a firm chose for an item name of its billing software."""

    __tablename__ = "import_mappings"

    firm_id: Mapped[UUID] = mapped_column(
        ForeignKey("firms.id", ondelete="CASCADE"), primary_key=True
    )
    text_key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    medicine_id: Mapped[UUID] = mapped_column(ForeignKey("medicines.id"), index=True)
