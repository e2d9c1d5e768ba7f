from pathlib import Path

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class Settings(BaseSettings):
    """Server configuration, read from FAUNADAY_* environment variables."""

    model_config = SettingsConfigDict(
        env_prefix="FAUNADAY_", env_ignore_empty=True, hide_input_in_errors=True
    )

    secret_key: SecretStr = Field(min_length=32)
    data_directory: Path = Path("data")
    database_url: str | None = None
    public_url: str = "http://localhost:8000"
    smtp_url: SecretStr | None = None
    mail_from: str | None = None
    web_app_directory: Path | None = None
    cors_origins: list[str] = []
    password_hash_rounds: int = Field(default=12, ge=4, le=20)
    run_jobs: bool = True

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")

    @property
    def media_directory(self) -> Path:
        return self.data_directory / "media"

    def get_database_url(self) -> URL:
        if self.database_url is None:
            return URL.create("sqlite", database=str(self.data_directory / "faunaday.sqlite3"))
        url = make_url(self.database_url)
        if url.drivername in ("postgres", "postgresql"):
            return url.set(drivername="postgresql+psycopg")
        return url
