from datetime import timedelta

import pytest
from sqlalchemy import exists, select

from dawakosh.auth.models import LoginSession, OtpChallenge, User
from dawakosh.core.rate_limits import RateLimitUsage
from tests.auth.otp_requests import request_code
from tests.deletion.deletion_requests import file_confirmed_request, file_unconfirmed_request
from tests.support import START_TIME

ONE_SECOND = timedelta(seconds=1)


@pytest.fixture
def has_rows_after_cleanup(session, clock, run_task):
    async def check_rows(model, age):
        clock.now = START_TIME + age
        await run_task("clean_up_database")
        return await session.scalar(select(exists(model)))

    return check_rows


@pytest.mark.parametrize(
    ("model", "lifetime_days"), [(OtpChallenge, 1), (RateLimitUsage, 1), (LoginSession, 90)]
)
async def test_rows_are_deleted_when_they_expire(
    client, member, has_rows_after_cleanup, model, lifetime_days
):
    await request_code(client)

    assert await has_rows_after_cleanup(model, timedelta(days=lifetime_days) - ONE_SECOND)
    assert not await has_rows_after_cleanup(model, timedelta(days=lifetime_days))


async def test_confirmed_request_is_completed_after_28_days(
    client, otp_outbox, member, has_rows_after_cleanup
):
    await file_confirmed_request(client, otp_outbox, member.user.phone)

    assert await has_rows_after_cleanup(User, timedelta(days=28) - ONE_SECOND)
    assert not await has_rows_after_cleanup(User, timedelta(days=28))


async def test_unconfirmed_request_is_never_completed(client, member, has_rows_after_cleanup):
    await file_unconfirmed_request(client, member.user.phone)

    assert await has_rows_after_cleanup(User, timedelta(days=365))
