from sqlalchemy.orm import Session

from dev.demo.billing import DemoPrices, add_ledger, enable_billing
from dev.demo.builder import DemoOrganisation, get_or_create_user
from dev.demo.patients import Patient, add_patients
from faunaday.clinical.patient_facts import build_patient_details
from faunaday.clinical.visit_reports.schemas import ReportText
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment, AppointmentPlace
from faunaday.models.client import Client
from faunaday.models.organisation import BusinessType
from faunaday.models.user import User
from faunaday.models.visit_report import VisitReport
from faunaday.read_schemas.visit_report import ReportDetails

PATIENTS = [
    Patient("Comet", "horse", "Welsh Cob", "m", 480, "Lena Dvořák", "Oak Farm, Chilham"),
    Patient("Thistle", "rabbit", "Mini Lop", "f", 1.6, "Owen Reid", "27 Church Road, Wye"),
    Patient(
        "Monty",
        "dog",
        "Beagle",
        "m",
        14.2,
        "Priya Shah",
        "3 Orchard Close, Bridge",
        alert_text="Allergic to penicillin",
    ),
    Patient("Fern", "dog", "Lurcher", "f", 21.5, "George Finch", "The Old Forge, Petham"),
    Patient("Pip", "bird", "Cockatiel", "m", 0.09, "Aisha Bello", "41 Station Road, Chartham"),
    Patient("Saffron", "cat", "Burmese", "f", 3.4, "Kenji Mori", "8 Abbey Street, Faversham"),
]

# (day offset, start, animal, treatment)
VISITS = [
    (-21, "11:00", "Saffron", "Consultation"),
    (-6, "14:15", "Comet", "Consultation"),
    (-3, "09:30", "Comet", "Check-up"),
    (-1, "16:00", "Thistle", "Consultation"),
    (0, "09:00", "Monty", "Consultation"),
    (0, "11:00", "Saffron", "Check-up"),
    (0, "14:30", "Fern", "Vaccination"),
    (1, "10:00", "Pip", "Check-up"),
    (4, "15:00", "Thistle", "Check-up"),
]

THYROID_REPORT = ReportText(
    reason="Losing weight despite a good appetite.",
    findings="Down 600 g since spring. Heart rate 228. Small nodule on the left thyroid lobe.",
    diagnosis="Suspected hyperthyroidism.",
    therapy="Blood taken for T4 and kidney values. Recheck in three weeks.",
)
ABSCESS_REPORT = ReportText(
    reason="Lame on the left fore for two days.",
    findings="Warm hoof, strong digital pulse, sore at the inner heel.",
    diagnosis="Hoof abscess.",
    therapy="Drained. Poultice daily for 3 days, box rest, then recheck.",
)
ABSCESS_FOLLOW_UP = ReportText(
    reason="Recheck of the left fore.",
    findings="Sound at walk and trot. The tract is dry.",
    diagnosis="Abscess resolved.",
    therapy="Dry dressing for two more days. The farrier can refit the shoe.",
)
DENTAL_DRAFT = ReportText(
    reason="Eating less hay, wet chin.",
    findings="Spurs on the lower left molars. Gut sounds normal.",
)


def create_mobile_vet(db_session: Session) -> None:
    vet = get_or_create_user(db_session, "Dr Amira Haddad", "amira@example.com")
    practice = DemoOrganisation(
        db_session,
        name="Haddad Vet",
        business_types=[BusinessType.FREELANCE_VET],
        location_name="East Kent",
        address="5 Weavers Yard, Canterbury",
        owner=vet,
    )
    enable_billing(
        practice, DemoPrices({"Consultation": 6500, "Vaccination": 4850, "Check-up": 4200})
    )
    animals = add_patients(practice, PATIENTS)
    addresses = {patient.name: patient.address for patient in PATIENTS}
    appointments = {
        (animal_name, day_offset): practice.add_appointment(
            animals[animal_name],
            vet,
            practice.get_instant(day_offset, clock_time),
            [treatment_name],
            place=AppointmentPlace.HOME,
            address=addresses[animal_name],
        )
        for day_offset, clock_time, animal_name, treatment_name in VISITS
    }

    _add_report(practice, appointments["Saffron", -21], THYROID_REPORT)
    abscess_report = _add_report(practice, appointments["Comet", -6], ABSCESS_REPORT)
    follow_up = _add_report(practice, appointments["Comet", -3], ABSCESS_FOLLOW_UP)
    follow_up.follow_up_of_id = abscess_report.id
    _add_report(practice, appointments["Thistle", -1], DENTAL_DRAFT, is_signed=False)
    add_ledger(practice, unpaid_indexes={2})


def _add_report(
    practice: DemoOrganisation,
    appointment: Appointment,
    text: ReportText,
    *,
    is_signed: bool = True,
) -> VisitReport:
    report = VisitReport(
        **text.model_dump(),
        animal_id=appointment.animal_id,
        client_id=appointment.client_id,
        appointment_id=appointment.id,
        author_id=appointment.staff_user_id,
        created_at=appointment.start,
    )
    if is_signed:
        report.signed_at = appointment.end
        report.signed_by_id = appointment.staff_user_id
        report.signed_details = _build_details(practice, appointment).model_dump(mode="json")
    return practice.add_record(report)


def _build_details(practice: DemoOrganisation, appointment: Appointment) -> ReportDetails:
    db_session = practice.db_session
    patient = build_patient_details(
        db_session.get_one(Animal, appointment.animal_id),
        client_name=db_session.get_one(Client, appointment.client_id).full_name,
    )
    return ReportDetails(
        **patient.model_dump(),
        visited_at=appointment.start,
        is_home_visit=appointment.place == AppointmentPlace.HOME,
        signer_name=db_session.get_one(User, appointment.staff_user_id).display_name,
        organisation_name=practice.organisation.name,
        address=practice.location.address,
        timezone=practice.location.timezone,
    )
