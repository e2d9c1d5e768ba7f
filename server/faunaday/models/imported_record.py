from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference


class ImportedRecord(Base):
    """Has the id of a client, an animal, a weight entry or a health record that an import added."""

    __tablename__ = "imported_records"

    import_id: Mapped[UUID] = mapped_column(create_reference("import_runs", ondelete="CASCADE"))
    # The record's version when it was added. Any other version means that it has been edited.
    sync_version: Mapped[int] = mapped_column(BigInteger)
    # A hash of the file's identifying values, so that the same row matches after any edit.
    source_key: Mapped[str | None]
