from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference


class AuthSession(Base):
    """One sign-in on one device. Deleting it invalidates its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(create_reference("users", ondelete="CASCADE"), index=True)
