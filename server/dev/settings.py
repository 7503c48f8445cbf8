"""Development values for the settings that production requires from the environment."""

from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from sahra.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
DEVELOPMENT_SECRET_KEY = "development-only-secret-key-of-32-bytes"


class DevelopmentEnvironment(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY.parent / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: str = "postgresql:///sahra_dev"
    public_url: str | None = None


def create_development_settings(database_url: str, public_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        database_pool_size=8,
        public_url=public_url,
        secret_key=SecretStr(DEVELOPMENT_SECRET_KEY),
        smtp_host="localhost",
        smtp_from="Sahra <hello@example.com>",
    )
