from uuid import UUID

from sqlalchemy.orm import Mapped

from faunaday.core.models import SyncedRecord, create_scoped_index


class TextConflict(SyncedRecord):
    """Free text that lost to a concurrent edit of the same field. Deleting it dismisses it."""

    __tablename__ = "text_conflicts"
    __table_args__ = (create_scoped_index("sync_version"), create_scoped_index("record_id"))

    collection_name: Mapped[str]
    record_id: Mapped[UUID]
    field: Mapped[str]
    text: Mapped[str]
