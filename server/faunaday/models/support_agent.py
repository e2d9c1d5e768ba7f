from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference


class SupportAgent(Base):
    """Lets a user read and answer every conversation on this server."""

    __tablename__ = "support_agents"

    user_id: Mapped[UUID] = mapped_column(
        create_reference("users", ondelete="CASCADE"), unique=True
    )
