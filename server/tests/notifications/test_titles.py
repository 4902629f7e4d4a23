import pytest

from tests.factories.accounts import create_member
from tests.factories.feed import create_post
from tests.feed.feed_requests import fetch_notifications, send_comment, send_post
from tests.support import get_item_values
from tests.verification.verification_requests import decide_verification


async def test_subject_of_comment_is_firm_name(client, session, member):
    commenter = await create_member(session, name="Best in Town Pharma")

    await send_comment(client, commenter, await create_post(session, member))

    page = await fetch_notifications(client, member)
    assert get_item_values(page, "subject") == ["Best in Town Pharma"]


async def test_subject_of_feed_notice_omits_city(client, session, member):
    await send_post(client, await create_member(session), tag="requirement")

    page = await fetch_notifications(client, member)
    assert get_item_values(page, "subject") == ["New requirement"]


@pytest.mark.parametrize(("reject_reason", "expected"), [(None, False), ("Expired.", True)])
async def test_only_rejection_is_marked(client, session, operator, reject_reason, expected):
    applicant = await create_member(session, verification="pending")

    await decide_verification(client, operator, applicant, reject_reason)

    page = await fetch_notifications(client, applicant)
    assert get_item_values(page, "isRejection") == [expected]
