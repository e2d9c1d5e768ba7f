from uuid import UUID

from fastapi import APIRouter

from faunaday.core.query_filters import AnimalIdFilter
from faunaday.models.health_record import HealthRecord
from faunaday.read_schemas.health_record import HealthRecordRead
from faunaday.records.health_records import service
from faunaday.records.health_records.schemas import HealthRecordCreate, HealthRecordUpdate
from faunaday.records.report_lock import check_unsigned
from faunaday.resources.contexts import CalendarReadContext, CalendarWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import (
    get_active_record,
    get_record,
    mark_deleted,
    select_active_records,
)
from faunaday.resources.serialisation import serialise_record
from faunaday.resources.unseen_changes import SeenVersion, get_deletable_record

router = APIRouter(prefix="/health-records", tags=["health records"])


@router.get("")
def list_health_records(
    context: CalendarReadContext, page: PageQuery, animal_id: AnimalIdFilter = None
) -> Page[HealthRecordRead]:
    statement = select_active_records(context, HealthRecord)
    if animal_id is not None:
        statement = statement.where(HealthRecord.animal_id == animal_id)
    return fetch_page(context, statement, page, HealthRecordRead)


@router.get("/{health_record_id}")
def get_health_record(health_record_id: UUID, context: CalendarReadContext) -> HealthRecordRead:
    return serialise_record(
        context, get_record(context, HealthRecord, health_record_id), HealthRecordRead
    )


@router.post("", status_code=201)
def create_health_record(
    body: HealthRecordCreate, context: CalendarWriteContext
) -> HealthRecordRead:
    health_record = service.create_health_record(context, values=body)
    return complete_write(context, health_record, HealthRecordRead)


@router.patch("/{health_record_id}")
def update_health_record(
    health_record_id: UUID, body: HealthRecordUpdate, context: CalendarWriteContext
) -> HealthRecordRead:
    health_record = get_active_record(context, HealthRecord, health_record_id)
    service.update_health_record(context, health_record=health_record, update=body)
    return complete_write(context, health_record, HealthRecordRead)


@router.delete("/{health_record_id}")
def delete_health_record(
    health_record_id: UUID, context: CalendarWriteContext, seen_version: SeenVersion = None
) -> HealthRecordRead:
    health_record = get_deletable_record(context, HealthRecord, health_record_id, seen_version)
    check_unsigned(health_record)
    mark_deleted(health_record)
    return complete_write(context, health_record, HealthRecordRead)
