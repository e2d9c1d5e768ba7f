from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_reference, create_scoped_index


class MediaKind(StrEnum):
    PHOTO = auto()
    VIDEO = auto()
    DOCUMENT = auto()


class MediaTag(StrEnum):
    NONE = auto()
    BEFORE = auto()
    AFTER = auto()


class UploadState(StrEnum):
    PENDING = auto()
    UPLOADED = auto()
    FAILED = auto()


class Media(SyncedRecord):
    __tablename__ = "media"
    __table_args__ = (
        create_scoped_index("sync_version"),
        create_scoped_index("animal_id"),
        # Each upload sums the organisation's file sizes without reading the table's rows.
        create_scoped_index(
            "upload_state", "deleted_at", "kind", "size_bytes", "id", name="ix_media_storage_use"
        ),
    )

    animal_id: Mapped[UUID] = mapped_column(create_reference("animals"))
    kind: Mapped[MediaKind]
    # Relative to Settings.media_directory. Empty until the file is uploaded.
    path: Mapped[str] = mapped_column(default="")
    # Distinguishes a repeated upload from an attempt to replace the file.
    sha256: Mapped[str | None]
    file_name: Mapped[str | None]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    tag: Mapped[MediaTag] = mapped_column(default=MediaTag.NONE)
    pair_id: Mapped[UUID | None]
    upload_state: Mapped[UploadState] = mapped_column(default=UploadState.PENDING)
    appointment_id: Mapped[UUID | None] = mapped_column(create_reference("appointments"))
    visit_report_id: Mapped[UUID | None] = mapped_column(create_reference("visit_reports"))
    stay_id: Mapped[UUID | None] = mapped_column(create_reference("stays"))
    # Set for the referring vet's consent.
    plan_id: Mapped[UUID | None] = mapped_column(create_reference("treatment_plans"))
    session_id: Mapped[UUID | None] = mapped_column(create_reference("plan_sessions"))
