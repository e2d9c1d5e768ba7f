import json
from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from faunaday.core.schemas import ApiModel
from faunaday.core.tokens import hash_token
from faunaday.read_schemas.animal import AnimalRead
from faunaday.read_schemas.appointment import AppointmentRead
from faunaday.read_schemas.booking_request import BookingRequestRead
from faunaday.read_schemas.box import BoxRead
from faunaday.read_schemas.client import ClientRead
from faunaday.read_schemas.diary_entry import DiaryEntryRead
from faunaday.read_schemas.health_record import HealthRecordRead
from faunaday.read_schemas.ledger import ChargeRead, PaymentRead
from faunaday.read_schemas.litter import LitterRead
from faunaday.read_schemas.litter_buyer import LitterBuyerRead
from faunaday.read_schemas.location import LocationRead
from faunaday.read_schemas.media import MediaRead
from faunaday.read_schemas.medicine import MedicineRead
from faunaday.read_schemas.membership import MembershipRead
from faunaday.read_schemas.organisation import OrganisationRead
from faunaday.read_schemas.plan_session import PlanSessionRead
from faunaday.read_schemas.report_template import ReportTemplateRead
from faunaday.read_schemas.stay import StayRead
from faunaday.read_schemas.text_conflict import TextConflictRead
from faunaday.read_schemas.time_off import TimeOffRead
from faunaday.read_schemas.treatment_plan import TreatmentPlanRead
from faunaday.read_schemas.treatment_type import TreatmentTypeRead
from faunaday.read_schemas.visit_report import VisitReportRead
from faunaday.read_schemas.weight_entry import WeightEntryRead


class RestoredBackup(ApiModel):
    """The server has lost every change above sync_version."""

    backup_time: datetime
    sync_version: int


class Changes(ApiModel):
    organisations: list[OrganisationRead]
    locations: list[LocationRead]
    memberships: list[MembershipRead]
    treatment_types: list[TreatmentTypeRead]
    text_conflicts: list[TextConflictRead]
    clients: list[ClientRead]
    animals: list[AnimalRead]
    appointments: list[AppointmentRead]
    time_off: list[TimeOffRead]
    booking_requests: list[BookingRequestRead]
    media: list[MediaRead]
    health_records: list[HealthRecordRead]
    weight_entries: list[WeightEntryRead]
    medicines: list[MedicineRead]
    boxes: list[BoxRead]
    stays: list[StayRead]
    diary_entries: list[DiaryEntryRead]
    visit_reports: list[VisitReportRead]
    report_templates: list[ReportTemplateRead]
    treatment_plans: list[TreatmentPlanRead]
    sessions: list[PlanSessionRead]
    litters: list[LitterRead]
    litter_buyers: list[LitterBuyerRead]
    charges: list[ChargeRead]
    payments: list[PaymentRead]


RECORD_SCHEMA_HASH = hash_token(json.dumps(Changes.model_json_schema(), sort_keys=True))[:16]


class ChangeFeedPage(ApiModel):
    changes: Changes
    cursor: str
    has_more: bool
    # The version that this page reaches, and the version that the last page will reach.
    sync_version: int
    latest_sync_version: int
    reset_required: bool
    restored_backup: RestoredBackup | None = None
    history_cutoff_date: date | None
    server_time: datetime
    public_url: str
    # The app's generated types take this default from the OpenAPI document.
    schema_hash: str = Field(
        default=RECORD_SCHEMA_HASH, description="Changes whenever the schema of a record changes."
    )


class SubscriptionRequest(ApiModel):
    """The first message on the notification WebSocket."""

    access_token: str
    organisation_id: UUID
