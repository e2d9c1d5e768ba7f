from faunaday.core.fields import (
    LongText,
    Name,
    OptionalEmail,
    OptionalLineText,
    OptionalShortText,
    ShortText,
)
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordCreate, RecordUpdate


class OptionalClientFields(ApiModel):
    last_name: ShortText = ""
    phone: OptionalShortText = None
    email: OptionalEmail = None
    address: OptionalLineText = None
    emergency_contact: OptionalLineText = None
    notes: LongText = ""
    accepts_reminders: bool = True


class ClientCreate(OptionalClientFields, RecordCreate):
    first_name: Name


class ClientUpdate(OptionalClientFields, RecordUpdate):
    first_name: Name = UNCHANGED
