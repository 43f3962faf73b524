"""Alembic's environment, for `vertecor migrate` and for the `alembic` command."""

from alembic import context
from sqlalchemy import Connection

import vertecor.app  # noqa: F401  (importing the routers registers every model)
from vertecor.database import Base, create_database_engine
from vertecor.settings import DatabaseSettings


def is_application_object(name: str | None, *_: object) -> bool:
    """The task queue creates and owns the `kombu_*` tables."""
    return not (name or "").startswith("kombu_")


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Base.metadata, include_name=is_application_object)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings()).begin() as own_connection:
        run_migrations(own_connection)
