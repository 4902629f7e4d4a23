"""Factories of feed rows. Each one commits, and uses no allowance."""

from dawakosh.feed.models import Comment, Post, Report
from tests.factories.accounts import create_member
from tests.support import START_TIME

POST_TEXT = "Pantavel 40 is back in stock."
COMMENT_TEXT = "Please keep 2 boxes for us."


async def create_post(session, author, **columns):
    defaults = {"author_firm_id": author.firm.id, "city_id": author.firm.city_id, "text": POST_TEXT}
    return await _insert_row(session, Post, defaults | columns)


async def create_comment(session, author, post, **columns):
    defaults = {"author_firm_id": author.firm.id, "post_id": post.id, "text": COMMENT_TEXT}
    return await _insert_row(session, Comment, defaults | columns)


async def create_report(session, reporter, post, **columns):
    defaults = {"reporter_firm_id": reporter.firm.id, "post_id": post.id}
    return await _insert_row(session, Report, defaults | columns)


async def hide_post(session, post):
    """Report `post` from three new firms, and return their accounts."""
    reporters = [await create_member(session) for _ in range(3)]
    for reporter in reporters:
        await create_report(session, reporter, post)
    return reporters


async def _insert_row(session, model, columns):
    row = model(**{"created_at": START_TIME} | columns)
    session.add(row)
    await session.commit()
    return row
