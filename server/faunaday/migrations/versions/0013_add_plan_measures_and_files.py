"""Add a plan's referral, home exercises, measures and files."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.add_column("treatment_plans", sa.Column("referring_vet", sa.Text(), nullable=True))
    op.add_column("treatment_plans", sa.Column("consent_on", sa.Date(), nullable=True))
    op.add_column(
        "treatment_plans", sa.Column("home_exercises", sa.Text(), nullable=False, server_default="")
    )
    op.add_column(
        "treatment_plans", sa.Column("measures", sa.JSON(), nullable=False, server_default="[]")
    )
    op.add_column(
        "plan_sessions", sa.Column("measurements", sa.JSON(), nullable=False, server_default="[]")
    )
    table_names_by_column = {"plan_id": "treatment_plans", "session_id": "plan_sessions"}
    with op.batch_alter_table("media") as batch:
        for column_name, table_name in table_names_by_column.items():
            batch.add_column(sa.Column(column_name, sa.Uuid()))
            batch.create_foreign_key(
                f"fk_media_{column_name}",
                table_name,
                [column_name],
                ["id"],
                deferrable=True,
                initially="DEFERRED",
            )
    for column_name in table_names_by_column:
        is_set = sa.text(f"{column_name} IS NOT NULL")
        op.create_index(
            f"ix_media_{column_name}",
            "media",
            [column_name],
            postgresql_where=is_set,
            sqlite_where=is_set,
        )
