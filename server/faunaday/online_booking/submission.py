"""Turns a visitor's form into booking requests, one for each animal."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4, uuid5

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from faunaday.config import Settings
from faunaday.core.errors import ConflictError, RateLimitError
from faunaday.core.sync_versions import lock_organisation
from faunaday.core.time import get_current_time
from faunaday.infrastructure.rate_limits.limiter import RateLimit, consume_attempt
from faunaday.models.booking_request import BookingRequest, BookingRequestStatus
from faunaday.online_booking.availability import find_free_slot
from faunaday.online_booking.catalogue import Selection
from faunaday.online_booking.holds import can_hold_time
from faunaday.online_booking.notifications import enqueue_request_mail
from faunaday.online_booking.summary import build_summary, load_summary
from faunaday.online_booking.visitor_form import VisitorDetails
from faunaday.scheduling.appointments.rules import calculate_end

REQUEST_LIFETIME = timedelta(days=3)
MAX_PENDING_REQUESTS_PER_EMAIL = 4
SUBMISSION_LIMIT = RateLimit("booking_submission", max_attempts=10, window=timedelta(hours=1))


class DuplicateRequestError(ConflictError):
    def __init__(self, request_id: UUID) -> None:
        super().__init__("duplicate_request", f"BookingRequest id={request_id} overlaps the start")


def submit_request(
    db_session: Session,
    settings: Settings,
    *,
    selection: Selection,
    start: datetime,
    animal_details: Sequence[VisitorDetails],
    form_key: str,
    client_address: str,
) -> BookingRequest:
    """Create the requests, tell the owners, and return the first request.

    form_key identifies one rendering of the form. Submitting that form again with the same input,
    as a double tap does, returns the request that it already created.
    """
    org_id = selection.location.org_id
    lock_organisation(db_session, org_id)
    form_json = " ".join(details.model_dump_json() for details in animal_details)
    request_id = uuid5(org_id, f"{form_key} {start.isoformat()} {form_json}")
    if (existing_request := db_session.get(BookingRequest, request_id)) is not None:
        return existing_request

    consume_attempt(db_session, SUBMISSION_LIMIT, f"{org_id}:{client_address}")
    _check_not_duplicate(db_session, selection=selection, start=start, details=animal_details[0])
    _check_pending_request_count(
        db_session, org_id=org_id, email=animal_details[0].email, added_count=len(animal_details)
    )
    requests = create_requests(
        db_session,
        request_id=request_id,
        selection=selection,
        start=start,
        animal_details=animal_details,
    )
    summaries = [build_summary(db_session, request, None) for request in requests]
    enqueue_request_mail(db_session, settings, summaries)
    return requests[0]


def create_requests(
    db_session: Session,
    *,
    request_id: UUID,
    selection: Selection,
    start: datetime,
    animal_details: Sequence[VisitorDetails],
) -> list[BookingRequest]:
    """Create consecutive requests, one for each of animal_details. The first has request_id."""
    slot = find_free_slot(db_session, selection, start)
    if slot is None:
        raise ConflictError("slot_unavailable", f"start={start.isoformat()} is not a free slot")
    holds_time = can_hold_time(db_session, selection, start)

    requests: list[BookingRequest] = []
    for details, treatment_types in zip(
        animal_details, selection.treatment_types_per_animal, strict=True
    ):
        request_start = requests[-1].end if requests else start
        requests.append(
            BookingRequest(
                id=uuid4() if requests else request_id,
                org_id=selection.location.org_id,
                location_id=selection.location.id,
                group_id=request_id if len(animal_details) > 1 else None,
                staff_user_id=slot.staff_user_id,
                is_staff_requested=selection.member is not None,
                start=request_start,
                end=calculate_end(request_start, (row.default_minutes for row in treatment_types)),
                items=[
                    {"treatment_type_id": str(row.id), "minutes": row.default_minutes}
                    for row in treatment_types
                ],
                holds_time=holds_time,
                expires_at=min(start, get_current_time() + REQUEST_LIFETIME),
                **details.model_dump(),
            )
        )
    db_session.add_all(requests)
    return requests


def _check_not_duplicate(
    db_session: Session, *, selection: Selection, start: datetime, details: VisitorDetails
) -> None:
    """The browser's Back button renders the form again, so a resent form has a new form_key."""
    overlapping_requests = select(BookingRequest).where(
        BookingRequest.org_id == selection.location.org_id,
        BookingRequest.email == details.email,
        BookingRequest.start < start + selection.duration,
        BookingRequest.end > start,
    )
    for request in db_session.scalars(overlapping_requests):
        if request.animal_name.casefold() != details.animal_name.casefold():
            continue
        summary = load_summary(db_session, request)
        if summary.is_cancellable and summary.start == request.start:
            raise DuplicateRequestError(request.id)


def _check_pending_request_count(
    db_session: Session, *, org_id: UUID, email: str, added_count: int
) -> None:
    pending_count = db_session.scalars(
        select(func.count())
        .select_from(BookingRequest)
        .filter_by(org_id=org_id, status=BookingRequestStatus.PENDING, email=email)
    ).one()
    if pending_count + added_count > MAX_PENDING_REQUESTS_PER_EMAIL:
        raise RateLimitError(
            "rate_limited",
            f"email has pending_count={pending_count} booking requests",
            headers={"Retry-After": str(SUBMISSION_LIMIT.window.seconds)},
        )
