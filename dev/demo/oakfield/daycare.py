"""Daycare in the shared yard. Each regular has the same days and times every week."""

import random

from dev.demo.builder import DemoOrganisation
from dev.demo.oakfield.households import Household, select_households
from dev.demo.oakfield.period import DAY_OFFSETS
from dev.demo.stays import add_stay
from faunaday.core.intervals import TimeInterval
from faunaday.models.box import Box
from faunaday.models.stay import StayKind

YARD_CAPACITY = 20
# For each weekday, starting with today's.
DAILY_DOG_COUNTS = [12, 9, 14, 11, 16, 8, 13]
ARRIVAL_TIMES = ["08:00", "08:00", "08:15", "08:30", "08:45", "09:00", "09:15"]
DEPARTURE_TIMES = ["16:00", "16:30", "17:00", "17:30", "18:00"]


def add_daycare(business: DemoOrganisation, households: list[Household]) -> None:
    yard = business.add_record(
        Box(
            location_id=business.location.id,
            name="Daycare yard",
            capacity=YARD_CAPACITY,
            is_group_area=True,
        )
    )
    generator = random.Random(4)
    for day_index, dog_count in enumerate(DAILY_DOG_COUNTS):
        candidates = generator.sample(households, len(households))
        for household in select_households(candidates, animal_count=dog_count):
            arrival_time = generator.choice(ARRIVAL_TIMES)
            departure_time = generator.choice(DEPARTURE_TIMES)
            for day_offset in DAY_OFFSETS[day_index::7]:
                interval = TimeInterval(
                    business.get_instant(day_offset, arrival_time),
                    business.get_instant(day_offset, departure_time),
                )
                for animal in household.animals:
                    add_stay(business, animal, yard, interval, kind=StayKind.DAYCARE)
