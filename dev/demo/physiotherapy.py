from typing import NamedTuple

from sqlalchemy.orm import Session

from dev.demo.billing import DemoPrices, add_ledger, enable_billing
from dev.demo.builder import DemoOrganisation, get_or_create_user
from dev.demo.gait_videos import encode_gait_video
from dev.demo.media import create_media
from dev.demo.patients import Patient, add_patients
from faunaday.clinical.treatment_plans.progress import update_plan_status
from faunaday.config import Settings
from faunaday.core.enums import Role
from faunaday.models.animal import Animal
from faunaday.models.appointment import AppointmentStatus
from faunaday.models.organisation import BusinessType
from faunaday.models.plan_session import PlanSession
from faunaday.models.treatment_plan import PlanStatus, TreatmentPlan
from faunaday.models.user import User


class DemoMeasure(NamedTuple):
    name: str
    unit: str
    values_by_day_offset: dict[int, float]


class DemoPlan(NamedTuple):
    goal: str
    planned_sessions: int
    treatment_name: str
    clock_time: str
    # One entry for each session. Those that have ended are done.
    notes_by_day_offset: dict[int, str]
    home_exercises: str = ""
    referring_vet: str | None = None
    measures: tuple[DemoMeasure, ...] = ()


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

# Keyed by the animal's name and the session's day offset.
VIDEO_LAMENESS = {("Rocky", -21): 0.8, ("Rocky", -7): 0.15}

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
        home_exercises=(
            "Sit to stand: 5 times, twice a day\n"
            "Lead walks: 15 minutes on the flat, three times a day\n"
            "Poles: 4 slow passes over 5 poles"
        ),
        referring_vet="Dr Amira Haddad",
        measures=(
            DemoMeasure("Knee extension", "°", {-21: 132, -14: 140, -7: 146}),
            DemoMeasure("Lameness, 0–5", "", {-21: 4, -14: 3, -7: 2}),
        ),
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
        home_exercises="Assisted standing: 1 minute, four times a day",
        measures=(DemoMeasure("Swim time", "min", {-7: 4, -3: 6}),),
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


def create_physiotherapy_centre(db_session: Session, settings: Settings) -> None:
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
        _add_plan(centre, settings, demo_plan, animal=animals[animal_name], physio=physio)
    add_ledger(centre, unpaid_indexes={1})


def _add_plan(
    centre: DemoOrganisation,
    settings: Settings,
    demo_plan: DemoPlan,
    *,
    animal: Animal,
    physio: User,
) -> None:
    first_date = centre.get_date(min(demo_plan.notes_by_day_offset))
    plan = centre.add_record(
        TreatmentPlan(
            animal_id=animal.id,
            goal=demo_plan.goal,
            planned_sessions=demo_plan.planned_sessions,
            status=PlanStatus.ACTIVE,
            home_exercises=demo_plan.home_exercises,
            referring_vet=demo_plan.referring_vet,
            consent_on=first_date if demo_plan.referring_vet else None,
            measures=[
                {"measure_id": str(index), "name": measure.name, "unit": measure.unit}
                for index, measure in enumerate(demo_plan.measures)
            ],
        )
    )
    for day_offset, notes in demo_plan.notes_by_day_offset.items():
        start = centre.get_instant(day_offset, demo_plan.clock_time)
        appointment = centre.add_appointment(animal, physio, start, [demo_plan.treatment_name])
        session = centre.add_record(
            PlanSession(
                plan_id=plan.id,
                appointment_id=appointment.id,
                date=centre.get_date(day_offset),
                notes=notes,
                done=appointment.status == AppointmentStatus.DONE,
                measurements=[
                    {"measure_id": str(index), "value": measure.values_by_day_offset[day_offset]}
                    for index, measure in enumerate(demo_plan.measures)
                    if day_offset in measure.values_by_day_offset
                ],
            )
        )
        if lameness := VIDEO_LAMENESS.get((animal.name, day_offset)):
            video = encode_gait_video(lameness=lameness)
            centre.db_session.add(
                create_media(
                    settings, animal, video, start, file_name="Gait.mp4", session_id=session.id
                )
            )
    update_plan_status(centre.db_session, plan)
