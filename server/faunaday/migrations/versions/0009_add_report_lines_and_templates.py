"""Add a visit report's lines, report templates, and the address at which an animal is kept."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("animals", sa.Column("kept_at_address", sa.Text()))
    _create_synced_table(
        "medicines",
        sa.Column(
            "animal_id",
            sa.Uuid(),
            sa.ForeignKey("animals.id", deferrable=True, initially="DEFERRED"),
            nullable=False,
            index=True,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("directions", sa.Text()),
        sa.Column("quantity", sa.Text()),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date()),
        sa.Column("stopped_on", sa.Date()),
    )
    op.create_index("ix_medicines_org_id_animal_id", "medicines", ["org_id", "animal_id"])
    _create_synced_table(
        "report_templates",
        *(
            sa.Column(name, sa.Text(), nullable=False)
            for name in ("name", "reason", "findings", "diagnosis", "therapy")
        ),
        sa.Column("vaccines", sa.JSON(), nullable=False),
        sa.Column("medicine_names", sa.JSON(), nullable=False),
    )
    for table_name in ("health_records", "medicines", "weight_entries"):
        _add_line_columns(table_name)


def _create_synced_table(table_name: str, *columns: sa.Column[Any]) -> None:
    organisation_key = sa.ForeignKey(
        "organisations.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED"
    )
    op.create_table(
        table_name,
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("org_id", sa.Uuid(), organisation_key, nullable=False),
        *columns,
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", sa.JSON(), nullable=False),
        sa.Column("deleted_at", sa.DateTime()),
        sa.Column("writer_id", sa.Uuid()),
        sa.Column("previous_writer_version", sa.BigInteger()),
        sa.Column("created_at", sa.DateTime(), nullable=False),
    )
    op.create_index(f"ix_{table_name}_org_id_sync_version", table_name, ["org_id", "sync_version"])


def _add_line_columns(table_name: str) -> None:
    with op.batch_alter_table(table_name) as batch:
        batch.add_column(sa.Column("visit_report_id", sa.Uuid()))
        batch.add_column(sa.Column("signed_at", sa.DateTime()))
        batch.create_foreign_key(
            f"fk_{table_name}_visit_report_id",
            "visit_reports",
            ["visit_report_id"],
            ["id"],
            deferrable=True,
            initially="DEFERRED",
        )
    is_set = sa.text("visit_report_id IS NOT NULL")
    op.create_index(
        f"ix_{table_name}_visit_report_id",
        table_name,
        ["visit_report_id"],
        sqlite_where=is_set,
        postgresql_where=is_set,
    )
