from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column, validates

from vertecor.clock import get_current_time
from vertecor.codes import generate_code
from vertecor.database import Base


class Tier(StrEnum):
    FREE = "free"
    PRO = "pro"


class Role(StrEnum):
    CLINICIAN = "clinician"
    ADMIN = "admin"


class Clinic(Base):
    __tablename__ = "clinics"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_code)
    name: Mapped[str]
    tier: Mapped[Tier]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Manual entries made on Pro can still sync after a return to the free tier.
    has_been_pro: Mapped[bool] = mapped_column(server_default=false())
    last_revision: Mapped[datetime | None]

    @validates("tier")
    def record_pro_tier(self, _: str, tier: Tier) -> Tier:
        if tier is Tier.PRO:
            self.has_been_pro = True
        return tier


class Member(Base):
    """A user belongs to at most one clinic."""

    __tablename__ = "members"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    clinic_id: Mapped[str] = mapped_column(ForeignKey("clinics.id"), index=True)
    role: Mapped[Role]
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)
