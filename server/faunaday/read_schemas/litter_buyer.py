from uuid import UUID

from faunaday.core.schemas import RecordRead


class LitterBuyerRead(RecordRead):
    litter_id: UUID
    client_id: UUID
    animal_id: UUID | None
    preferences: str
