"""Profile photos for the demo dogs that the drawing resembles. The others show their species."""

from itertools import cycle

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.media import create_media
from dev.demo.pictures import BEACH, PARK, SALON, Coat, draw_dog
from faunaday.config import Settings
from faunaday.models.animal import Animal

PORTRAIT_PIXEL_SIZE = 400

BLACK = Coat("#565661", "#3C3C46", "#8A8A95")
GOLDEN = Coat("#EBBE7A", "#D6A057", "#FAEBCF")
LIVER = Coat("#8A5A40", "#6B422D", "#B98D70")
RED = Coat("#C9773F", "#A85A2A", "#E6AE7F")
COATS_BY_COLOR_OR_BREED = {
    "Beagle": Coat("#D99A55", "#7A4A2B", "#FFFFFF"),
    "Bernese": Coat("#565661", "#3C3C46", "#F0D3B0"),
    "Black": BLACK,
    "Blue roan": Coat("#9AA3B1", "#4A4F5C", "#E6E9EE"),
    "Border Collie": Coat("#565661", "#3C3C46", "#FFFFFF"),
    "Cockapoo": Coat("#F3DFC0", "#E0C194", "#FFF8EC"),
    "Dachshund": LIVER,
    "Golden": GOLDEN,
    "Golden Retriever": GOLDEN,
    "Labrador": GOLDEN,
    "Liver": LIVER,
    "Liver roan": Coat("#C9B1A3", "#6B422D", "#F1E8E1"),
    "Red": RED,
    "Springer Spaniel": Coat("#8A5A40", "#6B422D", "#FFFFFF"),
    "Vizsla": RED,
}


def add_portraits(db_session: Session, settings: Settings) -> None:
    statement = select(Animal).filter_by(
        is_external=False, profile_media_id=None, collar_color=None
    )
    backdrops = cycle([PARK, BEACH, SALON])
    for animal in db_session.scalars(statement.order_by(Animal.name, Animal.breed)).all():
        coat = COATS_BY_COLOR_OR_BREED.get(animal.coat_color or animal.breed or "")
        if coat:
            content = draw_dog(coat, next(backdrops), pixel_size=PORTRAIT_PIXEL_SIZE)
            portrait = create_media(settings, animal, content, animal.created_at)
            db_session.add(portrait)
            animal.profile_media_id = portrait.id
