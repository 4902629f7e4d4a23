from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from dawakosh.core.database import Base, UuidPrimaryKey

# SQL text, because a prepared statement with a bound type cannot use the partial index.
IS_UNREAD_FEED_NOTICE = text("notifications.type = 'feed' AND NOT notifications.read")


class NotificationType(StrEnum):
    COMMENT = "comment"
    VERIFICATION = "verification"
    FEED = "feed"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", "actor_firm_id", postgresql_where="NOT read"),
        Index(
            "uq_notifications_unread_feed_notice",
            "user_id",
            unique=True,
            postgresql_where=IS_UNREAD_FEED_NOTICE,
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The author of the post or comment.
    actor_firm_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("firms.id", ondelete="CASCADE"), index=True
    )
    type: Mapped[NotificationType]
    # These two are no foreign keys, because a notification outlives its post and comment.
    target_id: Mapped[UUID]
    comment_id: Mapped[UUID | None]
    title: Mapped[str]
    # Null for a post or comment, whose text is never copied: see excerpts.py.
    body: Mapped[str | None]
    read: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    login_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("login_sessions.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[str]
    updated_at: Mapped[datetime]
