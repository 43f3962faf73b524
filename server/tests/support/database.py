"""Scratch databases on the PostgreSQL server of `TEST_DATABASE_URL`."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url, text

from vertecor.database import Database
from vertecor.schema_migrations import migrate_database
from vertecor.settings import DatabaseSettings

SERVER_URL = os.environ.get("TEST_DATABASE_URL") or "postgresql:///postgres"


def run_on_server(statement: str) -> None:
    url = make_url(SERVER_URL).set(drivername="postgresql", database="postgres")
    with psycopg.connect(url.render_as_string(hide_password=False), autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_empty_database() -> Iterator[str]:
    """Yield the URL of a new database, and drop the database afterwards."""
    name = f"vertecor_test_{secrets.token_hex(6)}"
    run_on_server(f"CREATE DATABASE {name}")
    try:
        url = make_url(SERVER_URL).set(drivername="postgresql", database=name)
        yield url.render_as_string(hide_password=False)
    finally:
        run_on_server(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def create_migrated_database() -> Iterator[str]:
    with create_empty_database() as database_url:
        migrate_database(DatabaseSettings(database_url=database_url, broker_url=None))
        yield database_url


def has_blocked_session(database: Database) -> bool:
    """Return whether a session of the same database is waiting for a lock."""
    query = text(
        "SELECT count(*) > 0 FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with database.begin() as session:
        return bool(session.scalar(query))
