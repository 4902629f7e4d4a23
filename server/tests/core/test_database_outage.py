from contextlib import contextmanager

import pytest
from psycopg import sql
from sqlalchemy import make_url

from dev.provisioning import connect_to_server


@contextmanager
def refuse_database_connections(database_url):
    """End the database's connections and refuse new ones, as a restart does."""
    name = make_url(database_url).database
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_server(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(name), False))
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
                "WHERE datname = %s AND backend_type = 'client backend'",
                [name],
            )
            yield
        finally:
            connection.execute(statement.format(sql.Identifier(name), True))


@pytest.fixture(autouse=True)
async def pooled_connection(client, member):
    await client.get("/me", headers=member.headers)


@pytest.mark.parametrize("path", ["/me", "/health"])
async def test_api_is_unavailable_during_outage(client, member, database_url, path):
    with refuse_database_connections(database_url):
        response = await client.get(path, headers=member.headers)

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


async def test_first_request_after_outage_succeeds(client, member, database_url):
    with refuse_database_connections(database_url):
        pass

    assert (await client.get("/me", headers=member.headers)).status_code == 200
