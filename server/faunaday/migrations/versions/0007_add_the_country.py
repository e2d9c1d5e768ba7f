"""Add the country of a business."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("organisations", sa.Column("country_code", sa.Text(), nullable=True))
