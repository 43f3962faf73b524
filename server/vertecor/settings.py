"""Settings, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import Field, PositiveFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

DRIVER_SCHEME = "postgresql+psycopg"


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations and operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: PositiveInt = 10
    broker_url: str | None = None

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, database_url: str) -> str:
        scheme, _, address = database_url.partition("://")
        if scheme not in ("postgres", "postgresql", DRIVER_SCHEME):
            raise ValueError("must start with postgresql://")
        return f"{DRIVER_SCHEME}://{address}"


class Settings(DatabaseSettings):
    media_directory: Path

    mail_from: str
    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    bcrypt_rounds: int = Field(default=12, ge=4, le=16)
    token_idle_days: PositiveInt = 30

    queue_timeout_seconds: PositiveFloat = 300
    analysis_timeout_seconds: PositiveFloat = 20
    cleanup_interval_seconds: PositiveFloat = 30

    rate_limit_window_seconds: PositiveInt = 900
    rate_limit_failures_per_email: PositiveInt = 10
    rate_limit_failures_per_address: PositiveInt = 100
    rate_limit_resets_per_email: PositiveInt = 5
    rate_limit_resets_per_address: PositiveInt = 100
    rate_limit_invites_per_clinic: PositiveInt = 100
    rate_limit_reports_per_user: PositiveInt = 20
