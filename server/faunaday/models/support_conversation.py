from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference


class SupportConversation(Base):
    """The message thread between one user and the support agents."""

    __tablename__ = "support_conversations"

    user_id: Mapped[UUID] = mapped_column(
        create_reference("users", ondelete="CASCADE"), unique=True
    )
    message_count: Mapped[int] = mapped_column(default=0)
