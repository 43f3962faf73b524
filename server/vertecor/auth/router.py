from fastapi import APIRouter

from vertecor.auth import password_reset, service, tokens, users
from vertecor.auth.dependencies import CurrentMember
from vertecor.auth.schemas import (
    ConfirmPasswordResetRequest,
    DeleteAccountRequest,
    LoginRequest,
    PasswordResetRequest,
    Profile,
    RegisterRequest,
    SessionResponse,
)
from vertecor.rate_limits.service import RateLimit, count_attempt, limit_failures
from vertecor.task_queue import TaskName
from vertecor.web.dependencies import ClientAddress, ResourcesDep

router = APIRouter(tags=["accounts"])


@router.post("/auth/register", status_code=201)
def register_user(
    body: RegisterRequest, address: ClientAddress, resources: ResourcesDep
) -> SessionResponse:
    """Creates the account and uses the invite in one transaction."""
    with limit_failures(resources, address, email=body.email):
        return service.register_user(resources, body)


@router.post("/auth/login")
def log_in(body: LoginRequest, address: ClientAddress, resources: ResourcesDep) -> SessionResponse:
    """With `invite`, an account that has no clinic joins one."""
    with limit_failures(resources, address, email=body.email):
        return service.log_in(resources, body)


@router.post("/auth/logout", status_code=204)
def log_out(member: CurrentMember, resources: ResourcesDep) -> None:
    with resources.database.begin() as session:
        tokens.revoke_token(session, member.token_hash)


@router.post("/auth/password-reset", status_code=204)
def request_password_reset(
    body: PasswordResetRequest, address: ClientAddress, resources: ResourcesDep
) -> None:
    """Mails a code if the account exists. The response is the same either way."""
    settings = resources.settings
    count_attempt(
        resources,
        RateLimit(f"resets-by-address:{address}", settings.rate_limit_resets_per_address),
        RateLimit(f"resets-by-email:{body.email}", settings.rate_limit_resets_per_email),
    )
    resources.tasks.enqueue_task(TaskName.MAIL_RESET_CODE, body.email)


@router.post("/auth/password-reset/confirm")
def confirm_password_reset(
    body: ConfirmPasswordResetRequest, address: ClientAddress, resources: ResourcesDep
) -> SessionResponse:
    """Sets the password and revokes the account's other tokens."""
    with limit_failures(resources, address, email=body.email, secret="reset-code"):
        return password_reset.reset_password(resources, body)


@router.get("/me")
def get_profile(member: CurrentMember, resources: ResourcesDep) -> Profile:
    with resources.database.begin() as session:
        return users.get_profile(session, member.user_id)


@router.post("/me/delete", status_code=204)
def delete_account(
    body: DeleteAccountRequest,
    member: CurrentMember,
    address: ClientAddress,
    resources: ResourcesDep,
) -> None:
    """The clinic keeps its patients. Its last administrator can leave only as its last member."""
    with limit_failures(resources, address, email=member.email):
        service.delete_account(resources, member, body.password)
