from collections import defaultdict
from uuid import UUID

from sqlalchemy import BigInteger, Uuid, column, event, select, table, update
from sqlalchemy.orm import Session

from faunaday.core.models import SyncedRecord

_organisations = table(
    "organisations", column("id", Uuid), column("latest_sync_version", BigInteger)
)


def lock_organisation(db_session: Session, org_id: UUID) -> None:
    """Serialise the organisation's writers. Call it before reading anything a rule will check.

    On SQLite, the BEGIN IMMEDIATE of a write transaction has already locked the database.
    """
    if db_session.get_bind().dialect.name != "sqlite":
        statement = select(_organisations.c.id).where(_organisations.c.id == org_id)
        db_session.execute(statement.with_for_update(key_share=True))


def allocate_sync_versions(db_session: Session, *, org_id: UUID, row_count: int) -> range:
    """Reserve one version per row. Only bulk inserts, which skip the flush, call this directly."""
    latest_version: int = db_session.scalars(
        update(_organisations)
        .where(_organisations.c.id == org_id)
        .values(latest_sync_version=_organisations.c.latest_sync_version + row_count)
        .returning(_organisations.c.latest_sync_version)
    ).one()
    db_session.info["allocated_sync_version"] = latest_version
    return range(latest_version - row_count + 1, latest_version + 1)


def get_allocated_sync_version(db_session: Session) -> int | None:
    """Return the last version that db_session allocated, or None if it changed no synced row."""
    version: int | None = db_session.info.get("allocated_sync_version")
    return version


def set_writer_id(db_session: Session, writer_id: UUID) -> None:
    """Attribute the rows that db_session changes to writer_id."""
    db_session.info["writer_id"] = writer_id


@event.listens_for(Session, "before_flush")
def _assign_sync_versions(db_session: Session, *_flush_arguments: object) -> None:
    modified_rows = [row for row in db_session.dirty if db_session.is_modified(row)]
    records_by_org_id: dict[UUID, list[SyncedRecord]] = defaultdict(list)
    for row in [*db_session.new, *modified_rows]:
        if isinstance(row, SyncedRecord):
            records_by_org_id[row.org_id].append(row)

    writer_id = db_session.info.get("writer_id")
    # A fixed order keeps transactions that span organisations from deadlocking.
    for org_id, records in sorted(records_by_org_id.items()):
        versions = allocate_sync_versions(db_session, org_id=org_id, row_count=len(records))
        for record, version in zip(records, versions, strict=True):
            if record.writer_id != writer_id:
                record.writer_id, record.previous_writer_version = writer_id, record.sync_version
            record.sync_version = version
