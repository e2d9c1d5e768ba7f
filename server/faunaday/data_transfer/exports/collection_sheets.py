"""A sheet per collection. Columns come from its Read schema, so a new field is exported too."""

import calendar
import math
from collections.abc import Iterator, Mapping
from datetime import date, datetime
from decimal import Decimal
from itertools import islice
from typing import Any
from uuid import UUID

from faunaday.core.formats import Formats
from faunaday.core.money import to_major_units
from faunaday.core.schemas import ApiModel, RecordRead
from faunaday.core.time import to_local_datetime
from faunaday.data_transfer.exports.lookups import Lookups
from faunaday.data_transfer.exports.source import ExportSource
from faunaday.infrastructure.documents.spreadsheet import CellValue, Sheet, SheetColumn
from faunaday.models.media import Media
from faunaday.read_schemas.appointment import AppointmentItemRead
from faunaday.read_schemas.collections import COLLECTIONS, Collection
from faunaday.read_schemas.location import HoursRule

# A worksheet ends at row 1,048,576.
MAX_SHEET_ROW_COUNT = 1_000_000

_SHEET_TITLES = {"memberships": "Staff", "text_conflicts": "Conflicting edits"}
# The id fields that get a column with the name of what they refer to.
_NAME_COLUMN_TITLES = {
    "animal_id": "Animal",
    "author_id": "Author",
    "box_id": "Box",
    "buyer_id": "Buyer",
    "client_id": "Client",
    "dam_id": "Dam",
    "litter_id": "Litter",
    "location_id": "Location",
    "signed_by_id": "Signed by",
    "sire_id": "Sire",
    "staff_user_id": "Staff member",
}


def build_collection_sheets(
    source: ExportSource, lookups: Lookups, media_paths: Mapping[UUID, str]
) -> Iterator[Sheet]:
    """Deleted records are included, with their "Deleted at", because history refers to them."""
    for collection in COLLECTIONS:
        title = _SHEET_TITLES.get(collection.name, _format_title(collection.name))
        field_names = _list_field_names(collection)
        column_titles = [
            *(_NAME_COLUMN_TITLES[name] for name in field_names if name in _NAME_COLUMN_TITLES),
            *map(_format_title, field_names),
            "Times shown in",
        ]
        columns = [SheetColumn(column_title) for column_title in column_titles]
        # The sheets of one collection share this iterator, so they must be written in order.
        rows = _iterate_rows(source, collection, lookups, media_paths)
        sheet_count = max(
            1, math.ceil(source.count_records(collection.model) / MAX_SHEET_ROW_COUNT)
        )
        for sheet_number in range(1, sheet_count + 1):
            yield Sheet(
                title if sheet_number == 1 else f"{title} {sheet_number}",
                columns,
                # The last sheet also takes the records that were added after the count.
                rows if sheet_number == sheet_count else islice(rows, MAX_SHEET_ROW_COUNT),
            )


def _list_field_names(collection: Collection) -> list[str]:
    """Order the fields for reading: the record's own, then its timestamps, then the ids."""
    own_names = [
        name for name in collection.read_schema.model_fields if name not in RecordRead.model_fields
    ]
    field_names = [*own_names, "created_at", "deleted_at", "id"]
    return sorted(field_names, key=lambda name: name.endswith("_id"))


def _format_title(name: str) -> str:
    words = name.removesuffix("_minor").capitalize().split("_")
    return " ".join("ID" if word.lower() == "id" else word for word in words)


def _iterate_rows(
    source: ExportSource,
    collection: Collection,
    lookups: Lookups,
    media_paths: Mapping[UUID, str],
) -> Iterator[list[CellValue]]:
    field_names = _list_field_names(collection)
    reference_names = [name for name in field_names if name in _NAME_COLUMN_TITLES]
    for record in source.iterate_records(collection.model, collection.read_schema):
        values = _convert_amounts(vars(record), lookups.currency)
        if collection.model is Media:
            values = {**values, "path": media_paths.get(record.id)}
        timezone = lookups.get_timezone(record)
        names = [lookups.names_by_id.get(values[name]) for name in reference_names]
        cells = [_convert_value(values[name], timezone, lookups) for name in field_names]
        yield [*names, *cells, timezone]


def _convert_amounts(values: dict[str, Any], currency: str) -> dict[str, Any]:
    return values | {
        name: to_major_units(value, currency)
        for name, value in values.items()
        if value is not None and name.endswith("_minor")
    }


def _convert_value(value: Any, timezone: str, lookups: Lookups) -> CellValue:
    if isinstance(value, datetime):
        return to_local_datetime(value, timezone)
    if value is None or isinstance(value, (int, float, Decimal, date)):
        return value
    if isinstance(value, list):
        return ", ".join(_format_item(item, timezone, lookups) for item in value)
    return _format_item(value, timezone, lookups) if isinstance(value, ApiModel) else str(value)


def _format_item(item: object, timezone: str, lookups: Lookups) -> str:
    """Describe a list item or a nested object as text."""
    if isinstance(item, AppointmentItemRead):
        name = lookups.names_by_id.get(item.treatment_type_id, item.treatment_type_id)
        if item.price_minor is None:
            return f"{name} ({item.minutes} min)"
        return f"{name} ({item.minutes} min, {to_major_units(item.price_minor, lookups.currency)})"
    if isinstance(item, HoursRule):
        return f"{calendar.day_name[item.weekday]} {item.from_time}–{item.to_time} ({item.kind})"
    if isinstance(item, ApiModel):
        return "; ".join(
            f"{_format_title(name.removesuffix('_id'))}: {_format_item(value, timezone, lookups)}"
            for name, value in item
            if value is not None
        )
    if isinstance(item, datetime):
        return Formats(timezone).format_date_time(item)
    return lookups.names_by_id.get(item, str(item)) if isinstance(item, UUID) else str(item)
