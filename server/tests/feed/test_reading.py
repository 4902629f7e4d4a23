from datetime import timedelta

from tests.factories.accounts import create_member, create_user
from tests.factories.feed import create_post
from tests.feed.feed_requests import fetch_feed
from tests.firms.profile_requests import block_firm
from tests.support import START_TIME, get_item_values

LATER_TIME = START_TIME + timedelta(minutes=1)


async def test_feed_lists_newest_post_first(client, session, member, author):
    await create_post(session, author, text="Older")
    await create_post(session, author, text="Newer", created_at=LATER_TIME)

    assert get_item_values(await fetch_feed(client, member), "text") == ["Newer", "Older"]


async def test_post_shows_only_the_summary_of_its_author(client, member, author, post):
    response = await client.get(f"/posts/{post.id}", headers=member.headers)

    assert response.json() == {
        "id": str(post.id),
        "authorFirm": {
            "id": str(author.firm.id),
            "name": "Mula Valley Pharma",
            "type": "wholesaler",
            "verified": True,
        },
        "text": post.text,
        "tag": None,
        "commentCount": 0,
        "createdAt": "2027-01-04T04:30:00Z",
    }


async def test_feed_filters_by_tag(client, session, member, author):
    for tag in ("stock", "requirement", None):
        await create_post(session, author, tag=tag)

    assert get_item_values(await fetch_feed(client, member, tag="stock"), "tag") == ["stock"]


async def test_pages_list_each_post_once_despite_equal_times_and_new_post(
    client, session, member, author
):
    posts = [await create_post(session, author) for _ in range(45)]

    pages = [await fetch_feed(client, member)]
    await create_post(session, author, created_at=LATER_TIME)
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await fetch_feed(client, member, cursor=cursor))

    listed_ids = {post_id for page in pages for post_id in get_item_values(page, "id")}
    assert [len(page["items"]) for page in pages] == [20, 20, 5]
    assert listed_ids == {str(post.id) for post in posts}


async def test_pending_member_reads_feed(client, session, post):
    applicant = await create_member(session, verification="pending")

    assert get_item_values(await fetch_feed(client, applicant), "id") == [str(post.id)]


async def test_user_without_firm_cannot_read_feed(client, session, post):
    user = await create_user(session)

    response = await client.get(f"/cities/{post.city_id}/posts", headers=user.headers)

    assert (response.status_code, response.json()["code"]) == (403, "firm_required")


async def test_feed_omits_posts_of_other_cities(client, session, post):
    nashik_member = await create_member(session, city="Nashik")

    assert (await fetch_feed(client, nashik_member))["items"] == []


async def test_feed_of_another_city_is_forbidden(client, session, post):
    nashik_member = await create_member(session, city="Nashik")

    response = await client.get(f"/cities/{post.city_id}/posts", headers=nashik_member.headers)

    assert (response.status_code, response.json()["code"]) == (403, "other_city")


async def test_post_of_another_city_is_not_found(client, session, post):
    nashik_member = await create_member(session, city="Nashik")

    response = await client.get(f"/posts/{post.id}", headers=nashik_member.headers)

    assert response.status_code == 404


async def test_feed_omits_posts_of_blocked_firm(client, member, author, post):
    await block_firm(client, member, author)

    assert (await fetch_feed(client, member))["items"] == []


async def test_block_affects_only_the_blocking_member(client, session, member, author, post):
    await block_firm(client, await create_member(session), author)

    assert get_item_values(await fetch_feed(client, member), "id") == [str(post.id)]
