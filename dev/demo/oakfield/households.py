"""Oakfield's clients and their animals."""

import random
from itertools import chain, cycle
from typing import NamedTuple

from dev.demo.builder import DemoOrganisation
from dev.demo.oakfield import vocabulary
from dev.demo.oakfield.vocabulary import Breed
from faunaday.models.animal import Animal, Sex, Species
from faunaday.models.client import Client

CLIENT_COUNT = 150
LAPSED_COUNT = 8
DAYCARE_COUNT = 30
# The last client has the same name as an earlier one.
DUPLICATE_NAME = "Emma Hall"
ALERTS = [
    "Nervous of the dryer",
    "Bites when the paws are handled",
    "Slips the collar: use the harness",
    "Allergic to chicken",
    "Guards food from other dogs",
    "Deaf: approach from the front",
    "Sore hips: lift with care",
]
ANIMALS_PER_ALERT = 13


class Household(NamedTuple):
    client: Client
    breed: Breed
    animals: list[Animal]


class Households(NamedTuple):
    """boarders and daycare_regulars are disjoint subsets of active."""

    active: list[Household]
    # Former salon regulars, who have nothing booked.
    lapsed: list[Household]
    boarders: list[Household]
    daycare_regulars: list[Household]

    def list_animals(self) -> list[Animal]:
        return [animal for household in self.active + self.lapsed for animal in household.animals]


def add_households(business: DemoOrganisation) -> Households:
    households = _add_animals(business, _add_clients(business))
    animals = list(chain.from_iterable(household.animals for household in households))
    for animal, alert_text in zip(animals[::ANIMALS_PER_ALERT], cycle(ALERTS)):
        animal.alert_text = alert_text

    lapsed = [
        household
        for household in households
        if household.breed.needs_clipping and len(household.animals) == 1
    ][-LAPSED_COUNT:]
    active = [household for household in households if household not in lapsed]
    with_dogs = [household for household in active if household.breed.species == Species.DOG]
    return Households(
        active,
        lapsed,
        boarders=with_dogs[:-DAYCARE_COUNT],
        daycare_regulars=with_dogs[-DAYCARE_COUNT:],
    )


def select_households(candidates: list[Household], *, animal_count: int) -> list[Household]:
    """Return the first candidates that together have exactly animal_count animals."""
    selected_households = []
    for household in candidates:
        if len(household.animals) <= animal_count:
            selected_households.append(household)
            animal_count -= len(household.animals)
    return selected_households


def _add_clients(business: DemoOrganisation) -> list[Client]:
    first_names, last_names = cycle(vocabulary.FIRST_NAMES), cycle(vocabulary.LAST_NAMES)
    full_names = [f"{next(first_names)} {next(last_names)}" for _ in range(CLIENT_COUNT - 1)]
    generator = random.Random(1)
    clients = []
    for index, full_name in enumerate([*full_names, DUPLICATE_NAME]):
        local_part = full_name.lower().replace(" ", ".")
        has_email = local_part.isascii() and index % 6 != 5
        street, town = generator.choice(vocabulary.STREETS), generator.choice(vocabulary.TOWNS)
        contact_name = f"{generator.choice(vocabulary.FIRST_NAMES)} {full_name.split()[-1]}"
        clients.append(
            business.add_client(
                full_name,
                f"07700 900{100 + index * 5}",
                email=f"{local_part}@example.org" if has_email else None,
                address=f"{generator.randint(1, 90)} {street}, {town}",
                emergency_contact=f"{contact_name}, 07700 900{102 + index * 5}",
                created_at=business.get_instant(index - 390, "10:00"),
            )
        )
    return clients


def _add_animals(business: DemoOrganisation, clients: list[Client]) -> list[Household]:
    """Every third client has a male and a female of one breed. The others have one animal."""
    generator = random.Random(2)
    names_by_sex = {
        Sex.MALE: cycle(vocabulary.MALE_ANIMAL_NAMES),
        Sex.FEMALE: cycle(vocabulary.FEMALE_ANIMAL_NAMES),
    }
    household_sexes = cycle([[Sex.MALE, Sex.FEMALE], [Sex.FEMALE], [Sex.MALE]])
    households = []
    for client, breed in zip(clients, cycle(vocabulary.BREEDS)):
        vet_contact = generator.choice(vocabulary.VET_CONTACTS)
        animals = [
            Animal(
                client_id=client.id,
                name=next(names_by_sex[sex]),
                species=breed.species,
                breed=breed.name,
                sex=sex,
                coat_color=generator.choice(breed.coat_colors),
                weight_kg=round(breed.weight_kg * generator.uniform(0.85, 1.15), 1),
                birth_date=business.get_date(-generator.randint(500, 4400)),
                is_neutered=generator.random() < 0.8,
                microchip=f"9990000{generator.randrange(10**8):08}",
                vet_contact=vet_contact,
                created_at=client.created_at,
            )
            for sex in next(household_sexes)
        ]
        households.append(Household(client, breed, list(map(business.add_record, animals))))
    return households
