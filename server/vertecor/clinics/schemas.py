from datetime import datetime
from uuid import UUID

from vertecor.clinics.models import Role, Tier
from vertecor.engine.results import CamelModel
from vertecor.usage.schemas import Usage


class ClinicSummary(CamelModel):
    id: str
    name: str
    tier: Tier


class MemberSummary(CamelModel):
    user_id: UUID
    email: str
    display_name: str
    role: Role
    joined_at: datetime
    usage: Usage
