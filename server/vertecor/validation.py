"""Shared request validation, and the conversion of validation errors to text for the user."""

import re
from collections.abc import Mapping
from typing import Annotated, Any

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, ConfigDict, Field, StringConstraints, field_validator
from pydantic.alias_generators import to_snake
from pydantic_core import PydanticCustomError

from vertecor.codes import normalize_code
from vertecor.engine.results import CamelModel
from vertecor.errors import ErrorCode

USER_MESSAGE_TYPE = "user_message"
REQUEST_PARTS = ("body", "query", "path", "header")
MESSAGE_TEMPLATES = {
    "missing": "{label} is required.",
    "string_too_short": "{label} must have at least {min_length} characters.",
    "string_too_long": "{label} can have at most {max_length} characters.",
    "string_unicode": "{label} contains a character that can't be saved.",
    "too_long": "{label} can have at most {max_length} items.",
    "greater_than_equal": "{label} must be at least {ge}.",
    "less_than_equal": "{label} must be at most {le}.",
}


def create_user_error(message: str) -> PydanticCustomError:
    """Return a validation error whose `message` reaches the user unchanged."""
    return PydanticCustomError(USER_MESSAGE_TYPE, "{message}", {"message": message})


def describe_validation_error(error: Mapping[str, Any]) -> str:
    if error["type"] == USER_MESSAGE_TYPE:
        return str(error["msg"])
    names = [part for part in error["loc"] if isinstance(part, str) and part not in REQUEST_PARTS]
    if not names:
        return ErrorCode.INVALID_REQUEST.default_message
    label = re.sub(r"\bid\b", "ID", to_snake(names[-1]).replace("_", " ").capitalize())
    context = error.get("ctx", {})
    error_type = "missing" if context.get("min_length") == 1 else error["type"]
    return MESSAGE_TEMPLATES.get(error_type, "{label} is not valid.").format(label=label, **context)


class RequestModel(CamelModel):
    """Base of request bodies. Refuses NUL and lone surrogates, which PostgreSQL cannot store."""

    # A length constraint makes pydantic encode each string, which fails on a lone surrogate.
    model_config = ConfigDict(str_max_length=10_000)

    @field_validator("*")
    @classmethod
    def reject_nul(cls, value: object) -> object:
        if isinstance(value, str) and "\0" in value:
            raise PydanticCustomError("string_unicode", "String contains NUL")
        return value


def normalize_email(text: str) -> str:
    try:
        return validate_email(text.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise create_user_error("Enter a valid email address.") from error


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


Email = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
Code = Annotated[
    str,
    Field(min_length=1, max_length=64, description="Letter case, spaces and hyphens are ignored."),
    AfterValidator(normalize_code),
]
Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=80),
    AfterValidator(collapse_whitespace),
]
