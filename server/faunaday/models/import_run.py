from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference, create_scoped_index


class ImportRun(Base):
    """One imported file. The counts are of the records that it added."""

    __tablename__ = "import_runs"
    __table_args__ = (create_scoped_index("created_at"),)

    org_id: Mapped[UUID] = mapped_column(create_reference("organisations", ondelete="CASCADE"))
    file_name: Mapped[str]
    client_count: Mapped[int] = mapped_column(default=0)
    animal_count: Mapped[int] = mapped_column(default=0)
    vaccination_count: Mapped[int] = mapped_column(default=0)
    undone_at: Mapped[datetime | None]
