from datetime import date
from uuid import UUID

from faunaday.core.schemas import RecordRead


class WeightEntryRead(RecordRead):
    animal_id: UUID
    measured_on: date
    weight_kg: float
