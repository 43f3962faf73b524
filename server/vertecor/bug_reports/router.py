from functools import partial
from typing import Annotated

from fastapi import APIRouter, Form
from starlette.concurrency import run_in_threadpool

from vertecor.auth.dependencies import CurrentMember, LargeBodyRoute
from vertecor.bug_reports import service
from vertecor.bug_reports.schemas import BugReportCreated, BugReportForm
from vertecor.rate_limits.service import RateLimit, count_attempt
from vertecor.web.dependencies import ResourcesDep
from vertecor.web.uploads import MAX_UPLOAD_BODY_BYTES, process_upload

router = APIRouter(tags=["bug reports"], route_class=LargeBodyRoute)


@router.post("/bug-reports", status_code=201, max_body_size=MAX_UPLOAD_BODY_BYTES)
async def create_bug_report(
    form: Annotated[BugReportForm, Form(media_type="multipart/form-data")],
    member: CurrentMember,
    resources: ResourcesDep,
) -> BugReportCreated:
    """`image` must meet the same requirements as an image for analysis."""
    limit = RateLimit(f"reports:{member.user_id}", resources.settings.rate_limit_reports_per_user)
    await run_in_threadpool(count_attempt, resources, limit)
    create_report = partial(service.create_report, resources, member, form)
    if form.image is None:
        return BugReportCreated(id=await run_in_threadpool(create_report, None))
    return BugReportCreated(id=await process_upload(form.image, create_report))
