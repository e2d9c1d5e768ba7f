"""Vaccinations, parasite treatments and weights for the demo animals that have none."""

from datetime import date, timedelta

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from dev.demo.builder import DEMO_TIMEZONE
from faunaday.core.time import get_current_time, to_local_date
from faunaday.models.animal import Animal, Species
from faunaday.models.health_record import HealthRecord, HealthRecordKind
from faunaday.models.weight_entry import WeightEntry

YEAR = timedelta(days=365)
QUARTER = timedelta(days=91)

VACCINE_NAMES = {
    Species.DOG: "DHPP",
    Species.CAT: "FVRCP",
    Species.RABBIT: "Myxomatosis",
    Species.HORSE: "Equine influenza",
}
# Assigned cyclically, so most are up to date, some due soon and a few overdue.
DAYS_UNTIL_BOOSTER = [140, 12, 230, 75, -9, 310, 190, 98]
# (days ago, ratio to the current weight)
WEIGHT_CURVE = [(330, 0.92), (250, 0.95), (170, 1.01), (95, 1.04), (50, 1.02), (6, 1.0)]


def add_health_records(db_session: Session) -> None:
    db_session.flush()
    today = to_local_date(get_current_time(), DEMO_TIMEZONE)
    adult_animals = select(Animal).where(
        Animal.client_id.is_not(None),
        Animal.species.in_(VACCINE_NAMES),
        Animal.birth_date.is_(None) | (Animal.birth_date < today - 2 * YEAR - QUARTER),
        ~exists().where(HealthRecord.animal_id == Animal.id),
        ~exists().where(WeightEntry.animal_id == Animal.id),
    )
    animals = db_session.scalars(adult_animals.order_by(Animal.name, Animal.microchip)).all()
    for index, animal in enumerate(animals):
        booster_due_on = today + timedelta(days=DAYS_UNTIL_BOOSTER[index % len(DAYS_UNTIL_BOOSTER)])
        records: list[HealthRecord | WeightEntry] = [
            build_vaccination(
                animal, VACCINE_NAMES[animal.species], next_due_on=booster_due_on - YEAR
            ),
            build_vaccination(animal, VACCINE_NAMES[animal.species], next_due_on=booster_due_on),
            _build_worming(given_on=today - timedelta(days=10 + index % 40)),
            *_build_weight_entries(animal, today=today),
        ]
        for record in records:
            record.org_id = animal.org_id
            record.animal_id = animal.id
        db_session.add_all(records)


def build_vaccination(animal: Animal, name: str, *, next_due_on: date) -> HealthRecord:
    given_on = next_due_on - YEAR
    return HealthRecord(
        animal_id=animal.id,
        kind=HealthRecordKind.VACCINATION,
        name=name,
        given_on=given_on,
        batch_number=f"A{given_on:%y%j}",
        next_due_on=next_due_on,
    )


def _build_worming(*, given_on: date) -> HealthRecord:
    return HealthRecord(
        kind=HealthRecordKind.PARASITE_TREATMENT,
        name="Worming",
        given_on=given_on,
        next_due_on=given_on + QUARTER,
    )


def _build_weight_entries(animal: Animal, *, today: date) -> list[WeightEntry]:
    if animal.weight_kg is None:
        return []
    return [
        WeightEntry(
            measured_on=today - timedelta(days=days_ago),
            weight_kg=round(animal.weight_kg * ratio, 1),
        )
        for days_ago, ratio in WEIGHT_CURVE
    ]
