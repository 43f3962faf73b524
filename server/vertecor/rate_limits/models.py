from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from vertecor.database import Base


class RateLimitCounter(Base):
    """The attempts in one fixed window. The key is hashed because it can hold an email."""

    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
