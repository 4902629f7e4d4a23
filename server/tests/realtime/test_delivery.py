"""`client` and `second_server` are other apps than `live_server`, so events cross workers."""

from uuid import uuid4

import pytest
from sqlalchemy import select, text

from dawakosh.app import create_app
from dawakosh.core.events import EventType, publish_event
from dawakosh.notifications.models import Notification
from tests.factories.accounts import create_member, create_user
from tests.factories.feed import create_post
from tests.feed.feed_requests import send_comment, send_post
from tests.firms.profile_requests import build_profile, edit_firm
from tests.live_server import run_live_server
from tests.verification.verification_requests import decide_verification

# SQLSTATE 40001 is a serialization failure, and a deferred trigger raises it during COMMIT.
FAIL_COMMITS = """
CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql
AS $$ BEGIN RAISE SQLSTATE '40001'; END $$;
CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT OR UPDATE ON posts INITIALLY DEFERRED
FOR EACH ROW EXECUTE FUNCTION fail_commit()
"""


@pytest.fixture
async def second_server(session, settings, services):
    async with run_live_server(create_app(settings, services)) as server:
        yield server


@pytest.fixture
async def post(session, member):
    return await create_post(session, member)


@pytest.fixture
async def failing_commits(session, post):
    """Fail the commit of every later post and comment."""
    await session.execute(text(FAIL_COMMITS))
    await session.commit()
    yield
    await session.execute(text("DROP FUNCTION fail_commit CASCADE"))
    await session.commit()


async def drain_events(session, event_socket, account):
    """Return the events committed so far. They arrive in commit order, before a sentinel."""
    sentinel_id = uuid4()
    await publish_event(
        session, EventType.POST_CREATED, audience_id=account.user.id, post_id=sentinel_id
    )
    await session.commit()
    events = []
    while (event := await event_socket.receive_event()).get("postId") != str(sentinel_id):
        events.append(event)
    return events


async def drain_event_types(session, event_socket, account):
    return [event["type"] for event in await drain_events(session, event_socket, account)]


async def test_post_event_reaches_city_on_both_workers(live_server, second_server, session, member):
    event_sockets = [
        await server.open_authenticated_socket(await create_member(session))
        for server in (live_server, second_server)
    ]

    post = (await send_post(second_server.client, member)).json()

    expected = {"type": "post.created", "postId": post["id"], "authorFirmId": str(member.firm.id)}
    assert [await event_socket.receive_event() for event_socket in event_sockets] == [expected] * 2


async def test_comment_event_reaches_city(live_server, second_server, session, member, post):
    event_socket = await live_server.open_authenticated_socket(await create_member(session))

    comment = (await send_comment(second_server.client, member, post)).json()

    assert await event_socket.receive_event() == {
        "type": "comment.created",
        "postId": str(post.id),
        "commentId": comment["id"],
        "authorFirmId": str(member.firm.id),
    }


async def test_feed_events_do_not_reach_another_city(live_server, client, session, post):
    author = await create_member(session)
    nashik_member = await create_member(session, city="Nashik")
    event_socket = await live_server.open_authenticated_socket(nashik_member)

    await send_post(client, author)
    await send_comment(client, author, post)

    assert await drain_events(session, event_socket, nashik_member) == []


async def test_verification_events_reach_their_user(live_server, second_server, session, operator):
    applicant = await create_member(session, verification="pending")
    event_socket = await live_server.open_authenticated_socket(applicant)

    await decide_verification(second_server.client, operator, applicant)

    assert await drain_events(session, event_socket, applicant) == [
        {"type": "verification.changed", "firmId": str(applicant.firm.id)},
        {"type": "notification.created"},
    ]


async def test_verification_events_do_not_reach_another_user(
    live_server, client, session, operator, member
):
    event_socket = await live_server.open_authenticated_socket(member)

    await decide_verification(
        client, operator, await create_member(session, verification="pending")
    )

    assert await drain_events(session, event_socket, member) == []


async def test_comment_notification_event_reaches_only_post_author(
    live_server, client, session, member, post
):
    commenter = await create_member(session)
    author_socket = await live_server.open_authenticated_socket(member)
    commenter_socket = await live_server.open_authenticated_socket(commenter)

    await send_comment(client, commenter, post)

    assert "notification.created" in await drain_event_types(session, author_socket, member)
    assert await drain_event_types(session, commenter_socket, commenter) == ["comment.created"]


async def test_feed_notices_are_announced_by_one_city_event(live_server, client, session, member):
    author, *_ = [await create_member(session) for _ in range(3)]
    event_socket = await live_server.open_authenticated_socket(member)

    await send_post(client, author)

    _, *notice_events = await drain_events(session, event_socket, member)
    assert notice_events == [{"type": "notification.created", "cityId": str(member.firm.city_id)}]


async def test_post_that_creates_no_notice_announces_none(live_server, client, session, member):
    author = await create_member(session)
    event_socket = await live_server.open_authenticated_socket(member)
    await send_post(client, author)
    await drain_events(session, event_socket, member)

    await send_post(client, author)

    assert await drain_event_types(session, event_socket, member) == ["post.created"]


async def test_socket_follows_firm_to_new_city(live_server, client, session, member):
    nashik_member = await create_member(session, city="Nashik")
    event_socket = await live_server.open_authenticated_socket(member)
    await edit_firm(client, member, cityId=str(nashik_member.firm.city_id))
    await drain_events(session, event_socket, member)

    await send_post(client, await create_member(session, city="Pune"))
    nashik_post = (await send_post(client, nashik_member)).json()

    assert (await event_socket.receive_event())["postId"] == nashik_post["id"]


async def test_socket_joins_city_after_firm_setup(live_server, client, session, member):
    new_user = await create_user(session)
    event_socket = await live_server.open_authenticated_socket(new_user)
    await client.put("/me", json=build_profile(member), headers=new_user.headers)
    await drain_events(session, event_socket, new_user)

    await send_post(client, member)

    assert (await event_socket.receive_event())["type"] == "post.created"


async def test_failed_commit_is_not_reported_as_success(live_server, member, failing_commits):
    assert (await send_post(live_server.client, member)).status_code == 503


async def test_rollback_sends_no_event(live_server, client, session, member, post, failing_commits):
    author = await create_member(session)
    event_socket = await live_server.open_authenticated_socket(member)

    await send_post(client, author)
    await send_comment(client, author, post)

    assert await drain_events(session, event_socket, member) == []


async def test_rollback_leaves_no_notification(client, session, post, failing_commits):
    author = await create_member(session)

    await send_post(client, author)
    await send_comment(client, author, post)

    assert (await session.scalars(select(Notification))).all() == []
