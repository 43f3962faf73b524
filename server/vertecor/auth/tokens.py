"""Opaque Bearer tokens. Only their hashes are stored, and each use extends the expiry."""

import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from vertecor.auth.hashing import hash_secret
from vertecor.auth.models import AccessToken, User
from vertecor.clinics.models import Clinic, Member, Role, Tier
from vertecor.clock import get_current_time
from vertecor.errors import ApiError, ErrorCode
from vertecor.resources import Resources
from vertecor.settings import Settings

EXPIRY_UPDATE_INTERVAL = timedelta(hours=1)


@dataclass(frozen=True)
class Principal:
    """The member who sent the request, as read from the database for this request."""

    user_id: UUID
    email: str
    clinic_id: str
    role: Role
    tier: Tier
    token_hash: bytes


def create_unauthorized_error() -> ApiError:
    return ApiError(ErrorCode.UNAUTHORIZED, headers={"WWW-Authenticate": "Bearer"})


def issue_token(session: Session, settings: Settings, user_id: UUID) -> str:
    token = secrets.token_urlsafe(32)
    expires_at = _compute_expiry(settings)
    session.add(AccessToken(token_hash=hash_secret(token), user_id=user_id, expires_at=expires_at))
    return token


def authenticate_token(resources: Resources, token: str) -> Principal:
    token_hash = hash_secret(token)
    has_hash = AccessToken.token_hash == token_hash
    with resources.database.begin() as session:
        row = session.execute(
            select(User.id, User.email, Clinic.id, Member.role, Clinic.tier, AccessToken.expires_at)
            .join_from(AccessToken, Member)
            .join_from(Member, User)
            .join_from(Member, Clinic)
            .where(has_hash, AccessToken.expires_at > get_current_time())
        ).one_or_none()
        if row is None:
            raise create_unauthorized_error()
        user_id, email, clinic_id, role, tier, expires_at = row
        new_expiry = _compute_expiry(resources.settings)
        if new_expiry - expires_at > EXPIRY_UPDATE_INTERVAL:
            session.execute(update(AccessToken).where(has_hash).values(expires_at=new_expiry))
    return Principal(user_id, email, clinic_id, role, tier, token_hash)


def revoke_token(session: Session, token_hash: bytes) -> None:
    session.execute(delete(AccessToken).where(AccessToken.token_hash == token_hash))


def revoke_user_tokens(session: Session, user_id: UUID) -> None:
    session.execute(delete(AccessToken).where(AccessToken.user_id == user_id))


def delete_expired_tokens(session: Session) -> None:
    session.execute(delete(AccessToken).where(AccessToken.expires_at <= get_current_time()))


def _compute_expiry(settings: Settings) -> datetime:
    return get_current_time() + timedelta(days=settings.token_idle_days)
