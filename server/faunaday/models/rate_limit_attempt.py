from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from faunaday.core.models import Base


class RateLimitAttempt(Base):
    __tablename__ = "rate_limit_attempts"
    __table_args__ = (Index(None, "key_hash", "expires_at"),)

    key_hash: Mapped[str]
    expires_at: Mapped[datetime]
