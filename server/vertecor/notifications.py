"""Wake-up signals between processes, over PostgreSQL LISTEN/NOTIFY.

A signal carries only a topic. A subscriber reads the database after each one.
"""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vertecor.database import CONNECTION_OPTIONS
from vertecor.logs import logger
from vertecor.settings import DRIVER_SCHEME

CHANNEL = "vertecor"
RECONNECT_DELAY_SECONDS = 1


def publish_notification(session: Session, topic: str) -> None:
    """Signal the subscribers of `topic` when the transaction of `session` commits."""
    session.execute(select(func.pg_notify(CHANNEL, topic)))


class NotificationListener:
    """Shares one connection among all subscribers of an API process. Not thread-safe."""

    def __init__(self, database_url: str) -> None:
        self._connection_url = database_url.replace(DRIVER_SCHEME, "postgresql", 1)
        self._subscribers: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def subscribe(self, topic: str) -> Iterator[asyncio.Event]:
        """Yield an event that each signal sets. Clear it before reading the database."""
        event = asyncio.Event()
        self._subscribers[topic].add(event)
        try:
            yield event
        finally:
            self._subscribers[topic].remove(event)
            if not self._subscribers[topic]:
                del self._subscribers[topic]

    async def listen(self) -> None:
        """Dispatch signals until cancelled, reconnecting after a connection error."""
        while True:
            try:
                await self._dispatch_notifications()
            except psycopg.Error as error:
                logger.warning("listener_disconnected", error_type=type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_url, autocommit=True, **CONNECTION_OPTIONS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Signals sent while disconnected are lost, so every subscriber must read again.
            for topic in self._subscribers:
                self._wake_subscribers(topic)
            async for notification in connection.notifies():
                self._wake_subscribers(notification.payload)

    def _wake_subscribers(self, topic: str) -> None:
        for event in self._subscribers.get(topic, ()):
            event.set()
