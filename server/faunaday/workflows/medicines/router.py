"""Prescribing needs clinical access. Reading does not, because boarding staff give the doses."""

from uuid import UUID

from fastapi import APIRouter

from faunaday.clinical.medicines.schemas import MedicineCreate, MedicineUpdate
from faunaday.core.query_filters import AnimalIdFilter
from faunaday.models.medicine import Medicine
from faunaday.read_schemas.medicine import MedicineRead
from faunaday.resources.contexts import CalendarReadContext, ClinicalWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import get_active_record, select_active_records
from faunaday.resources.unseen_changes import SeenVersion, get_deletable_record
from faunaday.workflows.medicines import service

router = APIRouter(prefix="/medicines", tags=["medicines"])


@router.get("")
def list_medicines(
    context: CalendarReadContext, page: PageQuery, animal_id: AnimalIdFilter = None
) -> Page[MedicineRead]:
    statement = select_active_records(context, Medicine)
    if animal_id is not None:
        statement = statement.where(Medicine.animal_id == animal_id)
    return fetch_page(context, statement, page, MedicineRead)


@router.post("", status_code=201)
def create_medicine(body: MedicineCreate, context: ClinicalWriteContext) -> MedicineRead:
    return complete_write(context, service.create_medicine(context, values=body), MedicineRead)


@router.patch("/{medicine_id}")
def update_medicine(
    medicine_id: UUID, body: MedicineUpdate, context: ClinicalWriteContext
) -> MedicineRead:
    medicine = get_active_record(context, Medicine, medicine_id)
    service.update_medicine(context, medicine=medicine, update=body)
    return complete_write(context, medicine, MedicineRead)


@router.delete("/{medicine_id}")
def delete_medicine(
    medicine_id: UUID, context: ClinicalWriteContext, seen_version: SeenVersion = None
) -> MedicineRead:
    medicine = get_deletable_record(context, Medicine, medicine_id, seen_version)
    service.delete_medicine(context, medicine=medicine)
    return complete_write(context, medicine, MedicineRead)
