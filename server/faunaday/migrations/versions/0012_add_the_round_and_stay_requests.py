"""Add a stay's food and medicine, the round's results, and requests for stays."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column("stays", sa.Column("care_lines", sa.JSON(), nullable=False, server_default="[]"))
    op.add_column("diary_entries", sa.Column("round_result", sa.JSON()))

    with op.batch_alter_table("booking_requests") as batch:
        batch.alter_column("staff_user_id", existing_type=sa.Uuid(), nullable=True)
        batch.add_column(sa.Column("stay_kind", sa.String(32)))
        batch.add_column(sa.Column("stay_id", sa.Uuid()))
        batch.create_foreign_key(
            "fk_booking_requests_stay_id",
            "stays",
            ["stay_id"],
            ["id"],
            deferrable=True,
            initially="DEFERRED",
        )
    has_stay = sa.text("stay_id IS NOT NULL")
    op.create_index(
        "ix_booking_requests_stay_id",
        "booking_requests",
        ["stay_id"],
        sqlite_where=has_stay,
        postgresql_where=has_stay,
    )

    op.add_column(
        "organisations",
        sa.Column("booking_stay_kinds", sa.JSON(), nullable=False, server_default="[]"),
    )
    organisations = sa.table("organisations", sa.column("booking_stay_kinds", sa.JSON()))
    op.execute(organisations.update().values(booking_stay_kinds=["boarding", "daycare"]))
