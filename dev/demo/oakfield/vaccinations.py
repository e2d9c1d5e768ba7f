import random

from dev.demo.builder import DemoOrganisation
from dev.demo.health import build_vaccination
from dev.demo.oakfield.boarding import BoardingStay
from dev.demo.oakfield.period import FIRST_DAY_OFFSET
from faunaday.models.animal import Animal, Species

KENNEL_COUGH = "Kennel cough"
VACCINE_NAMES = {Species.DOG: ["DHPP", KENNEL_COUGH], Species.CAT: ["FVRCP"]}
# A yearly dose that is next due in this range covers every stay.
VALID_DUE_OFFSETS = range(45, 365 + FIRST_DAY_OFFSET)


def add_vaccinations(
    business: DemoOrganisation, animals: list[Animal], boarding_stays: list[BoardingStay]
) -> None:
    """Of today's arrivals, one has an expired vaccination and another's expires during the stay."""
    business.organisation.required_vaccinations = [
        {"species": species, "name": name}
        for species, names in VACCINE_NAMES.items()
        for name in names
    ]
    arrivals = [stay for stay in boarding_stays if stay.day_offsets.start == 0]
    due_offsets = {
        (arrivals[0].animal, KENNEL_COUGH): -12,
        (arrivals[-1].animal, KENNEL_COUGH): arrivals[-1].day_offsets[-2],
    }
    generator = random.Random(5)
    for animal in animals:
        valid_due_offset = generator.choice(VALID_DUE_OFFSETS)
        for name in VACCINE_NAMES[animal.species]:
            next_due_on = business.get_date(due_offsets.get((animal, name), valid_due_offset))
            business.add_record(build_vaccination(animal, name, next_due_on=next_due_on))
