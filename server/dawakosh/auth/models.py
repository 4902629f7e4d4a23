from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, true
from sqlalchemy.orm import Mapped, mapped_column

from dawakosh.core.database import Base, UuidPrimaryKey


class Role(StrEnum):
    MEMBER = "member"
    OPERATOR = "operator"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    phone: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    notify_comments: Mapped[bool] = mapped_column(server_default=true())
    notify_feed: Mapped[bool] = mapped_column(server_default=true())
    created_at: Mapped[datetime]


class LoginSession(Base):
    """One sign-in on one device. Deleting the row ends both of its tokens."""

    __tablename__ = "login_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The generation of the newest refresh token that has been exchanged.
    used_generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class OtpChallenge(Base):
    """A number's outstanding code, and the wrong-code count, which outlives each code."""

    __tablename__ = "otp_challenges"

    phone: Mapped[str] = mapped_column(primary_key=True)
    code_salt: Mapped[bytes]
    code_hash: Mapped[bytes]
    sent_at: Mapped[datetime]
    wrong_code_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
