"""A command that destroys states what its user saw, and is rejected if that has changed."""

from collections.abc import Collection
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import ColumnElement, case, select

from faunaday.access.context import RequestContext
from faunaday.core.errors import ConflictError
from faunaday.core.models import SyncedRecord
from faunaday.resources.records import RecordT, check_animal_undeleted, check_restorable, get_record
from faunaday.resources.references import list_references_to

SeenVersion = Annotated[
    int | None,
    Query(
        alias="seenVersion",
        ge=0,
        le=2**53,
        description="The feed's syncVersion when the user decided. Omitting it skips the check.",
    ),
]


def get_deletable_record(
    context: RequestContext, model: type[RecordT], record_id: UUID, seen_version: int | None
) -> RecordT:
    """A record that is already deleted is returned too, so that two devices can delete it."""
    record = get_record(context, model, record_id)
    check_restorable(record)
    if record.deleted_at is None:
        check_animal_undeleted(context, record)
        check_unchanged(context, model, [record.id], seen_version)
    return record


def check_unchanged(
    context: RequestContext,
    model: type[SyncedRecord],
    record_ids: Collection[UUID],
    seen_version: int | None,
) -> None:
    """Reject if another device has since written one of the records, or one that refers to them."""
    if seen_version is None:
        return
    _check_rows(context, model, model.id.in_(record_ids), seen_version)
    for reference in list_references_to(model):
        if issubclass(reference.model, SyncedRecord):
            _check_rows(context, reference.model, reference.column.in_(record_ids), seen_version)


def _check_rows(
    context: RequestContext,
    model: type[SyncedRecord],
    condition: ColumnElement[bool],
    seen_version: int,
) -> None:
    # The caller's own earlier writes were queued on their device, so they saw those too.
    last_foreign_version = case(
        (model.writer_id == context.caller.claims.auth_session_id, model.previous_writer_version),
        else_=model.sync_version,
    )
    # Not select_records: a record that the caller may not see would be destroyed too.
    statement = (
        select(model.id)
        .filter_by(org_id=context.org_id, deleted_at=None)
        .where(condition, model.sync_version > seen_version, last_foreign_version > seen_version)
    )
    changed_id = context.db_session.scalar(statement.limit(1))
    if changed_id is not None:
        raise ConflictError(
            "record_changed",
            f"{model.__name__} id={changed_id} changed after seenVersion={seen_version}",
        )
