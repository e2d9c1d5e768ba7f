from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference


class IdempotencyRecord(Base):
    """Links an Idempotency-Key to the record that its request wrote."""

    __tablename__ = "idempotency_records"
    __table_args__ = (UniqueConstraint("org_id", "user_id", "key"),)

    org_id: Mapped[UUID] = mapped_column(create_reference("organisations", ondelete="CASCADE"))
    user_id: Mapped[UUID]
    key: Mapped[str]
    collection_name: Mapped[str]
    record_id: Mapped[UUID]
