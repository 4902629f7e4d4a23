"""PostgreSQL itself refuses these writes: the factories bypass the API."""

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from dawakosh.feed.models import Post
from tests.factories.accounts import create_member, get_or_create_city
from tests.factories.feed import create_comment, create_post


@pytest.mark.parametrize("verification", ["pending", "rejected"])
async def test_database_rejects_post_by_unverified_firm(session, verification):
    applicant = await create_member(session, verification=verification)

    with pytest.raises(IntegrityError, match="is not verified"):
        await create_post(session, applicant)


@pytest.mark.parametrize("verification", ["pending", "rejected"])
async def test_database_rejects_comment_by_unverified_firm(session, post, verification):
    applicant = await create_member(session, verification=verification)

    with pytest.raises(IntegrityError, match="is not verified"):
        await create_comment(session, applicant, post)


async def test_database_rejects_post_into_another_city(session, author):
    nashik = await get_or_create_city(session, "Nashik")

    with pytest.raises(IntegrityError, match="is not in city"):
        await create_post(session, author, city_id=nashik.id)


async def test_database_rejects_comment_into_another_city(session, post):
    nashik_member = await create_member(session, city="Nashik")

    with pytest.raises(IntegrityError, match="is not in city"):
        await create_comment(session, nashik_member, post)


async def test_database_rejects_moving_post_to_another_city(session, post):
    nashik = await get_or_create_city(session, "Nashik")

    with pytest.raises(IntegrityError, match="is not in city"):
        await session.execute(update(Post).values(city_id=nashik.id))
