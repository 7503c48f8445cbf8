"""Settings, read from the environment."""

from email.utils import parseaddr
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_KEY_BYTES = 32


def split_comma_separated(value: str | list[str]) -> list[str]:
    items = value.split(",") if isinstance(value, str) else value
    return [item.strip() for item in items if item.strip()]


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    database_pool_size: int = Field(default=10, ge=2)
    secret_key: SecretStr
    public_url: str
    trusted_proxies: CommaSeparatedList = []

    smtp_host: str
    smtp_from: str
    smtp_port: int | None = None
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    support_email: str = Field(
        default_factory=lambda values: parseaddr(values.get("smtp_from", ""))[1]
    )

    apple_team_id: str | None = None
    android_cert_fingerprints: CommaSeparatedList = []

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        if len(secret_key.get_secret_value().encode()) < MIN_SECRET_KEY_BYTES:
            raise ValueError(f"SECRET_KEY must be at least {MIN_SECRET_KEY_BYTES} bytes long")
        return secret_key

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, public_url: str) -> str:
        return str(HttpUrl(public_url)).rstrip("/")
