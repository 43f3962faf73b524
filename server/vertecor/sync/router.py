from typing import Annotated

from fastapi import APIRouter, Query, Response, WebSocket
from pydantic import AwareDatetime
from pydantic_core import to_json

from vertecor.auth.dependencies import CurrentMember, LargeBodyRoute
from vertecor.sync import live, pull, push
from vertecor.sync.schemas import PushRequest, PushResponse, SyncPage
from vertecor.web.dependencies import ResourcesDep

MAX_PAGE_SIZE = 500
# A full batch of measurements with the longest notes and polylines.
MAX_PUSH_BODY_BYTES = 4 * 1024 * 1024

router = APIRouter(tags=["sync"], route_class=LargeBodyRoute)


class EncodedJsonResponse(Response):
    """Bypasses the route's response model, because records were validated when pushed."""

    media_type = "application/json"


@router.get("/sync", response_model=SyncPage)
def pull_changes(
    member: CurrentMember,
    resources: ResourcesDep,
    since: AwareDatetime | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> Response:
    """The clinic's changes after `since`, which is the `cursor` of an earlier page."""
    return EncodedJsonResponse(pull.render_page(resources, member.clinic_id, since, limit))


@router.post("/sync", response_model=PushResponse, max_body_size=MAX_PUSH_BODY_BYTES)
def push_changes(request: PushRequest, member: CurrentMember, resources: ResourcesDep) -> Response:
    """Each change has its own result, and repeating a change has no further effect."""
    return EncodedJsonResponse(to_json(push.push_changes(resources, member, request)))


@router.websocket("/sync/live")
async def stream_signals(websocket: WebSocket, resources: ResourcesDep) -> None:
    await live.serve_signals(websocket, resources)
