"""Feed tables. Triggers check each author and maintain the counters: see migration 0005."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dawakosh.core.database import Base, UuidPrimaryKey
from dawakosh.firms.models import Firm

MAX_POST_LENGTH = 1000
MAX_COMMENT_LENGTH = 500


class PostTag(StrEnum):
    STOCK = "stock"
    REQUIREMENT = "requirement"
    NEWS = "news"


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        CheckConstraint(f"char_length(text) BETWEEN 1 AND {MAX_POST_LENGTH}", name="text_length"),
        UniqueConstraint("author_firm_id", "idempotency_key"),
        Index(None, "city_id", "created_at", "id"),
        Index(None, "city_id", "tag", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    author_firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id", ondelete="CASCADE"))
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"))
    text: Mapped[str]
    tag: Mapped[PostTag | None]
    comment_count: Mapped[int] = mapped_column(server_default="0")
    # Reports that the operator has not dismissed.
    report_count: Mapped[int] = mapped_column(server_default="0")
    hidden: Mapped[bool] = mapped_column(server_default=false())
    idempotency_key: Mapped[str | None]
    created_at: Mapped[datetime]

    author_firm: Mapped[Firm] = relationship(lazy="raise")


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (
        CheckConstraint(
            f"char_length(text) BETWEEN 1 AND {MAX_COMMENT_LENGTH}", name="text_length"
        ),
        UniqueConstraint("author_firm_id", "idempotency_key"),
        Index(None, "post_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    author_firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id", ondelete="CASCADE"))
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    text: Mapped[str]
    idempotency_key: Mapped[str | None]
    created_at: Mapped[datetime]

    author_firm: Mapped[Firm] = relationship(lazy="raise")


class Report(Base):
    """A firm's report of a post or, where `comment_id` is set, of a comment on that post."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint(
            "post_id", "comment_id", "reporter_firm_id", postgresql_nulls_not_distinct=True
        ),
        Index("ix_reports_open", "created_at", "id", postgresql_where="NOT dismissed"),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_firm_id: Mapped[UUID] = mapped_column(
        ForeignKey("firms.id", ondelete="CASCADE"), index=True
    )
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )
    reason: Mapped[str | None]
    # A dismissed report is kept, so that its firm cannot report the same text again.
    dismissed: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]

    reporter_firm: Mapped[Firm] = relationship(lazy="raise")
    post: Mapped[Post] = relationship(lazy="raise")
    comment: Mapped[Comment | None] = relationship(lazy="raise")
