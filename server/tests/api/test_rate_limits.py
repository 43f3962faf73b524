from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from tests.support.requests import get_error, log_in, register, run_in_parallel
from vertecor.app import create_app
from vertecor.clock import get_current_time

RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
def setting_overrides():
    return {
        "rate_limit_failures_per_email": 3,
        "rate_limit_failures_per_address": 5,
        "rate_limit_resets_per_email": 2,
        "rate_limit_invites_per_clinic": 2,
    }


def fail_logins(client, email, count):
    for _ in range(count):
        assert log_in(client, email, "wrong password").status_code == 403


def test_repeated_failures_block_the_email_and_say_for_how_long(client, clinician):
    fail_logins(client, clinician.email, 3)

    response = log_in(client, clinician.email)

    assert get_error(response) == RATE_LIMITED
    assert response.json()["message"] == "Too many attempts. Try again in 15 minutes."
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_unknown_email_is_limited_in_the_same_way(client):
    fail_logins(client, "nobody@example.com", 3)

    assert get_error(log_in(client, "nobody@example.com")) == RATE_LIMITED


def test_limit_ends_with_its_window(client, clinician, time_machine):
    fail_logins(client, clinician.email, 3)

    time_machine.move_to(get_current_time() + timedelta(minutes=15))

    assert log_in(client, clinician.email).status_code == 200


def test_limit_holds_across_api_instances_and_addresses(client, resources, clinician):
    fail_logins(client, clinician.email, 3)

    other_client = TestClient(create_app(resources), client=("other-client", 1))

    assert get_error(log_in(other_client, clinician.email)) == RATE_LIMITED


def test_parallel_guesses_cannot_pass_the_limit(client, clinician):
    responses = run_in_parallel(20, lambda _: log_in(client, clinician.email, "wrong password"))

    assert sorted(response.status_code for response in responses) == [403] * 3 + [429] * 17


def test_successful_logins_are_not_counted(client, clinician):
    assert {log_in(client, clinician.email).status_code for _ in range(10)} == {200}


def test_blocked_email_does_not_block_colleagues_at_the_same_address(client, admin, clinician):
    for _ in range(10):
        log_in(client, clinician.email, "wrong password")

    assert log_in(client, admin.email).status_code == 200


def test_wrong_invite_codes_block_the_address(client, accounts, admin):
    invite = accounts.create_invite(admin.clinic_id)
    for index in range(5):
        client.post("/join/validate", json={**invite, "inviteCode": f"WRONG{index}"})

    assert get_error(client.post("/join/validate", json=invite)) == RATE_LIMITED
    assert get_error(register(client, invite)) == RATE_LIMITED


def test_reset_requests_are_limited_per_email(client, clinician):
    body = {"email": clinician.email}

    statuses = [client.post("/auth/password-reset", json=body).status_code for _ in range(3)]

    assert statuses == [204, 204, 429]


def test_wrong_reset_codes_are_limited_apart_from_passwords(client, clinician):
    body = {"email": clinician.email, "code": "ACDEFGHJ", "password": "a new password"}

    responses = [client.post("/auth/password-reset/confirm", json=body) for _ in range(4)]

    assert [response.status_code for response in responses] == [403, 403, 403, 429]
    assert log_in(client, clinician.email).status_code == 200


def test_invites_are_limited_per_clinic(client, admin):
    body = {"role": "clinician"}

    responses = [client.post("/invites", json=body, headers=admin.headers) for _ in range(3)]

    assert [response.status_code for response in responses] == [201, 201, 429]
