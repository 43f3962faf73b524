from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from vertecor.auth.models import User
from vertecor.auth.schemas import Profile
from vertecor.auth.tokens import create_unauthorized_error
from vertecor.clinics.models import Clinic, Member
from vertecor.clinics.schemas import ClinicSummary
from vertecor.usage.service import get_usage


def find_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def lock_user(session: Session, user_id: UUID) -> User | None:
    """Serialize one user's sign-ins, jobs and counters. Take this lock before any other."""
    return session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)


def lock_signed_in_user(session: Session, user_id: UUID) -> User:
    user = lock_user(session, user_id)
    if user is None:
        raise create_unauthorized_error()
    return user


def get_profile(session: Session, user_id: UUID) -> Profile:
    row = session.execute(
        select(User, Member.role, Clinic)
        .join_from(User, Member)
        .join_from(Member, Clinic)
        .where(User.id == user_id)
    ).one_or_none()
    if row is None:
        raise create_unauthorized_error()
    user, role, clinic = row
    return Profile(
        user_id=user.id,
        email=user.email,
        display_name=user.display_name,
        role=role,
        clinic=ClinicSummary(id=clinic.id, name=clinic.name, tier=clinic.tier),
        usage=get_usage(session, user.id, clinic.tier),
    )
