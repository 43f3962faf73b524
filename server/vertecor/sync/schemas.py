from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from vertecor.engine.results import CamelModel
from vertecor.errors import ErrorResponse
from vertecor.sync.models import ChangeStatus, RecordKind
from vertecor.sync.records import Deletion, MeasurementRecord, PatientRecord
from vertecor.validation import describe_validation_error

MAX_BATCH_SIZE = 200


class RecordIdentity(CamelModel):
    id: UUID
    patient_id: UUID | None = None


@dataclass(frozen=True)
class InvalidRecord:
    """Replaces a pushed record that fails validation, so that the rest of its batch proceeds."""

    id: UUID
    patient_id: UUID | None
    message: str


def _replace_if_invalid(value: Any, handler: ValidatorFunctionWrapHandler) -> Any:  # noqa: ANN401
    try:
        return handler(value)
    except ValidationError as error:
        identity = RecordIdentity.model_validate(value)
        message = describe_validation_error(error.errors()[0])
        return InvalidRecord(identity.id, identity.patient_id, message)


class PushRequest(CamelModel):
    """Applied in field order. A record without a valid id fails the request; others fail alone."""

    patients: list[Annotated[PatientRecord, WrapValidator(_replace_if_invalid)]] = Field(
        max_length=MAX_BATCH_SIZE
    )
    measurements: list[Annotated[MeasurementRecord, WrapValidator(_replace_if_invalid)]] = Field(
        max_length=MAX_BATCH_SIZE
    )
    deletions: list[Deletion] = Field(max_length=MAX_BATCH_SIZE)


class RecordSet(CamelModel):
    patients: list[PatientRecord]
    measurements: list[MeasurementRecord]
    deletions: list[Deletion]


class SyncPage(RecordSet):
    """Includes any patient that its measurements need. Pass `cursor` as the next `since`."""

    cursor: datetime
    has_more: bool


class ChangeResult(CamelModel):
    """`error` is set exactly when `status` is `refused`."""

    kind: RecordKind
    id: UUID
    status: ChangeStatus
    error: ErrorResponse | None


class PushResponse(CamelModel):
    """`records` has the current state of each record that was not refused, and their patients."""

    results: list[ChangeResult]
    records: RecordSet
