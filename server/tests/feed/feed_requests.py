from tests.factories.feed import COMMENT_TEXT, POST_TEXT
from tests.support import START_TIME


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


async def fetch_feed(client, viewer, **params):
    path = f"/cities/{viewer.firm.city_id}/posts"
    response = await client.get(path, params=params, headers=viewer.headers)
    return response.raise_for_status().json()


async def fetch_notifications(client, account, **params):
    response = await client.get("/notifications", params=params, headers=account.headers)
    return response.raise_for_status().json()


def _build_draft_headers(author, idempotency_key, now):
    key_header = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return author.build_headers(now) | key_header
