"""Creates and drops databases on the PostgreSQL server at DATABASE_URL."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://localhost/portone"


def get_development_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(drivername="postgresql", database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
            connection.execute(
                sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'").format(sql.Identifier(name))
            )


@contextmanager
def create_scratch_database() -> Iterator[str]:
    """Yield the URL of a new, empty database beside the development one, and drop it afterwards."""
    name = f"portone_scratch_{secrets.token_hex(6)}"
    database_url = replace_database_name(get_development_database_url(), name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))
