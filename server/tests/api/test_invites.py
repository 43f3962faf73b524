from datetime import datetime, timedelta

from tests.support.accounts import CLINIC_NAME
from tests.support.requests import get_error, register
from vertecor.clock import get_current_time
from vertecor.codes import generate_code


def create_invite(client, admin, **fields):
    return client.post(
        "/invites", json={"role": "clinician", **fields}, headers=admin.headers
    ).json()


def revoke_invite(client, admin, code):
    return client.post(f"/invites/{code}/revoke", headers=admin.headers)


def test_new_invite_is_active_for_14_days(client, admin, deliver_mail):
    invite = create_invite(client, admin, role="admin")

    lifetime = datetime.fromisoformat(invite["expiresAt"]) - get_current_time()
    assert (invite["role"], invite["status"], len(invite["code"])) == ("admin", "active", 8)
    assert timedelta(days=13, hours=23) < lifetime <= timedelta(days=14)
    assert deliver_mail() == []


def test_codes_have_no_look_alike_characters():
    characters = set("".join(generate_code() for _ in range(1000)))

    assert characters.isdisjoint("0O1IL2Z5S8BUV")


def test_invite_is_mailed_with_the_clinic_id_and_code(client, admin, deliver_mail):
    invite = create_invite(client, admin, email=" Colleague@Example.com")

    [message] = deliver_mail()

    assert message["To"] == "colleague@example.com"
    for expected_text in (CLINIC_NAME, admin.clinic_id, invite["code"]):
        assert expected_text in message.get_content()


def test_email_cannot_add_mail_headers(client, admin):
    invite = create_invite(client, admin, email="a@example.com\r\nBcc: b@example.com")

    assert invite["code"] == "invalid_request"


def test_list_shows_each_status_newest_first(client, accounts, admin, time_machine):
    create_invite(client, admin)
    time_machine.move_to(get_current_time() + timedelta(days=15))
    register(client, accounts.create_invite(admin.clinic_id))
    revoke_invite(client, admin, create_invite(client, admin)["code"])
    create_invite(client, admin)

    invites = client.get("/invites", headers=admin.headers).json()

    assert [invite["status"] for invite in invites] == ["active", "revoked", "used", "expired"]
    assert [invite["usedByName"] for invite in invites] == [None, None, "New clinician", None]


def test_revocation_is_idempotent(client, admin):
    code = create_invite(client, admin)["code"]

    statuses = [revoke_invite(client, admin, code.lower()).json()["status"] for _ in range(2)]

    assert statuses == ["revoked", "revoked"]


def test_used_invite_cannot_be_revoked(client, accounts, admin):
    invite = accounts.create_invite(admin.clinic_id)
    register(client, invite)

    assert get_error(revoke_invite(client, admin, invite["inviteCode"])) == (410, "invite_used")
