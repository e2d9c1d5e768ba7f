from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from faunaday.boarding.boxes import service
from faunaday.boarding.boxes.schemas import BoxCreate, BoxUpdate
from faunaday.models.box import Box
from faunaday.read_schemas.box import BoxRead
from faunaday.resources.contexts import BoardingManagerWriteContext, BoardingReadContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import get_active_record, get_record, select_active_records
from faunaday.resources.serialisation import serialise_record
from faunaday.resources.unseen_changes import SeenVersion, get_deletable_record

router = APIRouter(prefix="/boxes", tags=["boxes"])


@router.get("")
def list_boxes(
    context: BoardingReadContext,
    page: PageQuery,
    location_id: Annotated[UUID | None, Query(alias="locationId")] = None,
) -> Page[BoxRead]:
    statement = select_active_records(context, Box)
    if location_id is not None:
        statement = statement.where(Box.location_id == location_id)
    return fetch_page(context, statement, page, BoxRead)


@router.get("/{box_id}")
def get_box(box_id: UUID, context: BoardingReadContext) -> BoxRead:
    return serialise_record(context, get_record(context, Box, box_id), BoxRead)


@router.post("", status_code=201)
def create_box(body: BoxCreate, context: BoardingManagerWriteContext) -> BoxRead:
    box = service.create_box(context, values=body)
    return complete_write(context, box, BoxRead)


@router.patch("/{box_id}")
def update_box(box_id: UUID, body: BoxUpdate, context: BoardingManagerWriteContext) -> BoxRead:
    box = get_active_record(context, Box, box_id)
    service.update_box(context, box=box, update=body)
    return complete_write(context, box, BoxRead)


@router.delete("/{box_id}")
def delete_box(
    box_id: UUID, context: BoardingManagerWriteContext, seen_version: SeenVersion = None
) -> BoxRead:
    box = get_deletable_record(context, Box, box_id, seen_version)
    service.delete_box(context, box=box)
    return complete_write(context, box, BoxRead)
