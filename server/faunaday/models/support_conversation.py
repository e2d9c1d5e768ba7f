from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference


class SupportConversation(Base):
    """Everything that one user and the agents have written to each other."""

    __tablename__ = "support_conversations"

    user_id: Mapped[UUID] = mapped_column(
        create_reference("users", ondelete="CASCADE"), unique=True
    )
    message_count: Mapped[int] = mapped_column(default=0)
