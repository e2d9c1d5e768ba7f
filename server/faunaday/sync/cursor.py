import base64
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from faunaday.access.context import RequestContext
from faunaday.core.fields import LocalDate
from faunaday.core.tokens import hash_token
from faunaday.sync.schemas import RECORD_SCHEMA_HASH

SyncVersion = Annotated[int, Field(ge=0, lt=2**63)]


class FeedCursor(BaseModel):
    fingerprint: str
    after_version: SyncVersion
    # Both are fixed by the first page. Old history is omitted only at or below starting_version,
    # so an old row that changes later still reaches the device.
    starting_version: SyncVersion
    history_cutoff_date: LocalDate | None
    # After a restore, these identify the versions that the device and the backup share.
    sync_epoch: UUID | None = None
    epoch_start_version: SyncVersion = 0


def calculate_fingerprint(context: RequestContext) -> str:
    """Digest everything that, when it changes, invalidates a device's cache."""
    parts = [
        RECORD_SCHEMA_HASH,
        str(context.organisation.sync_epoch),
        context.membership.role,
        ",".join(sorted(context.permissions)),
        ",".join(sorted(context.organisation.modules)),
    ]
    return hash_token(":".join(parts))[:16]


def encode_cursor(cursor: FeedCursor) -> str:
    return base64.urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(encoded_cursor: str) -> FeedCursor | None:
    """Return None for a malformed cursor, which restarts the feed."""
    try:
        return FeedCursor.model_validate_json(base64.urlsafe_b64decode(encoded_cursor))
    except ValueError:
        return None
