from typing import NamedTuple
from uuid import uuid4

from dev.demo.builder import DemoOrganisation
from faunaday.online_booking.availability import list_nearest_starts
from faunaday.online_booking.catalogue import Selection, load_catalogue
from faunaday.online_booking.creation import create_appointment_requests
from faunaday.online_booking.visitor_form import VisitorDetails


class DemoRequest(NamedTuple):
    details: VisitorDetails
    treatment_names: set[str]
    day_offset: int
    clock_time: str


def add_booking_requests(business: DemoOrganisation, requests: list[DemoRequest]) -> None:
    """Each request takes the free start that is nearest to its clock_time."""
    db_session = business.db_session
    catalogue = load_catalogue(db_session, slug=business.organisation.booking_slug)
    for details, treatment_names, day_offset, clock_time in requests:
        treatment_types = [row for row in catalogue.treatment_types if row.name in treatment_names]
        selection = Selection(catalogue, catalogue.locations[0], treatment_types)
        preferred_start = business.get_instant(day_offset, clock_time)
        starts = list_nearest_starts(db_session, selection, preferred_start)
        start = min(starts, key=lambda free_start: abs(free_start - preferred_start))
        create_appointment_requests(
            db_session,
            request_id=uuid4(),
            selection=selection,
            start=start,
            animal_details=[details],
        )
