"""The notifications that a new comment or post causes."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, any_, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.auth.models import User
from dawakosh.cities.models import City
from dawakosh.core.events import EventType, publish_event
from dawakosh.feed.models import Comment, Post, PostTag
from dawakosh.firms.models import Firm
from dawakosh.firms.service import build_block_condition
from dawakosh.notifications.models import FeedSubscriber, Notification, NotificationType
from dawakosh.notifications.titles import build_comment_title, build_feed_title

SUBJECT_BY_TAG = {
    PostTag.STOCK: "New stock",
    PostTag.REQUIREMENT: "New requirement",
    PostTag.NEWS: "Trade news",
    None: "New post",
}


async def notify_post_author(session: AsyncSession, post: Post, comment: Comment) -> None:
    recipient_id = await _insert_notifications(
        session,
        (Firm.id == post.author_firm_id) & User.notify_comments,
        notification_type=NotificationType.COMMENT,
        title=build_comment_title(comment.author_firm.name),
        post_id=post.id,
        comment_id=comment.id,
        actor_firm_id=comment.author_firm_id,
        created_at=comment.created_at,
    )
    if recipient_id:
        await publish_event(session, EventType.NOTIFICATION_CREATED, audience_id=recipient_id)


async def notify_city(session: AsyncSession, post_id: UUID) -> None:
    """Give a feed notice to each member of the post's city who has no unread one."""
    result = await session.execute(
        select(Post, City.name)
        .join(Post.author_firm)
        .join(City, City.id == Post.city_id)
        .where(Post.id == post_id, ~Post.hidden)
        # Deletion of the author's account waits for this transaction, then removes its notices.
        .with_for_update(of=Firm, read=True, key_share=True)
    )
    row = result.one_or_none()
    if row is None:
        return

    post, city_name = row
    subscriber_ids = select(FeedSubscriber.user_id).where(
        FeedSubscriber.city_id == post.city_id, ~FeedSubscriber.has_unread_notice
    )
    recipient_id = await _insert_notifications(
        session,
        # With IN, PostgreSQL scans all users of the country for a post in a large city.
        (User.id == any_(func.array(subscriber_ids.scalar_subquery()))) & User.notify_feed,
        notification_type=NotificationType.FEED,
        title=build_feed_title(SUBJECT_BY_TAG[post.tag], city_name),
        post_id=post.id,
        actor_firm_id=post.author_firm_id,
        created_at=post.created_at,
    )
    if recipient_id:
        await publish_event(
            session, EventType.NOTIFICATION_CREATED, audience_id=post.city_id, city_id=post.city_id
        )


async def _insert_notifications(
    session: AsyncSession,
    is_recipient: ColumnElement[bool],
    *,
    notification_type: NotificationType,
    title: str,
    post_id: UUID,
    comment_id: UUID | None = None,
    actor_firm_id: UUID,
    created_at: datetime,
) -> UUID | None:
    """Notify the members who match `is_recipient`, except the actor and those who blocked it.

    Return the ID of one notified user, or None if nobody was notified.
    """
    constants = {
        Notification.type: notification_type,
        Notification.title: title,
        Notification.target_id: post_id,
        Notification.comment_id: comment_id,
        Notification.actor_firm_id: actor_firm_id,
        Notification.created_at: created_at,
    }
    rows = (
        select(func.gen_random_uuid(), User.id)
        .add_columns(*(literal(value, column.type) for column, value in constants.items()))
        .join_from(Firm, User)
        .where(
            is_recipient, Firm.id != actor_firm_id, ~build_block_condition(User.id, actor_firm_id)
        )
        # Concurrent statements meet on the unique index in the same order, so none deadlocks.
        .order_by(User.id)
        # Only account deletion conflicts with this lock, and that user would fail the foreign key.
        .with_for_update(of=User, read=True, key_share=True, skip_locked=True)
    )
    inserted_rows = (
        insert(Notification)
        .from_select([Notification.id, Notification.user_id, *constants], rows)
        .on_conflict_do_nothing()
        .returning(Notification.user_id)
        .cte()
    )
    user_id: UUID | None = await session.scalar(select(inserted_rows.c.user_id).limit(1))
    return user_id
