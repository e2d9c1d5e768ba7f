from collections.abc import Mapping

from faunaday.access.context import RequestContext
from faunaday.clinical.medicines.schemas import MedicineCreate, MedicineUpdate
from faunaday.core.errors import InvalidFieldError
from faunaday.models.animal import Animal
from faunaday.models.medicine import Medicine
from faunaday.records.report_lock import check_report_accepts_line, check_unsigned
from faunaday.resources.merge import merge_update
from faunaday.resources.records import add_record, get_active_record


def create_medicine(context: RequestContext, *, values: MedicineCreate) -> Medicine:
    get_active_record(context, Animal, values.animal_id)
    medicine = add_record(context, Medicine(**values.model_dump()))
    check_report_accepts_line(context, medicine)
    _check_dates(medicine)
    return medicine


def update_medicine(
    context: RequestContext, *, medicine: Medicine, update: MedicineUpdate
) -> Mapping[str, object]:
    """Return the previous values of the changed fields."""
    previous_values = merge_update(context, medicine, update)
    if previous_values.keys() - {"stopped_on"}:
        check_unsigned(medicine)
    _check_dates(medicine)
    return previous_values


def _check_dates(medicine: Medicine) -> None:
    if medicine.ends_on is not None and medicine.ends_on < medicine.starts_on:
        raise InvalidFieldError(
            "endsOn",
            f"endsOn={medicine.ends_on} must not be before startsOn={medicine.starts_on}",
            code="invalid_medicine_end",
        )
