from sqlalchemy import Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dawakosh.core.database import Base, UuidPrimaryKey


class City(Base):
    __tablename__ = "cities"
    __table_args__ = (
        Index("uq_cities_name_state", text("lower(name)"), text("lower(state)"), unique=True),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    state: Mapped[str]
    aliases: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
