from datetime import datetime
from uuid import UUID

from faunaday.core.schemas import RecordRead
from faunaday.models.charge import ChargeKind
from faunaday.models.payment import PaymentMethod


class LedgerEntryRead(RecordRead):
    client_id: UUID
    location_id: UUID
    animal_id: UUID | None
    stay_id: UUID | None
    staff_user_id: UUID | None
    amount_minor: int
    voided_at: datetime | None
    voided_by_id: UUID | None
    void_reason: str | None


class ChargeRead(LedgerEntryRead):
    kind: ChargeKind
    appointment_id: UUID | None
    description: str
    charged_at: datetime


class PaymentRead(LedgerEntryRead):
    method: PaymentMethod
    paid_at: datetime
