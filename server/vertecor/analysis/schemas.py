from uuid import UUID

from fastapi import UploadFile
from pydantic import ConfigDict, Json

from vertecor.analysis.models import JobError, JobState
from vertecor.engine.results import CamelModel, Framing, Landmarks, Reason, SpineLengths


class AnalysisCreated(CamelModel):
    job_id: UUID


class AnalysisStatus(CamelModel):
    """The result fields are null unless `state` is `done`.

    `reason` explains a warning or `could_not_measure`. The URLs are relative to the API's address.
    """

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    state: JobState
    error: JobError | None = None
    reason: Reason | None = None
    vhs: float | None = None
    vlas: float | None = None
    confidence: float | None = None
    view_ok: bool | None = None
    landmarks: Landmarks | None = None
    overlay_url: str | None = None
    thumbnail_url: str | None = None
    spine_lengths: SpineLengths | None = None
    long_axis_vertebrae: float | None = None
    short_axis_vertebrae: float | None = None
    model_version: str | None = None
    image_width: int | None = None
    image_height: int | None = None


class AnalysisForm(CamelModel):
    image: UploadFile
    framing: Json[Framing] | None = None
