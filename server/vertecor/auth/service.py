"""Registration, sign-in and account deletion. bcrypt always runs outside a transaction."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vertecor.analysis.jobs import release_user_jobs
from vertecor.auth.hashing import hash_password, verify_password
from vertecor.auth.models import User
from vertecor.auth.schemas import LoginRequest, RegisterRequest, SessionResponse
from vertecor.auth.tokens import Principal, issue_token
from vertecor.auth.users import find_user, get_profile, lock_signed_in_user, lock_user
from vertecor.clinics.service import lock_member, remove_member
from vertecor.errors import ApiError, ErrorCode
from vertecor.invites.schemas import InviteCredentials
from vertecor.invites.service import accept_invite, erase_invite_emails, lock_active_invite
from vertecor.resources import Resources
from vertecor.settings import Settings


def register_user(resources: Resources, request: RegisterRequest) -> SessionResponse:
    """The right password of an existing account signs in, so a repeated request succeeds."""
    existing_user = _authenticate_password(resources, request.email, request.password)
    if existing_user is not None:
        return _sign_in(resources, existing_user, request)
    password_hash = hash_password(request.password, resources.settings.bcrypt_rounds)
    with resources.database.begin() as session:
        # Checked first, so that only the holder of an active invite can see the refusal below.
        lock_active_invite(session, request)
        user_id = session.scalar(
            insert(User)
            .values(
                email=request.email, password_hash=password_hash, display_name=request.display_name
            )
            .on_conflict_do_nothing(index_elements=[User.email])
            .returning(User.id)
        )
        if user_id is None:
            raise ApiError(ErrorCode.REGISTRATION_REFUSED)
        accept_invite(session, user_id, request)
        return start_session(session, resources.settings, user_id)


def log_in(resources: Resources, request: LoginRequest) -> SessionResponse:
    user = _authenticate_password(resources, request.email, request.password)
    if user is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)
    return _sign_in(resources, user, request.invite)


def start_session(session: Session, settings: Settings, user_id: UUID) -> SessionResponse:
    if lock_member(session, user_id) is None:
        raise ApiError(ErrorCode.NO_CLINIC)
    token = issue_token(session, settings, user_id)
    return SessionResponse(token=token, profile=get_profile(session, user_id))


def delete_account(resources: Resources, member: Principal, password: str) -> None:
    if _authenticate_password(resources, member.email, password) is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "The password is incorrect.")
    with resources.database.begin() as session:
        user = lock_signed_in_user(session, member.user_id)
        remove_member(session, member.clinic_id, user.id, allow_empty_clinic=True)
        release_user_jobs(session, resources.media, user.id)
        erase_user(session, user)


def erase_user(session: Session, user: User) -> None:
    erase_invite_emails(session, user.email)
    session.delete(user)


def _authenticate_password(resources: Resources, email: str, password: str) -> User | None:
    with resources.database.begin() as session:
        user = find_user(session, email)
    password_hash = user.password_hash if user else None
    is_correct = verify_password(password, password_hash, resources.settings.bcrypt_rounds)
    return user if is_correct else None


def _sign_in(resources: Resources, user: User, invite: InviteCredentials | None) -> SessionResponse:
    with resources.database.begin() as session:
        # A password reset or account deletion may have committed while bcrypt ran.
        current_user = lock_user(session, user.id)
        if current_user is None or current_user.password_hash != user.password_hash:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS)
        if invite is not None:
            accept_invite(session, user.id, invite)
        return start_session(session, resources.settings, user.id)
