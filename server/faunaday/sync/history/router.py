from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from faunaday.core.fields import Instant
from faunaday.core.intervals import TimeInterval
from faunaday.models.animal import Animal
from faunaday.models.client import Client
from faunaday.resources.contexts import CalendarReadContext
from faunaday.resources.pagination import PageQuery
from faunaday.resources.records import get_record
from faunaday.sync.history import service
from faunaday.sync.history.schemas import HistoryPage

router = APIRouter(tags=["history"])


@router.get("/animals/{animal_id}/history")
def get_animal_history(
    animal_id: UUID, context: CalendarReadContext, page: PageQuery
) -> HistoryPage:
    animal = get_record(context, Animal, animal_id)
    return service.fetch_animal_history(context, animal_id=animal.id, page=page)


@router.get("/clients/{client_id}/history")
def get_client_history(
    client_id: UUID, context: CalendarReadContext, page: PageQuery
) -> HistoryPage:
    client = get_record(context, Client, client_id)
    return service.fetch_client_history(context, client_id=client.id, page=page)


@router.get("/history")
def get_interval_history(
    context: CalendarReadContext,
    page: PageQuery,
    range_start: Annotated[Instant, Query(alias="from")],
    range_end: Annotated[Instant, Query(alias="to")],
) -> HistoryPage:
    return service.fetch_interval_history(
        context, interval=TimeInterval(range_start, range_end), page=page
    )
