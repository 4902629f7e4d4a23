"""Members' reports and the operator's queue. A trigger hides a post at its third open report."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dawakosh.core.errors import ForbiddenError
from dawakosh.core.pagination import PageRequest, fetch_page
from dawakosh.core.rate_limits import RateLimit, consume_allowance
from dawakosh.core.schemas import Page
from dawakosh.feed.errors import PostNotFoundError
from dawakosh.feed.models import Comment, Post, Report
from dawakosh.feed.posts import get_post
from dawakosh.feed.schemas import ReportOutput
from dawakosh.firms.models import Firm

REPORT_LIMIT = RateLimit(
    name="reports",
    max_count=20,
    window=timedelta(days=1),
    message="You can send 20 reports a day. Try again later.",
)


async def create_report(
    session: AsyncSession, reporter: Firm, target: Post | Comment, reason: str | None, now: datetime
) -> None:
    """A repeated report succeeds without effect, also after it has hidden the post."""
    post_id, comment_id = _get_target_ids(target)
    columns = {"post_id": post_id, "comment_id": comment_id, "reporter_firm_id": reporter.id}
    post = await get_post(session, post_id, include_hidden=True)
    if await session.scalar(select(Report.id).filter_by(**columns)):
        return
    if post.hidden or post.city_id != reporter.city_id:
        raise PostNotFoundError
    if target.author_firm_id == reporter.id:
        raise ForbiddenError("You cannot report what you wrote. Delete it instead.")

    report_id = await session.scalar(
        insert(Report)
        .values(**columns, reason=reason or None, created_at=now)
        .on_conflict_do_nothing()
        .returning(Report.id)
    )
    if report_id:
        await consume_allowance(session, REPORT_LIMIT, reporter.id, now)


async def list_open_reports(session: AsyncSession, page_request: PageRequest) -> Page[ReportOutput]:
    return await fetch_page(
        session,
        select(Report)
        .where(~Report.dismissed)
        .options(
            joinedload(Report.reporter_firm),
            joinedload(Report.post).joinedload(Post.author_firm),
            joinedload(Report.comment).joinedload(Comment.author_firm),
        ),
        page_request,
        sort_columns=[Report.created_at, Report.id],
        build_item=ReportOutput.model_validate,
    )


async def dismiss_reports(session: AsyncSession, target: Post | Comment) -> None:
    """Close the open reports of `target`. A hidden post becomes visible again."""
    post_id, comment_id = _get_target_ids(target)
    # The lock waits for reports in flight, and keeps the lock order of deleting the post.
    await get_post(session, post_id, include_hidden=True, for_update=True)
    await session.execute(
        update(Report)
        .filter_by(post_id=post_id, comment_id=comment_id, dismissed=False)
        .values(dismissed=True)
    )


def _get_target_ids(target: Post | Comment) -> tuple[UUID, UUID | None]:
    """Return the `post_id` and `comment_id` of a report of `target`."""
    return (target.post_id, target.id) if isinstance(target, Comment) else (target.id, None)
