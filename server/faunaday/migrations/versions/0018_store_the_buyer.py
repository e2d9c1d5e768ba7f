"""Store the buyer of an animal separately from its current client."""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"

_FILL_BUYERS = """
    UPDATE animals SET buyer_id = client_id
    WHERE handed_over_on IS NOT NULL OR litter_id IS NOT NULL
"""


def upgrade() -> None:
    with op.batch_alter_table("animals") as batch:
        batch.add_column(sa.Column("buyer_id", sa.Uuid()))
        batch.add_column(sa.Column("buyer_correction_reason", sa.Text()))
        batch.add_column(sa.Column("buyer_corrected_by_id", sa.Uuid()))
        batch.create_foreign_key(
            "fk_animals_buyer_id",
            "clients",
            ["buyer_id"],
            ["id"],
            deferrable=True,
            initially="DEFERRED",
        )
    is_set = sa.text("buyer_id IS NOT NULL")
    op.create_index(
        "ix_animals_buyer_id", "animals", ["buyer_id"], sqlite_where=is_set, postgresql_where=is_set
    )
    op.execute(_FILL_BUYERS)
