"""Inserts matched drafts, and records which import added each row."""

from collections.abc import Iterator, Sequence
from datetime import date
from itertools import islice
from typing import Any
from uuid import uuid4

from sqlalchemy import insert

from faunaday.access.context import RequestContext
from faunaday.core.models import SyncedRecord
from faunaday.core.sync_versions import allocate_sync_versions
from faunaday.data_transfer.imports.batches import BATCH_SIZE
from faunaday.data_transfer.imports.drafts import AnimalDraft, ClientDraft
from faunaday.data_transfer.imports.schemas import ImportField
from faunaday.models.animal import Animal
from faunaday.models.client import Client
from faunaday.models.health_record import HealthRecord, HealthRecordKind, normalise_name
from faunaday.models.import_run import ImportRun
from faunaday.models.imported_record import ImportedRecord
from faunaday.models.weight_entry import WeightEntry

_ESTIMATE_NOTE = "The imported file had only the due date, so the date given is an estimate."


def insert_clients(context: RequestContext, run: ImportRun, clients: Sequence[ClientDraft]) -> None:
    run.client_count += _insert_rows(context, run, Client, map(_build_row, clients))


def insert_animals(
    context: RequestContext, run: ImportRun, animals: Sequence[AnimalDraft], *, today: date
) -> None:
    run.animal_count += _insert_rows(context, run, Animal, map(_build_row, animals))
    weight_rows = (
        {
            "animal_id": animal.id,
            "weight_kg": weight_kg,
            "measured_on": animal.values.get(ImportField.WEIGHED_ON, today),
        }
        for animal in animals
        if (weight_kg := animal.values.get(ImportField.WEIGHT_KG))
    )
    _insert_rows(context, run, WeightEntry, weight_rows)


def insert_vaccinations(
    context: RequestContext, run: ImportRun, animals: Sequence[AnimalDraft]
) -> None:
    rows = (
        {
            "animal_id": animal.id,
            "kind": HealthRecordKind.VACCINATION,
            "name": vaccination.name,
            "normalised_name": normalise_name(vaccination.name),
            "given_on": vaccination.given_on,
            "next_due_on": vaccination.next_due_on,
            "notes": _ESTIMATE_NOTE if vaccination.is_estimated else "",
        }
        for animal in animals
        for vaccination in animal.vaccinations
    )
    run.vaccination_count += _insert_rows(context, run, HealthRecord, rows)


def _build_row(draft: ClientDraft | AnimalDraft) -> dict[str, Any]:
    return {**draft.build_attributes(), "source_key": draft.build_source_key()}


def _insert_rows(
    context: RequestContext,
    run: ImportRun,
    model: type[SyncedRecord],
    rows: Iterator[dict[str, Any]],
) -> int:
    """Return the count of rows."""
    row_count = 0
    while page := list(islice(rows, BATCH_SIZE)):
        versions = allocate_sync_versions(
            context.db_session, org_id=context.org_id, row_count=len(page)
        )
        log_rows = []
        for row, version in zip(page, versions, strict=True):
            keys = {"id": row.get("id") or uuid4(), "sync_version": version}
            log_rows.append(
                {**keys, "import_id": run.id, "source_key": row.pop("source_key", None)}
            )
            row.update(keys, org_id=context.org_id)
        context.db_session.connection().execute(insert(model), page)
        context.db_session.connection().execute(insert(ImportedRecord), log_rows)
        row_count += len(page)
    return row_count
