from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from dawakosh.core.database import Base, UuidPrimaryKey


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
            postgresql_where="type = 'feed' AND NOT read",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The author of the post or comment.
    actor_firm_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("firms.id", ondelete="CASCADE"), index=True
    )
    type: Mapped[NotificationType]
    # These two have no foreign key, because a notification outlives its post and comment.
    target_id: Mapped[UUID]
    comment_id: Mapped[UUID | None]
    title: Mapped[str]
    # Null for a post or comment, whose text is never copied: see excerpts.py.
    body: Mapped[str | None]
    read: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]


class FeedSubscriber(Base):
    """Lets a fan-out read only the members without an unread feed notice, not the whole city.

    Triggers on `firms` and `notifications` write every row: see migration 0007.
    """

    __tablename__ = "feed_subscribers"
    __table_args__ = (Index(None, "city_id", postgresql_where="NOT has_unread_notice"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    city_id: Mapped[UUID]
    has_unread_notice: Mapped[bool]


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    login_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("login_sessions.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[str]
    updated_at: Mapped[datetime]
