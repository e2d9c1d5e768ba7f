from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column, validates

from faunaday.core.models import SyncedRecord, create_reference, create_scoped_index
from faunaday.core.text import join_names


class Client(SyncedRecord):
    __tablename__ = "clients"
    __table_args__ = (create_scoped_index("sync_version"),)

    first_name: Mapped[str]
    last_name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    email: Mapped[str | None]
    # Equal to email while the mail server rejects that address.
    rejected_email: Mapped[str | None]
    address: Mapped[str | None]
    emergency_contact: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    accepts_reminders: Mapped[bool] = mapped_column(default=True)
    # Unvoided charges minus unvoided payments.
    balance_minor: Mapped[int] = mapped_column(BigInteger, default=0, server_default="0")
    # A merged or erased client is also deleted, and cannot be restored.
    merged_into_id: Mapped[UUID | None] = mapped_column(create_reference("clients"))
    erased_at: Mapped[datetime | None]

    @property
    def full_name(self) -> str:
        return join_names(self.first_name, self.last_name)

    @validates("email")
    def _clear_rejected_email(self, _key: str, email: str | None) -> str | None:
        if email != self.rejected_email:
            self.rejected_email = None
        return email
