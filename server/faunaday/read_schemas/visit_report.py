from datetime import date, datetime
from uuid import UUID

from faunaday.core.schemas import ApiModel, RecordRead
from faunaday.models.animal import Sex, Species


class PatientDetails(ApiModel):
    """What identifies the animal on a clinical document."""

    animal_name: str
    client_name: str | None
    species: Species
    breed: str | None
    sex: Sex
    birth_date: date | None
    microchip: str | None
    client_address: str | None = None
    client_phone: str | None = None


class ReportDetails(PatientDetails):
    """Everything that a report's PDF prints from other records."""

    visited_at: datetime
    is_home_visit: bool
    signer_name: str
    signer_credentials: str | None = None
    # A physiotherapist's report labels its diagnosis field as an assessment.
    is_assessment: bool = False
    organisation_name: str
    address: str | None
    timezone: str

    def describe_signer(self) -> str:
        return ", ".join(filter(None, [self.signer_name, self.signer_credentials]))


class VisitReportRead(RecordRead):
    animal_id: UUID
    client_id: UUID | None
    appointment_id: UUID | None
    follow_up_of_id: UUID | None
    author_id: UUID
    reason: str
    findings: str
    diagnosis: str
    therapy: str
    signed_at: datetime | None
    signed_by_id: UUID | None
    signed_details: ReportDetails | None
