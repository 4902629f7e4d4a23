import asyncio

from tests.factories.feed import create_post
from tests.feed.feed_requests import fetch_feed, fetch_notifications, send_comment, send_post
from tests.support import get_item_values

DRAFT_KEY = "V1StGXR8_Z5jdHi6B-myT"


async def test_retry_returns_the_stored_post(client, author):
    first_response = await send_post(client, author, idempotency_key=DRAFT_KEY)

    response = await send_post(client, author, idempotency_key=DRAFT_KEY)

    assert (response.status_code, response.json()) == (201, first_response.json())


async def test_concurrent_retries_store_one_post(client, author):
    responses = await asyncio.gather(
        *(send_post(client, author, idempotency_key=DRAFT_KEY, tag="news") for _ in range(5))
    )

    assert {response.status_code for response in responses} == {201}
    assert len((await fetch_feed(client, author))["items"]) == 1


async def test_draft_sent_twice_uses_one_unit_of_allowance(client, author):
    for _ in range(2):
        await send_post(client, author, idempotency_key=DRAFT_KEY)

    status_codes = [(await send_post(client, author)).status_code for _ in range(10)]

    assert status_codes == [201] * 9 + [429]


async def test_retry_succeeds_when_allowance_is_exhausted(client, author):
    for index in range(10):
        await send_post(client, author, idempotency_key=f"draft-{index}")

    assert (await send_post(client, author, idempotency_key="draft-9")).status_code == 201


async def test_retry_creates_no_second_feed_notice(client, member, author):
    await send_post(client, author, idempotency_key=DRAFT_KEY)
    await client.post("/notifications/read-all", headers=member.headers)

    await send_post(client, author, idempotency_key=DRAFT_KEY)

    assert (await fetch_notifications(client, member))["unreadCount"] == 0


async def test_key_with_edited_text_is_conflict(client, author):
    await send_post(client, author, idempotency_key=DRAFT_KEY, text="20 boxes")

    response = await send_post(client, author, idempotency_key=DRAFT_KEY, text="200 boxes")

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")


async def test_keys_of_two_firms_are_independent(client, member, author):
    await send_post(client, author, idempotency_key=DRAFT_KEY)
    await send_post(client, member, idempotency_key=DRAFT_KEY)

    assert len((await fetch_feed(client, member))["items"]) == 2


async def test_oversized_key_is_refused(client, author):
    assert (await send_post(client, author, idempotency_key="k" * 101)).status_code == 422


async def test_concurrent_retries_store_one_comment(client, member, post):
    responses = await asyncio.gather(
        *(send_comment(client, member, post, idempotency_key=DRAFT_KEY) for _ in range(5))
    )

    assert len({response.json()["id"] for response in responses}) == 1
    assert get_item_values(await fetch_feed(client, member), "commentCount") == [1]


async def test_retried_comment_notifies_once(client, member, author, post):
    for _ in range(2):
        await send_comment(client, member, post, idempotency_key=DRAFT_KEY)

    assert (await fetch_notifications(client, author))["unreadCount"] == 1


async def test_comment_key_on_another_post_is_conflict(client, session, member, author, post):
    other_post = await create_post(session, author)
    await send_comment(client, member, post, idempotency_key=DRAFT_KEY)

    response = await send_comment(client, member, other_post, idempotency_key=DRAFT_KEY)

    assert response.status_code == 409
