"""Applies a batch of changes in one transaction, with one result for each."""

import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from vertecor.auth.tokens import Principal
from vertecor.errors import ApiError, ErrorResponse
from vertecor.images.files import delete_stored_images, release_images
from vertecor.resources import Resources
from vertecor.sync.admission import MeasurementAdmission
from vertecor.sync.changes import ChangeApplier
from vertecor.sync.models import ChangeReceipt, ChangeStatus, RecordKind
from vertecor.sync.records import Deletion, MeasurementRecord, PatientRecord
from vertecor.sync.schemas import ChangeResult, InvalidRecord, PushRequest
from vertecor.sync.store import (
    Content,
    RecordWriter,
    describe_deletion,
    describe_records,
    select_by_id,
)


@dataclass(frozen=True)
class Change:
    kind: RecordKind
    id: UUID
    digest: bytes
    apply: Callable[[], ChangeStatus]


def push_changes(resources: Resources, member: Principal, request: PushRequest) -> dict[str, Any]:
    """Return a `PushResponse` as plain data."""
    with resources.database.begin() as session:
        response, released_keys = apply_request(session, member, request)
    delete_stored_images(resources, released_keys)
    return response


def apply_request(
    session: Session, member: Principal, request: PushRequest
) -> tuple[dict[str, Any], list[UUID]]:
    """Return the response, and the storage keys of the files to delete after the commit."""
    writer = RecordWriter(session, member.clinic_id)
    changes = _prepare_changes(writer, member, request)
    results = _apply_changes(writer, changes)
    response = {"results": results, "records": _describe_outcome(writer, results)}
    return response, release_images(session, member.clinic_id, writer.deleted_image_ids)


def _prepare_changes(writer: RecordWriter, member: Principal, request: PushRequest) -> list[Change]:
    valid_measurements = [
        each for each in request.measurements if isinstance(each, MeasurementRecord)
    ]
    applier = ChangeApplier(
        writer, MeasurementAdmission(writer, valid_measurements), member.user_id
    )
    changes = [
        *(
            _build_change(RecordKind.PATIENT, each, partial(applier.apply_patient, each))
            for each in request.patients
        ),
        *(
            _build_change(RecordKind.MEASUREMENT, each, partial(applier.apply_measurement, each))
            for each in request.measurements
        ),
        *(
            _build_change(each.kind, each, partial(applier.apply_deletion, each))
            for each in request.deletions
        ),
    ]
    for kind in RecordKind:
        ids = [change.id for change in changes if change.kind is kind]
        if kind is RecordKind.PATIENT:
            ids += [each.patient_id for each in request.measurements if each.patient_id]
        writer.load_records(select_by_id(member.clinic_id, kind, ids))
    return changes


def _build_change(
    kind: RecordKind,
    record: PatientRecord | MeasurementRecord | Deletion | InvalidRecord,
    apply: Callable[[], ChangeStatus],
) -> Change:
    text = repr(record) if isinstance(record, InvalidRecord) else record.model_dump_json()
    return Change(kind, record.id, hashlib.sha256(f"{kind}{text}".encode()).digest(), apply)


def _apply_changes(writer: RecordWriter, changes: list[Change]) -> list[ChangeResult]:
    clinic_id = writer.clinic.id
    receipts = select(ChangeReceipt).where(
        ChangeReceipt.clinic_id == clinic_id,
        ChangeReceipt.digest.in_([change.digest for change in changes]),
    )
    status_by_digest = {each.digest: each.status for each in writer.session.scalars(receipts)}
    results = []
    for change in changes:
        status, refusal = status_by_digest.get(change.digest), None
        if status is None:
            try:
                status = status_by_digest[change.digest] = change.apply()
                writer.session.add(
                    ChangeReceipt(clinic_id=clinic_id, digest=change.digest, status=status)
                )
            except ApiError as error:
                status = ChangeStatus.REFUSED
                refusal = ErrorResponse(code=error.code, message=error.message)
        results.append(ChangeResult(kind=change.kind, id=change.id, status=status, error=refusal))
    return results


def _describe_outcome(
    writer: RecordWriter, results: list[ChangeResult]
) -> dict[str, list[Content]]:
    keys = dict.fromkeys((each.kind, each.id) for each in results if each.error is None)
    records = {record for key in keys if (record := writer.get_record(*key))}
    patient_ids = (each.patient_id for each in records if each.patient_id and each.content)
    records.update(
        writer.load_records(select_by_id(writer.clinic.id, RecordKind.PATIENT, patient_ids))
    )
    record_set = describe_records(sorted(records, key=lambda record: record.revision))
    # A new measurement of a deleted patient is not stored, so that a later move can still add it.
    record_set["deletions"] += [
        describe_deletion(*key, writer.now) for key in keys if writer.get_record(*key) is None
    ]
    return record_set
