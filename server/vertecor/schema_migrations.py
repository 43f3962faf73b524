"""Applies the Alembic migrations in `server/migrations`."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, func, select

from vertecor.database import create_database_engine
from vertecor.settings import DatabaseSettings
from vertecor.task_queue import TaskQueue

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MIGRATION_LOCK_KEY = 1


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY).replace("%", "%%"))
    return config


def migrate_database(settings: DatabaseSettings) -> None:
    """Upgrade the schema and create the task queue. Concurrent calls run one after another."""
    engine = create_database_engine(settings)
    with engine.begin() as connection:
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
        command.upgrade(create_alembic_config(connection), "head")
        TaskQueue(settings).connect_broker()
    engine.dispose()
