from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session, selectinload

from vertecor.clinics.models import Member, Role
from vertecor.clinics.service import get_clinic, lock_member
from vertecor.clock import get_current_time
from vertecor.errors import ApiError, ErrorCode
from vertecor.invites.models import Invite, InviteStatus
from vertecor.invites.schemas import InviteCredentials, InviteSummary

INVITE_LIFETIME = timedelta(days=14)
STATUS_ERROR_CODES = {
    InviteStatus.USED: ErrorCode.INVITE_USED,
    InviteStatus.REVOKED: ErrorCode.INVITE_REVOKED,
    InviteStatus.EXPIRED: ErrorCode.INVITE_EXPIRED,
}


def create_invite(session: Session, clinic_id: str, role: Role, email: str | None = None) -> Invite:
    expires_at = get_current_time() + INVITE_LIFETIME
    invite = Invite(clinic_id=clinic_id, role=role, email=email, expires_at=expires_at)
    session.add(invite)
    session.flush()
    return invite


def list_invites(session: Session, clinic_id: str) -> list[InviteSummary]:
    invites = session.scalars(
        select(Invite)
        .where(Invite.clinic_id == clinic_id)
        .options(selectinload(Invite.user))
        .order_by(Invite.created_at.desc())
    )
    return [summarize_invite(invite) for invite in invites]


def summarize_invite(invite: Invite) -> InviteSummary:
    return InviteSummary(
        code=invite.code,
        clinic_id=invite.clinic_id,
        role=invite.role,
        status=invite.status,
        email=invite.email,
        created_at=invite.created_at,
        expires_at=invite.expires_at,
        used_by=invite.used_by,
        used_by_name=invite.user.display_name if invite.user else None,
    )


def lock_active_invite(session: Session, credentials: InviteCredentials) -> Invite:
    """The row lock lets exactly one of several racing requests find the invite active."""
    clinic = get_clinic(session, credentials.clinic_id)
    invite = _lock_invite(session, clinic.id, credentials.invite_code)
    if invite.status is not InviteStatus.ACTIVE:
        raise ApiError(STATUS_ERROR_CODES[invite.status])
    return invite


def accept_invite(session: Session, user_id: UUID, credentials: InviteCredentials) -> None:
    """Add the user to the clinic, or promote a clinician who holds an admin invite.

    An invite that would change nothing for an existing member is left as it is.
    """
    member = lock_member(session, user_id)
    if member is None:
        invite = lock_active_invite(session, credentials)
        session.add(Member(user_id=user_id, clinic_id=invite.clinic_id, role=invite.role))
    elif member.clinic_id != credentials.clinic_id:
        raise ApiError(ErrorCode.ALREADY_MEMBER)
    else:
        invite = _lock_invite(session, member.clinic_id, credentials.invite_code)
        is_promotion = member.role is Role.CLINICIAN and invite.role is Role.ADMIN
        if invite.status is not InviteStatus.ACTIVE or not is_promotion:
            return
        member.role = Role.ADMIN
    invite.used_at = get_current_time()
    invite.used_by = user_id
    session.flush()


def revoke_invite(session: Session, clinic_id: str, code: str) -> Invite:
    invite = _lock_invite(session, clinic_id, code)
    if invite.status is InviteStatus.USED:
        raise ApiError(ErrorCode.INVITE_USED)
    invite.revoked_at = invite.revoked_at or get_current_time()
    return invite


def revoke_active_invites(session: Session, clinic_id: str) -> None:
    now = get_current_time()
    session.execute(
        update(Invite)
        .where(Invite.clinic_id == clinic_id, Invite.expires_at > now)
        .where(Invite.used_at.is_(None), Invite.revoked_at.is_(None))
        .values(revoked_at=now)
    )


def erase_invite_emails(session: Session, email: str) -> None:
    session.execute(update(Invite).where(Invite.email == email).values(email=None))


def _lock_invite(session: Session, clinic_id: str, code: str) -> Invite:
    invite = session.scalar(
        select(Invite).where(Invite.clinic_id == clinic_id, Invite.code == code).with_for_update()
    )
    if invite is None:
        raise ApiError(ErrorCode.UNKNOWN_INVITE)
    return invite
