"""The responses that the appointment form and the stay form share."""

from collections.abc import Callable, Mapping

from fastapi import Response

from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.core.errors import ConflictError, RateLimitError
from faunaday.core.tokens import generate_opaque_token
from faunaday.infrastructure.pages.rendering import render_page
from faunaday.infrastructure.pages.routing import redirect_to_page
from faunaday.online_booking.links import build_status_path
from faunaday.online_booking.submission import DuplicateRequestError, Submission, submit_request
from faunaday.online_booking.visitor_form import NOTES_MAX_LENGTH, FieldErrors


def handle_submission(
    database: Database,
    settings: Settings,
    submission: Submission,
    *,
    booking_url: str,
    render_form: Callable[[int], Response],
) -> Response:
    """Redirect to the new request's page. render_form receives the status code of a rejection."""
    try:
        with database.begin_write() as db_session:
            request = submit_request(db_session, settings, submission)
    except DuplicateRequestError:
        # Anyone can type an email address, so the page omits the earlier request's private link.
        return render_page(
            "booking/duplicate.html",
            organisation=submission.organisation,
            booking_url=booking_url,
            details=submission.animal_details[0],
        )
    except (ConflictError, RateLimitError) as error:
        response = render_form(error.status_code)
        response.headers.update(error.headers or {})
        return response
    return redirect_to_page(build_status_path(request, settings))


def render_visitor_form(
    template_name: str,
    *,
    status_code: int,
    values: Mapping[str, str],
    field_errors: FieldErrors | None,
    **template_values: object,
) -> Response:
    return render_page(
        template_name,
        status_code=status_code,
        is_rate_limited=status_code == RateLimitError.status_code,
        values=values,
        field_errors=field_errors or {},
        form_key=generate_opaque_token(),
        notes_max_length=NOTES_MAX_LENGTH,
        **template_values,
    )
