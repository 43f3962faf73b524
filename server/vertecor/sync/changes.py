"""The rules that apply one pushed change to the stored records."""

from uuid import UUID

from vertecor.errors import ApiError, ErrorCode
from vertecor.sync.admission import MeasurementAdmission
from vertecor.sync.models import ChangeStatus, RecordKind, SyncedRecord
from vertecor.sync.records import Deletion, MeasurementRecord, PatientRecord, Source
from vertecor.sync.schemas import InvalidRecord
from vertecor.sync.store import Content, RecordWriter, select_records
from vertecor.sync.versions import (
    AUTO_MEASUREMENT_FIELDS,
    MANUAL_MEASUREMENT_FIELDS,
    PATIENT_FIELDS,
    clamp_version,
    merge_version,
)


class ChangeApplier:
    """`writer` must have loaded each changed record and each patient that a change names.

    A method that raises `ApiError` has written nothing.
    """

    def __init__(
        self, writer: RecordWriter, admission: MeasurementAdmission, user_id: UUID
    ) -> None:
        self._writer = writer
        self._admission = admission
        self._user_id = user_id

    def apply_patient(self, patient: PatientRecord | InvalidRecord) -> ChangeStatus:
        if self._is_patient_deleted(patient.id):
            return ChangeStatus.TARGET_DELETED
        if isinstance(patient, InvalidRecord):
            raise ApiError(ErrorCode.INVALID_REQUEST, patient.message)
        pushed = patient.model_dump(mode="json")
        stored = self._writer.get_record(RecordKind.PATIENT, patient.id)
        if stored is not None and stored.content is not None:
            return self._update_record(stored, stored.content, pushed, PATIENT_FIELDS)
        content = clamp_version(pushed, None, self._writer.now)
        content["ownerUserId"] = str(self._user_id)
        self._writer.write_content(RecordKind.PATIENT, patient.id, content)
        return ChangeStatus.APPLIED

    def apply_measurement(self, measurement: MeasurementRecord | InvalidRecord) -> ChangeStatus:
        stored = self._writer.get_record(RecordKind.MEASUREMENT, measurement.id)
        is_patient_deleted = self._is_patient_deleted(measurement.patient_id)
        if stored is None or stored.content is None:
            # A move to another patient undoes a cascade, but never a direct deletion.
            is_final = stored is not None and stored.patient_id in (None, measurement.patient_id)
            if is_patient_deleted or is_final:
                return ChangeStatus.TARGET_DELETED
        if isinstance(measurement, InvalidRecord):
            raise ApiError(ErrorCode.INVALID_REQUEST, measurement.message)
        if self._writer.get_record(RecordKind.PATIENT, measurement.patient_id) is None:
            raise ApiError(ErrorCode.PATIENT_NOT_SYNCED)
        if stored is None or stored.content is None:
            self._insert_measurement(measurement, stored)
            return ChangeStatus.APPLIED

        pushed = measurement.model_dump(mode="json")
        if is_patient_deleted:
            pushed["patientId"] = stored.content["patientId"]
        is_manual = stored.content["source"] == Source.MANUAL
        fields = MANUAL_MEASUREMENT_FIELDS if is_manual else AUTO_MEASUREMENT_FIELDS
        status = self._update_record(stored, stored.content, pushed, fields)
        stored.patient_id = UUID(stored.content["patientId"])
        return ChangeStatus.TARGET_DELETED if is_patient_deleted else status

    def apply_deletion(self, deletion: Deletion) -> ChangeStatus:
        """Also leaves a tombstone for an unknown id, whose upload may still be in flight."""
        stored = self._writer.get_record(deletion.kind, deletion.id)
        expected_patient_id = deletion.expected_patient_id
        if stored is not None and expected_patient_id not in (None, stored.patient_id):
            return ChangeStatus.SUPERSEDED
        if stored is None or stored.content is not None:
            stored = self._writer.write_tombstone(deletion.kind, deletion.id)
            if deletion.kind is RecordKind.PATIENT:
                self._delete_measurements(deletion.id)
        if expected_patient_id is None:
            stored.patient_id = None
        return ChangeStatus.APPLIED

    def _is_patient_deleted(self, patient_id: UUID | None) -> bool:
        patient = self._writer.get_record(RecordKind.PATIENT, patient_id) if patient_id else None
        return patient is not None and patient.content is None

    def _update_record(
        self, record: SyncedRecord, stored: Content, pushed: Content, fields: tuple[str, ...]
    ) -> ChangeStatus:
        merged = merge_version(pushed, stored, fields, self._writer.now)
        if merged is None:
            return ChangeStatus.SUPERSEDED
        if merged != stored:
            self._writer.write_content(record.kind, record.id, merged)
        return ChangeStatus.APPLIED

    def _insert_measurement(
        self, measurement: MeasurementRecord, tombstone: SyncedRecord | None
    ) -> None:
        job_id = measurement.analysis.job_id if measurement.analysis else None
        if tombstone is not None and tombstone.job_id != job_id:
            raise ApiError(ErrorCode.ALREADY_SAVED)
        self._admission.admit_measurement(measurement)
        content = clamp_version(measurement.model_dump(mode="json"), None, self._writer.now)
        if tombstone is None:
            content["createdBy"] = str(self._user_id)
        if measurement.image is not None:
            content["image"]["remotePath"] = None
        record = self._writer.write_content(RecordKind.MEASUREMENT, measurement.id, content)
        record.patient_id = measurement.patient_id
        record.image_id = measurement.image_id
        record.job_id = job_id

    def _delete_measurements(self, patient_id: UUID) -> None:
        query = select_records(
            self._writer.clinic.id,
            SyncedRecord.patient_id == patient_id,
            SyncedRecord.deleted_at.is_(None),
        )
        for measurement in self._writer.load_records(query):
            self._writer.write_tombstone(RecordKind.MEASUREMENT, measurement.id)
