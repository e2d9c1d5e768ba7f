from datetime import date
from uuid import UUID

from faunaday.core.schemas import RecordRead


class LitterRead(RecordRead):
    name: str
    dam_id: UUID
    sire_id: UUID | None
    mated_on: date | None
    later_mating_dates: list[date]
    due_on: date | None
    born_on: date | None
    leaves_on: date | None
    notes: str
