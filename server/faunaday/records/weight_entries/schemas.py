from uuid import UUID

from pydantic import Field

from faunaday.core.fields import Instant, LocalDate, WeightKg
from faunaday.core.schemas import UNCHANGED, RecordCreate, RecordUpdate


class WeightEntryCreate(RecordCreate):
    animal_id: UUID
    visit_report_id: UUID | None = None
    measured_on: LocalDate
    measured_at: Instant | None = Field(default=None, description="Orders the entries of one date.")
    weight_kg: WeightKg
    occurred_at: Instant | None = Field(
        default=None,
        description="The edit time of the animal's weightKg. A missing or future time means now.",
    )


class WeightEntryUpdate(RecordUpdate):
    measured_on: LocalDate = UNCHANGED
    measured_at: Instant | None = None
    weight_kg: WeightKg = UNCHANGED
