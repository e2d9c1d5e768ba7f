"""Index the columns of the storage quota, and limit the litter index to animals in a litter."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.create_index(
        "ix_media_storage_use",
        "media",
        ["org_id", "upload_state", "deleted_at", "kind", "size_bytes", "id"],
    )
    op.drop_index("ix_animals_org_id_litter_id", "animals")
    is_set = sa.text("litter_id IS NOT NULL")
    op.create_index(
        "ix_animals_org_id_litter_id",
        "animals",
        ["org_id", "litter_id"],
        postgresql_where=is_set,
        sqlite_where=is_set,
    )
