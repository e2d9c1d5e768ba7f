"""Add confirmed addresses, mail priorities, booking holds and the record of restores."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    _add_flag("users", "is_email_confirmed", existing_value=True)
    _add_flag("users", "is_suspended", existing_value=False)
    _add_flag("memberships", "is_email_confirmed", existing_value=True)
    _add_flag("booking_requests", "holds_time", existing_value=True)
    op.add_column("auth_sessions", sa.Column("surviving_org_ids", sa.JSON()))
    op.add_column("clients", sa.Column("rejected_email", sa.Text()))
    op.add_column("outbox_messages", sa.Column("org_id", sa.Uuid()))
    op.add_column("outbox_messages", sa.Column("client_id", sa.Uuid()))
    op.add_column(
        "outbox_messages", sa.Column("priority", sa.Integer(), nullable=False, server_default="0")
    )
    op.create_table(
        "restores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("sync_epoch", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("backup_time", sa.DateTime(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organisations.id"],
            name=op.f("fk_restores_org_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_restores")),
    )
    op.create_index(op.f("ix_restores_org_id_created_at"), "restores", ["org_id", "created_at"])


def _add_flag(table_name: str, column_name: str, *, existing_value: bool) -> None:
    default = sa.true() if existing_value else sa.false()
    op.add_column(
        table_name, sa.Column(column_name, sa.Boolean(), nullable=False, server_default=default)
    )
