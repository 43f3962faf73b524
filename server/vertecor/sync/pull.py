from datetime import UTC, datetime
from typing import Any

from vertecor.resources import Resources
from vertecor.sync.models import RecordKind, SyncedRecord
from vertecor.sync.store import describe_records, select_by_id, select_records

FIRST_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)


def read_page(
    resources: Resources, clinic_id: str, since: datetime | None, limit: int
) -> dict[str, Any]:
    """Return a `SyncPage` of up to `limit` changes after `since`, plus their later patients."""
    since = since or FIRST_CURSOR
    with resources.database.begin() as session:
        # Both queries must see one snapshot, or a measurement could arrive without its patient.
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        query = select_records(clinic_id, SyncedRecord.revision > since)
        records = list(session.scalars(query.order_by(SyncedRecord.revision).limit(limit + 1)))
        has_more = len(records) > limit
        del records[limit:]
        cursor = records[-1].revision.astimezone(UTC) if records else since
        if has_more:
            patient_ids = (each.patient_id for each in records if each.patient_id and each.content)
            patients = select_by_id(clinic_id, RecordKind.PATIENT, patient_ids)
            records += session.scalars(patients.where(SyncedRecord.revision > cursor))
    return {**describe_records(records), "cursor": cursor, "hasMore": has_more}
