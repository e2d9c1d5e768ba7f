"""Removes what an import added, except what has been edited or used since."""

from collections.abc import Iterator, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, exists, func, select, update
from sqlalchemy.orm import aliased

from faunaday.access.context import RequestContext
from faunaday.core.errors import NotFoundError
from faunaday.core.models import SyncedRecord
from faunaday.core.sync_versions import allocate_sync_versions
from faunaday.core.time import get_current_time
from faunaday.data_transfer.imports.batches import open_batch, open_read_transaction, split_batches
from faunaday.data_transfer.imports.schemas import ImportKeptRecord, ImportUndoResult
from faunaday.models.animal import Animal
from faunaday.models.client import Client
from faunaday.models.health_record import HealthRecord
from faunaday.models.import_run import ImportRun
from faunaday.models.imported_record import ImportedRecord
from faunaday.models.weight_entry import WeightEntry
from faunaday.read_schemas.collections import COLLECTIONS
from faunaday.resources.task_runners import TaskContext

_MAX_GENERATION_COUNT = 100


def undo_import(task: TaskContext, *, import_id: UUID) -> ImportUndoResult:
    """Repeating it completes an interrupted undo, or else gives the same result again."""
    with open_read_transaction(task) as context:
        is_undone = _get_run(context, import_id).undone_at is not None
    if not is_undone:
        undone_at = get_current_time()
        for model in (Animal, WeightEntry, HealthRecord, Client):
            _remove_records(task, import_id, model, deleted_at=undone_at)
        with open_batch(task) as context:
            _get_run(context, import_id).undone_at = undone_at

    with open_read_transaction(task) as context:
        run = _get_run(context, import_id)
        return ImportUndoResult(
            removed_client_count=_count_removed(context, run, Client),
            removed_animal_count=_count_removed(context, run, Animal),
            removed_vaccination_count=_count_removed(context, run, HealthRecord),
            kept_records=_list_kept_records(context, run),
        )


def _get_run(context: RequestContext, import_id: UUID) -> ImportRun:
    run = context.db_session.get(ImportRun, import_id)
    if run is None or run.org_id != context.org_id:
        raise NotFoundError("not_found", f"ImportRun id={import_id} does not exist")
    return run


def _select_imported(model: type[SyncedRecord], *columns: Any) -> Select[Any]:
    return select(*columns).join_from(ImportedRecord, model, model.id == ImportedRecord.id)


def _remove_records(
    task: TaskContext, import_id: UUID, model: type[SyncedRecord], *, deleted_at: datetime
) -> None:
    removable_ids = _select_imported(model, model.id).where(
        model.sync_version == ImportedRecord.sync_version,
        *(~is_used for is_used in _list_uses(import_id, model)),
    )
    # Each pass frees the parents of the animals that it removes.
    for _ in range(_MAX_GENERATION_COUNT):
        with open_read_transaction(task) as context:
            statement = removable_ids.where(ImportedRecord.import_id == import_id)
            candidate_ids = context.db_session.scalars(statement).all()
        if not candidate_ids:
            return
        for batch_ids in split_batches(candidate_ids):
            with open_batch(task) as context:
                ids = context.db_session.scalars(removable_ids.where(model.id.in_(batch_ids))).all()
                _delete_records(context, model, ids, deleted_at=deleted_at)


def _list_uses(import_id: UUID, model: type[SyncedRecord]) -> Iterator[ColumnElement[bool]]:
    """Yield each condition under which an unedited record of model is kept."""
    log = aliased(ImportedRecord)
    if issubclass(model, WeightEntry | HealthRecord):
        # An imported animal that stays keeps its weight and its vaccinations.
        is_imported = exists().where(log.id == Animal.id, log.import_id == import_id)
        yield exists().where(Animal.id == model.animal_id, Animal.deleted_at.is_(None), is_imported)
        return
    for collection in COLLECTIONS:
        for key in collection.model.__table__.foreign_keys:
            if key.column.table is not model.__table__:
                continue
            referrer = collection.model.__table__.alias().c
            conditions = [referrer[key.parent.name] == model.id]
            # A merged record is deleted, but its details are now in the one that it refers to.
            if key.parent.name != "merged_into_id":
                conditions.append(referrer.deleted_at.is_(None))
            if collection.model in (WeightEntry, HealthRecord):
                is_unedited = log.id == referrer.id, log.sync_version == referrer.sync_version
                conditions.append(~exists().where(log.import_id == import_id, *is_unedited))
            yield exists().where(*conditions)


def _delete_records(
    context: RequestContext, model: type[SyncedRecord], ids: Sequence[UUID], *, deleted_at: datetime
) -> None:
    if not ids:
        return
    versions = allocate_sync_versions(context.db_session, org_id=context.org_id, row_count=len(ids))
    statement = (
        update(model).where(model.id == bindparam("record_id")).values(deleted_at=deleted_at)
    )
    parameters = [
        {"record_id": record_id, "sync_version": version}
        for record_id, version in zip(ids, versions, strict=True)
    ]
    context.db_session.connection().execute(statement, parameters)


def _count_removed(context: RequestContext, run: ImportRun, model: type[SyncedRecord]) -> int:
    statement = _select_imported(model, func.count()).where(ImportedRecord.import_id == run.id)
    return context.db_session.scalar(statement.where(model.deleted_at == run.undone_at)) or 0


def _list_kept_records(context: RequestContext, run: ImportRun) -> list[ImportKeptRecord]:
    def select_kept(model: type[SyncedRecord], name: Any) -> Select[Any]:
        is_edited = (model.sync_version != ImportedRecord.sync_version).label("is_edited")
        return (
            _select_imported(model, model.id, name.label("name"), is_edited)
            .where(ImportedRecord.import_id == run.id, model.deleted_at.is_(None))
            .order_by(ImportedRecord.sync_version)
        )

    statements_by_kind = {
        "client": select_kept(Client, func.trim(Client.first_name + " " + Client.last_name)),
        "animal": select_kept(Animal, Animal.name),
        "vaccination": select_kept(HealthRecord, Animal.name + ": " + HealthRecord.name)
        .join(Animal, Animal.id == HealthRecord.animal_id)
        .where(HealthRecord.sync_version != ImportedRecord.sync_version),
    }
    return [
        ImportKeptRecord.model_validate({**row, "kind": kind})
        for kind, statement in statements_by_kind.items()
        for row in context.db_session.execute(statement).mappings()
    ]
