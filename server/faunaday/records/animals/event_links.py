from faunaday.access.context import RequestContext
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment
from faunaday.models.client import Client
from faunaday.models.stay import Stay
from faunaday.models.visit_report import VisitReport
from faunaday.resources.records import get_active_record


def link_animal_and_client(
    context: RequestContext, event: Appointment | Stay | VisitReport
) -> None:
    """Check that both are active. An event without a client_id takes the animal's."""
    animal = get_active_record(context, Animal, event.animal_id)
    event.animal_id = animal.id
    if event.client_id is None:
        event.client_id = animal.client_id
    else:
        event.client_id = get_active_record(context, Client, event.client_id).id
