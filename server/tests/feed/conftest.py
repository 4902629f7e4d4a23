import pytest

from tests.factories.accounts import create_member
from tests.factories.feed import create_post


@pytest.fixture
async def author(session):
    return await create_member(session, name="Mula Valley Pharma", type="wholesaler")


@pytest.fixture
async def post(session, author):
    """A post in the city of `member`, by another firm."""
    return await create_post(session, author)
