"""The boarders' food and medicine lines."""

import random
from datetime import timedelta
from uuid import uuid5

from dev.demo.builder import DemoOrganisation
from dev.demo.oakfield.boarding import BoardingStay
from dev.demo.oakfield.rounds import add_rounds
from faunaday.core.time import get_current_time
from faunaday.models.animal import Animal
from faunaday.models.stay import CareKind, Round, Stay, StayStatus, StoredCareLine
from faunaday.models.user import User

TWICE_A_DAY = [Round.MORNING, Round.EVENING]
FOODS = ["Own kibble", "Own kibble", "House food", "Own wet food"]
THREE_MEALS_PROBABILITY = 0.2
MEDICINES = [
    ("Insulin", "4 IU, after food", TWICE_A_DAY),
    ("Joint tablet", "one with food", TWICE_A_DAY),
    ("Ear drops", "two in each ear", list(Round)),
]
MEDICINE_PROBABILITY = 0.2
CARE_NOTES = ["", "", "", "Brings a blanket from home", "Walk on a long lead"]


def add_care_records(
    business: DemoOrganisation, boarding_stays: list[BoardingStay], *, authors: list[User]
) -> None:
    for stay, animal, _day_offsets in boarding_stays:
        _set_care(stay, animal)
    guest_stays = [row.stay for row in boarding_stays if row.stay.status == StayStatus.IN]
    add_rounds(business, guest_stays, authors=authors)


def _set_care(stay: Stay, animal: Animal) -> None:
    confirmed_at = min(stay.planned_in, get_current_time()) - timedelta(days=1)

    def build_line(
        kind: CareKind, name: str, directions: str, rounds: list[Round]
    ) -> StoredCareLine:
        return {
            "id": str(uuid5(animal.id, name)),
            "kind": kind,
            "name": name,
            "directions": directions,
            "rounds": rounds,
            "confirmed_at": confirmed_at.isoformat(),
        }

    # Seeded per animal, so that all of its stays have the same care.
    generator = random.Random(animal.microchip)
    portion_grams = 30 + 10 * round((animal.weight_kg or 0) / 2)
    meal_rounds = list(Round) if generator.random() < THREE_MEALS_PROBABILITY else TWICE_A_DAY
    lines = [build_line(CareKind.FOOD, generator.choice(FOODS), f"{portion_grams} g", meal_rounds)]
    if generator.random() < MEDICINE_PROBABILITY:
        lines.append(build_line(CareKind.MEDICINE, *generator.choice(MEDICINES)))
    stay.care_lines = lines
    stay.care_notes = generator.choice(CARE_NOTES)
