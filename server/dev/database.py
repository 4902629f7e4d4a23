"""Commands for the development database: `python -m dev.database --help`."""

import asyncio
import sys

import psycopg
import typer
from sqlalchemy import make_url

from dev import provisioning
from dev.seed.runner import seed_database_once
from dev.settings import DevSettings

app = typer.Typer(add_completion=False)


@app.command("prepare")
def prepare_database() -> None:
    """Create the database of DATABASE_URL if it is missing, migrate it and seed it once."""
    database_url = DevSettings().database_url
    try:
        provisioning.create_database_if_missing(database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({reason}): start it, "
            "or set DATABASE_URL to a server where you can create databases."
        )
    provisioning.migrate_database(database_url)
    asyncio.run(seed_database_once(database_url))


@app.command("drop")
def drop_database() -> None:
    """Drop the database of DATABASE_URL."""
    provisioning.drop_database(DevSettings().database_url)


if __name__ == "__main__":
    app()
