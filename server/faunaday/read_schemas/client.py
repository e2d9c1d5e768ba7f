from faunaday.core.schemas import RecordRead


class ClientRead(RecordRead):
    first_name: str
    last_name: str
    phone: str | None
    email: str | None
    address: str | None
    emergency_contact: str | None
    notes: str
    accepts_reminders: bool
