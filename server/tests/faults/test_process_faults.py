import os
import resource
import signal
from contextlib import contextmanager

import psutil
import pytest
from sqlalchemy import text, update

from tests.support.images import create_jpeg
from tests.support.requests import (
    get_counters,
    get_error,
    get_job_outcome,
    measure_image,
    post_analysis,
    start_job,
    wait_for_job,
)
from tests.support.waiting import TIMEOUT_SECONDS, wait_until
from vertecor.analysis.models import AnalysisJob
from vertecor.clock import get_current_time


@pytest.fixture
def start_blocked_job(stack, account, gate_path):
    """Returns the path of a job that is in the engine, and the id of its worker process."""

    def start_and_wait():
        gate_path.touch()
        job_path = start_job(stack.client, account, "key")
        return job_path, int(wait_until(gate_path.read_text, "the engine has started"))

    return start_and_wait


def pass_job_deadlines(stack, account):
    with stack.resources.database.begin() as session:
        session.execute(
            update(AnalysisJob)
            .filter_by(user_id=account.user_id, state="analyzing")
            .values(expires_at=get_current_time())
        )


def assert_failed_cleanly_and_retry_succeeds(stack, account, job_path, list_new_files):
    assert wait_for_job(stack.client, account, job_path)["error"] == "server_error"
    assert get_counters(stack.client, account) == (0, 0)
    wait_until(lambda: not list_new_files(), "the job's files are deleted")

    assert measure_image(stack.client, account, "key")["state"] == "done"
    assert get_counters(stack.client, account) == (1, 0)


def wait_for_new_log_line(stack, fragment, trigger=lambda: None):
    old_count = stack.read_log("worker").count(fragment)
    trigger()
    wait_until(
        lambda: stack.read_log("worker").count(fragment) > old_count, f"{fragment} is logged"
    )


@contextmanager
def limit_file_size(process_id, max_bytes):
    """Writes past `max_bytes` fail with an `OSError` part way, as they do on a full disk."""
    process = psutil.Process(process_id)
    original_limits = process.rlimit(resource.RLIMIT_FSIZE)
    process.rlimit(resource.RLIMIT_FSIZE, (max_bytes, original_limits[1]))
    try:
        yield
    finally:
        process.rlimit(resource.RLIMIT_FSIZE, original_limits)


requires_prlimit = pytest.mark.skipif(not psutil.LINUX, reason="prlimit exists only on Linux")


def test_pool_process_killed_mid_job(stack, account, start_blocked_job, gate_path, list_new_files):
    job_path, process_id = start_blocked_job()

    os.kill(process_id, signal.SIGKILL)
    gate_path.unlink()
    pass_job_deadlines(stack, account)

    assert_failed_cleanly_and_retry_succeeds(stack, account, job_path, list_new_files)


def test_worker_killed_mid_job_loses_no_queued_job(
    stack, account, start_blocked_job, start_worker, gate_path
):
    running_job_path, _ = start_blocked_job()
    queued_job_path = start_job(stack.client, account)

    stack.kill_process("worker")
    gate_path.unlink()
    pass_job_deadlines(stack, account)
    start_worker()

    assert wait_for_job(stack.client, account, queued_job_path)["state"] == "done"
    assert get_job_outcome(stack.client, account, running_job_path) == ("failed", "server_error")
    assert get_counters(stack.client, account) == (1, 0)


def test_worker_finishes_its_job_before_a_graceful_shutdown(
    stack, account, start_blocked_job, gate_path
):
    job_path, _ = start_blocked_job()
    worker = stack.processes["worker"]

    worker.terminate()
    gate_path.unlink()

    assert worker.wait(TIMEOUT_SECONDS) == 0
    stack.kill_process("worker")
    assert get_job_outcome(stack.client, account, job_path) == ("done", None)


def test_job_finishes_across_an_api_restart(stack, account, start_blocked_job, gate_path):
    job_path, _ = start_blocked_job()

    stack.kill_process("api")
    gate_path.unlink()
    stack.start_api()

    assert wait_for_job(stack.client, account, job_path)["state"] == "done"
    assert get_counters(stack.client, account) == (1, 0)


