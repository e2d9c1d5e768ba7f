"""Add the letterhead, the weight unit, credentials and mail attachments."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    for column_name in ("phone", "email", "document_footer"):
        op.add_column("organisations", sa.Column(column_name, sa.Text(), nullable=True))
    op.add_column("organisations", sa.Column("logo_id", sa.Uuid(), nullable=True))
    op.add_column("organisations", sa.Column("weight_unit", sa.String(32), nullable=True))
    op.add_column("memberships", sa.Column("credentials", sa.Text(), nullable=True))
    op.add_column("outbox_messages", sa.Column("pdf_name", sa.Text(), nullable=True))
    op.add_column("outbox_messages", sa.Column("pdf_content", sa.LargeBinary(), nullable=True))
    op.create_table(
        "logos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logos")),
        sa.UniqueConstraint("org_id", name=op.f("uq_logos_org_id")),
    )
