from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from vertecor.auth.dependencies import CurrentAdmin
from vertecor.clinics import service
from vertecor.clinics.models import Role
from vertecor.clinics.schemas import MemberSummary
from vertecor.invites.service import revoke_active_invites
from vertecor.web.dependencies import ResourcesDep

router = APIRouter(tags=["members"])


@router.get("/members")
def list_members(admin: CurrentAdmin, resources: ResourcesDep) -> list[MemberSummary]:
    with resources.database.begin() as session:
        return service.list_members(session, admin.clinic_id, admin.tier)


@router.delete("/members/{userId}", status_code=204)
def remove_member(
    user_id: Annotated[UUID, Path(alias="userId")], admin: CurrentAdmin, resources: ResourcesDep
) -> None:
    """Ends the member's sessions. The clinic keeps their patients.

    Removing an administrator also revokes the clinic's active invites, whose codes they know.
    """
    with resources.database.begin() as session:
        if service.remove_member(session, admin.clinic_id, user_id).role is Role.ADMIN:
            revoke_active_invites(session, admin.clinic_id)
