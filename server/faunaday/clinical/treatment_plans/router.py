from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from faunaday.clinical.treatment_plans import service
from faunaday.clinical.treatment_plans.documents import PLAN_DOCUMENTS, PlanAudience
from faunaday.clinical.treatment_plans.queries import build_animal_session_condition
from faunaday.clinical.treatment_plans.schemas import (
    PlanSessionCreate,
    PlanSessionUpdate,
    TreatmentPlanCreate,
    TreatmentPlanUpdate,
)
from faunaday.core.query_filters import AnimalIdFilter
from faunaday.infrastructure.documents.responses import FileFormat, describe_download
from faunaday.models.plan_session import PlanSession
from faunaday.models.treatment_plan import TreatmentPlan
from faunaday.read_schemas.plan_session import PlanSessionRead
from faunaday.read_schemas.treatment_plan import TreatmentPlanRead
from faunaday.records.animal_documents.document_types import build_document_response
from faunaday.resources.contexts import ClinicalReadContext, ClinicalWriteContext
from faunaday.resources.heavy_work import HeavyWork
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import (
    get_active_record,
    get_record,
    select_active_records,
)
from faunaday.resources.serialisation import serialise_record
from faunaday.resources.unseen_changes import SeenVersion, get_deletable_record

router = APIRouter(tags=["treatment plans"])


@router.get("/treatment-plans")
def list_treatment_plans(
    context: ClinicalReadContext, page: PageQuery, animal_id: AnimalIdFilter = None
) -> Page[TreatmentPlanRead]:
    statement = select_active_records(context, TreatmentPlan)
    if animal_id is not None:
        statement = statement.where(TreatmentPlan.animal_id == animal_id)
    return fetch_page(context, statement, page, TreatmentPlanRead)


@router.get("/treatment-plans/{plan_id}")
def get_treatment_plan(plan_id: UUID, context: ClinicalReadContext) -> TreatmentPlanRead:
    return serialise_record(context, get_record(context, TreatmentPlan, plan_id), TreatmentPlanRead)


@router.get(
    "/treatment-plans/{plan_id}/pdf",
    response_class=Response,
    responses=describe_download(FileFormat.PDF),
)
async def download_treatment_plan(
    plan_id: UUID,
    heavy_work: HeavyWork,
    audience: Annotated[
        PlanAudience, Query(description="Only `vet` includes the referral and session notes.")
    ] = PlanAudience.OWNER,
) -> Response:
    return await heavy_work.run_task(build_document_response, PLAN_DOCUMENTS[audience], plan_id)


@router.post("/treatment-plans", status_code=201)
def create_treatment_plan(
    body: TreatmentPlanCreate, context: ClinicalWriteContext
) -> TreatmentPlanRead:
    plan = service.create_plan(context, values=body)
    return complete_write(context, plan, TreatmentPlanRead)


@router.patch("/treatment-plans/{plan_id}")
def update_treatment_plan(
    plan_id: UUID, body: TreatmentPlanUpdate, context: ClinicalWriteContext
) -> TreatmentPlanRead:
    plan = get_active_record(context, TreatmentPlan, plan_id)
    service.update_plan(context, plan=plan, update=body)
    return complete_write(context, plan, TreatmentPlanRead)


@router.delete("/treatment-plans/{plan_id}")
def delete_treatment_plan(
    plan_id: UUID, context: ClinicalWriteContext, seen_version: SeenVersion = None
) -> TreatmentPlanRead:
    plan = get_deletable_record(context, TreatmentPlan, plan_id, seen_version)
    service.delete_plan(context, plan=plan)
    return complete_write(context, plan, TreatmentPlanRead)


@router.get("/sessions")
def list_plan_sessions(
    context: ClinicalReadContext,
    page: PageQuery,
    plan_id: Annotated[UUID | None, Query(alias="planId")] = None,
    animal_id: AnimalIdFilter = None,
) -> Page[PlanSessionRead]:
    statement = select_active_records(context, PlanSession)
    if plan_id is not None:
        statement = statement.where(PlanSession.plan_id == plan_id)
    if animal_id is not None:
        statement = statement.where(build_animal_session_condition(animal_id))
    return fetch_page(context, statement, page, PlanSessionRead)


@router.get("/sessions/{session_id}")
def get_plan_session(session_id: UUID, context: ClinicalReadContext) -> PlanSessionRead:
    return serialise_record(context, get_record(context, PlanSession, session_id), PlanSessionRead)


@router.post("/sessions", status_code=201)
def create_plan_session(body: PlanSessionCreate, context: ClinicalWriteContext) -> PlanSessionRead:
    session = service.create_session(context, values=body)
    return complete_write(context, session, PlanSessionRead)


@router.patch("/sessions/{session_id}")
def update_plan_session(
    session_id: UUID, body: PlanSessionUpdate, context: ClinicalWriteContext
) -> PlanSessionRead:
    session = get_active_record(context, PlanSession, session_id)
    service.update_session(context, session=session, update=body)
    return complete_write(context, session, PlanSessionRead)


@router.delete("/sessions/{session_id}")
def delete_plan_session(
    session_id: UUID, context: ClinicalWriteContext, seen_version: SeenVersion = None
) -> PlanSessionRead:
    session = get_deletable_record(context, PlanSession, session_id, seen_version)
    service.delete_session(context, session=session)
    return complete_write(context, session, PlanSessionRead)
