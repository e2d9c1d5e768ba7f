from datetime import timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from faunaday.core.time import get_current_time
from faunaday.models.animal import Species
from faunaday.online_booking.availability import list_nearest_starts
from faunaday.online_booking.catalogue import Selection, load_catalogue
from faunaday.online_booking.submission import create_request
from faunaday.online_booking.visitor_form import VisitorDetails

RETURNING_VISITOR = VisitorDetails(
    first_name="Marta",
    last_name="Silva",
    email="marta@example.com",
    animal_name="Rocky",
    species=Species.DOG,
    breed="Labrador",
    notes="He has been in the sea all week.",
)
NEW_VISITOR = VisitorDetails(
    first_name="Freya",
    last_name="Lindqvist",
    email="freya@example.com",
    phone="07700 900988",
    animal_name="Tofu",
    species=Species.CAT,
    breed="Persian",
)

# (visitor, treatments, days from now)
REQUESTS = [(RETURNING_VISITOR, {"Bath", "Nails"}, 2), (NEW_VISITOR, {"Deshed"}, 4)]


def add_booking_requests(db_session: Session) -> None:
    catalogue = load_catalogue(db_session, slug="suds-and-snips")
    for details, treatment_names, day_offset in REQUESTS:
        treatment_types = [row for row in catalogue.treatment_types if row.name in treatment_names]
        selection = Selection(catalogue, catalogue.locations[0], treatment_types)
        preferred_start = get_current_time() + timedelta(days=day_offset)
        start = list_nearest_starts(db_session, selection, preferred_start)[0]
        create_request(
            db_session, request_id=uuid4(), selection=selection, start=start, details=details
        )
