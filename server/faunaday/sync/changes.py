from collections.abc import Iterable

from faunaday.core.schemas import RecordRead
from faunaday.read_schemas.collections import COLLECTIONS
from faunaday.sync.schemas import Changes

_NAMES_BY_SCHEMA = {collection.read_schema: collection.name for collection in COLLECTIONS}


def group_changes(records: Iterable[RecordRead]) -> Changes:
    records_by_name: dict[str, list[RecordRead]] = {name: [] for name in _NAMES_BY_SCHEMA.values()}
    for record in records:
        records_by_name[_NAMES_BY_SCHEMA[type(record)]].append(record)
    return Changes.model_validate(records_by_name)
