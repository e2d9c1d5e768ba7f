from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference


class Theme(StrEnum):
    LIGHT = auto()
    DARK = auto()
    SYSTEM = auto()


class User(Base):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str]
    theme: Mapped[Theme] = mapped_column(default=Theme.SYSTEM)


class AuthSession(Base):
    """One sign-in on one device. Deleting it invalidates its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(create_reference("users", ondelete="CASCADE"), index=True)


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    auth_session_id: Mapped[UUID] = mapped_column(
        create_reference("auth_sessions", ondelete="CASCADE"), index=True
    )
    token_hash: Mapped[str] = mapped_column(unique=True)
    predecessor_id: Mapped[UUID | None]
    expires_at: Mapped[datetime]


class PasswordResetCode(Base):
    __tablename__ = "password_reset_codes"

    user_id: Mapped[UUID] = mapped_column(create_reference("users", ondelete="CASCADE"), index=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
