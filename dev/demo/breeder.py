from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy.orm import Session

from dev.demo.builder import DemoOrganisation, get_or_create_user
from faunaday.models.animal import Animal, Sex, Species
from faunaday.models.health_record import HealthRecord, HealthRecordKind
from faunaday.models.litter import Litter
from faunaday.models.organisation import BusinessType
from faunaday.models.user import User
from faunaday.models.weight_entry import WeightEntry

BREED = "Cocker Spaniel"
GESTATION_DAYS = 63

# (name, sex, colour, age in years, sire, dam). Parents come before their offspring.
ADULTS = [
    ("Saltmarsh Pilot", "m", "Black", 14, None, None),
    ("Saltmarsh Samphire", "f", "Liver", 13, None, None),
    ("Oakhanger Tempest", "m", "Blue roan", 13, None, None),
    ("Larkfield Primrose", "f", "Golden", 12, None, None),
    ("Kestrel of Highbrook", "m", "Red", 12, None, None),
    ("Highbrook Morning Mist", "f", "Blue roan", 12, None, None),
    ("Tidewell Sea Holly", "f", "Black and tan", 11, None, None),
    ("Saltmarsh Admiral", "m", "Black", 10, "Saltmarsh Pilot", "Saltmarsh Samphire"),
    ("Hazel", "f", "Golden", 9, "Oakhanger Tempest", "Larkfield Primrose"),
    ("Highbrook Drummer", "m", "Red", 9, "Kestrel of Highbrook", "Highbrook Morning Mist"),
    ("Tidewell Marigold", "f", "Orange roan", 8, "Oakhanger Tempest", "Tidewell Sea Holly"),
    ("Ashdown Teasel", "f", "Liver", 8, "Saltmarsh Pilot", None),
    ("Marlpit Rambler", "m", "Blue roan", 7, "Oakhanger Tempest", "Saltmarsh Samphire"),
    ("Marlpit Bluebell", "f", "Blue roan", 7, None, None),
    ("Highbrook Jasper", "m", "Red", 5, "Highbrook Drummer", "Tidewell Marigold"),
    ("Bracken", "m", "Liver roan", 5, "Highbrook Drummer", "Ashdown Teasel"),
    ("Willow", "f", "Golden", 4, "Saltmarsh Admiral", "Hazel"),
    ("Fern", "f", "Black", 3, "Saltmarsh Admiral", "Hazel"),
    ("Tansy", "f", "Blue roan", 3, "Marlpit Rambler", "Marlpit Bluebell"),
]
OWN_ADULT_WEIGHTS_KG = {"Hazel": 13.4, "Bracken": 14.6, "Willow": 12.8, "Fern": 14.9, "Tansy": 12.2}

# (name, sex, colour, birth weight in grams, daily gain in grams)
YoungRow = tuple[str, str, str, int, int]
NEWBORN_YOUNG = [
    ("Clove", "m", "Black", 265, 33),
    ("Ginger", "f", "Red", 240, 29),
    ("Nutmeg", "f", "Golden", 228, 25),
    ("Saffron", "f", "Golden", 196, 20),
    ("Sumac", "m", "Red", 282, 37),
]
WEANED_YOUNG = [
    ("Bramley", "m", "Liver roan", 270, 52),
    ("Gala", "f", "Blue roan", 235, 42),
    ("Pippin", "f", "Blue roan", 220, 38),
    ("Russet", "m", "Liver", 255, 47),
]


def create_breeder(db_session: Session) -> None:
    owner = get_or_create_user(db_session, "Ruth Calloway", "ruth@example.com")
    breeder = DemoOrganisation(
        db_session,
        name="Larkfield Cockers",
        business_types=[BusinessType.BREEDER],
        location_name="Larkfield Farm",
        address="Larkfield Farm, Selling, Faversham",
        owner=owner,
    )
    adults = _add_adults(breeder)
    _add_expected_litter(breeder, adults)
    _add_newborn_litter(breeder, adults)
    _add_weaned_litter(breeder, adults, owner)


def _add_adults(breeder: DemoOrganisation) -> dict[str, Animal]:
    adults: dict[str, Animal] = {}
    for index, (name, sex, coat_color, age_years, sire_name, dam_name) in enumerate(ADULTS):
        is_external = name not in OWN_ADULT_WEIGHTS_KG
        adults[name] = breeder.add_record(
            Animal(
                name=name,
                species=Species.DOG,
                breed=BREED,
                sex=Sex(sex),
                coat_color=coat_color,
                birth_date=breeder.get_date(-age_years * 365 - index * 17),
                registration_number=f"AW0{4120331 + index * 10457}",
                microchip=None if is_external else str(999000045678100 + index),
                weight_kg=OWN_ADULT_WEIGHTS_KG.get(name),
                is_external=is_external,
                sire_id=adults[sire_name].id if sire_name else None,
                dam_id=adults[dam_name].id if dam_name else None,
            )
        )
    return adults


