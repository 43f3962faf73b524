"""The long-lived objects of an API or worker process."""

from dataclasses import dataclass

from sqlalchemy import Engine

from vertecor.database import Database, create_database, create_database_engine
from vertecor.media import MediaStore
from vertecor.notifications import NotificationListener
from vertecor.settings import Settings
from vertecor.task_queue import TaskQueue


@dataclass(frozen=True)
class Resources:
    settings: Settings
    database_engine: Engine
    database: Database
    media: MediaStore
    tasks: TaskQueue
    notifications: NotificationListener


def create_resources(settings: Settings) -> Resources:
    """No connection opens until its first use."""
    database_engine = create_database_engine(settings)
    return Resources(
        settings=settings,
        database_engine=database_engine,
        database=create_database(database_engine),
        media=MediaStore(settings.media_directory),
        tasks=TaskQueue(settings),
        notifications=NotificationListener(settings.database_url),
    )
