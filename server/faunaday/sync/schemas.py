from datetime import date, datetime
from uuid import UUID

from faunaday.animals.schemas import AnimalRead
from faunaday.appointments.schemas import AppointmentRead
from faunaday.booking.schemas import BookingRequestRead
from faunaday.boxes.schemas import BoxRead
from faunaday.clients.schemas import ClientRead
from faunaday.core.schemas import ApiModel
from faunaday.diary.schemas import DiaryEntryRead
from faunaday.health_records.schemas import HealthRecordRead
from faunaday.litters.schemas import LitterRead
from faunaday.locations.schemas import LocationRead
from faunaday.media.schemas import MediaRead
from faunaday.memberships.schemas import MembershipRead
from faunaday.organisations.schemas import OrganisationRead
from faunaday.stays.schemas import StayRead
from faunaday.text_conflicts.schemas import TextConflictRead
from faunaday.time_off.schemas import TimeOffRead
from faunaday.treatment_plans.schemas import PlanSessionRead, TreatmentPlanRead
from faunaday.treatment_types.schemas import TreatmentTypeRead
from faunaday.visit_reports.schemas import VisitReportRead
from faunaday.weight_entries.schemas import WeightEntryRead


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
    boxes: list[BoxRead]
    stays: list[StayRead]
    diary_entries: list[DiaryEntryRead]
    visit_reports: list[VisitReportRead]
    treatment_plans: list[TreatmentPlanRead]
    sessions: list[PlanSessionRead]
    litters: list[LitterRead]


class ChangeFeedPage(ApiModel):
    changes: Changes
    cursor: str
    has_more: bool
    # The version that this page reaches, and the version that the last page will reach.
    sync_version: int
    latest_sync_version: int
    reset_required: bool
    history_cutoff_date: date | None
    server_time: datetime
    public_url: str


class SubscriptionRequest(ApiModel):
    """The first message on the notification WebSocket."""

    access_token: str
    organisation_id: UUID
