from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vertecor.database import Base


class UsageMonth(Base):
    """`user_id` has no foreign key, so a clinic's totals outlive a deleted account."""

    __tablename__ = "usage_months"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    month: Mapped[str] = mapped_column(primary_key=True)
    clinic_id: Mapped[str] = mapped_column(ForeignKey("clinics.id"), primary_key=True)
    previews: Mapped[int]
    saves: Mapped[int]
