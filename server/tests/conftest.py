"""Tests call the app through HTTP on a temporary, migrated database, with real commits."""

import asyncio

import hypothesis
import pytest
from typer.testing import CliRunner

from dawakosh import cli
from dawakosh.core.database import Base, create_database_engine, create_session_factory
from dawakosh.core.dependencies import AppContext
from dev.provisioning import create_temporary_database
from tests.factories.accounts import create_member, create_operator
from tests.support import (
    FakeClock,
    OtpOutbox,
    build_services,
    build_settings,
    create_client,
    create_test_app,
)

pytest_plugins = ["tests.live_server"]

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_database_engine(database_url, pool_size=8)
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
    return build_settings(database_url)


@pytest.fixture
def services(clock, otp_outbox):
    return build_services(clock, otp_outbox)


@pytest.fixture(scope="session")
def shared_app(database_url):
    """Building the routes takes longer than most tests run, so they share one app."""
    return create_test_app(database_url)


@pytest.fixture
def app(shared_app, engine, session, settings, services):
    shared_app.state.context = AppContext(settings, services, create_session_factory(engine))
    return shared_app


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


@pytest.fixture
def run_command(session, database_url):
    """Run a command in another thread, where it can start an event loop of its own."""

    async def invoke_command(*arguments, database_url=database_url):
        environment = {"DATABASE_URL": database_url}
        return await asyncio.to_thread(CliRunner().invoke, cli.app, arguments, env=environment)

    return invoke_command


@pytest.fixture
def search_medicines(client, member):
    async def search_medicines(text, **parameters):
        response = await client.get(
            "/medicines", params={"q": text, **parameters}, headers=member.headers
        )
        assert response.status_code == 200
        return response.json()["items"]

    return search_medicines


@pytest.fixture
def search_names(search_medicines):
    async def search_names(text, **parameters):
        return [row["name"] for row in await search_medicines(text, **parameters)]

    return search_names
