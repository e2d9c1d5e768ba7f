from sqlalchemy.orm import Session

from dev.demo.billing import DemoPrices, add_ledger, enable_billing
from dev.demo.builder import DemoOrganisation, get_or_create_user
from dev.demo.gait_videos import encode_gait_video
from dev.demo.media import create_media
from dev.demo.patients import add_patients
from dev.demo.physiotherapy_plans import PATIENTS, PLANS_BY_ANIMAL, VIDEO_LAMENESS, DemoPlan
from faunaday.clinical.treatment_plans.progress import update_plan_status
from faunaday.config import Settings
from faunaday.core.enums import Role
from faunaday.models.animal import Animal
from faunaday.models.appointment import AppointmentStatus
from faunaday.models.organisation import BusinessType
from faunaday.models.plan_session import PlanSession
from faunaday.models.treatment_plan import PlanStatus, TreatmentPlan
from faunaday.models.user import User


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
        is_done = appointment.status == AppointmentStatus.DONE
        session = centre.add_record(
            PlanSession(
                plan_id=plan.id,
                appointment_id=appointment.id,
                date=centre.get_date(day_offset),
                notes=notes if is_done else "",
                done=is_done,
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
