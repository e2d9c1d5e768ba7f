from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from faunaday.billing.ledger.schemas import LedgerEntryCreate
from faunaday.core.fields import Instant
from faunaday.core.money import MAX_AMOUNT_MINOR
from faunaday.models.payment import PaymentMethod


def _reject_zero(amount_minor: int) -> int:
    if amount_minor == 0:
        raise ValueError("amountMinor must not be 0")
    return amount_minor


class PaymentCreate(LedgerEntryCreate):
    stay_id: UUID | None = None
    amount_minor: Annotated[
        int,
        Field(strict=True, ge=-MAX_AMOUNT_MINOR, le=MAX_AMOUNT_MINOR),
        AfterValidator(_reject_zero),
    ]
    method: PaymentMethod
    paid_at: Instant | None = Field(default=None, description="Missing or future means now.")
