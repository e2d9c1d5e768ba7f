"""Every document that can be emailed. The app's DOCUMENT_TYPES has an entry for each kind."""

from enum import StrEnum, auto

from faunaday.clinical.visit_reports.document import VISIT_REPORT
from faunaday.records.animal_documents.service import ANIMAL_RECORD


class DocumentKind(StrEnum):
    ANIMAL_RECORD = auto()
    VISIT_REPORT = auto()


DOCUMENT_TYPES = {
    DocumentKind.ANIMAL_RECORD: ANIMAL_RECORD,
    DocumentKind.VISIT_REPORT: VISIT_REPORT,
}
