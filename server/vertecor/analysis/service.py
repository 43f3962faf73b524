"""What the owner of a job can do with it."""

import asyncio
import time
from contextlib import suppress
from uuid import UUID

from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool

from vertecor.analysis.files import RunFile, get_file_name
from vertecor.analysis.jobs import expire_jobs, get_job_topic, lock_job, release_job
from vertecor.analysis.models import RUNNING_STATES, AnalysisJob, JobError, JobState
from vertecor.analysis.schemas import AnalysisStatus
from vertecor.auth.schemas import Profile
from vertecor.auth.tokens import Principal
from vertecor.auth.users import get_profile, lock_signed_in_user
from vertecor.clock import get_current_time
from vertecor.errors import ApiError, ErrorCode
from vertecor.resources import Resources
from vertecor.usage.service import add_usage, check_save_allowed, get_usage

# A worker that dies sends no notification, so a long poll also reads the job at this interval.
RECHECK_INTERVAL_SECONDS = 5


async def wait_for_status(
    resources: Resources, member: Principal, job_id: UUID, wait_seconds: float
) -> AnalysisStatus:
    """Return when the job ends or after `wait_seconds`, holding no thread or connection."""
    deadline = time.monotonic() + wait_seconds
    with resources.notifications.subscribe(get_job_topic(job_id)) as notification:
        while True:
            notification.clear()
            job = await run_in_threadpool(_read_job, resources, member, job_id)
            remaining_seconds = deadline - time.monotonic()
            if job.state not in RUNNING_STATES or remaining_seconds <= 0:
                return _describe_job(job)
            with suppress(TimeoutError):
                timeout = min(remaining_seconds, RECHECK_INTERVAL_SECONDS)
                await asyncio.wait_for(notification.wait(), timeout)


def read_result_file(
    resources: Resources, member: Principal, job_id: UUID, run_file: RunFile
) -> bytes:
    job = _read_job(resources, member, job_id)
    if job.state is not JobState.DONE:
        raise ApiError(ErrorCode.NOT_FOUND)
    return resources.media.read_file(get_file_name(job.run_id, run_file))


def release_analysis(resources: Resources, member: Principal, job_id: UUID) -> None:
    with resources.database.begin() as session:
        job = _lock_own_job(session, member, job_id)
        release_job(session, resources.media, job, JobError.CANCELLED)


def save_analysis(resources: Resources, member: Principal, job_id: UUID) -> Profile:
    with resources.database.begin() as session:
        lock_signed_in_user(session, member.user_id)
        job = _lock_own_job(session, member, job_id)
        if not job.was_measured:
            raise ApiError(ErrorCode.NOT_MEASURED)
        if job.saved_at is None:
            check_save_allowed(get_usage(session, member.user_id, member.tier))
            add_usage(session, member.clinic_id, member.user_id, saves=1)
            job.saved_at = get_current_time()
            job.clinic_id = member.clinic_id
        return get_profile(session, member.user_id)


def _read_job(resources: Resources, member: Principal, job_id: UUID) -> AnalysisJob:
    with resources.database.begin() as session:
        expire_jobs(session, resources.media, AnalysisJob.id == job_id)
        return _check_owner(session.get(AnalysisJob, job_id), member)


def _lock_own_job(session: Session, member: Principal, job_id: UUID) -> AnalysisJob:
    return _check_owner(lock_job(session, job_id), member)


def _check_owner(job: AnalysisJob | None, member: Principal) -> AnalysisJob:
    if job is None or job.user_id != member.user_id:
        raise ApiError(ErrorCode.NOT_FOUND)
    return job


def _describe_job(job: AnalysisJob) -> AnalysisStatus:
    if job.result is None:
        return AnalysisStatus(state=job.state, error=job.error, reason=job.reason)
    return AnalysisStatus(
        state=job.state,
        overlay_url=f"/analysis/{job.id}/overlay",
        thumbnail_url=f"/analysis/{job.id}/thumbnail",
        **job.result,
    )
