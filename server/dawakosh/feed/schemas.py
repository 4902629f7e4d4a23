from datetime import datetime
from uuid import UUID

from pydantic import Field

from dawakosh.core.schemas import InputModel, OutputModel
from dawakosh.feed.models import MAX_COMMENT_LENGTH, MAX_POST_LENGTH, PostTag
from dawakosh.firms.schemas import FirmSummaryOutput


class PostInput(InputModel):
    text: str = Field(min_length=1, max_length=MAX_POST_LENGTH)
    tag: PostTag | None = None


class CommentInput(InputModel):
    text: str = Field(min_length=1, max_length=MAX_COMMENT_LENGTH)


class ReportInput(InputModel):
    reason: str | None = Field(default=None, max_length=200)


class PostOutput(OutputModel):
    id: UUID
    author_firm: FirmSummaryOutput
    text: str
    tag: PostTag | None
    comment_count: int
    created_at: datetime


class CommentOutput(OutputModel):
    id: UUID
    post_id: UUID
    author_firm: FirmSummaryOutput
    text: str
    created_at: datetime


class ReportedPostOutput(PostOutput):
    report_count: int
    hidden: bool


class ReportOutput(OutputModel):
    id: UUID
    reporter_firm: FirmSummaryOutput
    reason: str | None
    post: ReportedPostOutput
    comment: CommentOutput | None = Field(description="Null when the post itself is reported")
    created_at: datetime
