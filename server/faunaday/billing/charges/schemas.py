from pydantic import Field

from faunaday.billing.ledger.schemas import LedgerEntryCreate
from faunaday.core.fields import Instant, Name
from faunaday.core.money import MAX_AMOUNT_MINOR


class ChargeCreate(LedgerEntryCreate):
    description: Name
    amount_minor: int = Field(strict=True, ge=1, le=MAX_AMOUNT_MINOR)
    charged_at: Instant | None = Field(default=None, description="Missing or future means now.")
