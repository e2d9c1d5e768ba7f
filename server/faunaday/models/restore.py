from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference, create_scoped_index


class Restore(Base):
    """The state of an organisation in a backup from which the database was restored."""

    __tablename__ = "restores"
    __table_args__ = (create_scoped_index("created_at"),)

    org_id: Mapped[UUID] = mapped_column(create_reference("organisations", ondelete="CASCADE"))
    sync_epoch: Mapped[UUID]
    sync_version: Mapped[int] = mapped_column(BigInteger)
    backup_time: Mapped[datetime]
