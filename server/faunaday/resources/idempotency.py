from fastapi import Request, Response
from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.core.models import SyncedRecord
from faunaday.core.schemas import RecordRead
from faunaday.models.idempotency_record import IdempotencyRecord
from faunaday.read_schemas.collections import COLLECTIONS_BY_MODEL, COLLECTIONS_BY_NAME
from faunaday.resources.records import get_record
from faunaday.resources.serialisation import ReadT, serialise_record

SYNC_VERSION_HEADER = "X-Sync-Version"


class ReplayedWriteError(Exception):
    """Stops a request whose Idempotency-Key has already been committed."""

    def __init__(self, record: RecordRead, sync_version: int) -> None:
        super().__init__(f"The Idempotency-Key was already used for record_id={record.id}")
        self.record = record
        self.sync_version = sync_version

    def __reduce__(self) -> tuple[type["ReplayedWriteError"], tuple[RecordRead, int]]:
        """A heavy task raises it in a subprocess, from which it is pickled."""
        return type(self), (self.record, self.sync_version)


def complete_write(
    context: RequestContext, record: SyncedRecord, read_schema: type[ReadT]
) -> ReadT:
    """End a write endpoint: store its Idempotency-Key, set X-Sync-Version, build the body."""
    # Assigns the id of a new record and the sync versions.
    context.db_session.flush()
    if context.caller.idempotency_key is not None:
        context.db_session.add(
            IdempotencyRecord(
                org_id=context.org_id,
                user_id=context.user_id,
                key=context.caller.idempotency_key,
                collection_name=COLLECTIONS_BY_MODEL[type(record)].name,
                record_id=record.id,
            )
        )
    context.caller.response_headers[SYNC_VERSION_HEADER] = str(context.sync_version)
    return serialise_record(context, record, read_schema)


def raise_if_replayed(context: RequestContext) -> None:
    key = context.caller.idempotency_key
    if key is None:
        return
    earlier_write = context.db_session.scalar(
        select(IdempotencyRecord).filter_by(org_id=context.org_id, user_id=context.user_id, key=key)
    )
    if earlier_write is not None:
        collection = COLLECTIONS_BY_NAME[earlier_write.collection_name]
        record = get_record(context, collection.model, earlier_write.record_id)
        raise ReplayedWriteError(
            serialise_record(context, record, collection.read_schema),
            context.organisation.latest_sync_version,
        )


async def handle_replayed_write(request: Request, replay: ReplayedWriteError) -> Response:
    """Respond with the route's success status and the record's current state."""
    return Response(
        replay.record.model_dump_json(by_alias=True),
        status_code=request.scope["route"].status_code or 200,
        headers={SYNC_VERSION_HEADER: str(replay.sync_version)},
        media_type="application/json",
    )
