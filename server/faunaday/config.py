from pathlib import Path
from typing import Annotated

from pydantic import BeforeValidator, ByteSize, DirectoryPath, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url

VERSION_PATTERN = r"^[0-9]{1,6}\.[0-9]{1,6}\.[0-9]{1,6}$"


def _split_commas(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(_split_commas)]


class Settings(BaseSettings):
    """Server configuration, read from FAUNADAY_* environment variables."""

    model_config = SettingsConfigDict(
        env_prefix="FAUNADAY_", env_ignore_empty=True, hide_input_in_errors=True
    )

    secret_key: SecretStr = Field(min_length=32)
    data_directory: Path = Path("data")
    database_url: str | None = Field(
        default=None, pattern=r"^(postgres|postgresql|postgresql\+psycopg|sqlite)://"
    )
    public_url: str = Field(default="http://localhost:8000", pattern=r"^https?://")
    smtp_url: SecretStr | None = None
    mail_from: str | None = None
    web_app_directory: DirectoryPath | None = None
    privacy_policy_url: str | None = Field(default=None, pattern=r"^https?://")
    cors_origins: CommaSeparatedList = []
    # Addresses or networks whose X-Forwarded-For and X-Forwarded-Proto headers are trusted.
    trusted_proxies: CommaSeparatedList = ["127.0.0.1", "::1"]
    password_hash_rounds: int = Field(default=12, ge=4, le=20)
    # How many past appointments and stays a device receives in its first sync.
    first_sync_history_count: int = Field(default=5000, ge=1)
    run_jobs: bool = True
    # Invited staff can create their accounts either way.
    is_sign_up_open: bool = True
    # Counted by client IP address.
    sign_ups_per_day: int = Field(default=20, ge=1)
    # Counted by organisation.
    client_mails_per_day: int = Field(default=1000, ge=1)
    storage_quota: ByteSize = ByteSize(100 * 10**9)
    # Free space that uploads leave for the database.
    storage_reserve: ByteSize = ByteSize(10**9)
    # Raise this default in a release that breaks older apps.
    minimum_app_version: str = Field(default="0.1.0", pattern=VERSION_PATTERN)

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")

    @property
    def sqlite_path(self) -> Path:
        return self.data_directory / "faunaday.sqlite3"

    @property
    def media_directory(self) -> Path:
        return self.data_directory / "media"

    def get_database_url(self) -> URL:
        if self.database_url is None:
            return URL.create("sqlite", database=str(self.sqlite_path))
        url = make_url(self.database_url)
        if url.drivername in ("postgres", "postgresql"):
            return url.set(drivername="postgresql+psycopg")
        return url
