"""Store who withdrew a line of a signed report, and why."""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    for table_name in ("health_records", "medicines", "weight_entries"):
        op.add_column(table_name, sa.Column("withdrawn_by_name", sa.Text(), nullable=True))
        op.add_column(table_name, sa.Column("withdrawal_reason", sa.Text(), nullable=True))
