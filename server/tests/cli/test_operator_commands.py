import re
from functools import partial

import pytest
from typer.testing import CliRunner

from tests.support.database import create_empty_database
from tests.support.network import LOOPBACK, find_free_port
from tests.support.requests import get_error, log_in, post_bug_report, register
from vertecor import worker
from vertecor.cli.main import create_cli
from vertecor.engine import measuring


@pytest.fixture
def run_command(database_url):
    def invoke_cli(*arguments, **variables):
        environment = {"DATABASE_URL": database_url, "COLUMNS": "120", **variables}
        return CliRunner().invoke(create_cli(), arguments, env=environment, catch_exceptions=False)

    return invoke_cli


def parse_invite(output):
    match = re.search(r"Clinic ID: (\w+)\nAdmin invite code: (\w+)", output)
    return {"clinicId": match[1], "inviteCode": match[2]}


def test_created_clinic_admits_its_first_admin(client, run_command):
    invite = parse_invite(run_command("clinic", "create", " New  clinic", "--tier", "Pro").output)

    profile = register(client, invite).json()["profile"]

    assert profile["role"] == "admin"
    assert profile["clinic"] == {"id": invite["clinicId"], "name": "New clinic", "tier": "pro"}


def test_new_admin_invite_works(client, clinician, run_command):
    invite = parse_invite(run_command("clinic", "invite", clinician.clinic_id.lower()).output)

    assert register(client, invite).json()["profile"]["role"] == "admin"


def test_set_tier_applies_to_signed_in_members(client, clinician, run_command):
    run_command("clinic", "set-tier", clinician.clinic_id, "pro")

    assert client.get("/me", headers=clinician.headers).json()["clinic"]["tier"] == "pro"


def test_list_sums_the_usage_of_all_members(accounts, admin, clinician, run_command):
    accounts.add_usage(admin, previews=3, saves=1)
    accounts.add_usage(clinician, previews=4, saves=2)

    assert re.search(rf"{admin.clinic_id}.*free\W+2\W+7\W+3", run_command("clinic", "list").output)
    assert re.search(
        r"free\W+2\W+0\W+0", run_command("clinic", "list", "--month", "2020-01").output
    )


def test_only_the_account_of_a_removed_member_can_be_deleted(client, admin, clinician, run_command):
    assert run_command("delete-account", clinician.email).exit_code == 1
    client.delete(f"/members/{clinician.user_id}", headers=admin.headers)

    run_command("delete-account", clinician.email.upper())

    assert get_error(log_in(client, clinician.email)) == (403, "invalid_credentials")


def test_bug_reports_are_listed_without_escape_sequences(client, clinician, run_command):
    post_bug_report(client, clinician, description="It failed\x1b]0;title\x07")

    output = run_command("bug-reports").output

    assert all(text in output for text in ("It failed", clinician.email, "Test phone"))
    assert "\x1b" not in output


@pytest.mark.parametrize(
    ("arguments", "variables", "expected_text"),
    [
        (("clinic", "invite", "NOSUCHID"), {}, "Unknown clinic"),
        (("clinic", "create", " "), {}, "NAME must have"),
        (("migrate",), {"DATABASE_URL": None}, "DATABASE_URL"),
        (("migrate",), {"DATABASE_URL": "sqlite://"}, "must start with postgresql://"),
        (("serve",), {"MEDIA_DIRECTORY": None}, "MEDIA_DIRECTORY"),
    ],
)
def test_mistake_gets_one_line_that_names_it(run_command, arguments, variables, expected_text):
    result = run_command(*arguments, **variables)

    assert (result.exit_code, len(result.output.splitlines())) == (1, 1)
    assert expected_text in result.output


def test_stopped_database_gets_one_line(run_command):
    result = run_command("migrate", DATABASE_URL=f"postgresql://{LOOPBACK}:{find_free_port()}/db")

    assert (result.exit_code, len(result.output.splitlines())) == (1, 1)
    assert "cannot use DATABASE_URL" in result.output


def test_unmigrated_database_names_the_command_to_run(run_command):
    with create_empty_database() as empty_url:
        assert "vertecor migrate" in run_command("clinic", "list", DATABASE_URL=empty_url).output


def test_worker_refuses_to_start_without_its_model(run_command, tmp_path, monkeypatch):
    monkeypatch.setattr(measuring, "Engine", partial(measuring.Engine, weights_directory=tmp_path))
    monkeypatch.setattr(worker, "run_worker", lambda *_: pytest.fail("the worker started"))

    result = run_command(
        "worker",
        MEDIA_DIRECTORY=str(tmp_path),
        MAIL_FROM="vertecor@example.com",
        SMTP_HOST=LOOPBACK,
    )

    assert (result.exit_code, len(result.output.splitlines())) == (1, 1)
    assert "cannot load the model" in result.output
