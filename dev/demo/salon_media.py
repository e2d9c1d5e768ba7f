"""Photos and a consent form for three of the salon's dogs."""

from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import Paragraph, SimpleDocTemplate
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.media import create_media
from dev.demo.pictures import ARRIVAL, BEACH, PARK, SALON, Coat, draw_dog
from dev.demo.salon import SALON_NAME
from faunaday.config import Settings
from faunaday.core.time import get_current_time
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.media import Media, MediaTag
from faunaday.models.organisation import Organisation

COATS_BY_ANIMAL_NAME = {
    "Biscuit": Coat("#E2AE72", "#C58A4B", "#F8E6CB"),
    "Bruno": Coat("#8D949E", "#666D78", "#E3E6EA"),
    "Ziggy": Coat("#A9714B", "#855235", "#D9B08C"),
}


def add_salon_media(db_session: Session, settings: Settings) -> None:
    animals = db_session.scalars(
        select(Animal)
        .join(Organisation, Organisation.id == Animal.org_id)
        .where(Organisation.name == SALON_NAME, Animal.name.in_(COATS_BY_ANIMAL_NAME))
    )
    for animal in animals.all():
        coat = COATS_BY_ANIMAL_NAME[animal.name]
        files = _create_record_files(settings, animal, coat)
        animal.profile_media_id = files[0].id
        db_session.add_all(files)
        for appointment in _list_recent_visits(db_session, animal):
            db_session.add_all(_create_photo_pair(settings, animal, coat, appointment))


def _list_recent_visits(db_session: Session, animal: Animal) -> list[Appointment]:
    statement = (
        select(Appointment)
        .where(Appointment.animal_id == animal.id, Appointment.status == AppointmentStatus.DONE)
        .order_by(Appointment.start.desc())
        .limit(2)
    )
    return list(db_session.scalars(statement))


def _create_record_files(settings: Settings, animal: Animal, coat: Coat) -> list[Media]:
    contents_by_name = {
        "In the park.jpg": draw_dog(coat, PARK),
        "At the beach.jpg": draw_dog(coat, BEACH, is_groomed=False),
        "Grooming consent.pdf": _write_consent_form(animal),
    }
    added_at = get_current_time().replace(hour=11, minute=20) - timedelta(days=100)
    return [
        create_media(settings, animal, content, added_at, file_name=file_name)
        for file_name, content in contents_by_name.items()
    ]


def _create_photo_pair(
    settings: Settings, animal: Animal, coat: Coat, appointment: Appointment
) -> list[Media]:
    links = {"pair_id": uuid4(), "appointment_id": appointment.id}
    before = draw_dog(coat, ARRIVAL, is_groomed=False)
    after = draw_dog(coat, SALON)
    return [
        create_media(settings, animal, before, appointment.start, tag=MediaTag.BEFORE, **links),
        create_media(settings, animal, after, appointment.end, tag=MediaTag.AFTER, **links),
    ]


def _write_consent_form(animal: Animal) -> BytesIO:
    styles = getSampleStyleSheet()
    consent = f"If {animal.name} is too matted to brush out, I agree to a short clip."
    output = BytesIO()
    SimpleDocTemplate(output, title="Grooming consent").build(
        [Paragraph("Grooming consent", styles["Title"]), Paragraph(consent, styles["BodyText"])]
    )
    return output
