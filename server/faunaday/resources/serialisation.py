"""Converts records to their Read schemas. No other module does."""

from typing import Any, TypeVar

from faunaday.access.context import RequestContext
from faunaday.access.visibility import list_hidden_fields
from faunaday.core.models import Base
from faunaday.core.schemas import ApiModel, RecordRead
from faunaday.read_schemas.appointment import AppointmentRead

ReadT = TypeVar("ReadT", bound=RecordRead)
SchemaT = TypeVar("SchemaT", bound=ApiModel)
ColumnValues = dict[str, Any]


def serialise_record(
    context: RequestContext | None, record: Base | ColumnValues, read_schema: type[SchemaT]
) -> SchemaT:
    """Convert record, with null in each field that the caller has no permission to read.

    A route without an organisation passes context=None, which grants no permission.
    """
    result = read_schema.model_validate(record)
    permissions = context.permissions if context else frozenset()
    models: list[ApiModel] = [result]
    if isinstance(result, AppointmentRead):
        models += result.items
    for model in models:
        for field_name in list_hidden_fields(type(model), permissions):
            setattr(model, field_name, None)
    return result
