from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped

from faunaday.core.models import create_scoped_index
from faunaday.models.ledger_entry import LedgerEntry


class PaymentMethod(StrEnum):
    CASH = auto()
    CARD = auto()
    TRANSFER = auto()
    OTHER = auto()


class Payment(LedgerEntry):
    """A negative amount is a refund. A deposit may name the stay or the animal that it is for."""

    __tablename__ = "payments"
    __table_args__ = (create_scoped_index("sync_version"), create_scoped_index("paid_at"))

    method: Mapped[PaymentMethod]
    paid_at: Mapped[datetime]
