from datetime import datetime
from uuid import UUID

from pydantic import Field

from faunaday.core.schemas import RecordRead


class ClientRead(RecordRead):
    first_name: str
    last_name: str
    phone: str | None
    email: str | None
    rejected_email: str | None = Field(
        default=None, description="Equal to email while the mail server rejects that address."
    )
    address: str | None
    emergency_contact: str | None
    notes: str
    accepts_reminders: bool
    balance_minor: int | None = Field(default=None, description="Positive is owed.")
    merged_into_id: UUID | None
    erased_at: datetime | None
