"""The steps of a booking request. Each keeps the earlier choices in its URL."""

from collections.abc import Mapping
from datetime import datetime
from typing import Annotated

from fastapi import Cookie, Form, Query, Response
from fastapi.responses import RedirectResponse
from pydantic import ValidationError
from sqlalchemy.orm import Session

from faunaday.core.dependencies import AppSettings, ClientAddress, ReadDatabase, TaskDatabase
from faunaday.core.errors import InvalidFieldError
from faunaday.core.fields import Instant, LocalDate, Name
from faunaday.core.intervals import TimeInterval
from faunaday.infrastructure.pages.rendering import render_page
from faunaday.infrastructure.pages.routing import FormValues, create_page_router
from faunaday.online_booking.availability import find_free_slot, list_nearest_starts
from faunaday.online_booking.catalogue import MAX_TREATMENT_COUNT, Selection, load_catalogue
from faunaday.online_booking.creation import create_appointment_requests
from faunaday.online_booking.form_responses import handle_submission, render_visitor_form
from faunaday.online_booking.month_view import build_month_view
from faunaday.online_booking.parameters import SelectionParameters, SelectionQuery, load_selection
from faunaday.online_booking.submission import Submission
from faunaday.online_booking.visitor_form import (
    FieldErrors,
    describe_field_errors,
    parse_visitor_form,
)

router = create_page_router("/book/{slug}")

# Back reloads the form, where the visitor's own request would look like someone else's booking.
SENT_START_COOKIE = "sent_start"
SENT_START_MAX_AGE_SECONDS = 1800


@router.get("")
def show_first_step(parameters: SelectionQuery, database: ReadDatabase) -> Response:
    with database.begin_read() as db_session:
        return _render_first_step(db_session, parameters)


@router.get("/times")
def show_times(
    parameters: SelectionQuery,
    database: ReadDatabase,
    requested_date: Annotated[LocalDate | None, Query(alias="date")] = None,
    month: LocalDate | None = None,
) -> Response:
    with database.begin_read() as db_session:
        try:
            selection = load_selection(db_session, parameters)
        except InvalidFieldError:
            return _render_first_step(db_session, parameters, is_selection_invalid=True)
        view = build_month_view(db_session, selection, requested_date=requested_date, month=month)
    return render_page("booking/times.html", selection=selection, view=view)


@router.get("/details")
def show_details_form(
    parameters: SelectionQuery,
    start: Instant,
    database: ReadDatabase,
    sent_start: Annotated[str, Cookie(alias=SENT_START_COOKIE)] = "",
) -> Response:
    with database.begin_read() as db_session:
        try:
            selection = load_selection(db_session, parameters)
        except InvalidFieldError:
            return _render_first_step(db_session, parameters, is_selection_invalid=True)
        species = selection.catalogue.organisation.booking_species[0]
        values = {"species": species, "secondSpecies": species}
        is_sent = sent_start == str(start.timestamp())
        return _render_details_form(db_session, selection, start, values, is_sent=is_sent)


@router.post("/details")
def submit_details_form(
    parameters: SelectionQuery,
    start: Annotated[Instant, Form()],
    form_key: Annotated[Name, Form(alias="formKey")],
    values: FormValues,
    client_address: ClientAddress,
    database: TaskDatabase,
    settings: AppSettings,
) -> Response:
    with database.begin_read() as db_session:
        try:
            selection = load_selection(db_session, parameters)
            animal_details = parse_visitor_form(
                values,
                offered_species=selection.catalogue.organisation.booking_species,
                has_second_animal=bool(selection.second_treatment_types),
            )
        except InvalidFieldError:
            return _render_first_step(db_session, parameters, is_selection_invalid=True)
        except ValidationError as error:
            field_errors = describe_field_errors(error)
            return _render_details_form(db_session, selection, start, values, 422, field_errors)

    def render_form(status_code: int) -> Response:
        with database.begin_read() as db_session:
            return _render_details_form(db_session, selection, start, values, status_code)

    submission = Submission(
        organisation=selection.catalogue.organisation,
        stay_kind=None,
        interval=TimeInterval(start, start + selection.duration),
        animal_details=animal_details,
        form_key=form_key,
        client_address=client_address,
        create_requests=lambda db_session, request_id: create_appointment_requests(
            db_session,
            request_id=request_id,
            selection=selection,
            start=start,
            animal_details=animal_details,
        ),
    )
    response = handle_submission(
        database, settings, submission, booking_url=selection.build_url(), render_form=render_form
    )
    if isinstance(response, RedirectResponse):
        # Without a path, the browser limits the cookie to this organisation's booking pages.
        response.set_cookie(
            SENT_START_COOKIE,
            str(start.timestamp()),
            max_age=SENT_START_MAX_AGE_SECONDS,
            path=None,
            httponly=True,
        )
    return response


def _render_first_step(
    db_session: Session, parameters: SelectionParameters, *, is_selection_invalid: bool = False
) -> Response:
    catalogue = load_catalogue(db_session, slug=parameters.slug)
    if not catalogue.locations:
        return render_page("booking/stay_kinds.html", catalogue=catalogue)
    location = catalogue.find_location(parameters.location_id)
    return render_page(
        "booking/locations.html" if location is None else "booking/treatments.html",
        status_code=422 if is_selection_invalid else 200,
        catalogue=catalogue,
        location=location,
        parameters=parameters,
        is_selection_invalid=is_selection_invalid,
        max_treatment_count=MAX_TREATMENT_COUNT,
    )


def _render_details_form(
    db_session: Session,
    selection: Selection,
    start: datetime,
    values: Mapping[str, str],
    status_code: int = 200,
    field_errors: FieldErrors | None = None,
    *,
    is_sent: bool = False,
) -> Response:
    """If start is no longer free, the form offers the nearest times instead."""
    is_start_free = find_free_slot(db_session, selection, start) is not None
    return render_visitor_form(
        "booking/details.html",
        status_code=status_code,
        selection=selection,
        start=start,
        is_start_free=is_start_free,
        is_sent=is_sent,
        nearest_starts=[] if is_start_free else list_nearest_starts(db_session, selection, start),
        values=values,
        field_errors=field_errors,
    )
