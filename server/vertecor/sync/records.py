"""Patients, measurements and deletions on the wire, with the limits of the app's forms."""

from datetime import UTC, date, datetime, timedelta
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    model_validator,
)

from vertecor.clock import get_current_time
from vertecor.engine.results import Landmarks, Point, Reason, SpineLengths
from vertecor.engine.scoring import VHS_RANGE, VLAS_RANGE
from vertecor.sync.models import RecordKind
from vertecor.validation import Name, RequestModel, create_user_error

# Covers a device in UTC+14 whose clock is also a day ahead.
FUTURE_DATE_TOLERANCE = timedelta(hours=14 + 24)
WEIGHT_RANGE_KG = (0.5, 120.0)
MAX_COORDINATE = 100_000


def format_timestamp(timestamp: datetime) -> str:
    """Match JavaScript's `toISOString`, so that string order is chronological order."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _convert_to_utc(timestamp: datetime) -> datetime:
    try:
        return timestamp.astimezone(UTC)
    except OverflowError as error:
        raise ValueError("timestamp is out of range in UTC") from error


def _require_range(label: str, limits: tuple[float, float]) -> AfterValidator:
    def check_range(value: float) -> float:
        if not limits[0] <= value <= limits[1]:
            raise create_user_error(f"{label} must be between {limits[0]:g} and {limits[1]:g}.")
        return value

    return AfterValidator(check_range)


def _check_not_future(label: str, value: date | None) -> None:
    if value is not None and value > (get_current_time() + FUTURE_DATE_TOLERANCE).date():
        raise create_user_error(f"{label} cannot be in the future.")


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(_convert_to_utc),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]


class Sex(StrEnum):
    MALE = "M"
    MALE_NEUTERED = "MN"
    FEMALE = "F"
    FEMALE_SPAYED = "FS"
    UNKNOWN = "unknown"


class Source(StrEnum):
    AUTO = "auto"
    MANUAL = "manual"


class PatientRecord(RequestModel):
    id: UUID
    owner_user_id: UUID
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]
    record_no: Annotated[str, Field(max_length=40)] | None
    breed: Annotated[str, Field(max_length=80)] | None
    sex: Sex
    birth_date: date | None
    weight_kg: Annotated[float, _require_range("Weight in kg", WEIGHT_RANGE_KG)] | None
    created_at: Timestamp
    updated_at: Timestamp

    @model_validator(mode="after")
    def check_birth_date(self) -> Self:
        _check_not_future("The birth date", self.birth_date)
        return self


class AnalysisRecord(RequestModel):
    job_id: UUID
    reason: Reason | None
    model_version: str = Field(max_length=64)
    long_axis_vertebrae: float = Field(gt=0, le=VHS_RANGE[1])
    short_axis_vertebrae: float = Field(gt=0, le=VHS_RANGE[1])


class ImageRecord(RequestModel):
    """The server sets `remotePath` once it stores the file, and ignores a pushed value."""

    id: UUID
    remote_path: str | None
    width: int = Field(gt=0, le=MAX_COORDINATE)
    height: int = Field(gt=0, le=MAX_COORDINATE)
    landmarks: Landmarks
    spine_lengths: SpineLengths

    @model_validator(mode="after")
    def check_drawable(self) -> Self:
        parts = [part for _, part in (*self.landmarks, *self.spine_lengths)]
        polylines = [part for part in parts if isinstance(part, list)]
        points = [part for part in parts if isinstance(part, Point)]
        points += [point for polyline in polylines for point in polyline]
        has_short_line = any(len(polyline) < 2 for polyline in polylines)
        if has_short_line or any(max(abs(p.x), abs(p.y)) > MAX_COORDINATE for p in points):
            raise create_user_error("The measurement lines of this study are not valid.")
        return self


class MeasurementRecord(RequestModel):
    """The UTC date of `takenAt` is the study date."""

    id: UUID
    patient_id: UUID
    source: Source
    vhs: Annotated[float, _require_range("VHS", VHS_RANGE)] | None
    vlas: Annotated[float, _require_range("VLAS", VLAS_RANGE)] | None
    confidence: Annotated[float, Field(ge=0, le=1)] | None
    view_ok: bool | None
    analysis: AnalysisRecord | None
    image_id: UUID | None
    image: ImageRecord | None
    note: Annotated[str, Field(max_length=1000)] | None
    taken_at: Timestamp
    created_by: UUID
    created_by_name: Name
    created_at: Timestamp
    updated_at: Timestamp

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        _check_not_future("The study date", self.taken_at.date())
        engine_fields = (self.confidence, self.view_ok, self.analysis, self.image)
        if self.source is Source.AUTO and None in (self.vhs, self.vlas, *engine_fields):
            raise create_user_error("This automatic measurement is incomplete.")
        if self.source is Source.MANUAL and any(field is not None for field in engine_fields):
            raise create_user_error("A manual entry cannot have an image or an analysis.")
        if self.vhs is None and self.vlas is None:
            raise create_user_error("A manual entry needs a VHS or a VLAS.")
        if self.image_id != (self.image.id if self.image else None):
            raise create_user_error("The image does not belong to this study.")
        return self


class Deletion(RequestModel):
    """A tombstone.

    A device sets `expectedPatientId` on a measurement that it deleted together with a patient. The
    server then keeps the measurement if it has it under any other patient than that one.
    """

    kind: RecordKind
    id: UUID
    deleted_at: Timestamp
    expected_patient_id: UUID | None
