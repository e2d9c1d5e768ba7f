from sqlalchemy.orm import Session

from dev.demo.billing import DemoPrices, enable_billing
from dev.demo.breeder_litters import GESTATION_DAYS, add_newborn_litter, add_weaned_litter
from dev.demo.builder import DemoOrganisation, get_or_create_user
from faunaday.models.animal import Animal, Sex, Species
from faunaday.models.health_record import HealthRecord, HealthRecordKind
from faunaday.models.litter import Litter
from faunaday.models.organisation import BusinessType

BREED = "Cocker Spaniel"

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

HEAT_DAY_OFFSETS = {
    "Willow": (-472, -268, -66),
    "Fern": (-459, -270, -77),
    "Tansy": (-464, -296, -133),
}
BUYER_ADVICE = (
    "Feed four small meals a day until 12 weeks, then three. Change food over a full week.\n"
    "Register with a vet in the first few days, and take this pack with you.\n"
    "Call us at any time. If you can't keep your puppy, we will always take them back."
)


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
    enable_billing(breeder, DemoPrices(treatments={}))
    breeder.organisation.buyer_advice = BUYER_ADVICE
    adults = _add_adults(breeder)
    _add_heats_and_tests(breeder, adults)
    _add_expected_litter(breeder, adults)
    add_newborn_litter(breeder, dam=adults["Fern"], sire=adults["Bracken"])
    add_weaned_litter(breeder, owner, dam=adults["Tansy"], sire=adults["Bracken"])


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


def _add_heats_and_tests(breeder: DemoOrganisation, adults: dict[str, Animal]) -> None:
    for name, day_offsets in HEAT_DAY_OFFSETS.items():
        for day_offset in day_offsets:
            breeder.add_record(
                HealthRecord(
                    animal_id=adults[name].id,
                    kind=HealthRecordKind.HEAT,
                    name="Heat",
                    given_on=breeder.get_date(day_offset),
                )
            )
    for index, name in enumerate([*HEAT_DAY_OFFSETS, "Bracken", "Highbrook Jasper"]):
        for test_name, result in [("Hip score", f"{3 + index}/4"), ("prcd-PRA (DNA)", "Clear")]:
            breeder.add_record(
                HealthRecord(
                    animal_id=adults[name].id,
                    kind=HealthRecordKind.HEALTH_TEST,
                    name=test_name,
                    result=result,
                    given_on=breeder.get_date(-400 - 23 * index),
                )
            )


def _add_expected_litter(breeder: DemoOrganisation, adults: dict[str, Animal]) -> None:
    breeder.add_record(
        Litter(
            name="",
            dam_id=adults["Willow"].id,
            sire_id=adults["Highbrook Jasper"].id,
            mated_on=breeder.get_date(9 - GESTATION_DAYS),
            later_mating_dates=[breeder.get_date(11 - GESTATION_DAYS).isoformat()],
            due_on=breeder.get_date(9),
            notes="The scan showed five, perhaps six. Set up the whelping box this weekend.",
        )
    )
