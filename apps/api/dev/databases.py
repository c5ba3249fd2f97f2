"""Creates and drops the database that DATABASE_URL names."""

from typing import Any

import psycopg
from django.core.management import CommandError
from django.db import connection
from psycopg import sql


def connect_to_server() -> psycopg.Connection[Any]:
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        return psycopg.connect(**parameters, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise CommandError(f"Cannot reach PostgreSQL; set DATABASE_URL ({cause})") from None


def create_database_if_missing(name: str) -> None:
    with connect_to_server() as server:
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(name: str) -> None:
    with connect_to_server() as server:
        server.execute(
            sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
        )
