from datetime import datetime, timedelta
from typing import Any

from dev.demo.builder import DEMO_TIMEZONE, DemoOrganisation
from faunaday.core.time import get_current_time, to_local_date
from faunaday.models.animal import Animal, CollarColor, Sex
from faunaday.models.client import Client
from faunaday.models.health_record import HealthRecord, HealthRecordKind
from faunaday.models.litter import Litter
from faunaday.models.litter_buyer import LitterBuyer
from faunaday.models.payment import Payment, PaymentMethod
from faunaday.models.user import User
from faunaday.models.weight_entry import WeightEntry

GESTATION_DAYS = 63
DEPOSIT_MINOR = 25_000

# (collar, sex, colour, time of birth, grams at birth and at each weighing)
NEWBORN_YOUNG = [
    ("red", "m", "Black", "01:10", (410, 404, 432, 461, 488, 512)),
    ("blue", "f", "Liver", "01:45", (385, 381, 404, 430, 455, 474)),
    ("green", "m", "Blue roan", "02:20", (396, 392, 417, 445, 471, 491)),
    ("yellow", "f", "Black", "03:35", (374, 372, 391, 412, 435, 453)),
    ("pink", "f", "Liver roan", "04:05", (380, 371, 384, 398, 406, 388)),
]
# (name, sex, colour, birth weight in grams, daily gain in grams)
WEANED_YOUNG = [
    ("Bramley", "m", "Liver roan", 270, 52),
    ("Gala", "f", "Blue roan", 235, 42),
    ("Pippin", "f", "Blue roan", 220, 38),
    ("Russet", "m", "Liver", 255, 47),
]
# (name, preferences, has paid a deposit)
WAITING_BUYERS = [
    ("Freya Lindqvist", "A girl, any colour", True),
    ("Tomasz Wren", "A boy to work", True),
    ("Amara Bello", "The calmest one. Two young children", True),
    ("Hugh Pemberton", "A male with a solid coat", False),
    ("Niamh Costello", "A roan girl", False),
    ("Sanjay Rao", "", False),
    ("Elsie Marchant", "Not before their house move", False),
]


def add_newborn_litter(breeder: DemoOrganisation, *, dam: Animal, sire: Animal) -> None:
    litter = _add_litter(breeder, "", dam=dam, sire=sire, age_days=3)
    last_weighing_time = get_current_time().replace(minute=0, second=0, microsecond=0)
    for collar, sex, coat_color, birth_time, (birth_grams, *later_grams) in NEWBORN_YOUNG:
        animal = _add_young(
            breeder,
            litter,
            dam,
            name=collar.title(),
            sex=Sex(sex),
            coat_color=coat_color,
            birth_time=birth_time,
            collar_color=CollarColor(collar),
        )
        _add_weight(breeder, animal, birth_grams)
        for number, grams in enumerate(later_grams, start=1):
            measured_at = last_weighing_time - timedelta(hours=12 * (len(later_grams) - number))
            _add_weight(breeder, animal, grams, measured_at)
    _add_young(
        breeder,
        litter,
        dam,
        name="Puppy 4",
        sex=Sex.MALE,
        birth_time="03:00",
        is_stillborn=True,
        deceased_on=litter.born_on,
    )
    for index, (name, preferences, has_deposit) in enumerate(WAITING_BUYERS):
        client = breeder.add_client(name, f"07700 900{627 + index * 13}")
        breeder.add_record(
            LitterBuyer(litter_id=litter.id, client_id=client.id, preferences=preferences)
        )
        if has_deposit:
            _add_deposit(breeder, client, dam)


def add_weaned_litter(breeder: DemoOrganisation, owner: User, *, dam: Animal, sire: Animal) -> None:
    age_days = 59
    litter = _add_litter(breeder, "Orchard litter", dam=dam, sire=sire, age_days=age_days)
    young = []
    for name, sex, coat_color, birth_grams, daily_gain_grams in WEANED_YOUNG:
        animal = _add_young(breeder, litter, dam, name=name, sex=Sex(sex), coat_color=coat_color)
        _add_weight(breeder, animal, birth_grams)
        for day in range(7, age_days, 7):
            # Growth starts slowly and approaches daily_gain_grams.
            grams = round(birth_grams + daily_gain_grams * day**2 / (day + 2))
            _add_weight(breeder, animal, grams, breeder.get_instant(day - age_days, "09:00"))
        _add_health_records(breeder, animal)
        young.append(animal)

    buyer = breeder.add_client("Imogen Hart", "07700 900461", email="imogen@example.com")
    young[0].client_id = young[0].buyer_id = buyer.id
    young[0].handed_over_on = breeder.get_date(-1)
    young[0].microchip = "999000045678201"
    visitor = breeder.add_client("Daniel Osei", "07700 900518")
    for client, animal in zip((buyer, visitor), young, strict=False):
        breeder.add_record(
            LitterBuyer(litter_id=litter.id, client_id=client.id, animal_id=animal.id)
        )
    _add_deposit(breeder, visitor, young[1])
    breeder.add_appointment(
        young[1], owner, breeder.get_instant(0, "15:00"), ["Buyer visit"], client_id=visitor.id
    )
    for animal, clock_time in zip(young[1:], ("10:00", "10:45", "11:30"), strict=False):
        breeder.add_appointment(animal, owner, breeder.get_instant(1, clock_time), ["Health check"])


def _add_litter(
    breeder: DemoOrganisation, name: str, *, dam: Animal, sire: Animal, age_days: int
) -> Litter:
    return breeder.add_record(
        Litter(
            name=name,
            dam_id=dam.id,
            sire_id=sire.id,
            mated_on=breeder.get_date(1 - age_days - GESTATION_DAYS),
            due_on=breeder.get_date(1 - age_days),
            born_on=breeder.get_date(-age_days),
        )
    )


def _add_young(breeder: DemoOrganisation, litter: Litter, dam: Animal, **fields: Any) -> Animal:
    return breeder.add_record(
        Animal(
            species=dam.species,
            breed=dam.breed,
            birth_date=litter.born_on,
            dam_id=dam.id,
            sire_id=litter.sire_id,
            litter_id=litter.id,
            **fields,
        )
    )


def _add_weight(
    breeder: DemoOrganisation, animal: Animal, grams: int, measured_at: datetime | None = None
) -> None:
    """Without measured_at, it is the birth weight."""
    animal.weight_kg = grams / 1000
    measured_on = to_local_date(measured_at, DEMO_TIMEZONE) if measured_at else animal.birth_date
    breeder.add_record(
        WeightEntry(
            animal_id=animal.id,
            measured_on=measured_on,
            measured_at=measured_at,
            is_birth_weight=measured_at is None,
            weight_kg=animal.weight_kg,
        )
    )


def _add_deposit(breeder: DemoOrganisation, client: Client, animal: Animal) -> None:
    client.balance_minor = -DEPOSIT_MINOR
    breeder.add_record(
        Payment(
            client_id=client.id,
            animal_id=animal.id,
            location_id=breeder.location.id,
            staff_user_id=breeder.organisation.created_by,
            amount_minor=DEPOSIT_MINOR,
            method=PaymentMethod.TRANSFER,
            paid_at=breeder.get_instant(-2, "11:00"),
        )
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
