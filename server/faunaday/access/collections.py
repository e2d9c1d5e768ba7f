"""Every kind of synced record, and who may read it."""

from dataclasses import dataclass

from faunaday.access import rules
from faunaday.animals.models import Animal
from faunaday.animals.schemas import AnimalRead
from faunaday.appointments.models import Appointment
from faunaday.appointments.schemas import AppointmentRead
from faunaday.booking.models import BookingRequest
from faunaday.booking.schemas import BookingRequestRead
from faunaday.boxes.models import Box
from faunaday.boxes.schemas import BoxRead
from faunaday.clients.models import Client
from faunaday.clients.schemas import ClientRead
from faunaday.core.models import SyncedRecord
from faunaday.core.schemas import RecordRead
from faunaday.diary.models import DiaryEntry
from faunaday.diary.schemas import DiaryEntryRead
from faunaday.health_records.models import HealthRecord
from faunaday.health_records.schemas import HealthRecordRead
from faunaday.litters.models import Litter
from faunaday.litters.schemas import LitterRead
from faunaday.locations.models import Location
from faunaday.locations.schemas import LocationRead
from faunaday.media.models import Media
from faunaday.media.schemas import MediaRead
from faunaday.memberships.models import Membership
from faunaday.memberships.schemas import MembershipRead
from faunaday.organisations.models import Organisation
from faunaday.organisations.schemas import OrganisationRead
from faunaday.stays.models import Stay
from faunaday.stays.schemas import StayRead
from faunaday.text_conflicts.models import TextConflict
from faunaday.text_conflicts.schemas import TextConflictRead
from faunaday.time_off.models import TimeOff
from faunaday.time_off.schemas import TimeOffRead
from faunaday.treatment_plans.models import PlanSession, TreatmentPlan
from faunaday.treatment_plans.schemas import PlanSessionRead, TreatmentPlanRead
from faunaday.treatment_types.models import TreatmentType
from faunaday.treatment_types.schemas import TreatmentTypeRead
from faunaday.visit_reports.models import VisitReport
from faunaday.visit_reports.schemas import VisitReportRead
from faunaday.weight_entries.models import WeightEntry
from faunaday.weight_entries.schemas import WeightEntryRead


@dataclass(frozen=True)
class Collection:
    # The collection's field in sync.schemas.Changes.
    name: str
    model: type[SyncedRecord]
    read_schema: type[RecordRead]
    access: rules.AccessRule


COLLECTIONS = (
    Collection("organisations", Organisation, OrganisationRead, rules.MEMBER_ACCESS),
    Collection("locations", Location, LocationRead, rules.MEMBER_ACCESS),
    Collection("memberships", Membership, MembershipRead, rules.MEMBER_ACCESS),
    Collection("treatment_types", TreatmentType, TreatmentTypeRead, rules.MEMBER_ACCESS),
    Collection("text_conflicts", TextConflict, TextConflictRead, rules.MEMBER_ACCESS),
    Collection("clients", Client, ClientRead, rules.CALENDAR_ACCESS),
    Collection("animals", Animal, AnimalRead, rules.CALENDAR_ACCESS),
    Collection("appointments", Appointment, AppointmentRead, rules.CALENDAR_ACCESS),
    Collection("time_off", TimeOff, TimeOffRead, rules.CALENDAR_ACCESS),
    Collection("booking_requests", BookingRequest, BookingRequestRead, rules.CALENDAR_ACCESS),
    Collection("media", Media, MediaRead, rules.CALENDAR_ACCESS),
    Collection("health_records", HealthRecord, HealthRecordRead, rules.CALENDAR_ACCESS),
    Collection("weight_entries", WeightEntry, WeightEntryRead, rules.CALENDAR_ACCESS),
    Collection("boxes", Box, BoxRead, rules.BOARDING_ACCESS),
    Collection("stays", Stay, StayRead, rules.BOARDING_ACCESS),
    Collection("diary_entries", DiaryEntry, DiaryEntryRead, rules.BOARDING_ACCESS),
    Collection("visit_reports", VisitReport, VisitReportRead, rules.CLINICAL_ACCESS),
    Collection("treatment_plans", TreatmentPlan, TreatmentPlanRead, rules.CLINICAL_ACCESS),
    Collection("sessions", PlanSession, PlanSessionRead, rules.CLINICAL_ACCESS),
    Collection("litters", Litter, LitterRead, rules.BREEDING_ACCESS),
)

COLLECTIONS_BY_NAME = {collection.name: collection for collection in COLLECTIONS}
COLLECTIONS_BY_MODEL = {collection.model: collection for collection in COLLECTIONS}
