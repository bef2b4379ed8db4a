"""Creates and drops databases on the developer's PostgreSQL server."""

import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from lobbylark.database import CONNECT_TIMEOUT_SECONDS

DEFAULT_SERVER_URL = "postgresql://localhost/postgres"


def build_database_url(database_name: str) -> str:
    """Address `database_name` on the server of DATABASE_URL, or on the local server."""
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL)
    return server_url.set(database=database_name).render_as_string(hide_password=False)


def _connect_to_server() -> psycopg.Connection:
    return psycopg.connect(
        build_database_url("postgres"), autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def create_database_if_missing(database_name: str) -> None:
    with _connect_to_server() as connection:
        query = "SELECT FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).rowcount == 0:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def drop_database(database_name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with _connect_to_server() as connection:
        connection.execute(statement.format(sql.Identifier(database_name)))
