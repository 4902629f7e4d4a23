from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dawakosh.core.database import Base, UuidPrimaryKey


class DeletionRequest(Base):
    """An open request from the web page. Completing or dismissing it removes the row."""

    __tablename__ = "deletion_requests"
    __table_args__ = (
        CheckConstraint("is_confirmed OR contact IS NOT NULL", name="contact"),
        Index(None, "created_at", "id"),
        Index(
            "uq_deletion_requests_confirmed_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("is_confirmed"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Whether the requester proved by OTP that the number is theirs.
    is_confirmed: Mapped[bool]
    contact: Mapped[str | None]
    created_at: Mapped[datetime]
