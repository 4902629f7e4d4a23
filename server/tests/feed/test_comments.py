from datetime import timedelta

import pytest

from tests.factories.accounts import create_member
from tests.factories.feed import create_comment
from tests.feed.feed_requests import send_comment
from tests.firms.profile_requests import block_firm
from tests.support import START_TIME, get_item_values


async def request_comments(client, viewer, post, **params):
    return await client.get(f"/posts/{post.id}/comments", params=params, headers=viewer.headers)


async def test_comment_appears_under_post(client, member, author, post):
    response = await send_comment(client, member, post, text="Do you deliver?")

    comment = response.json()
    assert response.status_code == 201
    assert (comment["text"], comment["authorFirm"]["name"]) == ("Do you deliver?", member.firm.name)
    assert (await request_comments(client, author, post)).json()["items"] == [comment]


async def test_comment_pages_run_oldest_first(client, session, member, post):
    for minute in (3, 1, 2):
        created_at = START_TIME + timedelta(minutes=minute)
        await create_comment(session, member, post, text=str(minute), created_at=created_at)

    first_page = (await request_comments(client, member, post, limit=2)).json()
    response = await request_comments(client, member, post, cursor=first_page["nextCursor"])

    assert get_item_values(first_page, "text") == ["1", "2"]
    assert get_item_values(response.json(), "text") == ["3"]


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (500, 201), (501, 422)])
async def test_comment_has_1_to_500_characters(client, member, post, length, expected_status):
    response = await send_comment(client, member, post, text="क" * length)

    assert response.status_code == expected_status


async def test_pending_firm_cannot_comment(client, session, post):
    applicant = await create_member(session, verification="pending")

    response = await send_comment(client, applicant, post)

    assert (response.status_code, response.json()["code"]) == (403, "verification_required")


async def test_firm_cannot_comment_in_another_city(client, session, post):
    response = await send_comment(client, await create_member(session, city="Nashik"), post)

    assert (response.status_code, response.json()["code"]) == (403, "other_city")


async def test_comments_of_another_city_are_not_found(client, session, post):
    response = await request_comments(client, await create_member(session, city="Nashik"), post)

    assert response.status_code == 404


async def test_comment_on_deleted_post_is_not_found(client, member, author, post):
    await client.delete(f"/posts/{post.id}", headers=author.headers)

    assert (await send_comment(client, member, post)).status_code == 404


async def test_list_omits_comments_of_blocked_firm(client, session, member, author, post):
    await create_comment(session, member, post)
    await block_firm(client, author, member)

    assert (await request_comments(client, author, post)).json()["items"] == []


async def test_member_deletes_own_comment(client, session, member, post):
    comment = await create_comment(session, member, post)

    response = await client.delete(f"/comments/{comment.id}", headers=member.headers)

    assert response.status_code == 204
    assert (await request_comments(client, member, post)).json()["items"] == []


async def test_post_author_cannot_delete_comment_of_another_firm(
    client, session, member, author, post
):
    comment = await create_comment(session, member, post)

    response = await client.delete(f"/comments/{comment.id}", headers=author.headers)

    assert response.status_code == 403
    assert len((await request_comments(client, member, post)).json()["items"]) == 1
