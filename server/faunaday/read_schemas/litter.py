from datetime import date
from uuid import UUID

from faunaday.core.schemas import RecordRead


class LitterRead(RecordRead):
    name: str
    dam_id: UUID
    sire_id: UUID | None
    mated_on: date | None
    due_on: date | None
    born_on: date | None
    notes: str
