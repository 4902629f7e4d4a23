import pytest

from dawakosh.feed.models import Post
from tests.factories.accounts import create_member, get_or_create_city
from tests.factories.feed import create_comment
from tests.feed.feed_requests import fetch_feed, send_post
from tests.support import get_item_values


async def test_published_post_appears_in_feed(client, member, author):
    response = await send_post(client, author, text="  Need Telvanta 40.\n", tag="requirement")

    assert response.status_code == 201
    assert (response.json()["text"], response.json()["tag"]) == ("Need Telvanta 40.", "requirement")
    assert (await fetch_feed(client, member))["items"] == [response.json()]


async def test_post_of_1000_emoji_is_accepted(client, author):
    response = await send_post(client, author, text="💊" * 1000)

    assert response.json()["text"] == "💊" * 1000


@pytest.mark.parametrize(
    "text", ["💊" * 1001, "", " \n\t\u00a0", "a\0b"], ids=["too_long", "empty", "spaces", "nul"]
)
async def test_invalid_post_text_gets_field_error(client, author, text):
    response = await send_post(client, author, text=text)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["text"])


async def test_unknown_tag_gets_field_error(client, author):
    response = await send_post(client, author, tag="offer")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["tag"])


@pytest.mark.parametrize("verification", ["pending", "rejected"])
async def test_unverified_firm_cannot_post(client, session, verification):
    response = await send_post(client, await create_member(session, verification=verification))

    assert (response.status_code, response.json()["code"]) == (403, "verification_required")


async def test_firm_cannot_post_in_another_city(client, session, author):
    nashik = await get_or_create_city(session, "Nashik")

    response = await client.post(
        f"/cities/{nashik.id}/posts", json={"text": "Hello"}, headers=author.headers
    )

    assert (response.status_code, response.json()["code"]) == (403, "other_city")


async def test_body_cannot_set_author_or_counter(client, member, author):
    response = await send_post(client, member, authorFirmId=str(author.firm.id), commentCount=9)

    post = response.json()
    assert (post["authorFirm"]["id"], post["commentCount"]) == (str(member.firm.id), 0)


async def test_post_is_committed_when_response_arrives(live_server, session, author):
    response = await send_post(live_server.client, author)

    assert await session.get(Post, response.json()["id"]) is not None


async def test_author_deletes_post_with_comments(client, session, member, author, post):
    await create_comment(session, member, post)

    response = await client.delete(f"/posts/{post.id}", headers=author.headers)

    assert response.status_code == 204
    assert (await fetch_feed(client, member))["items"] == []


async def test_member_cannot_delete_post_of_another_firm(client, member, post):
    response = await client.delete(f"/posts/{post.id}", headers=member.headers)

    assert response.status_code == 403
    assert get_item_values(await fetch_feed(client, member), "id") == [str(post.id)]
