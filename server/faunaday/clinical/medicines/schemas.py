from uuid import UUID

from pydantic import Field

from faunaday.core.fields import LocalDate, Name, OptionalLineText, OptionalShortText
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordCreate, RecordUpdate


class OptionalMedicineFields(ApiModel):
    directions: OptionalLineText = None
    quantity: OptionalShortText = None
    ends_on: LocalDate | None = Field(default=None, description="Null means ongoing.")


class MedicineCreate(OptionalMedicineFields, RecordCreate):
    animal_id: UUID
    visit_report_id: UUID
    name: Name
    starts_on: LocalDate


class MedicineUpdate(OptionalMedicineFields, RecordUpdate):
    name: Name = UNCHANGED
    stopped_on: LocalDate | None = Field(
        default=None, description="The only field that can change after the report is signed."
    )
