"""What every command-line command needs: a transaction, and failures as one sentence."""

import asyncio
import sys
from collections.abc import Awaitable, Callable
from typing import TypeVar

from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.core.database import open_transaction
from dawakosh.core.errors import ApiError
from dawakosh.core.settings import DatabaseEnvironment

ResultT = TypeVar("ResultT")


def read_database_url() -> str:
    try:
        return DatabaseEnvironment().database_url
    except ValidationError:
        sys.exit("Set DATABASE_URL to the database's postgresql:// URL.")


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` in one transaction on DATABASE_URL. An expected failure exits with 1."""

    async def run_operation(database_url: str) -> ResultT:
        async with open_transaction(database_url) as session:
            return await operation(session)

    try:
        return asyncio.run(run_operation(read_database_url()))
    except ApiError as error:
        sys.exit(error.message)
    except OperationalError as error:
        sys.exit(f"Cannot use the database of DATABASE_URL: {error.orig}")
    except ProgrammingError as error:
        if isinstance(error.orig, UndefinedTable):
            sys.exit("The database of DATABASE_URL has no tables: run `alembic upgrade head`.")
        raise
