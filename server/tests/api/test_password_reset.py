import re
from datetime import timedelta

import pytest
from aiosmtplib import SMTPException

from tests.support.accounts import create_bearer_headers
from tests.support.requests import get_error, log_in
from vertecor.clock import get_current_time
from vertecor.settings import Settings

NEW_PASSWORD = "a new password"


@pytest.fixture
def request_code(client, deliver_mail):
    def request_and_read_code(email):
        client.post("/auth/password-reset", json={"email": email})
        message = deliver_mail()[-1]
        assert message["To"] == email
        return re.search(r"Reset code: (\w{8})", message.get_content())[1]

    return request_and_read_code


def confirm_reset(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


def test_mailed_code_replaces_the_password(client, clinician, request_code):
    confirm_reset(client, clinician.email, f" {request_code(clinician.email).lower()} ")

    assert log_in(client, clinician.email, NEW_PASSWORD).status_code == 200
    assert get_error(log_in(client, clinician.email)) == (403, "invalid_credentials")


def test_reset_signs_in_and_revokes_other_tokens(client, clinician, request_code):
    token = confirm_reset(client, clinician.email, request_code(clinician.email)).json()["token"]

    assert client.get("/me", headers=create_bearer_headers(token)).status_code == 200
    assert client.get("/me", headers=clinician.headers).status_code == 401


def test_unknown_email_gets_the_same_response_and_no_mail(client, deliver_mail):
    response = client.post("/auth/password-reset", json={"email": "nobody@example.com"})

    assert response.status_code == 204
    assert deliver_mail() == []
    assert get_error(confirm_reset(client, "nobody@example.com", "ACDEFGHJ"))[1] == (
        "invalid_reset_code"
    )


def test_reset_invalidates_every_outstanding_code(client, clinician, request_code):
    codes = [request_code(clinician.email) for _ in range(2)]

    assert confirm_reset(client, clinician.email, codes[0]).status_code == 200

    for code in codes:
        assert get_error(confirm_reset(client, clinician.email, code)) == (
            403,
            "invalid_reset_code",
        )


def test_code_expires_after_30_minutes(client, clinician, request_code, time_machine):
    code = request_code(clinician.email)

    time_machine.move_to(get_current_time() + timedelta(minutes=30))

    assert get_error(confirm_reset(client, clinician.email, code)) == (403, "invalid_reset_code")


def test_code_does_not_open_another_account(client, admin, clinician, request_code):
    response = confirm_reset(client, admin.email, request_code(clinician.email))

    assert get_error(response) == (403, "invalid_reset_code")


def test_removed_member_can_reset_and_rejoin(client, accounts, admin, clinician, request_code):
    client.delete(f"/members/{clinician.user_id}", headers=admin.headers)

    response = confirm_reset(client, clinician.email, request_code(clinician.email))

    assert get_error(response) == (403, "no_clinic")
    invite = accounts.create_invite(admin.clinic_id)
    assert log_in(client, clinician.email, NEW_PASSWORD, invite=invite).status_code == 200


@pytest.mark.parametrize(
    "setting_overrides", [{"smtp_security": Settings.model_fields["smtp_security"].default}]
)
def test_code_is_not_sent_in_plain_text_by_default(clinician, mailbox, request_code):
    with pytest.raises(SMTPException, match="STARTTLS"):
        request_code(clinician.email)

    assert mailbox.messages == []
