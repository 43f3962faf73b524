from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vertecor.auth.models import User
from vertecor.clinics.models import Clinic, Member, Role, Tier
from vertecor.clinics.schemas import MemberSummary
from vertecor.errors import ApiError, ErrorCode
from vertecor.usage.service import get_usage


def create_clinic(session: Session, name: str, tier: Tier) -> Clinic:
    clinic = Clinic(name=name, tier=tier)
    session.add(clinic)
    session.flush()
    return clinic


def get_clinic(session: Session, clinic_id: str) -> Clinic:
    clinic = session.get(Clinic, clinic_id)
    if clinic is None:
        raise ApiError(ErrorCode.UNKNOWN_CLINIC)
    return clinic


def lock_clinic(session: Session, clinic_id: str) -> Clinic:
    """Serialize changes to one clinic until the transaction ends."""
    return session.get_one(Clinic, clinic_id, with_for_update={"key_share": True})


def lock_member(session: Session, user_id: UUID) -> Member | None:
    """Keep the membership until the transaction ends. Take this lock before an invite's."""
    return session.get(Member, user_id, with_for_update={"read": True, "key_share": True})


def list_members(session: Session, clinic_id: str, tier: Tier) -> list[MemberSummary]:
    rows = session.execute(
        select(Member, User)
        .join(User)
        .where(Member.clinic_id == clinic_id)
        .order_by(func.lower(User.display_name), User.email)
    )
    return [
        MemberSummary(
            user_id=user.id,
            email=user.email,
            display_name=user.display_name,
            role=member.role,
            joined_at=member.joined_at,
            usage=get_usage(session, user.id, tier),
        )
        for member, user in rows
    ]


def remove_member(
    session: Session, clinic_id: str, user_id: UUID, *, allow_empty_clinic: bool = False
) -> Member:
    """Delete the membership, and its tokens by cascade, unless that leaves no administrator.

    `allow_empty_clinic` exempts an administrator who is the clinic's only member.
    """
    lock_clinic(session, clinic_id)
    members = {
        member.user_id: member
        for member in session.scalars(select(Member).where(Member.clinic_id == clinic_id))
    }
    removed_member = members.pop(user_id, None)
    if removed_member is None:
        raise ApiError(ErrorCode.NOT_FOUND, "This person is no longer a member.")
    has_other_admin = any(member.role is Role.ADMIN for member in members.values())
    is_exempt = allow_empty_clinic and not members
    if removed_member.role is Role.ADMIN and not has_other_admin and not is_exempt:
        raise ApiError(ErrorCode.LAST_ADMIN)
    session.delete(removed_member)
    session.flush()
    return removed_member
