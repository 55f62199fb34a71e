from typing import Any

import psycopg
from django.db import connection
from psycopg import sql

MAINTENANCE_DATABASE_NAME = "postgres"


def create_database_if_absent() -> None:
    """Raises `psycopg.Error` if the configured database can be neither reached nor created."""
    database_name = connection.settings_dict["NAME"]
    try:
        connect_without_pool(database_name).close()
    except psycopg.errors.ConnectionTimeout:
        raise
    except psycopg.OperationalError:
        # A failed connection has no SQLSTATE, so only the catalog shows that a database is absent.
        with connect_without_pool(MAINTENANCE_DATABASE_NAME) as maintenance_connection:
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if maintenance_connection.execute(query, [database_name]).fetchone():
                raise
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            maintenance_connection.execute(statement.format(sql.Identifier(database_name)))


def connect_without_pool(database_name: str) -> psycopg.Connection[Any]:
    """Connects directly, because the pool retries until its timeout and then hides the cause."""
    parameters = {**connection.get_connection_params(), "dbname": database_name}
    return psycopg.connect(**parameters, autocommit=True)
