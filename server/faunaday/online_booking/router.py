from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from faunaday.core.dependencies import AppSettings, ReadDatabase
from faunaday.core.fields import LocalDate
from faunaday.models.booking_request import BookingRequest
from faunaday.online_booking import request_pages, service, status_pages, stay_pages
from faunaday.online_booking.availability import list_free_slots
from faunaday.online_booking.parameters import SelectionQuery, load_selection
from faunaday.online_booking.schemas import BookingAcceptance, FreeSlots, StayAcceptance
from faunaday.read_schemas.booking_request import BookingRequestRead
from faunaday.resources.contexts import CalendarReadContext, CalendarWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import get_active_record, select_active_records

router = APIRouter(tags=["online booking"])
router.include_router(request_pages.router)
router.include_router(stay_pages.router)
router.include_router(status_pages.router)


@router.get("/book/{slug}/slots")
def list_booking_slots(
    parameters: SelectionQuery,
    local_date: Annotated[LocalDate, Query(alias="date")],
    database: ReadDatabase,
) -> FreeSlots:
    with database.begin_read() as db_session:
        selection = load_selection(db_session, parameters)
        slots = list_free_slots(db_session, selection, first_date=local_date, last_date=local_date)
    return FreeSlots(slots=[slot.start for slot in slots])


@router.get("/booking-requests")
def list_booking_requests(
    context: CalendarReadContext, page: PageQuery
) -> Page[BookingRequestRead]:
    statement = select_active_records(context, BookingRequest)
    return fetch_page(context, statement, page, BookingRequestRead)


@router.post("/booking-requests/{request_id}/accept")
def accept_booking_request(
    request_id: UUID, body: BookingAcceptance, context: CalendarWriteContext, settings: AppSettings
) -> BookingRequestRead:
    request = get_active_record(context, BookingRequest, request_id)
    service.accept_request(context, settings, request=request, acceptance=body)
    return complete_write(context, request, BookingRequestRead)


@router.post("/booking-requests/{request_id}/accept-stay")
def accept_stay_request(
    request_id: UUID, body: StayAcceptance, context: CalendarWriteContext, settings: AppSettings
) -> BookingRequestRead:
    request = get_active_record(context, BookingRequest, request_id)
    service.accept_stay_request(context, settings, request=request, acceptance=body)
    return complete_write(context, request, BookingRequestRead)


@router.post("/booking-requests/{request_id}/decline")
def decline_booking_request(
    request_id: UUID, context: CalendarWriteContext, settings: AppSettings
) -> BookingRequestRead:
    request = get_active_record(context, BookingRequest, request_id)
    service.decline_request(context.db_session, settings, request=request)
    return complete_write(context, request, BookingRequestRead)
