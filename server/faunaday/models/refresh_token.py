from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    auth_session_id: Mapped[UUID] = mapped_column(
        create_reference("auth_sessions", ondelete="CASCADE"), index=True
    )
    token_hash: Mapped[str] = mapped_column(unique=True)
    predecessor_id: Mapped[UUID | None]
    expires_at: Mapped[datetime]
