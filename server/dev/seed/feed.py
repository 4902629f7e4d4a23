"""The posts and comments of feed.csv, where a comment follows its post.

Rows are inserted directly, so they use none of a firm's allowance.
"""

import csv
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.feed.models import Comment, Post, PostTag
from dawakosh.feed.notices import notify_city, notify_post_author
from dawakosh.firms.models import Firm, Verification
from dawakosh.notifications.models import Notification, NotificationType
from dawakosh.notifications.service import notify_verification_result
from dev.seed.accounts import get_firms_by_name

FEED_PATH = Path(__file__).with_name("feed.csv")
MAX_UNREAD_AGE = timedelta(hours=1)


async def seed_feed(session: AsyncSession, now: datetime) -> None:
    firms_by_name = await get_firms_by_name(session)
    posts = await _create_posts_and_comments(session, firms_by_name, now)

    newest_requirement = next(post for post in posts if post.tag is PostTag.REQUIREMENT)
    await notify_city(session, newest_requirement.id)
    for firm in firms_by_name.values():
        if firm.verification is not Verification.PENDING:
            await notify_verification_result(session, firm, firm.updated_at)

    is_feed_notice = Notification.type == NotificationType.FEED
    is_old = Notification.created_at < now - MAX_UNREAD_AGE
    await session.execute(update(Notification).where(or_(is_feed_notice, is_old)).values(read=True))


async def _create_posts_and_comments(
    session: AsyncSession, firms_by_name: dict[str, Firm], now: datetime
) -> list[Post]:
    posts: list[Post] = []
    for row in _read_feed_rows():
        author = firms_by_name[row["firm"]]
        created_at = now - timedelta(minutes=int(row["age_minutes"]))
        columns = {"author_firm": author, "text": row["text"], "created_at": created_at}
        if row["kind"] == "post":
            tag = PostTag(row["tag"]) if row["tag"] else None
            posts.append(Post(city_id=author.city_id, tag=tag, **columns))
            session.add(posts[-1])
            await session.flush()
        else:
            comment = Comment(post_id=posts[-1].id, **columns)
            session.add(comment)
            await session.flush()
            await notify_post_author(session, posts[-1], comment)
    return posts


def _read_feed_rows() -> list[dict[str, str]]:
    with FEED_PATH.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))
