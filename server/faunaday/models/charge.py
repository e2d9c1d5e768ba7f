from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import create_reference, create_scoped_index
from faunaday.models.ledger_entry import LedgerEntry


class ChargeKind(StrEnum):
    APPOINTMENT = auto()
    BOARDING = auto()
    DAYCARE = auto()
    OTHER = auto()


class Charge(LedgerEntry):
    """Its source is appointment_id or stay_id. A charge with kind=other has none."""

    __tablename__ = "charges"
    __table_args__ = (create_scoped_index("sync_version"), create_scoped_index("charged_at"))

    kind: Mapped[ChargeKind]
    appointment_id: Mapped[UUID | None] = mapped_column(create_reference("appointments"))
    description: Mapped[str]
    charged_at: Mapped[datetime]
