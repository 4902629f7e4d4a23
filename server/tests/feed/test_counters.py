import asyncio

from sqlalchemy import delete

from dawakosh.auth.models import User
from tests.factories.accounts import create_member
from tests.factories.feed import create_comment, create_post, create_report, hide_post
from tests.feed.feed_requests import send_comment


async def delete_user_row(engine, account):
    async with engine.begin() as connection:
        await connection.execute(delete(User).where(User.id == account.user.id))


async def test_comment_count_survives_concurrent_writes_and_deletions(client, session, post):
    requests = []
    for commenter in [await create_member(session) for _ in range(8)]:
        comment = await create_comment(session, commenter, post)
        for _ in range(2):
            requests.append(client.delete(f"/comments/{comment.id}", headers=commenter.headers))
            requests.append(send_comment(client, commenter, post))

    await asyncio.gather(*requests)

    await session.refresh(post)
    assert post.comment_count == 16


async def test_deleting_post_during_comment_writes_causes_no_server_error(
    client, session, member, author, post
):
    comments = [await create_comment(session, member, post) for _ in range(3)]

    responses = await asyncio.gather(
        *(client.delete(f"/comments/{comment.id}", headers=member.headers) for comment in comments),
        client.delete(f"/posts/{post.id}", headers=author.headers),
        *(send_comment(client, member, post) for _ in range(3)),
    )

    assert {response.status_code for response in responses} <= {201, 204, 404}


async def test_account_deletion_lowers_comment_count(engine, session, member, author, post):
    for commenter in (member, member, author):
        await create_comment(session, commenter, post)

    await delete_user_row(engine, member)

    await session.refresh(post)
    assert post.comment_count == 1


async def test_concurrent_account_deletions_keep_comment_count(engine, session, post):
    accounts = [await create_member(session) for _ in range(2)]
    own_posts = [await create_post(session, account) for account in accounts * 10]
    for commented_post in [post, *own_posts]:
        for account in accounts:
            await create_comment(session, account, commented_post)

    await asyncio.gather(*(delete_user_row(engine, account) for account in accounts))

    await session.refresh(post)
    assert post.comment_count == 0


async def test_account_deletion_lowers_report_count_and_keeps_post_hidden(engine, session, post):
    reporters = await hide_post(session, post)

    await delete_user_row(engine, reporters[0])

    await session.refresh(post)
    assert (post.report_count, post.hidden) == (2, True)


async def test_post_returns_when_no_report_is_left_to_review(engine, session, post):
    for reporter in await hide_post(session, post):
        await delete_user_row(engine, reporter)

    await session.refresh(post)
    assert (post.report_count, post.hidden) == (0, False)


async def test_deleting_dismissed_report_keeps_report_count(engine, session, member, post):
    await create_report(session, member, post, dismissed=True)
    await create_report(session, await create_member(session), post)

    await delete_user_row(engine, member)

    await session.refresh(post)
    assert post.report_count == 1
