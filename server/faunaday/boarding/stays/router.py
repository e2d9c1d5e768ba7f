from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from faunaday.boarding.stays import service, transitions
from faunaday.boarding.stays.queries import fetch_max_stay_duration
from faunaday.boarding.stays.schemas import TransitionBody
from faunaday.core.query_filters import AnimalIdFilter, RangeEndFilter, RangeStartFilter
from faunaday.models.stay import Stay, StayStatus
from faunaday.read_schemas.stay import StayRead
from faunaday.resources.contexts import (
    BoardingReadContext,
    BoardingWriteContext,
)
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import (
    get_record,
    get_undeleted_record,
    select_active_records,
)
from faunaday.resources.serialisation import serialise_record
from faunaday.resources.unseen_changes import SeenVersion, check_unchanged, get_deletable_record

router = APIRouter(prefix="/stays", tags=["stays"])


@router.get("")
def list_stays(
    context: BoardingReadContext,
    page: PageQuery,
    animal_id: AnimalIdFilter = None,
    box_id: Annotated[UUID | None, Query(alias="boxId")] = None,
    range_start: RangeStartFilter = None,
    range_end: RangeEndFilter = None,
) -> Page[StayRead]:
    statement = select_active_records(context, Stay)
    if animal_id is not None:
        statement = statement.where(Stay.animal_id == animal_id)
    if box_id is not None:
        statement = statement.where(Stay.box_id == box_id)
    if range_start is not None:
        statement = statement.where(Stay.planned_out > range_start)
    if range_end is not None:
        latest_departure = range_end + fetch_max_stay_duration(context)
        statement = statement.where(
            Stay.planned_in < range_end, Stay.planned_out < latest_departure
        )
    return fetch_page(context, statement, page, StayRead)


@router.get("/{stay_id}")
def get_stay(stay_id: UUID, context: BoardingReadContext) -> StayRead:
    return serialise_record(context, get_record(context, Stay, stay_id), StayRead)


@router.delete("/{stay_id}")
def delete_stay(
    stay_id: UUID, context: BoardingWriteContext, seen_version: SeenVersion = None
) -> StayRead:
    stay = get_deletable_record(context, Stay, stay_id, seen_version)
    service.delete_stay(stay=stay)
    return complete_write(context, stay, StayRead)


@router.post("/{stay_id}/cancel")
def cancel_stay(
    stay_id: UUID,
    _body: TransitionBody,
    context: BoardingWriteContext,
    seen_version: SeenVersion = None,
) -> StayRead:
    """Takes the same body as the other transitions, but a cancellation stores no time."""
    stay = get_undeleted_record(context, Stay, stay_id)
    if stay.status == StayStatus.RESERVED:
        check_unchanged(context, Stay, [stay.id], seen_version)
    transitions.cancel_stay(stay=stay)
    return complete_write(context, stay, StayRead)
