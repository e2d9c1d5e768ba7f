"""Add births, weighing times, health test results and litter buyers."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

# Marks each animal's first entry on its birth date.
_MARK_BIRTH_WEIGHTS = """
    UPDATE weight_entries SET is_birth_weight = TRUE
    WHERE measured_on = (SELECT birth_date FROM animals WHERE animals.id = weight_entries.animal_id)
    AND id = (
        SELECT sibling.id FROM weight_entries AS sibling
        WHERE sibling.org_id = weight_entries.org_id
        AND sibling.animal_id = weight_entries.animal_id
        AND sibling.measured_on = weight_entries.measured_on
        AND sibling.deleted_at IS NULL AND sibling.visit_report_id IS NULL
        ORDER BY sibling.created_at, sibling.id LIMIT 1
    )
"""


def upgrade() -> None:
    op.add_column("animals", sa.Column("birth_time", sa.Text()))
    op.add_column("animals", sa.Column("collar_color", sa.String(32)))
    op.add_column("animals", _create_flag_column("is_stillborn"))
    op.add_column("health_records", sa.Column("result", sa.Text()))
    op.add_column("litters", sa.Column("leaves_on", sa.Date()))
    op.add_column(
        "litters", sa.Column("later_mating_dates", sa.JSON(), nullable=False, server_default="[]")
    )
    op.add_column(
        "organisations", sa.Column("buyer_advice", sa.Text(), nullable=False, server_default="")
    )
    op.add_column("weight_entries", sa.Column("measured_at", sa.DateTime()))
    op.add_column("weight_entries", _create_flag_column("is_birth_weight"))
    _create_litter_buyers()
    op.execute(_MARK_BIRTH_WEIGHTS)


def _create_flag_column(name: str) -> sa.Column[Any]:
    return sa.Column(name, sa.Boolean(), nullable=False, server_default=sa.false())


def _create_foreign_key(table_name: str, ondelete: str | None = None) -> sa.ForeignKey:
    return sa.ForeignKey(
        f"{table_name}.id", ondelete=ondelete, deferrable=True, initially="DEFERRED"
    )


def _create_litter_buyers() -> None:
    op.create_table(
        "litter_buyers",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "org_id", sa.Uuid(), _create_foreign_key("organisations", "CASCADE"), nullable=False
        ),
        sa.Column(
            "litter_id", sa.Uuid(), _create_foreign_key("litters"), nullable=False, index=True
        ),
        sa.Column(
            "client_id", sa.Uuid(), _create_foreign_key("clients"), nullable=False, index=True
        ),
        sa.Column("animal_id", sa.Uuid(), _create_foreign_key("animals")),
        sa.Column("preferences", sa.Text(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", sa.JSON(), nullable=False),
        sa.Column("deleted_at", sa.DateTime()),
        sa.Column("writer_id", sa.Uuid()),
        sa.Column("previous_writer_version", sa.BigInteger()),
        sa.Column("created_at", sa.DateTime(), nullable=False),
    )
    op.create_index(
        "ix_litter_buyers_org_id_sync_version", "litter_buyers", ["org_id", "sync_version"]
    )
    is_set = sa.text("animal_id IS NOT NULL")
    op.create_index(
        "ix_litter_buyers_animal_id",
        "litter_buyers",
        ["animal_id"],
        sqlite_where=is_set,
        postgresql_where=is_set,
    )
