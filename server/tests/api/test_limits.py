from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.support.fakes import FakeEngine
from tests.support.requests import (
    get_counters,
    get_error,
    post_analysis,
    run_in_parallel,
    start_job,
)
from vertecor.cleanup import clean_up
from vertecor.clinics.models import Clinic, Tier
from vertecor.clock import get_current_time
from vertecor.engine.results import Reason, UnmeasurableError

LIMIT_REACHED = (403, "limit_reached")


def save_job(client, account, job_path):
    return client.post(f"{job_path}/save", headers=account.headers)


@pytest.mark.parametrize(
    ("tier", "expected_limits"), [(Tier.FREE, (7, 5)), (Tier.PRO, (None, None))]
)
def test_profile_shows_the_limits_of_the_tier(client, accounts, tier, expected_limits):
    usage = client.get("/me", headers=accounts.create_member(tier=tier).headers).json()["usage"]

    assert (usage["previewLimit"], usage["saveLimit"]) == expected_limits


@pytest.mark.parametrize("usage", [{"previews": 7}, {"saves": 5}])
def test_either_limit_blocks_an_analysis(client, accounts, clinician, list_media_files, usage):
    accounts.add_usage(clinician, **usage)

    response = post_analysis(client, clinician)

    assert get_error(response) == LIMIT_REACHED
    assert response.json()["message"] == "Monthly limit reached — ask your clinic about Pro"
    assert list_media_files() == []


def test_limits_are_per_user(client, accounts, admin, clinician):
    accounts.add_usage(clinician, previews=7, saves=5)

    assert post_analysis(client, admin).status_code == 202


def test_20_parallel_uploads_never_pass_the_preview_limit(client, clinician, run_jobs):
    def upload_and_run(_):
        response = post_analysis(client, clinician)
        run_jobs()
        return get_error(response)

    outcomes = run_in_parallel(20, upload_and_run)

    assert sorted(outcomes) == [(202, None)] * 7 + [LIMIT_REACHED] * 13
    assert get_counters(client, clinician) == (7, 0)


def test_running_job_reserves_its_preview_until_it_fails(client, accounts, clinician, run_jobs):
    accounts.add_usage(clinician, previews=6)
    start_job(client, clinician)
    assert get_error(post_analysis(client, clinician)) == LIMIT_REACHED

    run_jobs(FakeEngine(RuntimeError("inference failed")))

    assert post_analysis(client, clinician).status_code == 202


def test_retry_of_an_uncounted_job_obeys_the_limit(client, accounts, clinician):
    client.delete(start_job(client, clinician, "key"), headers=clinician.headers)
    accounts.add_usage(clinician, previews=7)

    assert get_error(post_analysis(client, clinician, "key")) == LIMIT_REACHED


def test_20_parallel_saves_never_pass_the_save_limit(client, clinician, complete_job):
    job_paths = [complete_job(clinician) for _ in range(7)]

    responses = run_in_parallel(20, lambda index: save_job(client, clinician, job_paths[index % 7]))

    saved_paths = {response.url.path for response in responses if response.status_code == 200}
    assert len(saved_paths) == 5
    assert get_counters(client, clinician) == (7, 5)


def test_seventh_preview_can_be_saved(client, accounts, clinician, complete_job):
    accounts.add_usage(clinician, previews=6)

    usage = save_job(client, clinician, complete_job(clinician)).json()["usage"]

    assert (usage["previews"], usage["saves"]) == (7, 1)


def test_repeated_save_counts_once_and_succeeds_at_the_limit(
    client, accounts, clinician, complete_job
):
    accounts.add_usage(clinician, saves=4)
    job_path = complete_job(clinician)

    assert [save_job(client, clinician, job_path).status_code for _ in range(2)] == [200, 200]
    assert get_counters(client, clinician) == (1, 5)


def test_save_works_long_after_the_result_was_deleted(
    client, resources, clinician, complete_job, time_machine
):
    job_path = complete_job(clinician)
    time_machine.move_to(get_current_time() + timedelta(days=20))
    clean_up(resources)

    assert save_job(client, clinician, job_path).json()["usage"]["saves"] == 1


def test_job_without_a_measurement_cannot_be_saved(client, clinician, run_jobs):
    job_path = start_job(client, clinician)
    assert get_error(save_job(client, clinician, job_path)) == (409, "not_measured")

    run_jobs(FakeEngine(UnmeasurableError(Reason.BLUR)))

    assert get_error(save_job(client, clinician, job_path)) == (409, "not_measured")


def test_counters_reset_at_the_utc_month_boundary(client, accounts, time_machine):
    # In Auckland, it is already the afternoon of 1 January.
    last_second = datetime(2030, 12, 31, 23, 59, 59, tzinfo=UTC)
    time_machine.move_to(last_second.astimezone(ZoneInfo("Pacific/Auckland")), tick=False)
    clinician = accounts.create_member()
    accounts.add_usage(clinician, previews=7, saves=5)
    assert get_error(post_analysis(client, clinician)) == LIMIT_REACHED

    time_machine.shift(timedelta(seconds=1))

    usage = client.get("/me", headers=clinician.headers).json()["usage"]
    assert (usage["month"], usage["previews"], usage["saves"]) == ("2031-01", 0, 0)
    assert post_analysis(client, clinician).status_code == 202


def test_tier_is_read_on_each_request(client, resources, accounts, clinician, complete_job):
    accounts.add_usage(clinician, previews=7, saves=5)
    with resources.database.begin() as session:
        session.get_one(Clinic, clinician.clinic_id).tier = Tier.PRO

    save_job(client, clinician, complete_job(clinician))

    assert get_counters(client, clinician) == (8, 6)
