"""Password reset by a mailed code."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from vertecor.auth.hashing import hash_password, hash_secret
from vertecor.auth.models import PasswordResetCode
from vertecor.auth.schemas import ConfirmPasswordResetRequest, SessionResponse
from vertecor.auth.service import start_session
from vertecor.auth.tokens import revoke_user_tokens
from vertecor.auth.users import find_user, lock_user
from vertecor.clinics.service import lock_member
from vertecor.clock import get_current_time
from vertecor.codes import generate_code
from vertecor.errors import ApiError, ErrorCode
from vertecor.mail import send_mail
from vertecor.resources import Resources

RESET_CODE_MINUTES = 30
RESET_BODY = """\
Enter this code in the Vertecor app to choose a new password:

Reset code: {code}

The code works once and expires in {minutes} minutes.
If you didn't ask for it, ignore this message.
"""
NO_CLINIC_MESSAGE = "Your password was changed. To continue, join a clinic with an invite code."


def mail_reset_code(resources: Resources, email: str) -> None:
    """Runs in the worker: the API's timing reveals no account, and the broker sees no code."""
    code = generate_code()
    expires_at = get_current_time() + timedelta(minutes=RESET_CODE_MINUTES)
    with resources.database.begin() as session:
        user = find_user(session, email)
        if user is None:
            return
        session.add(
            PasswordResetCode(user_id=user.id, code_hash=hash_secret(code), expires_at=expires_at)
        )
    body = RESET_BODY.format(code=code, minutes=RESET_CODE_MINUTES)
    send_mail(resources.settings, email, "Your Vertecor password reset code", body)


def reset_password(resources: Resources, request: ConfirmPasswordResetRequest) -> SessionResponse:
    password_hash = hash_password(request.password, resources.settings.bcrypt_rounds)
    with resources.database.begin() as session:
        found_user = find_user(session, request.email)
        user = lock_user(session, found_user.id) if found_user else None
        if user is None or not _is_code_valid(session, user.id, request.code):
            raise ApiError(ErrorCode.INVALID_RESET_CODE)
        is_member = lock_member(session, user.id) is not None
        user.password_hash = password_hash
        session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))
        revoke_user_tokens(session, user.id)
        if is_member:
            return start_session(session, resources.settings, user.id)
    raise ApiError(ErrorCode.NO_CLINIC, NO_CLINIC_MESSAGE)


def delete_expired_reset_codes(session: Session) -> None:
    session.execute(
        delete(PasswordResetCode).where(PasswordResetCode.expires_at <= get_current_time())
    )


def _is_code_valid(session: Session, user_id: UUID, code: str) -> bool:
    reset_code = session.get(PasswordResetCode, (user_id, hash_secret(code)))
    return reset_code is not None and reset_code.expires_at > get_current_time()
