"""The limits and the duplicate checks of every form that a visitor submits."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid5

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from faunaday.config import Settings
from faunaday.core.errors import ConflictError, RateLimitError
from faunaday.core.intervals import TimeInterval
from faunaday.core.sync_versions import lock_organisation
from faunaday.core.time import get_current_time
from faunaday.infrastructure.rate_limits.limiter import RateLimit, consume_attempt
from faunaday.models.booking_request import BookingRequest, BookingRequestStatus
from faunaday.models.organisation import Organisation
from faunaday.models.stay import StayKind
from faunaday.online_booking.notifications import enqueue_request_mail
from faunaday.online_booking.summary import load_summary
from faunaday.online_booking.visitor_form import VisitorDetails

REQUEST_LIFETIME = timedelta(days=3)
MAX_PENDING_REQUESTS_PER_EMAIL = 4
SUBMISSION_LIMIT = RateLimit("booking_submission", max_attempts=10, window=timedelta(hours=1))


class DuplicateRequestError(ConflictError):
    def __init__(self, request_id: UUID) -> None:
        super().__init__("duplicate_request", f"BookingRequest id={request_id} overlaps the start")


@dataclass(frozen=True)
class Submission:
    organisation: Organisation
    # None for an appointment.
    stay_kind: StayKind | None
    interval: TimeInterval
    animal_details: Sequence[VisitorDetails]
    # Identifies one rendering of the form.
    form_key: str
    client_address: str
    # Receives the id of the first request.
    create_requests: Callable[[Session, UUID], Sequence[BookingRequest]]


def submit_request(
    db_session: Session, settings: Settings, submission: Submission
) -> BookingRequest:
    """Create the requests, notify the owners, and return the first request.

    Submitting one form again with the same input returns the request that it already created.
    """
    org_id = submission.organisation.id
    lock_organisation(db_session, org_id)
    form_json = " ".join(details.model_dump_json() for details in submission.animal_details)
    start, end = submission.interval
    request_id = uuid5(org_id, f"{submission.form_key} {start} {end} {form_json}")
    if (existing_request := db_session.get(BookingRequest, request_id)) is not None:
        return existing_request

    consume_attempt(db_session, SUBMISSION_LIMIT, f"{org_id}:{submission.client_address}")
    _check_not_duplicate(db_session, submission)
    _check_pending_request_count(db_session, submission)
    requests = submission.create_requests(db_session, request_id)
    summaries = [load_summary(db_session, request) for request in requests]
    enqueue_request_mail(db_session, settings, summaries)
    return requests[0]


def calculate_expiry(start: datetime) -> datetime:
    return min(start, get_current_time() + REQUEST_LIFETIME)


def _check_not_duplicate(db_session: Session, submission: Submission) -> None:
    """The browser's Back button renders the form again, so a resent form has a new form_key."""
    details = submission.animal_details[0]
    overlapping_requests = select(BookingRequest).where(
        BookingRequest.org_id == submission.organisation.id,
        BookingRequest.stay_kind == submission.stay_kind,
        BookingRequest.email == details.email,
        BookingRequest.start < submission.interval.end,
        BookingRequest.end > submission.interval.start,
    )
    for request in db_session.scalars(overlapping_requests):
        if request.animal_name.casefold() != details.animal_name.casefold():
            continue
        summary = load_summary(db_session, request)
        if summary.is_cancellable and summary.start == request.start:
            raise DuplicateRequestError(request.id)


def _check_pending_request_count(db_session: Session, submission: Submission) -> None:
    email = submission.animal_details[0].email
    pending_count = db_session.scalars(
        select(func.count())
        .select_from(BookingRequest)
        .filter_by(
            org_id=submission.organisation.id, status=BookingRequestStatus.PENDING, email=email
        )
    ).one()
    if pending_count + len(submission.animal_details) > MAX_PENDING_REQUESTS_PER_EMAIL:
        raise RateLimitError(
            "rate_limited",
            f"email has pending_count={pending_count} booking requests",
            headers={"Retry-After": str(SUBMISSION_LIMIT.window.seconds)},
        )
