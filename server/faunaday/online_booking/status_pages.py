"""The pages behind a visitor's private link. Only a POST cancels: mail scanners follow links."""

from typing import Annotated

from fastapi import Depends, Response

from faunaday.core.dependencies import AppSettings, ReadDatabase, WriteDatabase
from faunaday.identity.memberships.owner_emails import has_confirmed_owner
from faunaday.infrastructure.documents.calendar_file import build_calendar_file
from faunaday.infrastructure.pages.rendering import render_page
from faunaday.infrastructure.pages.routing import create_page_router, redirect_to_page
from faunaday.online_booking.catalogue import build_booking_path
from faunaday.online_booking.links import build_status_path, get_linked_request
from faunaday.online_booking.service import cancel_booking
from faunaday.online_booking.summary import (
    BookingState,
    BookingSummary,
    list_companion_summaries,
    load_summary,
)

router = create_page_router("/bookings/{token}")


def get_linked_summary(token: str, database: ReadDatabase, settings: AppSettings) -> BookingSummary:
    with database.begin_read() as db_session:
        return load_summary(db_session, get_linked_request(db_session, settings, token=token))


LinkedSummary = Annotated[BookingSummary, Depends(get_linked_summary)]


@router.get("")
def show_booking_status(
    summary: LinkedSummary, database: ReadDatabase, settings: AppSettings
) -> Response:
    with database.begin_read() as db_session:
        is_answer_mailed = has_confirmed_owner(db_session, org_id=summary.organisation.id)
        companions = list_companion_summaries(db_session, summary.request)
    return render_page(
        "booking/status.html",
        summary=summary,
        companions_by_path={
            build_status_path(companion.request, settings): companion for companion in companions
        },
        is_answer_mailed=is_answer_mailed,
        status_path=build_status_path(summary.request, settings),
        booking_path=build_booking_path(summary.organisation),
    )


@router.get("/appointment.ics")
def download_calendar_file(summary: LinkedSummary, settings: AppSettings) -> Response:
    if summary.state != BookingState.CONFIRMED:
        return redirect_to_page(build_status_path(summary.request, settings))
    return Response(build_calendar_file([summary.calendar_event]), media_type="text/calendar")


@router.get("/cancel")
def show_cancellation_form(summary: LinkedSummary, settings: AppSettings) -> Response:
    status_path = build_status_path(summary.request, settings)
    if not summary.is_cancellable:
        return redirect_to_page(status_path)
    return render_page("booking/cancel.html", summary=summary, status_path=status_path)


@router.post("/cancel")
def submit_cancellation_form(
    token: str, database: WriteDatabase, settings: AppSettings
) -> Response:
    with database.begin_write() as db_session:
        request = get_linked_request(db_session, settings, token=token)
        cancel_booking(db_session, settings, request=request)
    return redirect_to_page(build_status_path(request, settings))
