"""Turns a visitor's form into booking requests, one for each animal."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from faunaday.core.errors import ConflictError
from faunaday.models.booking_request import BookingRequest
from faunaday.online_booking.availability import find_free_slot
from faunaday.online_booking.catalogue import Selection
from faunaday.online_booking.holds import can_hold_time
from faunaday.online_booking.stay_form import RequestedStay
from faunaday.online_booking.submission import calculate_expiry
from faunaday.online_booking.visitor_form import VisitorDetails
from faunaday.scheduling.appointments.rules import calculate_end


def create_appointment_requests(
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
                expires_at=calculate_expiry(start),
                **details.model_dump(),
            )
        )
    db_session.add_all(requests)
    return requests


def create_stay_requests(
    db_session: Session, *, request_id: UUID, stay: RequestedStay
) -> list[BookingRequest]:
    """The first request has request_id. None of them holds a box."""
    requests = [
        BookingRequest(
            id=uuid4() if index > 0 else request_id,
            org_id=stay.location.org_id,
            location_id=stay.location.id,
            group_id=request_id if len(stay.animal_details) > 1 else None,
            stay_kind=stay.kind,
            start=stay.interval.start,
            end=stay.interval.end,
            items=[],
            holds_time=False,
            expires_at=calculate_expiry(stay.interval.start),
            **details.model_dump(),
        )
        for index, details in enumerate(stay.animal_details)
    ]
    db_session.add_all(requests)
    return requests
