"""Requests that pass authentication while their member's removal is still uncommitted."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.database import has_blocked_session
from tests.support.requests import get_error, log_in, post_bug_report
from tests.support.waiting import wait_until
from vertecor.auth.service import erase_user
from vertecor.auth.users import lock_user
from vertecor.clinics.models import Role
from vertecor.clinics.service import remove_member


@pytest.fixture
def send_during_removal(resources):
    """Commits the removal of `account` once the request has blocked on it, or has ended."""

    def remove_and_send(account, send_request, *, erases_user=False):
        with ThreadPoolExecutor(1) as executor, resources.database.begin() as session:
            remove_member(session, account.clinic_id, account.user_id)
            if erases_user:
                erase_user(session, lock_user(session, account.user_id))
                session.flush()
            response = executor.submit(send_request)
            wait_until(
                lambda: response.done() or has_blocked_session(resources.database),
                "the request ends or waits",
            )
        return response.result()

    return remove_and_send


def test_removed_admin_gets_no_new_invite(client, accounts, admin, send_during_removal):
    other_admin = accounts.create_member(admin.clinic_id, Role.ADMIN)

    response = send_during_removal(
        other_admin,
        lambda: client.post("/invites", json={"role": "admin"}, headers=other_admin.headers),
    )

    assert get_error(response) == (401, "unauthorized")


def test_promotion_of_a_removed_clinician_rejoins(client, accounts, clinician, send_during_removal):
    invite = accounts.create_invite(clinician.clinic_id, Role.ADMIN)

    response = send_during_removal(
        clinician, lambda: log_in(client, clinician.email, invite=invite)
    )

    assert response.json()["profile"]["role"] == "admin"


def test_report_of_a_deleted_account_is_refused(client, clinician, send_during_removal):
    response = send_during_removal(
        clinician, lambda: post_bug_report(client, clinician), erases_user=True
    )

    assert get_error(response) == (401, "unauthorized")
