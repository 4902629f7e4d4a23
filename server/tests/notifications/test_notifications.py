import pytest

from tests.factories.accounts import create_member, create_user
from tests.factories.feed import create_post
from tests.feed.feed_requests import fetch_notifications, send_comment
from tests.firms.profile_requests import block_firm
from tests.support import get_item_values
from tests.verification.verification_requests import decide_verification


@pytest.fixture
async def commenter(client, session, clock, member):
    """A firm that has written the comments "First" and "Second" on a post of `member`."""
    commenter = await create_member(session)
    post = await create_post(session, member)
    for text in ("First", "Second"):
        await send_comment(client, commenter, post, text=text)
        clock.advance(minutes=1)
    return commenter


async def test_pages_run_newest_first(client, member, commenter):
    first_page = await fetch_notifications(client, member, limit=1)
    second_page = await fetch_notifications(client, member, cursor=first_page["nextCursor"])

    assert get_item_values(first_page, "body") == ["Second"]
    assert get_item_values(second_page, "body") == ["First"]


async def test_unread_count_covers_all_pages(client, member, commenter):
    assert (await fetch_notifications(client, member, limit=1))["unreadCount"] == 2


async def test_new_user_has_no_notifications(client, session, commenter):
    page = await fetch_notifications(client, await create_user(session))

    assert page == {"items": [], "nextCursor": None, "unreadCount": 0}


async def test_member_marks_one_notification_read(client, member, commenter):
    newest_id, _ = get_item_values(await fetch_notifications(client, member), "id")

    response = await client.post(f"/notifications/{newest_id}/read", headers=member.headers)

    page = await fetch_notifications(client, member)
    assert response.status_code == 204
    assert (get_item_values(page, "read"), page["unreadCount"]) == ([True, False], 1)


async def test_member_marks_all_notifications_read(client, member, commenter):
    await client.post("/notifications/read-all", headers=member.headers)

    assert get_item_values(await fetch_notifications(client, member), "read") == [True, True]


async def test_member_cannot_mark_notification_of_another_user(client, member, commenter):
    newest_id, _ = get_item_values(await fetch_notifications(client, member), "id")

    response = await client.post(f"/notifications/{newest_id}/read", headers=commenter.headers)

    assert response.status_code == 404
    assert (await fetch_notifications(client, member))["unreadCount"] == 2


async def test_marking_all_read_does_not_affect_other_users(client, member, commenter):
    await client.post("/notifications/read-all", headers=commenter.headers)

    assert (await fetch_notifications(client, member))["unreadCount"] == 2


async def test_blocking_hides_earlier_notifications_of_that_firm(client, member, commenter):
    await block_firm(client, member, commenter)

    page = await fetch_notifications(client, member)
    assert (page["items"], page["unreadCount"]) == ([], 0)


@pytest.mark.parametrize(
    ("firm_type", "expected_body"),
    [
        ("wholesaler", "You can now post and comment, and chemists can find your stock."),
        ("retailer", "You can now post and comment in your city's trade feed."),
    ],
)
async def test_verification_notifies_owner(client, session, operator, firm_type, expected_body):
    applicant = await create_member(session, type=firm_type, verification="pending")

    await decide_verification(client, operator, applicant)

    [item] = (await fetch_notifications(client, applicant))["items"]
    assert (item["title"], item["body"]) == ("Your licence is verified", expected_body)
    assert (item["type"], item["targetId"]) == ("verification", str(applicant.firm.id))


async def test_rejection_notifies_owner_of_reason(client, operator, member):
    await decide_verification(client, operator, member, reject_reason="It has expired.")

    [item] = (await fetch_notifications(client, member))["items"]
    assert (item["title"], item["body"]) == ("Your licence was not verified", "It has expired.")


async def test_verification_notification_ignores_preferences(client, session, operator):
    applicant = await create_member(session, verification="pending")
    prefs = {"comments": False, "feed": False}
    await client.put("/me/notification-prefs", json=prefs, headers=applicant.headers)

    await decide_verification(client, operator, applicant)

    assert (await fetch_notifications(client, applicant))["unreadCount"] == 1
