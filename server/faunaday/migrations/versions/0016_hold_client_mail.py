"""Hold blocked client mail, and link an owner's notice to its booking request."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column("outbox_messages", sa.Column("booking_request_id", sa.Uuid(), nullable=True))
    op.add_column(
        "outbox_messages",
        sa.Column("is_held", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
