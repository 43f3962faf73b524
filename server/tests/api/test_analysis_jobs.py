import io
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from PIL import Image
from sqlalchemy import select

from tests.support.fakes import MEASUREMENT, FakeEngine
from tests.support.requests import get_counters, get_error, get_job, get_job_outcome, start_job
from tests.support.waiting import wait_until
from vertecor.analysis import service, tasks
from vertecor.analysis.models import AnalysisJob
from vertecor.cleanup import clean_up
from vertecor.clock import get_current_time
from vertecor.engine.results import Reason, UnmeasurableError


def get_stored_results(resources):
    with resources.database.begin() as session:
        return session.scalars(select(AnalysisJob.result)).all()


def test_finished_job_returns_the_whole_measurement(client, clinician, complete_job):
    job_path = complete_job(clinician)

    assert get_job(client, clinician, job_path) == {
        **MEASUREMENT.model_dump(),
        "state": "done",
        "error": None,
        "overlayUrl": f"{job_path}/overlay",
        "thumbnailUrl": f"{job_path}/thumbnail",
    }


def test_queued_job_has_every_result_field_as_null(client, clinician):
    job = get_job(client, clinician, start_job(client, clinician), wait=0.05)

    assert job.pop("state") == "queued"
    assert set(job) >= set(MEASUREMENT.model_dump())
    assert set(job.values()) == {None}


@pytest.mark.parametrize("name", ["overlay", "thumbnail"])
def test_result_images_are_jpeg(client, clinician, complete_job, name):
    response = client.get(f"{complete_job(clinician)}/{name}", headers=clinician.headers)

    assert response.headers["Content-Type"] == "image/jpeg"
    assert Image.open(io.BytesIO(response.content)).format == "JPEG"


def test_upload_is_deleted_after_the_result(clinician, complete_job, list_media_files):
    complete_job(clinician)

    suffixes = [path.suffixes for path in list_media_files()]
    assert suffixes == [[".overlay", ".jpg"], [".thumbnail", ".jpg"]]


def test_long_polls_hold_no_thread_or_connection_and_wake_on_the_result(
    client, clinician, run_jobs, monkeypatch
):
    poll_count = 50  # More than the 40 threads and the 10 pooled connections.
    reads = []
    read_job = service._read_job
    monkeypatch.setattr(service, "_read_job", lambda *args: reads.append(1) or read_job(*args))
    # Without rechecks, only a notification can end a poll before its 30 s.
    monkeypatch.setattr(service, "RECHECK_INTERVAL_SECONDS", 3600)
    job_path = start_job(client, clinician)

    with ThreadPoolExecutor(poll_count) as executor:
        polls = [
            executor.submit(get_job, client, clinician, job_path, 30) for _ in range(poll_count)
        ]
        wait_until(lambda: len(reads) >= poll_count, "every poll has read the job")
        run_jobs()

        assert {poll.result(timeout=25)["state"] for poll in polls} == {"done"}


def test_unmeasurable_image_counts_and_is_not_run_again(
    client, clinician, run_jobs, list_media_files
):
    engine = FakeEngine(UnmeasurableError(Reason.OUT_OF_RANGE))
    for _ in range(2):
        job_path = start_job(client, clinician, "key")
        run_jobs(engine)

    job = get_job(client, clinician, job_path)
    assert (job["error"], job["reason"], job["vhs"]) == ("could_not_measure", "out_of_range", None)
    assert (len(engine.calls), get_counters(client, clinician)) == (1, (1, 0))
    assert list_media_files() == []


def test_engine_error_is_not_counted(client, clinician, run_jobs, list_media_files):
    job_path = start_job(client, clinician)

    run_jobs(FakeEngine(RuntimeError("inference failed")))

    assert get_job_outcome(client, clinician, job_path) == ("failed", "server_error")
    assert get_counters(client, clinician) == (0, 0)
    assert list_media_files() == []


