from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.core.errors import ForbiddenError
from dawakosh.core.events import EventType, publish_event
from dawakosh.core.pagination import PageRequest, fetch_page
from dawakosh.core.rate_limits import RateLimit, consume_allowance
from dawakosh.core.schemas import Page
from dawakosh.feed.authoring import insert_once, load_firm_summary
from dawakosh.feed.errors import CommentNotFoundError
from dawakosh.feed.models import Comment
from dawakosh.feed.notices import notify_post_author
from dawakosh.feed.posts import get_post, get_visible_post
from dawakosh.feed.schemas import CommentInput, CommentOutput
from dawakosh.firms.models import Firm
from dawakosh.firms.service import build_block_condition

COMMENT_LIMIT = RateLimit(
    name="comments",
    max_count=60,
    window=timedelta(hours=1),
    message="You can write 60 comments an hour. Try again later.",
)


async def list_comments(
    session: AsyncSession, viewer: Firm, post_id: UUID, page_request: PageRequest
) -> Page[CommentOutput]:
    post = await get_visible_post(session, viewer, post_id)
    is_blocked = build_block_condition(viewer.owner_id, Comment.author_firm_id)
    return await fetch_page(
        session,
        select(Comment)
        .where(Comment.post_id == post.id, ~is_blocked)
        .options(load_firm_summary(Comment.author_firm)),
        page_request,
        sort_columns=[Comment.created_at, Comment.id],
        build_item=CommentOutput.model_validate,
    )


async def get_comment(session: AsyncSession, comment_id: UUID) -> Comment:
    comment = await session.get(Comment, comment_id)
    if comment is None:
        raise CommentNotFoundError
    return comment


async def create_comment(
    session: AsyncSession,
    author: Firm,
    post_id: UUID,
    draft: CommentInput,
    *,
    idempotency_key: str | None,
    now: datetime,
) -> Comment:
    """A retry returns the stored comment, uses no allowance and notifies nobody."""
    post = await get_post(session, post_id)
    content = {"post_id": post.id, "text": draft.text}
    comment, is_new = await insert_once(
        session, Comment, content, author=author, idempotency_key=idempotency_key, now=now
    )
    if is_new:
        await consume_allowance(session, COMMENT_LIMIT, author.id, now)
        await publish_event(
            session,
            EventType.COMMENT_CREATED,
            audience_id=post.city_id,
            post_id=post.id,
            comment_id=comment.id,
            author_firm_id=author.id,
        )
        await notify_post_author(session, post, comment)
    return comment


async def delete_own_comment(session: AsyncSession, author: Firm, comment_id: UUID) -> None:
    comment = await get_comment(session, comment_id)
    await get_post(session, comment.post_id)
    if comment.author_firm_id != author.id:
        raise ForbiddenError("You can delete only your own comments.")
    await delete_comment(session, comment)


async def delete_comment(session: AsyncSession, comment: Comment) -> None:
    # Deleting a post locks the post and then its comments. The opposite order would deadlock.
    await get_post(session, comment.post_id, include_hidden=True, for_update=True)
    await session.execute(delete(Comment).where(Comment.id == comment.id))
