from contextlib import contextmanager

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
