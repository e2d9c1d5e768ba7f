from datetime import date as date_type
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic import BaseModel, ConfigDict, Field, JsonValue
from pydantic.alias_generators import to_camel

from faunaday.core.fields import Instant, LongText, ShortText

# The default of a PATCH field that may be omitted but may not be null.
UNCHANGED: Any = None


class ApiModel(BaseModel):
    # An unknown field is rejected, so the device that sent it keeps the input.
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, extra="forbid"
    )


class RecordCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)


class RecordUpdate(ApiModel):
    field_timestamps: dict[ShortText, Instant] = Field(
        default_factory=dict,
        max_length=50,
        description="When each field was edited. A missing or future time means now.",
    )
    base_values: dict[ShortText, LongText | None] = Field(
        default_factory=dict,
        max_length=10,
        description="The text that each free-text field held when the edit began.",
    )
    changed_keys: dict[ShortText, Annotated[list[ShortText], Field(max_length=50)]] = Field(
        default_factory=dict,
        max_length=10,
        description=(
            "For a list field, the keys of the items that were added, edited or removed: the value"
            " itself, a weekday, a treatmentTypeId or an id. Without an entry the whole list is"
            " replaced."
        ),
    )


class RecordRead(ApiModel):
    model_config = ConfigDict(extra="ignore")

    id: UUID
    org_id: UUID
    sync_version: int
    created_at: datetime
    deleted_at: datetime | None


def declare_upgrade_default(value: JsonValue) -> Any:
    """Declare what an app shows in a required field of a record from before that field existed."""
    return Field(json_schema_extra={"default": value})


class Conflict(ApiModel):
    """An existing record that a rejected write collides with."""

    id: UUID
    start: datetime
    end: datetime
    animal_id: UUID | None = None
    staff_user_id: UUID | None = None
    box_id: UUID | None = None
    date: date_type | None = None


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str] | None = None
    conflicts: list[Conflict] | None = None
