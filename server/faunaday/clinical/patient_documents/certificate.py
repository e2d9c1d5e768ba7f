from collections.abc import Sequence
from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.clinical.issuer import add_issuer
from faunaday.clinical.patient_card import add_patient_card, fetch_patient_details
from faunaday.clinical.patient_documents.queries import list_signed_reports
from faunaday.config import Settings
from faunaday.core.access_rules import CLINICAL_ACCESS
from faunaday.core.formats import Formats
from faunaday.identity.organisations.letterhead import get_letterhead
from faunaday.infrastructure.documents.pdf import PdfDocument
from faunaday.infrastructure.documents.tables import Column
from faunaday.models.animal import Animal
from faunaday.models.health_record import HealthRecord, HealthRecordKind
from faunaday.records.animal_documents.document_types import (
    AnimalDocument,
    DocumentType,
    build_animal_document,
)
from faunaday.resources.records import get_record, select_active_records

_COLUMNS = (
    Column("Vaccine", weight=5),
    Column("Batch", weight=3),
    Column("Given", weight=3),
    Column("Next due", weight=4.5),
    Column("Signed by", weight=6.5),
)


def _render_certificate(
    context: RequestContext, _settings: Settings, animal_id: UUID
) -> AnimalDocument:
    animal = get_record(context, Animal, animal_id)
    document = PdfDocument(
        get_letterhead(context), title="Vaccination certificate", subject=animal.name
    )
    add_patient_card(document, fetch_patient_details(context, animal, animal.client_id))
    doses = context.db_session.scalars(
        select_active_records(context, HealthRecord)
        .filter_by(animal_id=animal.id, kind=HealthRecordKind.VACCINATION)
        .order_by(HealthRecord.given_on, HealthRecord.created_at, HealthRecord.id)
    ).all()
    if doses:
        _add_doses(document, context, animal, doses)
    else:
        document.add_text("No vaccinations are recorded.")

    add_issuer(document, context.membership)
    return build_animal_document(document, animal, title="vaccination certificate")


VACCINATION_CERTIFICATE = DocumentType(CLINICAL_ACCESS, _render_certificate)


def _add_doses(
    document: PdfDocument, context: RequestContext, animal: Animal, doses: Sequence[HealthRecord]
) -> None:
    """doses is oldest first. A later dose of the same name supersedes an earlier due date."""
    signers: dict[UUID | None, str] = {
        report.id: details.describe_signer()
        for report, details in list_signed_reports(context, animal)
    }
    latest_doses = {dose.normalised_name: dose for dose in doses}.values()
    rows = [
        (
            dose.name,
            dose.batch_number,
            document.formats.format_date(dose.given_on),
            _describe_due_date(document.formats, dose) if dose in latest_doses else None,
            signers.get(dose.visit_report_id),
        )
        for dose in reversed(doses)
    ]
    document.add_table(_COLUMNS, rows)
    if any(dose.visit_report_id not in signers for dose in doses):
        document.add_note("A dose without a signer was recorded outside a signed visit report.")


def _describe_due_date(formats: Formats, dose: HealthRecord) -> str | None:
    due_date = formats.format_optional_date(dose.next_due_on)
    is_overdue = dose.next_due_on is not None and dose.next_due_on < formats.get_today()
    return f"{due_date} (overdue)" if is_overdue else due_date
