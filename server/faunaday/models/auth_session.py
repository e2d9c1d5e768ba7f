from uuid import UUID

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference


class AuthSession(Base):
    """One sign-in on one device. Deleting it invalidates its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(create_reference("users", ondelete="CASCADE"), index=True)
    # The organisations that would outlive the account, as this device was last told.
    surviving_org_ids: Mapped[list[str] | None] = mapped_column(JSON)
