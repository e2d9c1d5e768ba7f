import random
from itertools import cycle

from sqlalchemy.orm import Session

from dev.demo.booking_requests import DemoRequest, add_booking_requests
from dev.demo.builder import DemoOrganisation, get_or_create_user
from dev.demo.visit_progress import set_visit_progress
from faunaday.core.enums import Role
from faunaday.models.animal import Animal, Sex, Species
from faunaday.models.location import HoursKind
from faunaday.models.organisation import BusinessType
from faunaday.models.user import User
from faunaday.online_booking.visitor_form import VisitorDetails

SALON_NAME = "Suds & Snips"
HOURS = [
    (HoursKind.OPENING, "08:30", "18:00"),
    (HoursKind.BOOKABLE, "09:00", "12:00"),
    (HoursKind.BOOKABLE, "13:00", "17:30"),
]
# Client name -> (name, species, breed, sex, weight_kg) of each animal.
ANIMALS_BY_CLIENT = {
    "Hannah Clarke": [
        ("Biscuit", "dog", "Cockapoo", "m", 9.4),
        ("Olive", "cat", "Ragdoll", "f", 4.6),
    ],
    "Lena Dvořák": [("Bruno", "dog", "Schnauzer", "m", 8.1)],
    "Kenji Mori": [("Miso", "cat", "Maine Coon", "m", 6.8)],
    "Owen Reid": [("Clover", "rabbit", "Rex", "f", 1.8), ("Mango", "bird", "Conure", "m", 0.11)],
    "Priya Shah": [("Nala", "dog", "Golden Retriever", "f", 28.5)],
    "Zoë Walsh": [("Otis", "dog", "Pug", "m", 8.9)],
    "Sam Okafor": [("Juno", "dog", "Border Collie", "f", 17.2)],
    "Marta Silva": [("Rocky", "dog", "Labrador", "m", 31.0), ("Luna", "dog", "Whippet", "f", 11.3)],
    "Niccolò D'Avanzo": [("Nebbia", "dog", "Lagotto", "f", 13.5)],
    "Łucja Sørby": [("Ziggy", "dog", "Toy Poodle", "m", 3.9)],
    "Aisha Bello": [("Kiwi", "dog", "Shih Tzu", "f", 6.2)],
    "George Finch": [("Pepper", "dog", "Westie", "f", 7.7)],
    "Beth Kendall": [("Alfie", "dog", "Cavapoo", "m", 7.4), ("Dot", "dog", "Cavapoo", "f", 6.1)],
    "Callum Frost": [("Bear", "dog", "Newfoundland", "m", 61.0)],
    "Dina Farouk": [("Sesame", "cat", "Persian", "f", 4.1)],
    "Elliot Ward": [("Hugo", "dog", "Cocker Spaniel", "m", 13.8)],
    "Freya Lund": [("Saga", "dog", "Samoyed", "f", 21.5), ("Loki", "dog", "Husky", "m", 24.0)],
    "Ines Duarte": [("Pipoca", "dog", "Maltese", "f", 3.2)],
    "Jack Mercer": [("Scout", "dog", "Border Terrier", "m", 6.9)],
    "Mei Tanaka": [("Yuzu", "dog", "Shiba Inu", "f", 8.6)],
    "Rosa Quinn": [("Maple", "dog", "Labradoodle", "f", 22.3), ("Fig", "cat", "Birman", "m", 5.0)],
    "Theo Marsh": [("Winston", "dog", "Airedale", "m", 26.4)],
    "Una Byrne": [("Tilly", "dog", "Bichon Frise", "f", 5.3)],
    "Victor Amadi": [("Coco", "dog", "Pomeranian", "f", 2.8)],
}
ALERTS = {"Biscuit": "Nervous of the dryer", "Miso": "Scratches when his belly is brushed"}
REGULAR_ANIMAL_NAME = "Biscuit"
# Every six weeks. Today's visit is in DAY_PLAN.
REGULAR_DAY_OFFSETS = [-42, -84, -126, -168, -210, 42]
VISIT_NOTES = [
    "10 mm body, round face, ears left long.",
    "Some matting behind the ears.",
    "Oatmeal shampoo for dry skin.",
]

# (staff index, start, treatments, the animal that has this slot today)
DAY_PLAN = [
    (0, "09:00", ["Deshed"], "Nala"),
    (1, "09:15", ["Nails"], "Clover"),
    (0, "10:00", ["Bath", "Cut"], "Biscuit"),
    (1, "10:30", ["Deshed", "Nails"], "Miso"),
    (0, "13:00", ["Bath"], "Otis"),
    (1, "13:30", ["Cut"], "Juno"),
    (0, "14:30", ["Bath", "Cut"], "Ziggy"),
    (1, "16:00", ["Bath", "Nails"], "Pepper"),
]
TODAYS_ANIMAL_NAMES = {animal_name for *_, animal_name in DAY_PLAN}

