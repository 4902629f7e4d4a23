import pytest

from dawakosh.feed.models import Post
from dawakosh.notifications.excerpts import build_excerpt
from tests.factories.accounts import create_member
from tests.factories.feed import COMMENT_TEXT, POST_TEXT, create_post, hide_post
from tests.feed.feed_requests import fetch_notifications, send_comment, send_post
from tests.support import get_item_values


@pytest.fixture
async def author(session):
    return await create_member(session)


@pytest.fixture
async def announced_post(client, session, member, author):
    """`member` has a feed notice of this post, and `author` a notification of a comment on it."""
    post = await session.get_one(Post, (await send_post(client, author)).json()["id"])
    await send_comment(client, member, post)
    return post


@pytest.fixture(params=["deleted", "removed", "hidden"])
async def unavailable_post(request, client, session, operator, author, announced_post):
    if request.param == "deleted":
        await client.delete(f"/posts/{announced_post.id}", headers=author.headers)
    elif request.param == "removed":
        await client.delete(f"/operator/posts/{announced_post.id}", headers=operator.headers)
    else:
        await hide_post(session, announced_post)


async def fetch_bodies(client, account):
    return get_item_values(await fetch_notifications(client, account), "body")


async def test_unavailable_post_has_no_excerpt(client, member, unavailable_post):
    assert await fetch_bodies(client, member) == [None]


async def test_comment_on_unavailable_post_has_no_excerpt(client, author, unavailable_post):
    assert await fetch_bodies(client, author) == [None]


async def test_notification_of_unavailable_post_leads_to_404(client, member, unavailable_post):
    [target_id] = get_item_values(await fetch_notifications(client, member), "targetId")

    response = await client.get(f"/posts/{target_id}", headers=member.headers)

    assert response.status_code == 404
    assert response.json()["message"] == "This post is no longer available"


async def test_restored_post_has_excerpts_again(
    client, session, operator, member, author, announced_post
):
    await hide_post(session, announced_post)

    await client.post(f"/operator/posts/{announced_post.id}/restore", headers=operator.headers)

    assert await fetch_bodies(client, member) == [POST_TEXT]
    assert await fetch_bodies(client, author) == [COMMENT_TEXT]


async def test_deleted_comment_has_no_excerpt(client, session, member, author):
    comment = (await send_comment(client, member, await create_post(session, author))).json()

    await client.delete(f"/comments/{comment['id']}", headers=member.headers)

    assert await fetch_bodies(client, author) == [None]


def test_excerpt_is_one_line():
    assert build_excerpt("Rounds:\n\n10 am,  4 pm") == "Rounds: 10 am, 4 pm"


def test_long_excerpt_ends_after_whole_word():
    assert build_excerpt("x" * 109 + " Telvanta 40 in stock") == "x" * 109 + " Telvanta…"


def test_excerpt_without_spaces_is_truncated():
    assert build_excerpt("💊" * 1000) == "💊" * 120 + "…"
