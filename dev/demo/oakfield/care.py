"""What the boarders eat and take, and the diary of those who are here now."""

import random

from dev.demo.builder import DemoOrganisation
from dev.demo.oakfield.boarding import BoardingStay
from dev.demo.stays import add_diary
from faunaday.models.animal import Animal
from faunaday.models.stay import StayStatus
from faunaday.models.user import User

FOODS = ["Own kibble", "Own kibble", "House food", "Own wet food"]
MEDICINES = [
    "Joint tablet, one with dinner",
    "Insulin 4 IU, after food",
    "Ear drops, morning and evening",
]
MEDICINE_PROBABILITY = 0.15
DIARY_DAY_OFFSETS = range(-2, 1)


def add_care_records(
    business: DemoOrganisation, boarding_stays: list[BoardingStay], *, authors: list[User]
) -> None:
    for stay, animal, _day_offsets in boarding_stays:
        stay.care_notes = _build_care_notes(animal)
        if stay.status == StayStatus.IN:
            add_diary(business, stay, DIARY_DAY_OFFSETS, authors=authors)


def _build_care_notes(animal: Animal) -> str:
    # Seeded per animal, so that all of its stays have the same notes.
    generator = random.Random(animal.microchip)
    portion_grams = 30 + 10 * round((animal.weight_kg or 0) / 2)
    lines = [f"{generator.choice(FOODS)}, {portion_grams} g twice a day"]
    if generator.random() < MEDICINE_PROBABILITY:
        lines.append(generator.choice(MEDICINES))
    return "\n".join(lines)
