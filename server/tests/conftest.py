"""Fixtures for API tests: real PostgreSQL and SMTP, with tasks run by the test itself."""

from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from tests.support.accounts import AccountFactory
from tests.support.database import create_migrated_database
from tests.support.fakes import FakeEngine, RecordingTaskQueue
from tests.support.network import LOOPBACK, run_mailbox
from tests.support.requests import start_job
from vertecor.analysis.tasks import run_queued_analyses
from vertecor.app import declare_app
from vertecor.auth.password_reset import mail_reset_code
from vertecor.clinics.models import Role
from vertecor.database import Base, create_database, create_database_engine
from vertecor.invites.tasks import mail_invite
from vertecor.resources import create_resources
from vertecor.settings import DatabaseSettings, Settings
from vertecor.task_queue import TaskName

MAIL_TASKS = {TaskName.MAIL_INVITE: mail_invite, TaskName.MAIL_RESET_CODE: mail_reset_code}


@pytest.fixture(scope="session")
def database_url():
    with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
def database_engine(database_url):
    """Shared, so that tests reuse its connections and compiled statements."""
    engine = create_database_engine(DatabaseSettings(database_url=database_url))
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def smtp_server():
    with run_mailbox() as mailbox:
        yield mailbox


@pytest.fixture
def mailbox(smtp_server):
    smtp_server.messages.clear()
    return smtp_server


@pytest.fixture
def setting_overrides():
    """A test module or a parametrized test replaces this fixture to change settings."""
    return {}


@pytest.fixture
def settings(database_url, mailbox, tmp_path, setting_overrides):
    defaults = {
        "database_url": database_url,
        "broker_url": None,
        "media_directory": tmp_path / "media",
        "mail_from": "Vertecor <vertecor@example.com>",
        "smtp_host": LOOPBACK,
        "smtp_port": mailbox.port,
        "smtp_security": "none",
        "bcrypt_rounds": 4,
    }
    return Settings(**{**defaults, **setting_overrides})


@pytest.fixture
def resources(settings, database_engine):
    """Every table is empty at the start of a test."""
    resources = replace(
        create_resources(settings),
        database_engine=database_engine,
        database=create_database(database_engine),
        tasks=RecordingTaskQueue(settings),
    )
    with resources.database.begin() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
    return resources


@pytest.fixture(scope="session")
def app():
    return declare_app()


@pytest.fixture
def client(app, resources):
    app.state.resources = resources
    with TestClient(app) as client:
        yield client


@pytest.fixture
def accounts(resources):
    return AccountFactory(resources)


@pytest.fixture
def admin(accounts):
    """The administrator of a free clinic."""
    return accounts.create_member(role=Role.ADMIN)


@pytest.fixture
def clinician(accounts, admin):
    """A clinician in the clinic of `admin`."""
    return accounts.create_member(admin.clinic_id)


@pytest.fixture
def run_jobs(resources):
    """Runs the queued analyses, as a worker would."""
    return lambda engine=None: run_queued_analyses(resources, engine or FakeEngine())


@pytest.fixture
def complete_job(client, run_jobs):
    """Measures an image for an account, and returns the path of the job."""

    def start_and_run_job(account, key=None):
        job_path = start_job(client, account, key)
        run_jobs()
        return job_path

    return start_and_run_job


@pytest.fixture
def deliver_mail(resources, mailbox):
    """Runs the queued mail tasks, and returns all messages received in this test."""

    def run_mail_tasks():
        while resources.tasks.enqueued:
            name, *arguments = resources.tasks.enqueued.pop(0)
            MAIL_TASKS[name](resources, *arguments)
        return mailbox.messages

    return run_mail_tasks


@pytest.fixture
def list_media_files(settings):
    return lambda: sorted(path for path in settings.media_directory.rglob("*") if path.is_file())
