"""Every kind of synced record, and who may read it."""

from dataclasses import dataclass

from faunaday.core import access_rules
from faunaday.core.models import SyncedRecord
from faunaday.core.schemas import RecordRead
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment
from faunaday.models.booking_request import BookingRequest
from faunaday.models.box import Box
from faunaday.models.charge import Charge
from faunaday.models.client import Client
from faunaday.models.diary_entry import DiaryEntry
from faunaday.models.health_record import HealthRecord
from faunaday.models.litter import Litter
from faunaday.models.litter_buyer import LitterBuyer
from faunaday.models.location import Location
from faunaday.models.media import Media
from faunaday.models.medicine import Medicine
from faunaday.models.membership import Membership
from faunaday.models.organisation import Organisation
from faunaday.models.payment import Payment
from faunaday.models.plan_session import PlanSession
from faunaday.models.report_template import ReportTemplate
from faunaday.models.stay import Stay
from faunaday.models.text_conflict import TextConflict
from faunaday.models.time_off import TimeOff
from faunaday.models.treatment_plan import TreatmentPlan
from faunaday.models.treatment_type import TreatmentType
from faunaday.models.visit_report import VisitReport
from faunaday.models.weight_entry import WeightEntry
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


@dataclass(frozen=True)
class Collection:
    # The collection's field in sync.schemas.Changes.
    name: str
    model: type[SyncedRecord]
    read_schema: type[RecordRead]
    access: access_rules.AccessRule


COLLECTIONS = (
    Collection("organisations", Organisation, OrganisationRead, access_rules.MEMBER_ACCESS),
    Collection("locations", Location, LocationRead, access_rules.MEMBER_ACCESS),
    Collection("memberships", Membership, MembershipRead, access_rules.MEMBER_ACCESS),
    Collection("treatment_types", TreatmentType, TreatmentTypeRead, access_rules.MEMBER_ACCESS),
    Collection("text_conflicts", TextConflict, TextConflictRead, access_rules.MEMBER_ACCESS),
    Collection("clients", Client, ClientRead, access_rules.CALENDAR_ACCESS),
    Collection("animals", Animal, AnimalRead, access_rules.CALENDAR_ACCESS),
    Collection("appointments", Appointment, AppointmentRead, access_rules.CALENDAR_ACCESS),
    Collection("time_off", TimeOff, TimeOffRead, access_rules.CALENDAR_ACCESS),
    Collection(
        "booking_requests", BookingRequest, BookingRequestRead, access_rules.CALENDAR_ACCESS
    ),
    Collection("media", Media, MediaRead, access_rules.CALENDAR_ACCESS),
    Collection("health_records", HealthRecord, HealthRecordRead, access_rules.CALENDAR_ACCESS),
    Collection("weight_entries", WeightEntry, WeightEntryRead, access_rules.CALENDAR_ACCESS),
    Collection("medicines", Medicine, MedicineRead, access_rules.CALENDAR_ACCESS),
    Collection("boxes", Box, BoxRead, access_rules.BOARDING_ACCESS),
    Collection("stays", Stay, StayRead, access_rules.BOARDING_ACCESS),
    Collection("diary_entries", DiaryEntry, DiaryEntryRead, access_rules.BOARDING_ACCESS),
    Collection("visit_reports", VisitReport, VisitReportRead, access_rules.CLINICAL_ACCESS),
    Collection(
        "report_templates", ReportTemplate, ReportTemplateRead, access_rules.CLINICAL_ACCESS
    ),
    Collection("treatment_plans", TreatmentPlan, TreatmentPlanRead, access_rules.CLINICAL_ACCESS),
    Collection("sessions", PlanSession, PlanSessionRead, access_rules.CLINICAL_ACCESS),
    Collection("litters", Litter, LitterRead, access_rules.BREEDING_ACCESS),
    Collection("litter_buyers", LitterBuyer, LitterBuyerRead, access_rules.BREEDING_ACCESS),
    Collection("charges", Charge, ChargeRead, access_rules.BILLING_ACCESS),
    Collection("payments", Payment, PaymentRead, access_rules.BILLING_ACCESS),
)

COLLECTIONS_BY_NAME = {collection.name: collection for collection in COLLECTIONS}
COLLECTIONS_BY_MODEL = {collection.model: collection for collection in COLLECTIONS}
