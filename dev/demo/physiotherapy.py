from typing import NamedTuple

from sqlalchemy.orm import Session

from dev.demo.billing import DemoPrices, add_ledger, enable_billing
from dev.demo.builder import DemoOrganisation, get_or_create_user
from dev.demo.patients import Patient, add_patients
from faunaday.clinical.treatment_plans.progress import update_plan_status
from faunaday.core.enums import Role
from faunaday.models.animal import Animal
from faunaday.models.appointment import AppointmentStatus
from faunaday.models.organisation import BusinessType
from faunaday.models.plan_session import PlanSession
from faunaday.models.treatment_plan import PlanStatus, TreatmentPlan
from faunaday.models.user import User


class DemoPlan(NamedTuple):
    goal: str
    planned_sessions: int
    treatment_name: str
    clock_time: str
    # One entry for each session. Those that have ended are done.
    notes_by_day_offset: dict[int, str]


PATIENTS = [
    Patient("Rocky", "dog", "Labrador", "m", 31, "Marta Silva", "19 Cromwell Road, Herne Bay"),
    Patient(
        "Frida",
        "dog",
        "Dachshund",
        "f",
        7.8,
        "Zoë Walsh",
        "2 Sea View Terrace, Herne Bay",
        alert_text="Lift with her back supported",
    ),
    Patient("Skye", "dog", "Border Collie", "f", 16.4, "Sam Okafor", "Hill House, Reculver"),
    Patient("Hugo", "dog", "Bernese", "m", 44.5, "Ruth Adeyemi", "7 Mill Lane, Herne"),
]

PLANS_BY_ANIMAL = {
    "Rocky": DemoPlan(
        goal="Walk 30 minutes without limping after cruciate surgery",
        planned_sessions=8,
        treatment_name="Physio session",
        clock_time="15:00",
        notes_by_day_offset={
            -21: "Treadmill 8 min, gentle stretches",
            -14: "Treadmill 12 min, less swelling",
            -7: "Balance board, stood for 40 s",
            0: "",
            7: "",
        },
    ),
    "Frida": DemoPlan(
        goal="Regain hind leg strength after a slipped disc",
        planned_sessions=10,
        treatment_name="Hydrotherapy",
        clock_time="10:00",
        notes_by_day_offset={
            -7: "First swim, 4 min with a float",
            -3: "6 min, kicking with both hind legs",
        },
    ),
    "Hugo": DemoPlan(
        goal="Manage the stairs at home despite arthritic hips",
        planned_sessions=6,
        treatment_name="Hydrotherapy",
        clock_time="09:15",
        notes_by_day_offset={-4: "Nervous at first, 5 min in the water", 0: "", 3: "", 7: ""},
    ),
    "Skye": DemoPlan(
        goal="Return to agility after a shoulder strain",
        planned_sessions=3,
        treatment_name="Physio session",
        clock_time="11:30",
        notes_by_day_offset={
            -35: "Laser and massage, lead walks only",
            -21: "Full range of motion, started pole work",
            -7: "Sound over low jumps. Discharged",
        },
    ),
}


def create_physiotherapy_centre(db_session: Session) -> None:
    physio = get_or_create_user(db_session, "Ines Carvalho", "ines@example.com")
    centre = DemoOrganisation(
        db_session,
        name="Stride Physio",
        business_types=[BusinessType.PHYSIO],
        location_name="Beacon Road",
        address="30 Beacon Road, Herne Bay",
        owner=physio,
    )
    centre.add_member("Callum Price", "callum@example.com", Role.OPERATOR)
    enable_billing(
        centre, DemoPrices({"Assessment": 7000, "Physio session": 4500, "Hydrotherapy": 3800})
    )
    animals = add_patients(centre, PATIENTS)
    for animal_name, demo_plan in PLANS_BY_ANIMAL.items():
        _add_plan(centre, demo_plan, animal=animals[animal_name], physio=physio)
    add_ledger(centre, unpaid_indexes={1})


def _add_plan(
    centre: DemoOrganisation, demo_plan: DemoPlan, *, animal: Animal, physio: User
) -> None:
    plan = centre.add_record(
        TreatmentPlan(
            animal_id=animal.id,
            goal=demo_plan.goal,
            planned_sessions=demo_plan.planned_sessions,
            status=PlanStatus.ACTIVE,
        )
    )
    for day_offset, notes in demo_plan.notes_by_day_offset.items():
        start = centre.get_instant(day_offset, demo_plan.clock_time)
        appointment = centre.add_appointment(animal, physio, start, [demo_plan.treatment_name])
        centre.add_record(
            PlanSession(
                plan_id=plan.id,
                appointment_id=appointment.id,
                date=centre.get_date(day_offset),
                notes=notes,
                done=appointment.status == AppointmentStatus.DONE,
            )
        )
    update_plan_status(centre.db_session, plan)
