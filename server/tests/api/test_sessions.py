from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support.accounts import PASSWORD, create_bearer_headers
from tests.support.requests import get_error, log_in, register
from vertecor.auth.models import AccessToken, User
from vertecor.clock import get_current_time


def test_login_ignores_letter_case_and_spaces_in_the_email(client, clinician):
    response = log_in(client, f" {clinician.email.upper()} ")

    assert response.json()["profile"]["userId"] == str(clinician.user_id)


@pytest.mark.parametrize("password", ["wrong password", "x" * 100])
def test_wrong_password_and_unknown_email_get_the_same_response(client, clinician, password):
    wrong_password = log_in(client, clinician.email, password)

    assert get_error(wrong_password) == (403, "invalid_credentials")
    assert wrong_password.json() == log_in(client, "nobody@example.com", password).json()


def test_password_matches_in_either_unicode_form(client, accounts, admin):
    register(client, accounts.create_invite(admin.clinic_id), password="caf\u00e9 password")

    assert log_in(client, "new@example.com", "cafe\u0301 password").status_code == 200


def test_password_and_token_are_stored_hashed(client, resources, accounts, admin):
    token = register(client, accounts.create_invite(admin.clinic_id)).json()["token"]

    with resources.database.begin() as session:
        password_hash = session.scalar(
            select(User.password_hash).filter_by(email="new@example.com")
        )
        token_hashes = session.scalars(select(AccessToken.token_hash)).all()
    assert password_hash.startswith("$2b$")
    assert PASSWORD not in password_hash
    assert token.encode() not in token_hashes


def test_logout_revokes_only_its_own_token(client, clinician):
    other_headers = create_bearer_headers(log_in(client, clinician.email).json()["token"])

    assert client.post("/auth/logout", headers=clinician.headers).status_code == 204

    assert get_error(client.get("/me", headers=clinician.headers)) == (401, "unauthorized")
    assert client.get("/me", headers=other_headers).status_code == 200


def test_unused_token_expires_after_30_days(client, clinician, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=30))

    assert get_error(client.get("/me", headers=clinician.headers)) == (401, "unauthorized")


def test_each_use_extends_a_token(client, clinician, time_machine):
    for _ in range(3):
        time_machine.move_to(get_current_time() + timedelta(days=29))

        assert client.get("/me", headers=clinician.headers).status_code == 200
