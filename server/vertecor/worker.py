"""The Celery worker: task registration, the periodic schedule and process set-up."""

import os
import time
from collections.abc import Callable
from contextlib import suppress
from functools import cache
from threading import Thread
from typing import Any

from celery import signals
from sqlalchemy import Pool, event
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.pool import ConnectionPoolEntry

from vertecor.analysis.tasks import MAX_BATCH_SECONDS, MeasuringEngine, run_queued_analyses
from vertecor.auth.password_reset import mail_reset_code
from vertecor.cleanup import clean_up
from vertecor.errors import ApiError
from vertecor.invites.tasks import mail_invite
from vertecor.logs import configure_logging, log_exception
from vertecor.resources import Resources
from vertecor.task_queue import TaskName

MAIL_RETRY_DELAYS_SECONDS = (5, 30, 120, 600)
PROCESS_START_TIMEOUT_SECONDS = 120
# Lets the API and the database answer first on a machine that they share with a busy worker.
NICE_INCREMENT = 10


def run_worker(
    resources: Resources, create_engine: Callable[[], MeasuringEngine], process_count: int
) -> None:
    """Block until shutdown. Each of `process_count` processes calls `create_engine` once."""
    os.nice(NICE_INCREMENT)
    settings = resources.settings
    celery = resources.tasks.celery
    get_engine = cache(create_engine)

    @celery.task(name=TaskName.ANALYZE.value)
    def analyze() -> None:
        run_queued_analyses(resources, get_engine())

    @celery.task(name=TaskName.CLEAN_UP.value)
    def clean_up_periodically() -> None:
        clean_up(resources)

    _register_mail_task(resources, TaskName.MAIL_INVITE, mail_invite)
    _register_mail_task(resources, TaskName.MAIL_RESET_CODE, mail_reset_code)
    signals.setup_logging.connect(lambda **_: configure_logging(), weak=False)
    signals.worker_process_init.connect(lambda **_: get_engine(), weak=False)
    scheduler = Thread(target=_publish_periodic_tasks, args=(resources,), daemon=True)
    signals.worker_ready.connect(lambda **_: scheduler.start(), weak=False)
    _discard_inherited_connections()
    celery.conf.update(
        # Unlimited: on the SQL transport, a worker at its prefetch limit stalls for 2 s.
        worker_prefetch_multiplier=0,
        worker_proc_alive_timeout=PROCESS_START_TIMEOUT_SECONDS,
        task_time_limit=MAX_BATCH_SECONDS + 2 * settings.analysis_timeout_seconds,
        worker_cancel_long_running_tasks_on_connection_loss=True,
    )
    celery.worker_main(
        [
            "--quiet",
            "worker",
            f"--concurrency={process_count}",
            "--without-gossip",
            "--without-mingle",
            "--without-heartbeat",
        ]
    )


def _publish_periodic_tasks(resources: Resources) -> None:
    """Replaces Celery beat, which stops publishing for good after the SQL broker disconnects."""
    while True:
        time.sleep(resources.settings.cleanup_interval_seconds)
        # `enqueue_task` logs its failure, and the next interval tries again.
        with suppress(ApiError):
            resources.tasks.enqueue_task(TaskName.CLEAN_UP)
            resources.tasks.enqueue_task(TaskName.ANALYZE)


def _register_mail_task(
    resources: Resources, name: TaskName, send: Callable[[Resources, str], None]
) -> None:
    @resources.tasks.celery.task(name=name.value)
    def send_with_retries(argument: str, retry_count: int = 0) -> None:
        # Celery's own retry logs the exception, and an SMTP error quotes the recipient.
        try:
            send(resources, argument)
        except Exception as error:
            log_exception("mail_failed", error, task=name, retry_count=retry_count)
            if retry_count < len(MAIL_RETRY_DELAYS_SECONDS):
                delay = MAIL_RETRY_DELAYS_SECONDS[retry_count]
                send_with_retries.apply_async((argument, retry_count + 1), countdown=delay)


def _discard_inherited_connections() -> None:
    """Keep a forked process from using the sockets of its parent's pools, the broker's included."""

    @event.listens_for(Pool, "connect")
    def record_process(_: object, entry: ConnectionPoolEntry) -> None:
        entry.info["process_id"] = os.getpid()

    @event.listens_for(Pool, "checkout")
    def check_process(_: object, entry: Any, proxy: Any) -> None:  # noqa: ANN401
        if entry.info["process_id"] != os.getpid():
            entry.dbapi_connection = proxy.dbapi_connection = None
            raise DisconnectionError("The connection belongs to the parent process")
