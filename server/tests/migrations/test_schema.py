import psycopg
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dawakosh.core.database import Base
from dev.provisioning import build_alembic_config, create_temporary_database


async def test_migrations_match_models(engine):
    async with engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(
                MigrationContext.configure(sync_connection), Base.metadata
            )
        )

    assert differences == []


def test_full_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(build_alembic_config(database_url), "base")

        with psycopg.connect(database_url) as connection:
            tables = connection.execute("SELECT relname FROM pg_stat_user_tables").fetchall()

    assert tables == [("alembic_version",)]
