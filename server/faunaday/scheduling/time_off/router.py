from uuid import UUID

from fastapi import APIRouter

from faunaday.core.query_filters import RangeEndFilter, RangeStartFilter
from faunaday.models.time_off import TimeOff
from faunaday.read_schemas.time_off import TimeOffRead
from faunaday.resources.contexts import CalendarReadContext, CalendarWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import get_active_record, get_record, select_active_records
from faunaday.resources.serialisation import serialise_record
from faunaday.resources.unseen_changes import SeenVersion, get_deletable_record
from faunaday.scheduling.time_off import service
from faunaday.scheduling.time_off.schemas import TimeOffCreate, TimeOffUpdate

router = APIRouter(prefix="/time-off", tags=["time off"])


@router.get("")
def list_time_off(
    context: CalendarReadContext,
    page: PageQuery,
    range_start: RangeStartFilter = None,
    range_end: RangeEndFilter = None,
) -> Page[TimeOffRead]:
    statement = select_active_records(context, TimeOff)
    if range_start is not None:
        statement = statement.where(TimeOff.end > range_start)
    if range_end is not None:
        statement = statement.where(TimeOff.start < range_end)
    return fetch_page(context, statement, page, TimeOffRead)


@router.get("/{time_off_id}")
def get_time_off(time_off_id: UUID, context: CalendarReadContext) -> TimeOffRead:
    return serialise_record(context, get_record(context, TimeOff, time_off_id), TimeOffRead)


@router.post("", status_code=201)
def create_time_off(body: TimeOffCreate, context: CalendarWriteContext) -> TimeOffRead:
    time_off = service.create_time_off(context, values=body)
    return complete_write(context, time_off, TimeOffRead)


@router.patch("/{time_off_id}")
def update_time_off(
    time_off_id: UUID, body: TimeOffUpdate, context: CalendarWriteContext
) -> TimeOffRead:
    time_off = get_active_record(context, TimeOff, time_off_id)
    service.update_time_off(context, time_off=time_off, update=body)
    return complete_write(context, time_off, TimeOffRead)


@router.delete("/{time_off_id}")
def delete_time_off(
    time_off_id: UUID, context: CalendarWriteContext, seen_version: SeenVersion = None
) -> TimeOffRead:
    time_off = get_deletable_record(context, TimeOff, time_off_id, seen_version)
    service.delete_time_off(context, time_off=time_off)
    return complete_write(context, time_off, TimeOffRead)
