"""Removes what an import added, except what has been edited or used since."""

from collections import defaultdict
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select, update

from faunaday.access.context import RequestContext
from faunaday.core.models import SyncedRecord
from faunaday.core.sync_versions import allocate_sync_versions
from faunaday.core.time import get_current_time
from faunaday.data_transfer.imports.schemas import ImportKeptRecord, ImportUndoResult
from faunaday.models.animal import Animal
from faunaday.models.client import Client
from faunaday.models.health_record import HealthRecord
from faunaday.models.import_run import ImportRun
from faunaday.models.imported_record import ImportedRecord
from faunaday.models.weight_entry import WeightEntry
from faunaday.read_schemas.collections import COLLECTIONS


def undo_import(context: RequestContext, *, run: ImportRun) -> ImportUndoResult:
    """Repeating it removes nothing more, and gives the same result."""
    if run.undone_at is None:
        run.undone_at = get_current_time()
        for model, record_ids in _list_removable_ids(context, run).items():
            _delete_records(context, model, record_ids, deleted_at=run.undone_at)

    def count_removed(model: type[SyncedRecord]) -> int:
        statement = _select_imported(run, model, func.count())
        return context.db_session.scalar(statement.where(model.deleted_at == run.undone_at)) or 0

    return ImportUndoResult(
        removed_client_count=count_removed(Client),
        removed_animal_count=count_removed(Animal),
        removed_vaccination_count=count_removed(HealthRecord),
        kept_records=_list_kept_records(context, run),
    )


def _select_imported(run: ImportRun, model: type[SyncedRecord], *columns: Any) -> Select[Any]:
    return (
        select(*columns)
        .join_from(ImportedRecord, model, model.id == ImportedRecord.id)
        .where(ImportedRecord.import_id == run.id)
    )


def _list_removable_ids(
    context: RequestContext, run: ImportRun
) -> dict[type[SyncedRecord], set[UUID]]:
    unedited_ids_by_model: dict[type[SyncedRecord], set[UUID]] = {}
    for model in (WeightEntry, HealthRecord, Animal, Client):
        is_unedited = model.sync_version == ImportedRecord.sync_version
        statement = _select_imported(run, model, model.id).where(is_unedited)
        unedited_ids_by_model[model] = set(context.db_session.scalars(statement))
    removable_ids = set[UUID]().union(*unedited_ids_by_model.values())

    # A record that stays keeps those that it refers to: an appointment its animal, and so on.
    target_ids_by_source_id = _load_references(context, run)
    pending_ids = list(target_ids_by_source_id.keys() - removable_ids)
    while pending_ids:
        kept_ids = removable_ids.intersection(target_ids_by_source_id[pending_ids.pop()])
        removable_ids -= kept_ids
        pending_ids += kept_ids

    # An imported animal that stays keeps its weight and its vaccinations.
    animals = _select_imported(run, Animal, Animal.id).where(Animal.deleted_at.is_(None))
    kept_animal_ids = set(context.db_session.scalars(animals)) - removable_ids
    for entry_id in unedited_ids_by_model[WeightEntry] | unedited_ids_by_model[HealthRecord]:
        if kept_animal_ids.intersection(target_ids_by_source_id[entry_id]):
            removable_ids.remove(entry_id)
    return {model: ids & removable_ids for model, ids in unedited_ids_by_model.items()}


def _load_references(context: RequestContext, run: ImportRun) -> dict[UUID, list[UUID]]:
    """Map each record, whoever may see it, to the imported records that it refers to."""
    target_ids_by_source_id = defaultdict(list)
    for model in (collection.model for collection in COLLECTIONS):
        for key in model.__table__.foreign_keys:
            if key.column.table not in (Client.__table__, Animal.__table__):
                continue
            statement = (
                select(model.id, key.parent)
                .join_from(model, ImportedRecord, ImportedRecord.id == key.parent)
                .where(model.org_id == context.org_id, ImportedRecord.import_id == run.id)
            )
            # A merged record is deleted, but its details are now in the one that it refers to.
            if key.parent.name != "merged_into_id":
                statement = statement.where(model.deleted_at.is_(None))
            for source_id, target_id in context.db_session.execute(statement):
                target_ids_by_source_id[source_id].append(target_id)
    return target_ids_by_source_id


def _delete_records(
    context: RequestContext, model: type[SyncedRecord], ids: set[UUID], *, deleted_at: datetime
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


def _list_kept_records(context: RequestContext, run: ImportRun) -> list[ImportKeptRecord]:
    def select_kept(model: type[SyncedRecord], name: Any) -> Select[Any]:
        is_edited = (model.sync_version != ImportedRecord.sync_version).label("is_edited")
        statement = _select_imported(run, model, model.id, name.label("name"), is_edited)
        return statement.where(model.deleted_at.is_(None)).order_by(ImportedRecord.sync_version)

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
