"""Overnight stays. A household has a box to itself from its arrival date to its departure date."""

import random
from itertools import product
from typing import NamedTuple
from uuid import UUID

from dev.demo.builder import DemoOrganisation
from dev.demo.oakfield.households import Household, select_households
from dev.demo.oakfield.period import DAY_OFFSETS
from dev.demo.stays import add_stay
from faunaday.core.intervals import TimeInterval
from faunaday.models.animal import Animal
from faunaday.models.box import Box
from faunaday.models.stay import Stay, StayKind

BOX_COUNT = 30
OVERDUE_BOX_INDEX = 7
DAILY_ARRIVAL_COUNT = 6
NIGHT_COUNTS = [2, 2, 3, 3, 3, 4, 4, 5, 7, 7]
ARRIVAL_TIMES = ["09:00", "10:00", "11:00", "14:00", "15:30", "17:00"]
DEPARTURE_TIMES = ["09:30", "10:30", "11:00", "16:00", "17:30"]


class BoardingStay(NamedTuple):
    stay: Stay
    animal: Animal
    # From the arrival date through the departure date.
    day_offsets: range


def add_boarding(business: DemoOrganisation, households: list[Household]) -> list[BoardingStay]:
    boxes = [
        business.add_record(Box(location_id=business.location.id, name=f"Box {number}", capacity=2))
        for number in range(1, BOX_COUNT + 1)
    ]
    generator = random.Random(3)
    [overdue_household] = select_households(households[::-1], animal_count=1)
    overdue_box = boxes.pop(OVERDUE_BOX_INDEX)
    stays = _add_household_stays(
        business, generator, overdue_household, overdue_box, range(-6, 0), is_overdue=True
    )

    other_households = [household for household in households if household != overdue_household]
    for household, box, day_offsets in _plan_bookings(generator, other_households, boxes):
        stays += _add_household_stays(business, generator, household, box, day_offsets)
    return stays


def _plan_bookings(
    generator: random.Random, households: list[Household], boxes: list[Box]
) -> list[tuple[Household, Box, range]]:
    bookings = []
    # (id of a box or a client, day offset)
    booked_days: set[tuple[UUID, int]] = set()
    for day_offset in DAY_OFFSETS:
        free_boxes = [box for box in boxes if (box.id, day_offset) not in booked_days]
        candidates = [
            household
            for household in households
            if (household.client.id, day_offset) not in booked_days
        ]
        generator.shuffle(free_boxes)
        generator.shuffle(candidates)
        arrivals = select_households(candidates, animal_count=DAILY_ARRIVAL_COUNT)
        for household, box in zip(arrivals, free_boxes, strict=False):
            day_offsets = range(day_offset, day_offset + generator.choice(NIGHT_COUNTS) + 1)
            bookings.append((household, box, day_offsets))
            booked_days.update(product([box.id, household.client.id], day_offsets))
    return bookings


def _add_household_stays(
    business: DemoOrganisation,
    generator: random.Random,
    household: Household,
    box: Box,
    day_offsets: range,
    *,
    is_overdue: bool = False,
) -> list[BoardingStay]:
    interval = TimeInterval(
        business.get_instant(day_offsets[0], generator.choice(ARRIVAL_TIMES)),
        business.get_instant(day_offsets[-1], generator.choice(DEPARTURE_TIMES)),
    )
    stays = []
    for animal in household.animals:
        stay = add_stay(
            business, animal, box, interval, kind=StayKind.BOARDING, is_overdue=is_overdue
        )
        stays.append(BoardingStay(stay, animal, day_offsets))
    return stays
