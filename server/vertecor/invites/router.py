from typing import Annotated

from fastapi import APIRouter, Path

from vertecor.auth.dependencies import CurrentAdmin
from vertecor.auth.tokens import create_unauthorized_error
from vertecor.clinics.service import lock_member
from vertecor.codes import normalize_code
from vertecor.invites import service
from vertecor.invites.schemas import (
    CreateInviteRequest,
    InviteCredentials,
    InviteOffer,
    InviteSummary,
)
from vertecor.rate_limits.service import RateLimit, count_attempt, limit_failures
from vertecor.task_queue import TaskName
from vertecor.web.dependencies import ClientAddress, ResourcesDep

router = APIRouter(tags=["invites"])


@router.post("/join/validate")
def validate_invite(
    body: InviteCredentials, address: ClientAddress, resources: ResourcesDep
) -> InviteOffer:
    """Checks an invite without using it."""
    with limit_failures(resources, address), resources.database.begin() as session:
        invite = service.lock_active_invite(session, body)
        return InviteOffer(clinic_name=invite.clinic.name, role=invite.role)


@router.get("/invites")
def list_invites(admin: CurrentAdmin, resources: ResourcesDep) -> list[InviteSummary]:
    """Newest first."""
    with resources.database.begin() as session:
        return service.list_invites(session, admin.clinic_id)


@router.post("/invites", status_code=201)
def create_invite(
    body: CreateInviteRequest, admin: CurrentAdmin, resources: ResourcesDep
) -> InviteSummary:
    """Mails the code when `email` is given. Anyone who holds the code can use it."""
    max_invites = resources.settings.rate_limit_invites_per_clinic
    count_attempt(resources, RateLimit(f"invites:{admin.clinic_id}", max_invites))
    with resources.database.begin() as session:
        # A concurrent removal of `admin` then either refuses this invite or revokes it.
        if lock_member(session, admin.user_id) is None:
            raise create_unauthorized_error()
        invite = service.create_invite(session, admin.clinic_id, body.role, body.email)
        summary = service.summarize_invite(invite)
    if body.email is not None:
        resources.tasks.enqueue_task(TaskName.MAIL_INVITE, invite.code)
    return summary


@router.post("/invites/{code}/revoke")
def revoke_invite(
    code: Annotated[str, Path(pattern=r"^[A-Za-z0-9 -]{1,64}$")],
    admin: CurrentAdmin,
    resources: ResourcesDep,
) -> InviteSummary:
    with resources.database.begin() as session:
        invite = service.revoke_invite(session, admin.clinic_id, normalize_code(code))
        return service.summarize_invite(invite)
