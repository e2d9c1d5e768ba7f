from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from faunaday.boarding.diary import service
from faunaday.boarding.diary.pdf import STAY_DIARY
from faunaday.boarding.diary.schemas import DiaryEntryCreate, DiaryEntryUpdate
from faunaday.infrastructure.documents.responses import (
    FileFormat,
    describe_download,
)
from faunaday.models.diary_entry import DiaryEntry
from faunaday.read_schemas.diary_entry import DiaryEntryRead
from faunaday.records.animal_documents.document_types import build_document_response
from faunaday.resources.contexts import BoardingReadContext, BoardingWriteContext
from faunaday.resources.heavy_work import HeavyWork
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import get_active_record, get_record, select_active_records
from faunaday.resources.serialisation import serialise_record
from faunaday.resources.unseen_changes import SeenVersion, get_deletable_record

router = APIRouter(tags=["diary"])


@router.get("/diary-entries")
def list_diary_entries(
    context: BoardingReadContext,
    page: PageQuery,
    stay_id: Annotated[UUID | None, Query(alias="stayId")] = None,
) -> Page[DiaryEntryRead]:
    statement = select_active_records(context, DiaryEntry)
    if stay_id is not None:
        statement = statement.where(DiaryEntry.stay_id == stay_id)
    return fetch_page(context, statement, page, DiaryEntryRead)


@router.get("/diary-entries/{entry_id}")
def get_diary_entry(entry_id: UUID, context: BoardingReadContext) -> DiaryEntryRead:
    return serialise_record(context, get_record(context, DiaryEntry, entry_id), DiaryEntryRead)


@router.post("/diary-entries", status_code=201)
def create_diary_entry(body: DiaryEntryCreate, context: BoardingWriteContext) -> DiaryEntryRead:
    entry = service.create_diary_entry(context, values=body)
    return complete_write(context, entry, DiaryEntryRead)


@router.patch("/diary-entries/{entry_id}")
def update_diary_entry(
    entry_id: UUID, body: DiaryEntryUpdate, context: BoardingWriteContext
) -> DiaryEntryRead:
    entry = get_active_record(context, DiaryEntry, entry_id)
    service.update_diary_entry(context, entry=entry, update=body)
    return complete_write(context, entry, DiaryEntryRead)


@router.delete("/diary-entries/{entry_id}")
def delete_diary_entry(
    entry_id: UUID, context: BoardingWriteContext, seen_version: SeenVersion = None
) -> DiaryEntryRead:
    entry = get_deletable_record(context, DiaryEntry, entry_id, seen_version)
    service.delete_diary_entry(context, entry=entry)
    return complete_write(context, entry, DiaryEntryRead)


@router.get(
    "/stays/{stay_id}/pdf", response_class=Response, responses=describe_download(FileFormat.PDF)
)
async def download_stay_diary(stay_id: UUID, heavy_work: HeavyWork) -> Response:
    return await heavy_work.run_task(build_document_response, STAY_DIARY, stay_id)
