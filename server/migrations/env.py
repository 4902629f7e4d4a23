"""Runs migrations on DATABASE_URL, or on the `database_url` attribute of a programmatic call."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import dawakosh.routers  # noqa: F401 - importing every feature registers its tables
from dawakosh.core.commands import read_database_url
from dawakosh.core.database import Base, build_driver_url

database_url = context.config.attributes.get("database_url") or read_database_url()

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
