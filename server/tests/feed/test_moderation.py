from uuid import uuid4

import pytest

from tests.factories.accounts import create_member
from tests.factories.feed import create_comment, create_report, hide_post
from tests.feed.feed_requests import fetch_feed, send_report
from tests.support import get_item_values

DECISIONS = [
    ("POST", "/operator/posts/{post_id}/restore", "post.restored"),
    ("DELETE", "/operator/posts/{post_id}", "post.removed"),
    ("POST", "/operator/comments/{comment_id}/dismiss-reports", "comment.reports_dismissed"),
    ("DELETE", "/operator/comments/{comment_id}", "comment.removed"),
]


@pytest.fixture
async def reported_comment(session, member, author, post):
    comment = await create_comment(session, member, post)
    await create_report(session, author, post, comment_id=comment.id)
    return comment


async def fetch_reports(client, operator):
    return (await client.get("/operator/reports", headers=operator.headers)).json()["items"]


async def restore_post(client, operator, post):
    response = await client.post(f"/operator/posts/{post.id}/restore", headers=operator.headers)
    response.raise_for_status()


async def test_queue_lists_oldest_report_first(client, session, clock, operator, member, post):
    await send_report(client, member, post, reason="Spam")
    clock.advance(minutes=1)
    await send_report(client, await create_member(session), post, reason=" ")

    assert [report["reason"] for report in await fetch_reports(client, operator)] == ["Spam", None]


async def test_queue_shows_hidden_post(client, session, operator, post):
    await hide_post(session, post)

    reported_post = (await fetch_reports(client, operator))[0]["post"]

    assert reported_post["text"] == post.text
    assert (reported_post["reportCount"], reported_post["hidden"]) == (3, True)


async def test_queue_shows_reported_comment(client, operator, member, author, reported_comment):
    [report] = await fetch_reports(client, operator)

    assert report["reporterFirm"]["name"] == author.firm.name
    assert report["comment"]["authorFirm"]["name"] == member.firm.name
    assert report["comment"]["text"] == reported_comment.text


async def test_restored_post_returns_to_feed(client, session, operator, member, post):
    await hide_post(session, post)

    await restore_post(client, operator, post)

    assert get_item_values(await fetch_feed(client, member), "id") == [str(post.id)]


async def test_restoring_dismisses_only_reports_of_the_post_itself(
    client, session, operator, post, reported_comment
):
    await hide_post(session, post)

    await restore_post(client, operator, post)

    [report] = await fetch_reports(client, operator)
    assert report["comment"]["id"] == str(reported_comment.id)


async def test_same_firms_cannot_hide_restored_post(client, session, operator, member, post):
    reporters = await hide_post(session, post)
    await restore_post(client, operator, post)

    for reporter in [*reporters, member]:
        await send_report(client, reporter, post)

    await session.refresh(post)
    assert (post.report_count, post.hidden) == (1, False)


async def test_three_other_firms_hide_restored_post(client, session, operator, member, post):
    await hide_post(session, post)
    await restore_post(client, operator, post)

    await hide_post(session, post)

    assert (await fetch_feed(client, member))["items"] == []


async def test_removed_post_leaves_feed_and_queue(client, session, operator, member, post):
    await create_report(session, member, post)

    await client.delete(f"/operator/posts/{post.id}", headers=operator.headers)

    assert (await fetch_feed(client, member))["items"] == []
    assert await fetch_reports(client, operator) == []


async def test_removed_comment_leaves_post_and_queue(client, operator, member, reported_comment):
    await client.delete(f"/operator/comments/{reported_comment.id}", headers=operator.headers)

    assert get_item_values(await fetch_feed(client, member), "commentCount") == [0]
    assert await fetch_reports(client, operator) == []


async def test_dismissing_comment_reports_keeps_comment(client, operator, member, reported_comment):
    path = f"/operator/comments/{reported_comment.id}/dismiss-reports"

    await client.post(path, headers=operator.headers)

    assert get_item_values(await fetch_feed(client, member), "commentCount") == [1]
    assert await fetch_reports(client, operator) == []


@pytest.mark.parametrize(("method", "path", "expected_action"), DECISIONS)
async def test_decision_is_audited(
    client, session, operator, post, reported_comment, method, path, expected_action
):
    await hide_post(session, post)
    url = path.format(post_id=post.id, comment_id=reported_comment.id)

    await client.request(method, url, headers=operator.headers)

    audit_log = (await client.get("/operator/audit-log", headers=operator.headers)).json()
    assert get_item_values(audit_log, "action") == [expected_action]


@pytest.mark.parametrize(("method", "path"), [decision[:2] for decision in DECISIONS])
async def test_decision_on_unknown_id_is_not_found(client, operator, method, path):
    url = path.format(post_id=uuid4(), comment_id=uuid4())

    assert (await client.request(method, url, headers=operator.headers)).status_code == 404
