import asyncio
from collections import Counter

import pytest

from tests.factories.feed import create_post
from tests.feed.feed_requests import fetch_feed, send_comment, send_post, send_report


async def count_status_codes(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


async def test_post_11_is_refused_under_concurrency(client, author):
    status_counts = await count_status_codes(send_post(client, author) for _ in range(15))

    assert status_counts == {201: 10, 429: 5}
    assert len((await fetch_feed(client, author))["items"]) == 10


async def test_comment_61_is_refused_under_concurrency(client, session, member, author):
    posts = [await create_post(session, author) for _ in range(5)]

    status_counts = await count_status_codes(
        send_comment(client, member, post) for post in posts * 13
    )

    assert status_counts == {201: 60, 429: 5}


async def test_report_21_is_refused_under_concurrency(client, session, member, author):
    posts = [await create_post(session, author) for _ in range(23)]

    status_counts = await count_status_codes(send_report(client, member, post) for post in posts)

    assert status_counts == {204: 20, 429: 3}


async def test_repeated_report_uses_no_allowance(client, member, post):
    status_counts = await count_status_codes(send_report(client, member, post) for _ in range(25))

    assert status_counts == {204: 25}


@pytest.mark.parametrize(("seconds", "expected_status"), [(86_399, 429), (86_400, 201)])
async def test_post_allowance_returns_after_24_hours(
    client, clock, author, seconds, expected_status
):
    await asyncio.gather(*(send_post(client, author) for _ in range(10)))
    clock.advance(seconds=seconds)

    assert (await send_post(client, author, now=clock.now)).status_code == expected_status


async def test_refused_comment_states_the_rest_of_the_hour(client, clock, member, post):
    await asyncio.gather(*(send_comment(client, member, post) for _ in range(60)))
    clock.advance(minutes=59)

    response = await send_comment(client, member, post, now=clock.now)

    assert (response.status_code, response.json()["retryAfter"]) == (429, 60)


async def test_deleting_post_does_not_restore_allowance(client, author):
    responses = await asyncio.gather(*(send_post(client, author) for _ in range(10)))
    await client.delete(f"/posts/{responses[0].json()['id']}", headers=author.headers)

    assert (await send_post(client, author)).status_code == 429


async def test_deleting_comment_does_not_restore_allowance(client, member, post):
    responses = await asyncio.gather(*(send_comment(client, member, post) for _ in range(60)))
    await client.delete(f"/comments/{responses[0].json()['id']}", headers=member.headers)

    assert (await send_comment(client, member, post)).status_code == 429


async def test_each_firm_has_its_own_allowance(client, member, author):
    await asyncio.gather(*(send_post(client, author) for _ in range(10)))

    assert (await send_post(client, member)).status_code == 201
