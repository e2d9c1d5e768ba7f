"""Add the boxes that households share, and the vaccinations that a business requires."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column(
        "boxes", sa.Column("is_group_area", sa.Boolean(), nullable=False, server_default=sa.false())
    )
    op.add_column(
        "organisations",
        sa.Column("required_vaccinations", sa.JSON(), nullable=False, server_default="[]"),
    )
