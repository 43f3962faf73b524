import pytest
from sqlalchemy import text
from sqlalchemy.exc import DataError
from structlog.testing import capture_logs

from tests.support.requests import get_error, log_in, post_analysis, register
from vertecor.engine.decoding import MAX_UPLOAD_BYTES
from vertecor.logs import log_exception

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"email": "no-at-sign"}, "Enter a valid email address."),
        ({"password": "short"}, "Password must have at least 8 characters."),
        ({"password": "x" * 73}, "Password can have at most 72 characters."),
        ({"password": "é" * 40}, "This password is too long. Choose a shorter one."),
        ({"displayName": "   "}, "Display name is required."),
        ({"displayName": "a\0b"}, "Display name contains a character that can't be saved."),
        ({"clinicId": ""}, "Clinic ID is required."),
        ({"inviteCode": 5}, "Invite code is not valid."),
    ],
)
def test_validation_error_names_the_field(client, accounts, admin, fields, expected_message):
    response = register(client, accounts.create_invite(admin.clinic_id), **fields)

    assert response.status_code == 422
    assert response.json() == {"code": "invalid_request", "message": expected_message}


@pytest.mark.parametrize(
    "body", [b"", b"{", b"[]", b"\xff", rb'{"email": "a@example.com", "password": "\ud800"}']
)
def test_unreadable_body_is_refused(client, body):
    response = client.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


def test_unknown_route_and_method_use_the_error_format(client):
    assert get_error(client.get("/missing")) == (404, "not_found")
    assert get_error(client.put("/me")) == (405, "method_not_allowed")


def test_json_route_has_a_small_body_limit(client):
    assert get_error(log_in(client, "a" * 20_000)) == (413, "request_too_large")


def test_json_body_without_content_length_is_limited(client):
    response = client.post("/auth/login", content=iter([b" " * 20_000]), headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large")


def test_oversized_upload_names_the_limit(client, clinician):
    response = post_analysis(client, clinician, content=bytes(MAX_UPLOAD_BYTES + 2**20))

    assert get_error(response) == (413, "request_too_large")
    assert "20 MB" in response.json()["message"]


def test_unhandled_exception_hides_its_details(client, clinician, monkeypatch):
    monkeypatch.setattr("vertecor.auth.users.get_usage", lambda *_: 1 / 0)

    response = client.get("/me", headers=clinician.headers)

    assert get_error(response) == (500, "server_error")
    assert "division" not in response.text


def test_responses_forbid_caching(client, clinician):
    assert client.get("/me", headers=clinician.headers).headers["Cache-Control"] == "no-store"


def test_access_log_has_the_route_but_no_request_values(client, accounts, admin):
    code = accounts.create_invite(admin.clinic_id)["inviteCode"]

    with capture_logs() as events:
        client.post(f"/invites/{code}/revoke", headers=admin.headers)

    assert [event["route"] for event in events] == ["/invites/{code}/revoke"]
    assert code not in str(events)
    assert admin.token not in str(events)


def test_database_error_is_logged_without_its_values(resources):
    with pytest.raises(DataError) as caught, resources.database.begin() as session:
        session.execute(text("SELECT CAST(:value AS integer)"), {"value": "private".upper()})

    with capture_logs() as events:
        log_exception("failed", caught.value)

    assert events[0]["cause_type"] == "InvalidTextRepresentation"
    assert "PRIVATE" not in str(events)
