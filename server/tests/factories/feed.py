"""Factories of feed rows, which commit and use no allowance, and the feed's common requests."""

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


async def send_post(client, author, *, idempotency_key=None, now=START_TIME, **body):
    return await client.post(
        f"/cities/{author.firm.city_id}/posts",
        json={"text": POST_TEXT} | body,
        headers=_build_draft_headers(author, idempotency_key, now),
    )


async def send_comment(client, author, post, *, idempotency_key=None, now=START_TIME, **body):
    return await client.post(
        f"/posts/{post.id}/comments",
        json={"text": COMMENT_TEXT} | body,
        headers=_build_draft_headers(author, idempotency_key, now),
    )


async def send_report(client, reporter, target, **body):
    path = f"/{target.__tablename__}/{target.id}/report"
    return await client.post(path, json=body, headers=reporter.headers)


async def send_verification(client, operator, account, reject_reason=None):
    body = {
        "verification": "rejected" if reject_reason else "verified",
        "rejectReason": reject_reason,
        "updatedAt": account.firm.updated_at.isoformat(),
    }
    path = f"/operator/firms/{account.firm.id}/verification"
    (await client.put(path, json=body, headers=operator.headers)).raise_for_status()


async def block_firm(client, account, blocked_account):
    path = f"/me/blocked-firms/{blocked_account.firm.id}"
    (await client.put(path, headers=account.headers)).raise_for_status()


async def fetch_feed(client, viewer, **params):
    path = f"/cities/{viewer.firm.city_id}/posts"
    response = await client.get(path, params=params, headers=viewer.headers)
    return response.raise_for_status().json()


async def fetch_notifications(client, account, **params):
    response = await client.get("/notifications", params=params, headers=account.headers)
    return response.raise_for_status().json()


def get_item_values(page, field_name):
    return [item[field_name] for item in page["items"]]


def _build_draft_headers(author, idempotency_key, now):
    key_header = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return author.build_headers(now) | key_header


async def _insert_row(session, model, columns):
    row = model(**{"created_at": START_TIME} | columns)
    session.add(row)
    await session.commit()
    return row
