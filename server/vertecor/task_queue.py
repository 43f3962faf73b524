"""The Celery application. The API publishes tasks by name; `worker.py` registers them."""

from enum import StrEnum

from celery import Celery
from kombu.transport.sqlalchemy import Transport as SqlTransport
from sqlalchemy import text
from sqlalchemy.exc import OperationalError, PendingRollbackError
from sqlalchemy.orm import Session

from vertecor.database import CONNECTION_OPTIONS
from vertecor.errors import ApiError, ErrorCode
from vertecor.logs import log_exception
from vertecor.settings import DatabaseSettings

POLLING_INTERVAL_SECONDS = 0.05


class TaskName(StrEnum):
    ANALYZE = "analyze"
    MAIL_INVITE = "mail_invite"
    MAIL_RESET_CODE = "mail_reset_code"
    CLEAN_UP = "clean_up"


class TaskQueue:
    def __init__(self, settings: DatabaseSettings) -> None:
        self.celery = Celery("vertecor", set_as_current=False)
        self.celery.conf.update(
            broker_url=settings.broker_url or f"sqla+{settings.database_url}",
            broker_connection_retry_on_startup=True,
            broker_connection_max_retries=None,
            task_ignore_result=True,
            worker_enable_remote_control=False,
        )
        if settings.broker_url is None:
            # The SQL transport rejects `polling_interval` as an option, and defaults to 1 s.
            SqlTransport.polling_interval = POLLING_INTERVAL_SECONDS
            # A disconnection during a poll raises the second, which would end the worker.
            SqlTransport.connection_errors = (OperationalError, PendingRollbackError)  # type: ignore[assignment]
            self.celery.conf.broker_transport_options = {
                "pool_pre_ping": True,
                "hide_parameters": True,
                "connect_args": CONNECTION_OPTIONS,
            }

    def connect_broker(self) -> None:
        """Publish an idempotent task, which connects and creates the queue and its SQL tables."""
        self.celery.send_task(TaskName.ANALYZE.value, ignore_result=True)

    def enqueue_task(self, name: TaskName, *arguments: str) -> None:
        """Publish a task, or raise `unavailable`. Call it after the transaction has committed."""
        try:
            self.celery.send_task(name.value, arguments, ignore_result=True)
        except Exception as error:
            log_exception("enqueue_failed", error, task=name)
            raise ApiError(ErrorCode.UNAVAILABLE) from error


def delete_consumed_messages(session: Session) -> None:
    """The SQL transport marks a consumed message invisible and never deletes it."""
    if session.scalar(text("SELECT to_regclass('kombu_message')")):
        session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
