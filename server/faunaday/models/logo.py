from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base


class Logo(Base):
    """Separate from Organisation, whose row every write updates."""

    __tablename__ = "logos"

    org_id: Mapped[UUID] = mapped_column(unique=True)
    # A JPEG without metadata.
    content: Mapped[bytes]
