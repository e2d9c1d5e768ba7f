from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select

from faunaday.access.context import Caller
from faunaday.core.access_rules import OWNER_ACCESS
from faunaday.core.database import Database
from faunaday.core.enums import Permission
from faunaday.core.models import SyncedRecord
from faunaday.models.logo import Logo
from faunaday.resources.contexts import open_read_context
from faunaday.resources.serialisation import ReadT, serialise_record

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

    def fetch_logo(self) -> bytes | None:
        with open_read_context(self.database, self.caller, OWNER_ACCESS) as context:
            return context.db_session.scalar(select(Logo.content).filter_by(org_id=context.org_id))

    def count_records(self, model: type[SyncedRecord]) -> int:
        [(record_count,)] = self.fetch_rows(model, select(func.count()).select_from(model))
        return int(record_count)

    def fetch_records(
        self, model: type[SyncedRecord], read_schema: type[ReadT], record_ids: Sequence[UUID]
    ) -> dict[UUID, ReadT]:
        """record_ids come from this source, and number at most PAGE_SIZE."""
        # With a condition on org_id, SQLite would scan that index instead of using the primary key.
        statement = select(model).where(model.id.in_(record_ids))
        with open_read_context(self.database, self.caller, OWNER_ACCESS) as context:
            # The export includes the fields of modules that are turned off.
            export_context = replace(context, permissions=frozenset(Permission))
            return {
                record.id: serialise_record(export_context, record, read_schema)
                for record in context.db_session.scalars(statement)
                if record.org_id == context.org_id
            }

    def iterate_records(
        self, model: type[SyncedRecord], read_schema: type[ReadT]
    ) -> Iterator[ReadT]:
        """The ids are listed first, so that a record edited meanwhile appears exactly once."""
        record_ids = self._list_record_ids(model)
        for start_index in range(0, len(record_ids), PAGE_SIZE):
            page_ids = record_ids[start_index : start_index + PAGE_SIZE]
            records = self.fetch_records(model, read_schema, page_ids)
            yield from (records[record_id] for record_id in page_ids if record_id in records)

    def _list_record_ids(self, model: type[SyncedRecord]) -> list[UUID]:
        statement = (
            select(model.id)
            .filter_by(org_id=self.caller.org_id)
            .order_by(model.created_at, model.sync_version)
            .execution_options(yield_per=PAGE_SIZE)
        )
        with open_read_context(self.database, self.caller, OWNER_ACCESS) as context:
            return list(context.db_session.scalars(statement))
