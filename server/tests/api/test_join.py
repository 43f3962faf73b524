from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.support.accounts import CLINIC_NAME, create_bearer_headers
from tests.support.requests import get_error, log_in, register, run_in_parallel
from vertecor.auth.models import User
from vertecor.clinics.models import Role
from vertecor.clock import get_current_time


@pytest.fixture
def invite(accounts, admin):
    return accounts.create_invite(admin.clinic_id)


def validate_invite(client, invite):
    return client.post("/join/validate", json=invite)


def count_users(resources):
    with resources.database.begin() as session:
        return session.scalar(select(func.count(User.id)))


def test_valid_invite_returns_the_clinic_name_and_role(client, invite):
    response = validate_invite(client, invite)

    assert response.json() == {"clinicName": CLINIC_NAME, "role": "clinician"}


def test_letter_case_spaces_and_hyphens_are_ignored(client, invite):
    code = invite["inviteCode"].lower()
    typed = {
        "clinicId": f" {invite['clinicId'].lower()}\n",
        "inviteCode": f"{code[:4]} - {code[4:]}",
    }

    response = register(client, typed, email="  New@Example.COM ", displayName=" New   vet ")

    profile = response.json()["profile"]
    assert (profile["email"], profile["displayName"]) == ("new@example.com", "New vet")


def test_unknown_clinic_is_refused(client, invite):
    response = validate_invite(client, {**invite, "clinicId": "NOSUCHID"})

    assert get_error(response) == (404, "unknown_clinic")


def test_code_of_another_clinic_is_unknown(client, accounts, invite):
    response = validate_invite(client, {**invite, "clinicId": accounts.create_clinic()})

    assert get_error(response) == (404, "unknown_invite")


def test_invite_expires_after_14_days(client, resources, invite, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=13, hours=23))
    assert validate_invite(client, invite).status_code == 200

    time_machine.shift(timedelta(hours=1))

    assert register(client, invite).json() == {
        "code": "invite_expired",
        "message": "Invite expired",
    }
    assert count_users(resources) == 1


def test_revoked_invite_is_refused(client, admin, invite):
    client.post(f"/invites/{invite['inviteCode']}/revoke", headers=admin.headers)

    assert get_error(validate_invite(client, invite)) == (410, "invite_revoked")
    assert get_error(register(client, invite)) == (410, "invite_revoked")


def test_registration_signs_in_with_the_role_of_the_invite(client, accounts, admin):
    session = register(client, accounts.create_invite(admin.clinic_id, Role.ADMIN)).json()

    profile = client.get("/me", headers=create_bearer_headers(session["token"])).json()

    assert profile == session["profile"]
    assert profile["role"] == "admin"
    assert profile["clinic"] == {"id": admin.clinic_id, "name": CLINIC_NAME, "tier": "free"}


def test_invite_works_once(client, invite):
    register(client, invite)

    assert get_error(register(client, invite, email="other@example.com")) == (410, "invite_used")


def test_exactly_one_of_racing_requests_joins(client, resources, invite):
    responses = run_in_parallel(
        20, lambda index: register(client, invite, email=f"user{index}@example.com")
    )

    assert sorted(map(get_error, responses)) == [(201, None)] + [(410, "invite_used")] * 19
    assert count_users(resources) == 2


def test_registration_can_be_repeated_after_a_lost_response(client, invite):
    first_profile = register(client, invite).json()["profile"]

    assert register(client, invite).json()["profile"] == first_profile


def test_refused_registration_leaves_the_invite_active(client, admin, invite):
    response = register(client, invite, email=admin.email, password="another password")

    assert get_error(response) == (409, "registration_refused")
    assert validate_invite(client, invite).status_code == 200


def test_registration_without_a_valid_invite_reveals_no_account(client, admin, invite):
    wrong_invite = {**invite, "inviteCode": "NOSUCHID"}

    existing = register(client, wrong_invite, email=admin.email, password="another password")

    assert existing.json() == register(client, wrong_invite).json()


def test_removed_member_joins_another_clinic_by_signing_in(client, accounts, admin, clinician):
    client.delete(f"/members/{clinician.user_id}", headers=admin.headers)
    invite = accounts.create_invite(accounts.create_clinic())

    response = log_in(client, clinician.email, invite=invite)

    assert response.json()["profile"]["clinic"]["id"] == invite["clinicId"]
    assert get_error(validate_invite(client, invite)) == (410, "invite_used")


def test_member_cannot_join_a_second_clinic(client, accounts, clinician):
    invite = accounts.create_invite(accounts.create_clinic())

    assert get_error(log_in(client, clinician.email, invite=invite)) == (409, "already_member")


def test_member_who_signs_in_with_an_invite_does_not_use_it(client, admin, invite):
    assert log_in(client, admin.email, invite=invite).json()["profile"]["role"] == "admin"
    assert validate_invite(client, invite).status_code == 200


def test_admin_invite_promotes_a_clinician(client, accounts, clinician):
    invite = accounts.create_invite(clinician.clinic_id, Role.ADMIN)

    assert log_in(client, clinician.email, invite=invite).json()["profile"]["role"] == "admin"
    assert get_error(validate_invite(client, invite)) == (410, "invite_used")


def test_revoked_admin_invite_promotes_nobody(client, accounts, admin, clinician):
    invite = accounts.create_invite(clinician.clinic_id, Role.ADMIN)
    client.post(f"/invites/{invite['inviteCode']}/revoke", headers=admin.headers)

    assert log_in(client, clinician.email, invite=invite).json()["profile"]["role"] == "clinician"
