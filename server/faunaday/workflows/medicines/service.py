from faunaday.access.context import RequestContext
from faunaday.boarding.stays.prescriptions import offer_medicine, unconfirm_medicine
from faunaday.clinical.medicines import service as medicine_service
from faunaday.clinical.medicines.schemas import MedicineCreate, MedicineUpdate
from faunaday.models.medicine import Medicine
from faunaday.records.report_lock import check_unsigned
from faunaday.resources.records import mark_deleted

_CARE_FIELDS = frozenset({"name", "directions", "ends_on", "stopped_on"})


def create_medicine(context: RequestContext, *, values: MedicineCreate) -> Medicine:
    medicine = medicine_service.create_medicine(context, values=values)
    offer_medicine(context, medicine=medicine)
    return medicine


def update_medicine(context: RequestContext, *, medicine: Medicine, update: MedicineUpdate) -> None:
    previous_values = medicine_service.update_medicine(context, medicine=medicine, update=update)
    if _CARE_FIELDS.isdisjoint(previous_values):
        return
    if medicine.stopped_on is None:
        offer_medicine(context, medicine=medicine)
    else:
        unconfirm_medicine(context, medicine=medicine)


def delete_medicine(context: RequestContext, *, medicine: Medicine) -> None:
    check_unsigned(medicine)
    if medicine.deleted_at is None:
        unconfirm_medicine(context, medicine=medicine)
    mark_deleted(medicine)
