"""Tests call the app through HTTP on a temporary, migrated database, with real commits."""

import itertools

import hypothesis
import pytest

from dawakosh.app import create_app
from dawakosh.core.database import Base, create_database_engine, create_session_factory
from dawakosh.core.services import Services
from dawakosh.core.settings import ApiSettings
from dev.provisioning import create_temporary_database
from tests.factories.accounts import create_member, create_operator
from tests.support import TOKEN_SECRET, FakeClock, OtpOutbox, create_client

pytest_plugins = ["tests.live_server"]

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_database_engine(database_url, pool_size=3)
    yield engine
    await engine.dispose()


@pytest.fixture
async def session(engine):
    """A session on an empty database, for factories and direct assertions."""
    async with create_session_factory(engine)() as session:
        for table in reversed(Base.metadata.sorted_tables):
            await session.execute(table.delete())
        await session.commit()
        yield session


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def otp_outbox():
    return OtpOutbox()


@pytest.fixture
def settings(database_url):
    return ApiSettings(
        database_url=database_url,
        database_pool_size=5,
        token_secret=TOKEN_SECRET,
        otp_secret="test-otp-secret-0123456789abcdef00",
        operating_entity="Example Trade Services",
        support_email="support@dawakosh.example",
        support_phone="+912024450000",
    )


@pytest.fixture
def services(clock, otp_outbox):
    codes = itertools.count(731_942)
    return Services(
        get_time=clock.get_time,
        generate_otp=lambda: str(next(codes)),
        dispatch_otp=otp_outbox.dispatch_otp,
    )


@pytest.fixture
async def app(session, settings, services):
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(app):
    async with create_client(app) as client:
        yield client


@pytest.fixture
async def member(session):
    """A verified retailer in Pune."""
    return await create_member(session)


@pytest.fixture
async def operator(session):
    return await create_operator(session)
