from sqlalchemy.orm import Session

from dev.demo import vet_reports
from dev.demo.billing import DemoPrices, add_ledger, enable_billing
from dev.demo.builder import DemoOrganisation, get_or_create_user
from dev.demo.health import YEAR, build_vaccination
from dev.demo.letterheads import CREDENTIALS_BY_EMAIL
from dev.demo.patients import Patient, add_patients
from faunaday.clinical.patient_card import build_patient_details
from faunaday.clinical.visit_reports.schemas import ReportText
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment, AppointmentPlace, AppointmentStatus
from faunaday.models.client import Client
from faunaday.models.health_record import HealthRecord, HealthRecordKind
from faunaday.models.medicine import Medicine
from faunaday.models.organisation import BusinessType
from faunaday.models.report_line import ReportLine
from faunaday.models.report_template import ReportTemplate
from faunaday.models.user import User
from faunaday.models.visit_report import VisitReport
from faunaday.models.weight_entry import WeightEntry
from faunaday.read_schemas.report_template import TemplateVaccine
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
    Patient("Barney", "dog", "Labrador", "m", 33.8, "Helen Pryce", "6 The Street, Waltham"),
    Patient("Tansy", "cat", "British Shorthair", "f", 4.7, "Idris Cole", "14 Mill Row, Wye"),
    Patient("Merlin", "horse", "Connemara", "m", 410, "Kate Sutton", "Downs Farm, Crundale"),
    Patient("Wren", "dog", "Border Collie", "f", 16.9, "Rob Ashby", "Lower Farm, Sole Street"),
]

# (day offset, start, animal, treatment)
VISITS = [
    (-48, "10:00", "Fern", "Consultation"),
    (-21, "11:00", "Saffron", "Consultation"),
    (-12, "15:30", "Monty", "Vaccination"),
    (-6, "14:15", "Comet", "Consultation"),
    (-3, "09:30", "Comet", "Check-up"),
    (-1, "16:00", "Thistle", "Consultation"),
    (0, "09:00", "Monty", "Consultation"),
    (0, "11:00", "Saffron", "Check-up"),
    (0, "12:30", "Barney", "Consultation"),
    (0, "14:30", "Fern", "Check-up"),
    (0, "16:45", "Tansy", "Consultation"),
    (1, "10:00", "Pip", "Check-up"),
    (1, "11:30", "Merlin", "Vaccination"),
    (1, "14:00", "Wren", "Vaccination"),
    (4, "15:00", "Thistle", "Check-up"),
]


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
    animals["Comet"].kept_at_address = "Stour Valley Livery, Godmersham"
    addresses = {patient.name: patient.address for patient in PATIENTS}
    appointments = {
        (animal_name, day_offset): practice.add_appointment(
            animals[animal_name],
            vet,
            practice.get_instant(day_offset, clock_time),
            [treatment_name],
            place=AppointmentPlace.HOME,
            address=animals[animal_name].kept_at_address or addresses[animal_name],
        )
        for day_offset, clock_time, animal_name, treatment_name in VISITS
    }

    otitis_report = _add_report(practice, appointments["Fern", -48], vet_reports.OTITIS_REPORT)
    booster_report = _add_report(practice, appointments["Monty", -12], vet_reports.BOOSTER_REPORT)
    thyroid_report = _add_report(practice, appointments["Saffron", -21], vet_reports.THYROID_REPORT)
    abscess_report = _add_report(practice, appointments["Comet", -6], vet_reports.ABSCESS_REPORT)
    follow_up = _add_report(practice, appointments["Comet", -3], vet_reports.ABSCESS_FOLLOW_UP)
    follow_up.follow_up_of_id = abscess_report.id

    _add_report(practice, appointments["Thistle", -1], vet_reports.DENTAL_DRAFT, is_signed=False)
    for animal_name, text in vet_reports.TODAYS_REPORTS_BY_ANIMAL.items():
        if appointments[animal_name, 0].status == AppointmentStatus.DONE:
            _add_report(practice, appointments[animal_name, 0], text)

    ear_drops = Medicine(
        name="Ear drops",
        directions="Into the left ear twice a day",
        quantity="15 ml",
        starts_on=practice.get_date(-48),
        ends_on=practice.get_date(-42),
    )
    thiamazole = Medicine(
        name="Thiamazole",
        directions="One tablet morning and evening",
        quantity="60 tablets",
        starts_on=practice.get_date(-21),
    )
    painkiller = Medicine(
        name="Phenylbutazone",
        directions="One sachet in the morning feed",
        quantity="10 sachets",
        starts_on=practice.get_date(-6),
        ends_on=practice.get_date(3),
    )
    booster = TemplateVaccine(
        kind=HealthRecordKind.VACCINATION,
        name="DHPP",
        given_on=practice.get_date(-12),
        next_due_on=practice.get_date(-12) + YEAR,
    )
    _add_lines(practice, otitis_report, ear_drops)
    _add_lines(practice, thyroid_report, thiamazole)
    _add_lines(practice, abscess_report, painkiller)
    _add_lines(
        practice,
        booster_report,
        HealthRecord(**booster.model_dump(), batch_number="A4471"),
        WeightEntry(measured_on=booster.given_on, weight_kg=animals["Monty"].weight_kg),
    )
    _add_templates(practice, booster)
    practice.add_record(
        build_vaccination(animals["Comet"], "Equine influenza", next_due_on=practice.get_date(9))
    )
    add_ledger(practice, unpaid_indexes={2})


def _add_lines(practice: DemoOrganisation, report: VisitReport, *lines: ReportLine) -> None:
    for line in lines:
        line.animal_id = report.animal_id
        line.visit_report_id = report.id
        line.signed_at = report.signed_at
        practice.add_record(line)


def _add_templates(practice: DemoOrganisation, booster: TemplateVaccine) -> None:
    templates = [
        ReportTemplate(
            **vet_reports.BOOSTER_REPORT.model_dump(),
            name="Annual booster",
            vaccines=[booster.model_dump(mode="json")],
        ),
        ReportTemplate(name="Ear check", reason="Scratching an ear.", medicine_names=["Ear drops"]),
        ReportTemplate(name="Lameness", reason="Lameness.", therapy="Rest, then recheck."),
    ]
    for template in templates:
        practice.add_record(template)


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
        db_session.get_one(Client, appointment.client_id),
    )
    signer = db_session.get_one(User, appointment.staff_user_id)
    return ReportDetails(
        **patient.model_dump(),
        visited_at=appointment.start,
        is_home_visit=appointment.place == AppointmentPlace.HOME,
        signer_name=signer.display_name,
        signer_credentials=CREDENTIALS_BY_EMAIL[signer.email],
        organisation_name=practice.organisation.name,
        address=practice.location.address,
        timezone=practice.location.timezone,
    )
