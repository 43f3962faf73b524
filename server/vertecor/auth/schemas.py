from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from vertecor.auth.hashing import MAX_PASSWORD_BYTES, encode_password
from vertecor.clinics.models import Role
from vertecor.clinics.schemas import ClinicSummary
from vertecor.engine.results import CamelModel
from vertecor.invites.schemas import InviteCredentials
from vertecor.usage.schemas import Usage
from vertecor.validation import Code, Email, Name, RequestModel, create_user_error


def check_password_size(password: str) -> str:
    if len(encode_password(password)) > MAX_PASSWORD_BYTES:
        raise create_user_error("This password is too long. Choose a shorter one.")
    return password


Password = Annotated[str, Field(min_length=1, max_length=1024)]
NewPassword = Annotated[
    str,
    Field(min_length=8, max_length=MAX_PASSWORD_BYTES, description="At most 72 bytes of UTF-8."),
    AfterValidator(check_password_size),
]


class Profile(CamelModel):
    user_id: UUID
    email: str
    display_name: str
    role: Role
    clinic: ClinicSummary
    usage: Usage


class SessionResponse(CamelModel):
    token: str
    profile: Profile


class RegisterRequest(InviteCredentials):
    email: Email
    password: NewPassword
    display_name: Name


class LoginRequest(RequestModel):
    email: Email
    password: Password
    invite: InviteCredentials | None = None


class PasswordResetRequest(RequestModel):
    email: Email


class ConfirmPasswordResetRequest(RequestModel):
    """`code` is the 8 letters and digits from the mail."""

    email: Email
    code: Code
    password: NewPassword


class DeleteAccountRequest(RequestModel):
    password: Password
