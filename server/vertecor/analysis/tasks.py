"""The worker's side of an analysis."""

import time
from datetime import timedelta
from typing import Protocol

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from vertecor.analysis.files import (
    ANALYSIS_DIRECTORY,
    RunFile,
    delete_run_files,
    get_file_name,
    write_run_file,
)
from vertecor.analysis.jobs import expire_jobs, fail_job, get_job_topic, lock_job
from vertecor.analysis.models import AnalysisJob, JobError, JobState
from vertecor.auth.users import lock_user
from vertecor.clock import get_current_time
from vertecor.engine.decoding import GrayImage
from vertecor.engine.overlay import render_overlay, render_thumbnail
from vertecor.engine.results import Framing, Measurement, Reason, UnmeasurableError
from vertecor.logs import log_exception, logger
from vertecor.media import MediaStore
from vertecor.notifications import publish_notification
from vertecor.resources import Resources
from vertecor.usage.service import add_usage

# Lets mail tasks and a shutdown proceed while the queue is long.
MAX_BATCH_SECONDS = 10
RESULT_LIFETIME = timedelta(minutes=10)
# An upload is written before its job commits, so a younger file may not be an orphan.
ORPHAN_AGE = timedelta(minutes=1)

# A measurement, the reason why the image has none, or None after a server error.
Outcome = Measurement | Reason | None


class MeasuringEngine(Protocol):
    def measure_radiograph(self, image: GrayImage, framing: Framing | None) -> Measurement: ...


def run_queued_analyses(resources: Resources, engine: MeasuringEngine) -> None:
    """Run queued jobs, oldest first, until none is left or `MAX_BATCH_SECONDS` have passed.

    The job table is the queue and a task is only a signal, so a lost or duplicate message is
    harmless, and no job waits behind a busy process while another is idle.
    """
    deadline = time.monotonic() + MAX_BATCH_SECONDS
    while time.monotonic() < deadline and (job := _claim_next_job(resources)):
        _run_job(resources, engine, job)


def clean_up_analyses(resources: Resources) -> None:
    """Release expired jobs, then delete the files that belong to no live run."""
    old_paths = list(
        resources.media.list_files(ANALYSIS_DIRECTORY, get_current_time() - ORPHAN_AGE)
    )
    with resources.database.begin() as session:
        expire_jobs(session, resources.media)
        query = select(AnalysisJob.run_id).where(AnalysisJob.expires_at.is_not(None))
        live_run_ids = {str(run_id) for run_id in session.scalars(query)}
    for path in old_paths:
        if path.name.partition(".")[0] not in live_run_ids:
            path.unlink(missing_ok=True)


def _claim_next_job(resources: Resources) -> AnalysisJob | None:
    now = get_current_time()
    with resources.database.begin() as session:
        job = session.scalar(
            select(AnalysisJob)
            .where(AnalysisJob.state == JobState.QUEUED, AnalysisJob.expires_at > now)
            .order_by(AnalysisJob.expires_at)
            .limit(1)
            .with_for_update(key_share=True)
        )
        if job is not None:
            job.state = JobState.ANALYZING
            job.expires_at = now + timedelta(seconds=resources.settings.analysis_timeout_seconds)
        return job


def _run_job(resources: Resources, engine: MeasuringEngine, job: AnalysisJob) -> None:
    start_time = time.perf_counter()
    outcome = _measure_upload(resources.media, engine, job)
    # After an exception the commit may have succeeded, so the files stay until the job expires.
    if not _record_outcome(resources, job, outcome):
        delete_run_files(resources.media, job.run_id)
    duration_ms = round((time.perf_counter() - start_time) * 1000)
    logger.info("analysis_ended", job_id=str(job.id), duration_ms=duration_ms)


def _measure_upload(media: MediaStore, engine: MeasuringEngine, job: AnalysisJob) -> Outcome:
    upload_name = get_file_name(job.run_id, RunFile.UPLOAD)
    try:
        image: GrayImage = np.load(media.get_path(upload_name))
        # Deleted before measuring, so that a killed worker leaves no upload behind.
        media.delete_file(upload_name)
        framing = Framing.model_validate(job.framing) if job.framing else None
        measurement = engine.measure_radiograph(image, framing)
        overlay = render_overlay(image, measurement.landmarks, measurement.spine_lengths)
        write_run_file(media, job.run_id, RunFile.OVERLAY, overlay)
        write_run_file(media, job.run_id, RunFile.THUMBNAIL, render_thumbnail(image))
    except UnmeasurableError as error:
        return error.reason
    except Exception as error:
        log_exception("analysis_failed", error, job_id=str(job.id))
        return None
    return measurement


def _record_outcome(resources: Resources, claimed_job: AnalysisJob, outcome: Outcome) -> bool:
    """Return False if the run was cancelled, timed out or replaced in the meantime."""
    with resources.database.begin() as session:
        user = lock_user(session, claimed_job.user_id) if claimed_job.user_id else None
        job = lock_job(session, claimed_job.id)
        if user is None or job is None:
            return False
        if job.run_id != claimed_job.run_id or job.state is not JobState.ANALYZING:
            return False
        if outcome is None:
            fail_job(session, resources.media, job, JobError.SERVER_ERROR)
            return True
        if isinstance(outcome, Reason):
            fail_job(session, resources.media, job, JobError.COULD_NOT_MEASURE)
            job.reason = outcome
        else:
            _complete_job(session, job, outcome)
        if not job.is_counted:
            add_usage(session, job.clinic_id, user.id, previews=1)
            job.is_counted = True
        return True


def _complete_job(session: Session, job: AnalysisJob, measurement: Measurement) -> None:
    job.state = JobState.DONE
    job.result = measurement.model_dump(mode="json")
    job.framing = None
    job.was_measured = True
    job.expires_at = get_current_time() + RESULT_LIFETIME
    publish_notification(session, get_job_topic(job.id))
