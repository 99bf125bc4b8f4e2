"""Creation and removal of the development and test databases."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from lisan.database import CONNECT_TIMEOUT_SECONDS


def create_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    name = str(make_url(database_url).database)
    with _connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with _connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def _connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    url = replace_database_name(database_url, "postgres")
    return psycopg.connect(url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)
