from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Header, Path, Query, Response

from vertecor.analysis import service
from vertecor.analysis.files import RunFile
from vertecor.analysis.schemas import AnalysisCreated, AnalysisForm, AnalysisStatus
from vertecor.analysis.submission import submit_analysis
from vertecor.auth.dependencies import CurrentMember, LargeBodyRoute
from vertecor.auth.schemas import Profile
from vertecor.web.dependencies import ResourcesDep
from vertecor.web.responses import JPEG_RESPONSES, JpegResponse
from vertecor.web.uploads import MAX_UPLOAD_BODY_BYTES, process_upload

MAX_WAIT_SECONDS = 30

router = APIRouter(tags=["analysis"], route_class=LargeBodyRoute)

JobId = Annotated[UUID, Path(alias="jobId")]
IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,128}$")]


@router.post("/analysis", status_code=202, max_body_size=MAX_UPLOAD_BODY_BYTES)
async def create_analysis(
    form: Annotated[AnalysisForm, Form(media_type="multipart/form-data")],
    idempotency_key: IdempotencyKey,
    member: CurrentMember,
    resources: ResourcesDep,
) -> AnalysisCreated:
    """Queues a measurement. The same key and image never cost a second preview."""
    submit = partial(submit_analysis, resources, member, idempotency_key, form.framing)
    return AnalysisCreated(job_id=await process_upload(form.image, submit))


@router.get("/analysis/{jobId}")
async def get_analysis(
    job_id: JobId,
    member: CurrentMember,
    resources: ResourcesDep,
    wait: Annotated[float, Query(ge=0, le=MAX_WAIT_SECONDS, allow_inf_nan=False)] = 0,
) -> AnalysisStatus:
    """With `wait`, answers as soon as the job ends, or after that many seconds."""
    return await service.wait_for_status(resources, member, job_id, wait)


@router.get("/analysis/{jobId}/overlay", response_class=Response, responses=JPEG_RESPONSES)
def get_overlay(job_id: JobId, member: CurrentMember, resources: ResourcesDep) -> JpegResponse:
    """The radiograph with the overlay flattened in."""
    return JpegResponse(service.read_result_file(resources, member, job_id, RunFile.OVERLAY))


@router.get("/analysis/{jobId}/thumbnail", response_class=Response, responses=JPEG_RESPONSES)
def get_thumbnail(job_id: JobId, member: CurrentMember, resources: ResourcesDep) -> JpegResponse:
    return JpegResponse(service.read_result_file(resources, member, job_id, RunFile.THUMBNAIL))


@router.delete("/analysis/{jobId}", status_code=204)
def delete_analysis(job_id: JobId, member: CurrentMember, resources: ResourcesDep) -> None:
    """Deletes the result and images, or cancels a running job without counting it."""
    service.release_analysis(resources, member, job_id)


@router.post("/analysis/{jobId}/save")
def save_analysis(job_id: JobId, member: CurrentMember, resources: ResourcesDep) -> Profile:
    """Counts one save, once per job. Works after the result was deleted."""
    return service.save_analysis(resources, member, job_id)
