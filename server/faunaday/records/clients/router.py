from uuid import UUID

from fastapi import APIRouter

from faunaday.models.client import Client
from faunaday.read_schemas.client import ClientRead
from faunaday.records.clients.schemas import ClientCreate, ClientUpdate
from faunaday.resources.contexts import CalendarReadContext, CalendarWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.joined_texts import rebase_joined_texts
from faunaday.resources.merge import merge_update
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import (
    add_record,
    get_active_record,
    get_record,
    select_active_records,
)
from faunaday.resources.serialisation import serialise_record

router = APIRouter(prefix="/clients", tags=["clients"])


@router.get("")
def list_clients(context: CalendarReadContext, page: PageQuery) -> Page[ClientRead]:
    return fetch_page(context, select_active_records(context, Client), page, ClientRead)


@router.get("/{client_id}")
def get_client(client_id: UUID, context: CalendarReadContext) -> ClientRead:
    return serialise_record(context, get_record(context, Client, client_id), ClientRead)


@router.post("", status_code=201)
def create_client(body: ClientCreate, context: CalendarWriteContext) -> ClientRead:
    client = add_record(context, Client(**body.model_dump()))
    return complete_write(context, client, ClientRead)


@router.patch("/{client_id}")
def update_client(client_id: UUID, body: ClientUpdate, context: CalendarWriteContext) -> ClientRead:
    client = get_active_record(context, Client, client_id)
    merge_update(context, client, rebase_joined_texts(context, client, body))
    return complete_write(context, client, ClientRead)
