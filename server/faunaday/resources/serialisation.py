"""Converts stored records to their Read schemas.

Pages of records are read as plain rows, which is much faster than loading ORM instances.
"""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, Label, Select, Uuid, bindparam, select, type_coerce
from sqlalchemy.orm import Session
from sqlalchemy.types import NullType

from faunaday.access.context import RequestContext
from faunaday.access.visibility import list_hidden_fields
from faunaday.core.models import Base, SyncedRecord
from faunaday.core.schemas import ApiModel, RecordRead
from faunaday.models.appointment import AppointmentItem
from faunaday.read_schemas.appointment import AppointmentItemRead, AppointmentRead

ReadT = TypeVar("ReadT", bound=RecordRead)
RowSelect = Select[*tuple[Any, ...]]


def serialise_record(
    context: RequestContext, record: SyncedRecord, read_schema: type[ReadT]
) -> ReadT:
    """Convert record as the caller may see it."""
    result = read_schema.model_validate(record)
    _clear_hidden_fields(context, read_schema, [result])
    return result


def fetch_serialised_records(
    context: RequestContext,
    read_schema: type[ReadT],
    statement: RowSelect,
    parameters: Mapping[str, object],
) -> list[ReadT]:
    """As serialise_record, for the rows of a statement that selects list_schema_columns."""
    results = fetch_unrestricted_records(context.db_session, read_schema, statement, parameters)
    _clear_hidden_fields(context, read_schema, results)
    return results


def fetch_unrestricted_records(
    db_session: Session,
    read_schema: type[ReadT],
    statement: RowSelect,
    parameters: Mapping[str, object],
) -> list[ReadT]:
    """As fetch_serialised_records, but no field is hidden."""
    rows = _fetch_dicts(db_session, statement, parameters)
    if read_schema is AppointmentRead:
        _attach_items(db_session, rows)
    return [read_schema.model_validate(row) for row in rows]


@cache
def list_schema_columns(model: type[Base], read_schema: type[ApiModel]) -> Sequence[Label[Any]]:
    return [
        _get_column(model, name).label(field.alias)
        for name, field in read_schema.model_fields.items()
        if name in model.__table__.columns
    ]


def _get_column(model: type[Base], name: str) -> ColumnElement[Any]:
    """A UUID stays as the driver returns it, because pydantic parses it faster than SQLAlchemy."""
    column = model.__table__.columns[name]
    return type_coerce(column, NullType) if isinstance(column.type, Uuid) else column


@cache
def _select_items() -> RowSelect:
    appointment_id = _get_column(AppointmentItem, "appointment_id")
    return (
        select(appointment_id, *list_schema_columns(AppointmentItem, AppointmentItemRead))
        .where(appointment_id.in_(bindparam("appointment_ids")))
        .order_by(AppointmentItem.order)
    )


def _fetch_dicts(
    db_session: Session, statement: RowSelect, parameters: Mapping[str, object]
) -> list[dict[str, Any]]:
    result = db_session.connection().execute(statement, parameters)
    keys = list(map(str, result.keys()))
    return [dict(zip(keys, row, strict=True)) for row in result.all()]


def _attach_items(db_session: Session, appointments: list[dict[str, Any]]) -> None:
    items_by_id = {row["id"]: row.setdefault("items", []) for row in appointments}
    for item in _fetch_dicts(db_session, _select_items(), {"appointment_ids": list(items_by_id)}):
        items_by_id[item["appointment_id"]].append(item)


def _clear_hidden_fields(
    context: RequestContext, read_schema: type[RecordRead], results: Sequence[RecordRead]
) -> None:
    for field_name in list_hidden_fields(read_schema, context.permissions):
        for result in results:
            setattr(result, field_name, None)
