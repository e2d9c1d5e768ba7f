from enum import StrEnum, auto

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
