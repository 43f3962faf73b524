"""One clinic's synced records. Every query of them goes through `select_records`."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session

from vertecor.clinics.service import lock_clinic
from vertecor.clock import get_current_time
from vertecor.notifications import publish_notification
from vertecor.sync.models import RecordKind, SyncedRecord
from vertecor.sync.records import format_timestamp

REVISION_STEP = timedelta(microseconds=1)

Content = dict[str, Any]


def get_clinic_topic(clinic_id: str) -> str:
    return f"clinic:{clinic_id}"


def select_records(clinic_id: str, *conditions: ColumnElement[bool]) -> Select[SyncedRecord]:
    return select(SyncedRecord).where(SyncedRecord.clinic_id == clinic_id, *conditions)


def select_by_id(clinic_id: str, kind: RecordKind, ids: Iterable[UUID]) -> Select[SyncedRecord]:
    return select_records(clinic_id, SyncedRecord.kind == kind, SyncedRecord.id.in_(set(ids)))


def describe_deletion(kind: RecordKind, record_id: UUID, deleted_at: datetime) -> Content:
    return {
        "kind": kind,
        "id": record_id,
        "deletedAt": format_timestamp(deleted_at),
        "expectedPatientId": None,
    }


def describe_records(records: Iterable[SyncedRecord]) -> dict[str, list[Content]]:
    """Return a `RecordSet` as plain data. Stored content was validated when it was pushed."""
    record_set: dict[str, list[Content]] = {"patients": [], "measurements": [], "deletions": []}
    for record in records:
        if record.content is not None:
            record_set[f"{record.kind}s"].append(record.content)
        elif record.deleted_at is not None:
            deletion = describe_deletion(record.kind, record.id, record.deleted_at)
            record_set["deletions"].append(deletion)
    return record_set


class RecordWriter:
    """Holds the clinic's row lock until the transaction ends.

    Revisions are issued under that lock, so they commit in order and a pull can never pass one
    that commits later.
    """

    def __init__(self, session: Session, clinic_id: str) -> None:
        self.session = session
        self.clinic = lock_clinic(session, clinic_id)
        self.now = get_current_time()
        self.deleted_image_ids: list[UUID] = []
        self._records: dict[tuple[RecordKind, UUID], SyncedRecord] = {}
        self._has_published = False

    def load_records(self, query: Select[SyncedRecord]) -> list[SyncedRecord]:
        """Return the records of `query`, and make them available to `get_record`."""
        records = list(self.session.scalars(query))
        self._records.update({(record.kind, record.id): record for record in records})
        return records

    def get_record(self, kind: RecordKind, record_id: UUID) -> SyncedRecord | None:
        return self._records.get((kind, record_id))

    def write_content(self, kind: RecordKind, record_id: UUID, content: Content) -> SyncedRecord:
        record = self._start_revision(kind, record_id)
        record.content = content
        record.deleted_at = None
        return record

    def write_tombstone(self, kind: RecordKind, record_id: UUID) -> SyncedRecord:
        record = self._start_revision(kind, record_id)
        if record.image_id is not None:
            self.deleted_image_ids.append(record.image_id)
        record.content = record.image_id = None
        record.deleted_at = self.now
        return record

    def _start_revision(self, kind: RecordKind, record_id: UUID) -> SyncedRecord:
        clinic = self.clinic
        if not self._has_published:
            publish_notification(self.session, get_clinic_topic(clinic.id))
            self._has_published = True
        record = self.get_record(kind, record_id)
        if record is None:
            record = SyncedRecord(clinic_id=clinic.id, kind=kind, id=record_id)
            self._records[kind, record_id] = record
            self.session.add(record)
        previous = clinic.last_revision or self.now
        record.revision = clinic.last_revision = max(self.now, previous + REVISION_STEP)
        return record