def test_retry_after_a_server_error_runs_again(client, clinician, run_jobs, complete_job):
    job_path = start_job(client, clinician, "key")
    run_jobs(FakeEngine(RuntimeError("inference failed")))

    complete_job(clinician, "key")

    assert get_job_outcome(client, clinician, job_path) == ("done", None)
    assert get_counters(client, clinician) == (1, 0)


def test_confirmation_deletes_the_result_and_images(
    client, resources, clinician, complete_job, list_media_files
):
    job_path = complete_job(clinician)

    for _ in range(2):
        assert client.delete(job_path, headers=clinician.headers).status_code == 204

    assert (get_stored_results(resources), list_media_files()) == ([None], [])
    assert get_error(client.get(f"{job_path}/overlay", headers=clinician.headers))[0] == 404
    assert get_counters(client, clinician) == (1, 0)


def test_cleanup_deletes_an_unconfirmed_result_after_10_minutes(
    resources, clinician, complete_job, list_media_files, time_machine
):
    complete_job(clinician)
    time_machine.move_to(get_current_time() + timedelta(minutes=5))
    clean_up(resources)
    assert len(list_media_files()) == 2

    time_machine.shift(timedelta(minutes=5))
    clean_up(resources)

    assert (get_stored_results(resources), list_media_files()) == ([None], [])


def test_expired_result_runs_again_for_free_even_at_the_limit(
    client, accounts, complete_job, time_machine
):
    time_machine.move_to("2030-03-15T12:00:00Z")
    clinician = accounts.create_member()
    accounts.add_usage(clinician, previews=6)
    job_path = complete_job(clinician, "key")
    time_machine.shift(timedelta(minutes=10))
    assert get_job_outcome(client, clinician, job_path) == ("failed", "result_expired")

    complete_job(clinician, "key")

    assert get_job_outcome(client, clinician, job_path) == ("done", None)
    assert get_counters(client, clinician) == (7, 0)


def test_cancelled_queued_job_never_runs(client, clinician, run_jobs, list_media_files):
    engine = FakeEngine()
    job_path = start_job(client, clinician)

    client.delete(job_path, headers=clinician.headers)
    run_jobs(engine)

    assert (engine.calls, list_media_files()) == ([], [])
    assert get_job_outcome(client, clinician, job_path) == ("failed", "cancelled")


def test_job_cancelled_while_analyzing_is_not_counted(
    client, clinician, run_jobs, list_media_files
):
    job_path = start_job(client, clinician)

    run_jobs(FakeEngine(side_effect=lambda: client.delete(job_path, headers=clinician.headers)))

    assert get_job_outcome(client, clinician, job_path) == ("failed", "cancelled")
    assert (get_counters(client, clinician), list_media_files()) == ((0, 0), [])


def test_job_that_no_worker_takes_times_out(client, clinician, list_media_files, time_machine):
    job_path = start_job(client, clinician)

    time_machine.move_to(get_current_time() + timedelta(minutes=5))

    assert get_job_outcome(client, clinician, job_path) == ("failed", "server_error")
    assert list_media_files() == []


def test_late_worker_does_not_overwrite_a_retry(client, clinician, run_jobs, time_machine):
    def time_out_and_retry():
        time_machine.move_to(get_current_time() + timedelta(seconds=21))
        start_job(client, clinician, "key")
        run_jobs()

    job_path = start_job(client, clinician, "key")

    run_jobs(FakeEngine(RuntimeError("late failure"), time_out_and_retry))

    assert client.get(f"{job_path}/overlay", headers=clinician.headers).status_code == 200
    assert get_counters(client, clinician) == (1, 0)


def test_result_keeps_its_images_when_the_commit_is_not_acknowledged(
    client, clinician, run_jobs, monkeypatch
):
    record_outcome = tasks._record_outcome

    def commit_and_disconnect(*arguments):
        record_outcome(*arguments)
        raise ConnectionResetError

    monkeypatch.setattr(tasks, "_record_outcome", commit_and_disconnect)
    job_path = start_job(client, clinician)

    with pytest.raises(ConnectionResetError):
        run_jobs()

    assert client.get(f"{job_path}/overlay", headers=clinician.headers).status_code == 200