def _add_expected_litter(breeder: DemoOrganisation, adults: dict[str, Animal]) -> None:
    breeder.add_record(
        Litter(
            name="",
            dam_id=adults["Fern"].id,
            sire_id=adults["Bracken"].id,
            mated_on=breeder.get_date(9 - GESTATION_DAYS),
            due_on=breeder.get_date(9),
            notes="The scan showed five, perhaps six. Set up the whelping box this weekend.",
        )
    )


def _add_newborn_litter(breeder: DemoOrganisation, adults: dict[str, Animal]) -> None:
    parents = adults["Willow"], adults["Highbrook Jasper"]
    _add_born_litter(
        breeder, "Spice litter", parents, NEWBORN_YOUNG, age_days=12, weighing_days=range(12)
    )


def _add_weaned_litter(breeder: DemoOrganisation, adults: dict[str, Animal], owner: User) -> None:
    parents = adults["Tansy"], adults["Bracken"]
    young = _add_born_litter(
        breeder, "Orchard litter", parents, WEANED_YOUNG, age_days=59, weighing_days=range(0, 57, 7)
    )
    for animal in young:
        _add_health_records(breeder, animal)

    buyer = breeder.add_client("Imogen Hart", "07700 900461", email="imogen@example.com")
    young[0].client_id = buyer.id
    young[0].handed_over_on = breeder.get_date(-1)
    young[0].microchip = "999000045678201"
    visitor = breeder.add_client("Daniel Osei", "07700 900518", notes="Has reserved Gala.")
    breeder.add_client("Freya Lindqvist", "07700 900627", notes="Waiting for a golden girl.")
    breeder.add_appointment(
        young[1],
        owner,
        breeder.get_instant(0, "15:00"),
        ["Buyer visit"],
        client_id=visitor.id,
    )


def _add_born_litter(
    breeder: DemoOrganisation,
    litter_name: str,
    parents: tuple[Animal, Animal],
    young_rows: Sequence[YoungRow],
    *,
    age_days: int,
    weighing_days: range,
) -> list[Animal]:
    dam, sire = parents
    born_on = breeder.get_date(-age_days)
    litter = breeder.add_record(
        Litter(
            name=litter_name,
            dam_id=dam.id,
            sire_id=sire.id,
            mated_on=born_on - timedelta(days=GESTATION_DAYS - 1),
            due_on=born_on + timedelta(days=1),
            born_on=born_on,
        )
    )
    young = []
    for name, sex, coat_color, birth_grams, daily_gain_grams in young_rows:
        animal = breeder.add_record(
            Animal(
                name=name,
                species=Species.DOG,
                breed=BREED,
                sex=Sex(sex),
                coat_color=coat_color,
                birth_date=born_on,
                dam_id=dam.id,
                sire_id=sire.id,
                litter_id=litter.id,
            )
        )
        for day in weighing_days:
            # Growth starts slowly and approaches daily_gain_grams.
            grams = round(birth_grams + daily_gain_grams * day**2 / (day + 2))
            _add_weight(breeder, animal, measured_on=born_on + timedelta(days=day), grams=grams)
        young.append(animal)
    return young


def _add_weight(
    breeder: DemoOrganisation, animal: Animal, *, measured_on: date, grams: int
) -> None:
    animal.weight_kg = grams / 1000
    breeder.add_record(
        WeightEntry(animal_id=animal.id, measured_on=measured_on, weight_kg=animal.weight_kg)
    )


def _add_health_records(breeder: DemoOrganisation, animal: Animal) -> None:
    # (kind, name, day offset of the dose, day offset of the next dose)
    doses = [
        (HealthRecordKind.PARASITE_TREATMENT, "Fenbendazole", -45, -24),
        (HealthRecordKind.PARASITE_TREATMENT, "Fenbendazole", -24, -3),
        (HealthRecordKind.PARASITE_TREATMENT, "Fenbendazole", -3, 32),
        (HealthRecordKind.VACCINATION, "DHP", -3, 25),
    ]
    for index, (kind, name, given_day_offset, due_day_offset) in enumerate(doses):
        breeder.add_record(
            HealthRecord(
                animal_id=animal.id,
                kind=kind,
                name=name,
                given_on=breeder.get_date(given_day_offset),
                next_due_on=breeder.get_date(due_day_offset),
                batch_number=f"B{2041 + index * 7}",
            )
        )
