"""The backup and restore commands of the operations manual."""

import os
import re
import subprocess
from pathlib import Path

from fastapi.testclient import TestClient

from tests.support.database import create_empty_database
from tests.support.images import create_jpeg
from tests.support.requests import get_counters, log_in, post_bug_report
from tests.support.stack import CLI_PATH
from vertecor.app import create_app
from vertecor.database import Base
from vertecor.resources import create_resources
from vertecor.settings import Settings

MANUAL_PATH = Path(__file__).parents[3] / "docs" / "operations.md"


def run_manual_commands(heading, database_url, media_directory, working_directory):
    section = MANUAL_PATH.read_text(encoding="utf-8").split(f"### {heading}\n")[1]
    commands = re.search(r"```sh\n(.*?)```", section, re.DOTALL)[1]
    environment = {
        **os.environ,
        "PATH": f"{Path(CLI_PATH).parent}{os.pathsep}{os.environ['PATH']}",
        "DATABASE_URL": database_url,
        "BROKER_URL": "",
        "MEDIA_DIRECTORY": str(media_directory),
    }
    subprocess.run(["sh", "-ec", commands], cwd=working_directory, env=environment, check=True)


def read_all_rows(resources):
    with resources.database.begin() as session:
        return {
            table.name: session.execute(table.select().order_by(*table.primary_key)).all()
            for table in Base.metadata.sorted_tables
        }


def read_all_files(directory):
    return {path.relative_to(directory): path.read_bytes() for path in directory.rglob("*.*")}


def test_restored_server_has_every_record_and_stored_image(
    client, resources, settings, database_url, clinician, complete_job, tmp_path
):
    client.post(f"{complete_job(clinician)}/save", headers=clinician.headers)
    post_bug_report(client, clinician, create_jpeg())
    stored_files = {
        path: content
        for path, content in read_all_files(settings.media_directory).items()
        if path.parts[0] != "analysis"
    }
    run_manual_commands("Back up", database_url, settings.media_directory, tmp_path)

    with create_empty_database() as restored_url:
        restored_directory = tmp_path / "restored"
        run_manual_commands("Restore", restored_url, restored_directory, tmp_path)

        changes = {"database_url": restored_url, "media_directory": restored_directory}
        restored = create_resources(Settings(**{**settings.model_dump(), **changes}))
        restored_client = TestClient(create_app(restored))
        assert read_all_rows(restored) == read_all_rows(resources)
        assert read_all_files(restored_directory) == stored_files != {}
        assert log_in(restored_client, clinician.email).status_code == 200
        assert get_counters(restored_client, clinician) == (1, 1)
        restored.database_engine.dispose()
