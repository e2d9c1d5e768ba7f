from datetime import UTC, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    JSON,
    BigInteger,
    ColumnElement,
    DateTime,
    Dialect,
    Double,
    Enum,
    ForeignKey,
    Index,
    MetaData,
    Text,
    TypeDecorator,
    event,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from faunaday.core.time import get_current_time


class UtcDateTime(TypeDecorator[datetime]):
    """Stores instants as naive UTC, because SQLite drops time zones."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 (declared as a ClassVar by DeclarativeBase)
        datetime: UtcDateTime,
        float: Double,
        str: Text,
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, sort_order=1)


class SyncedRecord(Base):
    """A row that belongs to one organisation and reaches devices through the change feed."""

    __abstract__ = True

    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED"),
        sort_order=-1,
    )
    sync_version: Mapped[int] = mapped_column(BigInteger)
    # Maps a field name to the ISO instant of its last edit. Empty until the first edit.
    field_timestamps: Mapped[dict[str, str]] = mapped_column(JSON, default=dict)
    deleted_at: Mapped[datetime | None]
    # The AuthSession, and so the device, that wrote sync_version. Null for a job or a public page.
    writer_id: Mapped[UUID | None]
    # The last version that anyone other than writer_id wrote.
    previous_writer_version: Mapped[int | None] = mapped_column(BigInteger)


def create_reference(table_name: str, **options: Any) -> ForeignKey:
    """Create a foreign key that is checked at commit, so rows can be written in any order."""
    return ForeignKey(f"{table_name}.id", deferrable=True, initially="DEFERRED", **options)


def create_scoped_index(
    *column_names: str, name: str | None = None, where: ColumnElement[bool] | None = None
) -> Index:
    """Create an index for queries that are limited to one organisation."""
    return Index(name, "org_id", *column_names, sqlite_where=where, postgresql_where=where)


@event.listens_for(Base, "instrument_class", propagate=True)
def _index_references(_mapper: object, model: type[Base]) -> None:
    """Index every foreign key. Otherwise deleting a row scans each table that can refer to it."""
    table = Base.metadata.tables[model.__tablename__]
    # org_id also leads the unique constraints of the tables that have no scoped index.
    indexed_names = {"org_id", *(index.columns[0].name for index in table.indexes)}
    for column in table.columns:
        if column.foreign_keys and not column.unique and column.name not in indexed_names:
            is_set = column.is_not(None) if column.nullable else None
            Index(None, column, sqlite_where=is_set, postgresql_where=is_set)
