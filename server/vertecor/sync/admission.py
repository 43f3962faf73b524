"""Whether a clinic may add a measurement."""

from collections.abc import Sequence

from sqlalchemy import select

from vertecor.analysis.models import AnalysisJob
from vertecor.errors import ApiError, ErrorCode
from vertecor.sync.models import SyncedRecord
from vertecor.sync.records import MeasurementRecord
from vertecor.sync.store import RecordWriter, select_records


class MeasurementAdmission:
    """Reads what the checks of `measurements` need once, for the whole batch."""

    def __init__(self, writer: RecordWriter, measurements: Sequence[MeasurementRecord]) -> None:
        clinic = writer.clinic
        job_ids = {each.analysis.job_id for each in measurements if each.analysis}
        image_ids = {each.image_id for each in measurements if each.image_id}
        saved_jobs = select(AnalysisJob.id).where(
            AnalysisJob.id.in_(job_ids),
            AnalysisJob.clinic_id == clinic.id,
            AnalysisJob.saved_at.is_not(None),
        )
        uses_either = SyncedRecord.job_id.in_(job_ids) | SyncedRecord.image_id.in_(image_ids)
        claimants = writer.load_records(select_records(clinic.id, uses_either))

        self._allows_manual_entries = clinic.has_been_pro
        self._saved_job_ids = set(writer.session.scalars(saved_jobs))
        self._measurement_by_job = {each.job_id: each.id for each in claimants}
        self._used_image_ids = {each.image_id for each in claimants}

    def admit_measurement(self, measurement: MeasurementRecord) -> None:
        """Claim the counted save and the image id of a new `measurement`, or raise `ApiError`."""
        if measurement.analysis is None:
            if not self._allows_manual_entries:
                raise ApiError(ErrorCode.PRO_REQUIRED)
            return
        job_id = measurement.analysis.job_id
        if job_id not in self._saved_job_ids:
            raise ApiError(ErrorCode.SAVE_NOT_COUNTED)
        is_job_used = self._measurement_by_job.get(job_id, measurement.id) != measurement.id
        if is_job_used or measurement.image_id in self._used_image_ids:
            raise ApiError(ErrorCode.ALREADY_SAVED)
        self._measurement_by_job[job_id] = measurement.id
        self._used_image_ids.add(measurement.image_id)
