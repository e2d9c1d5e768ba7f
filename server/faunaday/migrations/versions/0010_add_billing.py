"""Add prices, charges, payments and each client's balance."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"

_LEDGER_REFERENCES = {
    "client_id": "clients",
    "location_id": "locations",
    "animal_id": "animals",
    "stay_id": "stays",
}
_REQUIRED_REFERENCES = ("client_id", "location_id")
_PRICE_COLUMNS = (
    ("organisations", "night_price_minor"),
    ("organisations", "daycare_price_minor"),
    ("treatment_types", "price_minor"),
    ("appointment_items", "price_minor"),
    ("stays", "rate_minor"),
    ("stays", "price_minor"),
)


def upgrade() -> None:
    for table_name, column_name in _PRICE_COLUMNS:
        op.add_column(table_name, sa.Column(column_name, sa.BigInteger(), nullable=True))
    op.add_column("organisations", sa.Column("currency", sa.Text(), nullable=True))
    op.add_column("organisations", sa.Column("billing_started_at", sa.DateTime(), nullable=True))
    op.add_column(
        "organisations",
        sa.Column(
            "are_prices_shown_online", sa.Boolean(), nullable=False, server_default=sa.false()
        ),
    )
    op.add_column("appointment_items", sa.Column("is_custom_price", sa.Boolean(), nullable=True))
    op.add_column(
        "clients", sa.Column("balance_minor", sa.BigInteger(), nullable=False, server_default="0")
    )
    _create_ledger_table(
        "charges",
        "charged_at",
        {**_LEDGER_REFERENCES, "appointment_id": "appointments"},
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
    )
    _create_ledger_table(
        "payments",
        "paid_at",
        _LEDGER_REFERENCES,
        sa.Column("method", sa.String(32), nullable=False),
    )


def _create_ledger_table(
    table_name: str, time_column_name: str, references: dict[str, str], *columns: sa.Column[str]
) -> None:
    op.create_table(
        table_name,
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        *columns,
        sa.Column(time_column_name, sa.DateTime(), nullable=False),
        *(
            sa.Column(name, sa.Uuid(), nullable=name not in _REQUIRED_REFERENCES)
            for name in references
        ),
        sa.Column("staff_user_id", sa.Uuid(), nullable=True),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("voided_at", sa.DateTime(), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", sa.JSON(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(), nullable=True),
        sa.Column("writer_id", sa.Uuid(), nullable=True),
        sa.Column("previous_writer_version", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        *(
            sa.ForeignKeyConstraint(
                [name],
                [f"{parent_table_name}.id"],
                name=op.f(f"fk_{table_name}_{name}"),
                ondelete="CASCADE" if name == "org_id" else None,
                initially="DEFERRED",
                deferrable=True,
            )
            for name, parent_table_name in {"org_id": "organisations", **references}.items()
        ),
        sa.PrimaryKeyConstraint("id", name=op.f(f"pk_{table_name}")),
    )
    for name in ("sync_version", time_column_name):
        op.create_index(f"ix_{table_name}_org_id_{name}", table_name, ["org_id", name])
    for name in references:
        is_set = None if name in _REQUIRED_REFERENCES else sa.text(f"{name} IS NOT NULL")
        op.create_index(
            f"ix_{table_name}_{name}",
            table_name,
            [name],
            sqlite_where=is_set,
            postgresql_where=is_set,
        )
