from sqlalchemy.orm import Session

from dev.demo.builder import DemoOrganisation, get_or_create_user
from dev.demo.stays import add_diary, add_stay
from faunaday.core.enums import Permission, Role
from faunaday.core.intervals import TimeInterval
from faunaday.models.animal import Animal, Sex, Species
from faunaday.models.box import Box
from faunaday.models.organisation import BusinessType
from faunaday.models.stay import StayKind

BOX_CAPACITIES = {
    **{f"Box {number}": 1 for number in range(1, 9)},
    "Box 5": 2,
    "Hutch": 2,
    "Play room": 6,
}
# Client name -> (name, species, breed, sex) of each animal.
GUESTS_BY_CLIENT = {
    "Freya Lund": [("Bramble", "dog", "Springer Spaniel", "m")],
    "Daniel Osei": [("Willow", "dog", "Border Collie", "f")],
    "Irina Volkova": [("Мурка", "cat", "Siberian", "f")],
    "Chloe Barnes": [("Alfie", "dog", "Beagle", "m"), ("Poppy", "dog", "Beagle", "f")],
    "Ravi Menon": [("Scout", "dog", "Labrador", "m")],
    "Elena Costa": [("Hazel", "dog", "Cockapoo", "f"), ("Thumper", "rabbit", "Mini Lop", "m")],
    "Jack Turner": [("Monty", "dog", "Dachshund", "m")],
    "Nora Haddad": [("Saffron", "dog", "Vizsla", "f")],
}
ALERTS = {"Monty": "Slips his collar: use the harness"}
CARE_NOTES = {
    "Willow": "Own kibble, 150 g twice a day.\nJoint tablet with dinner.\nBlue blanket, red lead.",
    "Мурка": "Wet food only, half a pouch three times a day.\nGrey carrier.",
    "Thumper": "Hay at all times, a handful of greens in the morning.",
}
# (animal, box, arrival day offset, arrival time, departure day offset, departure time)
STAY_PLAN = [
    ("Willow", "Box 3", -40, "15:00", -33, "10:00"),
    ("Мурка", "Box 4", -24, "11:00", -17, "16:00"),
    ("Monty", "Box 6", -12, "09:30", -8, "17:00"),
    ("Saffron", "Box 3", -6, "14:00", -2, "11:00"),
    ("Bramble", "Box 1", -5, "10:00", -1, "17:00"),
    ("Willow", "Box 2", -2, "16:00", 4, "10:00"),
    ("Alfie", "Box 5", -1, "09:00", 3, "12:00"),
    ("Poppy", "Box 5", -1, "09:00", 3, "12:00"),
    ("Thumper", "Hutch", -3, "12:00", 5, "12:00"),
    ("Мурка", "Box 4", 0, "11:30", 9, "16:00"),
    ("Monty", "Box 6", 1, "09:30", 6, "17:00"),
    ("Saffron", "Box 3", 2, "14:00", 12, "11:00"),
    *[("Scout", "Play room", day, "08:00", day, "17:30") for day in (-7, -4, 0, 3, 7)],
    *[("Hazel", "Play room", day, "09:00", day, "18:00") for day in (-7, 0, 1, 7)],
]
OVERDUE_GUEST = "Bramble"


def create_kennel(db_session: Session) -> None:
    owner = get_or_create_user(db_session, "Ana Rossi", "ana@example.com")
    kennel = DemoOrganisation(
        db_session,
        name="Meadow Kennels",
        business_types=[BusinessType.BOARDING],
        location_name="Main yard",
        address="Meadow Farm, Chartham, Canterbury",
        owner=owner,
    )
    operator = kennel.add_member(
        "Tom Baker", "tom@example.com", Role.OPERATOR, [Permission.BOARDING]
    )
    boxes = {
        name: kennel.add_record(
            Box(
                location_id=kennel.location.id,
                name=name,
                capacity=capacity,
                is_group_area=name == "Play room",
            )
        )
        for name, capacity in BOX_CAPACITIES.items()
    }
    guests = _add_guests(kennel)
    for name, box_name, in_day, in_time, out_day, out_time in STAY_PLAN:
        stay = add_stay(
            kennel,
            guests[name],
            boxes[box_name],
            TimeInterval(
                kennel.get_instant(in_day, in_time), kennel.get_instant(out_day, out_time)
            ),
            kind=StayKind.DAYCARE if in_day == out_day else StayKind.BOARDING,
            care_notes=CARE_NOTES.get(name, ""),
            is_overdue=name == OVERDUE_GUEST,
        )
        if stay.checked_in_at and guests[name].species == Species.DOG:
            add_diary(kennel, stay, range(in_day, out_day + 1), authors=[owner, operator])


def _add_guests(kennel: DemoOrganisation) -> dict[str, Animal]:
    guests: dict[str, Animal] = {}
    for index, (full_name, guest_rows) in enumerate(GUESTS_BY_CLIENT.items()):
        client = kennel.add_client(
            full_name,
            f"07700 900{211 + index * 43}",
            address=f"{7 + index * 5} Orchard Road, Canterbury",
            emergency_contact=f"Alex {full_name.split()[-1]}, 07700 900{610 + index * 31}",
        )
        for name, species, breed, sex in guest_rows:
            animal = Animal(
                name=name,
                breed=breed,
                species=Species(species),
                sex=Sex(sex),
                client_id=client.id,
                alert_text=ALERTS.get(name),
                vet_contact="Stour Valley Vets, 01632 960118",
                microchip=str(999000022200100 + len(guests)),
                birth_date=kennel.get_date(-900 - len(guests) * 211),
            )
            guests[name] = kennel.add_record(animal)
    return guests