@pytest.mark.parametrize("mode", ["fast", "immediate"], ids=["shutdown", "crash"])
def test_database_outage_is_a_503_and_loses_no_saved_record(stack, account, database_server, mode):
    job_path = start_job(stack.client, account)
    wait_for_job(stack.client, account, job_path)
    stack.client.post(f"{job_path}/save", headers=account.headers)

    with database_server.cause_outage(mode):
        responses = [
            stack.client.get("/health"),
            stack.client.get("/me", headers=account.headers),
            post_analysis(stack.client, account),
        ]

    assert {get_error(response) for response in responses} == {(503, "unavailable")}
    assert get_counters(stack.client, account) == (1, 1)
    assert measure_image(stack.client, account)["state"] == "done"


def test_database_restarted_mid_job(
    stack, account, database_server, start_blocked_job, gate_path, list_new_files
):
    job_path, _ = start_blocked_job()

    with database_server.cause_outage():
        wait_for_new_log_line(stack, "Task analyze[", trigger=gate_path.unlink)
    pass_job_deadlines(stack, account)

    assert_failed_cleanly_and_retry_succeeds(stack, account, job_path, list_new_files)


@requires_prlimit
@pytest.mark.parametrize("byte_count", [0, 2 * 2**20], ids=["in memory", "spooled to disk"])
def test_disk_full_during_the_upload(stack, account, list_new_files, byte_count):
    with limit_file_size(stack.processes["api"].pid, 1000):
        response = post_analysis(stack.client, account, "key", create_jpeg().ljust(byte_count))

    assert get_error(response) == (507, "storage_full")
    assert (get_counters(stack.client, account), list_new_files()) == ((0, 0), [])
    assert measure_image(stack.client, account, "key")["state"] == "done"


@requires_prlimit
def test_media_directory_full_while_writing_the_overlay(
    stack, account, start_blocked_job, gate_path, list_new_files
):
    job_path, process_id = start_blocked_job()

    with limit_file_size(process_id, 1000):
        gate_path.unlink()
        wait_for_job(stack.client, account, job_path)

    assert_failed_cleanly_and_retry_succeeds(stack, account, job_path, list_new_files)


def test_mail_is_sent_again_after_an_smtp_refusal(stack, account, mailbox):
    mailbox.refusal_count = 1

    stack.client.post("/auth/password-reset", json={"email": account.email})

    wait_until(
        lambda: any(message["To"] == account.email for message in mailbox.messages),
        "the reset code has arrived",
    )
    assert mailbox.refusal_count == 0
    assert account.email not in stack.read_log("worker")


def test_cleanup_resumes_after_a_broker_outage(stack, account, database_server):
    def count_messages(max_id):
        with stack.resources.database.begin() as session:
            query = text("SELECT count(*) FROM kombu_message WHERE id <= :max_id")
            return session.scalar(query, {"max_id": max_id})

    measure_image(stack.client, account)
    with database_server.cause_outage():
        wait_for_new_log_line(stack, "enqueue_failed")
    measure_image(stack.client, account)
    with stack.resources.database.begin() as session:
        last_id = session.scalar(text("SELECT last_value FROM message_id_sequence"))

    assert wait_until(lambda: count_messages(last_id) == 0, "consumed messages are deleted")


def test_worker_survives_a_database_shutdown_during_a_broker_poll(stack, account):
    # A PostgreSQL shutdown ends each session as `pg_terminate_backend` does.
    terminate_blocked_poll = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
        " AND query LIKE 'SELECT kombu_message.id%'"
    )

    def terminate_poll():
        with stack.resources.database.begin() as session:
            return session.scalar(terminate_blocked_poll)

    with stack.resources.database.begin() as locking_session:
        locking_session.execute(text("LOCK TABLE kombu_message"))
        wait_until(terminate_poll, "the worker's poll is terminated")

    assert measure_image(stack.client, account)["state"] == "done"
