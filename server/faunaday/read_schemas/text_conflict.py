from uuid import UUID

from faunaday.core.schemas import RecordRead


class TextConflictRead(RecordRead):
    record_id: UUID
    field: str
    text: str
