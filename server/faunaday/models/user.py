from enum import StrEnum, auto

from sqlalchemy import false, true
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base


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
    is_email_confirmed: Mapped[bool] = mapped_column(default=False, server_default=true())
    is_suspended: Mapped[bool] = mapped_column(default=False, server_default=false())
