from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select

from faunaday.access.authorisation import open_read_context
from faunaday.access.context import Caller
from faunaday.access.records import RecordT
from faunaday.access.rules import OWNER_ACCESS
from faunaday.core.database import Database
from faunaday.core.models import SyncedRecord

PAGE_SIZE = 500


@dataclass(frozen=True)
class ExportSource:
    """Reads the caller's organisation, including the records of modules that are turned off.

    Each read is its own short transaction, so a slow download holds no connection.
    """

    database: Database
    caller: Caller

    def fetch_rows(
        self, model: type[SyncedRecord], statement: Select[*tuple[Any, ...]]
    ) -> Sequence[Row[*tuple[Any, ...]]]:
        with open_read_context(self.database, self.caller, OWNER_ACCESS) as context:
            return context.db_session.execute(statement.where(model.org_id == context.org_id)).all()

    def list_record_ids(self, model: type[SyncedRecord]) -> list[UUID]:
        """List the ids first, so that a record edited during the export appears exactly once."""
        statement = select(model.id).order_by(model.created_at, model.sync_version)
        return [record_id for (record_id,) in self.fetch_rows(model, statement)]

    def fetch_records(
        self, model: type[RecordT], record_ids: Sequence[UUID]
    ) -> dict[UUID, RecordT]:
        """record_ids come from this source, and number at most PAGE_SIZE."""
        # With a condition on org_id, SQLite would scan that index instead of using the primary key.
        with open_read_context(self.database, self.caller, OWNER_ACCESS) as context:
            records = context.db_session.scalars(select(model).where(model.id.in_(record_ids)))
            return {record.id: record for record in records if record.org_id == context.org_id}

    def iterate_records(
        self, model: type[RecordT], record_ids: Sequence[UUID]
    ) -> Iterator[RecordT]:
        for start_index in range(0, len(record_ids), PAGE_SIZE):
            page_ids = record_ids[start_index : start_index + PAGE_SIZE]
            records = self.fetch_records(model, page_ids)
            yield from (records[record_id] for record_id in page_ids if record_id in records)
