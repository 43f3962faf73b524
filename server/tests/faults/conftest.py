"""One API process and one worker process, on a PostgreSQL server of their own."""

import sys

import pytest

from tests.support.database_server import run_database_server
from tests.support.stack import open_stack
from vertecor.clinics.models import Role
from vertecor.schema_migrations import migrate_database
from vertecor.settings import DatabaseSettings, Settings

HIGH_RATE_LIMITS = {
    name.upper(): "1000000" for name in Settings.model_fields if name.startswith("rate_limit_")
}


@pytest.fixture(scope="package")
def database_server():
    with run_database_server() as server:
        migrate_database(DatabaseSettings(database_url=server.url, broker_url=None))
        yield server


@pytest.fixture(scope="package")
def shared_stack(database_server, smtp_server, tmp_path_factory):
    with open_stack(
        database_server.url,
        tmp_path_factory.mktemp("stack"),
        SMTP_PORT=str(smtp_server.port),
        CLEANUP_INTERVAL_SECONDS="1",
        ANALYSIS_TIMEOUT_SECONDS="120",
        **HIGH_RATE_LIMITS,
    ) as stack:
        yield stack


@pytest.fixture
def gate_path(shared_stack):
    """While this file exists, the worker blocks in the engine."""
    path = shared_stack.directory / "gate"
    yield path
    path.unlink(missing_ok=True)


@pytest.fixture
def start_worker(shared_stack, gate_path):
    command = [sys.executable, "-m", "tests.support.gated_worker", str(gate_path)]
    return lambda: shared_stack.start_process("worker", command)


@pytest.fixture
def stack(shared_stack, start_worker):
    """Restarts the processes that an earlier test killed."""
    if "worker" not in shared_stack.processes:
        start_worker()
    if "api" not in shared_stack.processes:
        shared_stack.start_api()
    for name, process in shared_stack.processes.items():
        assert process.poll() is None, shared_stack.read_log(name)
    return shared_stack


@pytest.fixture
def account(stack):
    return stack.accounts.create_member(role=Role.ADMIN)


@pytest.fixture
def list_new_files(stack):
    """Lists the media files that did not exist at the start of the test."""
    media_directory = stack.resources.settings.media_directory
    old_paths = set(media_directory.rglob("*.*"))
    return lambda: sorted(set(media_directory.rglob("*.*")) - old_paths)
