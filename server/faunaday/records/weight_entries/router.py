from uuid import UUID

from fastapi import APIRouter

from faunaday.core.query_filters import AnimalIdFilter
from faunaday.models.weight_entry import WeightEntry
from faunaday.read_schemas.weight_entry import WeightEntryRead
from faunaday.records.report_lock import check_unsigned
from faunaday.records.weight_entries import service
from faunaday.records.weight_entries.schemas import WeightEntryCreate, WeightEntryUpdate
from faunaday.resources.contexts import CalendarReadContext, CalendarWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import get_active_record, get_record, select_active_records
from faunaday.resources.serialisation import serialise_record
from faunaday.resources.unseen_changes import SeenVersion, get_deletable_record

router = APIRouter(prefix="/weight-entries", tags=["weight entries"])


@router.get("")
def list_weight_entries(
    context: CalendarReadContext, page: PageQuery, animal_id: AnimalIdFilter = None
) -> Page[WeightEntryRead]:
    statement = select_active_records(context, WeightEntry)
    if animal_id is not None:
        statement = statement.where(WeightEntry.animal_id == animal_id)
    return fetch_page(context, statement, page, WeightEntryRead)


@router.get("/{weight_entry_id}")
def get_weight_entry(weight_entry_id: UUID, context: CalendarReadContext) -> WeightEntryRead:
    return serialise_record(
        context, get_record(context, WeightEntry, weight_entry_id), WeightEntryRead
    )


@router.post("", status_code=201)
def create_weight_entry(body: WeightEntryCreate, context: CalendarWriteContext) -> WeightEntryRead:
    entry = service.create_weight_entry(context, values=body)
    return complete_write(context, entry, WeightEntryRead)


@router.patch("/{weight_entry_id}")
def update_weight_entry(
    weight_entry_id: UUID, body: WeightEntryUpdate, context: CalendarWriteContext
) -> WeightEntryRead:
    entry = get_active_record(context, WeightEntry, weight_entry_id)
    service.update_weight_entry(context, entry=entry, update=body)
    return complete_write(context, entry, WeightEntryRead)


@router.delete("/{weight_entry_id}")
def delete_weight_entry(
    weight_entry_id: UUID, context: CalendarWriteContext, seen_version: SeenVersion = None
) -> WeightEntryRead:
    entry = get_deletable_record(context, WeightEntry, weight_entry_id, seen_version)
    check_unsigned(entry)
    service.delete_weight_entry(context, entry=entry)
    return complete_write(context, entry, WeightEntryRead)
