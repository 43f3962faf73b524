from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vertecor.clock import get_current_time
from vertecor.database import Base


class StoredImage(Base):
    """The files of one upload. The row precedes and outlives them, so a crash orphans no file."""

    __tablename__ = "stored_images"
    __table_args__ = (UniqueConstraint("image_id", "clinic_id"),)

    storage_key: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    clinic_id: Mapped[str] = mapped_column(ForeignKey("clinics.id"))
    # Null while the files are being written, and from the study's deletion until they are gone.
    image_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
