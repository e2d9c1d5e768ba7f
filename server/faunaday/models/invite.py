from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.enums import Permission, Role
from faunaday.core.models import Base, create_reference


class Invite(Base):
    """Invites are not synced: only owners read them, and only online."""

    __tablename__ = "invites"
    __table_args__ = (UniqueConstraint("org_id", "email"),)

    org_id: Mapped[UUID] = mapped_column(create_reference("organisations", ondelete="CASCADE"))
    email: Mapped[str]
    role: Mapped[Role]
    permissions: Mapped[list[Permission]] = mapped_column(JSON)
    code_hash: Mapped[str] = mapped_column(unique=True)
    # The user who was shown the current code.
    issued_by: Mapped[UUID]
    expires_at: Mapped[datetime]
    accepted_at: Mapped[datetime | None]
