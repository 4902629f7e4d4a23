from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.core.errors import ForbiddenError
from dawakosh.core.events import EventType, publish_event
from dawakosh.core.pagination import PageRequest, fetch_page
from dawakosh.core.rate_limits import RateLimit, consume_allowance
from dawakosh.core.schemas import Page
from dawakosh.feed.authoring import insert_once, load_firm_summary
from dawakosh.feed.errors import OtherCityError, PostNotFoundError
from dawakosh.feed.models import Post, PostTag
from dawakosh.feed.schemas import PostInput, PostOutput
from dawakosh.firms.models import Firm
from dawakosh.firms.service import build_block_condition

POST_LIMIT = RateLimit(
    name="posts",
    max_count=10,
    window=timedelta(days=1),
    message="You can publish 10 posts a day. Try again later.",
)


async def list_posts(
    session: AsyncSession,
    viewer: Firm,
    city_id: UUID,
    tag: PostTag | None,
    page_request: PageRequest,
) -> Page[PostOutput]:
    if city_id != viewer.city_id:
        raise OtherCityError
    statement = _select_visible_posts(viewer)
    if tag:
        statement = statement.where(Post.tag == tag)
    return await fetch_page(
        session,
        statement,
        page_request,
        sort_columns=[Post.created_at, Post.id],
        build_item=PostOutput.model_validate,
        descending=True,
    )


async def get_visible_post(session: AsyncSession, viewer: Firm, post_id: UUID) -> Post:
    """Return a post of `viewer`'s feed, with its author loaded."""
    post = await session.scalar(_select_visible_posts(viewer).where(Post.id == post_id))
    if post is None:
        raise PostNotFoundError
    return post


async def get_post(
    session: AsyncSession, post_id: UUID, *, include_hidden: bool = False, for_update: bool = False
) -> Post:
    """Return a post of any city."""
    post = await session.get(Post, post_id, with_for_update=for_update)
    if post is None or (post.hidden and not include_hidden):
        raise PostNotFoundError
    return post


async def create_post(
    session: AsyncSession,
    author: Firm,
    city_id: UUID,
    draft: PostInput,
    *,
    idempotency_key: str | None,
    now: datetime,
) -> tuple[Post, bool]:
    """Return the post, and whether it is new. A retry uses no allowance and sends no event."""
    content = {"city_id": city_id, "text": draft.text, "tag": draft.tag}
    post, is_new = await insert_once(
        session, Post, content, author=author, idempotency_key=idempotency_key, now=now
    )
    if is_new:
        await consume_allowance(session, POST_LIMIT, author.id, now)
        await publish_event(
            session,
            EventType.POST_CREATED,
            audience_id=city_id,
            post_id=post.id,
            author_firm_id=author.id,
        )
    return post, is_new


async def delete_own_post(session: AsyncSession, author: Firm, post_id: UUID) -> None:
    post = await get_post(session, post_id)
    if post.author_firm_id != author.id:
        raise ForbiddenError("You can delete only your own posts.")
    await delete_post(session, post)


async def delete_post(session: AsyncSession, post: Post) -> None:
    await session.execute(delete(Post).where(Post.id == post.id))


def _select_visible_posts(viewer: Firm) -> Select[Post]:
    return (
        select(Post)
        .where(
            Post.city_id == viewer.city_id,
            ~Post.hidden,
            ~build_block_condition(viewer.owner_id, Post.author_firm_id),
        )
        .options(load_firm_summary(Post.author_firm))
    )
