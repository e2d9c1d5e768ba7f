from uuid import UUID

from faunaday.core.errors import InvalidFieldError
from faunaday.models.appointment import Appointment
from faunaday.models.stay import Stay
from faunaday.models.treatment_plan import TreatmentPlan
from faunaday.models.visit_report import VisitReport


def check_same_animal(
    linked_record: Appointment | Stay | TreatmentPlan | VisitReport,
    *,
    animal_id: UUID,
    field_name: str,
) -> None:
    if linked_record.animal_id != animal_id:
        raise InvalidFieldError(
            field_name,
            f"{field_name}={linked_record.id} does not belong to animal_id={animal_id}",
            code="linked_animal_mismatch",
        )
