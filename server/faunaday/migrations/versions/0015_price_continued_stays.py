"""Add the time from which a continued stay is priced."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.add_column("stays", sa.Column("priced_from", sa.DateTime()))
