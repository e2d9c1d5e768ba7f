"""The one step of a request for boarding or daycare."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Annotated

from fastapi import Form, Response
from sqlalchemy.orm import Session

from faunaday.core.dependencies import AppSettings, ClientAddress, ReadDatabase, TaskDatabase
from faunaday.core.errors import NotFoundError
from faunaday.core.fields import Name
from faunaday.core.time import get_current_time, to_local_date
from faunaday.infrastructure.pages.routing import FormValues, create_page_router
from faunaday.models.stay import StayKind
from faunaday.online_booking.catalogue import Catalogue, load_catalogue
from faunaday.online_booking.creation import create_stay_requests
from faunaday.online_booking.form_responses import handle_submission, render_visitor_form
from faunaday.online_booking.stay_form import (
    ANIMAL_SUFFIXES,
    InvalidFormError,
    has_animal_input,
    parse_stay_form,
)
from faunaday.online_booking.submission import Submission
from faunaday.online_booking.visitor_form import FieldErrors

router = create_page_router("/book/{slug}/stay")


@router.get("")
def show_stay_form(slug: Name, kind: StayKind, database: ReadDatabase) -> Response:
    with database.begin_read() as db_session:
        catalogue = _load_stay_catalogue(db_session, slug, kind)
    species = catalogue.organisation.booking_species[0]
    values = {f"species{suffix}": species for suffix in ANIMAL_SUFFIXES}
    return _render_stay_form(catalogue, kind, values)


@router.post("")
def submit_stay_form(
    slug: Name,
    kind: StayKind,
    form_key: Annotated[Name, Form(alias="formKey")],
    values: FormValues,
    client_address: ClientAddress,
    database: TaskDatabase,
    settings: AppSettings,
) -> Response:
    with database.begin_read() as db_session:
        catalogue = _load_stay_catalogue(db_session, slug, kind)
    try:
        stay = parse_stay_form(values, catalogue=catalogue, kind=kind)
    except InvalidFormError as error:
        return _render_stay_form(catalogue, kind, values, 422, error.field_errors)

    submission = Submission(
        organisation=catalogue.organisation,
        stay_kind=kind,
        interval=stay.interval,
        animal_details=stay.animal_details,
        form_key=form_key,
        client_address=client_address,
        create_requests=lambda db_session, request_id: create_stay_requests(
            db_session, request_id=request_id, stay=stay
        ),
    )
    return handle_submission(
        database,
        settings,
        submission,
        booking_url=catalogue.path,
        render_form=lambda status_code: _render_stay_form(catalogue, kind, values, status_code),
    )


def _load_stay_catalogue(db_session: Session, slug: str, kind: StayKind) -> Catalogue:
    catalogue = load_catalogue(db_session, slug=slug.lower())
    if kind not in catalogue.stay_kinds:
        raise NotFoundError("online_booking_closed", f"slug={slug} does not offer kind={kind}")
    return catalogue


def _render_stay_form(
    catalogue: Catalogue,
    kind: StayKind,
    values: Mapping[str, str],
    status_code: int = 200,
    field_errors: FieldErrors | None = None,
) -> Response:
    now = get_current_time()
    today = min(to_local_date(now, location.timezone) for location in catalogue.stay_locations)
    return render_visitor_form(
        "booking/stay.html",
        status_code=status_code,
        catalogue=catalogue,
        kind=kind,
        first_date=today + timedelta(days=1),
        animal_suffixes=ANIMAL_SUFFIXES,
        filled_suffixes=[suffix for suffix in ANIMAL_SUFFIXES if has_animal_input(values, suffix)],
        values=values,
        field_errors=field_errors,
    )
