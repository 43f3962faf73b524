from uuid import UUID

from tests.support.accounts import PASSWORD
from tests.support.requests import get_error, log_in, register, run_in_parallel, start_job
from vertecor.analysis.models import AnalysisJob
from vertecor.clinics.models import Role


def remove_member(client, admin, member):
    return client.delete(f"/members/{member.user_id}", headers=admin.headers)


def delete_account(client, account, password=PASSWORD):
    return client.post("/me/delete", json={"password": password}, headers=account.headers)


def test_admin_sees_this_months_usage_per_member(client, accounts, admin, clinician):
    accounts.add_usage(clinician, previews=3, saves=2)

    members = client.get("/members", headers=admin.headers).json()

    rows = [(row["email"], row["usage"]["previews"], row["usage"]["saves"]) for row in members]
    assert rows == [(admin.email, 0, 0), (clinician.email, 3, 2)]


def test_removed_member_loses_access_at_once(client, admin, clinician):
    assert remove_member(client, admin, clinician).status_code == 204

    assert get_error(client.get("/me", headers=clinician.headers)) == (401, "unauthorized")
    assert get_error(log_in(client, clinician.email)) == (403, "no_clinic")


def test_rejoining_restores_neither_old_tokens_nor_the_quota(client, accounts, admin, clinician):
    accounts.add_usage(clinician, previews=7)
    remove_member(client, admin, clinician)

    response = log_in(client, clinician.email, invite=accounts.create_invite(admin.clinic_id))

    assert response.json()["profile"]["usage"]["previews"] == 7
    assert client.get("/me", headers=clinician.headers).status_code == 401


def test_removed_admin_cannot_return_with_a_code_they_saw(client, accounts, admin):
    other_admin = accounts.create_member(admin.clinic_id, Role.ADMIN)
    invite = accounts.create_invite(admin.clinic_id, Role.ADMIN)

    remove_member(client, admin, other_admin)

    assert get_error(log_in(client, other_admin.email, invite=invite)) == (410, "invite_revoked")


def test_last_admin_cannot_be_removed(client, admin):
    assert get_error(remove_member(client, admin, admin)) == (409, "last_admin")


def test_admins_who_remove_each_other_leave_one_admin(client, accounts, admin):
    admins = [admin, accounts.create_member(admin.clinic_id, Role.ADMIN)]

    run_in_parallel(2, lambda index: remove_member(client, admins[index], admins[1 - index]))

    statuses = [client.get("/me", headers=account.headers).status_code for account in admins]
    assert sorted(statuses) == [200, 401]


def test_account_deletion_needs_the_password(client, clinician):
    response = delete_account(client, clinician, "wrong password")

    assert get_error(response) == (403, "invalid_credentials")
    assert client.get("/me", headers=clinician.headers).status_code == 200


def test_deleted_account_frees_its_email(client, accounts, clinician):
    assert delete_account(client, clinician).status_code == 204

    assert get_error(log_in(client, clinician.email)) == (403, "invalid_credentials")
    invite = accounts.create_invite(clinician.clinic_id)
    assert register(client, invite, email=clinician.email).status_code == 201


def test_account_deletion_removes_temporary_images(
    client, clinician, complete_job, list_media_files
):
    complete_job(clinician)
    start_job(client, clinician)

    delete_account(client, clinician)

    assert list_media_files() == []


def test_saved_job_outlives_its_owner(client, resources, clinician, complete_job):
    job_path = complete_job(clinician)
    client.post(f"{job_path}/save", headers=clinician.headers)

    delete_account(client, clinician)

    with resources.database.begin() as session:
        job = session.get_one(AnalysisJob, UUID(job_path.rpartition("/")[2]))
    assert (job.user_id, job.clinic_id) == (None, clinician.clinic_id)
    assert job.saved_at is not None


def test_last_admin_can_delete_their_account_only_as_the_last_member(client, admin, clinician):
    assert get_error(delete_account(client, admin)) == (409, "last_admin")

    remove_member(client, admin, clinician)

    assert delete_account(client, admin).status_code == 204
