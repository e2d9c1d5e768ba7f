"""Add when an animal arrived and was ready, and whether the set-up list was dismissed."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column("appointments", sa.Column("arrived_at", sa.DateTime()))
    op.add_column("appointments", sa.Column("ready_at", sa.DateTime()))
    op.add_column(
        "organisations",
        sa.Column("is_setup_dismissed", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
