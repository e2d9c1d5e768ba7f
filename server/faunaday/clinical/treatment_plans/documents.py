from enum import StrEnum, auto
from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.clinical.treatment_plans.pdf import build_plan_pdf
from faunaday.config import Settings
from faunaday.core.access_rules import CLINICAL_ACCESS
from faunaday.models.animal import Animal
from faunaday.models.treatment_plan import TreatmentPlan
from faunaday.records.animal_documents.document_types import (
    AnimalDocument,
    DocumentType,
    build_animal_document,
)
from faunaday.resources.records import get_record, get_undeleted_record


class PlanAudience(StrEnum):
    OWNER = auto()
    VET = auto()


def _render_plan(
    context: RequestContext, plan_id: UUID, *, title: str, is_clinical: bool
) -> AnimalDocument:
    plan = get_undeleted_record(context, TreatmentPlan, plan_id)
    animal = get_record(context, Animal, plan.animal_id)
    document = build_plan_pdf(
        context, plan=plan, animal=animal, title=title.capitalize(), is_clinical=is_clinical
    )
    return build_animal_document(document, animal, title=title)


def _render_for_owner(
    context: RequestContext, _settings: Settings, plan_id: UUID
) -> AnimalDocument:
    return _render_plan(context, plan_id, title="treatment plan", is_clinical=False)


def _render_for_vet(context: RequestContext, _settings: Settings, plan_id: UUID) -> AnimalDocument:
    return _render_plan(context, plan_id, title="treatment report", is_clinical=True)


PLAN_DOCUMENTS = {
    PlanAudience.OWNER: DocumentType(CLINICAL_ACCESS, _render_for_owner),
    PlanAudience.VET: DocumentType(CLINICAL_ACCESS, _render_for_vet),
}
