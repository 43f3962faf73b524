from datetime import datetime
from uuid import UUID

from vertecor.clinics.models import Role
from vertecor.engine.results import CamelModel
from vertecor.invites.models import InviteStatus
from vertecor.validation import Code, Email, RequestModel


class InviteCredentials(RequestModel):
    clinic_id: Code
    invite_code: Code


class InviteOffer(CamelModel):
    clinic_name: str
    role: Role


class CreateInviteRequest(RequestModel):
    role: Role
    email: Email | None = None


class InviteSummary(CamelModel):
    code: str
    clinic_id: str
    role: Role
    status: InviteStatus
    email: str | None
    created_at: datetime
    expires_at: datetime
    used_by: UUID | None
    used_by_name: str | None
