from datetime import timedelta

from sqlalchemy import func, select

from tests.support.requests import log_in, start_job
from vertecor.auth.models import AccessToken, PasswordResetCode
from vertecor.cleanup import clean_up
from vertecor.clock import get_current_time
from vertecor.rate_limits.models import RateLimitCounter


def count_expiring_rows(resources):
    with resources.database.begin() as session:
        return [
            session.scalar(select(func.count()).select_from(model))
            for model in (AccessToken, PasswordResetCode, RateLimitCounter)
        ]


def test_rows_are_deleted_once_they_expire(client, resources, admin, deliver_mail, time_machine):
    log_in(client, admin.email)
    client.post("/auth/password-reset", json={"email": admin.email})
    deliver_mail()
    clean_up(resources)
    assert count_expiring_rows(resources) == [2, 1, 4]

    time_machine.move_to(get_current_time() + timedelta(days=31))
    clean_up(resources)

    assert count_expiring_rows(resources) == [0, 0, 0]


def test_orphan_file_is_deleted_and_a_queued_upload_is_kept(
    client, resources, clinician, list_media_files, time_machine
):
    start_job(client, clinician)
    live_files = list_media_files()
    resources.media.write_file("analysis/orphan.upload.npy", b"pixels")

    time_machine.move_to(get_current_time() + timedelta(minutes=2))
    clean_up(resources)

    assert list_media_files() == live_files


def test_file_whose_job_may_be_uncommitted_is_kept(resources, list_media_files):
    resources.media.write_file("analysis/new.upload.npy", b"pixels")

    clean_up(resources)

    assert len(list_media_files()) == 1
