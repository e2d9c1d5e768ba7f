"""Store the client, box and printed details with each event, and add merging and erasure."""

from collections.abc import Iterator
from datetime import UTC
from typing import Any
from uuid import uuid4

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

_SYNCED_TABLE_NAMES = (
    "animals",
    "appointments",
    "booking_requests",
    "boxes",
    "clients",
    "diary_entries",
    "health_records",
    "litters",
    "locations",
    "media",
    "memberships",
    "organisations",
    "plan_sessions",
    "stays",
    "text_conflicts",
    "time_off",
    "treatment_plans",
    "treatment_types",
    "visit_reports",
    "weight_entries",
)
_PATIENT_COLUMNS = """
    animals.name AS animal_name, animals.species, animals.breed, animals.sex, animals.birth_date,
    animals.microchip, trim(clients.first_name || ' ' || clients.last_name) AS client_name
"""


def upgrade() -> None:
    for table_name in _SYNCED_TABLE_NAMES:
        op.add_column(table_name, sa.Column("writer_id", sa.Uuid()))
        op.add_column(table_name, sa.Column("previous_writer_version", sa.BigInteger()))
    op.add_column("appointments", sa.Column("series_id", sa.Uuid()))
    op.add_column("clients", sa.Column("erased_at", sa.DateTime()))
    op.add_column("stays", sa.Column("series_id", sa.Uuid()))
    op.add_column("stays", sa.Column("animal_deleted_at", sa.DateTime()))
    op.add_column("stays", sa.Column("box_moves", sa.JSON(), nullable=False, server_default="[]"))
    op.add_column("stays", sa.Column("corrections", sa.JSON(), nullable=False, server_default="[]"))
    op.add_column("visit_reports", sa.Column("signed_details", sa.JSON()))
    for table_name in ("animals", "clients"):
        _add_reference(table_name, "merged_into_id", table_name)
    for table_name in ("appointments", "booking_requests", "stays", "visit_reports"):
        _add_reference(table_name, "client_id", "clients")
    register_entries = _create_register_entries()

    _fill_client_ids()
    _fill_signed_details()
    op.bulk_insert(register_entries, list(_build_register_entries()))


def _add_reference(table_name: str, column_name: str, target_table_name: str) -> None:
    with op.batch_alter_table(table_name) as batch:
        batch.add_column(sa.Column(column_name, sa.Uuid()))
        batch.create_foreign_key(
            f"fk_{table_name}_{column_name}",
            target_table_name,
            [column_name],
            ["id"],
            deferrable=True,
            initially="DEFERRED",
        )
    is_set = sa.text(f"{column_name} IS NOT NULL")
    op.create_index(
        f"ix_{table_name}_{column_name}",
        table_name,
        [column_name],
        sqlite_where=is_set,
        postgresql_where=is_set,
    )


def _create_register_entries() -> sa.Table:
    return op.create_table(
        "register_entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "stay_id",
            sa.Uuid(),
            sa.ForeignKey("stays.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED"),
            nullable=False,
        ),
        sa.Column("event", sa.String(32), nullable=False),
        sa.Column(
            "location_id",
            sa.Uuid(),
            sa.ForeignKey("locations.id", deferrable=True, initially="DEFERRED"),
            nullable=False,
            index=True,
        ),
        sa.Column("box_name", sa.Text(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("animal_name", sa.Text(), nullable=False),
        sa.Column("species", sa.String(32), nullable=False),
        sa.Column("breed", sa.Text()),
        sa.Column("sex", sa.String(32), nullable=False),
        sa.Column("birth_date", sa.Date()),
        sa.Column("microchip", sa.Text()),
        sa.Column("client_name", sa.Text()),
        sa.Column("client_address", sa.Text()),
        sa.Column("client_phone", sa.Text()),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Index("ix_register_entries_stay_id_event", "stay_id", "event", unique=True),
    )


def _fill_client_ids() -> None:
    for table_name in ("appointments", "stays", "visit_reports"):
        op.execute(
            f"UPDATE {table_name} SET client_id = "
            "(SELECT animals.client_id FROM animals WHERE animals.id = animal_id)"
        )
    op.execute(
        "UPDATE booking_requests SET client_id = "
        "(SELECT appointments.client_id FROM appointments WHERE appointments.id = appointment_id)"
    )


def _fill_signed_details() -> None:
    """Store what each signed report's PDF printed before this revision."""
    statement = sa.text(f"""
        SELECT reports.id, reports.created_at, reports.signed_at, appointments.start,
            appointments.place, memberships.display_name AS signer_name,
            organisations.name AS organisation_name, locations.address, locations.timezone,
            {_PATIENT_COLUMNS}
        FROM visit_reports AS reports
        JOIN animals ON animals.id = reports.animal_id
        JOIN organisations ON organisations.id = reports.org_id
        LEFT JOIN clients ON clients.id = reports.client_id
        LEFT JOIN appointments ON appointments.id = reports.appointment_id
        LEFT JOIN memberships
            ON memberships.org_id = reports.org_id AND memberships.user_id = reports.signed_by_id
        JOIN locations ON locations.id = coalesce(appointments.location_id, (
            SELECT oldest.id FROM locations AS oldest
            WHERE oldest.org_id = reports.org_id AND oldest.deleted_at IS NULL
            ORDER BY oldest.created_at LIMIT 1
        ))
        WHERE reports.signed_at IS NOT NULL
    """).columns(
        created_at=sa.DateTime, signed_at=sa.DateTime, start=sa.DateTime, birth_date=sa.Date
    )
    update = sa.text("UPDATE visit_reports SET signed_details = :details WHERE id = :id")
    update = update.bindparams(sa.bindparam("details", type_=sa.JSON))
    connection = op.get_bind()
    for row in connection.execute(statement).all():
        visited_at = row.start or min(row.created_at, row.signed_at)
        details = {
            "animal_name": row.animal_name,
            "client_name": row.client_name,
            "species": row.species,
            "breed": row.breed,
            "sex": row.sex,
            "birth_date": row.birth_date and row.birth_date.isoformat(),
            "microchip": row.microchip,
            "visited_at": visited_at.replace(tzinfo=UTC).isoformat(),
            "is_home_visit": row.place == "home",
            "signer_name": row.signer_name or "",
            "organisation_name": row.organisation_name,
            "address": row.address,
            "timezone": row.timezone,
        }
        connection.execute(update, {"id": row.id, "details": details})


def _build_register_entries() -> Iterator[dict[str, Any]]:
    for event in ("in", "out"):
        statement = sa.text(f"""
            SELECT stays.id AS stay_id, stays.kind, stays.checked_{event}_at AS created_at,
                boxes.location_id, boxes.name AS box_name, clients.address AS client_address,
                clients.phone AS client_phone, {_PATIENT_COLUMNS}
            FROM stays
            JOIN boxes ON boxes.id = stays.box_id
            JOIN animals ON animals.id = stays.animal_id
            LEFT JOIN clients ON clients.id = stays.client_id
            WHERE stays.checked_{event}_at IS NOT NULL
        """).columns(
            stay_id=sa.Uuid, location_id=sa.Uuid, created_at=sa.DateTime, birth_date=sa.Date
        )
        for row in op.get_bind().execute(statement):
            yield {"id": uuid4(), "event": event, **row._asdict()}
