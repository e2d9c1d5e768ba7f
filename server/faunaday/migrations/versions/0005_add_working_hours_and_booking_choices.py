"""Add who takes appointments and when, and the choices that the booking page offers."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

_ALL_SPECIES = ["dog", "cat", "rabbit", "bird", "horse", "other"]


def upgrade() -> None:
    op.add_column(
        "memberships",
        sa.Column("takes_appointments", sa.Boolean(), nullable=False, server_default=sa.true()),
    )
    op.add_column(
        "memberships", sa.Column("working_hours", sa.JSON(), nullable=False, server_default="[]")
    )
    op.add_column(
        "appointments",
        sa.Column("calendar_sequence", sa.Integer(), nullable=False, server_default="0"),
    )
    op.add_column("booking_requests", sa.Column("group_id", sa.Uuid()))
    op.create_index("ix_booking_requests_group_id", "booking_requests", ["group_id"])
    op.add_column(
        "booking_requests",
        sa.Column("is_staff_requested", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.add_column(
        "organisations",
        sa.Column("booking_species", sa.JSON(), nullable=False, server_default="[]"),
    )

    organisations = sa.table("organisations", sa.column("booking_species", sa.JSON()))
    op.execute(organisations.update().values(booking_species=_ALL_SPECIES))
