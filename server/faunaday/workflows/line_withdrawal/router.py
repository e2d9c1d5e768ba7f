from uuid import UUID

from fastapi import APIRouter

from faunaday.models.health_record import HealthRecord
from faunaday.models.medicine import Medicine
from faunaday.models.weight_entry import WeightEntry
from faunaday.read_schemas.health_record import HealthRecordRead
from faunaday.read_schemas.medicine import MedicineRead
from faunaday.read_schemas.weight_entry import WeightEntryRead
from faunaday.resources.contexts import ClinicalWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.workflows.line_withdrawal.schemas import LineWithdrawal
from faunaday.workflows.line_withdrawal.service import withdraw_line

router = APIRouter(tags=["visit reports"])


@router.post("/health-records/{health_record_id}/withdraw")
def withdraw_health_record(
    health_record_id: UUID, body: LineWithdrawal, context: ClinicalWriteContext
) -> HealthRecordRead:
    health_record = withdraw_line(context, HealthRecord, health_record_id, reason=body.reason)
    return complete_write(context, health_record, HealthRecordRead)


@router.post("/medicines/{medicine_id}/withdraw")
def withdraw_medicine(
    medicine_id: UUID, body: LineWithdrawal, context: ClinicalWriteContext
) -> MedicineRead:
    medicine = withdraw_line(context, Medicine, medicine_id, reason=body.reason)
    return complete_write(context, medicine, MedicineRead)


@router.post("/weight-entries/{weight_entry_id}/withdraw")
def withdraw_weight_entry(
    weight_entry_id: UUID, body: LineWithdrawal, context: ClinicalWriteContext
) -> WeightEntryRead:
    entry = withdraw_line(context, WeightEntry, weight_entry_id, reason=body.reason)
    return complete_write(context, entry, WeightEntryRead)
