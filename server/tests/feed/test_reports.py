import asyncio

import pytest

from tests.factories.accounts import create_member
from tests.factories.feed import create_comment, hide_post
from tests.feed.feed_requests import fetch_feed, send_report


@pytest.mark.parametrize(("reporter_count", "expected_post_count"), [(2, 1), (3, 0)])
async def test_reports_from_three_firms_hide_post(
    client, session, member, post, reporter_count, expected_post_count
):
    reporters = [await create_member(session) for _ in range(reporter_count)]

    await asyncio.gather(*(send_report(client, reporter, post) for reporter in reporters))

    assert len((await fetch_feed(client, member))["items"]) == expected_post_count


async def test_repeated_report_counts_once(client, session, member, post):
    await asyncio.gather(*(send_report(client, member, post) for _ in range(3)))

    await session.refresh(post)
    assert post.report_count == 1


async def test_repeated_report_succeeds_after_post_is_hidden(client, session, post):
    reporters = await hide_post(session, post)

    assert (await send_report(client, reporters[-1], post)).status_code == 204


async def test_report_needs_no_body(client, member, post):
    response = await client.post(f"/posts/{post.id}/report", headers=member.headers)

    assert response.status_code == 204


async def test_pending_firm_can_report(client, session, post):
    applicant = await create_member(session, verification="pending")

    assert (await send_report(client, applicant, post)).status_code == 204


async def test_reason_is_limited_to_200_characters(client, member, post):
    assert (await send_report(client, member, post, reason="x" * 201)).status_code == 422


async def test_author_cannot_report_own_post(client, author, post):
    assert (await send_report(client, author, post)).status_code == 403


async def test_firm_of_another_city_cannot_report(client, session, post):
    nashik_member = await create_member(session, city="Nashik")

    assert (await send_report(client, nashik_member, post)).status_code == 404


async def test_comment_reports_do_not_hide_post(client, session, member, post):
    comment = await create_comment(session, member, post)

    for _ in range(3):
        (await send_report(client, await create_member(session), comment)).raise_for_status()

    assert len((await fetch_feed(client, member))["items"]) == 1


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/posts/{post.id}"),
        ("DELETE", "/posts/{post.id}"),
        ("GET", "/posts/{post.id}/comments"),
        ("POST", "/posts/{post.id}/comments"),
        ("POST", "/posts/{post.id}/report"),
        ("DELETE", "/comments/{comment.id}"),
        ("POST", "/comments/{comment.id}/report"),
    ],
)
async def test_hidden_post_and_its_comments_are_not_found(
    client, session, author, post, method, path
):
    comment = await create_comment(session, author, post)
    await hide_post(session, post)

    response = await client.request(
        method, path.format(post=post, comment=comment), json={"text": "Hi"}, headers=author.headers
    )

    assert response.status_code == 404
