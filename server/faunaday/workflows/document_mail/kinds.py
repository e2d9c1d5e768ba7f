"""Every document that can be emailed. The app's DOCUMENT_TYPES has an entry for each kind."""

from enum import StrEnum, auto

from faunaday.boarding.diary.pdf import STAY_DIARY
from faunaday.clinical.patient_documents.certificate import VACCINATION_CERTIFICATE
from faunaday.clinical.patient_documents.history import FULL_HISTORY
from faunaday.clinical.treatment_plans.documents import PLAN_DOCUMENTS, PlanAudience
from faunaday.clinical.visit_reports.document import VISIT_REPORT
from faunaday.records.animal_documents.service import ANIMAL_RECORD


class DocumentKind(StrEnum):
    ANIMAL_RECORD = auto()
    FULL_HISTORY = auto()
    STAY_DIARY = auto()
    VACCINATION_CERTIFICATE = auto()
    VISIT_REPORT = auto()
    PLAN_FOR_OWNER = auto()
    PLAN_FOR_VET = auto()


DOCUMENT_TYPES = {
    DocumentKind.ANIMAL_RECORD: ANIMAL_RECORD,
    DocumentKind.FULL_HISTORY: FULL_HISTORY,
    DocumentKind.STAY_DIARY: STAY_DIARY,
    DocumentKind.VACCINATION_CERTIFICATE: VACCINATION_CERTIFICATE,
    DocumentKind.VISIT_REPORT: VISIT_REPORT,
    DocumentKind.PLAN_FOR_OWNER: PLAN_DOCUMENTS[PlanAudience.OWNER],
    DocumentKind.PLAN_FOR_VET: PLAN_DOCUMENTS[PlanAudience.VET],
}
