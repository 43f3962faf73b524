from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from vertecor.database import Base
from vertecor.engine.results import Reason


class JobState(StrEnum):
    QUEUED = "queued"
    ANALYZING = "analyzing"
    DONE = "done"
    FAILED = "failed"


class JobError(StrEnum):
    """`could_not_measure` is final. After any other, the same key runs the job again."""

    COULD_NOT_MEASURE = "could_not_measure"
    SERVER_ERROR = "server_error"
    RESULT_EXPIRED = "result_expired"
    CANCELLED = "cancelled"


RUNNING_STATES = (JobState.QUEUED, JobState.ANALYZING)


class AnalysisJob(Base):
    """One image of one user. The row outlives its result, because saves and sync check it."""

    __tablename__ = "analysis_jobs"
    __table_args__ = (UniqueConstraint("user_id", "idempotency_key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    clinic_id: Mapped[str] = mapped_column(ForeignKey("clinics.id"))
    idempotency_key: Mapped[str]
    image_digest: Mapped[bytes]

    # Each run has its own id, which names its files and fences out the worker of an earlier run.
    run_id: Mapped[UUID]
    state: Mapped[JobState]
    error: Mapped[JobError | None]
    reason: Mapped[Reason | None]
    framing: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    result: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    started_at: Mapped[datetime]
    # When a running job times out or a result expires. Null once the job has failed.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)

    is_counted: Mapped[bool] = mapped_column(default=False)
    was_measured: Mapped[bool] = mapped_column(default=False)
    saved_at: Mapped[datetime | None]
