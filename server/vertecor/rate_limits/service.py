"""Fixed-window rate limits, stored in PostgreSQL so that they hold across API processes."""

import hashlib
import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vertecor.clock import get_current_time
from vertecor.errors import ApiError, ErrorCode
from vertecor.rate_limits.models import RateLimitCounter
from vertecor.resources import Resources


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_attempts: int

    @property
    def key_hash(self) -> bytes:
        return hashlib.sha256(self.key.encode()).digest()


def count_attempt(resources: Resources, *limits: RateLimit) -> None:
    """Count one attempt against each of `limits`, or count none and raise `rate_limited`."""
    window = timedelta(seconds=resources.settings.rate_limit_window_seconds)
    with resources.database.begin() as session:
        for limit in limits:
            _increment_counter(session, limit, window)


@contextmanager
def limit_failures(
    resources: Resources, address: str, *, email: str | None = None, secret: str = "password"
) -> Iterator[None]:
    """Limit wrong guesses by client `address`, and by `email` for each kind of `secret`.

    The attempt is counted first, so parallel guesses cannot pass the limit. It is refunded
    when the block succeeds, so ordinary use from one address is never limited.
    """
    settings = resources.settings
    limits = [RateLimit(f"failures:{address}", settings.rate_limit_failures_per_address)]
    if email is not None:
        limits.append(RateLimit(f"{secret}:{email}", settings.rate_limit_failures_per_email))
    count_attempt(resources, *limits)
    yield
    with resources.database.begin() as session:
        for limit in limits:
            session.execute(
                update(RateLimitCounter)
                .where(RateLimitCounter.key_hash == limit.key_hash)
                .values(attempt_count=RateLimitCounter.attempt_count - 1)
            )


def delete_expired_counters(session: Session) -> None:
    session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
    )


def _increment_counter(session: Session, limit: RateLimit, window: timedelta) -> None:
    now = get_current_time()
    has_expired = RateLimitCounter.expires_at <= now
    attempt_count, expires_at = session.execute(
        insert(RateLimitCounter)
        .values(key_hash=limit.key_hash, attempt_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "attempt_count": case((has_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((has_expired, now + window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    ).one()
    if attempt_count > limit.max_attempts:
        wait_seconds = math.ceil((expires_at - now).total_seconds())
        wait_minutes = math.ceil(wait_seconds / 60)
        wait_text = "a minute" if wait_minutes == 1 else f"{wait_minutes} minutes"
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"Too many attempts. Try again in {wait_text}.",
            {"Retry-After": str(wait_seconds)},
        )
