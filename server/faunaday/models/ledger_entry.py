from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_reference


class LedgerEntry(SyncedRecord):
    """A charge or a payment. It can be voided, but is never edited or deleted."""

    __abstract__ = True

    client_id: Mapped[UUID] = mapped_column(create_reference("clients"))
    location_id: Mapped[UUID] = mapped_column(create_reference("locations"))
    animal_id: Mapped[UUID | None] = mapped_column(create_reference("animals"))
    stay_id: Mapped[UUID | None] = mapped_column(create_reference("stays"))
    # Who did the work or took the payment. Refers to Membership.user_id.
    staff_user_id: Mapped[UUID | None]
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    voided_at: Mapped[datetime | None]
    voided_by_id: Mapped[UUID | None]
    void_reason: Mapped[str | None]
