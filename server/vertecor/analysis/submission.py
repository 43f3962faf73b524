"""Accepts an upload: idempotency, the preview reservation and the task."""

import io
from datetime import timedelta
from uuid import UUID, uuid4

import numpy as np
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vertecor.analysis.files import RunFile, delete_run_files, write_run_file
from vertecor.analysis.jobs import expire_jobs, fail_job, lock_jobs
from vertecor.analysis.models import RUNNING_STATES, AnalysisJob, JobError, JobState
from vertecor.auth.tokens import Principal
from vertecor.auth.users import lock_signed_in_user
from vertecor.clock import get_current_time
from vertecor.engine.results import Framing
from vertecor.errors import ApiError, ErrorCode
from vertecor.resources import Resources
from vertecor.task_queue import TaskName
from vertecor.usage.service import check_preview_allowed, get_usage
from vertecor.web.uploads import DecodedUpload


def submit_analysis(
    resources: Resources,
    member: Principal,
    idempotency_key: str,
    framing: Framing | None,
    upload: DecodedUpload,
) -> UUID:
    """Return the id of the job for `idempotency_key`, starting a run if it needs one."""
    run_id = uuid4()
    try:
        with resources.database.begin() as session:
            lock_signed_in_user(session, member.user_id)
            expire_jobs(session, resources.media, AnalysisJob.user_id == member.user_id)
            job = _lock_or_build_job(session, member, idempotency_key, upload.digest)
            if _needs_run(job):
                if not job.is_counted:
                    _check_limits(session, member)
                _write_upload(resources, run_id, upload)
                _start_run(resources, job, run_id, framing)
                session.add(job)
    except Exception:
        delete_run_files(resources.media, run_id)
        raise
    # A repeated request publishes again, in case the first one died before publishing.
    if job.state is JobState.QUEUED:
        _enqueue_run(resources, job)
    return job.id


def _lock_or_build_job(
    session: Session, member: Principal, idempotency_key: str, image_digest: bytes
) -> AnalysisJob:
    jobs = lock_jobs(
        session,
        AnalysisJob.user_id == member.user_id,
        AnalysisJob.idempotency_key == idempotency_key,
    )
    if not jobs:
        return AnalysisJob(
            user_id=member.user_id,
            clinic_id=member.clinic_id,
            idempotency_key=idempotency_key,
            image_digest=image_digest,
        )
    if jobs[0].image_digest != image_digest:
        raise ApiError(ErrorCode.KEY_REUSED)
    return jobs[0]


def _needs_run(job: AnalysisJob) -> bool:
    """A new job, like a failed one, has no `expires_at`."""
    return job.expires_at is None and job.error is not JobError.COULD_NOT_MEASURE


def _check_limits(session: Session, member: Principal) -> None:
    reserved_count = session.execute(
        select(func.count())
        .where(AnalysisJob.user_id == member.user_id, ~AnalysisJob.is_counted)
        .where(AnalysisJob.state.in_(RUNNING_STATES))
    ).scalar_one()
    check_preview_allowed(get_usage(session, member.user_id, member.tier), reserved_count)


def _write_upload(resources: Resources, run_id: UUID, upload: DecodedUpload) -> None:
    buffer = io.BytesIO()
    np.save(buffer, upload.image)
    write_run_file(resources.media, run_id, RunFile.UPLOAD, buffer.getvalue())


def _start_run(
    resources: Resources, job: AnalysisJob, run_id: UUID, framing: Framing | None
) -> None:
    job.run_id = run_id
    job.state = JobState.QUEUED
    job.error = None
    job.framing = framing.model_dump() if framing else None
    job.started_at = get_current_time()
    job.expires_at = job.started_at + timedelta(seconds=resources.settings.queue_timeout_seconds)


def _enqueue_run(resources: Resources, job: AnalysisJob) -> None:
    try:
        resources.tasks.enqueue_task(TaskName.ANALYZE)
    except ApiError:
        with resources.database.begin() as session:
            is_queued = AnalysisJob.state == JobState.QUEUED
            for queued_job in lock_jobs(session, AnalysisJob.id == job.id, is_queued):
                fail_job(session, resources.media, queued_job, JobError.SERVER_ERROR)
        raise