RETURNING_VISITOR = VisitorDetails(
    first_name="Marta",
    last_name="Silva",
    email="marta@example.com",
    animal_name="Rocky",
    species=Species.DOG,
    breed="Labrador",
    notes="He has been in the sea all week.",
)
NEW_VISITOR = VisitorDetails(
    first_name="Freya",
    last_name="Lindqvist",
    email="freya@example.com",
    phone="07700 900988",
    animal_name="Tofu",
    species=Species.CAT,
    breed="Persian",
)
REQUESTS = [
    DemoRequest(RETURNING_VISITOR, {"Bath", "Nails"}, day_offset=2, clock_time="11:00"),
    DemoRequest(NEW_VISITOR, {"Deshed"}, day_offset=4, clock_time="15:00"),
]


def create_salon(db_session: Session) -> None:
    owner = get_or_create_user(db_session, "Maya Ortiz", "maya@example.com")
    salon = DemoOrganisation(
        db_session,
        name=SALON_NAME,
        business_types=[BusinessType.GROOMING],
        location_name="Harbour Street",
        address="12 Harbour Street, Whitstable",
        owner=owner,
    )
    salon.set_daily_hours(HOURS)
    operator = salon.add_member("Tom Baker", "tom@example.com", Role.OPERATOR)
    _add_appointments(salon, staff_users=[owner, operator], animals=_add_animals(salon))
    add_booking_requests(salon, REQUESTS)


def _add_animals(salon: DemoOrganisation) -> dict[str, Animal]:
    animals: dict[str, Animal] = {}
    for index, (full_name, animal_rows) in enumerate(ANIMALS_BY_CLIENT.items()):
        local_part = full_name.split()[0].lower()
        client = salon.add_client(
            full_name,
            f"07700 900{142 + index * 35}",
            email=f"{local_part}@example.com" if local_part.isascii() else None,
            address=f"{4 + index * 3} Mill Lane, Whitstable",
        )
        for name, species, breed, sex, weight_kg in animal_rows:
            animals[name] = salon.add_record(
                Animal(
                    client_id=client.id,
                    name=name,
                    species=Species(species),
                    breed=breed,
                    sex=Sex(sex),
                    weight_kg=weight_kg,
                    birth_date=salon.get_date(-1530 - len(animals) * 97),
                    microchip=str(999000012345678 + len(animals)),
                    alert_text=ALERTS.get(name),
                )
            )
    return animals


def _add_appointments(
    salon: DemoOrganisation, *, staff_users: list[User], animals: dict[str, Animal]
) -> None:
    for staff_index, clock_time, treatment_names, animal_name in DAY_PLAN:
        appointment = salon.add_appointment(
            animals[animal_name],
            staff_users[staff_index],
            salon.get_instant(0, clock_time),
            treatment_names,
        )
        set_visit_progress(appointment)

    regular_animal = animals[REGULAR_ANIMAL_NAME]
    for day_offset, notes in zip(REGULAR_DAY_OFFSETS, cycle(VISIT_NOTES)):
        salon.add_appointment(
            regular_animal,
            staff_users[0],
            salon.get_instant(day_offset, "10:00"),
            ["Bath", "Cut"],
            notes=notes if day_offset < 0 else "",
        )

    generator = random.Random(1)
    dogs_and_cats = [
        animal
        for animal in animals.values()
        if animal.species in ("dog", "cat") and animal is not regular_animal
    ]
    animal_rotation = cycle(generator.sample(dogs_and_cats, len(dogs_and_cats)))
    for day_offset in [*range(-28, 0), *range(1, 15)]:
        is_near_today = abs(day_offset) < 7
        slot_count = generator.randint(2, 6) if is_near_today else generator.randint(0, 2)
        slots = generator.sample(DAY_PLAN, slot_count)
        excluded_names = TODAYS_ANIMAL_NAMES if is_near_today else set()
        candidates = (animal for animal in animal_rotation if animal.name not in excluded_names)
        for slot, animal in zip(slots, candidates, strict=False):
            staff_index, clock_time, treatment_names, _animal_name = slot
            salon.add_appointment(
                animal,
                staff_users[staff_index],
                salon.get_instant(day_offset, clock_time),
                treatment_names,
                notes=generator.choice(VISIT_NOTES) if day_offset < 0 else "",
            )
