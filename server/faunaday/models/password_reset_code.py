from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference


class PasswordResetCode(Base):
    __tablename__ = "password_reset_codes"

    user_id: Mapped[UUID] = mapped_column(create_reference("users", ondelete="CASCADE"), index=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
