"""Creates, migrates and drops databases for development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dawakosh.core.database import CONNECT_TIMEOUT_SECONDS
from dev.settings import DevSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def create_database_if_missing(database_url: str) -> None:
    name = _get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
        connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_server(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(_get_database_name(database_url))))


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server that DATABASE_URL names."""
    url = make_url(DevSettings().database_url).set(database=f"dawakosh_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url, revision)
        yield database_url
    finally:
        drop_database(database_url)


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL must end with a database name")
    return name


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )
