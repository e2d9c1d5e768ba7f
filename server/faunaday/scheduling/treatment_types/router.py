from uuid import UUID

from fastapi import APIRouter

from faunaday.models.treatment_type import TreatmentType
from faunaday.read_schemas.treatment_type import TreatmentTypeRead
from faunaday.resources.contexts import ManagerWriteContext, MemberReadContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import (
    get_active_record,
    get_record,
    select_active_records,
)
from faunaday.resources.serialisation import serialise_record
from faunaday.resources.unseen_changes import SeenVersion, get_deletable_record
from faunaday.scheduling.treatment_types import service
from faunaday.scheduling.treatment_types.schemas import TreatmentTypeCreate, TreatmentTypeUpdate

router = APIRouter(prefix="/treatment-types", tags=["treatment types"])


@router.get("")
def list_treatment_types(context: MemberReadContext, page: PageQuery) -> Page[TreatmentTypeRead]:
    return fetch_page(
        context, select_active_records(context, TreatmentType), page, TreatmentTypeRead
    )


@router.get("/{treatment_type_id}")
def get_treatment_type(treatment_type_id: UUID, context: MemberReadContext) -> TreatmentTypeRead:
    return serialise_record(
        context, get_record(context, TreatmentType, treatment_type_id), TreatmentTypeRead
    )


@router.post("", status_code=201)
def create_treatment_type(
    body: TreatmentTypeCreate, context: ManagerWriteContext
) -> TreatmentTypeRead:
    treatment_type = service.create_treatment_type(context, values=body)
    return complete_write(context, treatment_type, TreatmentTypeRead)


@router.patch("/{treatment_type_id}")
def update_treatment_type(
    treatment_type_id: UUID, body: TreatmentTypeUpdate, context: ManagerWriteContext
) -> TreatmentTypeRead:
    treatment_type = get_active_record(context, TreatmentType, treatment_type_id)
    service.update_treatment_type(context, treatment_type=treatment_type, update=body)
    return complete_write(context, treatment_type, TreatmentTypeRead)


@router.delete("/{treatment_type_id}")
def delete_treatment_type(
    treatment_type_id: UUID, context: ManagerWriteContext, seen_version: SeenVersion = None
) -> TreatmentTypeRead:
    treatment_type = get_deletable_record(context, TreatmentType, treatment_type_id, seen_version)
    service.delete_treatment_type(context, treatment_type=treatment_type)
    return complete_write(context, treatment_type, TreatmentTypeRead)
