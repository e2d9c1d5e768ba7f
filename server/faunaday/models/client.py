from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_scoped_index


class Client(SyncedRecord):
    __tablename__ = "clients"
    __table_args__ = (create_scoped_index("sync_version"),)

    first_name: Mapped[str]
    last_name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    email: Mapped[str | None]
    address: Mapped[str | None]
    emergency_contact: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    accepts_reminders: Mapped[bool] = mapped_column(default=True)
