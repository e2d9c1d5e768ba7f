from collections import defaultdict
from collections.abc import Container, Iterable, Iterator
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select

from faunaday.access.context import RequestContext
from faunaday.core.models import SyncedRecord
from faunaday.core.schemas import RecordRead
from faunaday.models.appointment import Appointment, AppointmentItem
from faunaday.read_schemas.appointment import AppointmentItemRead
from faunaday.read_schemas.collections import COLLECTIONS_BY_NAME
from faunaday.resources.records import select_records
from faunaday.resources.serialisation import ColumnValues, serialise_record


def fetch_changed_records(
    context: RequestContext, versions: Iterable[Row[str, int]]
) -> Iterator[RecordRead]:
    """versions are rows of iterate_changed_versions."""
    versions_by_name: dict[str, list[int]] = defaultdict(list)
    for name, sync_version in versions:
        versions_by_name[name].append(sync_version)

    for name, sync_versions in versions_by_name.items():
        collection = COLLECTIONS_BY_NAME[name]
        model = collection.model
        statement = (
            select_records(context, model)
            .where(model.sync_version.in_(sync_versions))
            .order_by(model.sync_version)
        )
        items_by_id = _fetch_items(context, statement) if model is Appointment else None
        for record in _iterate_rows(context, statement, collection.read_schema.model_fields):
            if items_by_id is not None:
                record["items"] = items_by_id[record["id"]]
            yield serialise_record(context, record, collection.read_schema)


def _fetch_items(
    context: RequestContext, appointments: Select[SyncedRecord]
) -> dict[UUID, list[ColumnValues]]:
    statement = (
        select(AppointmentItem)
        .where(AppointmentItem.appointment_id.in_(appointments.with_only_columns(Appointment.id)))
        .order_by(AppointmentItem.order)
    )
    column_names = {"appointment_id", *AppointmentItemRead.model_fields}
    items_by_id = defaultdict(list)
    for item in _iterate_rows(context, statement, column_names):
        items_by_id[item["appointment_id"]].append(item)
    return items_by_id


def _iterate_rows(
    context: RequestContext, statement: Select[Any], column_names: Container[str]
) -> Iterator[ColumnValues]:
    """Bypass the ORM. With its instances, a first sync takes nearly twice as long."""
    columns = [column for column in statement.selected_columns if column.name in column_names]
    result = context.db_session.connection().execute(statement.with_only_columns(*columns))
    names = list(result.keys())
    return (dict(zip(names, row, strict=True)) for row in result)
