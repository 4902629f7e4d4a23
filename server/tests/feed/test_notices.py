import asyncio

import pytest
from sqlalchemy import delete, select

from dawakosh.auth.models import User
from dawakosh.core.database import open_transaction
from dawakosh.feed.notices import notify_city
from dawakosh.notifications.models import Notification
from tests.factories.accounts import create_member
from tests.factories.feed import create_post
from tests.feed.feed_requests import fetch_notifications, send_comment, send_post
from tests.firms.profile_requests import block_firm, edit_firm
from tests.support import get_item_values


async def save_prefs(client, account, **prefs):
    body = {"comments": True, "feed": True} | prefs
    await client.put("/me/notification-prefs", json=body, headers=account.headers)


async def run_fan_out(database_url, post):
    async with open_transaction(database_url) as session:
        await notify_city(session, post.id)


async def test_comment_notifies_post_author(client, session, author, post):
    commenter = await create_member(session, name="Neem Tree Chemists")

    await send_comment(client, commenter, post, text="Please keep 2 boxes of DSR for us.")

    [notification] = (await fetch_notifications(client, author))["items"]
    assert notification["title"] == "Neem Tree Chemists commented"
    assert notification["body"] == "Please keep 2 boxes of DSR for us."
    assert (notification["type"], notification["targetId"]) == ("comment", str(post.id))


async def test_own_comment_does_not_notify_author(client, author, post):
    await send_comment(client, author, post)

    assert (await fetch_notifications(client, author))["items"] == []


async def test_comment_preference_stops_only_comment_notifications(client, member, author, post):
    await save_prefs(client, author, comments=False)

    await send_comment(client, member, post)
    await send_post(client, member)

    assert get_item_values(await fetch_notifications(client, author), "type") == ["feed"]


async def test_feed_preference_stops_only_feed_notices(client, member, author, post):
    await save_prefs(client, author, feed=False)

    await send_comment(client, member, post)
    await send_post(client, member)

    assert get_item_values(await fetch_notifications(client, author), "type") == ["comment"]


async def test_blocked_firm_creates_no_notifications(client, session, member, author, post):
    await block_firm(client, author, member)

    await send_comment(client, member, post)
    await send_post(client, member)

    assert (await session.scalars(select(Notification))).all() == []


@pytest.mark.parametrize(
    ("tag", "expected_title"),
    [
        ("requirement", "New requirement in Pune"),
        ("stock", "New stock in Pune"),
        ("news", "Trade news in Pune"),
        (None, "New post in Pune"),
    ],
)
async def test_feed_notice_describes_post(client, member, author, tag, expected_title):
    post = (await send_post(client, author, tag=tag)).json()

    [notice] = (await fetch_notifications(client, member))["items"]
    assert (notice["title"], notice["body"]) == (expected_title, post["text"])
    assert (notice["type"], notice["targetId"]) == ("feed", post["id"])


async def test_feed_notice_goes_to_other_members_of_the_city(client, session, member, author):
    applicant = await create_member(session, verification="pending")
    await create_member(session, city="Nashik")

    await send_post(client, author)

    recipient_ids = set(await session.scalars(select(Notification.user_id)))
    assert recipient_ids == {member.user.id, applicant.user.id}


async def test_member_has_at_most_one_unread_feed_notice(client, member, author):
    await send_post(client, author, text="First")
    await send_post(client, author, text="Second")

    assert get_item_values(await fetch_notifications(client, member), "body") == ["First"]


async def test_reading_feed_notice_allows_the_next(client, clock, member, author):
    await send_post(client, author, text="First")
    await client.post("/notifications/read-all", headers=member.headers)
    clock.advance(minutes=1)

    await send_post(client, author, text="Second")

    assert get_item_values(await fetch_notifications(client, member), "body") == ["Second", "First"]


async def test_unread_notice_of_blocked_firm_does_not_stop_the_next(
    client, session, member, author
):
    await send_post(client, author, text="First")
    await block_firm(client, member, author)

    await send_post(client, await create_member(session), text="Second")

    assert get_item_values(await fetch_notifications(client, member), "body") == ["Second"]


async def test_unread_notice_of_deleted_account_does_not_stop_the_next(
    client, session, member, author
):
    await send_post(client, author, text="First")
    await client.delete("/me", headers=author.headers)

    await send_post(client, await create_member(session), text="Second")

    assert get_item_values(await fetch_notifications(client, member), "body") == ["Second"]


async def test_feed_notices_follow_firm_to_new_city(client, session, member, author):
    nashik_member = await create_member(session, city="Nashik")
    await edit_firm(client, member, cityId=str(nashik_member.firm.city_id))

    await send_post(client, author, text="Pune")
    await send_post(client, nashik_member, text="Nashik")

    assert get_item_values(await fetch_notifications(client, member), "body") == ["Nashik"]


async def test_concurrent_fan_outs_give_each_member_one_notice(session, database_url):
    members = [await create_member(session) for _ in range(20)]
    posts = [await create_post(session, author) for author in members[:4]]

    await asyncio.gather(*(run_fan_out(database_url, post) for post in posts))

    recipient_ids = await session.scalars(select(Notification.user_id))
    assert sorted(recipient_ids) == sorted(member.user.id for member in members)


async def test_fan_out_skips_account_that_is_being_deleted(session, database_url, member, post):
    deleted_member = await create_member(session)
    await session.execute(delete(User).where(User.id == deleted_member.user.id))

    await asyncio.wait_for(run_fan_out(database_url, post), timeout=10)

    assert (await session.scalars(select(Notification.user_id))).all() == [member.user.id]


async def test_post_deleted_before_fan_out_creates_no_notice(
    client, database_url, member, author, post
):
    await client.delete(f"/posts/{post.id}", headers=author.headers)

    await run_fan_out(database_url, post)

    assert (await fetch_notifications(client, member))["items"] == []
