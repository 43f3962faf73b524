"""State transitions that the API, the worker and the clean-up share.

Each function that takes a `job` requires its row lock.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from vertecor.analysis.files import delete_run_files
from vertecor.analysis.models import RUNNING_STATES, AnalysisJob, JobError, JobState
from vertecor.clock import get_current_time
from vertecor.media import MediaStore
from vertecor.notifications import publish_notification


def get_job_topic(job_id: UUID) -> str:
    return f"job:{job_id}"


def lock_job(session: Session, job_id: UUID) -> AnalysisJob | None:
    return session.get(AnalysisJob, job_id, with_for_update={"key_share": True})


def lock_jobs(session: Session, *conditions: ColumnElement[bool]) -> list[AnalysisJob]:
    # A fixed order keeps two transactions that lock several jobs from deadlocking.
    query = select(AnalysisJob).where(*conditions).order_by(AnalysisJob.id)
    return list(session.scalars(query.with_for_update(key_share=True)))


def fail_job(session: Session, media: MediaStore, job: AnalysisJob, error: JobError) -> None:
    """End the current run and delete its files and result."""
    job.state = JobState.FAILED
    job.error = error
    job.reason = job.framing = job.result = job.expires_at = None
    delete_run_files(media, job.run_id)
    publish_notification(session, get_job_topic(job.id))


def release_job(
    session: Session, media: MediaStore, job: AnalysisJob, running_error: JobError
) -> None:
    """Fail a running job with `running_error`, or delete the result of a finished one."""
    if job.state in RUNNING_STATES:
        fail_job(session, media, job, running_error)
    elif job.state is JobState.DONE:
        fail_job(session, media, job, JobError.RESULT_EXPIRED)


def expire_jobs(session: Session, media: MediaStore, *conditions: ColumnElement[bool]) -> None:
    """Release the jobs past `expires_at` that match `conditions`."""
    for job in lock_jobs(session, AnalysisJob.expires_at <= get_current_time(), *conditions):
        release_job(session, media, job, JobError.SERVER_ERROR)


def release_user_jobs(session: Session, media: MediaStore, user_id: UUID) -> None:
    is_unreleased = AnalysisJob.expires_at.is_not(None)
    for job in lock_jobs(session, AnalysisJob.user_id == user_id, is_unreleased):
        release_job(session, media, job, JobError.CANCELLED)
