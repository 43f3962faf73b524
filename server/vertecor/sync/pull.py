"""Reads a page of changes. Stored records stay JSON text: parsing them would dominate a pull."""

from datetime import UTC, datetime

from pydantic_core import to_json
from sqlalchemy import Text, cast

from vertecor.resources import Resources
from vertecor.sync.models import RecordKind, SyncedRecord
from vertecor.sync.store import describe_deletion, select_by_id, select_records

FIRST_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)

PAGE_COLUMNS = (
    SyncedRecord.kind,
    SyncedRecord.id,
    SyncedRecord.revision,
    SyncedRecord.patient_id,
    SyncedRecord.deleted_at,
    cast(SyncedRecord.content, Text).label("content_json"),
)


def render_page(resources: Resources, clinic_id: str, since: datetime | None, limit: int) -> str:
    """Return a `SyncPage` of up to `limit` changes after `since`, plus their later patients."""
    since = since or FIRST_CURSOR
    with resources.database.begin() as session:
        # Both queries must see one snapshot, or a measurement could arrive without its patient.
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        changes = select_records(clinic_id, SyncedRecord.revision > since)
        changes = changes.order_by(SyncedRecord.revision).limit(limit + 1)
        rows = list(session.execute(changes.with_only_columns(*PAGE_COLUMNS)))
        has_more = len(rows) > limit
        del rows[limit:]
        cursor = rows[-1].revision.astimezone(UTC) if rows else since
        if has_more:
            patient_ids = (row.patient_id for row in rows if row.patient_id and row.content_json)
            patients = select_by_id(clinic_id, RecordKind.PATIENT, patient_ids)
            patients = patients.where(SyncedRecord.revision > cursor)
            rows += session.execute(patients.with_only_columns(*PAGE_COLUMNS))

    def join_records(kind: RecordKind) -> str:
        texts = (row.content_json for row in rows if row.kind is kind and row.content_json)
        return f"[{','.join(texts)}]"

    deletions = [
        describe_deletion(row.kind, row.id, row.deleted_at) for row in rows if row.deleted_at
    ]
    json_by_field = {
        "patients": join_records(RecordKind.PATIENT),
        "measurements": join_records(RecordKind.MEASUREMENT),
        "deletions": to_json(deletions).decode(),
        "cursor": to_json(cursor).decode(),
        "hasMore": to_json(has_more).decode(),
    }
    return "{" + ",".join(f'"{field}":{text}' for field, text in json_by_field.items()) + "}"
