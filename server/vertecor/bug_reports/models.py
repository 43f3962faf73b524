from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vertecor.clock import get_current_time
from vertecor.database import Base


class BugReport(Base):
    """`device` and `context` hold JSON objects as the app sent them."""

    __tablename__ = "bug_reports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    clinic_id: Mapped[str] = mapped_column(ForeignKey("clinics.id"))
    description: Mapped[str]
    device: Mapped[str]
    context: Mapped[str | None]
    image_name: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
