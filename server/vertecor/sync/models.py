from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from vertecor.database import Base


class RecordKind(StrEnum):
    PATIENT = "patient"
    MEASUREMENT = "measurement"


class ChangeStatus(StrEnum):
    """`superseded` lost to a later version. `target_deleted` lost to a deletion."""

    APPLIED = "applied"
    SUPERSEDED = "superseded"
    TARGET_DELETED = "target_deleted"
    REFUSED = "refused"


class SyncedRecord(Base):
    """The latest version of a patient or measurement, or its tombstone.

    The clinic is part of the key, so an id means nothing in another clinic. No column references a
    user, so records outlive their author's membership and account.
    """

    __tablename__ = "synced_records"
    __table_args__ = (
        UniqueConstraint("clinic_id", "revision"),
        UniqueConstraint("clinic_id", "image_id"),
        Index(None, "clinic_id", "patient_id"),
    )

    clinic_id: Mapped[str] = mapped_column(ForeignKey("clinics.id"), primary_key=True)
    kind: Mapped[RecordKind] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[datetime]
    # The validated record in its wire format. Null in a tombstone.
    content: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    deleted_at: Mapped[datetime | None]

    # A tombstone keeps it only after a cascade, which a move to another patient can still undo.
    patient_id: Mapped[UUID | None]
    image_id: Mapped[UUID | None]
    # A tombstone keeps it, so that deleting a measurement does not free its counted save.
    job_id: Mapped[UUID | None] = mapped_column(ForeignKey("analysis_jobs.id"), unique=True)


class ChangeReceipt(Base):
    """The outcome of a change, returned again when a device repeats it.

    Without it, a repeated change with a future `updatedAt` would be clamped to a later time and
    overwrite the edits made in between.
    """

    __tablename__ = "change_receipts"

    clinic_id: Mapped[str] = mapped_column(ForeignKey("clinics.id"), primary_key=True)
    digest: Mapped[bytes] = mapped_column(primary_key=True)
    status: Mapped[ChangeStatus]
