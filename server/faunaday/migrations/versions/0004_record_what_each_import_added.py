"""Record what each import added, so that it can be undone."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "import_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("client_count", sa.Integer(), nullable=False),
        sa.Column("animal_count", sa.Integer(), nullable=False),
        sa.Column("vaccination_count", sa.Integer(), nullable=False),
        sa.Column("undone_at", sa.DateTime(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        _create_foreign_key("import_runs", "org_id", "organisations"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_runs")),
    )
    op.create_index("ix_import_runs_org_id_created_at", "import_runs", ["org_id", "created_at"])
    op.create_table(
        "imported_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("source_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        _create_foreign_key("imported_records", "import_id", "import_runs"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_imported_records")),
    )
    op.create_index("ix_imported_records_import_id", "imported_records", ["import_id"])


def _create_foreign_key(
    table_name: str, column_name: str, parent_table_name: str
) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        [column_name],
        [f"{parent_table_name}.id"],
        name=op.f(f"fk_{table_name}_{column_name}"),
        ondelete="CASCADE",
        initially="DEFERRED",
        deferrable=True,
    )
