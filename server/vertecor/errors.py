"""Every error that the API returns, with its HTTP status and its text for the user."""

from enum import StrEnum
from typing import Self

from vertecor.engine.results import CamelModel


class ErrorCode(StrEnum):
    """The cause of an error response."""

    status_code: int
    default_message: str

    def __new__(cls, value: str, status_code: int = 0, default_message: str = "") -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        member.default_message = default_message
        return member

    INVALID_REQUEST = "invalid_request", 422, "The request could not be read."
    NOT_FOUND = "not_found", 404, "This item no longer exists."
    METHOD_NOT_ALLOWED = "method_not_allowed", 405, "This action is not available."
    REQUEST_TOO_LARGE = "request_too_large", 413, "Too large to send. Images can be up to 20 MB."
    RATE_LIMITED = "rate_limited", 429, "Too many attempts. Try again later."
    SERVER_ERROR = "server_error", 500, "Something went wrong on our side. Try again."
    UNAVAILABLE = "unavailable", 503, "The service is unavailable. Try again in a moment."
    STORAGE_FULL = "storage_full", 507, "The server has no room for the image. Try again later."

    UNAUTHORIZED = "unauthorized", 401, "Your session has ended. Sign in again."
    ADMIN_REQUIRED = "admin_required", 403, "Only a clinic administrator can do this."
    INVALID_CREDENTIALS = "invalid_credentials", 403, "The email or password is incorrect."
    INVALID_RESET_CODE = "invalid_reset_code", 403, "The code is incorrect or has expired."
    NO_CLINIC = "no_clinic", 403, "This account has no clinic. Join one with an invite code."
    ALREADY_MEMBER = "already_member", 409, "This account already belongs to another clinic."
    LAST_ADMIN = "last_admin", 409, "The clinic needs an administrator. Invite another one first."
    REGISTRATION_REFUSED = (
        "registration_refused",
        409,
        "An account can't be created with these details. If you have one, sign in instead.",
    )

    UNKNOWN_CLINIC = "unknown_clinic", 404, "Unknown clinic"
    UNKNOWN_INVITE = "unknown_invite", 404, "Unknown invite code"
    INVITE_EXPIRED = "invite_expired", 410, "Invite expired"
    INVITE_USED = "invite_used", 410, "Invite already used"
    INVITE_REVOKED = "invite_revoked", 410, "Invite revoked"

    LIMIT_REACHED = "limit_reached", 403, "Monthly limit reached — ask your clinic about Pro"
    NOT_AN_IMAGE = "not_an_image", 422, "The file is not a JPEG, PNG or WebP image."
    IMAGE_TRUNCATED = "image_truncated", 422, "The image file is incomplete or damaged."
    IMAGE_TOO_SMALL = "image_too_small", 422, "The image is too small."
    IMAGE_TOO_LARGE = "image_too_large", 413, "The image is too large."
    KEY_REUSED = "key_reused", 409, "This attempt belongs to another image. Start a new one."
    NOT_MEASURED = "not_measured", 409, "This attempt has no result to save."

    PATIENT_NOT_SYNCED = "patient_not_synced", 409, "Its patient has not synced yet."
    SAVE_NOT_COUNTED = "save_not_counted", 403, "The server has no record of this save."
    ALREADY_SAVED = "already_saved", 409, "This result is already saved as another study."
    PRO_REQUIRED = "pro_required", 403, "Manual entries need Pro. Ask your clinic about it."
    IMAGE_MISMATCH = "image_mismatch", 422, "The image is not the size that was measured."


class ErrorResponse(CamelModel):
    """`message` is written for the user."""

    code: ErrorCode
    message: str


class ApiError(Exception):
    """An expected refusal. `message` replaces the default message of `code`."""

    def __init__(
        self, code: ErrorCode, message: str | None = None, headers: dict[str, str] | None = None
    ) -> None:
        self.code = code
        self.message = message or code.default_message
        self.headers = headers
        super().__init__(self.message)
